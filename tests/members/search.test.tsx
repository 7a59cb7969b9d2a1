import { screen } from '@testing-library/react-native';

import { colors } from '../../src/theme';
import {
  advanceTime,
  flushUpdates,
  openTab,
  pressButton,
  signInAs,
  signOut,
  typeInto,
} from '../support/app';
import { readStoredText, sendLiveUpdate } from '../support/device';
import { fakeApi, NETWORK_FAILURE, NO_RESPONSE, type RecordedRequest } from '../support/fakeApi';
import { createUser } from '../support/fixtures';
import {
  createNote,
  createPage,
  createSearchResult,
  openMembersTab,
  openProfile,
  searchFor,
  setProfile,
} from './support';

function listSentQueries() {
  return fakeApi.getRequests('GET /members').map(({ query }) => query.q);
}

describe('search', () => {
  beforeEach(() => openMembersTab());

  test('one character sends no request', async () => {
    await searchFor(' j ');
    expect(listSentQueries()).toEqual([]);
  });

  test('only the text before a pause of 300 ms is sent', async () => {
    typeInto('Search members', 'jo');
    await advanceTime(299);
    await searchFor('jos');
    expect(listSentQueries()).toEqual(['jos']);
  });

  test('a result shows the name with its match, the home club and the status', async () => {
    await searchFor('jo');
    const row = screen.getByRole('button', { name: /José Álvarez/ });
    expect(row).toHaveTextContent(/Riverside · #004217Past due/);
    expect(screen.getByText('Jo')).toHaveStyle({ color: colors.accentLight });
  });

  test('a late reply to an earlier query is ignored', async () => {
    fakeApi.setReply('GET /members', async ({ query }: RecordedRequest) => {
      if (query.q === 'jos') return createPage([createSearchResult('José Álvarez')]);
      await new Promise((resolve) => setTimeout(resolve, 1000));
      return createPage([createSearchResult('Joanna Park')]);
    });
    await searchFor('jo');
    await searchFor('jos');
    await advanceTime(1000);
    expect(screen.getByText('José Álvarez')).toBeOnTheScreen();
    expect(screen.queryByText('Joanna Park')).toBeNull();
  });

  test('the next page is appended', async () => {
    fakeApi.setReply('GET /members', ({ query }: RecordedRequest) =>
      query.cursor
        ? createPage([createSearchResult('Joel Whitaker')])
        : createPage([createSearchResult('Joanna Park')], 'next'),
    );
    await searchFor('jo');
    await pressButton('Show more');
    expect(screen.getAllByText(/Joanna Park|Joel Whitaker/)).toHaveLength(2);
  });

  test('no results has its own text', async () => {
    fakeApi.setReply('GET /members', createPage([]));
    await searchFor('zz');
    expect(screen.getByText('No members match')).toBeOnTheScreen();
  });

  test('a failed search shows an error instead of the previous results', async () => {
    await searchFor('jo');
    fakeApi.setReply('GET /members', NETWORK_FAILURE);
    await searchFor('ma');
    expect(screen.getByText('Couldn’t load members')).toBeOnTheScreen();
  });

  test('results stay, with the offline banner, after a refresh times out', async () => {
    await searchFor('jo');
    fakeApi.setReply('GET /members', NO_RESPONSE);
    await sendLiveUpdate('members');
    await advanceTime(15_000);
    await flushUpdates();
    expect(screen.getByText('Offline, showing data from 10:24')).toBeOnTheScreen();
    expect(screen.getByText('José Álvarez')).toBeOnTheScreen();
  });
});

describe('after a profile was opened', () => {
  beforeEach(async () => {
    await openProfile({ notes: [createNote()], noteCount: 1 });
    await pressButton('Back');
    await searchFor('');
  });

  test('the member is listed as recently opened, with a live status', async () => {
    setProfile({ status: 'frozen' });
    await sendLiveUpdate('members');
    await flushUpdates();
    expect(screen.getByRole('button', { name: /José Álvarez/ })).toHaveTextContent(/Frozen/);
  });

  test('nothing about the member is stored on the phone', async () => {
    await advanceTime(2000);
    expect(await readStoredText()).not.toMatch(/jos[eé]|Card expired/i);
  });

  test('the next user of the phone sees no recently opened member', async () => {
    await openTab('Home');
    await signOut();
    await signInAs(createUser(['members.view'], { id: 'luis' }));
    await openTab('Members');
    expect(screen.getByText('Find a member')).toBeOnTheScreen();
  });
});

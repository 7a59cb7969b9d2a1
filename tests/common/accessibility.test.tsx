import { isHiddenFromAccessibility, screen } from '@testing-library/react-native';

import type { Permission } from '../../src/api/types';
import { PERMISSION_DESCRIPTIONS } from '../../src/screens/settings/permissionDescriptions';
import { createDoor, createEvent, createPage, DOORS_ROUTE, EVENTS_ROUTE } from '../access/fixtures';
import {
  createAction,
  createNote,
  createSearchResult,
  searchFor,
  setProfile,
} from '../members/support';
import {
  BOOKINGS_ROUTE,
  createAttendee,
  createBooking,
  createItem,
  SCHEDULE_ROUTE,
} from '../schedule/fixtures';
import { launchApp, openTab, pressButton } from '../support/app';
import { fakeApi } from '../support/fakeApi';
import { createUser, NORTHGATE, RIVERSIDE } from '../support/fixtures';
import { createTour, launchHome } from '../tours/support';

type Element = typeof screen.root;

const MANAGER = createUser(Object.keys(PERMISSION_DESCRIPTIONS) as Permission[], {
  role: 'manager',
  clubs: [RIVERSIDE, NORTHGATE],
});

/** Pressable, the Touchable components and a Text with `onPress` set `onClick` on their host element. */
function isPressable(element: Element) {
  return typeof element.type === 'string' && Boolean(element.props.onClick);
}

function isTextInput(element: Element) {
  return String(element.type) === 'TextInput';
}

/** Returns a description of each control on the screen that lacks a role or an accessible name. */
function findUnlabeledControls() {
  const labeledControls = new Set([
    ...screen.queryAllByRole(/^(button|link|tab|radio|checkbox|switch)$/, { name: /[\p{L}\d]/u }),
    ...screen.queryAllByLabelText(/\p{L}/u).filter(isTextInput),
  ]);
  const controls = screen.root
    .findAll((element) => isPressable(element) || isTextInput(element))
    .filter((element) => !isHiddenFromAccessibility(element));
  expect(controls).not.toHaveLength(0);
  return controls
    .filter((control) => !labeledControls.has(control))
    .map(({ type, props }) => ({
      type,
      testID: props.testID,
      label: props.accessibilityLabel,
      role: props.role ?? props.accessibilityRole,
      accessible: props.accessible,
    }));
}

async function launchWithData() {
  fakeApi.setReply(SCHEDULE_ROUTE, [createItem('Boxing', 11)]);
  fakeApi.setReply('GET /schedule-items/boxing/attendees', [createAttendee()]);
  fakeApi.setReply(BOOKINGS_ROUTE, [createBooking('Massage', 14)]);
  fakeApi.setReply(DOORS_ROUTE, [createDoor({ canChangeMode: true })]);
  fakeApi.setReply(EVENTS_ROUTE, createPage([createEvent('Marcus Webb', { memberId: 'marcus' })]));
  fakeApi.setReply('GET /members', {
    items: [createSearchResult('José Álvarez', 'jose')],
    nextCursor: null,
  });
  setProfile({
    notes: [createNote()],
    noteCount: 4,
    accountActions: [createAction()],
    accountActionCount: 4,
  });
  await launchHome([createTour()], {
    user: MANAGER,
    counts: { followUpCount: 1, unresolvedCount: 1 },
  });
}

/** Checks the current screen, and then the screen or sheet that each button opens in turn. */
async function expectLabeledControls(...buttonNames: (string | RegExp)[]) {
  expect(findUnlabeledControls()).toEqual([]);
  for (const name of buttonNames) {
    await pressButton(name);
    expect({ [`After ${name}`]: findUnlabeledControls() }).toEqual({ [`After ${name}`]: [] });
  }
}

describe('every control has a role and an accessible name', () => {
  test('while signed out', async () => {
    await launchApp();
    await expectLabeledControls('Forgot password?', 'Back', 'Request access');
  });

  test('on Home and in Settings', async () => {
    await launchWithData();
    await expectLabeledControls(
      'Settings',
      /Active club/,
      'Back',
      /What you can do/,
      'Back',
      /Change password/,
    );
  });

  test('in Tours', async () => {
    await launchWithData();
    await expectLabeledControls(
      /^Next tour/,
      'New tour',
      'Close',
      'Find a prospect',
      'Back',
      'Tour results',
      'Back',
      'Priya Raman',
      'Complete',
    );
  });

  test.each([
    ['Schedule', [/^Boxing/, 'Close', 'Choose a date']],
    ['Bookings', [/^Massage/]],
    ['Access', [/Change mode/, 'Close', /^Filter by date/]],
  ])('in %s', async (tab, buttonNames) => {
    await launchWithData();
    await openTab(tab);
    await expectLabeledControls(...buttonNames);
  });

  test('in Members', async () => {
    await launchWithData();
    await openTab('Members');
    await searchFor('jo');
    await expectLabeledControls(
      /José Álvarez/,
      'Add note',
      'Close',
      'Account actions',
      /Waive a fee/,
    );
  });
});

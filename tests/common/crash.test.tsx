import { screen } from '@testing-library/react-native';

import { launchSignedIn, pressButton } from '../support/app';
import { fakeApi } from '../support/fakeApi';
import { createUser, RIVERSIDE } from '../support/fixtures';

test('a render error offers a reload that fetches fresh data', async () => {
  jest.spyOn(console, 'error').mockImplementation(() => {});
  await launchSignedIn(createUser([], { clubs: [{ ...RIVERSIDE, timezone: 'Unknown/Zone' }] }));
  fakeApi.setReply('GET /me', createUser());
  await pressButton('Reload the app');
  expect(await screen.findByText('Good morning, Dana')).toBeOnTheScreen();
});

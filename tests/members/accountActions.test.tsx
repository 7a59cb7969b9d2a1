import { screen } from '@testing-library/react-native';

import { pressButton, typeInto } from '../support/app';
import { sendLiveUpdate, setNetwork } from '../support/device';
import { createErrorReply, fakeApi } from '../support/fakeApi';
import { createAction, openProfile, setProfile } from './support';

const CREATE_ACTION = 'POST /members/jose/actions';

async function startAction(title: RegExp, reason = 'Asked at the desk') {
  await pressButton(title);
  typeInto('Reason', reason);
}

beforeEach(async () => {
  fakeApi.setReply(CREATE_ACTION, createAction());
  await openProfile();
  await pressButton('Account actions');
});

test('an action that the server does not allow is not listed', () => {
  expect(screen.queryByText('Unfreeze membership')).toBeNull();
});

test('an empty form leads back to the list of actions', async () => {
  await pressButton(/Freeze membership/);
  await pressButton('Back to account actions');
  expect(screen.getByText('Waive a fee')).toBeOnTheScreen();
});

test('a reason needs 5 characters after trimming', async () => {
  await startAction(/Freeze membership/, ' four ');
  await pressButton('Review freeze');
  expect(screen.getByText('Enter at least 5 characters.')).toBeOnTheScreen();
});

test.each([
  [/Freeze membership/, /Door badges are not changed/],
  [
    /Cancel membership/,
    /bookings and class places will be cancelled.*\$20.00 stays due.*Door badges are not changed/,
  ],
])('the confirmation of %s says what will happen', async (title, expectedText) => {
  await startAction(title);
  await pressButton(/^Review/);
  expect(screen.getByText(expectedText)).toBeOnTheScreen();
});

test('a cancellation is sent only after the second confirmation', async () => {
  await startAction(/Cancel membership/);
  await pressButton('Review cancellation');
  await pressButton('Continue');
  expect(fakeApi.getRequests(CREATE_ACTION)).toEqual([]);
  await pressButton('Yes, cancel membership');
  expect(fakeApi.getRequests(CREATE_ACTION)).toMatchObject([{ body: { type: 'cancel' } }]);
});

test('a waiver above the balance cannot be reviewed', async () => {
  await startAction(/Waive a fee/);
  typeInto('Amount', '25');
  expect(screen.getByText('Enter $20.00 or less.')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Review waiver' })).toBeDisabled();
});

test('a waiver is sent in cents', async () => {
  await startAction(/Waive a fee/);
  typeInto('Amount', '19,99');
  await pressButton('Review waiver');
  await pressButton('Waive $19.99');
  expect(fakeApi.getRequests(CREATE_ACTION)).toMatchObject([{ body: { amountCents: 1999 } }]);
});

test('a waiver that a colleague overtook returns to the form with the new balance', async () => {
  await startAction(/Waive a fee/);
  await pressButton('Full balance');
  await pressButton('Review waiver');
  setProfile({ balanceDueCents: 500 });
  fakeApi.setReply(
    CREATE_ACTION,
    createErrorReply(422, 'invalid_input', { fieldErrors: { amountCents: 'too large' } }),
  );
  await pressButton('Waive $20.00');
  expect(screen.getByText('Enter $5.00 or less.')).toBeOnTheScreen();
});

test('a failed action shows its reason', async () => {
  fakeApi.setReply(
    CREATE_ACTION,
    createAction({ status: 'failed', failureReason: 'member_not_active' }),
  );
  await startAction(/Freeze membership/);
  await pressButton('Review freeze');
  await pressButton('Freeze membership');
  expect(screen.getByText('Only an active membership can be frozen.')).toBeOnTheScreen();
});

test('a pending agreement turns into sent without a refresh', async () => {
  const action = createAction({ type: 'resend_agreement', status: 'pending' });
  fakeApi.setReply(CREATE_ACTION, action);
  await startAction(/Resend agreement/);
  await pressButton('Review email');
  await pressButton('Send agreement');
  expect(screen.getByRole('alert')).toHaveTextContent(/Sending…/);
  setProfile({ accountActions: [{ ...action, status: 'done' }] });
  await sendLiveUpdate('members');
  expect(await screen.findByRole('alert', { name: 'Agreement sent' })).toBeOnTheScreen();
});

test('an offline action is not sent, and keeps its reason', async () => {
  await startAction(/Freeze membership/);
  await pressButton('Review freeze');
  await setNetwork({ isConnected: false });
  await pressButton('Freeze membership');
  expect(screen.getAllByText(/^(You're offline|Asked at the desk)$/)).toHaveLength(2);
  expect(fakeApi.getRequests(CREATE_ACTION)).toEqual([]);
});

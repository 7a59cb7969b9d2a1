import { formatCount } from '../utils/text';
import type { ApiError, FailureCode } from './errors';

export interface Message {
  title: string;
  detail?: string;
}

const OFFLINE_TITLE = "You're offline";
const SERVER_FAULT = {
  title: 'Something went wrong on our side',
  detail: 'Try again in a moment.',
};
const OUTDATED_APP = { title: 'That didn’t work', detail: 'Check that the app is up to date.' };
const SESSION_ENDED = { title: 'Your session has ended', detail: 'Sign in again to continue.' };

export const ERROR_MESSAGES: Record<FailureCode, Message> = {
  offline: { title: OFFLINE_TITLE },
  no_response: { title: OFFLINE_TITLE, detail: "We couldn't confirm that this was saved." },
  session_ended: SESSION_ENDED,
  invalid_session: SESSION_ENDED,
  invalid_credentials: {
    title: 'The email or password is incorrect',
    detail: 'Check both and try again.',
  },
  account_not_approved: {
    title: 'Your account is not approved for staff access',
    detail: 'Ask your club’s administrator to approve it.',
  },
  permission_denied: { title: 'You don’t have permission to do that' },
  club_not_assigned: { title: 'You’re not assigned to this club' },
  door_role_denied: { title: 'Your role can’t unlock this door' },
  door_offline: { title: 'This door is offline' },
  controller_refused: { title: 'The door refused the change' },
  controller_timeout: { title: 'Door did not respond', detail: 'Check its mode in a moment.' },
  not_found: { title: 'This is no longer available' },
  id_conflict: {
    title: 'Your earlier attempt was already saved',
    detail: 'Check it before you save this one too.',
  },
  invalid_state: { title: 'Someone changed this first', detail: 'Check it and try again.' },
  invalid_tour_transition: { title: 'Someone changed this tour first' },
  undo_unavailable: { title: 'This can no longer be undone' },
  edit_window_expired: { title: 'A note can be changed only within 24 hours' },
  invalid_input: { title: 'Check what you entered and try again' },
  payload_too_large: { title: 'That is too long to save' },
  rate_limited: { title: 'Too many attempts' },
  bad_request: OUTDATED_APP,
  method_not_allowed: OUTDATED_APP,
  internal_error: SERVER_FAULT,
  database_unavailable: SERVER_FAULT,
};

function formatWaitTime(seconds: number): string {
  return seconds < 60
    ? formatCount(seconds, 'second')
    : formatCount(Math.ceil(seconds / 60), 'minute');
}

/** Returns the user's words for `error`, also for a code that a newer server has added. */
export function describeError(error: ApiError): Message {
  const message = ERROR_MESSAGES[error.code] ?? OUTDATED_APP;
  return error.retryAfterSeconds
    ? { ...message, detail: `Try again in ${formatWaitTime(error.retryAfterSeconds)}.` }
    : message;
}

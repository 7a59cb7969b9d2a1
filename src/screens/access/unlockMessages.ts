import type { UnlockCommand } from '../../api/doors';
import { describeError, type Message } from '../../api/errorMessages';
import type { ApiError } from '../../api/errors';
import type { Schemas } from '../../api/types';

const TIMEOUT_TITLE = 'Door did not respond. It has not been opened.';
const UNKNOWN_OUTCOME_DETAIL = 'The command may still reach it, so check the door.';
const SETUP_FAULT_DETAIL = 'Ask your administrator to check its controller.';

const FAILURE_DETAILS: Partial<Record<Schemas['DoorFailureReason'], string>> = {
  refused: 'Its controller refused the command.',
  blocked: 'It is blocked at its controller.',
  locked_down: 'It is in lockdown.',
};

/** Words a command whose status is not `confirmed`. */
export function describeFailedCommand(command: UnlockCommand, doorName: string): Message {
  if (command.status === 'timeout') {
    return { title: TIMEOUT_TITLE, detail: command.pulseSent ? UNKNOWN_OUTCOME_DETAIL : undefined };
  }
  return {
    title: `Couldn’t unlock ${doorName}`,
    detail: (command.failureReason && FAILURE_DETAILS[command.failureReason]) ?? SETUP_FAULT_DETAIL,
  };
}

/** Words a failed unlock request. Unless it was blocked or refused, the pulse may have been sent. */
export function describeUnlockError(error: ApiError): Message {
  if (error.code === 'offline' || error.isRefusal) return describeError(error);
  const title = error.code === 'no_response' ? TIMEOUT_TITLE : describeError(error).title;
  return { title, detail: UNKNOWN_OUTCOME_DETAIL };
}

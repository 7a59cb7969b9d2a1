import { type QueryKey, useMutation } from '@tanstack/react-query';
import { randomUUID } from 'expo-crypto';
import { useRef } from 'react';

import { showErrorToast } from '../components/toast';
import { useConnectivityStore } from '../store/connectivity';
import { useSessionStore } from '../store/session';
import { describeError, type Message } from './errorMessages';
import { ApiError, convertToApiError } from './errors';
import { queryClient } from './queryClient';

export type WriteResult<Data> = { ok: true; data: Data } | { ok: false; error: ApiError | null };

interface WriteOptions<Variables, Data> {
  /** `requestId` stays the same until the server decides, so a create can be repeated safely. */
  send: (variables: Variables, requestId: string) => Promise<Data>;
  /** Queries to reload after the request, whatever its outcome. */
  invalidates?: QueryKey[];
}

interface RunOptions {
  /** Words the error toast. Return null when the caller shows the error itself. */
  describe?: (error: ApiError) => Message | null;
}

export interface Write<Variables, Data> {
  /** Never rejects. `error` is null when the call was ignored because another is running. */
  run: (variables: Variables, options?: RunOptions) => Promise<WriteResult<Data>>;
  isPending: boolean;
}

/** The guard of every write: blocked while offline, never queued, retried or sent twice at once. */
export function useWrite<Variables, Data>({
  send,
  invalidates = [],
}: WriteOptions<Variables, Data>): Write<Variables, Data> {
  const requestId = useRef<string>(undefined);
  const isRunning = useRef(false);
  const { mutateAsync, isPending } = useMutation({
    mutationFn: (variables: Variables) => send(variables, (requestId.current ??= randomUUID())),
    onSettled: (_data, error) => {
      if (!error || error.isRefusal) requestId.current = undefined;
      for (const queryKey of invalidates) void queryClient.invalidateQueries({ queryKey });
    },
  });

  const run: Write<Variables, Data>['run'] = async (
    variables,
    { describe = describeError } = {},
  ) => {
    if (isRunning.current) return { ok: false, error: null };
    isRunning.current = true;
    const { session } = useSessionStore.getState();
    try {
      if (useConnectivityStore.getState().isOffline) {
        throw new ApiError('offline', 'The write was blocked because the phone has no network');
      }
      return { ok: true, data: await mutateAsync(variables) };
    } catch (cause) {
      const error = convertToApiError(cause);
      // After a sign-out, the sign-in screen names the reason.
      const hasSessionEnded = session !== useSessionStore.getState().session;
      const message = hasSessionEnded ? null : describe(error);
      if (message) showErrorToast({ ...message, isOffline: error.isUnreachable });
      return { ok: false, error };
    } finally {
      isRunning.current = false;
    }
  };

  return { run, isPending };
}

import { useInfiniteQuery, type UseInfiniteQueryResult } from '@tanstack/react-query';

import { sendRequest } from './client';
import { MEMBERS_KEY } from './members';
import { getPagingOptions } from './paging';
import type { Schemas } from './types';
import { useWrite, type Write } from './useWrite';

export type AccountAction = Schemas['AccountActionResponse'];
export type AccountActionType = Schemas['AccountActionType'];
export type AccountActionValues = Omit<Schemas['CreateAccountActionRequest'], 'id'>;

export function useAccountHistory(memberId: string): UseInfiniteQueryResult<AccountAction[]> {
  return useInfiniteQuery({
    queryKey: [...MEMBERS_KEY, 'actions', memberId],
    queryFn: ({ pageParam, signal }) =>
      sendRequest('get', '/members/{member_id}/actions', {
        path: { member_id: memberId },
        query: { cursor: pageParam },
        signal,
      }),
    ...getPagingOptions<AccountAction>(),
  });
}

export function useCreateAccountAction(
  memberId: string,
): Write<AccountActionValues, AccountAction> {
  return useWrite({
    send: (values, id) =>
      sendRequest('post', '/members/{member_id}/actions', {
        path: { member_id: memberId },
        body: { id, ...values },
      }),
    // Cancelling a membership also changes rosters and bookings.
    invalidates: [MEMBERS_KEY, ['schedule'], ['bookings']],
  });
}

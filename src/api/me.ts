import { queryOptions, useQuery, type UseQueryResult } from '@tanstack/react-query';

import { sendRequest } from './client';
import { queryClient } from './queryClient';
import type { StaffUser } from './types';

const meQuery = queryOptions({
  queryKey: ['me'],
  queryFn: ({ signal }) => sendRequest('get', '/me', { signal }),
  meta: { persist: true },
  refetchOnWindowFocus: 'always',
});

export function useMe(): UseQueryResult<StaffUser> {
  return useQuery(meQuery);
}

export function setMe(user: StaffUser): void {
  queryClient.setQueryData(meQuery.queryKey, user);
}

export function reloadMe(): Promise<void> {
  return queryClient.invalidateQueries({ queryKey: meQuery.queryKey });
}

/** Drops everything that was loaded under earlier permissions or clubs. */
export function resetClubData(): Promise<void> {
  return queryClient.resetQueries({ predicate: ({ queryKey }) => queryKey[0] !== 'me' });
}

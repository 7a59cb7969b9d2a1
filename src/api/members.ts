/** Member data is personal, so none of these queries is persisted. */
import {
  queryOptions,
  skipToken,
  useInfiniteQuery,
  type UseInfiniteQueryResult,
  useQueries,
  useQuery,
  type UseQueryResult,
} from '@tanstack/react-query';

import { sendRequest } from './client';
import { getPagingOptions } from './paging';
import { queryClient } from './queryClient';
import type { Schemas } from './types';

export type MemberProfile = Schemas['MemberProfileResponse'];
export type MemberSearchResult = Schemas['MemberSearchResult'];
export type MemberStatus = Schemas['MemberStatus'];
export type MemberActivity = Schemas['MemberActivity'];

export const MEMBERS_KEY = ['members'];

const SEARCH_RETENTION_MS = 10 * 60 * 1000;
const MAX_RECENT_MEMBER_COUNT = 6;

// Kept in the query cache, which sign-out and a change of clubs or permissions clear.
const recentIdsQuery = queryOptions<string[]>({
  queryKey: ['recentMemberIds'],
  queryFn: skipToken,
});

function createProfileQuery(memberId: string) {
  return queryOptions({
    queryKey: [...MEMBERS_KEY, 'profile', memberId],
    queryFn: ({ signal }) =>
      sendRequest('get', '/members/{member_id}', { path: { member_id: memberId }, signal }),
  });
}

/** Each `query` has its own cache entry, so a late reply cannot replace a newer one. */
export function useMemberSearch(
  query: string,
  isVisible: boolean,
): UseInfiniteQueryResult<MemberSearchResult[]> {
  return useInfiniteQuery({
    queryKey: [...MEMBERS_KEY, 'search', query],
    queryFn: ({ pageParam, signal }) =>
      sendRequest('get', '/members', { query: { q: query, cursor: pageParam }, signal }),
    ...getPagingOptions<MemberSearchResult>(),
    placeholderData: (previous) => (previous?.pages[0]?.items.length ? previous : undefined),
    gcTime: SEARCH_RETENTION_MS,
    subscribed: isVisible,
  });
}

export function useMemberProfile(memberId: string): UseQueryResult<MemberProfile> {
  return useQuery(createProfileQuery(memberId));
}

export function addRecentMember(memberId: string): void {
  queryClient.setQueryData(recentIdsQuery.queryKey, (ids = []) =>
    [memberId, ...ids.filter((id) => id !== memberId)].slice(0, MAX_RECENT_MEMBER_COUNT),
  );
}

/** Returns the profiles opened last, latest first. They are refetched only while `isVisible`. */
export function useRecentMembers(isVisible: boolean): UseQueryResult<MemberProfile>[] {
  const { data: ids = [] } = useQuery(recentIdsQuery);
  return useQueries({ queries: ids.map(createProfileQuery), subscribed: isVisible });
}

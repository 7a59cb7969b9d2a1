import {
  useInfiniteQuery,
  type UseInfiniteQueryResult,
  useQuery,
  type UseQueryResult,
} from '@tanstack/react-query';
import { useMemo, useState } from 'react';

import { sendRequest } from './client';
import { useStaff } from './staffContext';
import type { Schemas } from './types';

export type AccessEvent = Schemas['AccessEventResponse'];
export type AccessResult = Schemas['AccessResult'];
type AccessEventPage = Schemas['AccessEventPage'];

export interface AccessEventFilter {
  doorId?: string;
  result?: AccessResult;
  date?: string;
}

export interface AccessFeed extends Pick<
  UseQueryResult<AccessEvent[]>,
  'data' | 'error' | 'dataUpdatedAt' | 'isFetching'
> {
  refetch: () => Promise<unknown>;
  hasNextPage: boolean;
  fetchNextPage: () => Promise<unknown>;
  /** Events arrived while the feed was paused. */
  hasNewEvents: boolean;
}

type PageSnapshot = Pick<UseQueryResult<AccessEventPage>, 'data' | 'dataUpdatedAt'>;

export function isFilterActive(filter: AccessEventFilter): boolean {
  return Object.values(filter).some(Boolean);
}

function fetchEventPage(
  clubId: string,
  query: AccessEventFilter & { cursor?: string | null },
  signal: AbortSignal,
): Promise<AccessEventPage> {
  return sendRequest('get', '/clubs/{club_id}/access-events', {
    path: { club_id: clubId },
    query,
    signal,
  });
}

/** The first page, which is the only one that a live update refetches. */
export function useLatestEvents(filter: AccessEventFilter = {}): UseQueryResult<AccessEventPage> {
  const { club } = useStaff();
  return useQuery({
    queryKey: ['accessEvents', club.id, 'latest', filter],
    queryFn: ({ signal }) => fetchEventPage(club.id, filter, signal),
    meta: { persist: !isFilterActive(filter) },
  });
}

/** The pages after `firstPage`. Only `fetchNextPage` loads them; a new first page drops them. */
function useOlderEvents(
  filter: AccessEventFilter,
  firstPage: PageSnapshot,
): UseInfiniteQueryResult<{ pages: AccessEventPage[] }> {
  const { club } = useStaff();
  return useInfiniteQuery({
    queryKey: ['accessEvents', club.id, 'older', filter, firstPage.dataUpdatedAt],
    queryFn: ({ pageParam, signal }) =>
      fetchEventPage(club.id, { ...filter, cursor: pageParam }, signal),
    initialPageParam: firstPage.data?.nextCursor,
    getNextPageParam: (page) => page.nextCursor,
    enabled: false,
    gcTime: 0,
  });
}

/** Follows `query`, and keeps its earlier page while `isPaused` unless its cache is reset. */
function usePageSnapshot({ data, dataUpdatedAt }: PageSnapshot, isPaused: boolean): PageSnapshot {
  const [snapshot, setSnapshot] = useState({ data, dataUpdatedAt });
  const isOutdated = snapshot.data !== data || snapshot.dataUpdatedAt !== dataUpdatedAt;
  const isFrozen = isPaused && snapshot.data !== undefined && data !== undefined;
  if (isOutdated && !isFrozen) setSnapshot({ data, dataUpdatedAt });
  return snapshot;
}

/** The live, paged list of events. While `isPaused`, its rows change only at the end. */
export function useAccessFeed(filter: AccessEventFilter, isPaused: boolean): AccessFeed {
  const latest = useLatestEvents(filter);
  const firstPage = usePageSnapshot(latest, isPaused);
  const older = useOlderEvents(filter, firstPage);

  const events = useMemo(
    () =>
      firstPage.data &&
      [firstPage.data, ...(older.data?.pages ?? [])].flatMap((page) => page.items),
    [firstPage.data, older.data],
  );
  const firstPageIds = new Set(firstPage.data?.items.map(({ id }) => id));

  return {
    data: events,
    error: latest.error ?? older.error,
    dataUpdatedAt: latest.dataUpdatedAt,
    // A live update must not keep the list from requesting its next page.
    isFetching: events ? older.isFetching : latest.isFetching,
    refetch: latest.refetch,
    hasNextPage: older.data ? older.hasNextPage : Boolean(firstPage.data?.nextCursor),
    fetchNextPage: older.fetchNextPage,
    hasNewEvents: latest.data?.items.some(({ id }) => !firstPageIds.has(id)) ?? false,
  };
}

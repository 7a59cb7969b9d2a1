import {
  type QueryKey,
  useInfiniteQuery,
  type UseInfiniteQueryResult,
  useQuery,
  type UseQueryResult,
} from '@tanstack/react-query';

import { sendRequest } from './client';
import { convertToApiError } from './errors';
import { getPagingOptions } from './paging';
import { queryClient } from './queryClient';
import { replaceCachedRow } from './replaceCachedRow';
import { useStaff } from './staffContext';
import type { Schemas } from './types';
import { useWrite, type Write } from './useWrite';

export type Tour = Schemas['TourResponse'];
export type TourDetail = Schemas['TourDetailResponse'];
export type TourEvent = Schemas['TourEventResponse'];
export type TourStatus = Schemas['TourStatus'];
export type TourOutcome = Schemas['TourOutcome'];
export type TourSource = Schemas['TourSource'];
export type TourAssignee = Schemas['TourAssignee'];
export type TourChange = Schemas['UpdateTourRequest'];
export type NewTour = Schemas['CreateTourRequest'];
export type TourTotals = Schemas['TourTotals'];
export type TourRate = Schemas['TourRate'];
export type ResultsPeriod = Schemas['ResultsPeriod'];

function getKey(clubId: string, ...parts: (string | number)[]): QueryKey {
  return ['tours', clubId, ...parts];
}

/** The active club's tours on `date`, cancelled ones included. */
export function useTours(date: string): UseQueryResult<Tour[]> {
  const { club, hasPermission } = useStaff();
  return useQuery({
    queryKey: getKey(club.id, 'day', date),
    queryFn: ({ signal }) =>
      sendRequest('get', '/clubs/{club_id}/tours', {
        path: { club_id: club.id },
        query: { date },
        signal,
      }),
    enabled: hasPermission('tours.view'),
    meta: { persist: true },
  });
}

/** `today` is only part of the key: the counts change at the club's midnight. */
export function usePendingTourCounts(today: string): UseQueryResult<Schemas['PendingTourCounts']> {
  const { club } = useStaff();
  return useQuery({
    queryKey: getKey(club.id, 'pendingCounts', today),
    queryFn: ({ signal }) =>
      sendRequest('get', '/clubs/{club_id}/tours/pending-counts', {
        path: { club_id: club.id },
        signal,
      }),
    meta: { persist: true },
  });
}

/** Follow-ups that are due or overdue, or earlier dates' open tours, as of `today`. */
export function usePendingTours(
  list: 'follow-ups' | 'unresolved',
  today: string,
): UseInfiniteQueryResult<Tour[]> {
  const { club } = useStaff();
  return useInfiniteQuery({
    ...getPagingOptions<Tour>(),
    queryKey: getKey(club.id, list, today),
    queryFn: ({ pageParam, signal }) =>
      sendRequest('get', `/clubs/{club_id}/tours/${list}`, {
        path: { club_id: club.id },
        query: { cursor: pageParam },
        signal,
      }),
  });
}

export function useTourSearch(text: string): UseInfiniteQueryResult<Tour[]> {
  const { club } = useStaff();
  return useInfiniteQuery({
    ...getPagingOptions<Tour>(),
    queryKey: getKey(club.id, 'search', text),
    queryFn: ({ pageParam, signal }) =>
      sendRequest('get', '/clubs/{club_id}/tours/search', {
        path: { club_id: club.id },
        query: { q: text, cursor: pageParam },
        signal,
      }),
    gcTime: 0,
  });
}

function fetchTour(tourId: string, signal?: AbortSignal): Promise<TourDetail> {
  return sendRequest('get', '/tours/{tour_id}', { path: { tour_id: tourId }, signal });
}

export function useTourDetail(tour: Tour): UseQueryResult<TourDetail> {
  return useQuery({
    queryKey: getKey(tour.clubId, 'detail', tour.id),
    queryFn: ({ signal }) => fetchTour(tour.id, signal),
    // A detail kept from an earlier visit could be older than the row that opens it.
    gcTime: 0,
  });
}

export function useTourAssignees(): UseQueryResult<TourAssignee[]> {
  const { club } = useStaff();
  return useQuery({
    queryKey: getKey(club.id, 'assignees'),
    queryFn: ({ signal }) =>
      sendRequest('get', '/clubs/{club_id}/tours/assignees', {
        path: { club_id: club.id },
        signal,
      }),
  });
}

export function usePhoneMatches(phone: string): UseQueryResult<Schemas['TourPhoneMatches']> {
  const { club } = useStaff();
  return useQuery({
    queryKey: getKey(club.id, 'phoneMatches', phone),
    queryFn: ({ signal }) =>
      sendRequest('get', '/tour-phone-matches', { query: { phone }, signal }),
    gcTime: 0,
  });
}

export function useTourResults(
  days: ResultsPeriod,
): UseQueryResult<Schemas['TourResultsResponse']> {
  const { club } = useStaff();
  return useQuery({
    queryKey: getKey(club.id, 'results', days),
    queryFn: ({ signal }) =>
      sendRequest('get', '/clubs/{club_id}/tours/results', {
        path: { club_id: club.id },
        query: { days },
        signal,
      }),
  });
}

export function useClubComparison(
  days: ResultsPeriod,
): UseQueryResult<Schemas['ClubTourTotals'][]> {
  const { club } = useStaff();
  return useQuery({
    queryKey: getKey(club.id, 'comparison', days),
    queryFn: ({ signal }) => sendRequest('get', '/tour-results', { query: { days }, signal }),
  });
}

export function useCreateTour(): Write<NewTour, TourDetail> {
  const { club } = useStaff();
  return useWrite({
    send: (tour, id) =>
      sendRequest('post', '/clubs/{club_id}/tours', {
        path: { club_id: club.id },
        body: { ...tour, id },
      }),
    invalidates: [getKey(club.id)],
  });
}

/** Shows a write's response at once, ahead of the refetch that follows the write. */
function cacheTour(detail: TourDetail): void {
  const { history, undoableChange, ...tour } = detail;
  queryClient.setQueriesData({ queryKey: getKey(tour.clubId, 'detail', tour.id) }, detail);
  replaceCachedRow(getKey(tour.clubId, 'day'), tour);
}

export interface TourWriteResult {
  tour: TourDetail;
  /** True when the tour's state refused the change. `tour` then shows who changed it. */
  isConflict: boolean;
}

async function resolveConflict(
  request: Promise<TourDetail>,
  reloadTour: () => Promise<TourDetail>,
): Promise<TourWriteResult> {
  const result = await request.then(
    (tour) => ({ tour, isConflict: false }),
    async (error: unknown) => {
      const { code } = convertToApiError(error);
      if (code !== 'invalid_tour_transition' && code !== 'undo_unavailable') throw error;
      return { tour: await reloadTour(), isConflict: true };
    },
  );
  cacheTour(result.tour);
  return result;
}

/** When the change is refused as a conflict, its note is still saved, by a second request. */
export function useUpdateTour({ id, clubId }: Tour): Write<TourChange, TourWriteResult> {
  const patchTour = (body: TourChange): Promise<TourDetail> =>
    sendRequest('patch', '/tours/{tour_id}', { path: { tour_id: id }, body });
  return useWrite({
    send: (change, requestId) => {
      const note = change.note ? { note: change.note, noteId: requestId } : undefined;
      return resolveConflict(patchTour({ ...change, ...note }), () =>
        note ? patchTour(note) : fetchTour(id),
      );
    },
    invalidates: [getKey(clubId)],
  });
}

/** Takes the id of the status change to revert. */
export function useUndoTourChange({ id, clubId }: Tour): Write<string, TourWriteResult> {
  return useWrite({
    send: (eventId) =>
      resolveConflict(
        sendRequest('post', '/tours/{tour_id}/undo', { path: { tour_id: id }, body: { eventId } }),
        () => fetchTour(id),
      ),
    invalidates: [getKey(clubId)],
  });
}

import { useQuery, type UseQueryResult } from '@tanstack/react-query';

import { sendRequest } from './client';
import { MEMBERS_KEY } from './members';
import { replaceCachedRow } from './replaceCachedRow';
import { useStaff } from './staffContext';
import type { Schemas } from './types';
import { useWrite, type Write } from './useWrite';

export type ScheduleItem = Schemas['ScheduleItemResponse'];
export type ScheduleKind = Schemas['ScheduleKind'];
export type Attendee = Schemas['AttendeeResponse'];

export function useSchedule(date: string): UseQueryResult<ScheduleItem[]> {
  const { club, hasPermission } = useStaff();
  return useQuery({
    queryKey: ['schedule', club.id, 'day', date],
    queryFn: ({ signal }) =>
      sendRequest('get', '/clubs/{club_id}/schedule', {
        path: { club_id: club.id },
        query: { date },
        signal,
      }),
    enabled: hasPermission('schedule.view'),
    meta: { persist: true },
  });
}

/** Not persisted, because it holds balances. */
export function useRoster(itemId: string): UseQueryResult<Attendee[]> {
  const { club } = useStaff();
  return useQuery({
    queryKey: ['schedule', club.id, 'roster', itemId],
    queryFn: ({ signal }) =>
      sendRequest('get', '/schedule-items/{item_id}/attendees', {
        path: { item_id: itemId },
        signal,
      }),
  });
}

/** `run(true)` checks the attendee in, and `run(false)` undoes it. */
export function useAttendeeCheckIn(attendeeId: string): Write<boolean, void> {
  const { club } = useStaff();
  const queryKey = ['schedule', club.id, 'roster'];
  return useWrite({
    send: async (isCheckedIn) => {
      const attendee = await sendRequest(
        isCheckedIn ? 'put' : 'delete',
        '/attendees/{attendee_id}/check-in',
        { path: { attendee_id: attendeeId } },
      );
      replaceCachedRow(queryKey, attendee);
    },
    invalidates: [queryKey, MEMBERS_KEY],
  });
}

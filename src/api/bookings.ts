import { useQuery, type UseQueryResult } from '@tanstack/react-query';

import { sendRequest } from './client';
import { MEMBERS_KEY } from './members';
import { replaceCachedRow } from './replaceCachedRow';
import { useStaff } from './staffContext';
import type { Schemas } from './types';
import { useWrite, type Write } from './useWrite';

export type Booking = Schemas['BookingResponse'];
export type BookingCategory = Schemas['BookingCategory'];

/** Holds both categories, so Home's count and both segments share one request. */
export function useBookings(date: string): UseQueryResult<Booking[]> {
  const { club, hasPermission } = useStaff();
  return useQuery({
    queryKey: ['bookings', club.id, date],
    queryFn: ({ signal }) =>
      sendRequest('get', '/clubs/{club_id}/bookings', {
        path: { club_id: club.id },
        query: { date },
        signal,
      }),
    enabled: hasPermission('bookings.view'),
    meta: { persist: true },
  });
}

export function useBookingCheckIn(): Write<{ bookingId: string; isCheckedIn: boolean }, void> {
  const { club } = useStaff();
  const queryKey = ['bookings', club.id];
  return useWrite({
    send: async ({ bookingId, isCheckedIn }) => {
      const booking = await sendRequest(
        isCheckedIn ? 'put' : 'delete',
        '/bookings/{booking_id}/check-in',
        { path: { booking_id: bookingId } },
      );
      replaceCachedRow(queryKey, booking);
    },
    invalidates: [queryKey, MEMBERS_KEY],
  });
}

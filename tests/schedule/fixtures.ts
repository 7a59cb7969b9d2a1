import type { Booking } from '../../src/api/bookings';
import type { Attendee, ScheduleItem } from '../../src/api/schedule';
import { fakeApi } from '../support/fakeApi';
import { NOW, TODAY } from '../support/fixtures';

export const SCHEDULE_ROUTE = 'GET /clubs/riverside/schedule';
export const BOOKINGS_ROUTE = 'GET /clubs/riverside/bookings';

export const CHECKED_IN = { checkedInAt: NOW, canCheckIn: false, canUndoCheckIn: true };
export const NAME_ONLY = { memberId: null, memberStatus: null };

const RESERVATION = {
  memberId: 'grace',
  memberName: 'Grace Lin',
  memberStatus: 'active',
  checkedInAt: null,
  canCheckIn: true,
  canUndoCheckIn: false,
} as const;

/** `hour` is on today's clock at Riverside. */
function createPeriod(hour: number) {
  const startsAt = Date.parse(`${TODAY}T00:00-06:00`) + hour * 3_600_000;
  return {
    startsAt: new Date(startsAt).toISOString(),
    endsAt: new Date(startsAt + 45 * 60_000).toISOString(),
  };
}

export function createItem(title: string, hour: number, overrides = {}): ScheduleItem {
  return {
    id: title.toLowerCase(),
    clubId: 'riverside',
    kind: 'class',
    title,
    trainerName: 'Kim Novak',
    room: 'Studio A',
    capacity: 12,
    bookedCount: 1,
    ...createPeriod(hour),
    ...overrides,
  };
}

export function createAttendee(overrides: Partial<Attendee> = {}): Attendee {
  const account = { planName: 'All Access', balanceDueCents: 2000, currency: 'USD' };
  return { id: 'attendee', account, ...RESERVATION, ...overrides };
}

export function createBooking(
  resourceName: string,
  hour: number,
  overrides: Partial<Booking> = {},
): Booking {
  return {
    id: resourceName.toLowerCase(),
    clubId: 'riverside',
    category: 'service',
    resourceName,
    status: 'booked',
    ...RESERVATION,
    ...createPeriod(hour),
    ...overrides,
  };
}

export function getLastRequestedDate(route: string) {
  return fakeApi.getRequests(route).at(-1)?.query.date;
}

import type { Tour } from '../../api/tours';
import { countMinutesSince } from './labels';

export type DayFilter = 'all' | 'mine' | 'unassigned';
export type TourFilter = DayFilter | 'followUps';

// A prospect this late is unlikely to come before the next one does.
const MAX_EXPECTED_DELAY_MINUTES = 60;

export function filterTours(tours: Tour[], filter: DayFilter, userId: string): Tour[] {
  if (filter === 'all') return tours;
  return tours.filter((tour) => tour.assignedStaffId === (filter === 'mine' ? userId : null));
}

/** Picks from `tours`, which are in time order: the user's own or an unassigned tour first. */
export function findNextTour(tours: Tour[], userId: string, now: number): Tour | undefined {
  const isExpected = ({ status, startsAt }: Tour): boolean =>
    status === 'arrived' || countMinutesSince(startsAt, now) <= MAX_EXPECTED_DELAY_MINUTES;
  const openTours = tours.filter(({ status }) => status === 'scheduled' || status === 'arrived');
  const ownTours = openTours.filter((tour) => (tour.assignedStaffId ?? userId) === userId);
  const candidates = ownTours.length > 0 ? ownTours : openTours;
  return candidates.find(isExpected) ?? candidates.at(-1);
}

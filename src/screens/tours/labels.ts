import type { Tour, TourOutcome, TourSource, TourStatus } from '../../api/tours';
import type { Tone } from '../../theme';
import { countDaysBetween, formatDay, getClubDate } from '../../utils/clubTime';
import { getFirstName } from '../../utils/names';
import { formatCount } from '../../utils/text';

const MINUTE_MS = 60_000;

export const STATUS_BADGES: Record<TourStatus, { label: string; tone: Tone }> = {
  scheduled: { label: 'Scheduled', tone: 'info' },
  arrived: { label: 'Arrived', tone: 'violet' },
  completed: { label: 'Completed', tone: 'success' },
  no_show: { label: 'No-show', tone: 'danger' },
  cancelled: { label: 'Cancelled', tone: 'neutral' },
};

export const OUTCOME_LABELS: Record<TourOutcome, string> = {
  joined: 'Joined',
  undecided: 'Thinking about it',
  declined: 'Not interested',
};

export const SOURCE_LABELS: Record<TourSource, string> = {
  walk_in: 'Walk-in',
  phone: 'Phone',
  website: 'Website',
  referral: 'Referral',
  other: 'Other',
};

export interface Progress {
  text: string;
  isLate: boolean;
}

/** Returns the status as a word inside a sentence. */
export function formatStatus(status: TourStatus): string {
  return STATUS_BADGES[status].label.toLowerCase();
}

/** Returns a day inside a sentence: "tomorrow" or "Thu, Jan 14". */
export function formatInlineDay(date: string, today: string): string {
  const day = formatDay(date, today);
  return Math.abs(countDaysBetween(today, date)) <= 1 ? day.toLowerCase() : day;
}

export function formatAssignee(tour: Tour, userId: string): string | null {
  if (!tour.assignedStaffName) return null;
  return `with ${tour.assignedStaffId === userId ? 'you' : getFirstName(tour.assignedStaffName)}`;
}

function formatDuration(minutes: number): string {
  const hours = Math.floor(minutes / 60);
  return [hours > 0 && `${hours} h`, minutes % 60 > 0 && `${minutes % 60} min`]
    .filter(Boolean)
    .join(' ');
}

/** Counts changes of the clock's minute, so the result agrees with the times on the screen. */
export function countMinutesSince(instant: string, now: number): number {
  return Math.floor(now / MINUTE_MS) - Math.floor(Date.parse(instant) / MINUTE_MS);
}

export function describeFollowUp(followUpDate: string, today: string): Progress {
  const daysOverdue = countDaysBetween(followUpDate, today);
  return daysOverdue > 0
    ? { text: `Follow-up ${formatCount(daysOverdue, 'day')} overdue`, isLate: true }
    : { text: `Follow up ${formatInlineDay(followUpDate, today)}`, isLate: false };
}

/** Returns where a tour stands at `now`: "In 6 min", "12 min late", "Joined" and the like. */
export function describeProgress(tour: Tour, now: number, timezone: string): Progress | null {
  const today = getClubDate(now, timezone);
  const isToday = (instant: string): boolean => getClubDate(instant, timezone) === today;

  if (tour.followUpDate) return describeFollowUp(tour.followUpDate, today);
  if (tour.outcome) return { text: OUTCOME_LABELS[tour.outcome], isLate: false };
  if (tour.status === 'arrived' && tour.arrivedAt && isToday(tour.arrivedAt)) {
    const minutes = countMinutesSince(tour.arrivedAt, now);
    const text = minutes > 0 ? `Arrived ${formatDuration(minutes)} ago` : 'Arrived just now';
    return { text, isLate: false };
  }
  if (tour.status === 'scheduled' && isToday(tour.startsAt)) {
    const minutes = countMinutesSince(tour.startsAt, now);
    if (minutes > 0) return { text: `${formatDuration(minutes)} late`, isLate: true };
    return { text: minutes < 0 ? `In ${formatDuration(-minutes)}` : 'Due now', isLate: false };
  }
  return null;
}

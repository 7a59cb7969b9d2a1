/**
 * Dates and times in a club's timezone. An instant is an ISO 8601 timestamp or epoch
 * milliseconds; a date is a `YYYY-MM-DD` string in the club's calendar.
 */
import { fromZonedTime } from 'date-fns-tz/fromZonedTime';
import { addDays as addCalendarDays } from 'date-fns/addDays';
import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { format } from 'date-fns/format';
import { getISODay } from 'date-fns/getISODay';
import { isSameISOWeek } from 'date-fns/isSameISOWeek';

export type Instant = string | number;

export interface WallClock {
  date: string;
  hour: number;
  minute: number;
}

const RELATIVE_DAY_NAMES: Record<number, string> = { [-1]: 'Yesterday', 0: 'Today', 1: 'Tomorrow' };
const formatters = new Map<string, Intl.DateTimeFormat>();

// date-fns-tz's formatInTimeZone is an hour off inside the phone's own DST gap; Intl is not.
function getFormatter(timeZone: string): Intl.DateTimeFormat {
  const formatter =
    formatters.get(timeZone) ??
    new Intl.DateTimeFormat('en-US', {
      timeZone,
      year: 'numeric',
      month: '2-digit',
      day: '2-digit',
      hour: '2-digit',
      minute: '2-digit',
      hourCycle: 'h23',
    });
  formatters.set(timeZone, formatter);
  return formatter;
}

export function getWallClock(instant: Instant, timezone: string): WallClock {
  const text = getFormatter(timezone).format(new Date(instant));
  const [month, day, year, hour, minute] = text.split(/\D+/);
  return { date: `${year}-${month}-${day}`, hour: Number(hour), minute: Number(minute) };
}

export function getClubDate(instant: Instant, timezone: string): string {
  return getWallClock(instant, timezone).date;
}

export function getPartOfDay(
  instant: Instant,
  timezone: string,
): 'Morning' | 'Afternoon' | 'Evening' {
  const { hour } = getWallClock(instant, timezone);
  if (hour < 12) return 'Morning';
  return hour < 17 ? 'Afternoon' : 'Evening';
}

/** Returns the ISO 8601 timestamp at which the club's clock shows `wallClock`. */
export function convertToInstant({ date, hour, minute }: WallClock, timezone: string): string {
  return fromZonedTime(`${date}T${padNumber(hour)}:${padNumber(minute)}`, timezone).toISOString();
}

function padNumber(value: number): string {
  return String(value).padStart(2, '0');
}

// Noon exists on every date in the phone's timezone; midnight may fall in a DST gap.
function parseDate(date: string): Date {
  return new Date(`${date}T12:00:00`);
}

export function addDays(date: string, dayCount: number): string {
  return format(addCalendarDays(parseDate(date), dayCount), 'yyyy-MM-dd');
}

export function countDaysBetween(startDate: string, endDate: string): number {
  return differenceInCalendarDays(parseDate(endDate), parseDate(startDate));
}

/** Weeks start on Monday. */
export function isInSameWeek(date: string, otherDate: string): boolean {
  return isSameISOWeek(parseDate(date), parseDate(otherDate));
}

/** Returns the dates of `date`'s week, from Monday to Sunday. */
export function getWeekDates(date: string): string[] {
  const mondayOffset = 1 - getISODay(parseDate(date));
  return Array.from({ length: 7 }, (_, index) => addDays(date, mondayOffset + index));
}

/** Formats `date` with a date-fns pattern, such as "EEEE, MMMM d". */
export function formatDate(date: string, pattern = 'MMM d, yyyy'): string {
  return format(parseDate(date), pattern);
}

/** Returns "Today", "Yesterday", "Tomorrow", "Thu, Jan 14" or, in another year, "Jan 14, 2026". */
export function formatDay(date: string, today: string): string {
  const isSameYear = date.slice(0, 4) === today.slice(0, 4);
  return (
    RELATIVE_DAY_NAMES[countDaysBetween(today, date)] ??
    formatDate(date, isSameYear ? 'EEE, MMM d' : undefined)
  );
}

export function splitTime({ hour, minute }: Omit<WallClock, 'date'>): {
  time: string;
  period: 'AM' | 'PM';
} {
  return { time: `${hour % 12 || 12}:${padNumber(minute)}`, period: hour < 12 ? 'AM' : 'PM' };
}

/** Returns "9:05 PM". */
export function formatTime(instant: Instant, timezone: string): string {
  const { time, period } = splitTime(getWallClock(instant, timezone));
  return `${time} ${period}`;
}

/** Returns "10:30–11:20 AM" or "11:30 AM–12:15 PM". */
export function formatTimeRange(start: Instant, end: Instant, timezone: string): string {
  const from = splitTime(getWallClock(start, timezone));
  const to = splitTime(getWallClock(end, timezone));
  return `${from.time}${from.period === to.period ? '' : ` ${from.period}`}–${to.time} ${to.period}`;
}

/** Returns "Today 9:12 AM" or "Sat, Jan 9, 3:40 PM". */
export function formatDayAndTime(instant: Instant, timezone: string, today: string): string {
  const day = formatDay(getClubDate(instant, timezone), today);
  return `${day}${day.includes(',') ? ',' : ''} ${formatTime(instant, timezone)}`;
}

/** Returns "21:05", or "Jan 9, 21:05" when `instant` is not on `today`. */
export function formatFetchTime(instant: Instant, timezone: string, today: string): string {
  const { date, hour, minute } = getWallClock(instant, timezone);
  const time = `${padNumber(hour)}:${padNumber(minute)}`;
  return date === today ? time : `${formatDate(date, 'MMM d')}, ${time}`;
}

/** Reports whether the phone's clock shows another time than the club's at `now`. */
export function isPhoneTimeDifferent(timezone: string, now: number): boolean {
  const { date, hour, minute } = getWallClock(now, timezone);
  return format(now, 'yyyy-MM-dd H m') !== `${date} ${hour} ${minute}`;
}

import { useState } from 'react';

import { useStaff } from '../api/staffContext';
import { useClockStore } from '../store/clock';
import { getClubDate, isPhoneTimeDifferent } from '../utils/clubTime';

/** Re-renders on every tick, so call it in the smallest component that shows the time. */
export function useNow(): number {
  return useClockStore(({ now }) => now);
}

/** Returns the active club's date, and re-renders only at its midnight. */
export function useToday(): string {
  const { club } = useStaff();
  return useClockStore(({ now }) => getClubDate(now, club.timezone));
}

/** Returns "Austin time" when the phone's clock differs from the active club's. */
export function useTimezoneLabel(): string | null {
  const { club } = useStaff();
  const isDifferent = useClockStore(({ now }) => isPhoneTimeDifferent(club.timezone, now));
  return isDifferent ? `${club.city} time` : null;
}

/** Holds a screen's date. While today is selected, it follows the club's midnight. */
export function useSelectedDate(initialDate?: string): [string, (date: string) => void] {
  const today = useToday();
  const [otherDate, setOtherDate] = useState(initialDate === today ? undefined : initialDate);
  return [otherDate ?? today, (date) => setOtherDate(date === today ? undefined : date)];
}

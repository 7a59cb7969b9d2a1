import { useCallback, useState } from 'react';

import { useStaff } from '../api/staffContext';
import type { Club } from '../api/types';
import { useClockStore } from '../store/clock';
import { getClubDate, isPhoneTimeDifferent } from '../utils/clubTime';

/** Re-renders on every tick, so call it in the smallest component that shows the time. */
export function useNow(): number {
  return useClockStore(({ now }) => now);
}

/** Returns the date at `club` (default: the active one), and re-renders only at its midnight. */
export function useToday(club?: Club): string {
  const { club: activeClub } = useStaff();
  const { timezone } = club ?? activeClub;
  return useClockStore(({ now }) => getClubDate(now, timezone));
}

/** Returns "Austin time" when the phone's clock differs from `club`'s (default: the active one). */
export function useTimezoneLabel(club?: Club): string | null {
  const { club: activeClub } = useStaff();
  const { timezone, city } = club ?? activeClub;
  const isDifferent = useClockStore(({ now }) => isPhoneTimeDifferent(timezone, now));
  return isDifferent ? `${city} time` : null;
}

/** Holds a screen's date. While today is selected, it follows the club's midnight. */
export function useSelectedDate(initialDate?: string): [string, (date: string) => void] {
  const today = useToday();
  const [otherDate, setOtherDate] = useState(initialDate === today ? undefined : initialDate);
  const selectDate = useCallback(
    (date: string) => setOtherDate(date === today ? undefined : date),
    [today],
  );
  return [otherDate ?? today, selectDate];
}

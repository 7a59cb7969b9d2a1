import { useStaff } from '../../api/staffContext';
import type { Club } from '../../api/types';
import { useTimezoneLabel, useToday } from '../../hooks/useClubClock';
import { formatDayAndTime } from '../../utils/clubTime';

interface ClubTime {
  club: Club;
  today: string;
  timezoneLabel: string | null;
  formatInstant: (instant: string) => string;
}

/** Returns the clock of an assigned club. A profile spans clubs other than the active one. */
export function useClubTime(clubId: string | undefined): ClubTime {
  const { user, club: activeClub } = useStaff();
  const club = user.clubs.find(({ id }) => id === clubId) ?? activeClub;
  const today = useToday(club);
  return {
    club,
    today,
    timezoneLabel: useTimezoneLabel(club),
    formatInstant: (instant) => formatDayAndTime(instant, club.timezone, today),
  };
}

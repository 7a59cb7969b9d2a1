import { useStaff } from '../../api/staffContext';
import { useTimezoneLabel, useToday } from '../../hooks/useClubClock';
import { formatDayAndTime } from '../../utils/clubTime';

interface ClubTime {
  clubName: string;
  timezoneLabel: string | null;
  formatInstant: (instant: string) => string;
}

/** Returns the clock of an assigned club. A profile spans clubs other than the active one. */
export function useClubTime(clubId: string | undefined): ClubTime {
  const { user, club: activeClub } = useStaff();
  const club = user.clubs.find(({ id }) => id === clubId) ?? activeClub;
  const today = useToday(club);
  return {
    clubName: club.name,
    timezoneLabel: useTimezoneLabel(club),
    formatInstant: (instant) => formatDayAndTime(instant, club.timezone, today),
  };
}

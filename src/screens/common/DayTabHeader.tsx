import { useNavigation } from '@react-navigation/native';
import { type ReactNode, useCallback } from 'react';

import { useStaff } from '../../api/staffContext';
import { DateStrip } from '../../components/DateStrip';
import { ScreenHeader } from '../../components/ScreenHeader';
import { useTimezoneLabel, useToday } from '../../hooks/useClubClock';
import type { TabNavigation } from '../../navigation/routes';
import { formatDate } from '../../utils/clubTime';
import { joinDetails } from '../../utils/text';
import { DayPicker } from './DayPicker';

function getDatePattern(date: string, today: string, isShort: boolean): string {
  if (formatDate(date, 'yyyy') !== formatDate(today, 'yyyy')) return 'EEE, MMM d, yyyy';
  return isShort ? 'EEE, MMM d' : 'EEEE, MMMM d';
}

interface DayTabHeaderProps {
  title: 'Schedule' | 'Bookings';
  date: string;
  /** Shown between the title and the date strip. */
  children?: ReactNode;
}

/** The title and date controls of a tab that keeps its date in its route's `date` parameter. */
export function DayTabHeader({ title, date, children }: DayTabHeaderProps): ReactNode {
  const navigation = useNavigation<TabNavigation<typeof title>>();
  const { club } = useStaff();
  const today = useToday();
  const timezoneLabel = useTimezoneLabel();
  const dateLabel = formatDate(date, getDatePattern(date, today, timezoneLabel !== null));
  const selectDate = useCallback(
    (newDate: string) => navigation.setParams({ date: newDate === today ? undefined : newDate }),
    [navigation, today],
  );
  return (
    <>
      <ScreenHeader title={title} subtitle={joinDetails(dateLabel, club.name, timezoneLabel)}>
        <DayPicker date={date} onSelect={selectDate} />
      </ScreenHeader>
      {children}
      <DateStrip date={date} today={today} onSelect={selectDate} />
    </>
  );
}

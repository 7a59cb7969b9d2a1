import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions } from 'react-native';
import { CalendarProvider, type DateData, WeekCalendar } from 'react-native-calendars';

import { spacing } from '../theme';
import { countDaysBetween, formatDate } from '../utils/clubTime';
import { CalendarDay, DateSelectionContext } from './CalendarDay';

const STRIP_HEIGHT = 74;
const THEME = { calendarBackground: 'transparent' };

function StripDay({ date }: { date?: DateData }): ReactNode {
  return <CalendarDay date={date} showWeekday />;
}

interface DateStripProps {
  date: string;
  today: string;
  onSelect: (date: string) => void;
}

/** One week of days from edge to edge; a swipe turns to another week. */
export function DateStrip({ date, today, onSelect }: DateStripProps): ReactNode {
  const { width } = useWindowDimensions();

  const handleDateChange = (newDate: string): void => {
    if (newDate === date) return;
    // A swipe reports the first day of its week.
    const daysUntilToday = countDaysBetween(newDate, today);
    onSelect(daysUntilToday >= 0 && daysUntilToday < 7 ? today : newDate);
  };

  return (
    <DateSelectionContext value={{ date, today, onSelect }}>
      <CalendarProvider date={date} onDateChanged={handleDateChange} style={styles.strip}>
        <WeekCalendar
          // The library fixes its width and its range of 50 weeks each way when it mounts.
          key={`${width} ${formatDate(date, 'yyyy Q')}`}
          testID="date-strip"
          current={date}
          firstDay={1}
          hideDayNames
          allowShadow={false}
          calendarWidth={width}
          calendarHeight={STRIP_HEIGHT}
          dayComponent={StripDay}
          theme={THEME}
          style={styles.week}
        />
      </CalendarProvider>
    </DateSelectionContext>
  );
}

const styles = StyleSheet.create({
  strip: {
    flexGrow: 0,
    flexBasis: STRIP_HEIGHT,
    marginHorizontal: -spacing.lg,
    marginVertical: -7,
  },
  week: { paddingLeft: spacing.lg - 2, paddingRight: spacing.lg - 2 },
});

import { memo, type ReactNode, use, useDeferredValue } from 'react';
import { StyleSheet, useWindowDimensions } from 'react-native';
import { CalendarProvider, type DateData, WeekCalendar } from 'react-native-calendars';

import { spacing } from '../theme';
import { countDaysBetween, formatDate, isInSameWeek } from '../utils/clubTime';
import { CalendarDay, DateSelectionContext } from './CalendarDay';

const STRIP_HEIGHT = 74;
const THEME = { calendarBackground: 'transparent' };

/** The library mounts 11 weeks at once, so days outside the selected week render afterwards. */
function StripDay({ date }: { date?: DateData }): ReactNode {
  const selectedDate = use(DateSelectionContext)?.date;
  const isInView = Boolean(date && selectedDate && isInSameWeek(date.dateString, selectedDate));
  const isRendered = useDeferredValue(true, isInView);
  return isRendered && <CalendarDay date={date} showWeekday />;
}

interface DateStripProps {
  date: string;
  today: string;
  /** Pass a stable function: a new one re-renders every day. */
  onSelect: (date: string) => void;
}

/** One week of days from edge to edge; a swipe turns to another week. */
export const DateStrip = memo(function DateStrip({
  date,
  today,
  onSelect,
}: DateStripProps): ReactNode {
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
});

const styles = StyleSheet.create({
  strip: {
    flexGrow: 0,
    flexBasis: STRIP_HEIGHT,
    marginHorizontal: -spacing.lg,
    marginVertical: -7,
  },
  week: { paddingLeft: spacing.lg - 2, paddingRight: spacing.lg - 2 },
});

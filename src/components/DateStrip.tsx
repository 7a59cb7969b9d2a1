import {
  createContext,
  memo,
  type ReactNode,
  use,
  useDeferredValue,
  useLayoutEffect,
  useState,
} from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { CalendarProvider, type DateData, WeekCalendar } from 'react-native-calendars';

import { spacing } from '../theme';
import { countDaysBetween, formatDate, getWeekDates, isInSameWeek } from '../utils/clubTime';
import { CalendarDay, DateSelectionContext } from './CalendarDay';

const STRIP_HEIGHT = 74;
const THEME = { calendarBackground: 'transparent' };

const SetIsPagerDrawnContext = createContext<(isDrawn: boolean) => void>(() => {});

/** The library mounts 11 weeks at once, so days outside the selected week render afterwards. */
function StripDay({ date }: { date?: DateData }): ReactNode {
  const selectedDate = use(DateSelectionContext)?.date;
  const isInView = Boolean(date && selectedDate && isInSameWeek(date.dateString, selectedDate));
  const isRendered = useDeferredValue(true, isInView);
  const setIsPagerDrawn = use(SetIsPagerDrawnContext);
  useLayoutEffect(() => setIsPagerDrawn(true), [setIsPagerDrawn]);
  return isRendered && <CalendarDay date={date} showWeekday />;
}

/** Stands in for the library's pager, which takes several frames to draw its first week. */
function StaticWeek({ date }: { date: string }): ReactNode {
  return (
    <View style={[styles.staticWeek, styles.week]}>
      {getWeekDates(date).map((dateString) => (
        <View key={dateString} style={styles.staticDay}>
          <CalendarDay date={{ dateString, day: Number(dateString.slice(8)) }} showWeekday />
        </View>
      ))}
    </View>
  );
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
  const isPagerMounted = useDeferredValue(true, false);
  const [isPagerDrawn, setIsPagerDrawn] = useState(false);

  const handleDateChange = (newDate: string): void => {
    if (newDate === date) return;
    // A swipe reports the first day of its week.
    const daysUntilToday = countDaysBetween(newDate, today);
    onSelect(daysUntilToday >= 0 && daysUntilToday < 7 ? today : newDate);
  };

  return (
    <DateSelectionContext value={{ date, today, onSelect }}>
      <CalendarProvider date={date} onDateChanged={handleDateChange} style={styles.strip}>
        {!isPagerDrawn && <StaticWeek date={date} />}
        <SetIsPagerDrawnContext value={setIsPagerDrawn}>
          {isPagerMounted && (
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
          )}
        </SetIsPagerDrawnContext>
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
  staticWeek: { position: 'absolute', top: 7, left: 0, right: 0, flexDirection: 'row' },
  staticDay: { flex: 1, alignItems: 'center' },
  week: { paddingLeft: spacing.cardPadding, paddingRight: spacing.cardPadding },
});

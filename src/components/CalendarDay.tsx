import { createContext, type ReactNode, use } from 'react';
import { StyleSheet } from 'react-native';
import type { DateData } from 'react-native-calendars';

import { colors, radius, sizes } from '../theme';
import { formatDate } from '../utils/clubTime';
import { AppText } from './AppText';
import { Touchable } from './Touchable';

export interface DateSelection {
  date: string | null;
  /** The club's date. The calendar library would use the phone's. */
  today: string;
  minDate?: string;
  maxDate?: string;
  onSelect: (date: string) => void;
}

// The library memoizes its day cells, so the selection reaches them through a context.
export const DateSelectionContext = createContext<DateSelection | null>(null);

export function CalendarDay({
  date: day,
  showWeekday,
}: {
  date?: Pick<DateData, 'dateString' | 'day'>;
  showWeekday?: boolean;
}): ReactNode {
  const selection = use(DateSelectionContext);
  if (!selection || !day) return null;
  const date = day.dateString;
  const isSelected = date === selection.date;
  const isDisabled = date < (selection.minDate ?? date) || date > (selection.maxDate ?? date);
  const restingColor = date === selection.today ? 'accentLight' : 'text';
  return (
    <Touchable
      aria-label={formatDate(date, 'EEEE, MMMM d')}
      aria-selected={isSelected}
      disabled={isDisabled}
      onPress={() => selection.onSelect(date)}
      style={[
        styles.day,
        showWeekday && styles.tall,
        isSelected && styles.selected,
        isDisabled && styles.disabled,
      ]}
    >
      {showWeekday && (
        <AppText
          variant="caption"
          weight={isSelected ? 'semibold' : 'regular'}
          color={isSelected ? 'onAccent' : 'tertiary'}
          maxFontSizeMultiplier={1.2}
        >
          {formatDate(date, 'EEE')}
        </AppText>
      )}
      <AppText
        variant={showWeekday ? 'section' : 'body'}
        weight="semibold"
        color={isSelected ? 'onAccent' : restingColor}
        maxFontSizeMultiplier={1.2}
        tabular
      >
        {day.day}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  day: {
    width: '100%',
    maxWidth: 48,
    height: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
    gap: 2,
    borderRadius: radius.control,
  },
  tall: { height: 60 },
  selected: { backgroundColor: colors.accent },
  disabled: { opacity: 0.3 },
});

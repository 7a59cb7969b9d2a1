import type { ReactNode } from 'react';
import { Calendar, type CalendarProps } from 'react-native-calendars';

import { colors, fonts, typography } from '../theme';
import { Button } from './Button';
import { CalendarDay, type DateSelection, DateSelectionContext } from './CalendarDay';
import { Icon } from './Icon';
import { Sheet } from './Sheet';

const THEME: CalendarProps['theme'] = {
  calendarBackground: 'transparent',
  monthTextColor: colors.text,
  textMonthFontFamily: fonts.semibold,
  textMonthFontSize: typography.section.fontSize,
  textMonthFontWeight: 'normal',
  textSectionTitleColor: colors.tertiary,
  textDayHeaderFontFamily: fonts.regular,
  textDayHeaderFontSize: typography.caption.fontSize,
  weekVerticalMargin: 1,
};

export function MonthPicker(selection: DateSelection): ReactNode {
  return (
    <DateSelectionContext value={selection}>
      <Calendar
        initialDate={selection.date ?? selection.today}
        firstDay={1}
        hideExtraDays
        dayComponent={CalendarDay}
        renderArrow={(direction) => <Icon name={`chevron-${direction}`} size={26} />}
        theme={THEME}
      />
    </DateSelectionContext>
  );
}

/** A month in a sheet that closes when a day is chosen. */
export function MonthPickerSheet({
  onClose,
  ...selection
}: DateSelection & { onClose: () => void }): ReactNode {
  const selectDate = (date: string): void => {
    selection.onSelect(date);
    onClose();
  };
  return (
    <Sheet label="Choose a date" onClose={onClose}>
      <MonthPicker {...selection} onSelect={selectDate} />
      <Button
        variant="secondary"
        icon="calendar-today"
        label="Go to today"
        onPress={() => selectDate(selection.today)}
      />
    </Sheet>
  );
}

import { type ReactNode, useState } from 'react';
import { View } from 'react-native';

import { Chip, ChipRow } from '../../../components/Chip';
import { MonthPicker } from '../../../components/MonthPicker';
import { FieldLabel } from '../../../components/TextField';
import { addDays, formatDay } from '../../../utils/clubTime';

const PRESETS = [
  { label: 'Tomorrow', dayCount: 1 },
  { label: 'In 3 days', dayCount: 3 },
  { label: 'Next week', dayCount: 7 },
];

interface FollowUpDatePickerProps {
  date: string;
  today: string;
  onSelect: (date: string) => void;
}

export function FollowUpDatePicker({ date, today, onSelect }: FollowUpDatePickerProps): ReactNode {
  const [isCalendarOpen, setIsCalendarOpen] = useState(false);
  const isCustomDate = PRESETS.every(({ dayCount }) => addDays(today, dayCount) !== date);
  const selectDate = (newDate: string): void => {
    onSelect(newDate);
    setIsCalendarOpen(false);
  };
  return (
    <View>
      <FieldLabel>Follow up</FieldLabel>
      <ChipRow wrap>
        {PRESETS.map(({ label, dayCount }) => (
          <Chip
            key={label}
            label={label}
            selected={addDays(today, dayCount) === date}
            onPress={() => selectDate(addDays(today, dayCount))}
          />
        ))}
        <Chip
          icon="calendar-blank-outline"
          label={isCustomDate ? formatDay(date, today) : ''}
          accessibilityLabel={isCustomDate ? undefined : 'Choose another day'}
          selected={isCustomDate}
          onPress={() => setIsCalendarOpen(!isCalendarOpen)}
        />
      </ChipRow>
      {isCalendarOpen && (
        <MonthPicker date={date} today={today} minDate={today} onSelect={selectDate} />
      )}
    </View>
  );
}

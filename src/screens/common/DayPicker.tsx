import { type ReactNode, useState } from 'react';

import { Button } from '../../components/Button';
import { IconButton } from '../../components/IconButton';
import { MonthPickerSheet } from '../../components/MonthPicker';
import { useToday } from '../../hooks/useClubClock';

interface DayPickerProps {
  date: string;
  onSelect: (date: string) => void;
}

/** The header actions of a screen with a date: the month picker and the way back to today. */
export function DayPicker({ date, onSelect }: DayPickerProps): ReactNode {
  const today = useToday();
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      {date !== today && (
        <Button compact variant="plain" label="Today" onPress={() => onSelect(today)} />
      )}
      <IconButton
        icon="calendar-month-outline"
        label="Choose a date"
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <MonthPickerSheet
          date={date}
          today={today}
          onSelect={onSelect}
          onClose={() => setIsOpen(false)}
        />
      )}
    </>
  );
}

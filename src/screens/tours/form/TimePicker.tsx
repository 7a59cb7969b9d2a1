import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { SegmentedControl } from '../../../components/SegmentedControl';
import { spacing } from '../../../theme';
import type { WallClock } from '../../../utils/clubTime';

const HOUR_ROWS = [
  [0, 1, 2, 3, 4, 5],
  [6, 7, 8, 9, 10, 11],
].map((hours) => hours.map((hour) => ({ value: hour, label: String(hour || 12) })));
const MINUTES = [0, 15, 30, 45].map((minute) => ({ value: minute, label: `:${minute || '00'}` }));
const PERIODS = [
  { value: 0, label: 'AM' },
  { value: 12, label: 'PM' },
];

interface TimePickerProps {
  value: WallClock;
  onChange: (value: WallClock) => void;
}

/** Picks a quarter hour on the club's clock, whatever the phone's timezone is. */
export function TimePicker({ value, onChange }: TimePickerProps): ReactNode {
  const hourInPeriod = value.hour % 12;
  const periodStart = value.hour - hourInPeriod;
  return (
    <View style={styles.picker}>
      {HOUR_ROWS.map((hours, index) => (
        <SegmentedControl
          key={index}
          options={hours}
          value={hourInPeriod}
          onChange={(hour) => onChange({ ...value, hour: periodStart + hour })}
        />
      ))}
      <SegmentedControl
        options={MINUTES}
        value={value.minute}
        onChange={(minute) => onChange({ ...value, minute })}
      />
      <SegmentedControl
        options={PERIODS}
        value={periodStart}
        onChange={(start) => onChange({ ...value, hour: start + hourInPeriod })}
      />
    </View>
  );
}

const styles = StyleSheet.create({ picker: { gap: spacing.xs } });

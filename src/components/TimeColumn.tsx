import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { getWallClock, splitTime } from '../utils/clubTime';
import { AppText } from './AppText';

interface TimeColumnProps {
  instant: string;
  timezone: string;
  muted?: boolean;
}

export function TimeColumn({ instant, timezone, muted }: TimeColumnProps): ReactNode {
  const { time, period } = splitTime(getWallClock(instant, timezone));
  return (
    <View style={styles.column}>
      <AppText weight="semibold" color={muted ? 'tertiary' : 'text'} tabular>
        {time}
      </AppText>
      <AppText variant="caption" color="tertiary">
        {period}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({ column: { minWidth: 46, gap: 1 } });

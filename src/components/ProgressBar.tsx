import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { colors, radius, type Tone } from '../theme';

interface ProgressBarProps {
  value: number;
  total: number;
  tone: Tone;
  height?: number;
}

/** Decorative: show `value` and `total` as text beside it. */
export function ProgressBar({ value, total, tone, height = 5 }: ProgressBarProps): ReactNode {
  const percentage = total > 0 ? Math.min(value / total, 1) * 100 : 0;
  return (
    <View aria-hidden style={styles.track}>
      <View
        style={[styles.track, { width: `${percentage}%`, height, backgroundColor: colors[tone] }]}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  track: { borderRadius: radius.full, backgroundColor: colors.border },
});

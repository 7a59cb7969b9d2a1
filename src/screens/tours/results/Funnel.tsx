import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { TourTotals } from '../../../api/tours';
import { AppText } from '../../../components/AppText';
import { Card } from '../../../components/Card';
import { ProgressBar } from '../../../components/ProgressBar';
import { spacing, type Tone } from '../../../theme';

export function Funnel({ totals }: { totals: TourTotals }): ReactNode {
  const { showRate, joinRate, walkInCount, cancelledCount, scheduledCount } = totals;
  const stages: { label: string; count: number; tone: Tone }[] = [
    { label: 'Booked', count: showRate.denominator, tone: 'info' },
    { label: 'Showed up', count: showRate.numerator, tone: 'violet' },
    { label: 'Walk-ins', count: walkInCount, tone: 'warning' },
    { label: 'Completed', count: joinRate.denominator, tone: 'accent' },
    { label: 'Joined', count: joinRate.numerator, tone: 'success' },
  ];
  const maxCount = Math.max(...stages.map(({ count }) => count));
  return (
    <Card style={styles.funnel}>
      {stages.map(({ label, count, tone }) => (
        <View key={label} accessible style={styles.stage}>
          <View style={styles.labels}>
            <AppText color="secondary">{label}</AppText>
            <AppText weight="semibold" tabular>
              {count}
            </AppText>
          </View>
          <ProgressBar value={count} total={maxCount} tone={tone} height={10} />
        </View>
      ))}
      <AppText variant="caption" color="tertiary">
        Completed and Joined include walk-ins. Not counted: {cancelledCount} cancelled,{' '}
        {scheduledCount} still scheduled.
      </AppText>
    </Card>
  );
}

const styles = StyleSheet.create({
  funnel: { gap: spacing.md },
  stage: { gap: 6 },
  labels: { flexDirection: 'row', justifyContent: 'space-between' },
});

import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { TourRate, TourTotals } from '../../../api/tours';
import { AppText } from '../../../components/AppText';
import { Card } from '../../../components/Card';
import { SectionHeader } from '../../../components/SectionHeader';
import { spacing } from '../../../theme';

function formatPercentage({ numerator, denominator }: TourRate): string {
  return denominator > 0 ? `${Math.round((numerator / denominator) * 100)}%` : '–';
}

function formatFraction({ numerator, denominator }: TourRate): string {
  return `${numerator} of ${denominator}`;
}

function RateCard({
  label,
  rate,
  unit,
}: {
  label: string;
  rate: TourRate;
  unit: string;
}): ReactNode {
  return (
    <Card accessible style={styles.grow}>
      <AppText variant="detail" color="secondary">
        {label}
      </AppText>
      <AppText variant="title">{formatPercentage(rate)}</AppText>
      <AppText variant="caption" color="tertiary">
        {formatFraction(rate)} {unit}
      </AppText>
    </Card>
  );
}

export function RateCards({ totals }: { totals: TourTotals }): ReactNode {
  return (
    <View style={styles.cards}>
      <RateCard label="Showed up" rate={totals.showRate} unit="booked" />
      <RateCard label="Joined" rate={totals.joinRate} unit="completed" />
    </View>
  );
}

export function RateSection({
  title,
  children,
}: {
  title: string;
  children: ReactNode;
}): ReactNode {
  return (
    <View>
      <SectionHeader title={title} />
      {children}
    </View>
  );
}

function RateLine({
  rate,
  unit,
  emphasized,
}: {
  rate: TourRate;
  unit: string;
  emphasized?: boolean;
}): ReactNode {
  return (
    <View style={styles.line}>
      <AppText variant="detail" color="secondary" style={styles.grow}>
        {formatFraction(rate)} {unit}
      </AppText>
      <AppText
        tabular
        {...(emphasized ? { weight: 'semibold' } : { variant: 'detail', color: 'secondary' })}
      >
        {formatPercentage(rate)}
      </AppText>
    </View>
  );
}

interface RateRowProps {
  name: string;
  totals: TourTotals;
  leading: ReactNode;
}

export function RateRow({
  name,
  totals: { showRate, joinRate },
  leading,
}: RateRowProps): ReactNode {
  return (
    <View accessible style={styles.row}>
      {leading}
      <View style={styles.grow}>
        <AppText weight="semibold" numberOfLines={2}>
          {name}
        </AppText>
        {joinRate.denominator + showRate.denominator > 0 ? (
          <>
            <RateLine rate={joinRate} unit="joined" emphasized />
            <RateLine rate={showRate} unit="showed up" />
          </>
        ) : (
          <AppText variant="detail" color="tertiary">
            No results yet
          </AppText>
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  cards: { flexDirection: 'row', gap: spacing.sm },
  grow: { flex: 1 },
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.cardPadding,
    paddingVertical: spacing.rowPadding,
  },
  line: { flexDirection: 'row', alignItems: 'baseline', gap: spacing.sm },
});

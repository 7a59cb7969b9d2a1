import type { ReactNode } from 'react';
import { type DimensionValue, StyleSheet, View } from 'react-native';

import { colors, radius, spacing } from '../theme';
import { Card } from './Card';

const TITLE_WIDTHS: DimensionValue[] = ['78%', '56%', '88%', '66%', '72%'];

export function Skeleton({ rowCount = 5 }: { rowCount?: number }): ReactNode {
  return (
    <View accessible role="progressbar" aria-label="Loading" style={styles.list}>
      {Array.from({ length: rowCount }, (_, index) => (
        <Card key={index} style={styles.row}>
          <View style={styles.tile} />
          <View style={styles.text}>
            <View style={[styles.line, { width: TITLE_WIDTHS[index % TITLE_WIDTHS.length] }]} />
            <View style={[styles.line, styles.detail]} />
          </View>
          <View style={[styles.line, styles.badge]} />
        </Card>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  list: { gap: spacing.sm },
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  tile: { width: 44, height: 36, borderRadius: radius.tile - 2, backgroundColor: colors.raised },
  text: { flex: 1, gap: spacing.sm },
  line: { height: 14, borderRadius: radius.full, backgroundColor: colors.raised },
  detail: { width: '46%', height: 11 },
  badge: { width: 64, height: 22 },
});

import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useStaff } from '../../api/staffContext';
import { AppText } from '../../components/AppText';
import { useNow } from '../../hooks/useClubClock';
import { colors, radius, spacing } from '../../theme';
import { getWallClock, splitTime } from '../../utils/clubTime';

/** `side` is where the line is relative to the row whose list cell it shares. */
export function NowLine({ side }: { side: 'above' | 'below' }): ReactNode {
  const { club } = useStaff();
  const { time } = splitTime(getWallClock(useNow(), club.timezone));
  return (
    <View style={[styles.row, styles[side]]}>
      <AppText variant="caption" weight="semibold" color="accentLight" tabular>
        Now {time}
      </AppText>
      <View style={styles.line} />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  above: { marginBottom: spacing.sm },
  below: { marginTop: spacing.sm },
  line: { flex: 1, height: 2, borderRadius: radius.full, backgroundColor: colors.accent },
});

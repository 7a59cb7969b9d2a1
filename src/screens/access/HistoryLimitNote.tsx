import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { AppText } from '../../components/AppText';
import { spacing } from '../../theme';

export function HistoryLimitNote({ hours }: { hours: number }): ReactNode {
  return (
    <AppText variant="detail" color="secondary" style={styles.note}>
      {`You can see the last ${hours} hours. Ask a manager for earlier activity.`}
    </AppText>
  );
}

const styles = StyleSheet.create({ note: { paddingVertical: spacing.md, paddingHorizontal: 2 } });

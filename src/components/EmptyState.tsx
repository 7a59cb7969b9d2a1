import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { colors, spacing } from '../theme';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';

interface EmptyStateProps {
  icon: IconName;
  title: string;
  detail?: string;
  /** The next action, usually a compact Button. */
  children?: ReactNode;
}

export function EmptyState({ icon, title, detail, children }: EmptyStateProps): ReactNode {
  return (
    <View style={styles.container}>
      <View style={styles.tile}>
        <Icon name={icon} size={34} color="secondary" />
      </View>
      <AppText variant="section" role="heading" centered>
        {title}
      </AppText>
      {detail ? (
        <AppText variant="detail" color="secondary" centered style={styles.detail}>
          {detail}
        </AppText>
      ) : null}
      {children ? <View style={styles.actions}>{children}</View> : null}
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    alignItems: 'center',
    gap: 6,
    paddingHorizontal: spacing.lg,
    paddingTop: 72,
    paddingBottom: spacing.xxl,
  },
  tile: {
    width: 76,
    height: 76,
    alignItems: 'center',
    justifyContent: 'center',
    marginBottom: spacing.md,
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: spacing.xl,
    backgroundColor: colors.raised,
  },
  detail: { maxWidth: 280 },
  actions: { gap: spacing.sm, minWidth: 128, marginTop: spacing.md },
});

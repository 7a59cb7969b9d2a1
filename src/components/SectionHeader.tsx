import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { sizes, spacing } from '../theme';
import { AppText } from './AppText';

/** `children` is the section's action, usually a TextLink. */
export function SectionHeader({
  title,
  children,
}: {
  title: string;
  children?: ReactNode;
}): ReactNode {
  return (
    <View style={styles.header}>
      <AppText variant="section" role="heading" style={styles.title}>
        {title}
      </AppText>
      {children}
    </View>
  );
}

/** The small heading above a group of list rows, such as "Morning". */
export function GroupLabel({ title }: { title: string }): ReactNode {
  return (
    <AppText
      variant="detail"
      weight="semibold"
      color="secondary"
      role="heading"
      style={styles.groupLabel}
    >
      {title}
    </AppText>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    minHeight: sizes.touchTarget,
    paddingHorizontal: 2,
  },
  title: { flex: 1 },
  groupLabel: { paddingTop: spacing.md, paddingBottom: spacing.sm, paddingHorizontal: 2 },
});

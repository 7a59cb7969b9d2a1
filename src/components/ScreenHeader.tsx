import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { sizes, spacing } from '../theme';
import { AppText } from './AppText';
import { IconButton } from './IconButton';

interface ScreenHeaderProps {
  title?: string;
  subtitle?: string;
  /** Adds a back button, and makes the title smaller. */
  onBack?: () => void;
  /** The screen's actions, usually IconButtons. */
  children?: ReactNode;
}

export function ScreenHeader({ title, subtitle, onBack, children }: ScreenHeaderProps): ReactNode {
  return (
    <View style={styles.header}>
      {onBack && <IconButton icon="arrow-left" label="Back" onPress={onBack} />}
      <View style={[styles.text, onBack && styles.textAfterButton]}>
        {title ? (
          <AppText variant={onBack ? 'heading' : 'title'} role="heading" numberOfLines={2}>
            {title}
          </AppText>
        ) : null}
        {subtitle ? (
          <AppText variant="detail" color="secondary" numberOfLines={2}>
            {subtitle}
          </AppText>
        ) : null}
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    minHeight: sizes.touchTarget,
  },
  text: { flex: 1 },
  textAfterButton: { paddingLeft: spacing.xs },
});

import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Toast, { type ToastConfig } from 'react-native-toast-message';

import { colors, radius, sizes, spacing, type Tone } from '../theme';
import { AppText } from './AppText';
import { Button } from './Button';
import { Icon, type IconName } from './Icon';
import { hideToast, type ToastContent, type ToastKind } from './toast';

const ICONS: Record<ToastKind, { name: IconName; color: Tone }> = {
  success: { name: 'check-circle', color: 'success' },
  info: { name: 'information', color: 'info' },
  error: { name: 'alert-circle', color: 'danger' },
  offline: { name: 'wifi-off', color: 'warning' },
};

const NO_ANIMATION = { type: 'timing', duration: 0 } as const;

function ToastMessage({
  kind,
  title,
  detail,
  action,
}: ToastContent & { kind: ToastKind }): ReactNode {
  return (
    <View role="status" style={styles.toast}>
      <Icon {...ICONS[kind]} />
      <View style={styles.text}>
        <AppText>{title}</AppText>
        {detail ? (
          <AppText variant="detail" color="secondary">
            {detail}
          </AppText>
        ) : null}
      </View>
      {action && (
        <Button
          compact
          variant="plain"
          label={action.label}
          onPress={() => {
            hideToast();
            action.onPress();
          }}
          style={styles.action}
        />
      )}
    </View>
  );
}

// The library keeps a hidden toast mounted, where a screen reader would still find its action.
const config: ToastConfig = {
  message: ({ isVisible, props }) => isVisible && <ToastMessage {...props} />,
};

export function ToastHost(): ReactNode {
  const insets = useSafeAreaInsets();
  return (
    <Toast
      type="message"
      config={config}
      animationConfig={useReducedMotion() ? NO_ANIMATION : undefined}
      topOffset={insets.top + spacing.sm}
      bottomOffset={insets.bottom + sizes.tabBar + spacing.md}
    />
  );
}

const styles = StyleSheet.create({
  toast: {
    flexDirection: 'row',
    alignItems: 'center',
    alignSelf: 'stretch',
    gap: spacing.md,
    marginHorizontal: spacing.lg,
    paddingHorizontal: spacing.cardPadding,
    borderRadius: radius.control,
    backgroundColor: colors.overlay,
    boxShadow: '0 8px 24px rgba(0, 0, 0, 0.5)',
  },
  text: { flex: 1, paddingVertical: spacing.cardPadding },
  action: { marginRight: -spacing.sm },
});

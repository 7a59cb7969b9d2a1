import { LinearGradient } from 'expo-linear-gradient';
import type { ReactNode } from 'react';
import { ActivityIndicator, type StyleProp, StyleSheet, type ViewStyle } from 'react-native';

import { type ColorName, colors, radius, sizes, spacing } from '../theme';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { Touchable } from './Touchable';

type Variant = 'primary' | 'secondary' | 'plain';

interface ButtonProps {
  label: string;
  onPress: () => void;
  variant?: Variant;
  icon?: IconName;
  /** 44 points high, for use inside cards and rows. */
  compact?: boolean;
  /** Colors the label of a secondary or plain button red. */
  destructive?: boolean;
  loading?: boolean;
  disabled?: boolean;
  /** Replaces `label` for screen readers, such as "Check in Grace Lin". */
  accessibilityLabel?: string;
  style?: StyleProp<ViewStyle>;
}

const LABEL_COLORS: Record<Variant, ColorName> = {
  primary: 'onAccent',
  secondary: 'text',
  plain: 'accentLight',
};

export function Button({
  label,
  onPress,
  variant = 'primary',
  icon,
  compact,
  destructive,
  loading = false,
  disabled = false,
  accessibilityLabel = label,
  style,
}: ButtonProps): ReactNode {
  const color = destructive && variant !== 'primary' ? 'danger' : LABEL_COLORS[variant];
  return (
    <Touchable
      aria-label={accessibilityLabel}
      aria-busy={loading}
      disabled={disabled || loading}
      onPress={onPress}
      style={[
        styles.button,
        compact && styles.compact,
        variant === 'secondary' && styles.secondary,
        disabled && styles.disabled,
        style,
      ]}
    >
      {variant === 'primary' && (
        <LinearGradient
          colors={[colors.accent, colors.accentLight]}
          start={{ x: 0, y: 0.5 }}
          end={{ x: 1, y: 0.5 }}
          style={StyleSheet.absoluteFill}
        />
      )}
      {icon && !loading && <Icon name={icon} size={18} color={color} />}
      {loading && <ActivityIndicator size="small" color={colors[color]} />}
      <AppText
        weight="semibold"
        color={color}
        centered
        style={[styles.label, compact && styles.compactLabel]}
      >
        {label}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    minHeight: sizes.control,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.xs,
    borderRadius: radius.control,
    overflow: 'hidden',
  },
  compact: {
    minHeight: sizes.touchTarget,
    paddingHorizontal: spacing.md,
    borderRadius: radius.tile,
  },
  secondary: { backgroundColor: colors.raised, borderWidth: 1, borderColor: colors.border },
  disabled: { opacity: 0.45 },
  label: { flexShrink: 1 },
  compactLabel: { fontSize: 14 },
});

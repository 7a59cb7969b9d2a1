import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { colors, radius, sizes } from '../theme';
import { Icon, type IconName } from './Icon';
import { Touchable } from './Touchable';

interface IconButtonProps {
  icon: IconName;
  label: string;
  onPress: () => void;
  variant?: 'primary' | 'secondary' | 'plain';
}

const ICON_COLORS = { primary: 'onAccent', secondary: 'text', plain: 'tertiary' } as const;

export function IconButton({
  icon,
  label,
  onPress,
  variant = 'secondary',
}: IconButtonProps): ReactNode {
  return (
    <Touchable aria-label={label} onPress={onPress} style={[styles.button, styles[variant]]}>
      <Icon name={icon} size={22} color={ICON_COLORS[variant]} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.full,
  },
  primary: { backgroundColor: colors.accent },
  secondary: { backgroundColor: colors.surface, borderWidth: 1, borderColor: colors.border },
  plain: {},
});

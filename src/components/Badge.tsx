import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { getTint, radius, type Tone } from '../theme';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';

interface BadgeProps {
  label: string;
  tone: Tone;
  trailingIcon?: IconName;
}

export function Badge({ label, tone, trailingIcon }: BadgeProps): ReactNode {
  return (
    <View style={[styles.badge, getTint(tone)]}>
      <AppText variant="caption" weight="semibold" color={tone} maxFontSizeMultiplier={1.3}>
        {label}
      </AppText>
      {trailingIcon && <Icon name={trailingIcon} size={14} color={tone} />}
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 2,
    paddingHorizontal: 9,
    paddingVertical: 3,
    borderWidth: 1,
    borderRadius: radius.full,
  },
});

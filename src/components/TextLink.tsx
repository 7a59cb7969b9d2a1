import type { ReactNode } from 'react';
import { type StyleProp, StyleSheet, type ViewStyle } from 'react-native';

import { sizes } from '../theme';
import { AppText } from './AppText';
import { Touchable } from './Touchable';

interface TextLinkProps {
  label: string;
  onPress: () => void;
  accessibilityLabel?: string;
  style?: StyleProp<ViewStyle>;
}

export function TextLink({ label, onPress, accessibilityLabel, style }: TextLinkProps): ReactNode {
  return (
    <Touchable aria-label={accessibilityLabel} onPress={onPress} style={[styles.link, style]}>
      <AppText variant="detail" weight="semibold" color="accentLight">
        {label}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  link: {
    minWidth: sizes.touchTarget,
    minHeight: sizes.touchTarget,
    alignItems: 'flex-end',
    justifyContent: 'center',
  },
});

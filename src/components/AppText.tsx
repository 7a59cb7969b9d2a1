import type { ReactNode } from 'react';
import { StyleSheet, Text, type TextProps } from 'react-native';

import { type ColorName, colors, fonts, typography } from '../theme';

export const MAX_FONT_SCALE = 1.6;

interface AppTextProps extends TextProps {
  variant?: keyof typeof typography;
  color?: ColorName;
  weight?: keyof typeof fonts;
  /** Gives digits equal widths, for times and amounts. */
  tabular?: boolean;
  centered?: boolean;
}

export function AppText({
  variant = 'body',
  color = 'text',
  weight,
  tabular,
  centered,
  style,
  ...textProps
}: AppTextProps): ReactNode {
  return (
    <Text
      maxFontSizeMultiplier={MAX_FONT_SCALE}
      style={[
        variantStyles[variant],
        { color: colors[color] },
        weight && { fontFamily: fonts[weight] },
        tabular && styles.tabular,
        centered && styles.centered,
        style,
      ]}
      {...textProps}
    />
  );
}

const variantStyles = StyleSheet.create(typography);
const styles = StyleSheet.create({
  tabular: { fontVariant: ['tabular-nums'] },
  centered: { textAlign: 'center' },
});

import { type ReactNode, useCallback, useEffect, useRef } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import { colors, getTint, radius, sizes, spacing } from '../theme';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { Touchable } from './Touchable';

interface ChipProps {
  label: string;
  onPress: () => void;
  selected?: boolean;
  icon?: IconName;
  trailingIcon?: IconName;
  accessibilityLabel?: string;
}

export function Chip({
  label,
  onPress,
  selected = false,
  icon,
  trailingIcon,
  accessibilityLabel,
}: ChipProps): ReactNode {
  const color = selected ? 'accentLight' : 'secondary';
  return (
    <Touchable
      aria-label={accessibilityLabel}
      aria-selected={selected}
      onPress={onPress}
      style={styles.target}
    >
      <View style={[styles.chip, selected && styles.selected]}>
        {icon && <Icon name={icon} size={16} color={color} />}
        {label ? (
          <AppText
            variant="detail"
            weight="semibold"
            color={color}
            numberOfLines={1}
            style={styles.label}
          >
            {label}
          </AppText>
        ) : null}
        {trailingIcon && <Icon name={trailingIcon} size={16} color={color} />}
      </View>
    </Touchable>
  );
}

interface ChipRowProps {
  wrap?: boolean;
  /** Keeps the last chip in view, for when it is the selected one. */
  scrollToEnd?: boolean;
  children: ReactNode;
}

/** Chips in one line that scrolls from edge to edge, or in several with `wrap`. */
export function ChipRow({ wrap, scrollToEnd, children }: ChipRowProps): ReactNode {
  const scrollView = useRef<ScrollView>(null);
  const revealLastChip = useCallback(() => {
    if (scrollToEnd) scrollView.current?.scrollToEnd({ animated: false });
  }, [scrollToEnd]);
  useEffect(revealLastChip, [revealLastChip]);

  if (wrap) return <View style={styles.wrappingRow}>{children}</View>;
  return (
    <ScrollView
      ref={scrollView}
      horizontal
      onContentSizeChange={revealLastChip}
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.scrollingRow}
      contentContainerStyle={styles.scrollingContent}
    >
      {children}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  target: { minHeight: sizes.touchTarget, maxWidth: 280, justifyContent: 'center' },
  chip: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    minHeight: 36,
    paddingHorizontal: spacing.cardPadding,
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: radius.full,
    backgroundColor: colors.surface,
  },
  label: { flexShrink: 1 },
  selected: { ...getTint('accent'), borderColor: `${colors.accent}80` },
  wrappingRow: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.sm },
  scrollingRow: { flexGrow: 0, flexShrink: 0, marginHorizontal: -spacing.lg },
  scrollingContent: { gap: spacing.sm, paddingHorizontal: spacing.lg },
});

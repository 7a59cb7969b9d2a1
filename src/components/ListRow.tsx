import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { type ColorName, sizes, spacing } from '../theme';
import { AppText } from './AppText';
import { Icon } from './Icon';
import { Touchable, type TouchableProps } from './Touchable';

interface ListRowProps extends Omit<TouchableProps, 'children'> {
  title: ReactNode;
  titleColor?: ColorName;
  detail?: ReactNode;
  detailColor?: ColorName;
  /** A third line, below `detail`. */
  note?: string | null;
  leading?: ReactNode;
  /** Defaults to a chevron when the row has `onPress`. It must not be a control of its own. */
  trailing?: ReactNode;
}

export function ListRow({
  title,
  titleColor,
  detail,
  detailColor = 'secondary',
  note,
  leading,
  trailing,
  style,
  ...touchableProps
}: ListRowProps): ReactNode {
  const isPressable = Boolean(touchableProps.onPress);
  const content = (
    <>
      {leading}
      <View style={styles.text}>
        <AppText weight="semibold" color={titleColor} numberOfLines={2}>
          {title}
        </AppText>
        {detail ? (
          <AppText variant="detail" color={detailColor} numberOfLines={2}>
            {detail}
          </AppText>
        ) : null}
        {note ? (
          <AppText variant="caption" color="tertiary">
            {note}
          </AppText>
        ) : null}
      </View>
      {trailing === undefined && isPressable ? (
        <Icon name="chevron-right" color="tertiary" />
      ) : (
        trailing
      )}
    </>
  );
  return isPressable ? (
    <Touchable style={[styles.row, style]} {...touchableProps}>
      {content}
    </Touchable>
  ) : (
    <View accessible aria-label={touchableProps['aria-label']} style={[styles.row, style]}>
      {content}
    </View>
  );
}

interface ValueRowProps {
  label: string;
  value: string;
  valueColor?: ColorName;
  /** Set on a row that shows its picker below itself instead of opening another view. */
  expanded?: boolean;
  onPress?: () => void;
}

export function ValueRow({
  label,
  value,
  valueColor,
  expanded,
  onPress,
}: ValueRowProps): ReactNode {
  const Container = onPress ? Touchable : View;
  const disclosureIcon = expanded ? 'chevron-up' : 'chevron-down';
  return (
    <Container
      accessible
      aria-expanded={expanded}
      onPress={onPress}
      style={[styles.row, styles.valueRow]}
    >
      <AppText color="secondary">{label}</AppText>
      <AppText color={valueColor} style={styles.value}>
        {value}
      </AppText>
      {onPress && (
        <Icon name={expanded === undefined ? 'chevron-right' : disclosureIcon} color="tertiary" />
      )}
    </Container>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    minHeight: 60,
    paddingHorizontal: spacing.cardPadding,
    paddingVertical: spacing.rowPadding,
  },
  text: { flex: 1, gap: 1 },
  valueRow: { minHeight: sizes.touchTarget },
  value: { flex: 1, textAlign: 'right' },
});

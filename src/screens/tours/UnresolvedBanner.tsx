import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { AppText } from '../../components/AppText';
import { Icon } from '../../components/Icon';
import { Touchable } from '../../components/Touchable';
import { getTint, radius, sizes, spacing } from '../../theme';
import { formatCount } from '../../utils/text';

interface UnresolvedBannerProps {
  count: number;
  onPress: () => void;
}

export function UnresolvedBanner({ count, onPress }: UnresolvedBannerProps): ReactNode {
  return (
    <Touchable onPress={onPress} style={styles.banner}>
      <Icon name="calendar-alert" color="warning" />
      <AppText variant="detail" weight="semibold" color="warning" style={styles.text}>
        {formatCount(count, 'earlier tour')} still open
      </AppText>
      <Icon name="chevron-right" color="warning" />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  banner: {
    ...getTint('warning'),
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    minHeight: sizes.touchTarget,
    marginBottom: spacing.sm,
    paddingHorizontal: spacing.cardPadding,
    borderWidth: 1,
    borderRadius: radius.control,
  },
  text: { flex: 1 },
});

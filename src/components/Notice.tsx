import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { getTint, radius, spacing, type Tone } from '../theme';
import { joinSentences } from '../utils/text';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { useAnnouncement } from './useAnnouncement';

interface NoticeProps {
  tone: Tone;
  icon: IconName;
  title: string;
  detail?: string;
  /** Screen readers do not announce it. */
  silent?: boolean;
}

export function Notice({ tone, icon, title, detail, silent }: NoticeProps): ReactNode {
  useAnnouncement(silent ? null : joinSentences(title, detail));
  return (
    <View accessible role="alert" style={[styles.notice, getTint(tone)]}>
      <Icon name={icon} color={tone} />
      <View style={styles.text}>
        <AppText variant="detail" weight="semibold" color={tone}>
          {title}
        </AppText>
        {detail ? (
          <AppText variant="detail" color="secondary">
            {detail}
          </AppText>
        ) : null}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  notice: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.rowPadding,
    paddingHorizontal: spacing.cardPadding,
    paddingVertical: spacing.rowPadding,
    borderWidth: 1,
    borderRadius: radius.tile + 2,
  },
  text: { flex: 1 },
});

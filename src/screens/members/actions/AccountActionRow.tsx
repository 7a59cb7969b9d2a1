import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { AccountAction } from '../../../api/accountActions';
import type { MemberProfile } from '../../../api/members';
import { AppText } from '../../../components/AppText';
import { Badge } from '../../../components/Badge';
import { spacing, type Tone } from '../../../theme';
import { joinDetails } from '../../../utils/text';
import { useClubTime } from '../useClubTime';
import { ActionIcon } from './ActionIcon';
import { FAILURE_TEXTS, getActionTitle } from './presentation';

const STATUS_BADGES: Record<AccountAction['status'], { label: string; tone: Tone }> = {
  pending: { label: 'Pending', tone: 'info' },
  done: { label: 'Done', tone: 'success' },
  failed: { label: 'Failed', tone: 'danger' },
};

interface AccountActionRowProps {
  action: AccountAction;
  member: MemberProfile;
}

export function AccountActionRow({ action, member }: AccountActionRowProps): ReactNode {
  const { formatInstant } = useClubTime(member.homeClubId);
  return (
    <View accessible style={styles.row}>
      <ActionIcon type={action.type} />
      <View style={styles.text}>
        <View style={styles.header}>
          <AppText weight="semibold" style={styles.title}>
            {getActionTitle(action, member.currency)}
          </AppText>
          <Badge {...STATUS_BADGES[action.status]} />
        </View>
        <AppText variant="detail" color="secondary">
          {action.reason}
        </AppText>
        {action.failureReason && (
          <AppText variant="detail" color="danger">
            {FAILURE_TEXTS[action.failureReason]}
          </AppText>
        )}
        <AppText variant="caption" color="tertiary">
          {joinDetails(action.staffName, formatInstant(action.createdAt))}
        </AppText>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: spacing.md, padding: spacing.cardPadding },
  text: { flex: 1, gap: 2 },
  header: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  title: { flex: 1 },
});

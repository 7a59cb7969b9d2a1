import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { MemberProfile } from '../../api/members';
import { AppText } from '../../components/AppText';
import { Avatar } from '../../components/Avatar';
import { Card } from '../../components/Card';
import { type ColorName, spacing } from '../../theme';
import { formatDate } from '../../utils/clubTime';
import { formatMoney } from '../../utils/money';
import { joinDetails } from '../../utils/text';
import { MemberStatusChip } from './MemberStatusChip';

const LONG_NAME_LENGTH = 24;

interface FactProps {
  label: string;
  value: string;
  color?: ColorName;
}

function Fact({ label, value, color }: FactProps): ReactNode {
  return (
    <View accessible aria-label={`${label}: ${value}`} style={styles.fact}>
      <AppText variant="caption" color="tertiary" centered>
        {label}
      </AppText>
      <AppText weight="semibold" color={color} centered>
        {value}
      </AppText>
    </View>
  );
}

export function MemberSummary({ member }: { member: MemberProfile }): ReactNode {
  return (
    <>
      <View style={styles.identity}>
        <Avatar name={member.name} size={68} />
        <View style={styles.text}>
          <AppText
            variant="heading"
            role="heading"
            style={member.name.length <= LONG_NAME_LENGTH && styles.shortName}
          >
            {member.name}
          </AppText>
          <View style={styles.status}>
            <MemberStatusChip status={member.status} />
            <AppText variant="detail" color="secondary" style={styles.number}>
              {joinDetails(`#${member.memberNumber}`, member.homeClubName)}
            </AppText>
          </View>
        </View>
      </View>
      <Card style={styles.facts}>
        <Fact label="Plan" value={member.planName ?? 'None'} />
        <Fact label="Joined" value={member.joinDate ? formatDate(member.joinDate) : 'Unknown'} />
        <Fact
          label="Balance due"
          value={formatMoney(member.balanceDueCents, member.currency)}
          color={member.balanceDueCents > 0 ? 'warning' : 'text'}
        />
      </Card>
    </>
  );
}

const styles = StyleSheet.create({
  identity: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  text: { flex: 1, gap: spacing.xs },
  shortName: { fontSize: 24, lineHeight: 29 },
  status: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: spacing.sm,
    rowGap: spacing.xs,
  },
  number: { flexShrink: 1 },
  facts: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm, paddingHorizontal: spacing.sm },
  fact: { flexGrow: 1, flexShrink: 1, gap: 2 },
});

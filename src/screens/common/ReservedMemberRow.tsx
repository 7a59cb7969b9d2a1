import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';

import type { Attendee } from '../../api/schedule';
import { useStaff } from '../../api/staffContext';
import { Avatar } from '../../components/Avatar';
import { ListRow } from '../../components/ListRow';
import type { Tone } from '../../theme';
import { formatMoney } from '../../utils/money';
import { joinDetails } from '../../utils/text';

type ReservedMember = Pick<Attendee, 'memberId' | 'memberName' | 'memberStatus'> &
  Partial<Pick<Attendee, 'account'>>;

function getFlag({ memberStatus, account }: ReservedMember): { label: string; tone: Tone } | null {
  switch (memberStatus) {
    case 'past_due': {
      const balance = account && formatMoney(account.balanceDueCents, account.currency);
      return { label: joinDetails('Past due', balance), tone: 'warning' };
    }
    case 'frozen':
      return { label: 'Membership frozen', tone: 'info' };
    case 'cancelled':
      return { label: 'Membership cancelled', tone: 'danger' };
    default:
      return null;
  }
}

interface ReservedMemberRowProps {
  member: ReservedMember;
  /** Follows the member's flag, and replaces the plan. */
  note?: string | null;
  hideChevron?: boolean;
  style?: StyleProp<ViewStyle>;
}

/** The member of a roster or a booking, which opens the profile when the user may view it. */
export function ReservedMemberRow({
  member,
  note,
  hideChevron,
  style,
}: ReservedMemberRowProps): ReactNode {
  const navigation = useNavigation();
  const { hasPermission } = useStaff();
  const { memberId, memberName, account } = member;
  const flag = getFlag(member);
  const isVisitor = memberId === null && hasPermission('members.view');
  const description = note ?? (isVisitor ? 'From another club' : account?.planName);
  return (
    <ListRow
      leading={<Avatar name={memberName} size={40} />}
      title={memberName}
      detail={flag?.label ?? description}
      detailColor={flag?.tone}
      note={flag && note}
      trailing={hideChevron ? null : undefined}
      aria-label={joinDetails(memberName, flag?.label, flag ? note : description)}
      accessibilityHint="Opens the member’s profile"
      onPress={memberId ? () => navigation.navigate('MemberProfile', { memberId }) : undefined}
      style={style}
    />
  );
}

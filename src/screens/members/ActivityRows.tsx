import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import type { MemberActivity } from '../../api/members';
import { useStaff } from '../../api/staffContext';
import { AppText } from '../../components/AppText';
import type { IconName } from '../../components/Icon';
import { IconTile } from '../../components/IconTile';
import { ListRow } from '../../components/ListRow';
import { joinDetails } from '../../utils/text';
import { useClubTime } from './useClubTime';

const ACTIVITY_ICONS: Record<MemberActivity['kind'], IconName> = {
  door: 'login',
  class: 'account-group-outline',
  appointment: 'calendar-account-outline',
  service: 'dumbbell',
  facility: 'tennis',
};

export function UpcomingBookingRow({ booking }: { booking: MemberActivity }): ReactNode {
  const { user } = useStaff();
  const { clubName, formatInstant } = useClubTime(booking.clubId);
  return (
    <ListRow
      leading={<IconTile icon={ACTIVITY_ICONS[booking.kind]} tone="violet" />}
      title={booking.title}
      detail={joinDetails(formatInstant(booking.occursAt), user.clubs.length > 1 && clubName)}
    />
  );
}

export function CheckInRow({ checkIn }: { checkIn: MemberActivity }): ReactNode {
  const { clubName, formatInstant } = useClubTime(checkIn.clubId);
  return (
    <ListRow
      leading={<IconTile icon={ACTIVITY_ICONS[checkIn.kind]} tone="success" />}
      title={clubName}
      detail={checkIn.title}
      trailing={
        <AppText variant="detail" color="tertiary" style={styles.time}>
          {formatInstant(checkIn.occursAt)}
        </AppText>
      }
    />
  );
}

const styles = StyleSheet.create({ time: { maxWidth: '42%', textAlign: 'right' } });

import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { MemberActivity } from '../../api/members';
import { useStaff } from '../../api/staffContext';
import { AppText } from '../../components/AppText';
import type { IconName } from '../../components/Icon';
import { IconTile } from '../../components/IconTile';
import { ListRow } from '../../components/ListRow';
import { formatDay, formatTime, getClubDate } from '../../utils/clubTime';
import { joinDetails } from '../../utils/text';
import { BOOKING_CATEGORIES } from '../bookings/bookingLabels';
import { useClubTime } from './useClubTime';

const ACTIVITY_ICONS: Record<MemberActivity['kind'], IconName> = {
  door: 'exit-to-app',
  class: 'dumbbell',
  appointment: 'account-clock-outline',
  service: BOOKING_CATEGORIES.service.icon,
  facility: BOOKING_CATEGORIES.facility.icon,
};

/** A booking at the active club opens its date on Bookings or Schedule. */
export function UpcomingBookingRow({ booking }: { booking: MemberActivity }): ReactNode {
  const navigation = useNavigation();
  const { club: activeClub, hasPermission } = useStaff();
  const { club, formatInstant } = useClubTime(booking.clubId);
  const { kind, title, occursAt } = booking;
  const isAtActiveClub = club.id === activeClub.id;
  const category = kind === 'service' || kind === 'facility' ? kind : undefined;
  const canOpen = isAtActiveClub && hasPermission(category ? 'bookings.view' : 'schedule.view');

  const openDate = (): void => {
    const date = getClubDate(occursAt, club.timezone);
    navigation.navigate(
      'Tabs',
      category
        ? { screen: 'Bookings', params: { date, category } }
        : { screen: 'Schedule', params: { date } },
      { pop: true },
    );
  };

  return (
    <ListRow
      leading={<IconTile icon={ACTIVITY_ICONS[kind]} tone={kind === 'class' ? 'violet' : 'info'} />}
      title={title}
      detail={joinDetails(formatInstant(occursAt), !isAtActiveClub && club.name)}
      onPress={canOpen ? openDate : undefined}
    />
  );
}

export function CheckInRow({ checkIn }: { checkIn: MemberActivity }): ReactNode {
  const { club, today } = useClubTime(checkIn.clubId);
  return (
    <ListRow
      leading={<IconTile icon={ACTIVITY_ICONS[checkIn.kind]} tone="success" />}
      title={club.name}
      detail={checkIn.title}
      trailing={
        <View style={styles.time}>
          <AppText variant="detail" color="secondary">
            {formatDay(getClubDate(checkIn.occursAt, club.timezone), today)}
          </AppText>
          <AppText variant="detail" color="tertiary" tabular>
            {formatTime(checkIn.occursAt, club.timezone)}
          </AppText>
        </View>
      }
    />
  );
}

const styles = StyleSheet.create({ time: { alignItems: 'flex-end' } });

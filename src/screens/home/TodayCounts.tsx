import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useBookings } from '../../api/bookings';
import { useSchedule } from '../../api/schedule';
import { useStaff } from '../../api/staffContext';
import { useTours } from '../../api/tours';
import { useToday } from '../../hooks/useClubClock';
import type { TabNavigation } from '../../navigation/routes';
import { spacing } from '../../theme';
import { CountCard } from './CountCard';

/** Counts the day lists that the screens show, so each screen opens from the cache. */
export function TodayCounts(): ReactNode {
  const navigation = useNavigation<TabNavigation<'Home'>>();
  const { hasPermission } = useStaff();
  const today = useToday();
  const schedule = useSchedule(today);
  const tours = useTours(today);
  const bookings = useBookings(today);

  const cards = [
    hasPermission('schedule.view') && (
      <CountCard
        key="classes"
        label="Classes"
        icon="dumbbell"
        tone="violet"
        query={schedule}
        isCounted={({ kind }) => kind === 'class'}
        onPress={() => navigation.navigate('Schedule', {})}
      />
    ),
    hasPermission('tours.view') && (
      <CountCard
        key="tours"
        label="Tours"
        icon="walk"
        tone="accent"
        query={tours}
        isCounted={({ status }) => status !== 'cancelled'}
        onPress={() => navigation.navigate('Tours')}
      />
    ),
    hasPermission('bookings.view') && (
      <CountCard
        key="bookings"
        label="Bookings"
        icon="bookmark-check-outline"
        tone="info"
        query={bookings}
        isCounted={({ status }) => status !== 'cancelled'}
        onPress={() => navigation.navigate('Bookings', {})}
      />
    ),
  ].filter(Boolean);

  return cards.length > 0 && <View style={styles.row}>{cards}</View>;
}

const styles = StyleSheet.create({ row: { flexDirection: 'row', gap: spacing.sm } });

import { type RouteProp, useIsFocused, useNavigation, useRoute } from '@react-navigation/native';
import { type ReactNode, useState } from 'react';

import { type Booking, type BookingCategory, useBookings } from '../../api/bookings';
import { useStaff } from '../../api/staffContext';
import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { GroupLabel } from '../../components/SectionHeader';
import { SegmentedControl } from '../../components/SegmentedControl';
import { useToday } from '../../hooks/useClubClock';
import type { TabNavigation, TabParams } from '../../navigation/routes';
import { getPartOfDay } from '../../utils/clubTime';
import { formatCount } from '../../utils/text';
import { DayTabHeader } from '../common/DayTabHeader';
import { QueryList } from '../common/QueryList';
import { Screen } from '../common/Screen';
import { useTimeline } from '../common/useTimeline';
import { BookingRow } from './BookingRow';
import { BookingSheet } from './BookingSheet';

const SEGMENTS: { value: BookingCategory; label: string }[] = [
  { value: 'service', label: 'Services' },
  { value: 'facility', label: 'Facilities' },
];

interface BookingListProps {
  date: string;
  category: BookingCategory;
  onSelectCategory: (category: BookingCategory) => void;
}

function BookingList({ date, category, onSelectCategory }: BookingListProps): ReactNode {
  const { club } = useStaff();
  const query = useBookings(date);
  const allBookings = query.data ?? [];
  const bookings = allBookings.filter((booking) => booking.category === category);
  const otherCategory = category === 'service' ? 'facility' : 'service';
  const { items, listProps } = useTimeline(date, bookings);
  const [openBookingId, setOpenBookingId] = useState<string>();
  const openBooking = bookings.find(({ id }) => id === openBookingId);
  // The sheet closes under the member's profile, and is back on return.
  const isFocused = useIsFocused();

  const getGroupTitle = (booking?: Booking): string | undefined =>
    booking && getPartOfDay(booking.startsAt, club.timezone);

  return (
    <>
      <QueryList
        {...listProps}
        query={query}
        subject="the bookings"
        getItems={() => items}
        renderItem={({ item, index }) => {
          const title = getPartOfDay(item.startsAt, club.timezone);
          return (
            <>
              {title !== getGroupTitle(items[index - 1]) && <GroupLabel title={title} />}
              <BookingRow booking={item} onOpen={setOpenBookingId} />
            </>
          );
        }}
        empty={
          <EmptyState
            icon="bookmark-check-outline"
            title="No bookings for this date"
            detail={`No ${category} is booked. Choose another date.`}
          >
            {allBookings.length > 0 && (
              <Button
                compact
                variant="secondary"
                label={`See ${formatCount(allBookings.length, `${otherCategory} booking`)}`}
                onPress={() => onSelectCategory(otherCategory)}
              />
            )}
          </EmptyState>
        }
      />
      {openBooking && isFocused && (
        <BookingSheet
          booking={openBooking}
          refetch={query.refetch}
          onClose={() => setOpenBookingId(undefined)}
        />
      )}
    </>
  );
}

export function BookingsScreen(): ReactNode {
  const navigation = useNavigation<TabNavigation<'Bookings'>>();
  const today = useToday();
  const { params } = useRoute<RouteProp<TabParams, 'Bookings'>>();
  const { date = today, category = 'service' } = params ?? {};
  const selectCategory = (value: BookingCategory): void =>
    navigation.setParams({ category: value });
  return (
    <Screen
      header={
        <DayTabHeader title="Bookings" date={date}>
          <SegmentedControl options={SEGMENTS} value={category} onChange={selectCategory} />
        </DayTabHeader>
      }
    >
      <BookingList
        key={`${date} ${category}`}
        date={date}
        category={category}
        onSelectCategory={selectCategory}
      />
    </Screen>
  );
}

import { memo, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import type { Booking } from '../../api/bookings';
import { useStaff } from '../../api/staffContext';
import { Badge } from '../../components/Badge';
import { Card } from '../../components/Card';
import { ListRow } from '../../components/ListRow';
import { TimeColumn } from '../../components/TimeColumn';
import { formatTime } from '../../utils/clubTime';
import { joinDetails } from '../../utils/text';
import { BOOKING_STATUSES } from './bookingLabels';

interface BookingRowProps {
  booking: Booking;
  onOpen: (bookingId: string) => void;
}

export const BookingRow = memo(function BookingRow({
  booking,
  onOpen,
}: BookingRowProps): ReactNode {
  const { timezone } = useStaff().club;
  const { resourceName, memberName, startsAt } = booking;
  const status = BOOKING_STATUSES[booking.status];
  const isCancelled = booking.status === 'cancelled';
  return (
    <Card padded={false}>
      <ListRow
        leading={<TimeColumn instant={startsAt} timezone={timezone} muted={isCancelled} />}
        title={resourceName}
        titleColor={isCancelled ? 'tertiary' : 'text'}
        detail={memberName}
        trailing={<Badge {...status} />}
        aria-label={joinDetails(
          resourceName,
          formatTime(startsAt, timezone),
          memberName,
          status.label,
        )}
        onPress={() => onOpen(booking.id)}
        style={styles.row}
      />
    </Card>
  );
});

const styles = StyleSheet.create({ row: { minHeight: 66 } });

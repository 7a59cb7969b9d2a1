import type { ReactNode } from 'react';

import { type Booking, useBookingCheckIn } from '../../api/bookings';
import { useRefetchOnMemberChange } from '../../api/liveUpdates';
import { useStaff } from '../../api/staffContext';
import { Button } from '../../components/Button';
import { Card, RowGroup } from '../../components/Card';
import { IconTile } from '../../components/IconTile';
import { ValueRow } from '../../components/ListRow';
import { SheetHeader } from '../../components/SheetHeader';
import { showSuccessToast } from '../../components/toast';
import { formatDate, formatTime, formatTimeRange, getClubDate } from '../../utils/clubTime';
import { CheckInHint } from '../common/CheckInHint';
import { QuerySheet } from '../common/QuerySheet';
import { ReservedMemberRow } from '../common/ReservedMemberRow';
import { BOOKING_CATEGORIES, BOOKING_STATUSES } from './bookingLabels';

interface BookingSheetProps {
  booking: Booking;
  /** Reloads the list that holds `booking`. */
  refetch: () => unknown;
  onClose: () => void;
}

export function BookingSheet({ booking, refetch, onClose }: BookingSheetProps): ReactNode {
  const { timezone } = useStaff().club;
  const { startsAt, endsAt, checkedInAt, memberName } = booking;
  const category = BOOKING_CATEGORIES[booking.category];
  const status = BOOKING_STATUSES[booking.status];
  const write = useBookingCheckIn();
  useRefetchOnMemberChange(refetch);

  const undoCheckIn = async (): Promise<boolean> => {
    const result = await write.run({ bookingId: booking.id, isCheckedIn: false });
    if (result.ok) showSuccessToast({ title: `Check-in undone for ${memberName}` });
    return result.ok;
  };
  const checkIn = async (): Promise<void> => {
    const result = await write.run({ bookingId: booking.id, isCheckedIn: true });
    if (!result.ok) return;
    onClose();
    showSuccessToast({
      title: `${memberName} checked in`,
      action: { label: 'Undo', onPress: undoCheckIn },
    });
  };

  return (
    <QuerySheet label={booking.resourceName} onClose={onClose}>
      <SheetHeader
        leading={<IconTile icon={category.icon} tone="info" />}
        title={booking.resourceName}
        subtitle={`${category.label} booking`}
      />
      <Card padded={false}>
        <ReservedMemberRow member={booking} />
      </Card>
      <RowGroup>
        <ValueRow
          label="Date"
          value={formatDate(getClubDate(startsAt, timezone), 'EEEE, MMMM d')}
        />
        <ValueRow label="Time" value={formatTimeRange(startsAt, endsAt, timezone)} />
        <ValueRow
          label="Status"
          value={checkedInAt ? `Checked in ${formatTime(checkedInAt, timezone)}` : status.label}
          valueColor={status.tone}
        />
      </RowGroup>
      {booking.canCheckIn && (
        <Button icon="check" label="Check in" loading={write.isPending} onPress={checkIn} />
      )}
      {booking.canUndoCheckIn && (
        <Button
          variant="secondary"
          icon="undo"
          label="Undo check-in"
          loading={write.isPending}
          onPress={async () => (await undoCheckIn()) && onClose()}
        />
      )}
      {booking.status === 'booked' && <CheckInHint reservation={booking} />}
    </QuerySheet>
  );
}

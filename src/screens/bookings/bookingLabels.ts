import type { Booking, BookingCategory } from '../../api/bookings';
import type { IconName } from '../../components/Icon';
import type { Tone } from '../../theme';

export const BOOKING_STATUSES: Record<Booking['status'], { label: string; tone: Tone }> = {
  booked: { label: 'Booked', tone: 'info' },
  checked_in: { label: 'Checked in', tone: 'success' },
  cancelled: { label: 'Cancelled', tone: 'neutral' },
};

export const BOOKING_CATEGORIES: Record<BookingCategory, { label: string; icon: IconName }> = {
  service: { label: 'Service', icon: 'hand-heart-outline' },
  facility: { label: 'Facility', icon: 'tennis' },
};

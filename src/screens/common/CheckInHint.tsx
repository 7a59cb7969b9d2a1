import type { ReactNode } from 'react';

import type { Attendee } from '../../api/schedule';
import { useStaff } from '../../api/staffContext';
import { AppText } from '../../components/AppText';

interface CheckInHintProps {
  reservation: Pick<Attendee, 'canCheckIn' | 'canUndoCheckIn'>;
}

/** Explains why a user who can check members in is offered no button. */
export function CheckInHint({ reservation }: CheckInHintProps): ReactNode {
  const { hasPermission } = useStaff();
  const hasAction = reservation.canCheckIn || reservation.canUndoCheckIn;
  if (hasAction || !hasPermission('attendance.write')) return null;
  return (
    <AppText variant="detail" color="secondary" centered>
      Check-in opens on the day.
    </AppText>
  );
}

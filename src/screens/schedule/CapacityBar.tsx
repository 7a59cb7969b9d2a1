import type { ReactNode } from 'react';

import type { ScheduleItem } from '../../api/schedule';
import { ProgressBar } from '../../components/ProgressBar';

/** A booked appointment is normal, so only a full class is a warning. */
export function CapacityBar({ item }: { item: ScheduleItem }): ReactNode {
  const isFullClass = item.kind === 'class' && item.bookedCount >= item.capacity;
  return (
    <ProgressBar
      value={item.bookedCount}
      total={item.capacity}
      tone={isFullClass ? 'warning' : 'success'}
    />
  );
}

import type { ReactNode } from 'react';

import type { MemberStatus } from '../../api/members';
import { Badge } from '../../components/Badge';
import type { Tone } from '../../theme';

const STATUS_BADGES: Record<MemberStatus, { label: string; tone: Tone }> = {
  active: { label: 'Active', tone: 'success' },
  frozen: { label: 'Frozen', tone: 'info' },
  past_due: { label: 'Past due', tone: 'warning' },
  cancelled: { label: 'Cancelled', tone: 'neutral' },
};

export function MemberStatusChip({ status }: { status: MemberStatus }): ReactNode {
  return <Badge {...STATUS_BADGES[status]} />;
}

import type { ReactNode } from 'react';

import type { AccountActionType } from '../../../api/accountActions';
import { IconTile } from '../../../components/IconTile';
import { ACTION_PRESENTATIONS } from './presentation';

export function ActionIcon({ type }: { type: AccountActionType }): ReactNode {
  const { icon, tone } = ACTION_PRESENTATIONS[type];
  return <IconTile icon={icon} tone={tone} />;
}

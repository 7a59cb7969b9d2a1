import type { ReactNode } from 'react';

import { Card } from '../../components/Card';
import type { IconName } from '../../components/Icon';
import { IconTile } from '../../components/IconTile';
import { ListRow } from '../../components/ListRow';

interface EmptyContent {
  icon: IconName;
  title: string;
  detail: string;
}

export const NO_DOORS: EmptyContent = {
  icon: 'door',
  title: 'No doors set up for this club',
  detail: 'An administrator can connect them.',
};

export const NO_EVENTS: EmptyContent = {
  icon: 'history',
  title: 'No recent door activity',
  detail: 'Entries and unlocks show here live.',
};

/** The empty state of one section of a screen. */
export function EmptySection({ icon, title, detail }: EmptyContent): ReactNode {
  return (
    <Card padded={false}>
      <ListRow leading={<IconTile icon={icon} tone="neutral" />} title={title} detail={detail} />
    </Card>
  );
}

import type { ReactNode } from 'react';

import { Card } from './Card';
import type { IconName } from './Icon';
import { IconTile } from './IconTile';
import { ListRow } from './ListRow';

export interface EmptyContent {
  icon: IconName;
  title: string;
  detail?: string;
}

/** The empty state of one section of a screen. */
export function EmptySection({ icon, title, detail }: EmptyContent): ReactNode {
  return (
    <Card padded={false}>
      <ListRow leading={<IconTile icon={icon} tone="neutral" />} title={title} detail={detail} />
    </Card>
  );
}

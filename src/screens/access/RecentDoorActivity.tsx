import type { ReactNode } from 'react';

export function RecentDoorActivity(): ReactNode {
  return null;
}

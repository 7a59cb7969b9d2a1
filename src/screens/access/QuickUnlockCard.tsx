import type { ReactNode } from 'react';

export function QuickUnlockCard(): ReactNode {
  return null;
}

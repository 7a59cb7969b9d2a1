import type { ReactNode } from 'react';

export function RequestAccessScreen(): ReactNode {
  return null;
}

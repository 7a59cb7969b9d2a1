import type { ReactNode } from 'react';

export function ToursScreen(): ReactNode {
  return null;
}

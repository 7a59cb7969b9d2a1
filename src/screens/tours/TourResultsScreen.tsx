import type { ReactNode } from 'react';

export function TourResultsScreen(): ReactNode {
  return null;
}

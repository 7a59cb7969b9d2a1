import type { ReactNode } from 'react';

export function TodayCounts(): ReactNode {
  return null;
}

import type { ReactNode } from 'react';

export function NextTourCard(): ReactNode {
  return null;
}

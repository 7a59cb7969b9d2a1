import type { ReactNode } from 'react';

export function MemberNotesScreen(): ReactNode {
  return null;
}

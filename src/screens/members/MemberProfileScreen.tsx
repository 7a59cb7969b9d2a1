import type { ReactNode } from 'react';

export function MemberProfileScreen(): ReactNode {
  return null;
}

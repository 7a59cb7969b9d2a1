import type { ReactNode } from 'react';

export function PermissionsScreen(): ReactNode {
  return null;
}

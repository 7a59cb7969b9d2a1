import { createContext, use } from 'react';

import type { Club, Permission, StaffUser } from './types';

export interface Staff {
  user: StaffUser;
  /** The active club. */
  club: Club;
  hasPermission: (permission: Permission) => boolean;
}

export const StaffContext = createContext<Staff | null>(null);

export function useStaff(): Staff {
  const staff = use(StaffContext);
  if (!staff) throw new Error('useStaff was called outside StaffContext');
  return staff;
}

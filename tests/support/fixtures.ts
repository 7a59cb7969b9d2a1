import type { Club, Permission, StaffUser } from '../../src/api/types';

/** Tuesday, January 12, 2027, 10:24 at Riverside. */
export const NOW = '2027-01-12T16:24:00Z';
export const TODAY = '2027-01-12';

export const RIVERSIDE: Club = {
  id: 'riverside',
  name: 'Riverside',
  city: 'Austin',
  timezone: 'America/Chicago',
  currency: 'USD',
};
export const NORTHGATE: Club = {
  id: 'northgate',
  name: 'Northgate',
  city: 'Denver',
  timezone: 'America/Denver',
  currency: 'USD',
};

export function createUser(
  permissions: Permission[] = [],
  overrides: Partial<StaffUser> = {},
): StaffUser {
  return {
    id: 'dana',
    authSubject: 'dana',
    name: 'Dana Reyes',
    email: 'dana@example.com',
    approved: true,
    active: true,
    role: 'staff',
    permissions,
    createdAt: NOW,
    clubs: [RIVERSIDE],
    ...overrides,
  };
}

import type { EmptyContent } from '../../components/EmptySection';

export const NO_DOORS: EmptyContent = {
  icon: 'door',
  title: 'No doors set up for this club',
  detail: 'An administrator can connect them.',
};

export const NO_EVENTS: EmptyContent = {
  icon: 'history',
  title: 'No recent door activity',
  detail: 'Entries and unlocks show here live.',
};

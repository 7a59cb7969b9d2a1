import type { ReactNode } from 'react';

import { useStaff } from '../../api/staffContext';
import type { Tour } from '../../api/tours';
import { Chip, ChipRow } from '../../components/Chip';
import { type ScreenQuery, useScreenQuery } from '../common/screenQueries';
import { filterTours, type TourFilter } from './selection';

const FILTERS: { value: TourFilter; label: string }[] = [
  { value: 'all', label: 'All' },
  { value: 'mine', label: 'Mine' },
  { value: 'unassigned', label: 'Unassigned' },
  { value: 'followUps', label: 'Follow-ups' },
];

interface TourFiltersProps {
  filter: TourFilter;
  tours: Tour[] | undefined;
  pendingCounts: ScreenQuery<{ followUpCount: number }>;
  onChange: (filter: TourFilter) => void;
  /** Given while another date is selected. */
  onShowToday?: () => void;
}

export function TourFilters({
  filter,
  tours,
  pendingCounts,
  onChange,
  onShowToday,
}: TourFiltersProps): ReactNode {
  const { user } = useStaff();
  useScreenQuery(pendingCounts);
  return (
    <ChipRow scrollToEnd={filter === 'followUps'}>
      {onShowToday && <Chip icon="calendar-today" label="Today" onPress={onShowToday} />}
      {FILTERS.map(({ value, label }) => {
        const count =
          value === 'followUps'
            ? pendingCounts.data?.followUpCount
            : tours && filterTours(tours, value, user.id).length;
        return (
          <Chip
            key={value}
            label={count === undefined ? label : `${label} ${count}`}
            selected={value === filter}
            onPress={() => onChange(value)}
          />
        );
      })}
    </ChipRow>
  );
}

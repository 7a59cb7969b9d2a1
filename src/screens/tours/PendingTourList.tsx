import type { ReactNode } from 'react';

import { usePendingTours } from '../../api/tours';
import { EmptyState } from '../../components/EmptyState';
import { useToday } from '../../hooks/useClubClock';
import type { OpenTour } from './sheet/TourSheet';
import { TourList } from './TourList';

const TEXTS = {
  'follow-ups': {
    subject: 'the follow-ups',
    title: 'No follow-ups due',
    detail: 'Prospects who are thinking about it appear here on their follow-up day.',
  },
  unresolved: {
    subject: 'the tours',
    title: 'Nothing left to resolve',
    detail: 'Every earlier tour has its result.',
  },
};

interface PendingTourListProps {
  list: keyof typeof TEXTS;
  onOpen: OpenTour;
}

export function PendingTourList({ list, onOpen }: PendingTourListProps): ReactNode {
  const query = usePendingTours(list, useToday());
  const { subject, title, detail } = TEXTS[list];
  return (
    <TourList
      showDates
      query={query}
      subject={subject}
      onOpen={onOpen}
      empty={<EmptyState icon="check-all" title={title} detail={detail} />}
    />
  );
}

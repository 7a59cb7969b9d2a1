import { memo, type ReactNode } from 'react';

import type { AccessEvent } from '../../api/accessEvents';
import { GroupedRow } from '../../components/Card';
import { GroupLabel } from '../../components/SectionHeader';
import { useToday } from '../../hooks/useClubClock';
import { formatDay, getClubDate } from '../../utils/clubTime';
import { AccessEventRow } from './AccessEventRow';

export interface FeedItem {
  event: AccessEvent;
  date: string;
  isFirstOfDay: boolean;
  isLastOfDay: boolean;
}

export function createFeedItems(events: AccessEvent[], timezone: string): FeedItem[] {
  return events
    .map((event) => ({ event, date: getClubDate(event.occurredAt, timezone) }))
    .map(({ event, date }, index, items) => ({
      event,
      date,
      isFirstOfDay: date !== items[index - 1]?.date,
      isLastOfDay: date !== items[index + 1]?.date,
    }));
}

function DayLabel({ date }: { date: string }): ReactNode {
  return <GroupLabel title={formatDay(date, useToday())} />;
}

export const FeedRow = memo(function FeedRow({
  event,
  date,
  isFirstOfDay,
  isLastOfDay,
}: FeedItem): ReactNode {
  return (
    <>
      {isFirstOfDay && <DayLabel date={date} />}
      <GroupedRow isFirst={isFirstOfDay} isLast={isLastOfDay}>
        <AccessEventRow event={event} />
      </GroupedRow>
    </>
  );
});

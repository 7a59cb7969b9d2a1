import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useRefetchOnMemberChange } from '../../api/liveUpdates';
import { type Attendee, type ScheduleItem, useRoster } from '../../api/schedule';
import { useStaff } from '../../api/staffContext';
import { AppText } from '../../components/AppText';
import { Card, RowGroup } from '../../components/Card';
import { IconTile } from '../../components/IconTile';
import { ListRow } from '../../components/ListRow';
import { SheetHeader } from '../../components/SheetHeader';
import { Skeleton } from '../../components/Skeleton';
import { useToday } from '../../hooks/useClubClock';
import { spacing } from '../../theme';
import { formatDay, formatTimeRange, getClubDate } from '../../utils/clubTime';
import { joinDetails } from '../../utils/text';
import { CheckInHint } from '../common/CheckInHint';
import { QuerySheet } from '../common/QuerySheet';
import { QueryState } from '../common/QueryState';
import { AttendeeRow } from './AttendeeRow';
import { CapacityBar } from './CapacityBar';

const MAX_SKELETON_ROW_COUNT = 8;
const KIND_TILES = {
  class: { icon: 'dumbbell', tone: 'violet' },
  appointment: { icon: 'account-clock-outline', tone: 'info' },
} as const;

function AttendeeList({ attendees }: { attendees: Attendee[] }): ReactNode {
  const [firstAttendee] = attendees;
  if (!firstAttendee) {
    return (
      <Card padded={false}>
        <ListRow
          leading={<IconTile icon="account-group-outline" tone="neutral" />}
          title="Nobody is booked yet"
          detail="Your administrator adds attendees."
        />
      </Card>
    );
  }
  return (
    <>
      <CheckInHint reservation={firstAttendee} />
      <RowGroup>
        {attendees.map((attendee) => (
          <AttendeeRow key={attendee.id} attendee={attendee} />
        ))}
      </RowGroup>
    </>
  );
}

function Roster({ item }: { item: ScheduleItem }): ReactNode {
  const { club } = useStaff();
  const today = useToday();
  const roster = useRoster(item.id);
  useRefetchOnMemberChange(roster.refetch);
  const date = getClubDate(item.startsAt, club.timezone);
  const checkedInCount = roster.data?.filter(({ checkedInAt }) => checkedInAt).length;
  const skeletonRowCount = Math.min(Math.max(item.bookedCount, 1), MAX_SKELETON_ROW_COUNT);
  return (
    <>
      <SheetHeader
        leading={<IconTile {...KIND_TILES[item.kind]} />}
        title={item.title}
        subtitle={joinDetails(
          date !== today && formatDay(date, today),
          formatTimeRange(item.startsAt, item.endsAt, club.timezone),
          item.room,
          item.trainerName,
        )}
      />
      <View style={styles.summary}>
        <View style={styles.counts}>
          <AppText variant="detail" color="secondary" aria-live="polite" tabular>
            {checkedInCount !== undefined && `${checkedInCount} checked in`}
          </AppText>
          <AppText variant="detail" weight="semibold" tabular>
            {item.bookedCount}/{item.capacity} booked
          </AppText>
        </View>
        <CapacityBar item={item} />
      </View>
      <QueryState
        compact
        query={roster}
        subject="the attendees"
        skeleton={<Skeleton rowCount={skeletonRowCount} />}
      >
        {(attendees) => <AttendeeList attendees={attendees} />}
      </QueryState>
    </>
  );
}

interface RosterSheetProps {
  item: ScheduleItem;
  onClose: () => void;
}

export function RosterSheet({ item, onClose }: RosterSheetProps): ReactNode {
  return (
    <QuerySheet label={item.title} onClose={onClose}>
      <Roster item={item} />
    </QuerySheet>
  );
}

const styles = StyleSheet.create({
  summary: { gap: spacing.xs + 2 },
  counts: { flexDirection: 'row', justifyContent: 'space-between', gap: spacing.md },
});

import type { ReactNode } from 'react';
import { type ListRenderItem, StyleSheet, View } from 'react-native';

import { useRefetchOnMemberChange } from '../../api/liveUpdates';
import { type Attendee, type ScheduleItem, useRoster } from '../../api/schedule';
import { useStaff } from '../../api/staffContext';
import { AppText } from '../../components/AppText';
import { GroupedRow } from '../../components/Card';
import { EmptySection } from '../../components/EmptySection';
import { IconTile } from '../../components/IconTile';
import { SheetHeader } from '../../components/SheetHeader';
import { Skeleton } from '../../components/Skeleton';
import { useToday } from '../../hooks/useClubClock';
import { spacing } from '../../theme';
import { formatDay, formatTimeRange, getClubDate } from '../../utils/clubTime';
import { joinDetails } from '../../utils/text';
import { CheckInHint } from '../common/CheckInHint';
import { QuerySheet } from '../common/QuerySheet';
import { getVisibleData, QueryState } from '../common/QueryState';
import { AttendeeRow } from './AttendeeRow';
import { CapacityBar } from './CapacityBar';

const MAX_SKELETON_ROW_COUNT = 8;
// Enough to open the sheet at its full height.
const ROWS_PER_SHEET = 14;
const KIND_TILES = {
  class: { icon: 'dumbbell', tone: 'violet' },
  appointment: { icon: 'account-clock-outline', tone: 'info' },
} as const;

function RosterIntroduction({ attendees: [firstAttendee] }: { attendees: Attendee[] }): ReactNode {
  return firstAttendee ? (
    <CheckInHint reservation={firstAttendee} />
  ) : (
    <EmptySection
      icon="account-group-outline"
      title="Nobody is booked yet"
      detail="Your administrator adds attendees."
    />
  );
}

interface RosterSheetProps {
  item: ScheduleItem;
  onClose: () => void;
}

export function RosterSheet({ item, onClose }: RosterSheetProps): ReactNode {
  const { club } = useStaff();
  const today = useToday();
  const roster = useRoster(item.id);
  useRefetchOnMemberChange(roster.refetch);
  const date = getClubDate(item.startsAt, club.timezone);
  const checkedInCount = roster.data?.filter(({ checkedInAt }) => checkedInAt).length;
  const skeletonRowCount = Math.min(Math.max(item.bookedCount, 1), MAX_SKELETON_ROW_COUNT);
  const attendees = getVisibleData(roster) ?? [];
  const renderAttendee: ListRenderItem<Attendee> = ({ item: attendee, index }) => (
    <View style={index === 0 && styles.firstRow}>
      <GroupedRow isFirst={index === 0} isLast={index === attendees.length - 1}>
        <AttendeeRow attendee={attendee} />
      </GroupedRow>
    </View>
  );

  return (
    <QuerySheet
      label={item.title}
      list={{ data: attendees, renderItem: renderAttendee, initialNumToRender: ROWS_PER_SHEET }}
      onClose={onClose}
    >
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
          <AppText variant="detail" color="secondary" tabular>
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
        {() => <RosterIntroduction attendees={attendees} />}
      </QueryState>
    </QuerySheet>
  );
}

const styles = StyleSheet.create({
  firstRow: { marginTop: spacing.md },
  summary: { gap: spacing.xs + 2 },
  counts: { flexDirection: 'row', justifyContent: 'space-between', gap: spacing.md },
});

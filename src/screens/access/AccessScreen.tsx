import { type ReactNode, useMemo, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import {
  type AccessEventFilter,
  isFilterActive,
  useAccessFeed,
  useLatestEvents,
} from '../../api/accessEvents';
import { type Door, useDoors } from '../../api/doors';
import { useStaff } from '../../api/staffContext';
import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { EmptySection } from '../../components/EmptySection';
import { EmptyState } from '../../components/EmptyState';
import { ScreenHeader } from '../../components/ScreenHeader';
import { SectionHeader } from '../../components/SectionHeader';
import { useTimezoneLabel } from '../../hooks/useClubClock';
import { radius, spacing } from '../../theme';
import { formatCount, joinDetails } from '../../utils/text';
import { QueryList } from '../common/QueryList';
import { QueryState } from '../common/QueryState';
import { Screen } from '../common/Screen';
import { ScreenScrollView } from '../common/ScreenScrollView';
import { DoorList } from './DoorList';
import { NO_DOORS, NO_EVENTS } from './emptyContent';
import { EventFilters } from './EventFilters';
import { createFeedItems, type FeedItem, FeedRow } from './FeedRow';
import { HistoryLimitNote } from './HistoryLimitNote';
import { useFeedPosition } from './useFeedPosition';

function describeOnlineCount(doors: Door[]): string {
  const onlineCount = doors.filter((door) => door.online).length;
  return `${onlineCount} of ${formatCount(doors.length, 'door')} online`;
}

function EmptyFeed({ onClearFilter }: { onClearFilter?: () => void }): ReactNode {
  return (
    <View style={styles.emptyFeed}>
      {onClearFilter ? (
        <>
          <EmptySection
            icon="filter-off-outline"
            title="No activity matches"
            detail="Try another door, result or date."
          />
          <Button compact variant="secondary" label="Clear filters" onPress={onClearFilter} />
        </>
      ) : (
        <EmptySection {...NO_EVENTS} />
      )}
    </View>
  );
}

function DoorsAndFeed({ historyLimitHours }: { historyLimitHours?: number | null }): ReactNode {
  const { club } = useStaff();
  const doors = useDoors();
  const [filter, setFilter] = useState<AccessEventFilter>({});
  const { isInUse, listProps, measureFeedOffset, scrollToNewest } = useFeedPosition<FeedItem>();
  const feed = useAccessFeed(filter, isInUse);
  const items = useMemo(
    () => createFeedItems(feed.data ?? [], club.timezone),
    [feed.data, club.timezone],
  );

  const header = (
    <>
      <View onLayout={measureFeedOffset} style={styles.doors}>
        <QueryState compact query={doors} subject="the doors">
          {(loadedDoors) => <DoorList doors={loadedDoors} />}
        </QueryState>
      </View>
      <SectionHeader title="Activity">
        {historyLimitHours ? (
          <AppText variant="detail" color="secondary">{`Last ${historyLimitHours} hours`}</AppText>
        ) : null}
      </SectionHeader>
      <EventFilters
        filter={filter}
        doors={doors.data ?? []}
        historyLimitHours={historyLimitHours}
        onChange={setFilter}
      />
    </>
  );
  const footer = historyLimitHours && feed.data && !feed.hasNextPage && (
    <HistoryLimitNote hours={historyLimitHours} />
  );

  return (
    <View style={styles.body}>
      <QueryList
        grouped
        testID="access-feed"
        query={feed}
        subject="door activity"
        getItems={() => items}
        keyExtractor={({ event }) => event.id}
        renderItem={({ item }) => <FeedRow {...item} />}
        onEndReachedThreshold={1}
        empty={
          <EmptyFeed onClearFilter={isFilterActive(filter) ? () => setFilter({}) : undefined} />
        }
        ListHeaderComponent={header}
        ListHeaderComponentStyle={items.length === 0 && styles.headerAboveState}
        {...(footer && { ListFooterComponent: footer })}
        {...listProps}
      />
      {feed.hasNewEvents && (
        <Button
          compact
          icon="arrow-up"
          label="New activity"
          onPress={scrollToNewest}
          style={styles.newActivity}
        />
      )}
    </View>
  );
}

export function AccessScreen(): ReactNode {
  const { club } = useStaff();
  const doors = useDoors();
  const { data: latestPage } = useLatestEvents();
  const subtitle = joinDetails(
    club.name,
    doors.data?.length ? describeOnlineCount(doors.data) : null,
    useTimezoneLabel(),
  );
  // A club whose doors were removed still has their events.
  const isClubEmpty = doors.data?.length === 0 && latestPage?.items.length === 0;
  return (
    <Screen header={<ScreenHeader title="Access" subtitle={subtitle} />}>
      {isClubEmpty ? (
        <ScreenScrollView>
          <QueryState query={doors} subject="the doors">
            {() => <EmptyState {...NO_DOORS} />}
          </QueryState>
        </ScreenScrollView>
      ) : (
        <DoorsAndFeed historyLimitHours={latestPage?.historyLimitHours} />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  body: { flex: 1 },
  doors: { paddingBottom: spacing.sm },
  headerAboveState: { paddingBottom: spacing.sm },
  emptyFeed: { gap: spacing.md },
  newActivity: {
    position: 'absolute',
    top: spacing.sm,
    alignSelf: 'center',
    paddingHorizontal: spacing.lg,
    borderRadius: radius.full,
  },
});

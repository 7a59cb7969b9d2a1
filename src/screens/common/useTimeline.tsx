import { type RefObject, useRef, useState } from 'react';
import type { FlatList, FlatListProps } from 'react-native';

import { Button } from '../../components/Button';
import { useToday } from '../../hooks/useClubClock';
import { useClockStore } from '../../store/clock';
import { spacing } from '../../theme';

// Half a row shows that there are earlier ones.
const VISIBLE_STARTED_ROW_COUNT = 2.5;
const ROWS_PER_SCREEN = 8;
// The list renders every row above its opening position first, so a long past is collapsed.
const MAX_STARTED_ROW_COUNT = 12;
const COLLAPSED_STARTED_ROW_COUNT = 2;
const EARLIER_PAGE_SIZE = 20;

interface Timeline<Item> {
  /** The day's items, without those behind "Show earlier". */
  items: Item[];
  /** The number of `items` that have started. Null unless the date is today. */
  startedCount: number | null;
  listProps: Pick<
    FlatListProps<Item>,
    'initialNumToRender' | 'onContentSizeChange' | 'ListHeaderComponent'
  > & { ref: RefObject<FlatList<Item> | null> };
}

function countStarted(items: { startsAt: string }[], now: number): number {
  return items.filter(({ startsAt }) => Date.parse(startsAt) <= now).length;
}

/** Locates the present in a day's time-ordered `dayItems`, and opens their list there. */
export function useTimeline<Item extends { startsAt: string }>(
  date: string,
  dayItems: Item[],
): Timeline<Item> {
  const isToday = useToday() === date;
  const [openedAt] = useState(useClockStore.getState().now);
  const [keptCount, setKeptCount] = useState(COLLAPSED_STARTED_ROW_COUNT);
  const pastCount = isToday ? countStarted(dayItems, openedAt) : 0;
  const collapsedCount = pastCount > MAX_STARTED_ROW_COUNT ? Math.max(pastCount - keptCount, 0) : 0;
  const items = dayItems.slice(collapsedCount);
  const startedCount = useClockStore(({ now }) => (isToday ? countStarted(items, now) : null));

  const ref = useRef<FlatList<Item>>(null);
  const hasScrolled = useRef(false);
  const scrolledRowCount =
    pastCount > MAX_STARTED_ROW_COUNT ? 0 : Math.max(pastCount - VISIBLE_STARTED_ROW_COUNT, 0);
  const initialNumToRender = Math.ceil(scrolledRowCount) + ROWS_PER_SCREEN;

  const onContentSizeChange = (_width: number, height: number): void => {
    if (hasScrolled.current || items.length === 0) return;
    hasScrolled.current = true;
    // Row heights depend on the text size, so the offset comes from their average.
    const rowHeight = height / Math.min(items.length, initialNumToRender);
    ref.current?.scrollToOffset({ offset: scrolledRowCount * rowHeight, animated: false });
  };

  const ListHeaderComponent =
    collapsedCount > 0 ? (
      <Button
        compact
        variant="plain"
        label={`Show earlier (${collapsedCount})`}
        onPress={() => setKeptCount(keptCount + EARLIER_PAGE_SIZE)}
        style={{ marginBottom: spacing.sm }}
      />
    ) : null;

  return {
    items,
    startedCount,
    listProps: { ref, initialNumToRender, onContentSizeChange, ListHeaderComponent },
  };
}

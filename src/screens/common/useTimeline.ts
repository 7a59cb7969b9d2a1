import { type RefObject, useRef } from 'react';
import type { FlatList, FlatListProps } from 'react-native';

import { useToday } from '../../hooks/useClubClock';
import { useClockStore } from '../../store/clock';

// Half a row shows that there are earlier ones.
const VISIBLE_STARTED_ROW_COUNT = 2.5;
const ROWS_PER_SCREEN = 10;

interface Timeline<Item> {
  /** The number of items that have started. Null unless the date is today. */
  startedCount: number | null;
  listProps: Pick<FlatListProps<Item>, 'initialNumToRender' | 'onContentSizeChange'> & {
    ref: RefObject<FlatList<Item> | null>;
  };
}

/** Locates the present in a day's time-ordered `items`, and scrolls their list there once. */
export function useTimeline<Item extends { startsAt: string }>(
  date: string,
  items: Item[],
): Timeline<Item> {
  const isToday = useToday() === date;
  const startedCount = useClockStore(({ now }) =>
    isToday ? items.filter(({ startsAt }) => Date.parse(startsAt) <= now).length : null,
  );
  const ref = useRef<FlatList<Item>>(null);
  const hasScrolled = useRef(false);
  const hiddenRowCount = Math.max((startedCount ?? 0) - VISIBLE_STARTED_ROW_COUNT, 0);
  const initialNumToRender = Math.ceil(hiddenRowCount) + ROWS_PER_SCREEN;

  const onContentSizeChange = (_width: number, height: number): void => {
    if (hasScrolled.current || items.length === 0) return;
    hasScrolled.current = true;
    // Row heights depend on the text size, so the offset comes from their average.
    const rowHeight = height / Math.min(items.length, initialNumToRender);
    ref.current?.scrollToOffset({ offset: hiddenRowCount * rowHeight, animated: false });
  };

  return { startedCount, listProps: { ref, initialNumToRender, onContentSizeChange } };
}

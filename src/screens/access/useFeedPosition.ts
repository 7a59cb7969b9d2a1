import { type RefObject, useRef, useState } from 'react';
import type { FlatList, LayoutChangeEvent, ScrollViewProps } from 'react-native';

import { useListTouch } from '../common/useListTouch';

// The height of the feed's heading, its filters and its first row.
const NEWEST_EVENT_EXTENT = 190;

interface FeedPosition<Item> {
  /** A finger is on the list, or the newest event has scrolled out of view. */
  isInUse: boolean;
  listProps: ScrollViewProps & { ref: RefObject<FlatList<Item> | null> };
  /** The `onLayout` of the list's content above the feed. */
  measureFeedOffset: (event: LayoutChangeEvent) => void;
  scrollToNewest: () => void;
}

/** Tracks whether a new row at the top of the feed would move rows that the user is on. */
export function useFeedPosition<Item>(): FeedPosition<Item> {
  const list = useRef<FlatList<Item>>(null);
  const feedOffset = useRef(0);
  const [isScrolledAway, setIsScrolledAway] = useState(false);
  const { isTouching, touchProps, endTouch } = useListTouch();

  return {
    isInUse: isScrolledAway || isTouching,
    listProps: {
      ref: list,
      scrollEventThrottle: 50,
      onScroll: ({ nativeEvent }) =>
        setIsScrolledAway(nativeEvent.contentOffset.y > feedOffset.current + NEWEST_EVENT_EXTENT),
      ...touchProps,
    },
    measureFeedOffset: ({ nativeEvent }) => {
      feedOffset.current = nativeEvent.layout.height;
    },
    scrollToNewest: () => {
      list.current?.scrollToOffset({ offset: feedOffset.current, animated: false });
      setIsScrolledAway(false);
      endTouch();
    },
  };
}

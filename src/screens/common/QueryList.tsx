import type { UseInfiniteQueryResult } from '@tanstack/react-query';
import type { ReactNode, Ref } from 'react';
import { FlatList, type FlatListProps, StyleSheet, View } from 'react-native';

import { Button } from '../../components/Button';
import { spacing } from '../../theme';
import { getVisibleData, QueryState } from './QueryState';
import { type ScreenQuery, useScreenQuery } from './screenQueries';
import { useContentPadding, useRefreshControl } from './scrolling';

// The default keeps 21 screens of rows mounted.
const MOUNTED_SCREEN_COUNT = 5;

type Paging = Pick<UseInfiniteQueryResult, 'hasNextPage'> & {
  fetchNextPage: () => Promise<unknown>;
};

interface QueryListProps<Data, Item> extends Omit<FlatListProps<Item>, 'data'> {
  /** An infinite query loads its next page as the end of the list comes near. */
  query: ScreenQuery<Data> & Partial<Paging>;
  subject: string;
  getItems: (data: Data) => readonly Item[];
  empty: ReactNode;
  /** Pass true for GroupedRow items, which have no gap between them. */
  grouped?: boolean;
  ref?: Ref<FlatList<Item>>;
}

/** The body of a Screen that is one virtualized list, with all of its states. */
export function QueryList<Data, Item>({
  query,
  subject,
  getItems,
  empty,
  grouped,
  ...listProps
}: QueryListProps<Data, Item>): ReactNode {
  useScreenQuery(query);
  const data = getVisibleData(query);
  const fetchNextPage = (): void => {
    if (query.hasNextPage && !query.isFetching) void query.fetchNextPage?.();
  };
  return (
    <FlatList
      data={data === undefined ? [] : getItems(data)}
      windowSize={MOUNTED_SCREEN_COUNT}
      keyboardDismissMode="on-drag"
      keyboardShouldPersistTaps="handled"
      refreshControl={useRefreshControl()}
      contentContainerStyle={useContentPadding()}
      ItemSeparatorComponent={grouped ? undefined : ItemGap}
      onEndReached={fetchNextPage}
      ListEmptyComponent={
        <QueryState query={query} subject={subject}>
          {() => empty}
        </QueryState>
      }
      ListFooterComponent={
        query.hasNextPage ? (
          <Button
            compact
            variant="plain"
            label="Show more"
            loading={query.isFetching}
            onPress={fetchNextPage}
            style={styles.footer}
          />
        ) : null
      }
      {...listProps}
    />
  );
}

function ItemGap(): ReactNode {
  return <View style={styles.gap} />;
}

const styles = StyleSheet.create({
  gap: { height: spacing.sm },
  footer: { marginTop: spacing.sm },
});

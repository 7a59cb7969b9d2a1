import type { QueryKey } from '@tanstack/react-query';

import { queryClient } from './queryClient';

/** Puts `row` in place of its older version in the arrays cached under the prefix `queryKey`. */
export function replaceCachedRow<Row extends { id: string }>(queryKey: QueryKey, row: Row): void {
  // Returning undefined leaves an array, and the time at which it was fetched, unchanged.
  queryClient.setQueriesData<Row[]>({ queryKey }, (rows) =>
    rows?.some(({ id }) => id === row.id)
      ? rows.map((cachedRow) => (cachedRow.id === row.id ? row : cachedRow))
      : undefined,
  );
}

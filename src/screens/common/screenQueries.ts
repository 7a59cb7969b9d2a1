import type { UseQueryResult } from '@tanstack/react-query';
import { createContext, use, useEffect, useId } from 'react';

/** The part of a query or infinite query result that screens depend on. */
export type ScreenQuery<Data = unknown> = Pick<
  UseQueryResult<Data>,
  'data' | 'error' | 'dataUpdatedAt' | 'isFetching'
> & { refetch: () => Promise<unknown> };

export type QueryReport = Pick<ScreenQuery, 'error' | 'dataUpdatedAt' | 'refetch'>;

export const ReportQueryContext = createContext<(id: string, report?: QueryReport) => void>(
  () => {},
);
export const QueryReportsContext = createContext<QueryReport[]>([]);
export const RefetchScreenContext = createContext<() => Promise<unknown>>(async () => {});

/** Includes `query` in the enclosing Screen's offline banner and pull to refresh. */
export function useScreenQuery({ error, dataUpdatedAt, refetch }: ScreenQuery): void {
  const id = useId();
  const reportQuery = use(ReportQueryContext);
  useEffect(() => {
    reportQuery(id, { error, dataUpdatedAt, refetch });
    return () => reportQuery(id);
  }, [id, reportQuery, error, dataUpdatedAt, refetch]);
}

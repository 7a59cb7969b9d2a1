import type { ReactNode } from 'react';

import { useStaff } from '../../api/staffContext';
import { Notice } from '../../components/Notice';
import { useToday } from '../../hooks/useClubClock';
import { useConnectivityStore } from '../../store/connectivity';
import { formatFetchTime } from '../../utils/clubTime';
import type { QueryReport } from './screenQueries';

function StaleDataNotice({
  fetchedAt,
  isOffline,
}: {
  fetchedAt: number;
  isOffline: boolean;
}): ReactNode {
  const { club } = useStaff();
  const time = formatFetchTime(fetchedAt, club.timezone, useToday());
  return (
    <Notice
      // Every mounted screen has this banner.
      silent
      tone="warning"
      icon={isOffline ? 'wifi-off' : 'cloud-alert-outline'}
      title={`${isOffline ? 'Offline' : 'Couldn’t refresh'}, showing data from ${time}`}
    />
  );
}

/** Names the age of a screen's oldest data when it cannot be refreshed. */
export function OfflineBanner({ reports }: { reports: QueryReport[] }): ReactNode {
  const hasNoNetwork = useConnectivityStore((state) => state.isOffline);
  const staleReports = reports.filter(
    ({ error, dataUpdatedAt }) =>
      dataUpdatedAt > 0 && (hasNoNetwork || (error && !error.isRefusal)),
  );
  if (staleReports.length === 0) return null;
  return (
    <StaleDataNotice
      fetchedAt={Math.min(...staleReports.map(({ dataUpdatedAt }) => dataUpdatedAt))}
      isOffline={hasNoNetwork || staleReports.some(({ error }) => error?.isUnreachable)}
    />
  );
}

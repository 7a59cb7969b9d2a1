import type { ReactNode } from 'react';

import { describeError } from '../../api/errorMessages';
import type { ApiError } from '../../api/errors';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { EmptyState } from '../../components/EmptyState';
import { IconTile } from '../../components/IconTile';
import { ListRow } from '../../components/ListRow';
import { Skeleton } from '../../components/Skeleton';
import { type ScreenQuery, useScreenQuery } from './screenQueries';

/** Returns the data to show. A refusal hides cached data, because the user has lost access. */
export function getVisibleData<Data>(query: ScreenQuery<Data>): Data | undefined {
  return query.error?.isRefusal ? undefined : query.data;
}

function explainReadError(error: ApiError): string {
  const { title } = describeError(error);
  return error.isUnreachable ? `${title}. Check your connection.` : `${title}.`;
}

interface QueryStateProps<Data> {
  query: ScreenQuery<Data>;
  /** Completes "Couldn’t load …", such as "the schedule". */
  subject: string;
  /** Shows the error and the skeleton as one row, for a section of a screen. */
  compact?: boolean;
  skeleton?: ReactNode;
  children: (data: Data) => ReactNode;
}

/** Decides between data, the skeleton and the error for one query. */
export function QueryState<Data>({
  query,
  subject,
  compact,
  skeleton,
  children,
}: QueryStateProps<Data>): ReactNode {
  useScreenQuery(query);
  const data = getVisibleData(query);
  if (data !== undefined) return children(data);
  if (!query.error) return skeleton ?? <Skeleton rowCount={compact ? 1 : 5} />;

  const icon = query.error.isUnreachable ? 'wifi-off' : 'cloud-alert-outline';
  const title = `Couldn’t load ${subject}`;
  const refetch = (): void => void query.refetch();
  if (compact) {
    return (
      <Card padded={false}>
        <ListRow
          leading={<IconTile icon={icon} tone="neutral" />}
          title={title}
          detail="Try again"
          detailColor="accentLight"
          trailing={null}
          onPress={refetch}
        />
      </Card>
    );
  }
  return (
    <EmptyState icon={icon} title={title} detail={explainReadError(query.error)}>
      <Button
        compact
        variant="secondary"
        icon="refresh"
        label="Try again"
        loading={query.isFetching}
        onPress={refetch}
      />
    </EmptyState>
  );
}

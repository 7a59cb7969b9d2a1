import { type ReactNode, useState } from 'react';

import { useStaff } from '../../api/staffContext';
import { type ResultsPeriod, useClubComparison, useTourResults } from '../../api/tours';
import { Avatar } from '../../components/Avatar';
import { RowGroup } from '../../components/Card';
import { EmptyState } from '../../components/EmptyState';
import { IconTile } from '../../components/IconTile';
import { ScreenHeader } from '../../components/ScreenHeader';
import { SegmentedControl } from '../../components/SegmentedControl';
import type { StackScreenProps } from '../../navigation/routes';
import { formatDate } from '../../utils/clubTime';
import { joinDetails } from '../../utils/text';
import { QueryState } from '../common/QueryState';
import { Screen } from '../common/Screen';
import { ScreenScrollView } from '../common/ScreenScrollView';
import { Funnel } from './results/Funnel';
import { RateCards, RateRow, RateSection } from './results/Rates';

const PERIODS = ([7, 30, 90] as const).map((days) => ({ value: days, label: `${days} days` }));

function ClubComparison({ days }: { days: ResultsPeriod }): ReactNode {
  const { club } = useStaff();
  return (
    <RateSection title="By club">
      <QueryState compact query={useClubComparison(days)} subject="your other clubs">
        {(clubs) => (
          <RowGroup>
            {clubs.map(({ clubId, clubName, ...totals }) => (
              <RateRow
                key={clubId}
                name={clubName}
                totals={totals}
                leading={
                  <IconTile
                    icon="map-marker-outline"
                    tone={clubId === club.id ? 'accent' : 'neutral'}
                  />
                }
              />
            ))}
          </RowGroup>
        )}
      </QueryState>
    </RateSection>
  );
}

export function TourResultsScreen({ navigation }: StackScreenProps<'TourResults'>): ReactNode {
  const { user, club } = useStaff();
  const [days, setDays] = useState<ResultsPeriod>(30);
  const results = useTourResults(days);
  const dateRange =
    results.data &&
    [results.data.startDate, results.data.endDate]
      .map((date) => formatDate(date, 'MMM d'))
      .join(' – ');

  return (
    <Screen
      header={
        <>
          <ScreenHeader
            title="Tour results"
            subtitle={joinDetails(club.name, dateRange)}
            onBack={navigation.goBack}
          />
          <SegmentedControl options={PERIODS} value={days} onChange={setDays} />
        </>
      }
    >
      <ScreenScrollView>
        <QueryState query={results} subject="the results">
          {({ totals, byStaff }) =>
            byStaff.length === 0 ? (
              <EmptyState
                icon="chart-box-outline"
                title={`No tours in the last ${days} days`}
                detail="Results appear here as tours are booked and completed."
              />
            ) : (
              <>
                <RateCards totals={totals} />
                <Funnel totals={totals} />
                <RateSection title="By team member">
                  <RowGroup>
                    {byStaff.map(({ staffId, staffName, ...staffTotals }) => (
                      <RateRow
                        key={staffId}
                        name={staffName ?? 'Unassigned'}
                        totals={staffTotals}
                        leading={
                          staffName ? (
                            <Avatar name={staffName} size={38} />
                          ) : (
                            <IconTile icon="account-off-outline" tone="neutral" />
                          )
                        }
                      />
                    ))}
                  </RowGroup>
                </RateSection>
              </>
            )
          }
        </QueryState>
        {user.clubs.length > 1 && <ClubComparison days={days} />}
      </ScreenScrollView>
    </Screen>
  );
}

import { type ReactNode, useCallback, useState } from 'react';

import { useStaff } from '../../api/staffContext';
import { type Tour, usePendingTourCounts, useTours } from '../../api/tours';
import { Button } from '../../components/Button';
import { DateStrip } from '../../components/DateStrip';
import { EmptyState } from '../../components/EmptyState';
import { IconButton } from '../../components/IconButton';
import { ScreenHeader } from '../../components/ScreenHeader';
import { useSelectedDate, useTimezoneLabel, useToday } from '../../hooks/useClubClock';
import type { StackScreenProps } from '../../navigation/routes';
import { formatDay, getClubDate } from '../../utils/clubTime';
import { joinDetails } from '../../utils/text';
import { Screen } from '../common/Screen';
import { NewTourSheet } from './form/NewTourSheet';
import { PendingTourList } from './PendingTourList';
import { type DayFilter, filterTours, type TourFilter } from './selection';
import { useTourSheet } from './sheet/TourSheet';
import { TourFilters } from './TourFilters';
import { TourList } from './TourList';
import { UnresolvedBanner } from './UnresolvedBanner';

const EMPTY_TITLES: Record<DayFilter, string> = {
  all: 'No tours scheduled',
  mine: 'None of these tours are yours',
  unassigned: 'Every tour has someone assigned',
};

function EmptyDay({ filter, onAdd }: { filter: DayFilter; onAdd?: () => void }): ReactNode {
  const canAdd = filter === 'all' && onAdd;
  return (
    <EmptyState
      icon="walk"
      title={EMPTY_TITLES[filter]}
      detail={canAdd ? 'Book a tour or add a walk-in.' : undefined}
    >
      {canAdd && <Button compact icon="plus" label="Add a tour" onPress={onAdd} />}
    </EmptyState>
  );
}

export function ToursScreen({ navigation, route }: StackScreenProps<'Tours'>): ReactNode {
  const { user, club, hasPermission } = useStaff();
  const today = useToday();
  const timezoneLabel = useTimezoneLabel();
  const [date, setDate] = useSelectedDate(route.params?.date);
  const [filter, setFilter] = useState<TourFilter>(
    route.params?.showFollowUps ? 'followUps' : 'all',
  );
  const [isAdding, setIsAdding] = useState(false);
  const tours = useTours(date);
  const counts = usePendingTourCounts(today);
  const { openTour, tourSheet } = useTourSheet();

  const unresolvedCount = counts.data?.unresolvedCount ?? 0;
  const startAdding = hasPermission('tours.manage') ? () => setIsAdding(true) : undefined;
  const selectDate = useCallback(
    (newDate: string) => {
      setDate(newDate);
      setFilter((previous) => (previous === 'followUps' ? 'all' : previous));
    },
    [setDate],
  );
  const showNewTour = (tour: Tour): void => {
    setIsAdding(false);
    setDate(getClubDate(tour.startsAt, club.timezone));
    setFilter('all');
  };

  const header = (
    <>
      <ScreenHeader
        title="Tours"
        subtitle={joinDetails(
          filter === 'followUps' ? 'Follow-ups' : formatDay(date, today),
          timezoneLabel ?? club.name,
        )}
        onBack={navigation.goBack}
      >
        <IconButton
          icon="magnify"
          label="Find a prospect"
          onPress={() => navigation.navigate('TourSearch')}
        />
        {user.role !== 'staff' && (
          <IconButton
            icon="chart-box-outline"
            label="Tour results"
            onPress={() => navigation.navigate('TourResults')}
          />
        )}
        {startAdding && (
          <IconButton variant="primary" icon="plus" label="New tour" onPress={startAdding} />
        )}
      </ScreenHeader>
      <DateStrip date={date} today={today} onSelect={selectDate} />
      <TourFilters
        filter={filter}
        tours={tours.data}
        pendingCounts={counts}
        onChange={setFilter}
        onShowToday={date === today ? undefined : () => selectDate(today)}
      />
    </>
  );
  const unresolvedBanner =
    unresolvedCount > 0 ? (
      <UnresolvedBanner
        count={unresolvedCount}
        onPress={() => navigation.navigate('UnresolvedTours')}
      />
    ) : null;

  return (
    <Screen header={header}>
      {filter === 'followUps' ? (
        <PendingTourList list="follow-ups" onOpen={openTour} />
      ) : (
        <TourList
          key={`${date} ${filter}`}
          query={tours}
          subject="the tours"
          filter={(dayTours) => filterTours(dayTours, filter, user.id)}
          header={unresolvedBanner}
          empty={<EmptyDay filter={tours.data?.length ? filter : 'all'} onAdd={startAdding} />}
          onOpen={openTour}
        />
      )}
      {tourSheet}
      {isAdding && (
        <NewTourSheet date={date} onCreated={showNewTour} onClose={() => setIsAdding(false)} />
      )}
    </Screen>
  );
}

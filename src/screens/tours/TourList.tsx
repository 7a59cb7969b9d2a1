import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Tour } from '../../api/tours';
import { QueryList } from '../common/QueryList';
import type { ScreenQuery } from '../common/screenQueries';
import type { OpenTour } from './sheet/TourSheet';
import { TourCard } from './TourCard';
import { useTouchHold } from './useTouchHold';

interface TourListProps {
  query: ScreenQuery<Tour[]>;
  subject: string;
  filter?: (tours: Tour[]) => Tour[];
  /** For a list that spans dates. */
  showDates?: boolean;
  /** Gives another date's scheduled tour the action that moves it to now. */
  offerArrivalNow?: boolean;
  header?: ReactElement | null;
  empty: ReactNode;
  onOpen: OpenTour;
}

/** Keeps the rows of `heldTours` in their order with their latest content, plus any next page. */
function keepPositions(heldTours: Tour[], tours: Tour[]): Tour[] {
  const toursById = new Map(tours.map((tour) => [tour.id, tour]));
  const heldIds = new Set(heldTours.map(({ id }) => id));
  return [
    ...heldTours.map((tour) => toursById.get(tour.id) ?? tour),
    ...tours.slice(heldTours.length).filter(({ id }) => !heldIds.has(id)),
  ];
}

/** No row is inserted, removed or reordered while a finger is on the list. */
export function TourList({
  query,
  subject,
  filter = (tours) => tours,
  showDates = false,
  offerArrivalNow = false,
  header,
  empty,
  onOpen,
}: TourListProps): ReactNode {
  const tours = filter(query.data ?? []);
  const { heldValue, touchProps } = useTouchHold({ tours, header });
  return (
    <QueryList
      {...touchProps}
      query={query}
      subject={subject}
      getItems={() => (heldValue ? keepPositions(heldValue.tours, tours) : tours)}
      keyExtractor={(tour) => tour.id}
      ListHeaderComponent={heldValue ? heldValue.header : header}
      renderItem={({ item }) => (
        <View style={!tours.includes(item) && styles.removed}>
          <TourCard
            tour={item}
            showDate={showDates}
            offerArrivalNow={offerArrivalNow}
            onOpen={onOpen}
          />
        </View>
      )}
      empty={empty}
    />
  );
}

const styles = StyleSheet.create({
  // A held row that has left the list shows an outdated state, so it takes no tap.
  removed: { opacity: 0.4, pointerEvents: 'none' },
});

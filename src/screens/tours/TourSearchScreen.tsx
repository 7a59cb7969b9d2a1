import { type ReactNode, useState } from 'react';

import { useStaff } from '../../api/staffContext';
import { useTourSearch } from '../../api/tours';
import { EmptyState } from '../../components/EmptyState';
import { ScreenHeader } from '../../components/ScreenHeader';
import { isSearchable, SearchField } from '../../components/SearchField';
import { useTimezoneLabel } from '../../hooks/useClubClock';
import type { StackScreenProps } from '../../navigation/routes';
import { joinDetails } from '../../utils/text';
import { Screen } from '../common/Screen';
import { type OpenTour, useTourSheet } from './sheet/TourSheet';
import { TourList } from './TourList';

function SearchResults({ text, onOpen }: { text: string; onOpen: OpenTour }): ReactNode {
  return (
    <TourList
      showDates
      offerArrivalNow
      query={useTourSearch(text)}
      subject="the search results"
      onOpen={onOpen}
      empty={
        <EmptyState
          icon="account-search-outline"
          title="No prospects match"
          detail="Check the spelling, or try the last digits of their phone number."
        />
      }
    />
  );
}

export function TourSearchScreen({ navigation }: StackScreenProps<'TourSearch'>): ReactNode {
  const { club } = useStaff();
  const subtitle = joinDetails(club.name, useTimezoneLabel());
  const [text, setText] = useState('');
  const { openTour, tourSheet } = useTourSheet();
  return (
    <Screen
      header={
        <>
          <ScreenHeader title="Find a prospect" subtitle={subtitle} onBack={navigation.goBack} />
          <SearchField
            autoFocus
            label="Search prospects"
            placeholder="Name or phone"
            onSearch={setText}
          />
        </>
      }
    >
      {isSearchable(text) ? (
        <SearchResults key={text} text={text} onOpen={openTour} />
      ) : (
        <EmptyState
          icon="magnify"
          title="Search every date"
          detail="Type at least 2 letters of a name or digits of a phone number."
        />
      )}
      {tourSheet}
    </Screen>
  );
}

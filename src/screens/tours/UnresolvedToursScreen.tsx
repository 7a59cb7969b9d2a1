import type { ReactNode } from 'react';

import { useStaff } from '../../api/staffContext';
import { ScreenHeader } from '../../components/ScreenHeader';
import { useTimezoneLabel } from '../../hooks/useClubClock';
import type { StackScreenProps } from '../../navigation/routes';
import { joinDetails } from '../../utils/text';
import { Screen } from '../common/Screen';
import { PendingTourList } from './PendingTourList';
import { useTourSheet } from './sheet/TourSheet';

export function UnresolvedToursScreen({
  navigation,
}: StackScreenProps<'UnresolvedTours'>): ReactNode {
  const { club } = useStaff();
  const subtitle = joinDetails(club.name, useTimezoneLabel());
  const { openTour, tourSheet } = useTourSheet();
  return (
    <Screen
      header={
        <ScreenHeader title="Earlier open tours" subtitle={subtitle} onBack={navigation.goBack} />
      }
    >
      <PendingTourList list="unresolved" onOpen={openTour} />
      {tourSheet}
    </Screen>
  );
}

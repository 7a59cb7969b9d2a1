import type { ReactNode } from 'react';

import { useStaff } from '../../api/staffContext';
import { ScreenHeader } from '../../components/ScreenHeader';
import type { StackScreenProps } from '../../navigation/routes';
import { selectClub } from '../../session/lifecycle';
import { Screen } from '../common/Screen';
import { ClubList } from './ClubList';

/** The Club Picker that Home and Settings open. Another club restarts navigation at Home. */
export function SwitchClubScreen({ navigation }: StackScreenProps<'ClubPicker'>): ReactNode {
  const { user, club } = useStaff();
  return (
    <Screen header={<ScreenHeader title="Choose your club" onBack={navigation.goBack} />}>
      <ClubList
        clubs={user.clubs}
        activeClubId={club.id}
        onSelect={(clubId) => (clubId === club.id ? navigation.goBack() : selectClub(clubId))}
      />
    </Screen>
  );
}

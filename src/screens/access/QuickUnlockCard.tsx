import type { ReactNode } from 'react';
import { View } from 'react-native';

import { type Door, useDoors } from '../../api/doors';
import { RowGroup } from '../../components/Card';
import { EmptySection } from '../../components/EmptySection';
import { SectionHeader } from '../../components/SectionHeader';
import { QueryState } from '../common/QueryState';
import { NO_DOORS } from './emptyContent';
import { QuickUnlockRow } from './QuickUnlockRow';

function UnlockableDoors({ doors }: { doors: Door[] }): ReactNode {
  const unlockableDoors = doors.filter((door) => door.canUnlock);
  if (doors.length === 0) return <EmptySection {...NO_DOORS} />;
  if (unlockableDoors.length === 0) {
    return (
      <EmptySection
        icon="door-closed-lock"
        title="No doors for your role"
        detail="Ask your administrator if you need to open one."
      />
    );
  }
  return (
    <RowGroup>
      {unlockableDoors.map((door) => (
        <QuickUnlockRow key={door.id} door={door} />
      ))}
    </RowGroup>
  );
}

export function QuickUnlockCard(): ReactNode {
  return (
    <View>
      <SectionHeader title="Quick Unlock" />
      <QueryState compact query={useDoors()} subject="the doors">
        {(doors) => <UnlockableDoors doors={doors} />}
      </QueryState>
    </View>
  );
}

import { type ReactNode, useState } from 'react';

import type { Door } from '../../api/doors';
import { useStaff } from '../../api/staffContext';
import { AppText } from '../../components/AppText';
import { Badge } from '../../components/Badge';
import { RowGroup } from '../../components/Card';
import { EmptySection } from '../../components/EmptySection';
import { IconTile } from '../../components/IconTile';
import { ListRow } from '../../components/ListRow';
import { useToday } from '../../hooks/useClubClock';
import { formatDate, formatTime, getClubDate } from '../../utils/clubTime';
import { DOOR_MODES } from './doorModes';
import { DoorModeSheet } from './DoorModeSheet';
import { NO_DOORS } from './emptyContent';

function describeConnection(door: Door, timezone: string, today: string): string {
  if (door.online) return 'Online';
  if (!door.offlineSince) return 'Offline';
  const date = getClubDate(door.offlineSince, timezone);
  const since =
    date === today ? formatTime(door.offlineSince, timezone) : formatDate(date, 'MMM d');
  return `Offline since ${since}`;
}

function DoorRow({ door, onChangeMode }: { door: Door; onChangeMode: () => void }): ReactNode {
  const { club } = useStaff();
  const connection = describeConnection(door, club.timezone, useToday());
  const mode = DOOR_MODES[door.persistentMode];
  const tone = door.online ? mode.tone : 'neutral';
  return (
    <ListRow
      leading={<IconTile icon={mode.icon} tone={tone} />}
      title={door.name}
      detail={
        <>
          <AppText variant="detail" color={door.online ? 'success' : 'tertiary'}>
            {'● '}
          </AppText>
          {connection}
        </>
      }
      trailing={
        <Badge
          label={mode.label}
          tone={tone}
          trailingIcon={door.canChangeMode ? 'chevron-down' : undefined}
        />
      }
      aria-label={`${door.name}, ${connection}, ${mode.label}${door.canChangeMode ? '. Change mode' : ''}`}
      onPress={door.canChangeMode ? onChangeMode : undefined}
    />
  );
}

export function DoorList({ doors }: { doors: Door[] }): ReactNode {
  const [selectedDoorId, setSelectedDoorId] = useState<string>();
  const selectedDoor = doors.find(({ id }) => id === selectedDoorId);
  if (doors.length === 0) return <EmptySection {...NO_DOORS} />;
  return (
    <>
      <RowGroup>
        {doors.map((door) => (
          <DoorRow key={door.id} door={door} onChangeMode={() => setSelectedDoorId(door.id)} />
        ))}
      </RowGroup>
      {selectedDoor && (
        <DoorModeSheet door={selectedDoor} onClose={() => setSelectedDoorId(undefined)} />
      )}
    </>
  );
}

import { type ReactNode, useState } from 'react';

import { type Door, type DoorMode, useChangeDoorMode } from '../../api/doors';
import { ConfirmPrompt } from '../../components/ConfirmPrompt';
import { IconTile } from '../../components/IconTile';
import { OptionList } from '../../components/OptionList';
import { SheetHeader } from '../../components/SheetHeader';
import { showSuccessToast } from '../../components/toast';
import { QuerySheet } from '../common/QuerySheet';
import { DOOR_MODES } from './doorModes';

const MODES: DoorMode[] = ['locked', 'unlocked', 'scheduled'];
const MODE_OPTIONS = MODES.map((mode) => {
  const { label, summary, icon, tone } = DOOR_MODES[mode];
  return {
    value: mode,
    title: label,
    detail: summary,
    leading: <IconTile icon={icon} tone={tone} />,
  };
});

export function DoorModeSheet({ door, onClose }: { door: Door; onClose: () => void }): ReactNode {
  const changeMode = useChangeDoorMode(door);
  const [newMode, setNewMode] = useState<DoorMode>();

  const applyMode = async (mode: DoorMode): Promise<void> => {
    const result = await changeMode.run(mode);
    if (!result.ok) return;
    onClose();
    showSuccessToast({ title: `${door.name} is now ${DOOR_MODES[mode].label}` });
  };

  return (
    <QuerySheet label={`Mode of ${door.name}`} onClose={onClose}>
      {newMode ? (
        <ConfirmPrompt
          title={`Set ${door.name} to ${DOOR_MODES[newMode].label}?`}
          detail={`${DOOR_MODES[newMode].consequence} The change is logged with your name.`}
          leading={<IconTile icon={DOOR_MODES[newMode].icon} tone={DOOR_MODES[newMode].tone} />}
          confirmLabel={`Set to ${DOOR_MODES[newMode].label}`}
          loading={changeMode.isPending}
          onConfirm={() => applyMode(newMode)}
          onCancel={() => setNewMode(undefined)}
        />
      ) : (
        <>
          <SheetHeader title={door.name} subtitle="The mode lasts until someone changes it." />
          <OptionList
            options={MODE_OPTIONS}
            value={door.persistentMode}
            onSelect={(mode) => (mode === door.persistentMode ? onClose() : setNewMode(mode))}
          />
        </>
      )}
    </QuerySheet>
  );
}

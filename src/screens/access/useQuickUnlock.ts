import { useCallback, useState } from 'react';
import { AccessibilityInfo } from 'react-native';

import { type Door, type UnlockCommand, useUnlockDoor } from '../../api/doors';
import { playSuccessHaptics, showErrorToast } from '../../components/toast';
import { describeFailedCommand, describeUnlockError } from './unlockMessages';

interface QuickUnlock {
  unlock: () => Promise<void>;
  isPending: boolean;
  /** Set from the controller's confirmation until `endCountdown` is called. */
  confirmedCommand: UnlockCommand | null;
  endCountdown: () => void;
}

/** The state of one door's unlock, so that a slow door does not block another. */
export function useQuickUnlock(door: Door): QuickUnlock {
  const { run, isPending } = useUnlockDoor(door);
  const [confirmedCommand, setConfirmedCommand] = useState<UnlockCommand | null>(null);
  const endCountdown = useCallback(() => setConfirmedCommand(null), []);

  const unlock = async (): Promise<void> => {
    const result = await run(undefined, { describe: describeUnlockError });
    if (!result.ok) return;
    if (result.data.status !== 'confirmed') {
      return showErrorToast(describeFailedCommand(result.data, door.name));
    }
    playSuccessHaptics();
    AccessibilityInfo.announceForAccessibility(`${door.name} is open`);
    setConfirmedCommand(result.data);
  };

  return { unlock, isPending, confirmedCommand, endCountdown };
}

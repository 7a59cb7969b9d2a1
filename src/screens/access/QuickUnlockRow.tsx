import { type ReactNode, useState } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';

import type { Door, UnlockCommand } from '../../api/doors';
import { AppText } from '../../components/AppText';
import { Badge } from '../../components/Badge';
import { ConfirmPrompt } from '../../components/ConfirmPrompt';
import { IconTile } from '../../components/IconTile';
import { ListRow } from '../../components/ListRow';
import { Sheet } from '../../components/Sheet';
import { showInfoToast } from '../../components/toast';
import { useIsNarrow } from '../../hooks/useIsNarrow';
import { colors, getTint, spacing } from '../../theme';
import { DOOR_MODES } from './doorModes';
import { Countdown, HoldProgress } from './UnlockProgress';
import { useHoldGesture } from './useHoldGesture';
import { useQuickUnlock } from './useQuickUnlock';

const HOLD_DURATION_MS = 1000;
const HOLD_HINT = 'Hold to unlock';
const ACCESSIBILITY_ACTIONS = [{ name: 'activate', label: 'Unlock' }];

function DoorTile({ door, isOpen }: { door: Door; isOpen: boolean }): ReactNode {
  if (isOpen) return <IconTile icon={DOOR_MODES.unlocked.icon} tone="success" />;
  if (!door.online) return <IconTile icon="lan-disconnect" tone="neutral" />;
  return <IconTile icon={DOOR_MODES[door.persistentMode].icon} tone="accent" />;
}

function HoldHint({ isHolding }: { isHolding: boolean }): ReactNode {
  return (
    <AppText
      variant="detail"
      color={isHolding ? 'accentLight' : 'secondary'}
      weight={isHolding ? 'semibold' : 'regular'}
      maxFontSizeMultiplier={1.2}
      style={styles.hint}
    >
      {isHolding ? 'Keep holding…' : HOLD_HINT}
    </AppText>
  );
}

function getStatusText(door: Door, isPending: boolean, command: UnlockCommand | null): string {
  if (command) return command.alreadyUnlocked ? 'Already unlocked' : 'Open now';
  return isPending ? 'Unlocking…' : DOOR_MODES[door.persistentMode].label;
}

export function QuickUnlockRow({ door }: { door: Door }): ReactNode {
  const { unlock, isPending, confirmedCommand, endCountdown } = useQuickUnlock(door);
  const [isConfirming, setIsConfirming] = useState(false);
  const isNarrow = useIsNarrow();
  const isOpen = confirmedCommand !== null;
  const disabled = !door.online || isPending || isOpen;
  const statusText = getStatusText(door, isPending, confirmedCommand);
  const { isHolding, pressHandlers } = useHoldGesture({
    durationMs: HOLD_DURATION_MS,
    disabled,
    onComplete: unlock,
    onEarlyRelease: () => showInfoToast({ title: HOLD_HINT }),
  });

  const openConfirmation = (): void => setIsConfirming(!disabled);
  const closeConfirmation = (): void => setIsConfirming(false);
  const confirmUnlock = (): void => {
    closeConfirmation();
    void unlock();
  };

  const renderTrailing = (): ReactNode => {
    if (isOpen) {
      return <Countdown durationSec={confirmedCommand.durationSec} onEnd={endCountdown} />;
    }
    if (isPending) return <ActivityIndicator color={colors.accentLight} />;
    if (!door.online) return <Badge label="Offline" tone="neutral" />;
    return <HoldHint isHolding={isHolding} />;
  };

  return (
    <View style={isOpen && styles.open}>
      {isHolding && <HoldProgress durationMs={HOLD_DURATION_MS} />}
      <ListRow
        leading={<DoorTile door={door} isOpen={isOpen} />}
        title={door.name}
        titleColor={door.online ? 'text' : 'tertiary'}
        detail={statusText}
        detailColor={isOpen ? 'success' : 'secondary'}
        trailing={
          <View style={[styles.trailing, isNarrow && styles.narrowTrailing]}>
            {renderTrailing()}
          </View>
        }
        style={styles.row}
        pressedStyle={null}
        disabled={disabled}
        aria-label={`Unlock ${door.name}, ${door.online ? statusText : 'Offline'}`}
        aria-busy={isPending}
        // TalkBack's double tap sends the `activate` action; VoiceOver's sends onAccessibilityTap.
        accessibilityActions={ACCESSIBILITY_ACTIONS}
        onAccessibilityAction={openConfirmation}
        onAccessibilityTap={openConfirmation}
        {...pressHandlers}
      />
      {isConfirming && (
        <Sheet label={`Unlock ${door.name}`} onClose={closeConfirmation}>
          <ConfirmPrompt
            title={`Unlock ${door.name}?`}
            detail="It opens for 4 seconds, and its mode stays the same."
            confirmLabel="Unlock"
            cancelLabel="Cancel"
            onConfirm={confirmUnlock}
            onCancel={closeConfirmation}
          />
        </Sheet>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  // Six doors fit on Home's first screen.
  row: { minHeight: 54, paddingVertical: spacing.sm - 1 },
  open: { backgroundColor: getTint('success').backgroundColor },
  // One width for every state keeps the row's height, and so the other doors' positions, constant.
  trailing: { width: '30%', alignItems: 'flex-end' },
  narrowTrailing: { width: '25%' },
  hint: { textAlign: 'right' },
});

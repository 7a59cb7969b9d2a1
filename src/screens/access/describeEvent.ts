import type { AccessEvent, AccessResult } from '../../api/accessEvents';
import type { IconName } from '../../components/Icon';
import type { Tone } from '../../theme';
import { joinDetails } from '../../utils/text';
import { DOOR_MODES } from './doorModes';

interface EventDisplay {
  icon: IconName;
  tone: Tone;
  summary: string;
  note: string | null;
}

export const RESULTS: Record<AccessResult, { label: string; icon: IconName; tone: Tone }> = {
  granted: { label: 'Granted', icon: 'exit-to-app', tone: 'success' },
  denied: { label: 'Denied', icon: 'cancel', tone: 'danger' },
  failed: { label: 'Failed', icon: 'alert-outline', tone: 'warning' },
};

const UNLOCK_LABELS: Record<AccessResult, string> = {
  granted: 'Quick Unlock',
  denied: 'Unlock refused',
  failed: 'Unlock failed',
};

export function describeEvent({ kind, result, doorName, detail, mode }: AccessEvent): EventDisplay {
  const display = { ...RESULTS[result], note: detail };
  const isGranted = result === 'granted';
  switch (kind) {
    case 'member_entry':
      return { ...display, summary: joinDetails('Entered', doorName) };
    case 'denied':
      return { ...display, summary: joinDetails('Denied', detail), note: doorName };
    case 'quick_unlock':
      return {
        ...display,
        ...(isGranted && { icon: DOOR_MODES.unlocked.icon, tone: 'accent' }),
        summary: joinDetails(UNLOCK_LABELS[result], doorName),
      };
    case 'mode_change': {
      const modeLabel = mode ? DOOR_MODES[mode].label : 'another mode';
      return {
        ...display,
        ...(isGranted && { icon: 'swap-horizontal', tone: 'violet' }),
        summary: `${doorName} ${isGranted ? 'set' : 'not set'} to ${modeLabel}`,
      };
    }
  }
}

import type { DoorMode } from '../../api/doors';
import type { IconName } from '../../components/Icon';
import type { Tone } from '../../theme';

interface ModeDisplay {
  label: string;
  icon: IconName;
  tone: Tone;
  summary: string;
  /** What the confirmation says will happen. */
  consequence: string;
}

export const DOOR_MODES: Record<DoorMode, ModeDisplay> = {
  locked: {
    label: 'Locked',
    icon: 'lock-outline',
    tone: 'info',
    summary: 'Opens with a valid badge',
    consequence: 'It locks now and stays locked. Valid badges and Quick Unlock still open it.',
  },
  unlocked: {
    label: 'Unlocked',
    icon: 'lock-open-variant-outline',
    tone: 'warning',
    summary: 'Open to everyone',
    consequence: 'Anyone can walk in without a badge until someone changes the mode again.',
  },
  scheduled: {
    label: 'Scheduled',
    icon: 'clock-outline',
    tone: 'violet',
    summary: 'Follows the door’s own schedule',
    consequence: 'It locks and unlocks on its own schedule, so it may unlock right away.',
  },
};

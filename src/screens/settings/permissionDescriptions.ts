import type { Permission } from '../../api/types';
import type { IconName } from '../../components/Icon';
import type { Tone } from '../../theme';

interface PermissionDescription {
  title: string;
  detail: string;
  icon: IconName;
  tone: Tone;
}

/** In display order. The titles match the checkboxes of the admin console. */
export const PERMISSION_DESCRIPTIONS: Record<Permission, PermissionDescription> = {
  'schedule.view': {
    title: 'See the schedule',
    detail: 'Classes, appointments and rosters',
    icon: 'calendar-blank-outline',
    tone: 'info',
  },
  'bookings.view': {
    title: 'See bookings',
    detail: 'Services and facilities',
    icon: 'bookmark-check-outline',
    tone: 'info',
  },
  'attendance.write': {
    title: 'Check people in',
    detail: 'To classes and bookings',
    icon: 'account-check-outline',
    tone: 'info',
  },
  'tours.view': {
    title: 'See tours',
    detail: 'Prospects and follow-ups',
    icon: 'walk',
    tone: 'accent',
  },
  'tours.manage': {
    title: 'Book and run tours',
    detail: 'Arrivals, no-shows and outcomes',
    icon: 'clipboard-check-outline',
    tone: 'accent',
  },
  'members.view': {
    title: 'Look up members',
    detail: 'Profiles, check-ins and notes',
    icon: 'account-group-outline',
    tone: 'violet',
  },
  'notes.write': {
    title: 'Write member notes',
    detail: 'Edit your own for 24 hours',
    icon: 'note-edit-outline',
    tone: 'violet',
  },
  'account.resend_agreement': {
    title: 'Resend agreements',
    detail: 'Email members their plan’s PDF',
    icon: 'file-send-outline',
    tone: 'violet',
  },
  'account.freeze': {
    title: 'Freeze and unfreeze',
    detail: 'Pause a membership',
    icon: 'snowflake',
    tone: 'violet',
  },
  'account.cancel': {
    title: 'Cancel memberships',
    detail: 'With their future bookings',
    icon: 'account-cancel-outline',
    tone: 'violet',
  },
  'account.waive': {
    title: 'Waive fees',
    detail: 'Up to the balance due',
    icon: 'cash-refund',
    tone: 'violet',
  },
  'access.view': {
    title: 'See door activity',
    detail: 'The last 24 hours',
    icon: 'door',
    tone: 'success',
  },
  'doors.unlock': {
    title: 'Use Quick Unlock',
    detail: 'Open a door for 4 seconds',
    icon: 'lock-open-variant-outline',
    tone: 'success',
  },
  'doors.mode': {
    title: 'Change door modes',
    detail: 'Locked, unlocked or scheduled',
    icon: 'tune-variant',
    tone: 'success',
  },
};

/** What the manager and operator roles add to a permission. */
export const MANAGER_DETAILS: Partial<Record<Permission, string>> = {
  'tours.view': 'Prospects, follow-ups and results',
  'tours.manage': 'Record outcomes and undo any change',
  'notes.write': 'Edit your own, and delete anyone’s',
  'access.view': 'The full history',
};

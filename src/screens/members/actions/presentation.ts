/** The words and icons of each account action. */
import type {
  AccountAction,
  AccountActionType,
  AccountActionValues,
} from '../../../api/accountActions';
import type { MemberProfile } from '../../../api/members';
import type { Schemas } from '../../../api/types';
import type { IconName } from '../../../components/Icon';
import type { Tone } from '../../../theme';
import { formatMoney } from '../../../utils/money';

interface ActionPresentation {
  icon: IconName;
  tone: Tone;
  title: string;
  summary: string;
  reviewLabel: string;
  doneTitle: string;
}

interface Confirmation {
  title: string;
  detail: string;
  confirmLabel: string;
}

export const ACTION_PRESENTATIONS: Record<AccountActionType, ActionPresentation> = {
  freeze: {
    icon: 'snowflake',
    tone: 'info',
    title: 'Freeze membership',
    summary: 'Pause it until it is unfrozen',
    reviewLabel: 'Review freeze',
    doneTitle: 'Membership frozen',
  },
  unfreeze: {
    icon: 'snowflake-melt',
    tone: 'success',
    title: 'Unfreeze membership',
    summary: 'Make it active again',
    reviewLabel: 'Review unfreeze',
    doneTitle: 'Membership unfrozen',
  },
  waive_fee: {
    icon: 'cash-refund',
    tone: 'warning',
    title: 'Waive a fee',
    summary: 'Reduce the balance due',
    reviewLabel: 'Review waiver',
    doneTitle: 'Fee waived',
  },
  resend_agreement: {
    icon: 'file-send-outline',
    tone: 'violet',
    title: 'Resend agreement',
    summary: 'Email the plan’s PDF',
    reviewLabel: 'Review email',
    doneTitle: 'Agreement sent',
  },
  cancel: {
    icon: 'account-cancel-outline',
    tone: 'danger',
    title: 'Cancel membership',
    summary: 'End it, with its future bookings',
    reviewLabel: 'Review cancellation',
    doneTitle: 'Membership cancelled',
  },
};

export const FAILURE_TEXTS: Record<Schemas['AccountActionFailure'], string> = {
  member_not_active: 'Only an active membership can be frozen.',
  member_not_frozen: 'The membership was not frozen.',
  member_already_cancelled: 'The membership was already cancelled.',
  no_email_address: 'The member has no email address. An administrator can add one.',
  no_agreement_pdf: 'The member’s plan has no agreement PDF. An administrator can add one.',
  delivery_failed: 'The email could not be delivered. Check the member’s address.',
};

const BADGE_WARNING = 'Door badges are not changed, so block theirs in the door system if needed.';

export function getActionTitle(action: AccountAction, currency: string): string {
  const { title, doneTitle } = ACTION_PRESENTATIONS[action.type];
  if (action.status !== 'done') return title;
  return action.amountCents ? `${formatMoney(action.amountCents, currency)} waived` : doneTitle;
}

/** Says what the action will do to this member. */
export function describeConfirmation(
  { type, amountCents }: AccountActionValues,
  { name, email, planName, balanceDueCents, currency }: MemberProfile,
): Confirmation {
  const balance = formatMoney(balanceDueCents, currency);
  switch (type) {
    case 'freeze':
      return {
        title: 'Freeze this membership?',
        detail: `${name} will show as frozen until someone unfreezes the membership. Their bookings stay. ${BADGE_WARNING}`,
        confirmLabel: 'Freeze membership',
      };
    case 'unfreeze':
      return {
        title: 'Unfreeze this membership?',
        detail: `${name} will be an active member again.`,
        confirmLabel: 'Unfreeze membership',
      };
    case 'waive_fee': {
      const waivedCents = amountCents ?? 0;
      const amount = formatMoney(waivedCents, currency);
      const remainder = formatMoney(Math.max(balanceDueCents - waivedCents, 0), currency);
      return {
        title: `Waive ${amount}?`,
        detail: `${name} will owe ${remainder} instead of ${balance}. This can’t be undone in the app.`,
        confirmLabel: `Waive ${amount}`,
      };
    }
    case 'resend_agreement':
      return {
        title: 'Send the agreement?',
        detail: `The ${planName ?? 'membership'} agreement will be emailed to ${email || name} as a PDF.`,
        confirmLabel: 'Send agreement',
      };
    case 'cancel': {
      const balanceText = balanceDueCents > 0 ? `The balance of ${balance} stays due. ` : '';
      return {
        title: 'Cancel this membership?',
        detail: `${name} will stop being a member, and their future bookings and class places will be cancelled. ${balanceText}${BADGE_WARNING}`,
        confirmLabel: 'Continue',
      };
    }
  }
}

import { type ReactNode, useState } from 'react';
import { StyleSheet } from 'react-native';

import type { AccountActionType, AccountActionValues } from '../../../api/accountActions';
import type { MemberProfile } from '../../../api/members';
import { AppText } from '../../../components/AppText';
import { Button } from '../../../components/Button';
import { IconButton } from '../../../components/IconButton';
import { SheetHeader } from '../../../components/SheetHeader';
import { TextField } from '../../../components/TextField';
import { TextLink } from '../../../components/TextLink';
import { fonts, spacing, typography } from '../../../theme';
import { formatAmount, formatMoney, getCurrencySymbol, parseCents } from '../../../utils/money';
import { countCharacters } from '../../../utils/text';
import { ActionIcon } from './ActionIcon';
import { ACTION_PRESENTATIONS } from './presentation';

const MIN_REASON_LENGTH = 5;
const MAX_REASON_LENGTH = 500;

export interface ActionDraft {
  amount: string;
  reason: string;
}

function findReasonError(reason: string): string | null {
  const length = countCharacters(reason);
  if (length < MIN_REASON_LENGTH) return `Enter at least ${MIN_REASON_LENGTH} characters.`;
  return length > MAX_REASON_LENGTH ? `Enter at most ${MAX_REASON_LENGTH} characters.` : null;
}

function findAmountError(cents: number | null, member: MemberProfile): string | null {
  if (cents === null) return 'Enter an amount, such as 19.99.';
  if (cents === 0) return 'Enter an amount above zero.';
  return cents > member.balanceDueCents
    ? `Enter ${formatMoney(member.balanceDueCents, member.currency)} or less.`
    : null;
}

interface ActionFormProps {
  type: AccountActionType;
  member: MemberProfile;
  draft: ActionDraft;
  onBack?: () => void;
  onChange: (draft: ActionDraft) => void;
  onSubmit: (values: AccountActionValues) => void;
}

export function ActionForm({
  type,
  member,
  draft,
  onBack,
  onChange,
  onSubmit,
}: ActionFormProps): ReactNode {
  const [wasSubmitted, setWasSubmitted] = useState(false);
  const { title, reviewLabel } = ACTION_PRESENTATIONS[type];
  const isWaiver = type === 'waive_fee';
  const balance = formatMoney(member.balanceDueCents, member.currency);

  const reason = draft.reason.trim();
  const amountCents = isWaiver ? parseCents(draft.amount) : undefined;
  const reasonError = findReasonError(reason);
  const amountError = amountCents === undefined ? null : findAmountError(amountCents, member);
  // Text without a nonzero digit, such as "0.", may be the start of a valid amount.
  const visibleAmountError = wasSubmitted || /[1-9]/.test(draft.amount) ? amountError : null;

  const submitForm = (): void => {
    setWasSubmitted(true);
    if (!reasonError && !amountError) onSubmit({ type, reason, amountCents });
  };

  return (
    <>
      <SheetHeader
        leading={<ActionIcon type={type} />}
        title={title}
        subtitle={isWaiver ? `${member.name} owes ${balance}` : member.name}
        trailing={
          onBack && <IconButton icon="close" label="Back to account actions" onPress={onBack} />
        }
      />
      {isWaiver && (
        <TextField
          label="Amount"
          inputMode="decimal"
          placeholder="0.00"
          value={draft.amount}
          onChangeText={(amount) => onChange({ ...draft, amount })}
          error={visibleAmountError}
          style={styles.amount}
          leading={
            <AppText variant="heading" color="secondary" style={styles.currency}>
              {getCurrencySymbol(member.currency)}
            </AppText>
          }
          trailing={
            <TextLink
              label="Full balance"
              onPress={() => onChange({ ...draft, amount: formatAmount(member.balanceDueCents) })}
              style={styles.fullBalance}
            />
          }
        />
      )}
      <TextField
        multiline
        label="Reason"
        placeholder="Shown in the account history"
        value={draft.reason}
        onChangeText={(text) => onChange({ ...draft, reason: text })}
        error={wasSubmitted ? reasonError : null}
      />
      <Button label={reviewLabel} disabled={visibleAmountError !== null} onPress={submitForm} />
    </>
  );
}

const styles = StyleSheet.create({
  amount: { fontFamily: fonts.bold, fontSize: typography.heading.fontSize },
  currency: { marginRight: -spacing.sm },
  fullBalance: { paddingRight: spacing.rowPadding },
});

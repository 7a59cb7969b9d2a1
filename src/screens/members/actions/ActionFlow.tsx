import { type ReactNode, useState } from 'react';
import { Keyboard } from 'react-native';

import {
  type AccountAction,
  type AccountActionType,
  type AccountActionValues,
  useCreateAccountAction,
} from '../../../api/accountActions';
import { describeError, type Message } from '../../../api/errorMessages';
import type { ApiError } from '../../../api/errors';
import type { MemberProfile } from '../../../api/members';
import { AppText } from '../../../components/AppText';
import { Card } from '../../../components/Card';
import { ConfirmPrompt } from '../../../components/ConfirmPrompt';
import { useDiscardGuard } from '../../../components/Sheet';
import { FieldLabel } from '../../../components/TextField';
import { showSuccessToast } from '../../../components/toast';
import { type ActionDraft, ActionForm } from './ActionForm';
import { ActionIcon } from './ActionIcon';
import { ActionResult } from './ActionResult';
import { FinalCancelPrompt } from './FinalCancelPrompt';
import { describeConfirmation, getActionTitle } from './presentation';

type Step =
  | { name: 'form' }
  | { name: 'confirmation' | 'finalConfirmation'; values: AccountActionValues }
  | { name: 'result'; reply: AccountAction };

function describeActionError(error: ApiError): Message {
  return error.fieldErrors.amountCents
    ? { title: 'The balance has changed', detail: 'Nothing was waived. Check the amount.' }
    : describeError(error);
}

interface ActionFlowProps {
  type: AccountActionType;
  member: MemberProfile;
  onBack: () => void;
  onClose: () => void;
}

/** The steps of one action: its form, its confirmations and, unless it is done at once, its result. */
export function ActionFlow({ type, member, onBack, onClose }: ActionFlowProps): ReactNode {
  const [step, setStep] = useState<Step>({ name: 'form' });
  const [draft, setDraft] = useState<ActionDraft>({ amount: '', reason: '' });
  const createAction = useCreateAccountAction(member.id);
  const hasDraft = draft.reason.trim() !== '';
  useDiscardGuard(step.name !== 'result' && hasDraft);

  const sendAction = async (values: AccountActionValues): Promise<void> => {
    const result = await createAction.run(values, { describe: describeActionError });
    if (!result.ok) {
      if (result.error?.isRefusal) setStep({ name: 'form' });
    } else if (result.data.status === 'done') {
      onClose();
      showSuccessToast({ title: getActionTitle(result.data, member.currency) });
    } else {
      setStep({ name: 'result', reply: result.data });
    }
  };

  if (step.name === 'result') {
    return <ActionResult reply={step.reply} member={member} onClose={onClose} />;
  }
  if (step.name === 'form') {
    return (
      <ActionForm
        type={type}
        member={member}
        draft={draft}
        onBack={hasDraft ? undefined : onBack}
        onChange={setDraft}
        onSubmit={(values) => {
          Keyboard.dismiss();
          setStep({ name: 'confirmation', values });
        }}
      />
    );
  }
  if (step.name === 'finalConfirmation') {
    return (
      <FinalCancelPrompt
        memberName={member.name}
        loading={createAction.isPending}
        onConfirm={() => sendAction(step.values)}
        onBack={() => setStep({ name: 'form' })}
      />
    );
  }
  return (
    <ConfirmPrompt
      {...describeConfirmation(step.values, member)}
      leading={<ActionIcon type={type} />}
      destructive={type === 'cancel'}
      loading={createAction.isPending}
      onConfirm={() =>
        type === 'cancel'
          ? setStep({ ...step, name: 'finalConfirmation' })
          : sendAction(step.values)
      }
      onCancel={() => setStep({ name: 'form' })}
    >
      <Card>
        <FieldLabel>Reason</FieldLabel>
        <AppText>{step.values.reason}</AppText>
      </Card>
    </ConfirmPrompt>
  );
}

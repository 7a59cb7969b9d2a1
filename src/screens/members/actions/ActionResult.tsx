import type { ReactNode } from 'react';

import type { AccountAction } from '../../../api/accountActions';
import type { MemberProfile } from '../../../api/members';
import { Button } from '../../../components/Button';
import { Notice } from '../../../components/Notice';
import { SheetHeader } from '../../../components/SheetHeader';
import { ActionIcon } from './ActionIcon';
import { ACTION_PRESENTATIONS, FAILURE_TEXTS, getActionTitle } from './presentation';

interface ActionResultProps {
  /** The reply to the request. The profile's copy replaces it, since that one updates live. */
  reply: AccountAction;
  member: MemberProfile;
  onClose: () => void;
}

export function ActionResult({ reply, member, onClose }: ActionResultProps): ReactNode {
  const action = member.accountActions.find(({ id }) => id === reply.id) ?? reply;
  return (
    <>
      <SheetHeader
        leading={<ActionIcon type={action.type} />}
        title={ACTION_PRESENTATIONS[action.type].title}
        subtitle={member.name}
      />
      {action.status === 'pending' && (
        <Notice
          tone="info"
          icon="clock-outline"
          title="Sending…"
          detail="You can close this. The account history will show the result."
        />
      )}
      {action.status === 'done' && (
        <Notice
          tone="success"
          icon="check-circle-outline"
          title={getActionTitle(action, member.currency)}
          detail={member.email}
        />
      )}
      {action.failureReason && (
        <Notice
          tone="danger"
          icon="alert-circle-outline"
          title="This didn’t go through"
          detail={FAILURE_TEXTS[action.failureReason]}
        />
      )}
      <Button variant="secondary" label="Back to profile" onPress={onClose} />
    </>
  );
}

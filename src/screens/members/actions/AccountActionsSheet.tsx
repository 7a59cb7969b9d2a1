import { type ReactNode, useState } from 'react';

import type { AccountActionType } from '../../../api/accountActions';
import type { MemberProfile } from '../../../api/members';
import { RowGroup } from '../../../components/Card';
import { ListRow } from '../../../components/ListRow';
import { SheetHeader } from '../../../components/SheetHeader';
import { QuerySheet } from '../../common/QuerySheet';
import { ActionFlow } from './ActionFlow';
import { ActionIcon } from './ActionIcon';
import { ACTION_PRESENTATIONS } from './presentation';

interface AccountActionsSheetProps {
  member: MemberProfile;
  onClose: () => void;
}

export function AccountActionsSheet({ member, onClose }: AccountActionsSheetProps): ReactNode {
  const [selectedType, setSelectedType] = useState<AccountActionType | null>(null);
  return (
    <QuerySheet label="Account actions" onClose={onClose}>
      {selectedType ? (
        <ActionFlow
          type={selectedType}
          member={member}
          onBack={() => setSelectedType(null)}
          onClose={onClose}
        />
      ) : (
        <>
          <SheetHeader title="Account actions" subtitle={member.name} />
          <RowGroup>
            {member.allowedActions.map((type) => (
              <ListRow
                key={type}
                leading={<ActionIcon type={type} />}
                title={ACTION_PRESENTATIONS[type].title}
                detail={ACTION_PRESENTATIONS[type].summary}
                onPress={() => setSelectedType(type)}
              />
            ))}
          </RowGroup>
        </>
      )}
    </QuerySheet>
  );
}

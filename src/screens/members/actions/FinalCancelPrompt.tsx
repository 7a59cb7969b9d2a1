import type { ReactNode } from 'react';

import { AppText } from '../../../components/AppText';
import { Button } from '../../../components/Button';
import { SheetHeader } from '../../../components/SheetHeader';
import { ActionIcon } from './ActionIcon';

interface FinalCancelPromptProps {
  memberName: string;
  loading: boolean;
  onConfirm: () => void;
  onBack: () => void;
}

/** The buttons are in the reverse order of the first prompt's, so a double tap cannot pass both. */
export function FinalCancelPrompt({
  memberName,
  loading,
  onConfirm,
  onBack,
}: FinalCancelPromptProps): ReactNode {
  return (
    <>
      <SheetHeader leading={<ActionIcon type="cancel" />} title="Are you sure?" />
      <AppText color="secondary">
        Only an administrator can make {memberName} a member again, and the bookings won’t come
        back.
      </AppText>
      <Button variant="secondary" label="No, go back" disabled={loading} onPress={onBack} />
      <Button
        destructive
        variant="plain"
        label="Yes, cancel membership"
        loading={loading}
        onPress={onConfirm}
      />
    </>
  );
}

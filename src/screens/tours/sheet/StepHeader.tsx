import type { ReactNode } from 'react';

import { IconButton } from '../../../components/IconButton';
import { useDiscardGuard } from '../../../components/Sheet';
import { SheetHeader } from '../../../components/SheetHeader';

interface StepHeaderProps {
  title: string;
  subtitle?: string;
  leading?: ReactNode;
  /** Typed text can then be left only through the sheet's discard prompt. */
  hasDraft?: boolean;
  onBack?: () => void;
}

export function StepHeader({
  hasDraft = false,
  onBack,
  ...headerProps
}: StepHeaderProps): ReactNode {
  useDiscardGuard(hasDraft);
  return (
    <SheetHeader
      {...headerProps}
      trailing={
        onBack && !hasDraft && <IconButton icon="close" label="Back to the tour" onPress={onBack} />
      }
    />
  );
}

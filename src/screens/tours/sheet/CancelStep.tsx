import type { ReactNode } from 'react';

import { ConfirmPrompt } from '../../../components/ConfirmPrompt';
import { useTourChanges } from '../useTourChanges';
import type { StepProps } from './steps';

export function CancelStep({ tour, onBack, onDone }: StepProps): ReactNode {
  const { changeStatus, isPending } = useTourChanges(tour);

  const cancelTour = async (): Promise<void> => {
    if ((await changeStatus('cancelled')) !== 'failed') onDone();
  };

  return (
    <ConfirmPrompt
      destructive
      title="Cancel this tour?"
      detail={`${tour.prospectName} won’t be notified. The tour stays in the list as cancelled, and isn’t counted in the results.`}
      confirmLabel="Cancel tour"
      cancelLabel="Keep tour"
      loading={isPending}
      onConfirm={cancelTour}
      onCancel={onBack ?? onDone}
    />
  );
}

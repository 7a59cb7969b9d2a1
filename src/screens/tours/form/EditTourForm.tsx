import { type ReactNode, useState } from 'react';

import { useStaff } from '../../../api/staffContext';
import { Button } from '../../../components/Button';
import { StepHeader } from '../sheet/StepHeader';
import type { StepProps } from '../sheet/steps';
import { useTourChanges } from '../useTourChanges';
import { createDraft, getChanges, hasTypedText, validateDraft } from './tourDraft';
import { TourFields } from './TourFields';

export function EditTourForm({ tour, onBack, onDone }: StepProps): ReactNode {
  const { club } = useStaff();
  const { saveChange, isPending } = useTourChanges(tour);
  const initialDraft = createDraft(tour, club.timezone);
  const [draft, setDraft] = useState(initialDraft);
  const [isSubmitted, setIsSubmitted] = useState(false);
  const errors = validateDraft(draft);

  const saveDraft = async (): Promise<void> => {
    setIsSubmitted(true);
    if (errors) return;
    if ((await saveChange(getChanges(draft, initialDraft, club.timezone))) === 'saved') onDone();
  };

  return (
    <>
      <StepHeader title="Edit tour" hasDraft={hasTypedText(draft, initialDraft)} onBack={onBack} />
      <TourFields
        showSource
        showStart={tour.allowedActions.includes('reschedule')}
        tourId={tour.id}
        draft={draft}
        errors={isSubmitted ? errors : null}
        onChange={setDraft}
      />
      <Button label="Save changes" loading={isPending} onPress={saveDraft} />
    </>
  );
}

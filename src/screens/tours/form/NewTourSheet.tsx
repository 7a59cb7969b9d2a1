import { type ReactNode, useState } from 'react';

import { useStaff } from '../../../api/staffContext';
import { type Tour, useCreateTour } from '../../../api/tours';
import { Button } from '../../../components/Button';
import { isNoteTooLong, NoteField } from '../../../components/NoteField';
import { SegmentedControl } from '../../../components/SegmentedControl';
import { Sheet } from '../../../components/Sheet';
import { showSuccessToast } from '../../../components/toast';
import { useToday } from '../../../hooks/useClubClock';
import { addDays, formatTime } from '../../../utils/clubTime';
import { formatInlineDay } from '../labels';
import { StepHeader } from '../sheet/StepHeader';
import {
  convertToBooking,
  createDraft,
  describeTourError,
  getDefaultStart,
  hasTypedText,
  type TourDraft,
  validateDraft,
} from './tourDraft';
import { TourFields } from './TourFields';

const KINDS = [
  { value: true, label: 'Walk-in' },
  { value: false, label: 'Book ahead' },
];

interface NewTourFormProps {
  /** The date to book on. The default is tomorrow. */
  date?: string;
  /** The no-show or cancelled tour whose prospect is booked again. */
  previousTour?: Tour;
  onBack?: () => void;
  onCreated: (tour: Tour) => void;
}

export function NewTourForm({
  date,
  previousTour,
  onBack,
  onCreated,
}: NewTourFormProps): ReactNode {
  const { user, club } = useStaff();
  const today = useToday();
  const create = useCreateTour();
  const [initialDraft] = useState<TourDraft>(() => ({
    ...(previousTour
      ? createDraft(previousTour, club.timezone)
      : { name: '', phone: '', assignee: user, source: null }),
    start: getDefaultStart(date ?? addDays(today, 1), Date.now(), club.timezone),
  }));
  const [draft, setDraft] = useState(initialDraft);
  const [note, setNote] = useState('');
  const [isWalkIn, setIsWalkIn] = useState(date !== undefined && date <= today);
  const [isSubmitted, setIsSubmitted] = useState(false);
  const errors = validateDraft(draft);

  const createTour = async (): Promise<void> => {
    setIsSubmitted(true);
    if (errors || isNoteTooLong(note)) return;
    const booking = { ...convertToBooking(draft, club.timezone), note: note.trim() || undefined };
    const result = await create.run(
      isWalkIn ? { ...booking, startsAt: undefined, source: undefined } : booking,
      { describe: describeTourError },
    );
    if (!result.ok) return;
    const { prospectName, startsAt } = result.data;
    const day = formatInlineDay(draft.start.date, today);
    const time = formatTime(startsAt, club.timezone);
    const summary = isWalkIn ? 'added as a walk-in' : `booked for ${day} at ${time}`;
    showSuccessToast({ title: `${prospectName} ${summary}` });
    onCreated(result.data);
  };

  return (
    <>
      <StepHeader
        title={previousTour ? 'Book again' : 'New tour'}
        hasDraft={hasTypedText(draft, initialDraft) || note !== ''}
        onBack={onBack}
      />
      <SegmentedControl options={KINDS} value={isWalkIn} onChange={setIsWalkIn} />
      <TourFields
        draft={draft}
        errors={isSubmitted ? errors : null}
        autoFocus={!previousTour}
        showStart={!isWalkIn}
        showSource={!isWalkIn}
        onChange={setDraft}
        onSubmit={isWalkIn ? createTour : undefined}
      />
      {(!isWalkIn || note !== '') && <NoteField optional value={note} onChangeText={setNote} />}
      <Button
        label={isWalkIn ? 'Add walk-in' : 'Book tour'}
        loading={create.isPending}
        onPress={createTour}
      />
    </>
  );
}

export function NewTourSheet({
  onClose,
  ...formProps
}: NewTourFormProps & { onClose: () => void }): ReactNode {
  return (
    <Sheet label="New tour" onClose={onClose}>
      <NewTourForm {...formProps} />
    </Sheet>
  );
}

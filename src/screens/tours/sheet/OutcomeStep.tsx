import { type ReactNode, useState } from 'react';

import { useStaff } from '../../../api/staffContext';
import type { TourChange, TourOutcome } from '../../../api/tours';
import { Button } from '../../../components/Button';
import type { IconName } from '../../../components/Icon';
import { IconTile } from '../../../components/IconTile';
import { isNoteTooLong, NoteField } from '../../../components/NoteField';
import { OptionList } from '../../../components/OptionList';
import { showSuccessToast } from '../../../components/toast';
import { useToday } from '../../../hooks/useClubClock';
import type { Tone } from '../../../theme';
import { addDays, formatDayAndTime } from '../../../utils/clubTime';
import { joinDetails } from '../../../utils/text';
import { describeFollowUp, OUTCOME_LABELS } from '../labels';
import { useTourChanges } from '../useTourChanges';
import { FollowUpDatePicker } from './FollowUpDatePicker';
import { StepHeader } from './StepHeader';
import type { StepProps } from './steps';

const DEFAULT_FOLLOW_UP_DAYS = 3;

function createOption(value: TourOutcome, detail: string, icon: IconName, tone: Tone) {
  return {
    value,
    title: OUTCOME_LABELS[value],
    detail,
    leading: <IconTile icon={icon} tone={tone} />,
  };
}

const OPTIONS = [
  createOption('joined', 'Signed up', 'party-popper', 'success'),
  createOption('undecided', 'Set a day to follow up', 'clock-outline', 'warning'),
  createOption('declined', 'No follow-up', 'close', 'neutral'),
];

/** Completes a tour, or changes the outcome or follow-up date of a completed one. */
export function OutcomeStep({ tour, onBack, onDone }: StepProps): ReactNode {
  const { club } = useStaff();
  const today = useToday();
  const { changeStatus, saveChange, isPending } = useTourChanges(tour);
  const [outcome, setOutcome] = useState(tour.outcome);
  const [followUpDate, setFollowUpDate] = useState(
    tour.followUpDate && tour.followUpDate > today
      ? tour.followUpDate
      : addDays(today, DEFAULT_FOLLOW_UP_DAYS),
  );
  const [note, setNote] = useState('');
  const isCompleted = tour.status === 'completed';

  const change: TourChange = {
    outcome: outcome ?? undefined,
    followUpDate: outcome === 'undecided' ? followUpDate : undefined,
    note: note.trim() || undefined,
  };
  const completeTour = async (): Promise<void> => {
    if ((await changeStatus('completed', change)) !== 'failed') onDone();
  };
  const saveOutcome = async (): Promise<void> => {
    const result = await saveChange({ ...change, expectedOutcome: tour.outcome });
    if (result === 'saved' && outcome) {
      const summary =
        outcome === 'undecided'
          ? describeFollowUp(followUpDate, today).text
          : OUTCOME_LABELS[outcome];
      showSuccessToast({ title: joinDetails(tour.prospectName, summary) });
    }
    if (result !== 'failed') onDone();
  };

  return (
    <>
      <StepHeader
        title={tour.outcome ? 'Where do they stand?' : 'How did it go?'}
        subtitle={joinDetails(
          tour.prospectName,
          formatDayAndTime(tour.startsAt, club.timezone, today),
        )}
        hasDraft={Boolean(change.note)}
        onBack={onBack}
      />
      <OptionList options={OPTIONS} value={outcome} onSelect={setOutcome} />
      {outcome === 'undecided' && (
        <FollowUpDatePicker date={followUpDate} today={today} onSelect={setFollowUpDate} />
      )}
      <NoteField optional value={note} onChangeText={setNote} />
      <Button
        label={isCompleted ? 'Save' : 'Complete tour'}
        disabled={isNoteTooLong(note) || (isCompleted && !outcome)}
        loading={isPending}
        onPress={isCompleted ? saveOutcome : completeTour}
      />
    </>
  );
}

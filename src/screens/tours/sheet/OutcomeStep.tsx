import { type ReactNode, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { useStaff } from '../../../api/staffContext';
import type { TourChange, TourOutcome } from '../../../api/tours';
import { Button } from '../../../components/Button';
import type { IconName } from '../../../components/Icon';
import { IconTile } from '../../../components/IconTile';
import { isNoteTooLong, NoteField } from '../../../components/NoteField';
import { OptionRow } from '../../../components/OptionRow';
import { showSuccessToast } from '../../../components/toast';
import { useToday } from '../../../hooks/useClubClock';
import { spacing, type Tone } from '../../../theme';
import { addDays, formatDayAndTime } from '../../../utils/clubTime';
import { joinDetails } from '../../../utils/text';
import { describeFollowUp, OUTCOME_LABELS } from '../labels';
import { useTourChanges } from '../useTourChanges';
import { FollowUpDatePicker } from './FollowUpDatePicker';
import { StepHeader } from './StepHeader';
import type { StepProps } from './steps';

const DEFAULT_FOLLOW_UP_DAYS = 3;
const OPTIONS: { value: TourOutcome; detail: string; icon: IconName; tone: Tone }[] = [
  { value: 'joined', detail: 'Signed up', icon: 'party-popper', tone: 'success' },
  { value: 'undecided', detail: 'Set a day to follow up', icon: 'clock-outline', tone: 'warning' },
  { value: 'declined', detail: 'No follow-up', icon: 'close', tone: 'neutral' },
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
      <View role="radiogroup" aria-label="Outcome" style={styles.options}>
        {OPTIONS.map(({ value, detail, icon, tone }) => (
          <OptionRow
            key={value}
            title={OUTCOME_LABELS[value]}
            detail={detail}
            leading={<IconTile icon={icon} tone={tone} />}
            selected={value === outcome}
            onPress={() => setOutcome(value)}
          />
        ))}
      </View>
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

const styles = StyleSheet.create({ options: { gap: spacing.sm } });

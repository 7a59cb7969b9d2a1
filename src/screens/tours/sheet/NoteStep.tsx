import { type ReactNode, useState } from 'react';

import { Button } from '../../../components/Button';
import { IconTile } from '../../../components/IconTile';
import { isNoteTooLong, NoteField } from '../../../components/NoteField';
import { useTourChanges } from '../useTourChanges';
import { StepHeader } from './StepHeader';
import type { StepProps } from './steps';

export function NoteStep({ tour, onBack, onDone }: StepProps): ReactNode {
  const [note, setNote] = useState('');
  const { saveChange, isPending } = useTourChanges(tour);
  const hasNote = note.trim() !== '';

  const saveNote = async (): Promise<void> => {
    if ((await saveChange({ note: note.trim() })) !== 'failed') onDone();
  };

  return (
    <>
      <StepHeader
        leading={<IconTile icon="note-plus-outline" tone="accent" />}
        title="New note"
        subtitle={tour.prospectName}
        hasDraft={hasNote}
        onBack={onBack}
      />
      <NoteField autoFocus hideLabel value={note} onChangeText={setNote} />
      <Button
        label="Save note"
        disabled={!hasNote || isNoteTooLong(note)}
        loading={isPending}
        onPress={saveNote}
      />
    </>
  );
}

import { type ReactNode, useState } from 'react';

import { type MemberNote, useDeleteNote, useUpdateNote } from '../../../api/memberNotes';
import { AppText } from '../../../components/AppText';
import { RowGroup } from '../../../components/Card';
import { ConfirmPrompt } from '../../../components/ConfirmPrompt';
import { IconTile } from '../../../components/IconTile';
import { ListRow } from '../../../components/ListRow';
import { Sheet } from '../../../components/Sheet';
import { SheetHeader } from '../../../components/SheetHeader';
import { showSuccessToast } from '../../../components/toast';
import { NoteForm } from './NoteForm';

const editIcon = <IconTile icon="pencil-outline" tone="accent" />;
const deleteIcon = <IconTile icon="trash-can-outline" tone="danger" />;

interface NoteOptionsSheetProps {
  note: MemberNote;
  onClose: () => void;
}

export function NoteOptionsSheet({ note, onClose }: NoteOptionsSheetProps): ReactNode {
  const [step, setStep] = useState<'options' | 'edit' | 'delete'>('options');
  const updateNote = useUpdateNote(note.id);
  const deleteNote = useDeleteNote(note.id);

  const confirmDeletion = async (): Promise<void> => {
    const result = await deleteNote.run();
    if (result.ok || result.error?.isRefusal) onClose();
    if (result.ok) showSuccessToast({ title: 'Note deleted' });
  };

  return (
    <Sheet label="Note options" onClose={onClose}>
      {step === 'options' && (
        <>
          <SheetHeader title={`Note by ${note.authorName}`} />
          <AppText color="secondary" numberOfLines={3}>
            {note.body}
          </AppText>
          <RowGroup>
            {note.canEdit && (
              <ListRow leading={editIcon} title="Edit note" onPress={() => setStep('edit')} />
            )}
            {note.canDelete && (
              <ListRow leading={deleteIcon} title="Delete note" onPress={() => setStep('delete')} />
            )}
          </RowGroup>
        </>
      )}
      {step === 'edit' && (
        <>
          <SheetHeader
            leading={editIcon}
            title="Edit note"
            subtitle="It will be marked as edited"
          />
          <NoteForm initialValues={note} write={updateNote} onSaved={onClose} />
        </>
      )}
      {step === 'delete' && (
        <ConfirmPrompt
          destructive
          leading={deleteIcon}
          title="Delete this note?"
          detail="It will leave the profile for everyone. The audit log keeps a copy."
          confirmLabel="Delete note"
          loading={deleteNote.isPending}
          onConfirm={confirmDeletion}
          onCancel={() => setStep('options')}
        />
      )}
    </Sheet>
  );
}

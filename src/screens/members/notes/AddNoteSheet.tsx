import type { ReactNode } from 'react';

import { useCreateNote } from '../../../api/memberNotes';
import type { MemberProfile } from '../../../api/members';
import { IconTile } from '../../../components/IconTile';
import { Sheet } from '../../../components/Sheet';
import { SheetHeader } from '../../../components/SheetHeader';
import { NoteForm } from './NoteForm';

interface AddNoteSheetProps {
  member: MemberProfile;
  onClose: () => void;
}

export function AddNoteSheet({ member, onClose }: AddNoteSheetProps): ReactNode {
  const createNote = useCreateNote(member.id);
  return (
    <Sheet label="New note" onClose={onClose}>
      <SheetHeader
        leading={<IconTile icon="note-plus-outline" tone="accent" />}
        title="New note"
        subtitle={member.name}
      />
      <NoteForm
        initialValues={{ category: 'general', body: '' }}
        write={createNote}
        onSaved={onClose}
      />
    </Sheet>
  );
}

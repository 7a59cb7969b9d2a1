import { type ReactNode, useState } from 'react';

import type { MemberNote, NoteValues } from '../../../api/memberNotes';
import type { Write } from '../../../api/useWrite';
import { Button } from '../../../components/Button';
import { useDiscardGuard } from '../../../components/Sheet';
import { TextField } from '../../../components/TextField';
import { showSuccessToast } from '../../../components/toast';
import { countCharacters, formatCount } from '../../../utils/text';
import { CategoryPicker } from './CategoryPicker';

const MAX_NOTE_LENGTH = 1000;

interface NoteFormProps {
  initialValues: NoteValues;
  write: Write<NoteValues, MemberNote>;
  onSaved: () => void;
}

export function NoteForm({ initialValues, write, onSaved }: NoteFormProps): ReactNode {
  const [category, setCategory] = useState(initialValues.category);
  const [text, setText] = useState(initialValues.body);
  const body = text.trim();
  const length = countCharacters(body);
  const excessLength = length - MAX_NOTE_LENGTH;
  useDiscardGuard(body !== initialValues.body);

  const saveNote = async (): Promise<void> => {
    const result = await write.run({ category, body });
    if (!result.ok) return;
    onSaved();
    showSuccessToast({ title: 'Note saved' });
  };

  return (
    <>
      <CategoryPicker value={category} onChange={setCategory} />
      <TextField
        multiline
        label="Note"
        placeholder="What should your colleagues know?"
        value={text}
        onChangeText={setText}
        hint={`${length} / 1,000`}
        error={
          excessLength > 0
            ? `A note can have 1,000 characters. Remove ${formatCount(excessLength, 'character')}.`
            : null
        }
      />
      <Button
        label="Save note"
        disabled={length === 0 || excessLength > 0}
        loading={write.isPending}
        onPress={saveNote}
      />
    </>
  );
}

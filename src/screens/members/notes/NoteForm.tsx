import { type ReactNode, useState } from 'react';

import type { MemberNote, NoteValues } from '../../../api/memberNotes';
import type { Write } from '../../../api/useWrite';
import { Button } from '../../../components/Button';
import { isNoteTooLong, NoteField } from '../../../components/NoteField';
import { useDiscardGuard } from '../../../components/Sheet';
import { showSuccessToast } from '../../../components/toast';
import { CategoryPicker } from './CategoryPicker';

interface NoteFormProps {
  initialValues: NoteValues;
  write: Write<NoteValues, MemberNote>;
  onSaved: () => void;
}

export function NoteForm({ initialValues, write, onSaved }: NoteFormProps): ReactNode {
  const [category, setCategory] = useState(initialValues.category);
  const [text, setText] = useState(initialValues.body);
  const body = text.trim();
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
      <NoteField value={text} onChangeText={setText} />
      <Button
        label="Save note"
        disabled={body === '' || isNoteTooLong(body)}
        loading={write.isPending}
        onPress={saveNote}
      />
    </>
  );
}

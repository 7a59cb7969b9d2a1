import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { TextField, type TextFieldProps } from '../../../components/TextField';
import { sizes } from '../../../theme';

const MAX_NOTE_LENGTH = 1000;
const COUNTER_THRESHOLD = 800;

// The server counts code points of the trimmed text.
function countCharacters(note: string): number {
  return [...note.trim()].length;
}

export function isNoteTooLong(note: string): boolean {
  return countCharacters(note) > MAX_NOTE_LENGTH;
}

interface NoteFieldProps extends Partial<TextFieldProps> {
  value: string;
  /** Starts one line high. */
  compact?: boolean;
}

/** Has no `maxLength`, which would cut pasted text without a word. */
export function NoteField({ compact, ...fieldProps }: NoteFieldProps): ReactNode {
  const count = countCharacters(fieldProps.value);
  return (
    <TextField
      multiline
      label="Note (optional)"
      placeholder="Anything the next person should know"
      hint={count >= COUNTER_THRESHOLD ? `${count} of 1,000 characters` : undefined}
      error={
        count > MAX_NOTE_LENGTH
          ? `Shorten the note by ${count - MAX_NOTE_LENGTH} to fit 1,000 characters.`
          : null
      }
      style={compact && styles.compact}
      {...fieldProps}
    />
  );
}

const styles = StyleSheet.create({ compact: { minHeight: sizes.control } });

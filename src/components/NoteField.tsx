import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { sizes } from '../theme';
import { countCharacters, formatCount } from '../utils/text';
import { TextField, type TextFieldProps } from './TextField';

const MAX_NOTE_LENGTH = 1000;

export function isNoteTooLong(note: string): boolean {
  return countCharacters(note.trim()) > MAX_NOTE_LENGTH;
}

interface NoteFieldProps extends Partial<TextFieldProps> {
  value: string;
  /** For a note inside another form: it starts one line high and has no counter. */
  optional?: boolean;
}

/** Has no `maxLength`, which would silently truncate pasted text. */
export function NoteField({ optional, ...fieldProps }: NoteFieldProps): ReactNode {
  const length = countCharacters(fieldProps.value.trim());
  const excessLength = length - MAX_NOTE_LENGTH;
  return (
    <TextField
      multiline
      label={optional ? 'Note (optional)' : 'Note'}
      placeholder="What should your colleagues know?"
      hint={optional ? undefined : `${length} / 1,000`}
      error={
        excessLength > 0
          ? `A note can have 1,000 characters. Remove ${formatCount(excessLength, 'character')}.`
          : null
      }
      style={optional && styles.optional}
      {...fieldProps}
    />
  );
}

const styles = StyleSheet.create({ optional: { minHeight: sizes.control } });

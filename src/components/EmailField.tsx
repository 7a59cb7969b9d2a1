import type { ReactNode } from 'react';

import { TextField, type TextFieldProps } from './TextField';

export function EmailField(fieldProps: Omit<TextFieldProps, 'label'>): ReactNode {
  return (
    <TextField
      label="Email"
      icon="email-outline"
      placeholder="you@yourclub.com"
      inputMode="email"
      autoComplete="email"
      autoCapitalize="none"
      autoCorrect={false}
      {...fieldProps}
    />
  );
}

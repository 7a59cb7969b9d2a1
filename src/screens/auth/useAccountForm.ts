import { useState } from 'react';

import type { ApiError } from '../../api/errors';
import type { Write } from '../../api/useWrite';

export interface FieldRule {
  /** The error for a value that the app can refuse itself, or null. */
  validate: (value: string) => string | null;
  /** The error for a value that the server refused. */
  refusalMessage: string;
}

interface FieldProps {
  value: string;
  onChangeText: (value: string) => void;
  error: string | null;
}

interface AccountFormOptions<Field extends string> {
  write: Write<Record<Field, string>, void>;
  initialValues: Record<Field, string>;
  rules: Record<Field, FieldRule>;
  onSuccess: () => void;
}

interface AccountForm<Field extends string> {
  values: Record<Field, string>;
  /** The last failure, unless a field shows it. */
  failure: ApiError | null;
  isPending: boolean;
  getFieldProps: (field: Field) => FieldProps;
  submit: () => Promise<void>;
}

/** The state of a form whose text fields are the body of `write`. */
export function useAccountForm<Field extends string>({
  write,
  initialValues,
  rules,
  onSuccess,
}: AccountFormOptions<Field>): AccountForm<Field> {
  const [values, setValues] = useState(initialValues);
  const [submittedValues, setSubmittedValues] = useState<Record<Field, string>>();
  const [error, setError] = useState<ApiError | null>(null);
  const fields = Object.keys(rules) as Field[];

  const getFieldError = (field: Field): string | null => {
    if (values[field] !== submittedValues?.[field]) return null;
    const { validate, refusalMessage } = rules[field];
    return error?.fieldErrors[field] ? refusalMessage : validate(values[field]);
  };

  const submit = async (): Promise<void> => {
    setSubmittedValues(values);
    setError(null);
    if (fields.some((field) => rules[field].validate(values[field]))) return;
    // The keyboard would cover a toast, so the form shows the failure itself.
    const result = await write.run(values, { describe: () => null });
    if (result.ok) onSuccess();
    else setError(result.error);
  };

  return {
    values,
    failure: fields.some((field) => error?.fieldErrors[field]) ? null : error,
    isPending: write.isPending,
    getFieldProps: (field) => ({
      value: values[field],
      onChangeText: (value) => setValues((current) => ({ ...current, [field]: value })),
      error: getFieldError(field),
    }),
    submit,
  };
}

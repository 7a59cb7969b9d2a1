import { type ReactNode, useEffect, useEffectEvent, useState } from 'react';

import { countCharacters } from '../utils/text';
import { IconButton } from './IconButton';
import { TextField } from './TextField';

const DEBOUNCE_DELAY_MS = 300;
const MIN_QUERY_LENGTH = 2;
const MAX_QUERY_LENGTH = 100;

export function isSearchable(query: string): boolean {
  return countCharacters(query) >= MIN_QUERY_LENGTH;
}

interface SearchFieldProps {
  label: string;
  placeholder: string;
  autoFocus?: boolean;
  /** Receives the trimmed text after a pause of 300 ms, and an empty text at once. */
  onSearch: (query: string) => void;
}

/** Owns its text, so that typing re-renders nothing else. */
export function SearchField({ onSearch, ...fieldProps }: SearchFieldProps): ReactNode {
  const [text, setText] = useState('');
  const query = text.trim();
  const reportQuery = useEffectEvent(onSearch);

  useEffect(() => {
    const timer = setTimeout(() => reportQuery(query), query ? DEBOUNCE_DELAY_MS : 0);
    return () => clearTimeout(timer);
  }, [query]);

  return (
    <TextField
      hideLabel
      icon="magnify"
      role="searchbox"
      value={text}
      onChangeText={setText}
      maxLength={MAX_QUERY_LENGTH}
      autoCapitalize="none"
      autoComplete="off"
      autoCorrect={false}
      enterKeyHint="search"
      trailing={
        text ? (
          <IconButton
            variant="plain"
            icon="close-circle"
            label="Clear search"
            onPress={() => setText('')}
          />
        ) : null
      }
      {...fieldProps}
    />
  );
}

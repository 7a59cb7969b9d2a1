import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing } from '../theme';
import { OptionRow } from './OptionRow';

interface OptionListProps<Value> {
  options: { value: Value; title: string; detail?: string; leading?: ReactNode }[];
  value: Value;
  onSelect: (value: Value) => void;
}

export function OptionList<Value extends string | null | undefined>({
  options,
  value: selectedValue,
  onSelect,
}: OptionListProps<Value>): ReactNode {
  return (
    <View role="radiogroup" style={styles.list}>
      {options.map(({ value, ...rowProps }) => (
        <OptionRow
          key={value ?? ''}
          selected={value === selectedValue}
          onPress={() => onSelect(value)}
          {...rowProps}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({ list: { gap: spacing.sm } });

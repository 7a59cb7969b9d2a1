import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { OptionRow } from '../../components/OptionRow';
import { spacing } from '../../theme';

interface OptionListProps<Value> {
  options: { value: Value; title: string; detail?: string; leading?: ReactNode }[];
  value: Value;
  onSelect: (value: Value) => void;
}

export function OptionList<Value extends string | undefined>({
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

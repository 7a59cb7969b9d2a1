import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { colors, spacing } from '../theme';
import { Card } from './Card';
import { Icon } from './Icon';
import { ListRow } from './ListRow';

interface OptionRowProps {
  title: string;
  detail?: string;
  leading?: ReactNode;
  selected: boolean;
  disabled?: boolean;
  onPress: () => void;
}

function OptionRow({ selected, ...rowProps }: OptionRowProps): ReactNode {
  return (
    <Card padded={false} style={selected && { borderColor: colors.accent }}>
      <ListRow
        role="radio"
        aria-checked={selected}
        trailing={
          <Icon
            name={selected ? 'radiobox-marked' : 'radiobox-blank'}
            size={22}
            color={selected ? 'accent' : 'tertiary'}
          />
        }
        {...rowProps}
      />
    </Card>
  );
}

interface OptionListProps<Value> {
  options: { value: Value; title: string; detail?: string; leading?: ReactNode }[];
  value: Value | null;
  /** Disables the options while a selection is being saved. */
  loading?: boolean;
  onSelect: (value: Value) => void;
}

/** Cards that act as radio buttons. */
export function OptionList<Value extends string | null | undefined>({
  options,
  value: selectedValue,
  loading = false,
  onSelect,
}: OptionListProps<Value>): ReactNode {
  return (
    <View role="radiogroup" aria-busy={loading} style={[styles.list, loading && styles.loading]}>
      {options.map(({ value, ...rowProps }) => (
        <OptionRow
          key={value ?? ''}
          selected={value === selectedValue}
          disabled={loading}
          onPress={() => onSelect(value)}
          {...rowProps}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({ list: { gap: spacing.sm }, loading: { opacity: 0.45 } });

import type { ReactNode } from 'react';

import { colors } from '../theme';
import { Card } from './Card';
import { Icon } from './Icon';
import { ListRow } from './ListRow';

interface OptionRowProps {
  title: string;
  detail?: string;
  leading?: ReactNode;
  selected: boolean;
  onPress: () => void;
}

/** A card that acts as a radio button. */
export function OptionRow({ selected, ...rowProps }: OptionRowProps): ReactNode {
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

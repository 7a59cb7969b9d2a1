import { Children, Fragment, isValidElement, type ReactNode } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';

import { colors, radius, spacing } from '../theme';
import { useSurfaceStyle } from './surface';

interface CardProps extends ViewProps {
  /** Pass false for a child that has its own padding, such as a ListRow. */
  padded?: boolean;
}

export function Card({ padded = true, style, ...viewProps }: CardProps): ReactNode {
  return (
    <View style={[styles.card, useSurfaceStyle(), padded && styles.padded, style]} {...viewProps} />
  );
}

/** A card whose children are rows with dividers between them. */
export function RowGroup({ children }: { children: ReactNode }): ReactNode {
  return (
    <Card padded={false}>
      {Children.toArray(children).map((child, index) => (
        <Fragment key={isValidElement(child) ? child.key : index}>
          {index > 0 && <View style={styles.divider} />}
          {child}
        </Fragment>
      ))}
    </Card>
  );
}

interface GroupedRowProps {
  isFirst: boolean;
  isLast: boolean;
  children: ReactNode;
}

/** One row of a virtualized list that looks like a RowGroup. */
export function GroupedRow({ isFirst, isLast, children }: GroupedRowProps): ReactNode {
  return (
    <Card padded={false} style={[!isFirst && styles.joinedAbove, !isLast && styles.joinedBelow]}>
      {children}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: radius.card,
    overflow: 'hidden',
  },
  padded: { padding: spacing.cardPadding },
  divider: { height: 1, backgroundColor: colors.border },
  joinedAbove: { borderTopWidth: 0, borderTopLeftRadius: 0, borderTopRightRadius: 0 },
  joinedBelow: { borderBottomLeftRadius: 0, borderBottomRightRadius: 0 },
});

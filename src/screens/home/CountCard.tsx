import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../components/AppText';
import { Card } from '../../components/Card';
import { Icon, type IconName } from '../../components/Icon';
import { Touchable } from '../../components/Touchable';
import { colors, radius, spacing, type Tone } from '../../theme';
import { getVisibleData } from '../common/QueryState';
import { type ScreenQuery, useScreenQuery } from '../common/screenQueries';

const MAX_FONT_SCALE = 1.2;

interface CountCardProps<Row> {
  label: string;
  icon: IconName;
  tone: Tone;
  query: ScreenQuery<Row[]>;
  isCounted: (row: Row) => boolean;
  onPress: () => void;
}

export function CountCard<Row>({
  label,
  icon,
  tone,
  query,
  isCounted,
  onPress,
}: CountCardProps<Row>): ReactNode {
  useScreenQuery(query);
  const count = getVisibleData(query)?.filter(isCounted).length;
  const isLoading = count === undefined && !query.error;
  const spokenCount = count ?? (isLoading ? 'loading' : 'couldn’t load');
  return (
    <Touchable
      aria-label={`${label} today: ${spokenCount}`}
      onPress={onPress}
      style={styles.target}
    >
      <Card style={styles.card}>
        <View style={styles.top}>
          {isLoading ? (
            <View style={styles.skeleton} />
          ) : (
            <AppText
              variant="heading"
              color={count === undefined ? 'tertiary' : 'text'}
              maxFontSizeMultiplier={MAX_FONT_SCALE}
              tabular
              style={styles.count}
            >
              {count ?? '–'}
            </AppText>
          )}
          <Icon name={icon} color={tone} />
        </View>
        <AppText
          variant="detail"
          color="secondary"
          numberOfLines={1}
          maxFontSizeMultiplier={MAX_FONT_SCALE}
        >
          {label}
        </AppText>
      </Card>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  target: { flex: 1 },
  card: { gap: 2, paddingRight: spacing.rowPadding, paddingVertical: spacing.md },
  top: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    minHeight: 32,
  },
  count: { fontSize: 24, lineHeight: 32 },
  skeleton: {
    width: 30,
    height: 22,
    borderRadius: radius.tile / 2,
    backgroundColor: colors.raised,
  },
});

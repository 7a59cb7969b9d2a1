import { memo, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { ScheduleItem } from '../../api/schedule';
import { useStaff } from '../../api/staffContext';
import { AppText } from '../../components/AppText';
import { Card } from '../../components/Card';
import { ListRow } from '../../components/ListRow';
import { TimeColumn } from '../../components/TimeColumn';
import { useClockStore } from '../../store/clock';
import { spacing } from '../../theme';
import { formatTime } from '../../utils/clubTime';
import { joinDetails } from '../../utils/text';
import { CapacityBar } from './CapacityBar';

interface ScheduleRowProps {
  item: ScheduleItem;
  onOpen: (itemId: string) => void;
}

export const ScheduleRow = memo(function ScheduleRow({
  item,
  onOpen,
}: ScheduleRowProps): ReactNode {
  const { club } = useStaff();
  const hasEnded = useClockStore(({ now }) => Date.parse(item.endsAt) <= now);
  const color = hasEnded ? 'tertiary' : 'text';
  const detail = joinDetails(item.trainerName, item.room);
  return (
    <Card padded={false}>
      <ListRow
        leading={<TimeColumn instant={item.startsAt} timezone={club.timezone} muted={hasEnded} />}
        title={item.title}
        titleColor={color}
        detail={detail}
        detailColor={hasEnded ? 'tertiary' : 'secondary'}
        trailing={
          <View style={styles.capacity}>
            <AppText variant="detail" weight="semibold" color={color} tabular style={styles.count}>
              {item.bookedCount}/{item.capacity}
            </AppText>
            <CapacityBar item={item} />
          </View>
        }
        aria-label={joinDetails(
          item.title,
          formatTime(item.startsAt, club.timezone),
          detail,
          `${item.bookedCount} of ${item.capacity} booked`,
        )}
        onPress={() => onOpen(item.id)}
        style={styles.row}
      />
    </Card>
  );
});

const styles = StyleSheet.create({
  row: { minHeight: 66 },
  capacity: { minWidth: 48, gap: spacing.xs },
  count: { textAlign: 'right' },
});

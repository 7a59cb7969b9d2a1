import { useIsFocused, useNavigation } from '@react-navigation/native';
import { type ReactNode, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { type ScheduleItem, useSchedule } from '../../api/schedule';
import { EmptySection } from '../../components/EmptySection';
import { SectionHeader } from '../../components/SectionHeader';
import { TextLink } from '../../components/TextLink';
import { useNow, useToday } from '../../hooks/useClubClock';
import type { TabNavigation } from '../../navigation/routes';
import { spacing } from '../../theme';
import { QueryState } from '../common/QueryState';
import { RosterSheet } from '../schedule/RosterSheet';
import { ScheduleRow } from '../schedule/ScheduleRow';

const ITEM_COUNT = 4;

function RemainingItems({ items }: { items: ScheduleItem[] }): ReactNode {
  const now = useNow();
  const isFocused = useIsFocused();
  const [openItemId, setOpenItemId] = useState<string>();
  const openItem = items.find(({ id }) => id === openItemId);
  const remainingItems = items.filter(({ endsAt }) => Date.parse(endsAt) > now);
  return (
    <View style={styles.list}>
      {remainingItems.length === 0 && (
        <EmptySection icon="calendar-blank-outline" title="Nothing more today" />
      )}
      {remainingItems.slice(0, ITEM_COUNT).map((item) => (
        <ScheduleRow key={item.id} item={item} onOpen={setOpenItemId} />
      ))}
      {openItem && isFocused && (
        <RosterSheet item={openItem} onClose={() => setOpenItemId(undefined)} />
      )}
    </View>
  );
}

export function NextOnSchedule(): ReactNode {
  const navigation = useNavigation<TabNavigation<'Home'>>();
  const schedule = useSchedule(useToday());
  return (
    <View>
      <SectionHeader title="Up next">
        <TextLink
          label="See all"
          accessibilityLabel="See the whole schedule"
          onPress={() => navigation.navigate('Schedule', {})}
        />
      </SectionHeader>
      <QueryState compact query={schedule} subject="today’s classes">
        {(items) => <RemainingItems items={items} />}
      </QueryState>
    </View>
  );
}

const styles = StyleSheet.create({ list: { gap: spacing.sm } });

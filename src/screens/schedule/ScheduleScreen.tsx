import { type RouteProp, useIsFocused, useNavigation, useRoute } from '@react-navigation/native';
import { type ReactNode, useState } from 'react';

import { type ScheduleKind, useSchedule } from '../../api/schedule';
import { useStaff } from '../../api/staffContext';
import { Chip, ChipRow } from '../../components/Chip';
import { EmptyState } from '../../components/EmptyState';
import { useToday } from '../../hooks/useClubClock';
import type { TabNavigation, TabParams } from '../../navigation/routes';
import { DayTabHeader } from '../common/DayTabHeader';
import { QueryList } from '../common/QueryList';
import { Screen } from '../common/Screen';
import { useTimeline } from '../common/useTimeline';
import { NowLine } from './NowLine';
import { RosterSheet } from './RosterSheet';
import { ScheduleRow } from './ScheduleRow';

const FILTERS: { kind?: ScheduleKind; label: string }[] = [
  { label: 'All' },
  { kind: 'class', label: 'Classes' },
  { kind: 'appointment', label: 'Appointments' },
];

function ScheduleList({ date, kind }: { date: string; kind?: ScheduleKind }): ReactNode {
  const schedule = useSchedule(date);
  const dayItems = schedule.data?.filter((item) => !kind || item.kind === kind) ?? [];
  const { items, startedCount, listProps } = useTimeline(date, dayItems);
  const [openItemId, setOpenItemId] = useState<string>();
  const openItem = dayItems.find(({ id }) => id === openItemId);
  // The roster closes under a member's profile, and is back on return.
  const isFocused = useIsFocused();
  const isToday = useToday() === date;
  return (
    <>
      <QueryList
        {...listProps}
        query={schedule}
        subject="the schedule"
        getItems={() => items}
        renderItem={({ item, index }) => (
          <>
            {index === 0 && startedCount === 0 && <NowLine side="above" />}
            <ScheduleRow item={item} onOpen={setOpenItemId} />
            {index + 1 === startedCount && <NowLine side="below" />}
          </>
        )}
        empty={
          <EmptyState
            icon="calendar-blank-outline"
            title={`No ${kind === 'appointment' ? 'appointments' : 'classes'} ${isToday ? 'today' : 'on this date'}`}
            detail="Choose another date. Your administrator adds classes and appointments."
          />
        }
      />
      {openItem && isFocused && (
        <RosterSheet item={openItem} onClose={() => setOpenItemId(undefined)} />
      )}
    </>
  );
}

export function ScheduleScreen(): ReactNode {
  const navigation = useNavigation<TabNavigation<'Schedule'>>();
  const { hasPermission } = useStaff();
  const today = useToday();
  const { date = today, kind } = useRoute<RouteProp<TabParams, 'Schedule'>>().params ?? {};
  return (
    <Screen
      header={
        <>
          <DayTabHeader title="Schedule" date={date} />
          <ChipRow>
            {FILTERS.map((filter) => (
              <Chip
                key={filter.label}
                label={filter.label}
                selected={filter.kind === kind}
                onPress={() => navigation.setParams({ kind: filter.kind })}
              />
            ))}
            {hasPermission('tours.view') && (
              <Chip label="Tours" onPress={() => navigation.navigate('Tours', { date })} />
            )}
          </ChipRow>
        </>
      }
    >
      <ScheduleList key={`${date} ${kind}`} date={date} kind={kind} />
    </Screen>
  );
}

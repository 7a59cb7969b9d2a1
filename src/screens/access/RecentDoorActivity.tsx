import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { useLatestEvents } from '../../api/accessEvents';
import { RowGroup } from '../../components/Card';
import { EmptySection } from '../../components/EmptySection';
import { SectionHeader } from '../../components/SectionHeader';
import { TextLink } from '../../components/TextLink';
import { useToday } from '../../hooks/useClubClock';
import { QueryState } from '../common/QueryState';
import { AccessEventRow } from './AccessEventRow';
import { NO_EVENTS } from './emptyContent';

const EVENT_COUNT = 5;

export function RecentDoorActivity(): ReactNode {
  const navigation = useNavigation();
  const today = useToday();
  return (
    <View>
      <SectionHeader title="Door activity">
        <TextLink
          label="See all"
          accessibilityLabel="See all door activity"
          onPress={() => navigation.navigate('Tabs', { screen: 'Access' })}
        />
      </SectionHeader>
      <QueryState compact query={useLatestEvents()} subject="door activity">
        {({ items }) =>
          items.length === 0 ? (
            <EmptySection {...NO_EVENTS} />
          ) : (
            <RowGroup>
              {items.slice(0, EVENT_COUNT).map((event) => (
                <AccessEventRow key={event.id} event={event} today={today} />
              ))}
            </RowGroup>
          )
        }
      </QueryState>
    </View>
  );
}

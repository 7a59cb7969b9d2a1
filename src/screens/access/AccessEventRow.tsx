import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import type { AccessEvent } from '../../api/accessEvents';
import { useStaff } from '../../api/staffContext';
import { AppText } from '../../components/AppText';
import { IconTile } from '../../components/IconTile';
import { ListRow } from '../../components/ListRow';
import { formatDay, formatTime, getClubDate } from '../../utils/clubTime';
import { describeEvent } from './describeEvent';

interface AccessEventRowProps {
  event: AccessEvent;
  /** Makes an event of another date name its day, in a list that has no day headings. */
  today?: string;
}

export function AccessEventRow({ event, today }: AccessEventRowProps): ReactNode {
  const navigation = useNavigation();
  const { club } = useStaff();
  const { memberId, occurredAt } = event;
  const { icon, tone, summary, note } = describeEvent(event);
  const date = getClubDate(occurredAt, club.timezone);
  return (
    <ListRow
      leading={<IconTile icon={icon} tone={tone} />}
      title={event.actorLabel}
      detail={summary}
      note={note}
      trailing={
        <AppText variant="detail" color="tertiary" tabular style={styles.time}>
          {today && date !== today && `${formatDay(date, today)}\n`}
          {formatTime(occurredAt, club.timezone)}
        </AppText>
      }
      accessibilityHint="Opens the member’s profile"
      onPress={memberId ? () => navigation.navigate('MemberProfile', { memberId }) : undefined}
    />
  );
}

const styles = StyleSheet.create({ time: { textAlign: 'right' } });

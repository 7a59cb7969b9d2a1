import { type ReactNode, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { useStaff } from '../../../api/staffContext';
import type { TourDetail, TourEvent } from '../../../api/tours';
import { AppText } from '../../../components/AppText';
import { Button } from '../../../components/Button';
import { TextLink } from '../../../components/TextLink';
import { useNow, useToday } from '../../../hooks/useClubClock';
import { colors, radius, spacing, type Tone } from '../../../theme';
import { formatDayAndTime } from '../../../utils/clubTime';
import { joinDetails } from '../../../utils/text';
import { describeEvent } from '../eventText';
import { STATUS_BADGES } from '../labels';
import { useTourChanges } from '../useTourChanges';

// More would push the tour's actions out of the sheet.
const COLLAPSED_EVENT_COUNT = 4;

function getEventTone({ kind, newValues }: TourEvent): Tone {
  if (kind === 'outcome_changed') return newValues.outcome === 'joined' ? 'success' : 'warning';
  return newValues.status ? STATUS_BADGES[newValues.status].tone : 'neutral';
}

interface EventRowProps {
  event: TourEvent;
  isReverted: boolean;
  children: ReactNode;
}

function EventRow({ event, isReverted, children }: EventRowProps): ReactNode {
  const { club } = useStaff();
  const today = useToday();
  return (
    <View style={styles.event}>
      <View style={[styles.marker, { backgroundColor: colors[getEventTone(event)] }]} />
      <View accessible style={styles.text}>
        <AppText color={isReverted ? 'tertiary' : 'text'} style={isReverted && styles.reverted}>
          {describeEvent(event, club.timezone, today)}
        </AppText>
        <AppText variant="caption" color="tertiary">
          {joinDetails(
            event.kind === 'note_added' && 'Note',
            event.authorName,
            formatDayAndTime(event.occurredAt, club.timezone, today),
          )}
        </AppText>
      </View>
      {children}
    </View>
  );
}

interface TourHistoryProps {
  tour: TourDetail;
  onUndone: () => void;
}

export function TourHistory({ tour, onUndone }: TourHistoryProps): ReactNode {
  const { history, undoableChange } = tour;
  const { undoChange, isPending } = useTourChanges(tour);
  const [isExpanded, setIsExpanded] = useState(false);
  const isExpired = Date.parse(undoableChange?.expiresAt ?? '') < useNow();
  const revertedIds = new Set(history.map(({ revertedEventId }) => revertedEventId));
  const events = isExpanded ? history : history.slice(0, COLLAPSED_EVENT_COUNT);

  const undoEvent = async (eventId: string): Promise<void> => {
    if ((await undoChange(eventId)) === 'saved') onUndone();
  };

  return (
    <View style={styles.history}>
      <AppText variant="section" role="heading">
        History
      </AppText>
      {events.map((event) => (
        <EventRow key={event.id} event={event} isReverted={revertedIds.has(event.id)}>
          {event.id === undoableChange?.eventId && !isExpired && (
            <Button
              compact
              variant="plain"
              label="Undo"
              loading={isPending}
              onPress={() => undoEvent(event.id)}
              style={styles.undo}
            />
          )}
        </EventRow>
      ))}
      {events.length < history.length && (
        <TextLink
          label={`Show ${history.length - events.length} earlier`}
          onPress={() => setIsExpanded(true)}
          style={styles.expand}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  history: { gap: spacing.md, paddingVertical: spacing.xs },
  event: { flexDirection: 'row', alignItems: 'flex-start', gap: spacing.cardPadding },
  marker: { width: 9, height: 9, marginTop: 6, marginLeft: 2, borderRadius: radius.full },
  text: { flex: 1 },
  reverted: { textDecorationLine: 'line-through' },
  undo: { marginVertical: -spacing.xs },
  expand: { alignSelf: 'flex-start', marginVertical: -spacing.md, marginLeft: spacing.xl + 1 },
});

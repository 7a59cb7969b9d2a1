import { type ComponentProps, type ReactNode, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Tour } from '../../api/tours';
import { Button } from '../../components/Button';
import { useToday } from '../../hooks/useClubClock';
import { useClockStore } from '../../store/clock';
import { spacing } from '../../theme';
import { openContactLink } from '../common/openContactLink';
import { countMinutesSince } from './labels';
import type { OpenTour } from './sheet/TourSheet';
import { useTourChanges } from './useTourChanges';

// Arrived is the primary action this close to the start time.
const ARRIVAL_WINDOW_MINUTES = 45;

type Action = ComponentProps<typeof Button>;

interface TourCardActionsProps {
  tour: Tour;
  offerArrivalNow: boolean;
  onOpen: OpenTour;
}

export function TourCardActions({
  tour,
  offerArrivalNow,
  onOpen,
}: TourCardActionsProps): ReactNode {
  const today = useToday();
  const isDue = useClockStore(
    ({ now }) => Math.abs(countMinutesSince(tour.startsAt, now)) <= ARRIVAL_WINDOW_MINUTES,
  );
  const { changeStatus, arriveNow, isPending } = useTourChanges(tour);
  const { allowedStatuses, allowedActions, followUpDate, prospectPhone } = tour;

  function getNextActions(): Action[] {
    if (offerArrivalNow && allowedActions.includes('arrive_now')) {
      return [{ label: 'Here now', icon: 'check', onPress: arriveNow }];
    }
    if (allowedStatuses.includes('no_show')) {
      return [
        {
          label: 'Arrived',
          icon: 'check',
          variant: isDue ? 'primary' : 'secondary',
          style: styles.wideButton,
          onPress: () => changeStatus('arrived'),
        },
        { label: 'No-show', onPress: () => changeStatus('no_show') },
      ];
    }
    if (allowedStatuses.includes('completed')) {
      const onPress = (): void => onOpen(tour, 'outcome');
      return [{ label: 'Complete tour', icon: 'flag-checkered', onPress }];
    }
    const isFollowUpDue = followUpDate && followUpDate <= today;
    if (isFollowUpDue && allowedActions.includes('set_outcome')) {
      const update: Action = {
        label: 'Update',
        icon: 'flag-checkered',
        onPress: () => onOpen(tour, 'outcome'),
      };
      const onPress = (): void => openContactLink('tel', prospectPhone);
      return prospectPhone ? [{ label: 'Call', icon: 'phone-outline', onPress }, update] : [update];
    }
    return [];
  }

  // These only open a sheet, so a tap that was meant for the previous button changes nothing.
  function getClosedTourAction(): Action {
    return allowedActions.includes('book_again')
      ? { label: 'Book again', icon: 'calendar-plus', onPress: () => onOpen(tour, 'bookAgain') }
      : { label: 'Add note', icon: 'note-plus-outline', onPress: () => onOpen(tour, 'note') };
  }

  const nextActions = getNextActions();
  // A card keeps its row of buttons once it has had one, so that the cards below stay in place.
  const [hasButtonRow, setHasButtonRow] = useState(false);
  if (nextActions.length > 0 && !hasButtonRow) setHasButtonRow(true);
  if (!hasButtonRow || allowedActions.length === 0) return null;

  return (
    <View style={styles.row}>
      {(nextActions.length > 0 ? nextActions : [getClosedTourAction()]).map((action) => (
        <Button
          key={action.label}
          compact
          variant="secondary"
          accessibilityLabel={`${action.label}, ${tour.prospectName}`}
          disabled={isPending}
          style={styles.button}
          {...action}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    gap: spacing.md,
    paddingHorizontal: spacing.cardPadding,
    paddingBottom: spacing.cardPadding,
  },
  button: { flex: 1 },
  wideButton: { flex: 1.7 },
});

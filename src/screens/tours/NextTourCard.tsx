import { useNavigation } from '@react-navigation/native';
import { LinearGradient } from 'expo-linear-gradient';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useStaff } from '../../api/staffContext';
import { type Tour, usePendingTourCounts, useTours } from '../../api/tours';
import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { Icon } from '../../components/Icon';
import { IconTile } from '../../components/IconTile';
import { ListRow } from '../../components/ListRow';
import { Touchable } from '../../components/Touchable';
import { useNow, useToday } from '../../hooks/useClubClock';
import { useClockStore } from '../../store/clock';
import { colors, getTint, sizes, spacing } from '../../theme';
import { formatTime } from '../../utils/clubTime';
import { formatCount, joinDetails } from '../../utils/text';
import { QueryState } from '../common/QueryState';
import { useScreenQuery } from '../common/screenQueries';
import { describeProgress, formatAssignee } from './labels';
import { findNextTour } from './selection';
import { type OpenTour, useTourSheet } from './sheet/TourSheet';
import { useTourChanges } from './useTourChanges';

const ACCENT_TINT = getTint('accent');

function Countdown({ tour }: { tour: Tour }): ReactNode {
  const { club } = useStaff();
  const progress = describeProgress(tour, useNow(), club.timezone)?.text;
  return (
    <AppText variant="caption" weight="semibold" color="accentLight" numberOfLines={1}>
      {tour.status === 'arrived' ? progress : joinDetails('Next tour', progress?.toLowerCase())}
    </AppText>
  );
}

function NextTour({ tour, onOpen }: { tour: Tour; onOpen: OpenTour }): ReactNode {
  const navigation = useNavigation();
  const { user, club } = useStaff();
  const { changeStatus, isPending } = useTourChanges(tour);
  const time = formatTime(tour.startsAt, club.timezone);
  return (
    <View style={styles.tour}>
      <Touchable onPress={() => navigation.navigate('Tours')} style={styles.summary}>
        <Countdown tour={tour} />
        <AppText variant="section" numberOfLines={1}>
          {tour.prospectName}
        </AppText>
        <AppText variant="detail" color="secondary" numberOfLines={1}>
          {time} {formatAssignee(tour, user.id) ?? '· Unassigned'}
        </AppText>
      </Touchable>
      {tour.allowedStatuses.includes('arrived') ? (
        <Button
          compact
          icon="check"
          label="Arrived"
          accessibilityLabel={`Arrived, ${tour.prospectName}`}
          loading={isPending}
          onPress={() => changeStatus('arrived')}
        />
      ) : (
        tour.allowedStatuses.includes('completed') && (
          <Button
            compact
            icon="flag-checkered"
            label="Complete"
            accessibilityLabel={`Complete tour, ${tour.prospectName}`}
            onPress={() => onOpen(tour, 'outcome')}
          />
        )
      )}
    </View>
  );
}

type CountsQuery = ReturnType<typeof usePendingTourCounts>;

function FollowUpLine({
  counts,
  borderColor,
}: {
  counts: CountsQuery;
  borderColor: string;
}): ReactNode {
  const navigation = useNavigation();
  useScreenQuery(counts);
  if (!counts.data?.followUpCount) return null;
  const { followUpCount, overdueFollowUpCount } = counts.data;
  return (
    <Touchable
      onPress={() => navigation.navigate('Tours', { showFollowUps: true })}
      style={[styles.followUps, { borderColor }]}
    >
      <Icon name="phone-outline" size={16} color="secondary" />
      <AppText variant="detail" weight="medium" style={styles.followUpText}>
        {joinDetails(
          `${formatCount(followUpCount, 'follow-up')} due`,
          overdueFollowUpCount > 0 && `${overdueFollowUpCount} overdue`,
        )}
      </AppText>
      <Icon name="chevron-right" color="tertiary" />
    </Touchable>
  );
}

interface TodaysToursProps {
  tours: Tour[];
  counts: CountsQuery;
  onOpen: OpenTour;
}

function TodaysTours({ tours, counts, onOpen }: TodaysToursProps): ReactNode {
  const navigation = useNavigation();
  const { user } = useStaff();
  const tour = useClockStore(({ now }) => findNextTour(tours, user.id, now));
  const borderColor = tour ? ACCENT_TINT.borderColor : colors.border;
  return (
    <Card padded={false} style={{ borderColor }}>
      {tour ? (
        <>
          <LinearGradient
            colors={[ACCENT_TINT.backgroundColor, `${colors.accent}05`]}
            start={{ x: 0, y: 0 }}
            end={{ x: 1, y: 1 }}
            style={StyleSheet.absoluteFill}
          />
          <NextTour key={tour.id} tour={tour} onOpen={onOpen} />
        </>
      ) : (
        <ListRow
          leading={<IconTile icon="walk" tone="accent" />}
          title={tours.length > 0 ? 'No more tours today' : 'No tours scheduled'}
          detail="See all tours"
          onPress={() => navigation.navigate('Tours')}
        />
      )}
      <FollowUpLine counts={counts} borderColor={borderColor} />
    </Card>
  );
}

export function NextTourCard(): ReactNode {
  const today = useToday();
  const query = useTours(today);
  const counts = usePendingTourCounts(today);
  const { openTour, tourSheet } = useTourSheet();
  return (
    <>
      <QueryState compact query={query} subject="today’s tours">
        {(tours) => <TodaysTours tours={tours} counts={counts} onOpen={openTour} />}
      </QueryState>
      {tourSheet}
    </>
  );
}

const styles = StyleSheet.create({
  tour: { flexDirection: 'row', alignItems: 'center', paddingRight: spacing.cardPadding },
  summary: { flex: 1, gap: 2, padding: spacing.cardPadding },
  followUps: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    minHeight: sizes.touchTarget,
    paddingHorizontal: spacing.cardPadding,
    borderTopWidth: 1,
  },
  followUpText: { flex: 1 },
});

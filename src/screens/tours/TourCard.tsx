import { memo, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useStaff } from '../../api/staffContext';
import type { Tour } from '../../api/tours';
import { AppText } from '../../components/AppText';
import { Badge } from '../../components/Badge';
import { Card } from '../../components/Card';
import { TimeColumn } from '../../components/TimeColumn';
import { Touchable } from '../../components/Touchable';
import { useNow, useToday } from '../../hooks/useClubClock';
import { spacing } from '../../theme';
import { formatDayAndTime } from '../../utils/clubTime';
import { describeProgress, formatAssignee, STATUS_BADGES } from './labels';
import type { OpenTour } from './sheet/TourSheet';
import { TourCardActions } from './TourCardActions';

// One line at any length, because a label that wraps as it ticks would move the rows below.
function ProgressLine({ tour }: { tour: Tour }): ReactNode {
  const { user, club } = useStaff();
  const progress = describeProgress(tour, useNow(), club.timezone);
  const needsAssignee = ['scheduled', 'arrived'].includes(tour.status) || tour.followUpDate;
  return (
    <AppText variant="detail" color="secondary" numberOfLines={1}>
      {progress && (
        <AppText variant="detail" color={progress.isLate ? 'danger' : 'secondary'}>
          {progress.text}
        </AppText>
      )}
      {progress && ' · '}
      {formatAssignee(tour, user.id) ?? (
        <AppText variant="detail" color={needsAssignee ? 'warning' : 'secondary'}>
          Unassigned
        </AppText>
      )}
    </AppText>
  );
}

interface TourCardProps {
  tour: Tour;
  showDate: boolean;
  offerArrivalNow: boolean;
  onOpen: OpenTour;
}

export const TourCard = memo(function TourCard({
  tour,
  showDate,
  offerArrivalNow,
  onOpen,
}: TourCardProps): ReactNode {
  const { club } = useStaff();
  const today = useToday();
  return (
    <Card padded={false}>
      <Touchable
        accessibilityHint="Shows the tour’s details"
        onPress={() => onOpen(tour, 'detail')}
        style={styles.summary}
      >
        {!showDate && (
          <TimeColumn
            instant={tour.startsAt}
            timezone={club.timezone}
            muted={tour.status === 'cancelled'}
          />
        )}
        <View style={styles.text}>
          <View style={styles.titleRow}>
            <AppText weight="semibold" numberOfLines={1} style={styles.name}>
              {tour.prospectName}
            </AppText>
            <Badge {...STATUS_BADGES[tour.status]} />
          </View>
          {showDate && (
            <AppText variant="detail" color="secondary" numberOfLines={1}>
              {formatDayAndTime(tour.startsAt, club.timezone, today)}
              {tour.prospectPhone ? ` · ${tour.prospectPhone}` : null}
            </AppText>
          )}
          <ProgressLine tour={tour} />
          {showDate && tour.note ? (
            <AppText variant="detail" numberOfLines={2} style={styles.note}>
              {tour.note}
            </AppText>
          ) : null}
        </View>
      </Touchable>
      <TourCardActions tour={tour} offerArrivalNow={offerArrivalNow} onOpen={onOpen} />
    </Card>
  );
});

const styles = StyleSheet.create({
  summary: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.cardPadding,
    paddingVertical: spacing.md,
  },
  text: { flex: 1 },
  titleRow: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  name: { flex: 1 },
  note: { marginTop: spacing.sm },
});

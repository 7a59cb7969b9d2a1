import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useStaff } from '../../../api/staffContext';
import type { Tour, TourDetail as TourWithHistory } from '../../../api/tours';
import { AppText } from '../../../components/AppText';
import { Avatar } from '../../../components/Avatar';
import { Badge } from '../../../components/Badge';
import { Button } from '../../../components/Button';
import { RowGroup } from '../../../components/Card';
import { ValueRow } from '../../../components/ListRow';
import { useToday } from '../../../hooks/useClubClock';
import { spacing } from '../../../theme';
import { formatDay, formatDayAndTime } from '../../../utils/clubTime';
import { joinDetails } from '../../../utils/text';
import { openContactLink } from '../../common/openContactLink';
import { QueryState } from '../../common/QueryState';
import type { ScreenQuery } from '../../common/screenQueries';
import { OUTCOME_LABELS, SOURCE_LABELS, STATUS_BADGES } from '../labels';
import type { TourStep } from './steps';
import { TourDetailActions } from './TourDetailActions';
import { TourHistory } from './TourHistory';

interface TourDetailProps {
  tour: Tour;
  query: ScreenQuery<TourWithHistory>;
  onOpenStep: (step: TourStep) => void;
  onClose: () => void;
}

export function TourDetail({ tour, query, onOpenStep, onClose }: TourDetailProps): ReactNode {
  const { club } = useStaff();
  const today = useToday();
  const { prospectPhone, followUpDate, allowedActions } = tour;
  const getStepOpener = (
    action: Tour['allowedActions'][number],
    step: TourStep,
  ): (() => void) | undefined =>
    allowedActions.includes(action) ? () => onOpenStep(step) : undefined;
  const shortcutProps = { compact: true, variant: 'secondary', style: styles.shortcut } as const;

  return (
    <>
      <View style={styles.header}>
        <Avatar name={tour.prospectName} size={52} />
        <View style={styles.headerText}>
          <View style={styles.titleRow}>
            <AppText variant="heading" role="heading" style={styles.name}>
              {tour.prospectName}
            </AppText>
            <Badge {...STATUS_BADGES[tour.status]} />
          </View>
          <AppText variant="detail" color="secondary">
            {joinDetails(
              formatDayAndTime(tour.startsAt, club.timezone, today),
              tour.source && tour.source !== 'other' && SOURCE_LABELS[tour.source],
            )}
          </AppText>
        </View>
      </View>
      <View style={styles.shortcuts}>
        <Button
          {...shortcutProps}
          icon="phone-outline"
          label="Call"
          disabled={!prospectPhone}
          onPress={() => openContactLink('tel', prospectPhone)}
        />
        <Button
          {...shortcutProps}
          icon="message-text-outline"
          label="Text"
          disabled={!prospectPhone}
          onPress={() => openContactLink('sms', prospectPhone)}
        />
        {allowedActions.includes('add_note') && (
          <Button
            {...shortcutProps}
            icon="note-plus-outline"
            label="Add note"
            onPress={() => onOpenStep('note')}
          />
        )}
      </View>
      <RowGroup>
        <ValueRow
          label="Phone"
          value={prospectPhone || 'Not given'}
          valueColor={prospectPhone ? 'text' : 'tertiary'}
          onPress={prospectPhone ? undefined : getStepOpener('edit', 'edit')}
        />
        <ValueRow
          label="Assigned to"
          value={tour.assignedStaffName ?? 'Unassigned'}
          valueColor={tour.assignedStaffName ? 'text' : 'warning'}
          onPress={getStepOpener('edit', 'assign')}
        />
        {tour.status === 'completed' && (
          <ValueRow
            label="Outcome"
            value={tour.outcome ? OUTCOME_LABELS[tour.outcome] : 'Not set'}
            valueColor={tour.outcome ? 'text' : 'tertiary'}
            onPress={getStepOpener('set_outcome', 'outcome')}
          />
        )}
        {followUpDate && (
          <ValueRow
            label="Follow up"
            value={joinDetails(formatDay(followUpDate, today), followUpDate < today && 'Overdue')}
            valueColor={followUpDate < today ? 'danger' : 'text'}
            onPress={getStepOpener('set_outcome', 'outcome')}
          />
        )}
        {query.error && !query.data && tour.note && (
          <ValueRow label="Latest note" value={tour.note} />
        )}
      </RowGroup>
      <QueryState compact query={query} subject="the history">
        {(detail) => <TourHistory tour={detail} onUndone={onClose} />}
      </QueryState>
      <TourDetailActions tour={tour} onOpenStep={onOpenStep} onClose={onClose} />
    </>
  );
}

const styles = StyleSheet.create({
  header: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  headerText: { flex: 1, gap: 2 },
  // The badge moves below a long name, which would otherwise break inside its words.
  titleRow: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: spacing.xs },
  name: { flexGrow: 1, maxWidth: '100%' },
  shortcuts: { flexDirection: 'row', gap: spacing.sm },
  shortcut: { flexGrow: 1, flexShrink: 1 },
});

import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Tour } from '../../../api/tours';
import { Button } from '../../../components/Button';
import { spacing } from '../../../theme';
import { type ChangeResult, useTourChanges } from '../useTourChanges';
import type { TourStep } from './steps';

interface TourDetailActionsProps {
  tour: Tour;
  onOpenStep: (step: TourStep) => void;
  onClose: () => void;
}

export function TourDetailActions({
  tour,
  onOpenStep,
  onClose,
}: TourDetailActionsProps): ReactNode {
  const { changeStatus, arriveNow, isPending } = useTourChanges(tour);
  const { allowedStatuses, allowedActions } = tour;
  const canArrive = allowedStatuses.includes('arrived');
  const buttonProps = { disabled: isPending, style: styles.button };
  const linkProps = { ...buttonProps, compact: true, variant: 'plain' } as const;

  // The sheet closes so that the toast with Undo covers no button.
  const closeWhenSaved = async (change: Promise<ChangeResult>): Promise<void> => {
    if ((await change) === 'saved') onClose();
  };

  return (
    <View style={styles.actions}>
      <View style={styles.row}>
        {canArrive && (
          <Button
            {...buttonProps}
            icon="check"
            label={tour.status === 'no_show' ? 'Arrived late' : 'Arrived'}
            onPress={() => closeWhenSaved(changeStatus('arrived'))}
          />
        )}
        {allowedStatuses.includes('no_show') && (
          <Button
            {...buttonProps}
            variant="secondary"
            label="No-show"
            onPress={() => closeWhenSaved(changeStatus('no_show'))}
          />
        )}
        {!canArrive && allowedActions.includes('arrive_now') && (
          <Button
            {...buttonProps}
            icon="check"
            label="Here now, move to today"
            onPress={() => closeWhenSaved(arriveNow())}
          />
        )}
        {!canArrive && allowedStatuses.includes('completed') && (
          <Button
            {...buttonProps}
            icon="flag-checkered"
            label="Complete tour"
            onPress={() => onOpenStep('outcome')}
          />
        )}
        {allowedActions.includes('set_outcome') && allowedActions.includes('edit') && (
          <Button
            {...buttonProps}
            icon="flag-checkered"
            label={tour.outcome ? 'Update follow-up' : 'Set outcome'}
            onPress={() => onOpenStep('outcome')}
          />
        )}
        {allowedActions.includes('book_again') && (
          <Button
            {...buttonProps}
            variant={canArrive ? 'secondary' : 'primary'}
            label="Book again"
            onPress={() => onOpenStep('bookAgain')}
          />
        )}
      </View>
      <View style={styles.links}>
        {canArrive && allowedStatuses.includes('completed') && (
          <Button
            {...linkProps}
            label="Complete"
            accessibilityLabel="Complete tour"
            onPress={() => onOpenStep('outcome')}
          />
        )}
        {allowedActions.includes('edit') && (
          <Button
            {...linkProps}
            label={allowedActions.includes('reschedule') ? 'Edit or move' : 'Edit details'}
            onPress={() => onOpenStep('edit')}
          />
        )}
        {allowedStatuses.includes('cancelled') && (
          <Button
            {...linkProps}
            destructive
            label="Cancel tour"
            onPress={() => onOpenStep('cancel')}
          />
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  actions: { gap: spacing.xs },
  row: { flexDirection: 'row', gap: spacing.sm },
  links: { flexDirection: 'row' },
  button: { flexGrow: 1, flexShrink: 1, paddingHorizontal: spacing.xs },
});

import type { TourEvent } from '../../api/tours';
import { formatDayAndTime } from '../../utils/clubTime';
import { joinDetails } from '../../utils/text';
import { formatInlineDay, formatStatus, OUTCOME_LABELS, SOURCE_LABELS } from './labels';

function describeOutcome({ outcome, followUpDate }: TourEvent['newValues'], today: string): string {
  return joinDetails(
    outcome && OUTCOME_LABELS[outcome],
    followUpDate && `Follow up ${formatInlineDay(followUpDate, today)}`,
  );
}

function describeEdit({ oldValues, newValues }: TourEvent): string {
  const { prospectName, prospectPhone, source } = newValues;
  return joinDetails(
    prospectName && `Name changed from ${oldValues.prospectName} to ${prospectName}`,
    prospectPhone !== oldValues.prospectPhone &&
      (prospectPhone ? `Phone changed to ${prospectPhone}` : 'Phone removed'),
    source !== oldValues.source &&
      (source ? `Source changed to ${SOURCE_LABELS[source]}` : 'Source removed'),
  );
}

/** Returns an event's line in the history. */
export function describeEvent(event: TourEvent, timezone: string, today: string): string {
  const { oldValues, newValues, assignedStaffName } = event;
  const startTime = newValues.startsAt && formatDayAndTime(newValues.startsAt, timezone, today);
  const assignment = assignedStaffName && `Assigned to ${assignedStaffName}`;
  switch (event.kind) {
    case 'created':
      return joinDetails(newValues.status === 'arrived' ? 'Walked in' : 'Tour booked', assignment);
    case 'status_changed':
      return joinDetails(
        newValues.status && `Marked ${formatStatus(newValues.status)}`,
        describeOutcome(newValues, today),
        oldValues.startsAt && `Moved from ${formatDayAndTime(oldValues.startsAt, timezone, today)}`,
      );
    case 'status_reverted':
      return joinDetails('Undone', newValues.status && `Back to ${formatStatus(newValues.status)}`);
    case 'outcome_changed':
      return describeOutcome(newValues, today);
    case 'rescheduled':
      return `Rescheduled to ${startTime}`;
    case 'assigned':
      return assignment ?? 'Unassigned';
    case 'edited':
      return describeEdit(event);
    case 'note_added':
      return newValues.note ?? '';
  }
}

/** Returns the latest event that can make another person's change fail. */
export function findLatestStateChange(history: TourEvent[]): TourEvent | undefined {
  return history.find(({ kind }) =>
    ['status_changed', 'status_reverted', 'outcome_changed', 'rescheduled'].includes(kind),
  );
}

/** Returns "Dana Reyes marked this tour no-show". */
export function describeAuthorAndChange({ kind, authorName, newValues }: TourEvent): string {
  if (kind === 'rescheduled') return `${authorName} rescheduled this tour`;
  if (newValues.status) {
    const verb = kind === 'status_reverted' ? 'set this tour back to' : 'marked this tour';
    const outcome = newValues.outcome ? ` (${OUTCOME_LABELS[newValues.outcome]})` : '';
    return `${authorName} ${verb} ${formatStatus(newValues.status)}${outcome}`;
  }
  return newValues.outcome
    ? `${authorName} set the outcome to ${OUTCOME_LABELS[newValues.outcome]}`
    : `${authorName} moved the follow-up`;
}

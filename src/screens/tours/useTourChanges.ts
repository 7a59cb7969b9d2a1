import { ERROR_MESSAGES } from '../../api/errorMessages';
import { useStaff } from '../../api/staffContext';
import {
  type Tour,
  type TourChange,
  type TourDetail,
  type TourStatus,
  useUndoTourChange,
  useUpdateTour,
} from '../../api/tours';
import { playSuccessHaptics, showErrorToast, showSuccessToast } from '../../components/toast';
import { useToday } from '../../hooks/useClubClock';
import { formatDayAndTime } from '../../utils/clubTime';
import { joinDetails } from '../../utils/text';
import { describeAuthorAndChange, findLatestStateChange } from './eventText';
import { describeTourError } from './form/tourDraft';
import { formatStatus } from './labels';

/** `conflict`: someone else was first, and only a note was saved. `failed`: nothing was. */
export type ChangeResult = 'saved' | 'conflict' | 'failed';

export interface TourChanges {
  saveChange: (change: TourChange) => Promise<ChangeResult>;
  /** Expects the status that `tour` shows, and offers Undo. */
  changeStatus: (status: TourStatus, change?: TourChange) => Promise<ChangeResult>;
  /** Moves another date's tour to now, and marks it arrived. */
  arriveNow: () => Promise<ChangeResult>;
  undoChange: (eventId: string) => Promise<ChangeResult>;
  isPending: boolean;
}

/** The writes to one tour, with the toasts that report them. */
export function useTourChanges(tour: Tour): TourChanges {
  const { user, club } = useStaff();
  const today = useToday();
  const update = useUpdateTour(tour);
  const undo = useUndoTourChange(tour);

  function showConflict({ history }: TourDetail, defaultTitle: string, hasNote = false): void {
    const event = findLatestStateChange(history);
    const colleagueEvent = event?.authorId === user.id ? undefined : event;
    showErrorToast({
      title: colleagueEvent ? describeAuthorAndChange(colleagueEvent) : defaultTitle,
      detail: joinDetails(
        colleagueEvent && formatDayAndTime(colleagueEvent.occurredAt, club.timezone, today),
        hasNote && 'Your note was saved',
      ),
    });
  }

  async function undoChange(eventId: string): Promise<ChangeResult> {
    const result = await undo.run(eventId);
    if (!result.ok) return 'failed';
    const { tour: latest, isConflict } = result.data;
    if (isConflict) {
      showConflict(latest, ERROR_MESSAGES.undo_unavailable.title);
      return 'conflict';
    }
    showSuccessToast({ title: `${latest.prospectName} is back to ${formatStatus(latest.status)}` });
    return 'saved';
  }

  function showStatusChange({ prospectName, status, undoableChange }: TourDetail): void {
    showSuccessToast({
      title: `${prospectName} marked ${formatStatus(status)}`,
      action: undoableChange
        ? { label: 'Undo', onPress: () => void undoChange(undoableChange.eventId) }
        : undefined,
    });
  }

  async function saveChange(change: TourChange): Promise<ChangeResult> {
    const result = await update.run(change, { describe: describeTourError });
    if (!result.ok) return 'failed';
    const { tour: latest, isConflict } = result.data;
    // The server accepts a status that a colleague has already set.
    const wasColleagueFirst =
      change.status !== undefined &&
      !latest.undoableChange &&
      findLatestStateChange(latest.history)?.authorId !== user.id;
    if (isConflict || wasColleagueFirst) {
      showConflict(latest, 'This tour can no longer be changed that way', Boolean(change.note));
      return 'conflict';
    }
    if (change.status) showStatusChange(latest);
    else playSuccessHaptics();
    return 'saved';
  }

  const changeStatus: TourChanges['changeStatus'] = (status, change) =>
    saveChange({ status, expectedStatus: tour.status, ...change });

  return {
    saveChange,
    changeStatus,
    arriveNow: () => changeStatus('arrived', { startsAt: new Date().toISOString() }),
    undoChange,
    isPending: update.isPending || undo.isPending,
  };
}

import { describeError, type Message } from '../../../api/errorMessages';
import type { ApiError } from '../../../api/errors';
import type { NewTour, Tour, TourAssignee, TourChange, TourSource } from '../../../api/tours';
import { convertToInstant, getWallClock, type WallClock } from '../../../utils/clubTime';

const MIN_PHONE_DIGITS = 7;
const MAX_PHONE_DIGITS = 15;
const HALF_HOUR_MS = 30 * 60_000;
const DEFAULT_HOUR = 10;

export const MAX_NAME_LENGTH = 100;
export const MAX_PHONE_LENGTH = 30;

export interface TourDraft {
  name: string;
  phone: string;
  start: WallClock;
  assignee: TourAssignee | null;
  source: TourSource | null;
}

export interface DraftErrors {
  name?: string;
  phone?: string;
}

export function isPhoneNumber(text: string): boolean {
  const digitCount = text.replace(/\D/g, '').length;
  return digitCount >= MIN_PHONE_DIGITS && digitCount <= MAX_PHONE_DIGITS;
}

export function validateDraft({ name, phone }: TourDraft): DraftErrors | null {
  const errors = {
    name: name.trim() ? undefined : 'Enter the prospect’s name.',
    phone:
      !phone.trim() || isPhoneNumber(phone)
        ? undefined
        : 'Enter the whole number, or leave it empty.',
  };
  return errors.name || errors.phone ? errors : null;
}

/** Returns the next half hour, or the morning when `date` is after it. */
export function getDefaultStart(date: string, now: number, timezone: string): WallClock {
  const nextHalfHour = getWallClock((Math.floor(now / HALF_HOUR_MS) + 1) * HALF_HOUR_MS, timezone);
  return date > nextHalfHour.date ? { date, hour: DEFAULT_HOUR, minute: 0 } : nextHalfHour;
}

export function createDraft(tour: Tour, timezone: string): TourDraft {
  const { assignedStaffId: id, assignedStaffName: name } = tour;
  return {
    name: tour.prospectName,
    phone: tour.prospectPhone,
    start: getWallClock(tour.startsAt, timezone),
    assignee: id && name ? { id, name } : null,
    source: tour.source,
  };
}

export function hasTypedText(draft: TourDraft, initialDraft: TourDraft): boolean {
  return draft.name !== initialDraft.name || draft.phone !== initialDraft.phone;
}

export function convertToBooking(draft: TourDraft, timezone: string): NewTour {
  return {
    prospectName: draft.name.trim(),
    prospectPhone: draft.phone.trim(),
    startsAt: convertToInstant(draft.start, timezone),
    assignedStaffId: draft.assignee?.id ?? null,
    source: draft.source,
  };
}

/** Returns only the edited fields, so that a colleague's edit of another field is kept. */
export function getChanges(
  draft: TourDraft,
  initialDraft: TourDraft,
  timezone: string,
): TourChange {
  const initialEntries = new Map(Object.entries(convertToBooking(initialDraft, timezone)));
  return Object.fromEntries(
    Object.entries(convertToBooking(draft, timezone)).filter(
      ([field, value]) => value !== initialEntries.get(field),
    ),
  );
}

/** Words the refusals that a tour form cannot foresee. */
export function describeTourError(error: ApiError): Message {
  if (error.fieldErrors.assignedStaffId) {
    return { title: 'That person no longer takes tours here', detail: 'Choose someone else.' };
  }
  if (error.fieldErrors.followUpDate) {
    return { title: 'That follow-up day has passed', detail: 'Choose today or a later day.' };
  }
  return describeError(error);
}

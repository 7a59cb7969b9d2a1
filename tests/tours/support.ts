import { fireEvent, screen } from '@testing-library/react-native';

import type { Tour, TourDetail, TourEvent } from '../../src/api/tours';
import type { StaffUser } from '../../src/api/types';
import { flushUpdates, launchSignedIn, pressButton } from '../support/app';
import { fakeApi, type RecordedRequest } from '../support/fakeApi';
import { createUser, NOW } from '../support/fixtures';

export const TOURS_PATH = '/clubs/riverside/tours';
export const PATCH_ROUTE = 'PATCH /tours/priya';
export const STAFF = createUser(['tours.view', 'tours.manage']);

export const ARRIVED = {
  status: 'arrived',
  arrivedAt: '2027-01-12T16:06:00Z',
  allowedStatuses: ['completed', 'cancelled'],
  allowedActions: ['add_note', 'edit'],
} satisfies Partial<Tour>;
export const NO_SHOW = {
  status: 'no_show',
  allowedStatuses: ['arrived'],
  allowedActions: ['add_note', 'book_again'],
} satisfies Partial<Tour>;
export const COMPLETED = {
  status: 'completed',
  allowedStatuses: [],
  allowedActions: ['add_note', 'set_outcome', 'edit'],
} satisfies Partial<Tour>;

/** Priya Raman, scheduled in 6 minutes with the signed-in user. */
export function createTour(overrides: Partial<TourDetail> = {}): TourDetail {
  return {
    id: 'priya',
    clubId: 'riverside',
    prospectName: 'Priya Raman',
    prospectPhone: '(512) 555-0142',
    startsAt: '2027-01-12T16:30:00Z',
    assignedStaffId: 'dana',
    assignedStaffName: 'Dana Reyes',
    status: 'scheduled',
    note: null,
    source: null,
    isWalkIn: false,
    arrivedAt: null,
    outcome: null,
    followUpDate: null,
    allowedStatuses: ['arrived', 'completed', 'no_show', 'cancelled'],
    allowedActions: ['add_note', 'edit', 'reschedule'],
    history: [],
    undoableChange: null,
    ...overrides,
  };
}

/** A status change by a colleague. */
export function createEvent(overrides: Partial<TourEvent>): TourEvent {
  return {
    id: 'event',
    kind: 'status_changed',
    authorId: 'luis',
    authorName: 'Luis Ortega',
    occurredAt: NOW,
    oldValues: {},
    newValues: {},
    assignedStaffName: null,
    revertedEventId: null,
    ...overrides,
  };
}

export function setTours(tours: TourDetail[]) {
  fakeApi.setReply(`GET ${TOURS_PATH}`, tours);
  for (const tour of tours) fakeApi.setReply(`GET /tours/${tour.id}`, tour);
}

/** Answers `route` with `tour`, which every later read returns too. */
export function setWriteReply(route: string, tour: TourDetail) {
  fakeApi.setReply(route, () => {
    setTours([tour]);
    return tour;
  });
}

export function getBodies(route: string): RecordedRequest['body'][] {
  return fakeApi.getRequests(route).map(({ body }) => body);
}

interface LaunchOptions {
  user?: StaffUser;
  counts?: object;
}

export async function launchHome(
  tours: TourDetail[],
  { user = STAFF, counts }: LaunchOptions = {},
) {
  setTours(tours);
  fakeApi.setReply(`GET ${TOURS_PATH}/pending-counts`, {
    followUpCount: 0,
    overdueFollowUpCount: 0,
    unresolvedCount: 0,
    ...counts,
  });
  await launchSignedIn(user);
}

export async function launchTours(tours = [createTour()], options?: LaunchOptions) {
  await launchHome(tours, options);
  await pressButton(/^(Next tour|Arrived \d|No more tours|No tours scheduled)/);
}

export async function openDetail() {
  await pressButton('Priya Raman');
}

export async function pressOption(role: 'radio' | 'tab', name: string | RegExp) {
  fireEvent.press(screen.getByRole(role, { name }));
  await flushUpdates();
}

import type { Tour, TourEvent } from '../../src/api/tours';
import { describeEvent } from '../../src/screens/tours/eventText';
import { describeProgress } from '../../src/screens/tours/labels';
import { findNextTour } from '../../src/screens/tours/selection';
import { NOW, RIVERSIDE, TODAY } from '../support/fixtures';
import { ARRIVED, COMPLETED, createEvent, createTour } from './support';

const now = Date.parse(NOW);

test.each<[string | undefined, Partial<Tour>]>([
  ['In 2 h', { startsAt: '2027-01-12T18:24:00Z' }],
  ['Due now', { startsAt: NOW }],
  ['1 h 12 min late', { startsAt: '2027-01-12T15:12:00Z' }],
  [undefined, { startsAt: '2027-01-13T06:00:00Z' }],
  ['Arrived 18 min ago', ARRIVED],
  ['Arrived just now', { ...ARRIVED, arrivedAt: '2027-01-12T16:26:00Z' }],
  ['Follow up tomorrow', { ...COMPLETED, outcome: 'undecided', followUpDate: '2027-01-13' }],
])('the progress label is %p', (expected, values) => {
  expect(describeProgress(createTour(values), now, RIVERSIDE.timezone)?.text).toBe(expected);
});

test.each<[string, Partial<TourEvent>]>([
  ['Walked in', { kind: 'created', newValues: { status: 'arrived' } }],
  ['Marked completed · Joined', { newValues: { status: 'completed', outcome: 'joined' } }],
  ['Undone · Back to scheduled', { kind: 'status_reverted', newValues: { status: 'scheduled' } }],
  ['Follow up Fri, Jan 15', { kind: 'outcome_changed', newValues: { followUpDate: '2027-01-15' } }],
  ['Rescheduled to Today 10:24 AM', { kind: 'rescheduled', newValues: { startsAt: NOW } }],
  ['Unassigned', { kind: 'assigned' }],
  [
    'Phone removed',
    { kind: 'edited', oldValues: { prospectPhone: '555-0142' }, newValues: { prospectPhone: '' } },
  ],
])('the history reads "%s"', (expected, values) => {
  expect(describeEvent(createEvent(values), RIVERSIDE.timezone, TODAY)).toBe(expected);
});

describe('the next tour', () => {
  const own = createTour({ id: 'own' });
  const colleagues = createTour({ id: 'colleague', assignedStaffId: 'luis' });
  const unassigned = createTour({ id: 'unassigned', assignedStaffId: null });
  const veryLate = createTour({ id: 'late', startsAt: '2027-01-12T14:00:00Z' });

  test.each([
    ['the user’s own before a colleague’s', [colleagues, own], 'own'],
    ['an unassigned one before a colleague’s', [colleagues, unassigned], 'unassigned'],
    ['a colleague’s when no other is open', [createTour(COMPLETED), colleagues], 'colleague'],
    ['an upcoming one before one that is hours late', [veryLate, own], 'own'],
  ])('is %s', (_name, tours, expectedId) => {
    expect(findNextTour(tours, 'dana', now)?.id).toBe(expectedId);
  });
});

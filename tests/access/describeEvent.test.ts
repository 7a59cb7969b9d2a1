import type { AccessEvent } from '../../src/api/accessEvents';
import { describeEvent } from '../../src/screens/access/describeEvent';
import { createEvent } from './fixtures';

test.each<[Partial<AccessEvent>, string, string | null]>([
  [{ kind: 'member_entry' }, 'Entered · Main entrance', null],
  [
    { kind: 'denied', result: 'denied', detail: 'Wrong PIN' },
    'Denied · Wrong PIN',
    'Main entrance',
  ],
  [{ kind: 'quick_unlock' }, 'Quick Unlock · Main entrance', null],
  [
    { kind: 'quick_unlock', result: 'failed', detail: 'Controller refused' },
    'Unlock failed · Main entrance',
    'Controller refused',
  ],
  [{ kind: 'quick_unlock', result: 'denied' }, 'Unlock refused · Main entrance', null],
  [{ kind: 'mode_change', mode: 'unlocked' }, 'Main entrance set to Unlocked', null],
  [
    { kind: 'mode_change', result: 'failed', mode: 'locked' },
    'Main entrance not set to Locked',
    null,
  ],
])('%j reads "%s"', (fields, summary, note) => {
  expect(describeEvent(createEvent('Dana Reyes', fields))).toMatchObject({ summary, note });
});

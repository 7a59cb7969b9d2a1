import type { AccessEvent } from '../../src/api/accessEvents';
import type { Door } from '../../src/api/doors';
import { NOW } from '../support/fixtures';

export const DOORS_ROUTE = 'GET /clubs/riverside/doors';
export const EVENTS_ROUTE = 'GET /clubs/riverside/access-events';

export function createDoor(overrides: Partial<Door> = {}): Door {
  return {
    id: 'main',
    clubId: 'riverside',
    name: 'Main entrance',
    controllerId: 'controller',
    persistentMode: 'locked',
    online: true,
    offlineSince: null,
    allowedRoles: ['staff', 'manager', 'operator'],
    canUnlock: true,
    canChangeMode: false,
    ...overrides,
  };
}

export function createEvent(actorLabel: string, overrides: Partial<AccessEvent> = {}): AccessEvent {
  return {
    id: actorLabel,
    doorId: 'main',
    doorName: 'Main entrance',
    clubId: 'riverside',
    occurredAt: NOW,
    kind: 'member_entry',
    actorLabel,
    result: 'granted',
    detail: null,
    mode: null,
    memberId: null,
    ...overrides,
  };
}

export function createPage(items: AccessEvent[], overrides = {}) {
  return { items, nextCursor: null, historyLimitHours: null, ...overrides };
}

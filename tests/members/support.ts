import type { AccountAction } from '../../src/api/accountActions';
import type { MemberNote } from '../../src/api/memberNotes';
import type { MemberProfile, MemberSearchResult } from '../../src/api/members';
import type { Permission } from '../../src/api/types';
import {
  advanceTime,
  flushUpdates,
  launchSignedIn,
  openTab,
  pressButton,
  typeInto,
} from '../support/app';
import { fakeApi } from '../support/fakeApi';
import { createUser, NOW } from '../support/fixtures';

export function createSearchResult(name: string, id = name): MemberSearchResult {
  const [firstName = '', lastName = ''] = name.split(' ');
  return {
    id,
    firstName,
    lastName,
    name,
    memberNumber: '004217',
    status: 'past_due',
    homeClubId: 'riverside',
    homeClubName: 'Riverside',
    highlights: {
      name: [
        { text: name.slice(0, 2), isMatch: true },
        { text: name.slice(2), isMatch: false },
      ],
      memberNumber: [{ text: '004217', isMatch: false }],
      phone: [],
    },
  };
}

export function createPage<Item>(items: Item[], nextCursor: string | null = null) {
  return { items, nextCursor };
}

export function createNote(overrides: Partial<MemberNote> = {}): MemberNote {
  return {
    id: 'note',
    memberId: 'jose',
    authorId: 'dana',
    authorName: 'Dana Reyes',
    category: 'billing',
    body: 'Card expired',
    createdAt: NOW,
    editedAt: null,
    canEdit: true,
    canDelete: true,
    ...overrides,
  };
}

export function createAction(overrides: Partial<AccountAction> = {}): AccountAction {
  return {
    id: 'action',
    memberId: 'jose',
    staffId: 'dana',
    staffName: 'Dana Reyes',
    type: 'freeze',
    reason: 'Travelling',
    amountCents: null,
    status: 'done',
    failureReason: null,
    createdAt: NOW,
    ...overrides,
  };
}

export function setProfile(overrides: Partial<MemberProfile> = {}) {
  fakeApi.setReply('GET /members/jose', {
    id: 'jose',
    memberNumber: '004217',
    firstName: 'José',
    lastName: 'Álvarez',
    name: 'José Álvarez',
    phone: '(512) 555-0100',
    email: 'jose@example.com',
    homeClubId: 'riverside',
    homeClubName: 'Riverside',
    status: 'past_due',
    planName: 'All Access',
    joinDate: '2024-03-04',
    balanceDueCents: 2000,
    currency: 'USD',
    allowedActions: ['freeze', 'waive_fee', 'resend_agreement', 'cancel'],
    notes: [],
    noteCount: 0,
    accountActions: [],
    accountActionCount: 0,
    upcomingBookings: [],
    recentCheckIns: [],
    ...overrides,
  } satisfies MemberProfile);
}

export async function openMembersTab(
  permissions: Permission[] = ['notes.write'],
  userOverrides = {},
) {
  fakeApi.setReply('GET /members', createPage([createSearchResult('José Álvarez', 'jose')]));
  await launchSignedIn(createUser(['members.view', ...permissions], userOverrides));
  await openTab('Members');
}

export async function searchFor(query: string) {
  typeInto('Search members', query);
  await advanceTime(300);
  await flushUpdates();
}

export async function openProfile(
  overrides: Partial<MemberProfile> = {},
  ...tabOptions: Parameters<typeof openMembersTab>
) {
  setProfile(overrides);
  await openMembersTab(...tabOptions);
  await searchFor('jo');
  await pressButton(/José Álvarez/);
}

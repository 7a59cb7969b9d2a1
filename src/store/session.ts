import { create } from 'zustand';

export interface Session {
  token: string;
  expiresAt: string;
}

export type SignOutReason = 'expired' | 'notApproved';

interface SessionState {
  isRestored: boolean;
  session: Session | null;
  activeClubId: string | null;
  /** Why the last session ended, unless the user ended it. */
  signOutReason: SignOutReason | null;
}

export const useSessionStore = create<SessionState>(() => ({
  isRestored: false,
  session: null,
  activeClubId: null,
  signOutReason: null,
}));

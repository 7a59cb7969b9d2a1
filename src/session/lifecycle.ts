/** Starts, restores and ends the session across the API client, the caches and the stores. */
import { configureClient, sendRequest } from '../api/client';
import type { ApiError } from '../api/errors';
import { reloadMe, setMe } from '../api/me';
import { clearCache, restoreCache } from '../api/persistedCache';
import type { Schemas } from '../api/types';
import { hideToast } from '../components/toast';
import { type Session, type SignOutReason, useSessionStore } from '../store/session';
import type { SecureStorage, Services } from './services';
import { deleteSession, loadSession, saveActiveClubId, saveSession } from './storage';

let secureStorage: SecureStorage;

export function hasExpired(session: Session, now: number): boolean {
  return Date.parse(session.expiresAt) <= now;
}

function handleSessionError({ code }: ApiError): void {
  if (code === 'invalid_session') void endSession('expired');
  if (code === 'account_not_approved') void endSession('notApproved');
  if (code === 'permission_denied' || code === 'club_not_assigned') void reloadMe();
}

export async function restoreSession(services: Services): Promise<void> {
  secureStorage = services.secureStorage;
  configureClient(services.apiUrl, handleSessionError);

  const { session, activeClubId } = await loadSession(secureStorage);
  if (session && !hasExpired(session, Date.now())) {
    // An unreadable cache is discarded, and the data is fetched again.
    await restoreCache().catch(clearCache);
    useSessionStore.setState({ session, activeClubId });
  } else {
    await endSession(session ? 'expired' : null);
  }
  useSessionStore.setState({ isRestored: true });
}

export async function signIn(credentials: Schemas['SignInRequest']): Promise<void> {
  const session = await sendRequest('post', '/auth/sign-in', { body: credentials });
  const user = await sendRequest('get', '/me', { token: session.token });
  await clearCache();
  // Without working secure storage, the session lasts until the app closes.
  await saveSession(secureStorage, session).catch(() => deleteSession(secureStorage));
  setMe(user);
  useSessionStore.setState({ session, signOutReason: null });
}

export async function signOut(): Promise<void> {
  // The phone is cleared whether or not the server can be reached.
  sendRequest('post', '/auth/sign-out', {}).catch(() => {});
  await endSession(null);
}

export async function endSession(signOutReason: SignOutReason | null): Promise<void> {
  useSessionStore.setState({ session: null, activeClubId: null, signOutReason });
  hideToast();
  await Promise.allSettled([clearCache(), deleteSession(secureStorage)]);
}

export function selectClub(clubId: string): void {
  useSessionStore.setState({ activeClubId: clubId });
  void saveActiveClubId(clubId);
}

import AsyncStorage from '@react-native-async-storage/async-storage';

import type { Session } from '../store/session';
import type { SecureStorage } from './services';

const TOKEN_KEY = 'frontrack.token';
// Not beside the token: iOS keeps the keychain across a reinstall, which must sign the user out.
const EXPIRY_KEY = 'frontrack.expiresAt';
const CLUB_KEY = 'frontrack.activeClubId';

export async function loadSession(
  secureStorage: SecureStorage,
): Promise<{ session: Session | null; activeClubId: string | null }> {
  // Unreadable storage, such as a keystore whose key was invalidated, holds no session.
  const [token, expiresAt, activeClubId = null] = await Promise.all([
    secureStorage.getItemAsync(TOKEN_KEY),
    AsyncStorage.getItem(EXPIRY_KEY),
    AsyncStorage.getItem(CLUB_KEY),
  ]).catch(() => []);
  return { session: token && expiresAt ? { token, expiresAt } : null, activeClubId };
}

export async function saveSession(secureStorage: SecureStorage, session: Session): Promise<void> {
  await secureStorage.setItemAsync(TOKEN_KEY, session.token);
  await AsyncStorage.setItem(EXPIRY_KEY, session.expiresAt);
}

export function saveActiveClubId(clubId: string): Promise<void> {
  return AsyncStorage.setItem(CLUB_KEY, clubId);
}

export async function deleteSession(secureStorage: SecureStorage): Promise<void> {
  await Promise.allSettled([
    AsyncStorage.multiRemove([EXPIRY_KEY, CLUB_KEY]),
    secureStorage.deleteItemAsync(TOKEN_KEY),
  ]);
}

import type * as SecureStore from 'expo-secure-store';

export type SecureStorage = Pick<
  typeof SecureStore,
  'getItemAsync' | 'setItemAsync' | 'deleteItemAsync'
>;

/** What an entry point hands to the app. */
export interface Services {
  apiUrl: string;
  secureStorage: SecureStorage;
}

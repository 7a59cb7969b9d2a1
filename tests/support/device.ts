import AsyncStorage from '@react-native-async-storage/async-storage';
import NetInfo from '@react-native-community/netinfo';
import { act } from '@testing-library/react-native';
import { AppState, type AppStateStatus } from 'react-native';

const secureItems = new Map<string, string>();

export const secureStorage = {
  getItemAsync: async (key: string) => secureItems.get(key) ?? null,
  setItemAsync: async (key: string, value: string) => void secureItems.set(key, value),
  deleteItemAsync: async (key: string) => void secureItems.delete(key),
};

/** Returns everything in AsyncStorage as one string. */
export async function readStoredText() {
  return JSON.stringify(await AsyncStorage.multiGet(await AsyncStorage.getAllKeys()));
}

interface NetworkState {
  isConnected: boolean;
  isInternetReachable?: boolean | null;
}

let networkState: NetworkState;
let networkListener: ((state: NetworkState) => void) | undefined;
let appState: AppStateStatus;
const appStateListeners = new Set<(state: AppStateStatus) => void>();

/** Like iOS, it reports no change while the app is in the background. */
export async function setNetwork(state: NetworkState) {
  networkState = state;
  if (appState !== 'background') await act(async () => networkListener?.(state));
}

export async function setAppState(state: AppStateStatus) {
  appState = state;
  await act(async () => appStateListeners.forEach((listener) => listener(state)));
}

export const sockets: FakeWebSocket[] = [];

class FakeWebSocket {
  onopen?: () => void;
  onmessage?: (event: { data: string }) => void;
  onclose?: () => void;
  send = jest.fn();
  close = jest.fn();

  constructor(readonly url: string) {
    sockets.push(this);
  }
}

export async function sendLiveUpdate(topic: string, clubId: string | null = 'riverside') {
  await act(async () => sockets.at(-1)?.onmessage?.({ data: JSON.stringify({ topic, clubId }) }));
}

export async function closeSocketFromServer() {
  await act(async () => sockets.at(-1)?.onclose?.());
}

export function resetDevice() {
  secureItems.clear();
  sockets.length = 0;
  Object.assign(globalThis, { WebSocket: FakeWebSocket });
  networkState = { isConnected: true };
  networkListener = undefined;
  (NetInfo.addEventListener as jest.Mock).mockImplementation((listener) => {
    networkListener = listener;
    listener(networkState);
    return () => (networkListener = undefined);
  });
  (NetInfo.refresh as jest.Mock).mockImplementation(async () => networkListener?.(networkState));
  appState = 'active';
  appStateListeners.clear();
  (AppState.addEventListener as jest.Mock).mockImplementation((_event, listener) => {
    appStateListeners.add(listener);
    return { remove: () => appStateListeners.delete(listener) };
  });
}

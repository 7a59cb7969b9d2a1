import NetInfo from '@react-native-community/netinfo';
import { AppState } from 'react-native';
import { create } from 'zustand';

export const useConnectivityStore = create<{ isOffline: boolean }>(() => ({ isOffline: false }));

/** Tracks the network until the returned function is called. */
export function watchConnectivity(apiUrl: string): () => void {
  // NetInfo would poll a Google address. Reachability is unused: it is false on working networks.
  NetInfo.configure({ reachabilityUrl: `${apiUrl}/health`, reachabilityShouldRun: () => false });
  const unsubscribe = NetInfo.addEventListener(({ isConnected }) => {
    useConnectivityStore.setState({ isOffline: isConnected === false });
  });
  // iOS reports no change that happens in the background, and a stale state would block writes.
  const subscription = AppState.addEventListener('change', (state) => {
    if (state === 'active') void NetInfo.refresh();
  });
  return () => {
    unsubscribe();
    subscription.remove();
  };
}

import NetInfo from '@react-native-community/netinfo';
import { create } from 'zustand';

export const useConnectivityStore = create<{ isOffline: boolean }>(() => ({ isOffline: false }));

/** Tracks the network until the returned function is called. */
export function watchConnectivity(apiUrl: string): () => void {
  // NetInfo would poll a Google address. Reachability is unused: it is false on working networks.
  NetInfo.configure({ reachabilityUrl: `${apiUrl}/health`, reachabilityShouldRun: () => false });
  return NetInfo.addEventListener(({ isConnected }) => {
    useConnectivityStore.setState({ isOffline: isConnected === false });
  });
}

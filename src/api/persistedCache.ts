import AsyncStorage from '@react-native-async-storage/async-storage';
import { createAsyncStoragePersister } from '@tanstack/query-async-storage-persister';
import {
  type PersistedClient,
  type PersistedQueryClientSaveOptions,
  persistQueryClientRestore,
  persistQueryClientSubscribe,
} from '@tanstack/react-query-persist-client';
import Constants from 'expo-constants';

import { queryClient, SESSION_LIFETIME_MS } from './queryClient';

const CACHE_KEY = 'frontrack.cache';

/** Stores each query as its last successful result, marked for a refetch on first use. */
function serializeClient(client: PersistedClient): string {
  const queries = client.clientState.queries.map((query) => ({
    ...query,
    state: {
      ...query.state,
      status: 'success',
      error: null,
      fetchFailureReason: null,
      isInvalidated: true,
    },
  }));
  return JSON.stringify({ ...client, clientState: { queries, mutations: [] } });
}

function createPersistOptions(): PersistedQueryClientSaveOptions {
  const persister = createAsyncStoragePersister({
    storage: AsyncStorage,
    key: CACHE_KEY,
    serialize: serializeClient,
  });
  return { queryClient, persister, buster: Constants.expoConfig?.version };
}

export function restoreCache(): Promise<void> {
  return persistQueryClientRestore({ ...createPersistOptions(), maxAge: SESSION_LIFETIME_MS });
}

/** Saves the queries that have `meta.persist` until the returned function is called. */
export function startSavingCache(): () => void {
  return persistQueryClientSubscribe({
    ...createPersistOptions(),
    dehydrateOptions: {
      shouldDehydrateQuery: ({ meta, state }) => meta?.persist === true && state.data !== undefined,
    },
  });
}

export async function clearCache(): Promise<void> {
  queryClient.clear();
  await AsyncStorage.removeItem(CACHE_KEY);
}

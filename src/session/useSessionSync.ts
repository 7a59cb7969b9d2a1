import { focusManager } from '@tanstack/react-query';
import { useEffect, useState } from 'react';
import { AppState } from 'react-native';

import { connectLiveUpdates } from '../api/liveUpdates';
import { queryClient } from '../api/queryClient';
import { useClockStore } from '../store/clock';
import { useConnectivityStore } from '../store/connectivity';
import type { Session } from '../store/session';
import { endSession, hasExpired } from './lifecycle';

function useIsInBackground(): boolean {
  const [isInBackground, setIsInBackground] = useState(AppState.currentState === 'background');
  useEffect(() => {
    const subscription = AppState.addEventListener('change', (state) => {
      setIsInBackground(state === 'background');
      focusManager.setFocused(state !== 'background');
    });
    return () => subscription.remove();
  }, []);
  return isInBackground;
}

/** Keeps a session's data current, and ends the session when it expires. */
export function useSessionSync(apiUrl: string, session: Session): void {
  const isOffline = useConnectivityStore((state) => state.isOffline);
  const isInBackground = useIsInBackground();
  const isExpired = useClockStore(({ now }) => hasExpired(session, now));

  useEffect(() => {
    if (isExpired) void endSession('expired');
  }, [isExpired]);

  useEffect(() => {
    if (!isOffline && !isInBackground) return connectLiveUpdates(apiUrl, session.token);
  }, [apiUrl, session.token, isOffline, isInBackground]);

  useEffect(
    () =>
      useConnectivityStore.subscribe((state, previousState) => {
        if (previousState.isOffline && !state.isOffline) void queryClient.invalidateQueries();
      }),
    [],
  );
}

import { QueryClientProvider } from '@tanstack/react-query';
import { useFonts } from 'expo-font';
import * as SplashScreen from 'expo-splash-screen';
import { StatusBar } from 'expo-status-bar';
import { type ReactNode, useEffect } from 'react';
import { ErrorBoundary } from 'react-error-boundary';
import { StyleSheet } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';

import { startSavingCache } from './api/persistedCache';
import { queryClient } from './api/queryClient';
import { CrashFallback } from './components/CrashFallback';
import { ToastHost } from './components/ToastHost';
import { SignedInRoot } from './navigation/SignedInRoot';
import { SignedOutNavigator } from './navigation/SignedOutNavigator';
import { restoreSession } from './session/lifecycle';
import type { Services } from './session/services';
import { startClock } from './store/clock';
import { watchConnectivity } from './store/connectivity';
import { useSessionStore } from './store/session';
import { colors } from './theme';
import { fontAssets } from './theme/fontAssets';

void SplashScreen.preventAutoHideAsync();

export function App({ services }: { services: Services }): ReactNode {
  const [areFontsLoaded, fontError] = useFonts(fontAssets);
  const session = useSessionStore((state) => state.session);
  const isRestored = useSessionStore((state) => state.isRestored);
  const isReady = isRestored && (areFontsLoaded || fontError !== null);

  useEffect(() => void restoreSession(services), [services]);
  useEffect(() => watchConnectivity(services.apiUrl), [services]);
  useEffect(() => startClock(), []);
  useEffect(() => (isRestored ? startSavingCache() : undefined), [isRestored]);
  useEffect(() => {
    if (isReady) SplashScreen.hide();
  }, [isReady]);

  if (!isReady) return null;
  return (
    <GestureHandlerRootView style={styles.root}>
      <SafeAreaProvider initialMetrics={initialWindowMetrics}>
        <KeyboardProvider>
          <QueryClientProvider client={queryClient}>
            <StatusBar style="light" />
            <ErrorBoundary FallbackComponent={CrashFallback} onReset={() => queryClient.clear()}>
              {session ? (
                <SignedInRoot apiUrl={services.apiUrl} session={session} />
              ) : (
                <SignedOutNavigator />
              )}
            </ErrorBoundary>
            <ToastHost />
          </QueryClientProvider>
        </KeyboardProvider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}

const styles = StyleSheet.create({ root: { flex: 1, backgroundColor: colors.background } });

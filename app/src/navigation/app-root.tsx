import { QueryClientProvider } from '@tanstack/react-query';
import { hideAsync, preventAutoHideAsync } from 'expo-splash-screen';
import { StatusBar } from 'expo-status-bar';
import { useEffect, useState, useSyncExternalStore, type ReactElement } from 'react';
import { Appearance } from 'react-native';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { queryCache } from '@/core/query-cache';
import { startUp } from '@/core/start-up';
import { useTypefaces } from '@/delivery/typefaces';
import { fetchHomeAhead } from '@/features/bookings/api/bookings.api';
import { SchemeContext } from '@/hooks/use-palette';
import { stageOf, useAccount } from '@/store/account.store';
import { AppFrame } from './app-frame';

void preventAutoHideAsync();

// useColorScheme on the web misses a change between its first render and its effect.
function watchScheme(changed: () => void): () => void {
  const watch = Appearance.addChangeListener(changed);
  return () => watch.remove();
}

export function AppRoot(): ReactElement | null {
  const scheme = useSyncExternalStore(watchScheme, Appearance.getColorScheme) === 'dark' ? 'dark' : 'light';
  const hasTypefaces = useTypefaces();
  const [hasStarted, setStarted] = useState(false);
  useEffect(() => {
    void startUp().then(() => {
      if (stageOf(useAccount.getState()) === 'Consumer') fetchHomeAhead();
      setStarted(true);
    });
  }, []);

  const isReady = hasStarted && hasTypefaces;
  useEffect(() => {
    if (isReady) void hideAsync();
  }, [isReady]);

  if (!isReady) return null;
  return (
    <SchemeContext value={scheme}>
      <QueryClientProvider client={queryCache}>
        <SafeAreaProvider>
          <StatusBar style="auto" />
          <AppFrame />
        </SafeAreaProvider>
      </QueryClientProvider>
    </SchemeContext>
  );
}

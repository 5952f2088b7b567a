import { Inter_400Regular } from '@expo-google-fonts/inter/400Regular';
import { Inter_600SemiBold } from '@expo-google-fonts/inter/600SemiBold';
import { PlusJakartaSans_700Bold } from '@expo-google-fonts/plus-jakarta-sans/700Bold';
import { QueryClientProvider } from '@tanstack/react-query';
import { FontDisplay, useFonts } from 'expo-font';
import { hideAsync, preventAutoHideAsync } from 'expo-splash-screen';
import { StatusBar } from 'expo-status-bar';
import { useEffect, useState, type ReactElement } from 'react';
import { Platform, useColorScheme } from 'react-native';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { queryCache } from '@/core/query-cache';
import { startUp } from '@/core/start-up';
import { SchemeContext } from '@/hooks/use-palette';
import { AppFrame } from './app-frame';

void preventAutoHideAsync();

const FONTS = Object.fromEntries(
  Object.entries({ Inter_400Regular, Inter_600SemiBold, PlusJakartaSans_700Bold }).map(([name, uri]) => [
    name,
    { uri, display: FontDisplay.SWAP },
  ]),
);

export function AppRoot(): ReactElement | null {
  const scheme = useColorScheme() === 'dark' ? 'dark' : 'light';
  const [hasFonts, fontError] = useFonts(FONTS);
  const [hasStarted, setStarted] = useState(false);
  useEffect(() => void startUp().then(() => setStarted(true)), []);

  const isReady = hasStarted && (Platform.OS === 'web' || hasFonts || fontError !== null);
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

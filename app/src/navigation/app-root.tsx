import { Inter_400Regular } from '@expo-google-fonts/inter/400Regular';
import { Inter_600SemiBold } from '@expo-google-fonts/inter/600SemiBold';
import { PlusJakartaSans_700Bold } from '@expo-google-fonts/plus-jakarta-sans/700Bold';
import { QueryClientProvider } from '@tanstack/react-query';
import { FontDisplay, useFonts } from 'expo-font';
import { hideAsync, preventAutoHideAsync } from 'expo-splash-screen';
import { StatusBar } from 'expo-status-bar';
import { useEffect, useState, type ReactElement } from 'react';
import { KeyboardAvoidingView, Platform, useColorScheme } from 'react-native';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { OfflineBanner } from '@/components/feedback/offline-banner';
import { ToastHost } from '@/components/feedback/toast-host';
import { TouchRoot } from '@/components/base/touch-root';
import { SIZE } from '@/constants/theme';
import { queryCache } from '@/core/query-cache';
import { startUp } from '@/core/start-up';
import { paletteStyles, SchemeContext } from '@/hooks/use-palette';
import { RootNavigator } from './root.navigator';

void preventAutoHideAsync();

const FONTS = Object.fromEntries(
  Object.entries({ Inter_400Regular, Inter_600SemiBold, PlusJakartaSans_700Bold }).map(([name, uri]) => [
    name,
    { uri, display: FontDisplay.SWAP },
  ]),
);

const useStyles = paletteStyles((palette) => ({
  window: { flex: 1, alignItems: 'center', backgroundColor: palette.ground },
  column: {
    flex: 1,
    width: '100%',
    maxWidth: SIZE.column,
    overflow: 'hidden',
    boxShadow: `0 0 0 1px ${palette.line}`,
  },
}));

/** One centred column that ends where the keyboard begins. */
function Frame(): ReactElement {
  const styles = useStyles();
  return (
    <TouchRoot style={styles.window}>
      <KeyboardAvoidingView role="main" behavior="padding" style={styles.column}>
        <OfflineBanner />
        {/* Measures the insets again, since the banner or the keyboard may already cover one. */}
        <SafeAreaProvider>
          <RootNavigator />
          <ToastHost />
        </SafeAreaProvider>
      </KeyboardAvoidingView>
    </TouchRoot>
  );
}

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
          <Frame />
        </SafeAreaProvider>
      </QueryClientProvider>
    </SchemeContext>
  );
}

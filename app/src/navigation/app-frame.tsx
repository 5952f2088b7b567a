import type { ReactElement } from 'react';
import { KeyboardAvoidingView } from 'react-native';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { TouchRoot } from '@/components/base/touch-root';
import { OfflineBanner } from '@/components/feedback/offline-banner';
import { ToastHost } from '@/components/feedback/toast-host';
import { SIZE } from '@/constants/theme';
import { paletteStyles } from '@/hooks/use-palette';
import { RootNavigator } from './root.navigator';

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
export function AppFrame(): ReactElement {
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

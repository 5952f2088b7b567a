import type { ReactElement } from 'react';
import { KeyboardAvoidingView } from 'react-native';
import { SafeAreaProvider, useSafeAreaInsets } from 'react-native-safe-area-context';
import { TapGuard } from '@/components/base/tap-guard';
import { TouchRoot } from '@/components/base/touch-root';
import { OfflineBanner } from '@/components/feedback/offline-banner';
import { ToastHost } from '@/components/feedback/toast-host';
import { WriteResults } from '@/components/feedback/write-results';
import { SIZE } from '@/constants/theme';
import { paletteStyles } from '@/hooks/use-palette';
import { useWidthClaims } from '@/hooks/use-whole-width';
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
  wide: { maxWidth: '100%' },
}));

/** One centred column that starts below the status bar and ends where the keyboard begins. */
export function AppFrame(): ReactElement {
  const styles = useStyles();
  const isWide = useWidthClaims(({ count }) => count > 0);
  const { top } = useSafeAreaInsets();
  return (
    <TapGuard>
      <TouchRoot style={styles.window}>
        <KeyboardAvoidingView
          role="main"
          behavior="padding"
          style={[styles.column, isWide && styles.wide, { paddingTop: top }]}
        >
          <OfflineBanner />
          <WriteResults />
          {/* Measures the insets again, since the keyboard may already cover the lower one. */}
          <SafeAreaProvider>
            <RootNavigator />
            <ToastHost />
          </SafeAreaProvider>
        </KeyboardAvoidingView>
      </TouchRoot>
    </TapGuard>
  );
}

import {
  createNavigationContainerRef,
  DarkTheme,
  DefaultTheme,
  NavigationContainer,
} from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { useContext, useMemo, type ComponentType, type ReactElement } from 'react';
import { CrashBoundary } from '@/components/feedback/crash-boundary';
import { PALETTES } from '@/constants/theme';
import type { RootRoutes } from '@/core/route-types';
import { keepInstalled } from '@/delivery/installed-app';
import { lazyPart } from '@/delivery/lazy';
import { SchemeContext } from '@/hooks/use-palette';
import { screensKeyOf, stageOf, useAccount, type Stage } from '@/store/account.store';
import { ConsumerNavigator } from './consumer.navigator';
import { linksFor } from './links';
import { invitationScreens } from './screens/invitation-screens';

const Root = createNativeStackNavigator<RootRoutes>();
const navigation = createNavigationContainerRef<RootRoutes>();

keepInstalled(() => navigation.isReady() && !navigation.canGoBack());

// Most visits are a consumer's, so theirs is the one home in the first download.
const NAVIGATORS: Record<Stage, ComponentType> = {
  Consumer: ConsumerNavigator,
  Guest: lazyPart(async () => (await import('./guest.navigator')).GuestNavigator),
  Joining: lazyPart(async () => (await import('./joining.navigator')).JoiningNavigator),
  Manager: lazyPart(async () => (await import('./manager.navigator')).ManagerNavigator, { ahead: false }),
};

const VerifyEmail = lazyPart(
  async () => (await import('@/features/accounts/screens/verify-email.screen')).VerifyEmailScreen,
);
const ResetPassword = lazyPart(
  async () => (await import('@/features/accounts/screens/new-password.screen')).NewPasswordScreen,
);

/** Mounts the one navigator that fits the user. The two mailed links work beside any of them. */
export function RootNavigator(): ReactElement {
  const stage = useAccount(stageOf);
  const screensKey = useAccount(screensKeyOf);
  const scheme = useContext(SchemeContext);
  const linking = useMemo(() => linksFor(stage), [stage]);
  const theme = useMemo(() => {
    const base = scheme === 'dark' ? DarkTheme : DefaultTheme;
    return { ...base, colors: { ...base.colors, background: PALETTES[scheme].ground } };
  }, [scheme]);

  return (
    <NavigationContainer ref={navigation} theme={theme} linking={linking} documentTitle={{ enabled: false }}>
      <Root.Navigator
        screenOptions={{ headerShown: false, animation: 'none' }}
        screenLayout={({ children }) => <CrashBoundary>{children}</CrashBoundary>}
      >
        <Root.Screen name={stage} navigationKey={screensKey} component={NAVIGATORS[stage]} />
        {invitationScreens}
        <Root.Screen name="VerifyEmail" component={VerifyEmail} />
        <Root.Screen name="ResetPassword" component={ResetPassword} />
      </Root.Navigator>
    </NavigationContainer>
  );
}

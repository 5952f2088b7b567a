import { DarkTheme, DefaultTheme, NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { useContext, useMemo, type ComponentType, type ReactElement } from 'react';
import { CrashBoundary } from '@/components/feedback/crash-boundary';
import { PALETTES } from '@/constants/theme';
import type { RootRoutes } from '@/core/route-types';
import { NewPasswordScreen } from '@/features/accounts/screens/new-password.screen';
import { VerifyEmailScreen } from '@/features/accounts/screens/verify-email.screen';
import { SchemeContext } from '@/hooks/use-palette';
import { stageOf, useAccount, type Stage } from '@/store/account.store';
import { ConsumerNavigator } from './consumer.navigator';
import { GuestNavigator } from './guest.navigator';
import { JoiningNavigator } from './joining.navigator';
import { linksFor } from './links';
import { ManagerNavigator } from './manager.navigator';
import { invitationScreens } from './screens/invitation-screens';

const Root = createNativeStackNavigator<RootRoutes>();

// Functions, here and in each navigator, so that a screen's code runs only when it is first opened.
const NAVIGATORS: Record<Stage, () => ComponentType> = {
  Guest: () => GuestNavigator,
  Joining: () => JoiningNavigator,
  Manager: () => ManagerNavigator,
  Consumer: () => ConsumerNavigator,
};

/** Mounts the one navigator that fits the user. The two mailed links work beside any of them. */
export function RootNavigator(): ReactElement {
  const stage = useAccount(stageOf);
  const scheme = useContext(SchemeContext);
  const linking = useMemo(() => linksFor(stage), [stage]);
  const theme = useMemo(() => {
    const base = scheme === 'dark' ? DarkTheme : DefaultTheme;
    return { ...base, colors: { ...base.colors, background: PALETTES[scheme].ground } };
  }, [scheme]);

  return (
    <NavigationContainer theme={theme} linking={linking} documentTitle={{ enabled: false }}>
      <Root.Navigator
        screenOptions={{ headerShown: false, animation: 'none' }}
        screenLayout={({ children }) => <CrashBoundary>{children}</CrashBoundary>}
      >
        <Root.Screen name={stage} getComponent={NAVIGATORS[stage]} />
        {invitationScreens}
        <Root.Screen name="VerifyEmail" getComponent={() => VerifyEmailScreen} />
        <Root.Screen name="ResetPassword" getComponent={() => NewPasswordScreen} />
      </Root.Navigator>
    </NavigationContainer>
  );
}

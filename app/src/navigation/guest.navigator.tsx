import { createNativeStackNavigator } from '@react-navigation/native-stack';
import type { ReactElement } from 'react';
import type { GuestRoutes } from '@/core/route-types';
import { ForgotPasswordScreen } from '@/features/accounts/screens/forgot-password.screen';
import { RegisterScreen } from '@/features/accounts/screens/register.screen';
import { SignInScreen } from '@/features/accounts/screens/sign-in.screen';
import { WelcomeScreen } from '@/features/accounts/screens/welcome.screen';
import { useAccount } from '@/store/account.store';

const Guest = createNativeStackNavigator<GuestRoutes>();

export function GuestNavigator(): ReactElement {
  const wasSignedIn = useAccount((state) => state.departure !== null);
  return (
    <Guest.Navigator
      initialRouteName={wasSignedIn ? 'SignIn' : 'Welcome'}
      screenOptions={{ headerShown: false }}
    >
      <Guest.Screen name="Welcome" getComponent={() => WelcomeScreen} />
      <Guest.Screen name="Register" getComponent={() => RegisterScreen} />
      <Guest.Screen name="SignIn" getComponent={() => SignInScreen} />
      <Guest.Screen name="ForgotPassword" getComponent={() => ForgotPasswordScreen} />
    </Guest.Navigator>
  );
}

import { createNativeStackNavigator } from '@react-navigation/native-stack';
import type { RootRoutes } from '@/core/route-types';
import { lazyPart } from '@/delivery/lazy';

const { Screen } = createNativeStackNavigator<RootRoutes>();

const Invitation = lazyPart(
  async () => (await import('@/features/organisations/screens/invitation.screen')).InvitationScreen,
  { ahead: false },
);

export const invitationScreens = <Screen name="Invitation" component={Invitation} />;

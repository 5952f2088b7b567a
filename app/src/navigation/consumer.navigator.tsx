import { createNativeStackNavigator } from '@react-navigation/native-stack';
import type { ReactElement } from 'react';
import type { ConsumerRoutes } from '@/core/route-types';
import { EmailHint } from '@/features/accounts/components/email-hint';
import { MyBookingsScreen } from '@/features/bookings/screens/my-bookings.screen';
import { PushInvitation } from '@/features/notifications/components/push-prompts';
import { useMe } from '@/store/account.store';
import { HomeFrame } from './home-frame';
import { memberScreens } from './screens/member-screens';

const Consumer = createNativeStackNavigator<ConsumerRoutes>();

function ConsumerHome(): ReactElement {
  return (
    <HomeFrame eyebrow="Hello," name={useMe().displayName}>
      <MyBookingsScreen
        invitation={
          <PushInvitation>
            <EmailHint />
          </PushInvitation>
        }
      />
    </HomeFrame>
  );
}

export function ConsumerNavigator(): ReactElement {
  return (
    <Consumer.Navigator screenOptions={{ headerShown: false }}>
      <Consumer.Screen name="MyBookings" component={ConsumerHome} />
      {memberScreens}
    </Consumer.Navigator>
  );
}

import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import type { ReactElement } from 'react';
import type { ManagerTabRoutes } from '@/core/route-types';
import { DayBookingsScreen } from '@/features/bookings/screens/day-bookings.screen';
import { CapabilitiesScreen } from '@/features/catalogue/screens/capabilities.screen';
import { ResourcesScreen } from '@/features/availability/screens/resources.screen';
import { PushInvitation } from '@/features/notifications/components/push-prompts';
import { useManagers } from '@/features/organisations/api/organisations.api';
import { OrganisationScreen } from '@/features/organisations/screens/organisation.screen';
import { useMembership } from '@/store/account.store';
import { CapsuleTabs } from './capsule-tabs';
import { HomeFrame } from './home-frame';

const Tabs = createBottomTabNavigator<ManagerTabRoutes>();

export function ManagerHome(): ReactElement {
  const { organisation } = useMembership();
  const waiting = useManagers().data?.filter((manager) => manager.waiting).length;
  return (
    <HomeFrame eyebrow="Managing" name={organisation.name}>
      {/* Not lazy: every tab's list is then on the device when the network goes. */}
      <Tabs.Navigator
        screenOptions={{ headerShown: false, lazy: false }}
        tabBar={(props) => <CapsuleTabs {...props} />}
      >
        <Tabs.Screen name="Bookings">
          {(props) => <DayBookingsScreen {...props} invitation={<PushInvitation />} />}
        </Tabs.Screen>
        <Tabs.Screen name="Resources" component={ResourcesScreen} />
        <Tabs.Screen name="Capabilities" component={CapabilitiesScreen} />
        <Tabs.Screen name="Organisation" component={OrganisationScreen} options={{ tabBarBadge: waiting }} />
      </Tabs.Navigator>
    </HomeFrame>
  );
}

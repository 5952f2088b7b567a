import { createNativeStackNavigator } from '@react-navigation/native-stack';
import type { ReactElement } from 'react';
import type { ManagerRoutes } from '@/core/route-types';
import { ManagerHome } from './manager-tabs.navigator';
import { dayScreens } from './screens/day-screens';
import { memberScreens } from './screens/member-screens';
import { peopleScreens } from './screens/people-screens';
import { setupScreens } from './screens/setup-screens';

const Manager = createNativeStackNavigator<ManagerRoutes>();

export function ManagerNavigator(): ReactElement {
  return (
    <Manager.Navigator screenOptions={{ headerShown: false }}>
      <Manager.Screen name="ManagerHome" component={ManagerHome} />
      {setupScreens}
      {dayScreens}
      {peopleScreens}
      {memberScreens}
    </Manager.Navigator>
  );
}

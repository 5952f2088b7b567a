import { createNativeStackNavigator } from '@react-navigation/native-stack';
import type { ReactElement } from 'react';
import type { ManagerRoutes } from '@/core/route-types';
import { AvailabilityScreen } from '@/features/availability/screens/availability.screen';
import { RuleEditScreen } from '@/features/availability/screens/rule-edit.screen';
import { CapabilityEditScreen } from '@/features/catalogue/screens/capability-edit.screen';
import { ResourceEditScreen } from '@/features/catalogue/screens/resource-edit.screen';
import { DeleteCapabilityRow } from '@/features/removal/components/delete-capability-row';
import { DeleteResourceRow } from '@/features/removal/components/delete-resource-row';
import { ManagerHome } from './manager-tabs.navigator';
import { memberScreens } from './member-screens';

const Manager = createNativeStackNavigator<ManagerRoutes>();

export function ManagerNavigator(): ReactElement {
  return (
    <Manager.Navigator screenOptions={{ headerShown: false }}>
      <Manager.Screen name="ManagerHome" component={ManagerHome} />
      <Manager.Screen name="ResourceEdit">
        {({ route }) => (
          <ResourceEditScreen
            id={route.params?.id}
            deleteRow={(resource) => <DeleteResourceRow resource={resource} />}
          />
        )}
      </Manager.Screen>
      <Manager.Screen name="CapabilityEdit">
        {({ route }) => (
          <CapabilityEditScreen
            id={route.params?.id}
            deleteRow={(capability) => <DeleteCapabilityRow capability={capability} />}
          />
        )}
      </Manager.Screen>
      <Manager.Screen name="Availability" getComponent={() => AvailabilityScreen} />
      <Manager.Screen name="RuleEdit" getComponent={() => RuleEditScreen} />
      {memberScreens}
    </Manager.Navigator>
  );
}

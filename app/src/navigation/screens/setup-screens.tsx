import { createNativeStackNavigator } from '@react-navigation/native-stack';
import type { ManagerRoutes } from '@/core/route-types';
import { AvailabilityScreen } from '@/features/availability/screens/availability.screen';
import { CopyHoursScreen } from '@/features/availability/screens/copy-hours.screen';
import { RuleEditScreen } from '@/features/availability/screens/rule-edit.screen';
import { CapabilityEditScreen } from '@/features/catalogue/screens/capability-edit.screen';
import { ResourceEditScreen } from '@/features/catalogue/screens/resource-edit.screen';
import { DeleteCapabilityRow } from '@/features/removal/components/delete-capability-row';
import { DeleteResourceRow } from '@/features/removal/components/delete-resource-row';

const { Screen } = createNativeStackNavigator<ManagerRoutes>();

export const setupScreens = (
  <>
    <Screen name="ResourceEdit">
      {({ route }) => (
        <ResourceEditScreen
          id={route.params?.id}
          deleteRow={(resource) => <DeleteResourceRow resource={resource} />}
        />
      )}
    </Screen>
    <Screen name="CapabilityEdit">
      {({ route }) => (
        <CapabilityEditScreen
          id={route.params?.id}
          deleteRow={(capability) => <DeleteCapabilityRow capability={capability} />}
        />
      )}
    </Screen>
    <Screen name="Availability" getComponent={() => AvailabilityScreen} />
    <Screen name="RuleEdit" getComponent={() => RuleEditScreen} />
    <Screen name="CopyHours" getComponent={() => CopyHoursScreen} />
  </>
);

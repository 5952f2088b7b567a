import { createNativeStackNavigator } from '@react-navigation/native-stack';
import type { ReactElement } from 'react';
import type { JoiningRoutes } from '@/core/route-types';
import { OrgCreateScreen } from '@/features/organisations/screens/org-create.screen';
import { PublicOrganisationsScreen } from '@/features/organisations/screens/public-organisations.screen';
import { RoleChoiceScreen } from '@/features/organisations/screens/role-choice.screen';
import { DeleteAccountRow } from '@/features/removal/components/delete-account-row';

const Joining = createNativeStackNavigator<JoiningRoutes>();

export function JoiningNavigator(): ReactElement {
  return (
    <Joining.Navigator screenOptions={{ headerShown: false }}>
      <Joining.Screen name="RoleChoice">
        {() => <RoleChoiceScreen deleteAccount={<DeleteAccountRow />} />}
      </Joining.Screen>
      <Joining.Screen name="OrgCreate" getComponent={() => OrgCreateScreen} />
      <Joining.Screen name="PublicOrganisations" getComponent={() => PublicOrganisationsScreen} />
    </Joining.Navigator>
  );
}

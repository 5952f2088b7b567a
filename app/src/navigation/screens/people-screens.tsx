import { createNativeStackNavigator } from '@react-navigation/native-stack';
import type { ManagerRoutes } from '@/core/route-types';
import { MemberScreen } from '@/features/members/screens/member.screen';
import { MembersScreen } from '@/features/members/screens/members.screen';

const { Screen } = createNativeStackNavigator<ManagerRoutes>();

export const peopleScreens = (
  <>
    <Screen name="Members" getComponent={() => MembersScreen} />
    <Screen name="Member" getComponent={() => MemberScreen} />
  </>
);

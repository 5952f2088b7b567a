import { createNativeStackNavigator } from '@react-navigation/native-stack';
import type { ManagerRoutes } from '@/core/route-types';
import { UpcomingBookingsScreen } from '@/features/bookings/day/upcoming-bookings.screen';
import { ClosureEditScreen } from '@/features/closures/screens/closure-edit.screen';
import { ClosuresScreen } from '@/features/closures/screens/closures.screen';

const { Screen } = createNativeStackNavigator<ManagerRoutes>();

export const dayScreens = (
  <>
    <Screen name="Closures" component={ClosuresScreen} />
    <Screen name="ClosureEdit" component={ClosureEditScreen} />
    <Screen name="UpcomingBookings" component={UpcomingBookingsScreen} />
  </>
);

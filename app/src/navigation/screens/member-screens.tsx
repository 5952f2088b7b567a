import { createNativeStackNavigator } from '@react-navigation/native-stack';
import type { MemberRoutes } from '@/core/route-types';
import { SettingsScreen } from '@/features/accounts/screens/settings.screen';
import { BookScreen, RescheduleScreen } from '@/features/bookings/screens/book.screen';
import { BookingDetailScreen } from '@/features/bookings/screens/booking-detail.screen';
import { PushHint } from '@/features/notifications/components/push-prompts';
import { NotificationsScreen } from '@/features/notifications/screens/notifications.screen';
import { DeleteAccountRow } from '@/features/removal/components/delete-account-row';

const { Screen } = createNativeStackNavigator<MemberRoutes>();

/** The screens that both roles' navigators hold. */
export const memberScreens = (
  <>
    <Screen name="Book" getComponent={() => BookScreen} />
    <Screen name="BookingDetail" getComponent={() => BookingDetailScreen} />
    <Screen name="Reschedule" getComponent={() => RescheduleScreen} />
    <Screen name="Notifications" getComponent={() => NotificationsScreen} />
    <Screen name="Settings">
      {() => <SettingsScreen pushHint={<PushHint />} deleteAccount={<DeleteAccountRow />} />}
    </Screen>
  </>
);

import { createNativeStackNavigator } from '@react-navigation/native-stack';
import type { MemberRoutes } from '@/core/route-types';
import { lazyPart } from '@/delivery/lazy';

const { Screen } = createNativeStackNavigator<MemberRoutes>();

const Book = lazyPart(async () => (await import('@/features/bookings/screens/book.screen')).BookScreen);
const Reschedule = lazyPart(
  async () => (await import('@/features/bookings/screens/book.screen')).RescheduleScreen,
);
const BookingDetail = lazyPart(
  async () => (await import('@/features/bookings/screens/booking-detail.screen')).BookingDetailScreen,
);
const Notifications = lazyPart(
  async () => (await import('@/features/notifications/screens/notifications.screen')).NotificationsScreen,
);
const Settings = lazyPart(async () => (await import('./member-settings')).MemberSettings);

/** The screens that both roles' navigators hold. */
export const memberScreens = (
  <>
    <Screen name="Book" component={Book} />
    <Screen name="BookingDetail" component={BookingDetail} />
    <Screen name="Reschedule" component={Reschedule} />
    <Screen name="Notifications" component={Notifications} />
    <Screen name="Settings" component={Settings} />
  </>
);

import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';
import type { SystemNotices } from './system-notices.types';

const CHANNEL = 'bookings';

// Without a handler, nothing shows while the app is on screen, which is when pushes arrive.
Notifications.setNotificationHandler({
  handleNotification: async () => ({
    shouldShowBanner: true,
    shouldShowList: true,
    shouldPlaySound: true,
    shouldSetBadge: false,
  }),
});

/** Android needs a channel before it will ask for permission or show anything. */
async function ensureChannel(): Promise<void> {
  if (Platform.OS !== 'android') return;
  await Notifications.setNotificationChannelAsync(CHANNEL, {
    name: 'Bookings',
    importance: Notifications.AndroidImportance.HIGH,
  });
}

export const systemNotices: SystemNotices = {
  asksOnTap: false,
  readPermission: async () => (await Notifications.getPermissionsAsync()).status,
  async askPermission() {
    await ensureChannel();
    return (await Notifications.requestPermissionsAsync()).status;
  },
  async raise({ title, body, bookingId }) {
    await ensureChannel();
    await Notifications.scheduleNotificationAsync({
      content: { title, body, data: { bookingId } },
      trigger: Platform.OS === 'android' ? { channelId: CHANNEL } : null,
    });
  },
  onTap(open) {
    const follow = (response: Notifications.NotificationResponse | null): void => {
      const bookingId = response?.notification.request.content.data?.bookingId;
      if (typeof bookingId !== 'string') return;
      Notifications.clearLastNotificationResponse();
      open(bookingId);
    };
    // A tap that launched the app came before this listener.
    follow(Notifications.getLastNotificationResponse());
    const subscription = Notifications.addNotificationResponseReceivedListener(follow);
    return () => subscription.remove();
  },
  dismissAll: () => void Notifications.dismissAllNotificationsAsync(),
};

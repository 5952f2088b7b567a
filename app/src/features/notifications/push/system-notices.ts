import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';
import type { SystemNotices } from './system-notices.types';

const CHANNEL = 'bookings';

// Without a handler, nothing shows while the app is on screen.
Notifications.setNotificationHandler({
  handleNotification: async () => ({
    shouldShowBanner: true,
    shouldShowList: true,
    shouldPlaySound: true,
    shouldSetBadge: false,
  }),
});

/** Android's own channel for bookings. Expo Go refuses to make one, and then uses its general one. */
async function ensureChannel(): Promise<Notifications.ChannelAwareTriggerInput | null> {
  if (Platform.OS !== 'android') return null;
  const channel = { name: 'Bookings', importance: Notifications.AndroidImportance.HIGH };
  return Notifications.setNotificationChannelAsync(CHANNEL, channel).then(
    () => ({ channelId: CHANNEL }),
    () => null,
  );
}

export const systemNotices: SystemNotices = {
  asksOnTap: false,
  readPermission: async () => (await Notifications.getPermissionsAsync()).status,
  async askPermission() {
    await ensureChannel();
    return (await Notifications.requestPermissionsAsync()).status;
  },
  async raise({ title, body, bookingId, notificationId }) {
    await Notifications.scheduleNotificationAsync({
      identifier: notificationId,
      content: { title, body, data: { bookingId } },
      trigger: await ensureChannel(),
    });
  },
  onTap(open) {
    const follow = (response: Notifications.NotificationResponse | null): void => {
      if (!response) return;
      const { identifier, content } = response.notification.request;
      const bookingId = content.data?.bookingId;
      if (typeof bookingId !== 'string') return;
      Notifications.clearLastNotificationResponse();
      open({ bookingId, notificationId: identifier });
    };
    // A tap that launched the app came before this listener.
    follow(Notifications.getLastNotificationResponse());
    const subscription = Notifications.addNotificationResponseReceivedListener(follow);
    return () => subscription.remove();
  },
  dismissAll: () => Notifications.dismissAllNotificationsAsync(),
};

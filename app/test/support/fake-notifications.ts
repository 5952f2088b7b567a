// Stands in for expo-notifications. `tray` is the phone's side of it.
import type { NotificationHandler, NotificationRequestInput } from 'expo-notifications';
import { Platform } from 'react-native';

type Response = { notification: { request: NotificationRequestInput } };

const freshTray = () => ({
  // Android 13 reports a permission that it has never asked for as denied.
  permission: Platform.OS === 'android' ? 'denied' : 'undetermined',
  /** What the user will say to the system's question. */
  answer: 'granted',
  timesAsked: 0,
  isBroken: false,
  isExpoGo: false,
  /** The background tasks that are registered, with their intervals. */
  tasks: new Map<string, number>(),
  channels: new Set<string>(),
  shown: [] as NotificationRequestInput[],
  lastTap: null as Response | null,
});

export const tray = freshTray();
export const resetTray = () => void Object.assign(tray, freshTray());

let handler: NotificationHandler | null = null;
const tapListeners = new Set<(response: Response) => void>();

export function tapNotification(request: NotificationRequestInput) {
  const response = { notification: { request } };
  tray.lastTap = response;
  tapListeners.forEach((listener) => listener(response));
}

export const AndroidImportance = { HIGH: 6 };
export const setNotificationHandler = (next: NotificationHandler) => void (handler = next);
export const getPermissionsAsync = async () => ({ status: tray.permission });
export const getLastNotificationResponse = () => tray.lastTap;
export const clearLastNotificationResponse = () => void (tray.lastTap = null);
export const dismissAllNotificationsAsync = async () => void (tray.shown = []);

export async function setNotificationChannelAsync(id: string) {
  if (tray.isExpoGo)
    throw new Error(
      "Call to function 'ExpoNotificationChannelManager.setNotificationChannelAsync' has been rejected.",
    );
  tray.channels.add(id);
}

export async function requestPermissionsAsync() {
  if (tray.isBroken) throw new Error('The permission could not be requested.');
  tray.timesAsked += 1;
  tray.permission = tray.answer;
  return getPermissionsAsync();
}

/** While the app is on screen, a phone shows only what the app's handler lets through. */
export async function scheduleNotificationAsync(request: NotificationRequestInput) {
  if (tray.isBroken) throw new Error('The notification could not be scheduled.');
  const behaviour = await handler?.handleNotification({ request } as never);
  if (tray.permission === 'granted' && behaviour?.shouldShowBanner) tray.shown.push(request);
}

export function addNotificationResponseReceivedListener(listener: (response: Response) => void) {
  tapListeners.add(listener);
  return { remove: () => tapListeners.delete(listener) };
}

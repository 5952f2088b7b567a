import type { Permission, SystemNotices, Tap } from './system-notices.types';

// Absent on plain HTTP.
const serviceWorker = navigator.serviceWorker as ServiceWorkerContainer | undefined;

const raisedByPage = new Set<Notification>();
let openTapped: ((tap: Tap) => void) | undefined;
/** The tap that opened this page comes before any screen listens. */
let earlyTap: Tap | undefined;

serviceWorker?.addEventListener('message', ({ data }: MessageEvent<Tap>) =>
  openTapped ? openTapped(data) : (earlyTap = data),
);

function currentPermission(): Permission {
  // Safari on iPhone has no Notification in a tab.
  if (typeof Notification === 'undefined') return 'denied';
  return Notification.permission === 'default' ? 'undetermined' : Notification.permission;
}

/** For a page without a service worker, as in development. Only desktop browsers allow it. */
function raiseFromPage(title: string, options: NotificationOptions): void {
  const notification = new Notification(title, options);
  raisedByPage.add(notification);
  notification.onclose = () => raisedByPage.delete(notification);
  notification.onclick = () => {
    window.focus();
    notification.close();
    openTapped?.(options.data);
  };
}

export const systemNotices: SystemNotices = {
  asksOnTap: true,
  readPermission: async () => currentPermission(),
  askPermission: () => Notification.requestPermission().then(currentPermission),
  async raise({ title, body, bookingId, notificationId }) {
    // Every open tab gets the push. The same tag makes the browser show it once.
    const options = { body, tag: notificationId, data: { bookingId, notificationId } };
    const registration = await serviceWorker?.getRegistration();
    if (registration?.active) await registration.showNotification(title, options);
    else raiseFromPage(title, options);
  },
  onTap(open) {
    openTapped = open;
    if (earlyTap) open(earlyTap);
    earlyTap = undefined;
    return () => (openTapped = undefined);
  },
  async dismissAll() {
    const raisedByWorker = (await (await serviceWorker?.getRegistration())?.getNotifications?.()) ?? [];
    for (const notification of [...raisedByPage, ...raisedByWorker]) notification.close();
  },
};

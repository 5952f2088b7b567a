import type { Permission, SystemNotices } from './system-notices.types';

const raised = new Set<Notification>();
let openBooking: ((bookingId: string) => void) | undefined;

function currentPermission(): Permission {
  // Safari on iPhone has no Notification in a tab.
  if (typeof Notification === 'undefined') return 'denied';
  return Notification.permission === 'default' ? 'undetermined' : Notification.permission;
}

export const systemNotices: SystemNotices = {
  asksOnTap: true,
  readPermission: async () => currentPermission(),
  askPermission: () => Notification.requestPermission().then(currentPermission),
  async raise({ title, body, bookingId }) {
    // Every open tab gets the push. The same tag makes the browser show it once.
    const notification = new Notification(title, { body, tag: `${bookingId} ${body}` });
    raised.add(notification);
    notification.onclose = () => raised.delete(notification);
    notification.onclick = () => {
      window.focus();
      notification.close();
      openBooking?.(bookingId);
    };
  },
  onTap(open) {
    openBooking = open;
    return () => (openBooking = undefined);
  },
  dismissAll: () => raised.forEach((notification) => notification.close()),
};

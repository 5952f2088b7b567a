import { endpoints } from '@resource-booking/domain/contract/endpoints';
import { wholeList } from './records';
import { route } from './router';

export const notificationRoutes = [
  route(endpoints.listNotifications, ({ caller: { notices } }) => ({
    ...wholeList(notices),
    unread: notices.filter(({ read }) => !read).length,
  })),
  route(endpoints.markNotificationsRead, ({ caller, body: { ids } }) => {
    for (const notice of caller.notices) notice.read ||= !ids || ids.includes(notice.id);
  }),
  route(endpoints.registerDevice, ({ session, body }) => {
    session.device = body;
  }),
];

import { z } from 'zod';
import { pageOf, pageQuery, type Endpoint } from './endpoint';
import { idField, textField } from './fields';
import { LIMITS } from '../limits';

const noticeSchema = z.object({
  id: z.string(),
  bookingId: z.string(),
  kind: z.enum(['created', 'rescheduled', 'cancelled']),
  body: z.string(),
  read: z.boolean(),
  createdAt: z.string(),
  actorName: z.string(),
  reason: z.string().nullable().meta({ description: 'Why a manager cancelled, if they said' }),
});
/** The spec's Notification, named apart from the browser's global. */
export type BookingNotice = z.output<typeof noticeSchema>;
export type NoticeKind = BookingNotice['kind'];

export const NOTICE_TITLES: Record<NoticeKind, string> = {
  created: 'New booking',
  rescheduled: 'Booking rescheduled',
  cancelled: 'Booking cancelled',
};

export const notificationEndpoints = {
  listNotifications: {
    method: 'GET',
    path: '/notifications',
    access: 'account',
    status: 200,
    summary: "List the caller's notifications, newest first",
    query: pageQuery,
    reply: pageOf(noticeSchema).extend({ unread: z.number() }),
  },
  markNotificationsRead: {
    method: 'POST',
    path: '/notifications/read',
    access: 'account',
    status: 204,
    summary: 'Mark these notifications read, or all of them',
    body: z.object({ ids: z.array(idField).max(LIMITS.largestPageSize).optional() }),
  },
  registerDevice: {
    method: 'POST',
    path: '/devices',
    access: 'account',
    status: 204,
    summary: 'Register a push token for this bearer token',
    body: z.object({
      token: textField('The device token', 500).min(1, 'The device token is missing.'),
      platform: textField('The platform', 20).min(1, 'The platform is missing.'),
    }),
  },
} as const satisfies Record<string, Endpoint>;

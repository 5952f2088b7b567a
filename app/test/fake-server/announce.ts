import { randomUUID } from 'node:crypto';
import type { Booking } from '@resource-booking/domain/contract/bookings.contract';
import { noticeBody } from '@resource-booking/domain/booking/notice-body';
import { NOTICE_TITLES, type NoticeKind } from '@resource-booking/domain/contract/notifications.contract';
import { managersOf } from './organisations.routes';
import { byId, type Member } from './records';
import type { Context } from './router';

/** Notifies the other party of a change, pushes to their devices, and tells the club what to fetch again. */
export function announce(
  { records, caller, now }: Context & { caller: Member },
  kind: NoticeKind,
  booking: Booking,
  before?: Booking,
): void {
  const sessions = [...records.sessions.values()].filter(({ account }) => account.club === caller.club);
  const message = {
    title: NOTICE_TITLES[kind],
    body: noticeBody(booking, before),
    bookingId: booking.id,
  };
  const recipients =
    caller.role === 'consumer'
      ? managersOf(records, caller.club)
      : [byId(records.accounts, booking.consumer?.id ?? '', 'account')];

  for (const recipient of recipients) {
    const notice = {
      ...message,
      id: randomUUID(),
      reason: booking.cancellation?.reason ?? null,
      kind,
      actorName: caller.displayName,
      createdAt: new Date(now).toISOString(),
      read: false,
      pushed: false,
    };
    recipient.notices.unshift(notice);
    for (const { account, device, live } of sessions) {
      if (account === recipient && device)
        live?.push({ ...message, notificationId: notice.id }, () => (notice.pushed = true));
    }
  }

  const slots = [booking, before ?? booking].map(({ resource, localDate }) => ({
    topic: 'slots' as const,
    resourceId: resource.id,
    date: localDate,
  }));
  for (const { live } of sessions) live?.stale([...slots, { topic: 'bookings' }, { topic: 'notifications' }]);
}

import type { Booking } from '@resource-booking/domain/contract/bookings.contract';
import { noticeBody } from '@resource-booking/domain/booking/notice-body';
import { ANY_RESOURCE } from '@resource-booking/domain/contract/schedule.contract';
import type { Member } from '#server/core/caller';
import type { Query } from '#server/core/database';
import { rooms } from '#server/core/live/rooms';
import type { Services } from '#server/core/services';
import { queueActionMail, type Action } from '#server/features/notifications/action-mail.service';
import { writeNotices, type WrittenNotice } from '#server/features/notifications/notice-writes.queries';
import { deliverNotices } from '#server/features/notifications/notify.service';
import { markCancelled, type CancelScope } from './booking-writes.queries';

/** What a transaction did to bookings, kept to be announced once it has committed. */
export interface BookingChanges {
  /** Each changed booking; a moved one both as it is and as it was. */
  touched: Booking[];
  notices: WrittenNotice[];
}

export interface Outcome {
  booking: Booking;
  changes: BookingChanges;
}

export const NO_CHANGES: BookingChanges = { touched: [], notices: [] };

export async function recordChanges(
  query: Query,
  actor: Member,
  action: Action,
  now: number,
): Promise<BookingChanges> {
  const { kind, bookings, before } = action;
  const news = bookings.map((booking) => ({
    bookingId: booking.id,
    consumerId: booking.consumer?.id ?? null,
    body: noticeBody(booking, before),
  }));
  const [notices] = await Promise.all([
    writeNotices(query, actor, kind, news, now),
    queueActionMail(query, actor, action),
  ]);
  return { touched: before ? [...bookings, before] : bookings, notices };
}

export async function cancelBookings(
  query: Query,
  actor: Member,
  scope: CancelScope & { reason?: string | null } & Pick<Action, 'removedId'>,
  now: number,
): Promise<BookingChanges> {
  const bookings = await markCancelled(query, actor, scope, now);
  return recordChanges(query, actor, { kind: 'cancelled', bookings, removedId: scope.removedId }, now);
}

const MOST_DATED_EVENTS = 100;

export function announceChanges(
  services: Services,
  orgId: string,
  { touched, notices }: BookingChanges,
): void {
  const { live } = services;
  // Events about many bookings name no date, which leaves one for each resource and each consumer.
  const isMany = touched.length > MOST_DATED_EVENTS;
  for (const { resource, consumer, localDate } of touched) {
    const date = isMany ? undefined : localDate;
    for (const watched of [resource.id, ANY_RESOURCE])
      live.announce(rooms.watchers(orgId, watched), { topic: 'slots', resourceId: resource.id, date });
    if (consumer) live.announce(rooms.user(consumer.id), { topic: 'bookings', date });
    live.announce(rooms.managers(orgId), { topic: 'bookings', date });
  }
  deliverNotices(services, notices);
}

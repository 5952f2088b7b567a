import {
  consumerFor,
  decideBooking,
  requestedSlot,
  type BookingRequest,
} from '@resource-booking/domain/booking/booking-decisions';
import type { Booking } from '@resource-booking/domain/contract/bookings.contract';
import { noticeBody } from '@resource-booking/domain/booking/notice-body';
import { Refusal } from '@resource-booking/domain/refusal';
import { ANY_RESOURCE } from '@resource-booking/domain/contract/schedule.contract';
import { ZonedDay } from '@resource-booking/domain/zoned-day';
import { v7 as timeOrderedId } from 'uuid';
import { batched } from '#server/core/batched';
import type { Member } from '#server/core/caller';
import { DatabaseUnavailable } from '#server/core/database';
import { memberLocks, withLocks } from '#server/core/locks';
import type { Services } from '#server/core/services';
import { createdEarlier, recordKey, type Created } from '#server/core/write-keys';
import { readCreatedNotices, type WrittenNotice } from '#server/features/notifications/notice-writes.queries';
import { lastPlanFor, scheduleReader } from '#server/features/schedule/schedule.service';
import { announceChanges, NO_CHANGES, recordChanges, type Outcome } from './booking-changes';
import { insertBooking, insertIfUnchanged, type Decided } from './booking-writes.queries';
import { readBooker, readBooking } from './bookings.queries';

interface Order {
  /** The id that the booking gets. */
  id: string;
  actor: Member & { writeKey: string };
  asked: BookingRequest;
}

type Store = (decided: Decided) => Promise<WrittenNotice[]>;

/**
 * The usual booking: decided as if nothing had changed and nobody had come first, then stored by a
 * statement that proves both. Gives nothing if it cannot, and leaves saying why to `bookUnderLocks`.
 */
async function bookAtOnce(
  { database, now }: Services,
  { id, actor, asked }: Order,
  store: Store,
): Promise<Outcome | undefined> {
  const { orgId, userId, displayName, writeKey: key } = actor;
  const { stamp, ...plan } = await lastPlanFor(database.query, { ...asked, orgId }, now());
  const consumer = { id: userId, displayName, futureBookings: 0 };
  const booking = decideBooking({ ...plan, booked: new Map() }, { id, actor, consumer }, asked, now());
  const notices = await store({
    booking,
    orgId,
    stamp,
    key,
    request: requestedSlot(actor, asked),
    body: noticeBody(booking),
  });
  return notices.length > 0 ? { booking, changes: { touched: [booking], notices } } : undefined;
}

function bookUnderLocks({ database, now }: Services, { id, actor, asked }: Order): Promise<Outcome> {
  const { orgId, timeZone } = actor;
  const consumerId = consumerFor(actor, asked.consumerId);
  const request = requestedSlot(actor, asked);
  const locks = { ...memberLocks(actor, 'shared'), consumerId, resourceId: asked.resourceId };

  return withLocks(database, locks, async (query) => {
    // A repeat is answered even if its resource has been deleted since.
    const earlier = await createdEarlier(query, actor, request);
    if (earlier) {
      const booking = await readBooking(query, actor, earlier);
      if (earlier !== id) return { booking, changes: NO_CHANGES };
      // This very request stored it, and lost the database's answer. Nobody has heard of it yet.
      return { booking, changes: { touched: [booking], notices: await readCreatedNotices(query, id) } };
    }

    const during = ZonedDay.at(timeZone, Date.parse(asked.startsAt));
    const [consumer, schedule] = await Promise.all([
      readBooker(query, orgId, consumerId, now()),
      scheduleReader(query)({ ...asked, orgId, consumerId, during }, now()),
    ]);
    const at = now();
    const booking = decideBooking(schedule, { id, actor, consumer }, asked, at);
    const [, , changes] = await Promise.all([
      insertBooking(query, booking, { orgId, askedForAny: asked.resourceId === ANY_RESOURCE }, at),
      recordKey(query, actor, { request, id }),
      recordChanges(query, actor, { kind: 'created', bookings: [booking] }, at),
    ]);
    return { booking, changes };
  });
}

const isDecision = (error: unknown): boolean => error instanceof Refusal && error.status < 500;

async function bookEitherWay(services: Services, order: Order, store: Store): Promise<Outcome> {
  try {
    const outcome = await bookAtOnce(services, order, store);
    if (outcome) return outcome;
  } catch (error) {
    // The statement may have been stored, so "busy, and nothing was done" would not be the truth.
    if (error instanceof DatabaseUnavailable)
      return bookUnderLocks(services, order).catch((again: unknown) =>
        Promise.reject(isDecision(again) ? again : error),
      );
    // A refusal may come from an outdated plan.
    if (!isDecision(error)) throw error;
  }
  return bookUnderLocks(services, order);
}

export type Book = (caller: Member, asked: BookingRequest) => Promise<Created<Booking>>;

export function booker(services: Services): Book {
  const store = batched((decided: readonly Decided[]) =>
    insertIfUnchanged(services.database.query, decided, services.now()),
  );

  return async (caller, asked) => {
    const id = timeOrderedId();
    // With a key of its own, a request that brings none cannot book twice either.
    const order = { id, actor: { ...caller, writeKey: caller.writeKey ?? id }, asked };
    const isUsual = caller.role === 'consumer' && !asked.consumerId && asked.resourceId !== ANY_RESOURCE;
    const { booking, changes } = await (isUsual
      ? bookEitherWay(services, order, store)
      : bookUnderLocks(services, order));
    announceChanges(services, caller.orgId, changes);
    return { item: booking, repeated: changes === NO_CHANGES };
  };
}

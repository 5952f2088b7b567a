import type { Slot } from '@resource-booking/domain/availability.contract';
import {
  cancelBarrier,
  moveBarrier,
  requestedSlotKey,
  requireCurrentVersion,
  requireOfferedSpan,
  requireRoomUnderCap,
  requireSameRequest,
  requireUnlocked,
} from '@resource-booking/domain/booking-rules';
import type { Booking } from '@resource-booking/domain/bookings.contract';
import { slotTaken } from '@resource-booking/domain/refusal';
import { describeSpan, overlaps, type Span } from '@resource-booking/domain/slots';
import { ZonedDay } from '@resource-booking/domain/zoned-day';
import { v7 as timeOrderedId } from 'uuid';
import type { Member } from '#server/core/caller';
import type { Query } from '#server/core/database';
import { memberLocks, withLocks, type Locks } from '#server/core/locks';
import type { Services } from '#server/core/services';
import {
  announceChanges,
  cancelBookings,
  NO_CHANGES,
  recordChanges,
  type BookingChanges,
} from './booking-changes';
import { insertBooking, readBooking, readStanding, updatePlacement } from './bookings.queries';
import { readOffers, requireOffer, type CurrentOffer, type OfferRequest } from './offer.queries';

interface Outcome {
  booking: Booking;
  changes: BookingChanges;
}

interface BookingRequest extends OfferRequest {
  startsAt: string;
  note?: string | null;
}

interface MoveRequest extends Partial<OfferRequest> {
  startsAt: string;
  version?: number;
}

async function change(
  services: Services,
  actor: Member,
  rows: Pick<Locks, 'bookingId' | 'resourceId'>,
  work: (query: Query) => Promise<Outcome>,
): Promise<Outcome> {
  const outcome = await withLocks(services.database, { ...memberLocks(actor, 'shared'), ...rows }, work);
  announceChanges(services, actor.orgId, outcome.changes);
  return outcome;
}

/** Overlap is the last thing checked, so that a 409 means nothing else. */
function place(
  offer: CurrentOffer,
  asked: OfferRequest,
  span: Span,
): Slot & Pick<Booking, 'resource' | 'capability'> {
  const inTheWay = offer.booked.filter((booked) => overlaps(booked, span));
  if (inTheWay.length > 0) throw slotTaken(inTheWay.every(({ yours }) => yours));
  return {
    ...describeSpan(ZonedDay.at(offer.timeZone, span.start), span),
    resource: { id: asked.resourceId, name: offer.resourceName },
    capability: { id: asked.capabilityId, name: offer.capabilityName },
  };
}

export async function book(
  services: Services,
  consumer: Member,
  asked: BookingRequest,
  key: string | undefined,
): Promise<{ booking: Booking; repeated: boolean }> {
  const start = Date.parse(asked.startsAt);
  const slot = requestedSlotKey(asked.resourceId, asked.capabilityId, start);

  const { booking, changes } = await change(
    services,
    consumer,
    { resourceId: asked.resourceId },
    async (query) => {
      const [standing, [found]] = await Promise.all([
        readStanding(query, consumer.userId, key, services.now()),
        readOffers(query, [{ ...asked, member: consumer, during: ZonedDay.at(consumer.timeZone, start) }]),
      ]);
      // A repeat is answered even if its resource has been deleted since.
      if (standing.earlier) {
        requireSameRequest(standing.earlier.requestedSlot, slot);
        return { booking: await readBooking(query, consumer, standing.earlier.id), changes: NO_CHANGES };
      }

      const offer = requireOffer(found);
      const now = services.now();
      const span = requireOfferedSpan(offer, start, now);
      requireRoomUnderCap(standing.futureBookings);
      const booking: Booking = {
        ...place(offer, asked, span),
        id: timeOrderedId(),
        status: 'active',
        note: asked.note || null,
        version: 1,
        consumer: { id: consumer.userId, displayName: standing.displayName },
      };
      const [, changes] = await Promise.all([
        insertBooking(query, consumer, booking, key ? { key, slot } : undefined, now),
        recordChanges(query, consumer, { kind: 'created', bookings: [booking] }, now),
      ]);
      return { booking, changes };
    },
  );
  return { booking, repeated: changes === NO_CHANGES };
}

export async function move(
  services: Services,
  actor: Member,
  id: string,
  asked: MoveRequest,
): Promise<Booking> {
  const start = Date.parse(asked.startsAt);

  const { booking } = await change(
    services,
    actor,
    { bookingId: id, resourceId: asked.resourceId },
    async (query) => {
      const before = await readBooking(query, actor, id);
      const { resourceId = before.resource.id, capabilityId = before.capability.id } = asked;
      const alreadyThere =
        requestedSlotKey(resourceId, capabilityId, start) ===
        requestedSlotKey(before.resource.id, before.capability.id, Date.parse(before.startsAt));
      if (alreadyThere && before.status === 'active') return { booking: before, changes: NO_CHANGES };

      const now = services.now();
      requireUnlocked(moveBarrier(before, now));
      requireCurrentVersion(before, asked.version);
      const target = { resourceId, capabilityId, movingId: id };
      const [found] = await readOffers(query, [
        { ...target, member: actor, during: ZonedDay.at(actor.timeZone, start) },
      ]);
      const offer = requireOffer(found);
      const placed = place(offer, target, requireOfferedSpan(offer, start, now));
      const booking = { ...before, ...placed, version: before.version + 1 };
      const [, changes] = await Promise.all([
        updatePlacement(query, booking, now),
        recordChanges(query, actor, { kind: 'rescheduled', bookings: [booking], before }, now),
      ]);
      return { booking, changes };
    },
  );
  return booking;
}

export async function cancel(services: Services, actor: Member, id: string): Promise<Booking> {
  const { booking } = await change(services, actor, { bookingId: id }, async (query) => {
    const before = await readBooking(query, actor, id);
    if (before.status === 'cancelled') return { booking: before, changes: NO_CHANGES };
    const now = services.now();
    requireUnlocked(cancelBarrier(before, actor.role, now));
    const changes = await cancelBookings(query, actor, 'one', id, now);
    return { booking: changes.touched[0] ?? before, changes };
  });
  return booking;
}

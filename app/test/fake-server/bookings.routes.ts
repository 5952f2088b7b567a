import { randomUUID } from 'node:crypto';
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
import { endpoints } from '@resource-booking/domain/endpoints';
import { slotTaken } from '@resource-booking/domain/refusal';
import { describeSpan, overlaps, type Span } from '@resource-booking/domain/slots';
import { localDateAt, ZonedDay } from '@resource-booking/domain/zoned-day';
import { announce } from './announce';
import { offerFor, type CurrentOffer } from './offer';
import { added, byId, wholeList, type Member } from './records';
import { route } from './router';

/** In order of start. */
const visibleTo = ({ id, role, club }: Member): Booking[] =>
  club.bookings
    .filter(({ consumer }) => role === 'manager' || consumer?.id === id)
    .sort((a, b) => a.startsAt.localeCompare(b.startsAt));

const activeAfter = (edge: 'startsAt' | 'endsAt', now: number) => (booking: Booking) =>
  booking.status === 'active' && Date.parse(booking[edge]) > now;

function place({ booked, timeZone, resource, capability }: CurrentOffer, span: Span) {
  const inTheWay = booked.filter((other) => overlaps(other, span));
  if (inTheWay.length > 0) throw slotTaken(inTheWay.every(({ yours }) => yours));
  return { ...describeSpan(ZonedDay.at(timeZone, span.start), span), resource, capability };
}

export const bookingRoutes = [
  route(endpoints.listBookings, ({ caller, query, now }) => {
    const bookings = visibleTo(caller);
    if (caller.role === 'manager') {
      const { date = localDateAt(caller.club.timeZone, now), resource } = query;
      return wholeList(
        bookings.filter((held) => held.localDate === date && (!resource || held.resource.id === resource)),
      );
    }
    const upcoming = bookings.filter(activeAfter('endsAt', now));
    const past = bookings.filter((booking) => !upcoming.includes(booking)).reverse();
    return wholeList({ upcoming, past }[query.when]);
  }),

  route(endpoints.readBooking, ({ caller, params }) => byId(visibleTo(caller), params.id, 'booking')),

  route(endpoints.createBooking, (call) => {
    const { caller, body, now } = call;
    const start = Date.parse(body.startsAt);
    const slot = requestedSlotKey(body.resourceId, body.capabilityId, start);
    const key = call.headers['idempotency-key'] ?? randomUUID();
    const earlier = caller.requests.get(key);
    if (earlier) {
      requireSameRequest(earlier.slot, slot);
      call.setStatus(200);
      return earlier.booking;
    }

    const offer = offerFor(caller, { resource: body.resourceId, capability: body.capabilityId });
    const span = requireOfferedSpan(offer, start, now);
    requireRoomUnderCap(visibleTo(caller).filter(activeAfter('startsAt', now)).length);
    const booking = added(caller.club.bookings, {
      ...place(offer, span),
      id: randomUUID(),
      status: 'active',
      note: body.note || null,
      version: 1,
      consumer: { id: caller.id, displayName: caller.displayName },
    });
    caller.requests.set(key, { slot, booking });
    announce(call, 'created', booking);
    return booking;
  }),

  route(endpoints.moveBooking, (call) => {
    const { caller, params, body, now } = call;
    const booking = byId(visibleTo(caller), params.id, 'booking');
    const before = { ...booking };
    const start = Date.parse(body.startsAt);
    const { resourceId = before.resource.id, capabilityId = before.capability.id } = body;
    const isThere =
      requestedSlotKey(resourceId, capabilityId, start) ===
      requestedSlotKey(before.resource.id, before.capability.id, Date.parse(before.startsAt));
    if (isThere && before.status === 'active') return booking;

    requireUnlocked(moveBarrier(before, now));
    requireCurrentVersion(before, body.version);
    const offer = offerFor(caller, { resource: resourceId, capability: capabilityId, moving: before.id });
    Object.assign(booking, place(offer, requireOfferedSpan(offer, start, now)));
    booking.version += 1;
    announce(call, 'rescheduled', booking, before);
    return booking;
  }),

  route(endpoints.cancelBooking, (call) => {
    const booking = byId(visibleTo(call.caller), call.params.id, 'booking');
    if (booking.status === 'cancelled') return booking;
    requireUnlocked(cancelBarrier(booking, call.caller.role, call.now));
    booking.status = 'cancelled';
    booking.version += 1;
    announce(call, 'cancelled', booking);
    return booking;
  }),
];

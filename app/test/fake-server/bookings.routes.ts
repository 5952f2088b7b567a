import { randomUUID } from 'node:crypto';
import {
  consumerFor,
  decideBooking,
  decideCancel,
  decideMove,
  moveTarget,
  requestedSlot,
} from '@resource-booking/domain/booking/booking-decisions';
import type { Booking } from '@resource-booking/domain/contract/bookings.contract';
import { endpoints } from '@resource-booking/domain/contract/endpoints';
import { requireSameRequest } from '@resource-booking/domain/refusal';
import { localDateAt } from '@resource-booking/domain/zoned-day';
import { announce } from './announce';
import { added, byId, wholeList, type Member } from './records';
import { route } from './router';
import { scheduleFor } from './schedule';

/** In order of start. */
const visibleTo = ({ id, role, club }: Member): Booking[] =>
  club.bookings
    .filter(({ consumer }) => role === 'manager' || consumer?.id === id)
    .sort((a, b) => a.startsAt.localeCompare(b.startsAt));

const futureBookings = (consumer: Member, now: number): number =>
  visibleTo(consumer).filter(({ status, startsAt }) => status === 'active' && Date.parse(startsAt) > now)
    .length;

export const bookingRoutes = [
  route(endpoints.listBookings, ({ caller, query, now }) => {
    const bookings = visibleTo(caller);
    if (caller.role === 'manager') {
      const { date = localDateAt(caller.club.timeZone, now), resource } = query;
      return wholeList(
        bookings.filter((held) => held.localDate === date && (!resource || held.resource.id === resource)),
      );
    }
    const isUpcoming = ({ status, endsAt }: Booking) =>
      (status === 'active' || query.byTime === 'true') && Date.parse(endsAt) > now;
    return wholeList(
      query.when === 'past'
        ? bookings.filter((held) => !isUpcoming(held)).reverse()
        : bookings.filter(isUpcoming),
    );
  }),

  route(endpoints.readBooking, ({ caller, params }) => byId(visibleTo(caller), params.id, 'booking')),

  route(endpoints.readStanding, ({ caller, now }) => ({
    futureBookings: futureBookings(caller, now),
    lastChoice: null,
  })),

  route(endpoints.createBooking, (call) => {
    const { caller, body, now, records, key } = call;
    const actor = { userId: caller.id, role: caller.role };
    const request = requestedSlot(actor, body);
    const earlier = caller.writes.get(key);
    if (earlier) {
      requireSameRequest(earlier.request ?? null, request);
      call.setStatus(200);
      return byId(visibleTo(caller), earlier.id ?? '', 'booking');
    }
    const account = byId(records.accounts, consumerFor(actor, body.consumerId), 'consumer') as Member;
    const consumer = { ...account, futureBookings: futureBookings(account, now) };
    const booking = decideBooking(
      scheduleFor(account, body.resourceId),
      { id: randomUUID(), actor, consumer },
      body,
      now,
    );
    caller.writes.set(key, { landed: true, id: booking.id, request });
    announce(call, 'created', added(caller.club.bookings, booking));
    return booking;
  }),

  route(endpoints.moveBooking, (call) => {
    const { caller, params, body, now } = call;
    const booking = byId(visibleTo(caller), params.id, 'booking');
    const before = { ...booking };
    const target = moveTarget(before, body, now);
    if (!target) return booking;
    Object.assign(
      booking,
      decideMove(scheduleFor(caller, target.resourceId, before.id), before, target, now),
    );
    announce(call, 'rescheduled', booking, before);
    return booking;
  }),

  route(endpoints.cancelBooking, (call) => {
    const { caller, params, body, now } = call;
    const booking = byId(visibleTo(caller), params.id, 'booking');
    const decided = decideCancel(booking, caller.role, body?.reason, now);
    if (!decided) return booking;
    const cancellation = { by: caller.role, name: caller.displayName, ...decided };
    Object.assign(booking, { status: 'cancelled', version: booking.version + 1, cancellation });
    announce(call, 'cancelled', booking);
    return booking;
  }),
];

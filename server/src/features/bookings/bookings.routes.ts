import { endpoints } from '@resource-booking/domain/endpoints';
import type { Route } from '#server/core/http/router';
import type { Services } from '#server/core/services';
import { listBookings } from './booking-lists.queries';
import { readBooking } from './bookings.queries';
import { book, cancel, move } from './bookings.service';
import { slotReader } from './slots.service';

export function bookingRoutes(route: Route, services: Services): void {
  const { database, now } = services;
  const slots = slotReader(services);

  route(endpoints.listSlots, ({ caller, query }) => slots.list(caller, query));
  route(endpoints.countSlotsByDay, ({ caller, query }) => slots.countByDay(caller, query));
  route(endpoints.createBooking, async ({ caller, body, headers, setStatus }) => {
    const { booking, repeated } = await book(services, caller, body, headers['idempotency-key']);
    if (repeated) setStatus(200);
    return booking;
  });
  route(endpoints.listBookings, ({ caller, query }) => listBookings(database.query, caller, query, now()));
  route(endpoints.readBooking, ({ caller, params }) => readBooking(database.query, caller, params.id));
  route(endpoints.moveBooking, ({ caller, params, body }) => move(services, caller, params.id, body));
  route(endpoints.cancelBooking, ({ caller, params }) => cancel(services, caller, params.id));
}

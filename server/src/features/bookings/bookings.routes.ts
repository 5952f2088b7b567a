import { endpoints } from '@resource-booking/domain/contract/endpoints';
import { LIMITS } from '@resource-booking/domain/limits';
import { perMinute, SIGNED_IN_PER_MINUTE } from '#server/core/http/request-limits';
import { answerCreated, type Route } from '#server/core/http/router';
import type { Services } from '#server/core/services';
import { booker } from './book.service';
import { listBookings, readStanding, showBooking } from './booking-reads.service';
import { cancel, move } from './change-booking.service';

/** Each change by a consumer notifies every manager. */
const limited = (what: string): { rateLimit: ReturnType<typeof perMinute> } => ({
  rateLimit: perMinute(what, ({ caller }) =>
    caller?.role === 'manager' ? SIGNED_IN_PER_MINUTE : LIMITS.bookingChangesPerMinute,
  ),
});

export function bookingRoutes(route: Route, services: Services): void {
  const book = booker(services);

  route(endpoints.listBookings, ({ caller, query }) => listBookings(services, caller, query));
  route(endpoints.readBooking, ({ caller, params }) => showBooking(services, caller, params.id));
  route(endpoints.readStanding, ({ caller, query }) => readStanding(services, caller, query.consumer));
  route(
    endpoints.createBooking,
    (call) => answerCreated(call, book(call.caller, call.body)),
    limited('bookings'),
  );
  route(
    endpoints.moveBooking,
    ({ caller, params, body }) => move(services, caller, params.id, body),
    limited('reschedules'),
  );
  route(
    endpoints.cancelBooking,
    ({ caller, params, body }) => cancel(services, caller, params.id, body?.reason),
    limited('cancellations'),
  );
}

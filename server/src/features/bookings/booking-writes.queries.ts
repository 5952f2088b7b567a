import type { Booking } from '@resource-booking/domain/bookings.contract';
import { LIMITS } from '@resource-booking/domain/limits';
import type { Member } from '#server/core/caller';
import { LONG_STATEMENT_MS, type Query } from '#server/core/database';
import { insertNotices, type WrittenNotice } from '#server/features/notifications/notice-writes.queries';
import { BOOKING, queryBookings } from './bookings.queries';

const placement = (booking: Booking, now: number): unknown[] => [
  booking.id,
  booking.resource.id,
  booking.capability.id,
  booking.startsAt,
  booking.endsAt,
  new Date(now),
];

export interface NewBooking {
  booking: Booking;
  orgId: string;
  askedForAny: boolean;
  now: number;
}

const INSERT = `INSERT INTO bookings (id, resource_id, capability_id, starts_at, ends_at, created_at, updated_at,
                                     org_id, consumer_id, note, asked_for_any)
  SELECT $1, $2, $3, $4, $5, $6, $6, $7, $8, $9, $10`;

const insertValues = ({ booking, orgId, askedForAny, now }: NewBooking): unknown[] => [
  ...placement(booking, now),
  orgId,
  booking.consumer?.id,
  booking.note,
  askedForAny,
];

export const insertBooking = (query: Query, made: NewBooking): Promise<unknown> =>
  query(INSERT, insertValues(made));

const INSERT_IF_UNCHANGED = `
  WITH booked AS (
    ${INSERT} WHERE may_still_book($7, $11, $8, $2, $12, ${LIMITS.futureBookingsPerConsumer}, $6)
    ON CONFLICT DO NOTHING RETURNING id, org_id, consumer_id
  ), keyed AS (
    INSERT INTO write_keys (user_id, key, request, record_id) SELECT consumer_id, $12, $13, id FROM booked
  ), news AS (
    SELECT org_id, id AS booking_id, consumer_id AS actor_id, 'created'::notification_kind AS kind, $14 AS body, $6 AS at
      FROM booked
  ) ${insertNotices('consumer')}`;

/**
 * One statement that locks, proves that the plan of `stamp` is current and the slot free, and stores a
 * consumer's booking with its key and notifications. Gives those, of which there are none if it stored nothing.
 */
export const insertIfUnchanged = (
  query: Query,
  made: NewBooking,
  { stamp, key, request, body }: { stamp: string; key: string; request: string; body: string },
): Promise<WrittenNotice[]> =>
  query<WrittenNotice>(INSERT_IF_UNCHANGED, [...insertValues(made), stamp, key, request, body]);

export const updatePlacement = (query: Query, booking: Booking, now: number): Promise<unknown> =>
  query(
    `UPDATE bookings
        SET resource_id = $2, capability_id = $3, starts_at = $4, ends_at = $5, updated_at = $6, version = $7
      WHERE id = $1`,
    [...placement(booking, now), booking.version],
  );

/** Which of the organisation's active bookings to cancel. */
export type CancelScope = { ids: string[] } | { futureOfResource: string } | { futureOfConsumer: string };

function selecting(scope: CancelScope): [where: string, value: unknown] {
  if ('ids' in scope) return [`id = ANY($1) AND status = 'active'`, scope.ids];
  if ('futureOfResource' in scope)
    return ['resource_id = $1 AND future_and_active(b, $2)', scope.futureOfResource];
  return ['consumer_id = $1 AND future_and_active(b, $2)', scope.futureOfConsumer];
}

export function markCancelled(
  query: Query,
  { userId, role, orgId, timeZone }: Member,
  scope: CancelScope & { reason?: string | null },
  now: number,
): Promise<Booking[]> {
  const [where, value] = selecting(scope);
  return queryBookings(
    query,
    timeZone,
    `UPDATE bookings b SET status = 'cancelled', cancelled_by = $3, cancelled_as = $4, cancel_reason = $5,
            updated_at = $2, version = version + 1
      WHERE ${where} AND org_id IS NOT DISTINCT FROM $6 RETURNING ${BOOKING}`,
    [value, new Date(now), userId, role, scope.reason, orgId],
    LONG_STATEMENT_MS,
  );
}

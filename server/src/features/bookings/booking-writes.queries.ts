import type { Booking } from '@resource-booking/domain/contract/bookings.contract';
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

export const insertBooking = (
  query: Query,
  booking: Booking,
  { orgId, askedForAny }: { orgId: string; askedForAny: boolean },
  now: number,
): Promise<unknown> =>
  query(
    `INSERT INTO bookings (id, resource_id, capability_id, starts_at, ends_at, created_at, updated_at,
                           org_id, consumer_id, note, asked_for_any)
     VALUES ($1, $2, $3, $4, $5, $6, $6, $7, $8, $9, $10)`,
    [...placement(booking, now), orgId, booking.consumer?.id, booking.note, askedForAny],
  );

/** A consumer's booking, decided on the plan of `stamp`, with its key and the body of its notifications. */
export interface Decided {
  booking: Booking;
  orgId: string;
  stamp: string;
  key: string;
  request: string;
  body: string;
}

// A consumer's second booking in one statement would be checked before the first's key is stored, so it is left out.
const INSERT_IF_UNCHANGED = `
  WITH proved AS MATERIALIZED (
    SELECT * FROM (
      SELECT DISTINCT ON (consumer_id) * FROM json_to_recordset($1) AS decided (
        id uuid, org_id uuid, consumer_id uuid, resource_id uuid, capability_id uuid, starts_at timestamptz,
        ends_at timestamptz, note text, stamp uuid, key text, request text, body text)
      OFFSET 0
    ) decided WHERE may_still_book(org_id, stamp, consumer_id, resource_id, key, ${LIMITS.futureBookingsPerConsumer}, $2)
  ), booked AS (
    INSERT INTO bookings (id, org_id, consumer_id, resource_id, capability_id, starts_at, ends_at, note, created_at, updated_at)
    SELECT id, org_id, consumer_id, resource_id, capability_id, starts_at, ends_at, note, $2, $2 FROM proved
    ON CONFLICT DO NOTHING RETURNING id
  ), news AS (
    SELECT *, id AS booking_id, consumer_id AS actor_id, 'created'::notification_kind AS kind, $2 AS at
      FROM proved WHERE id = ANY(ARRAY(SELECT id FROM booked))
  ), keyed AS (
    INSERT INTO write_keys (user_id, key, request, record_id) SELECT consumer_id, key, request, id FROM news
  ) ${insertNotices('consumer')}`;

/**
 * One statement that locks, proves that each plan is current and each slot free, and stores the bookings with
 * their keys and notifications. Gives each one's notifications, of which there are none if it was not stored.
 */
export async function insertIfUnchanged(
  query: Query,
  decided: readonly Decided[],
  now: number,
): Promise<WrittenNotice[][]> {
  const rows = decided.map(({ booking, orgId, ...proof }) => ({
    id: booking.id,
    org_id: orgId,
    consumer_id: booking.consumer?.id,
    resource_id: booking.resource.id,
    capability_id: booking.capability.id,
    starts_at: booking.startsAt,
    ends_at: booking.endsAt,
    note: booking.note,
    ...proof,
  }));
  const notices = await query<WrittenNotice>(INSERT_IF_UNCHANGED, [JSON.stringify(rows), new Date(now)]);
  return decided.map(({ booking }) => notices.filter(({ bookingId }) => bookingId === booking.id));
}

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

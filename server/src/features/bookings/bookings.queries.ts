import type { Booking } from '@resource-booking/domain/bookings.contract';
import { notFound } from '@resource-booking/domain/refusal';
import { describeSpan, type Span } from '@resource-booking/domain/slots';
import { ZonedDay } from '@resource-booking/domain/zoned-day';
import type { Member } from '#server/core/caller';
import type { Query } from '#server/core/database';

interface BookingRow extends Span, Pick<Booking, 'id' | 'status' | 'note' | 'version'> {
  resourceId: string;
  resourceName: string;
  capabilityId: string;
  capabilityName: string;
  consumerId: string | null;
  consumerName: string;
}

/** The columns of a Booking, for a statement that calls its table `b`. */
export const BOOKING = `b.id, b.status, b.note, b.version,
  date_part('epoch', b.starts_at) * 1000 AS start, date_part('epoch', b.ends_at) * 1000 AS end,
  b.resource_id AS "resourceId", (SELECT name FROM resources WHERE id = b.resource_id) AS "resourceName",
  b.capability_id AS "capabilityId", (SELECT name FROM capabilities WHERE id = b.capability_id) AS "capabilityName",
  b.consumer_id AS "consumerId", (SELECT display_name FROM profiles WHERE id = b.consumer_id) AS "consumerName"`;

/** Runs a statement that gives the BOOKING columns. */
export async function queryBookings(
  query: Query,
  timeZone: string,
  text: string,
  values: unknown[],
): Promise<Booking[]> {
  return (await query<BookingRow>(text, values)).map((row) => ({
    id: row.id,
    status: row.status,
    note: row.note,
    version: row.version,
    ...describeSpan(ZonedDay.at(timeZone, row.start), row),
    resource: { id: row.resourceId, name: row.resourceName },
    capability: { id: row.capabilityId, name: row.capabilityName },
    consumer: row.consumerId ? { id: row.consumerId, displayName: row.consumerName } : null,
  }));
}

/** A manager sees the organisation's bookings, and a consumer their own. */
export async function readBooking(
  query: Query,
  { orgId, userId, role, timeZone }: Member,
  id: string,
): Promise<Booking> {
  const [booking] = await queryBookings(
    query,
    timeZone,
    `SELECT ${BOOKING} FROM bookings b WHERE id = $1 AND org_id = $2`,
    [id, orgId],
  );
  if (!booking || (role === 'consumer' && booking.consumer?.id !== userId)) throw notFound('booking');
  return booking;
}

export interface Standing {
  displayName: string;
  futureBookings: number;
  /** What the same idempotency key booked before. */
  earlier: { id: string; requestedSlot: string } | null;
}

export async function readStanding(
  query: Query,
  userId: string,
  key: string | undefined,
  now: number,
): Promise<Standing> {
  const [standing] = await query<Standing>(
    `SELECT display_name AS "displayName",
            (SELECT count(*)::int FROM bookings WHERE consumer_id = $1 AND status = 'active' AND starts_at > $3)
              AS "futureBookings",
            (SELECT json_build_object('id', id, 'requestedSlot', requested_slot)
               FROM bookings WHERE consumer_id = $1 AND idempotency_key = $2) AS earlier
       FROM profiles WHERE id = $1`,
    [userId, key, new Date(now)],
  );
  if (!standing) throw notFound('account');
  return standing;
}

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
  { orgId, userId }: Member,
  booking: Booking,
  request: { key: string; slot: string } | undefined,
  now: number,
): Promise<unknown> =>
  query(
    `INSERT INTO bookings (id, resource_id, capability_id, starts_at, ends_at, created_at, updated_at,
                           org_id, consumer_id, note, idempotency_key, requested_slot)
     VALUES ($1, $2, $3, $4, $5, $6, $6, $7, $8, $9, $10, $11)`,
    [...placement(booking, now), orgId, userId, booking.note, request?.key, request?.slot],
  );

export const updatePlacement = (query: Query, booking: Booking, now: number): Promise<unknown> =>
  query(
    `UPDATE bookings
        SET resource_id = $2, capability_id = $3, starts_at = $4, ends_at = $5, updated_at = $6, version = $7
      WHERE id = $1`,
    [...placement(booking, now), booking.version],
  );

const CANCELLED = {
  one: 'id = $1',
  futureOfResource: 'resource_id = $1 AND starts_at > $3',
  futureOfConsumer: 'consumer_id = $1 AND starts_at > $3',
};
export type CancelScope = keyof typeof CANCELLED;

export const markCancelled = (
  query: Query,
  actor: Member,
  scope: CancelScope,
  id: string,
  now: number,
): Promise<Booking[]> =>
  queryBookings(
    query,
    actor.timeZone,
    `UPDATE bookings b SET status = 'cancelled', cancelled_by = $2, updated_at = $3, version = version + 1
      WHERE ${CANCELLED[scope]} AND status = 'active' RETURNING ${BOOKING}`,
    [id, actor.userId, new Date(now)],
  );

import type { Booker } from '@resource-booking/domain/booking/booking-decisions';
import type { Booking, Standing } from '@resource-booking/domain/contract/bookings.contract';
import { notFound, Refusal } from '@resource-booking/domain/refusal';
import { ANY_RESOURCE } from '@resource-booking/domain/contract/schedule.contract';
import { describeSpan, type Span } from '@resource-booking/domain/schedule/slots';
import { ZonedDay } from '@resource-booking/domain/zoned-day';
import type { Member } from '#server/core/caller';
import type { Query } from '#server/core/database';

interface BookingRow extends Span, Pick<Booking, 'id' | 'status' | 'note' | 'version' | 'cancellation'> {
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
  b.consumer_id AS "consumerId", (SELECT display_name FROM profiles WHERE id = b.consumer_id) AS "consumerName",
  CASE WHEN b.status = 'cancelled' THEN json_build_object('by', b.cancelled_as, 'reason', b.cancel_reason,
    'name', (SELECT display_name FROM profiles WHERE id = b.cancelled_by)) END AS cancellation`;

/** Runs a statement that gives the BOOKING columns. */
export async function queryBookings(
  query: Query,
  timeZone: string,
  text: string,
  values: unknown[],
  timeoutMs?: number,
): Promise<Booking[]> {
  return (await query<BookingRow>(text, values, timeoutMs)).map((row) => ({
    id: row.id,
    status: row.status,
    note: row.note,
    version: row.version,
    ...describeSpan(ZonedDay.at(timeZone, row.start), row),
    resource: { id: row.resourceId, name: row.resourceName },
    capability: { id: row.capabilityId, name: row.capabilityName },
    consumer: row.consumerId ? { id: row.consumerId, displayName: row.consumerName } : null,
    cancellation: row.cancellation,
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

const notAConsumer = (): Refusal =>
  new Refusal(404, 'not_found', 'This person is not a consumer of your organisation. They may have left.');

export const readBooker = (query: Query, orgId: string, consumerId: string, now: number): Promise<Booker> =>
  query<Booker>(
    `SELECT id, display_name AS "displayName",
            (SELECT count(*)::int FROM bookings b WHERE consumer_id = $1 AND future_and_active(b, $3)) AS "futureBookings"
       FROM profiles WHERE id = $1 AND org_id = $2 AND role = 'consumer'`,
    [consumerId, orgId, new Date(now)],
  ).then(([booker]) => booker ?? Promise.reject(notAConsumer()));

export async function readLastChoice(
  query: Query,
  orgId: string,
  consumerId: string,
): Promise<Standing['lastChoice']> {
  // The last one made is among those that start latest, which spares an index.
  const [choice] = await query<NonNullable<Standing['lastChoice']>>(
    `SELECT CASE WHEN asked_for_any THEN $3 ELSE resource_id::text END AS "resourceId", capability_id AS "capabilityId"
       FROM (SELECT * FROM bookings WHERE consumer_id = $1 ORDER BY starts_at DESC LIMIT 100) latest
      WHERE org_id = $2 ORDER BY created_at DESC, id DESC LIMIT 1`,
    [consumerId, orgId, ANY_RESOURCE],
  );
  return choice ?? null;
}

import type { Booking } from '@resource-booking/domain/contract/bookings.contract';
import type { Page, PageQuery } from '@resource-booking/domain/contract/endpoint';
import type { Span } from '@resource-booking/domain/schedule/slots';
import type { Member } from '#server/core/caller';
import type { Query } from '#server/core/database';
import { readBookingCursor, toBookingPage } from '#server/features/bookings/booking-lists.queries';
import { BOOKING, queryBookings } from '#server/features/bookings/bookings.queries';

export interface ClosedTimes {
  /** Null for all. */
  resourceIds: string[] | null;
  spans: Span[];
  now: number;
}

// A booking lies within one day, so it meets at most one span. OFFSET keeps each a short lookup in one index.
const inside = ({ resourceIds }: ClosedTimes): string =>
  `unnest($3::timestamptz[], $4::timestamptz[]) closed (first, last),
   unnest(coalesce($2::uuid[], '{NULL}')) named (id), LATERAL (
     SELECT * FROM bookings held
      WHERE ${resourceIds ? 'resource_id = named.id' : 'org_id = $1'}
        AND starts_at > closed.first - interval '24 hours' AND starts_at < closed.last AND ends_at > closed.first
     OFFSET 0
   ) b WHERE b.org_id = $1 AND future_and_active(b, $5)`;

const valuesOf = (orgId: string, { resourceIds, spans, now }: ClosedTimes): unknown[] => [
  orgId,
  resourceIds,
  spans.map(({ start }) => new Date(start)),
  spans.map(({ end }) => new Date(end)),
  new Date(now),
];

export async function readIdsInside(query: Query, orgId: string, closed: ClosedTimes): Promise<string[]> {
  const [row] = await query<{ ids: string[] | null }>(
    `SELECT json_agg(b.id ORDER BY b.id) AS ids FROM ${inside(closed)}`,
    valuesOf(orgId, closed),
  );
  return row?.ids ?? [];
}

export async function listBookingsInside(
  query: Query,
  { orgId, timeZone }: Member,
  closed: ClosedTimes,
  { cursor, limit }: PageQuery,
): Promise<Page<Booking>> {
  const after = readBookingCursor(cursor);
  const bookings = await queryBookings(
    query,
    timeZone,
    `SELECT ${BOOKING} FROM ${inside(closed)} AND (b.starts_at, b.id) > ($6, $7) ORDER BY b.starts_at, b.id LIMIT $8`,
    [...valuesOf(orgId, closed), ...after, limit + 1],
  );
  return toBookingPage(bookings, limit);
}

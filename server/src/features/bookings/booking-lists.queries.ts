import type { Booking } from '@resource-booking/domain/contract/bookings.contract';
import type { Page, PageQuery } from '@resource-booking/domain/contract/endpoint';
import { idField } from '@resource-booking/domain/contract/fields';
import { z } from 'zod';
import type { Member } from '#server/core/caller';
import type { Query } from '#server/core/database';
import { cursorInstant, NIL_ID, readCursor, toPage } from '#server/core/paging';
import { BOOKING, queryBookings } from './bookings.queries';

// Each is a condition on `b`, with `?` for its value.
const CONDITIONS = {
  consumer: 'consumer_id = ?',
  resource: 'resource_id = ?',
  capability: 'capability_id = ?',
  startsFrom: 'starts_at >= ?',
  startsBefore: 'starts_at < ?',
  // No booking is longer than a day, so the index can skip the history.
  endsAfter: `ends_at > ? AND starts_at > ?::timestamptz - interval '24 hours'`,
  endedBy: 'ends_at <= ? AND starts_at < ?',
  endedOrCancelledBy: `(ends_at <= ? OR status = 'cancelled')`,
  futureAndActiveAt: 'future_and_active(b, ?)',
  status: 'status = ?',
};

/** Which of an organisation's bookings a list holds. */
export type Selection = Partial<Record<keyof typeof CONDITIONS, string | Date>>;

const bookingKey = z.tuple([cursorInstant, idField]);

export const readBookingCursor = (cursor: string | undefined, edge = '-infinity'): [string, string] =>
  readCursor(cursor, bookingKey, [edge, NIL_ID]);

export const toBookingPage = (bookings: Booking[], limit: number): Page<Booking> =>
  toPage(bookings, limit, ({ startsAt, id }) => [startsAt, id]);

/** In order of start. Those that are over come newest first. */
export async function selectBookings(
  query: Query,
  { orgId, timeZone }: Member,
  selection: Selection,
  { cursor, limit }: PageQuery,
): Promise<Page<Booking>> {
  const names = (Object.keys(CONDITIONS) as (keyof Selection)[]).filter((name) => selection[name]);
  const conditions = names.map((name, index) => `AND ${CONDITIONS[name].replaceAll('?', `$${index + 5}`)}`);
  // The second form cannot use the organisation's index, which leaves the narrower one.
  const inOrganisation =
    selection.consumer || selection.resource || selection.capability ? 'IS NOT DISTINCT FROM' : '=';
  const [beyond, order, edge] =
    selection.endedBy || selection.endedOrCancelledBy ? ['<', 'DESC', 'infinity'] : ['>', 'ASC', '-infinity'];
  const bookings = await queryBookings(
    query,
    timeZone,
    `SELECT ${BOOKING} FROM bookings b
      WHERE org_id ${inOrganisation} $4 ${conditions.join(' ')} AND (starts_at, id) ${beyond} ($1, $2)
      ORDER BY starts_at ${order}, id ${order} LIMIT $3`,
    [...readBookingCursor(cursor, edge), limit + 1, orgId, ...names.map((name) => selection[name])],
  );
  return toBookingPage(bookings, limit);
}

// What was deleted, or whoever has left, still has a history.
const BELONGS = {
  resource: 'SELECT FROM resources WHERE id = $1 AND org_id = $2',
  capability: 'SELECT FROM capabilities WHERE id = $1 AND org_id = $2',
  consumer: 'SELECT FROM memberships WHERE user_id = $1 AND org_id = $2',
};

export const belongsTo = async (
  query: Query,
  orgId: string,
  kind: keyof typeof BELONGS,
  id: string,
): Promise<boolean> => (await query(BELONGS[kind], [id, orgId])).length > 0;

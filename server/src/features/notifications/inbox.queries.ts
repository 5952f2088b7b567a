import { DELETED_USER } from '@resource-booking/domain/contract/bookings.contract';
import type { Page, PageQuery } from '@resource-booking/domain/contract/endpoint';
import type { BookingNotice } from '@resource-booking/domain/contract/notifications.contract';
import type { Member } from '#server/core/caller';
import type { Query } from '#server/core/database';
import { cursorPosition, readCursor, toPage } from '#server/core/paging';

const LAST_POSITION = '9'.repeat(18);
const READ_THROUGH = 'coalesce((SELECT read_through FROM inboxes WHERE user_id = $1), 0)';
const COUNTED_THROUGH = 'coalesce((SELECT counted_through FROM inboxes WHERE user_id = $1), 0)';
const UNCOUNTED = `notifications WHERE user_id = $1 AND position > ${COUNTED_THROUGH}`;

export async function selectNotices(
  query: Query,
  userId: string,
  { cursor, limit }: PageQuery,
): Promise<Page<BookingNotice>> {
  const rows = await query<BookingNotice & { position: string }>(
    `SELECT id, position, booking_id AS "bookingId", kind, body, read OR position <= ${READ_THROUGH} AS read,
            to_char(created_at AT TIME ZONE 'UTC', 'YYYY-MM-DD"T"HH24:MI:SS.MS"Z"') AS "createdAt",
            coalesce((SELECT display_name FROM profiles WHERE id = n.actor_id), $4) AS "actorName",
            CASE WHEN kind = 'cancelled' THEN (SELECT cancel_reason FROM bookings WHERE id = n.booking_id) END AS reason
       FROM notifications n
      WHERE user_id = $1 AND position < $2 ORDER BY position DESC LIMIT $3`,
    [userId, readCursor(cursor, cursorPosition, LAST_POSITION), limit + 1, DELETED_USER],
  );
  return toPage(rows, limit, ({ position }) => position);
}

/** Also says how many rows it had to look at. */
export async function countUnread(
  query: Query,
  userId: string,
): Promise<{ unread: number; uncounted: number }> {
  const [counts] = await query<{ unread: number; uncounted: number }>(
    `SELECT coalesce((SELECT unread FROM inboxes WHERE user_id = $1), 0) + count(*) FILTER (WHERE NOT read)::int AS unread,
            count(*)::int AS uncounted
       FROM ${UNCOUNTED}`,
    [userId],
  );
  return counts ?? { unread: 0, uncounted: 0 };
}

// These two move a mark past the newest position. Under the organisation's exclusive lock no older one can still appear.

export const storeCount = (query: Query, { userId, orgId }: Member): Promise<unknown> =>
  query(
    `INSERT INTO inboxes AS i SELECT $1, $2, 0, max(position), count(*) FILTER (WHERE NOT read)
       FROM ${UNCOUNTED} HAVING count(*) > 0
     ON CONFLICT (user_id) DO UPDATE SET counted_through = excluded.counted_through, unread = i.unread + excluded.unread`,
    [userId, orgId],
  );

export const markAllRead = (query: Query, { userId, orgId }: Member): Promise<unknown> =>
  query(
    `INSERT INTO inboxes SELECT $1, $2, position, position, 0
       FROM notifications WHERE user_id = $1 ORDER BY position DESC LIMIT 1
     ON CONFLICT (user_id) DO UPDATE
       SET read_through = excluded.read_through, counted_through = excluded.counted_through, unread = 0`,
    [userId, orgId],
  );

/** Gives how many of these are the user's. */
export async function markTheseRead(query: Query, userId: string, ids: string[]): Promise<number> {
  const own = await query(
    `WITH own AS (
       SELECT id, position, read FROM notifications WHERE id = ANY($2) AND user_id IS NOT DISTINCT FROM $1
     ), marked AS (
       UPDATE notifications SET read = true WHERE id = ANY(ARRAY(SELECT id FROM own WHERE NOT read))
     ), recounted AS (
       UPDATE inboxes SET unread = unread
                - (SELECT count(*) FROM own WHERE NOT read AND position > read_through AND position <= counted_through)
        WHERE user_id = $1
     ) SELECT FROM own`,
    [userId, ids],
  );
  return own.length;
}

import { DELETED_USER } from '@resource-booking/domain/bookings.contract';
import type { Page, PageQuery } from '@resource-booking/domain/endpoint';
import type { BookingNotice } from '@resource-booking/domain/notifications.contract';
import { notFound } from '@resource-booking/domain/refusal';
import { z } from 'zod';
import type { Caller, Member } from '#server/core/caller';
import type { Query } from '#server/core/database';
import { rooms } from '#server/core/live/rooms';
import { accountLocks, memberLocks, withLocks } from '#server/core/locks';
import { cursorInstant, cursorPosition, readCursor, toPage } from '#server/core/paging';
import type { Services } from '#server/core/services';

const noticeKey = z.tuple([cursorInstant, cursorPosition]);

export async function listNotices(
  query: Query,
  userId: string,
  { cursor, limit }: PageQuery,
): Promise<Page<BookingNotice> & { unread: number }> {
  const [rows, [unread]] = await Promise.all([
    query<BookingNotice & { position: string }>(
      `SELECT id, position, booking_id AS "bookingId", kind, body, read,
              to_char(created_at AT TIME ZONE 'UTC', 'YYYY-MM-DD"T"HH24:MI:SS.MS"Z"') AS "createdAt",
              coalesce((SELECT display_name FROM profiles WHERE id = n.actor_id), $5) AS "actorName"
         FROM notifications n
        WHERE user_id = $1 AND (created_at, position) < ($2, $3)
        ORDER BY created_at DESC, position DESC LIMIT $4`,
      [userId, ...readCursor(cursor, noticeKey, ['infinity', '0']), limit + 1, DELETED_USER],
    ),
    query<{ count: number }>('SELECT count(*)::int FROM notifications WHERE user_id = $1 AND NOT read', [
      userId,
    ]),
  ]);
  return {
    ...toPage(rows, limit, ({ createdAt, position }) => [createdAt, position]),
    unread: unread?.count ?? 0,
  };
}

export async function markRead({ database, live }: Services, caller: Caller, ids?: string[]): Promise<void> {
  const { userId } = caller;
  // The organisation's lock keeps this clear of a deletion, which rewrites the same rows.
  await withLocks(
    database,
    caller.orgId ? memberLocks(caller as Member, 'shared') : accountLocks(caller),
    async (query) => {
      if (!ids)
        return query('UPDATE notifications SET read = true WHERE user_id = $1 AND NOT read', [userId]);
      const marked = await query(
        'UPDATE notifications SET read = true WHERE id = ANY($2) AND user_id = $1 RETURNING id',
        [userId, ids],
      );
      if (marked.length < new Set(ids).size) throw notFound('notification');
    },
  );
  live.announce(rooms.user(userId), { topic: 'notifications' });
}

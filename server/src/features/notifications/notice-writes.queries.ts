import type { Role } from '@resource-booking/domain/contract/accounts.contract';
import type { NoticeKind } from '@resource-booking/domain/contract/notifications.contract';
import type { Member } from '#server/core/caller';
import { LONG_STATEMENT_MS, type Query } from '#server/core/database';

export interface News {
  bookingId: string;
  consumerId: string | null;
  body: string;
}

export interface WrittenNotice {
  id: string;
  userId: string;
  bookingId: string;
  kind: NoticeKind;
  body: string;
  deviceTokens: string[];
}

const WRITTEN = `id, user_id AS "userId", booking_id AS "bookingId", kind, body,
  ARRAY(SELECT token FROM device_tokens WHERE user_id = n.user_id) AS "deviceTokens"`;

/** The other party, by the actor's role. */
const RECIPIENTS = {
  consumer: `p.role = 'manager'`,
  manager: `p.id = news.consumer_id AND p.role = 'consumer'`,
};

/**
 * Notifies of each row of `news`, which has org_id, booking_id, consumer_id, actor_id, kind, body and at.
 * OFFSET keeps the plan an index lookup for each.
 */
export const insertNotices = (actorRole: Role): string =>
  `INSERT INTO notifications AS n (user_id, booking_id, body, actor_id, kind, created_at)
   SELECT p.id, booking_id, body, actor_id, kind, at
     FROM news, LATERAL (SELECT id FROM profiles p WHERE p.org_id = news.org_id AND ${RECIPIENTS[actorRole]} OFFSET 0) p
   RETURNING ${WRITTEN}`;

/** Call it in the booking's transaction, so that a change and its notifications stand or fall together. */
export const writeNotices = (
  query: Query,
  actor: Member,
  kind: NoticeKind,
  news: News[],
  now: number,
): Promise<WrittenNotice[]> =>
  query<WrittenNotice>(
    `WITH news AS (
       SELECT $1::uuid AS org_id, $2::uuid AS actor_id, $3::notification_kind AS kind, $4::timestamptz AS at, *
         FROM unnest($5::uuid[], $6::uuid[], $7::text[]) AS changed (booking_id, consumer_id, body)
     ) ${insertNotices(actor.role)}`,
    [
      actor.orgId,
      actor.userId,
      kind,
      new Date(now),
      news.map(({ bookingId }) => bookingId),
      news.map(({ consumerId }) => consumerId),
      news.map(({ body }) => body),
    ],
    news.length > 1 ? LONG_STATEMENT_MS : undefined,
  );

export const readCreatedNotices = (query: Query, bookingId: string): Promise<WrittenNotice[]> =>
  query<WrittenNotice>(`SELECT ${WRITTEN} FROM notifications n WHERE booking_id = $1 AND kind = 'created'`, [
    bookingId,
  ]);

/** It waits for nobody: a row that is held is being read or deleted. */
export const markPushed = (query: Query, ids: readonly string[], now: number): Promise<unknown> =>
  query(
    `UPDATE notifications SET pushed_at = $2 WHERE id = ANY(ARRAY(
       SELECT id FROM notifications WHERE id = ANY($1) AND pushed_at IS NULL FOR NO KEY UPDATE SKIP LOCKED))`,
    [ids, new Date(now)],
  );

import { NOTICE_TITLES, type NoticeKind } from '@resource-booking/domain/notifications.contract';
import type { Member } from '#server/core/caller';
import type { Query } from '#server/core/database';
import { rooms } from '#server/core/live/rooms';
import type { Services } from '#server/core/services';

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

/** The other party, by the actor's role. */
const RECIPIENTS = {
  consumer: `JOIN profiles p ON p.org_id = $1 AND p.role = 'manager'`,
  manager: 'JOIN profiles p ON p.org_id = $1 AND p.id = news.consumer_id',
};

/** Call it in the booking's transaction, so that a change and its notifications stand or fall together. */
export const writeNotices = (
  query: Query,
  actor: Member,
  kind: NoticeKind,
  news: News[],
  now: number,
): Promise<WrittenNotice[]> =>
  query<WrittenNotice>(
    `INSERT INTO notifications AS n (user_id, booking_id, body, actor_id, kind, created_at)
     SELECT p.id, news.booking_id, news.body, $2, $3, $4
       FROM unnest($5::uuid[], $6::uuid[], $7::text[]) AS news (booking_id, consumer_id, body) ${RECIPIENTS[actor.role]}
     RETURNING id, user_id AS "userId", booking_id AS "bookingId", kind, body,
               ARRAY(SELECT token FROM device_tokens WHERE user_id = n.user_id) AS "deviceTokens"`,
    [
      actor.orgId,
      actor.userId,
      kind,
      new Date(now),
      news.map(({ bookingId }) => bookingId),
      news.map(({ consumerId }) => consumerId),
      news.map(({ body }) => body),
    ],
  );

async function pushToDevice(
  { push, database, now }: Services,
  notice: WrittenNotice,
  token: string,
): Promise<void> {
  const { id, userId, kind, body, bookingId } = notice;
  if (await push.send(userId, NOTICE_TITLES[kind], body, bookingId, token)) {
    await database.query('UPDATE notifications SET pushed_at = $2 WHERE id = $1 AND pushed_at IS NULL', [
      id,
      new Date(now()),
    ]);
  }
}

/** Call it after the commit. It does not wait for any device. */
export function deliverNotices(services: Services, notices: WrittenNotice[]): void {
  for (const notice of notices) {
    services.live.announce(rooms.user(notice.userId), { topic: 'notifications' });
    for (const token of notice.deviceTokens)
      services.background.run('push', pushToDevice(services, notice, token));
  }
}

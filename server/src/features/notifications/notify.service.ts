import { NOTICE_TITLES } from '@resource-booking/domain/notifications.contract';
import { rooms } from '#server/core/live/rooms';
import type { Services } from '#server/core/services';
import type { WrittenNotice } from './notice-writes.queries';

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

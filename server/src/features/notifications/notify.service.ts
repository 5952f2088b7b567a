import { NOTICE_TITLES } from '@resource-booking/domain/notifications.contract';
import { rooms } from '#server/core/live/rooms';
import type { Services } from '#server/core/services';
import { markPushed, type WrittenNotice } from './notice-writes.queries';

/** Receipts that arrive together are stored together, so a closure's hundreds cost a few statements. */
function receiptWriter({ database, now }: Services): (id: string) => Promise<unknown> {
  const ids: string[] = [];
  let queued: Promise<unknown> | undefined;
  let previous: Promise<unknown> = Promise.resolve();
  return (id) => {
    ids.push(id);
    queued ??= previous.then(() => {
      queued = undefined;
      return markPushed(database.query, ids.splice(0), now());
    });
    previous = queued.catch(() => undefined);
    return queued;
  };
}

/** Call it after the commit. It does not wait for any device. */
export function deliverNotices(services: Services, notices: WrittenNotice[]): void {
  const { live, push, background } = services;
  const storeReceipt = receiptWriter(services);
  for (const { id, userId, kind, body, bookingId, deviceTokens } of notices) {
    live.announce(rooms.user(userId), { topic: 'notifications' });
    for (const token of deviceTokens) {
      const sending = push.send(userId, NOTICE_TITLES[kind], body, bookingId, token, id);
      background.run(
        'push',
        sending.then((received) => received && storeReceipt(id)),
      );
    }
  }
}

import { NOTICE_TITLES } from '@resource-booking/domain/contract/notifications.contract';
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

/** A device that is away keeps its push waiting for seconds, so a large change goes out in waves. */
const WAVE = 500;

async function pushToDevices(services: Services, notices: WrittenNotice[]): Promise<void> {
  const { push, background } = services;
  const storeReceipt = receiptWriter(services);
  let wave: Promise<unknown>[] = [];
  for (const { id, userId, kind, body, bookingId, deviceTokens } of notices) {
    for (const token of deviceTokens) {
      const sending = push
        .send(userId, NOTICE_TITLES[kind], body, bookingId, token, id)
        .then((received) => received && storeReceipt(id));
      background.run('push', sending);
      if (wave.push(sending) < WAVE) continue;
      await Promise.allSettled(wave);
      wave = [];
    }
  }
}

/** Call it after the commit. It does not wait for any device. */
export function deliverNotices(services: Services, notices: WrittenNotice[]): void {
  for (const userId of new Set(notices.map((notice) => notice.userId)))
    services.live.announce(rooms.user(userId), { topic: 'notifications' });
  services.background.run('push', pushToDevices(services, notices));
}

import type { Page, PageQuery } from '@resource-booking/domain/contract/endpoint';
import type { BookingNotice } from '@resource-booking/domain/contract/notifications.contract';
import { notFound } from '@resource-booking/domain/refusal';
import { isMember, type Caller } from '#server/core/caller';
import { rooms } from '#server/core/live/rooms';
import { accountLocks, memberLocks, withLocks } from '#server/core/locks';
import type { Services } from '#server/core/services';
import { countUnread, markAllRead, markTheseRead, selectNotices, storeCount } from './inbox.queries';

const MOST_UNCOUNTED = 100;

export async function listNotices(
  { database, background }: Services,
  caller: Caller,
  page: PageQuery,
): Promise<Page<BookingNotice> & { unread: number }> {
  const notices = await selectNotices(database.query, caller.userId, page);
  const { unread, uncounted } = await countUnread(database.query, caller.userId);
  if (uncounted > MOST_UNCOUNTED && isMember(caller)) {
    const storing = withLocks(database, memberLocks(caller, 'exclusive'), (query) =>
      storeCount(query, caller),
    );
    background.run('counting notifications', storing);
  }
  return { ...notices, unread };
}

export async function markRead({ database, live }: Services, caller: Caller, ids?: string[]): Promise<void> {
  // The shared lock keeps this clear of a deletion, which rewrites the same rows.
  const locks = isMember(caller) ? memberLocks(caller, ids ? 'shared' : 'exclusive') : accountLocks(caller);
  await withLocks(database, locks, async (query) => {
    if (ids && (await markTheseRead(query, caller.userId, ids)) < new Set(ids).size)
      throw notFound('notification');
    if (!ids && isMember(caller)) await markAllRead(query, caller);
  });
  live.announce(rooms.user(caller.userId), { topic: 'notifications' });
}

import type { ReplyOf } from '@resource-booking/domain/contract/endpoint';
import {
  notificationEndpoints as api,
  type BookingNotice,
} from '@resource-booking/domain/contract/notifications.contract';
import { useInfiniteQuery, type InfiniteData, type UseInfiniteQueryResult } from '@tanstack/react-query';
import { callApi, type Call } from '@/core/http-client';
import { sendWhenOnline, useOutbox, type Waiting } from '@/core/outbox';
import { BY_CURSOR, fetchAgain, queryCache } from '@/core/query-cache';

type NoticePage = ReplyOf<typeof api.listNotifications>;

const NOTICES = ['notifications'];

export const readNotices = (cursor?: string): Promise<NoticePage> =>
  callApi(api.listNotifications, { query: { cursor } });

export const useNotices = (): UseInfiniteQueryResult<{ items: BookingNotice[]; unread: number }> =>
  useInfiniteQuery({
    ...BY_CURSOR,
    queryKey: NOTICES,
    queryFn: ({ pageParam }) => readNotices(pageParam),
    select: ({ pages }) => ({ items: pages.flatMap((page) => page.items), unread: pages[0]?.unread ?? 0 }),
  });

function showAsRead(id: string): void {
  const stored = queryCache.getQueryState<InfiniteData<NoticePage>>(NOTICES);
  if (!stored?.data?.pages.some(({ items }) => items.some((item) => item.id === id && !item.read))) return;
  const pages = stored.data.pages.map((page) => ({
    ...page,
    unread: page.unread - 1,
    items: page.items.map((item) => (item.id === id ? { ...item, read: true } : item)),
  }));
  // The list is no fresher than it was.
  queryCache.setQueryData(NOTICES, { ...stored.data, pages }, { updatedAt: stored.dataUpdatedAt });
}

/** Shows at once, and reaches the server when there is a network. */
export function markRead(id: string): void {
  showAsRead(id);
  void sendWhenOnline(api.markNotificationsRead, { body: { ids: [id] } });
}

// Not a step of `markRead`, because a mark may be sent after a restart.
useOutbox.subscribe(({ waiting }, before) => {
  const isSentMark = (call: Waiting): boolean =>
    call.path === api.markNotificationsRead.path && !waiting.some(({ id }) => id === call.id);
  if (before.waiting.some(isSentMark)) void fetchAgain('notifications');
});

export const markAllRead = (call: Call): Promise<void> =>
  call(api.markNotificationsRead, { body: {} }).then(() => void fetchAgain('notifications'));

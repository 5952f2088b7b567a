import {
  notificationEndpoints as api,
  type BookingNotice,
} from '@resource-booking/domain/notifications.contract';
import { useInfiniteQuery, type UseInfiniteQueryResult } from '@tanstack/react-query';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { Platform } from 'react-native';
import { callApi } from '@/core/http-client';
import { BY_CURSOR, fetchAgain } from '@/core/query-cache';
import { randomId } from '@/core/random-id';

export const useNotices = (): UseInfiniteQueryResult<{ items: BookingNotice[]; unread: number }> =>
  useInfiniteQuery({
    ...BY_CURSOR,
    queryKey: ['notifications'],
    queryFn: ({ pageParam: cursor }) => callApi(api.listNotifications, { query: { cursor } }),
    select: ({ pages }) => ({ items: pages.flatMap((page) => page.items), unread: pages[0]?.unread ?? 0 }),
  });

/** Without ids, marks all of them. */
export const markRead = (ids?: string[]): Promise<void> =>
  callApi(api.markNotificationsRead, { body: { ids } }).then(() => void fetchAgain('notifications'));

/** Pushes come over the live connection, so the token is an id of this installation and not a vendor's. */
export async function registerDevice(): Promise<void> {
  const token = (await AsyncStorage.getItem('installation')) ?? randomId();
  await AsyncStorage.setItem('installation', token);
  await callApi(api.registerDevice, { body: { token, platform: Platform.OS } });
}

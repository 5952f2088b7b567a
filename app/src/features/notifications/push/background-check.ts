import { NOTICE_TITLES, type BookingNotice } from '@resource-booking/domain/contract/notifications.contract';
import { isRunningInExpoGo } from 'expo';
import { defineTask } from 'expo-task-manager';
import { reportCrash } from '@/core/crash-reports';
import { useAccount } from '@/store/account.store';
import { useClock } from '@/store/clock.store';
import { readNotices } from '../api/notifications.api';
import { raiseOnce, raisingSince } from './raise-once';
import { systemNotices } from './system-notices';

const TASK = 'check-notifications';
const SHORTEST_INTERVAL_MINUTES = 15;

// Expo Go lacks its native half, without which importing it throws.
const scheduler = (): Promise<typeof import('expo-background-task')> => import('expo-background-task');

/** Newest first. */
async function unreadSince(since: number, cursor?: string): Promise<BookingNotice[]> {
  const { items, next, unread } = await readNotices(cursor);
  const recent = items.filter(({ createdAt }) => Date.parse(createdAt) >= since);
  const older = next && unread > 0 && recent.length === items.length ? await unreadSince(since, next) : [];
  return [...recent.filter(({ read }) => !read), ...older];
}

async function raiseUnread(): Promise<void> {
  // The system may have started the app for this alone, with no screen.
  for (const { persist } of [useAccount, useClock]) if (!persist.hasHydrated()) await persist.rehydrate();
  const since = await raisingSince();
  if (since === null || (await systemNotices.readPermission()) !== 'granted')
    return (await scheduler()).unregisterTaskAsync(TASK);
  for (const { id, kind, body, bookingId } of (await unreadSince(since)).reverse())
    await raiseOnce({ title: NOTICE_TITLES[kind], body, bookingId, notificationId: id });
}

/** Must run as the app's code loads, since a check may be why it was started. */
export function defineBackgroundCheck(): void {
  defineTask(TASK, async () => {
    const { Success, Failed } = (await scheduler()).BackgroundTaskResult;
    return raiseUnread().then(
      () => Success,
      () => Failed,
    );
  });
}

/** Asks the system for checks. They end by themselves once nobody gets pushes here. */
export function scheduleBackgroundCheck(): void {
  if (isRunningInExpoGo()) return;
  scheduler()
    .then(({ registerTaskAsync }) => registerTaskAsync(TASK, { minimumInterval: SHORTEST_INTERVAL_MINUTES }))
    .catch(reportCrash);
}

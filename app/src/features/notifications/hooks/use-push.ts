import type { ServerEvents } from '@resource-booking/domain/live.contract';
import { useEffect } from 'react';
import { AppState } from 'react-native';
import { live } from '@/core/live-connection';
import type { MemberRoutes } from '@/core/route-types';
import { useStack } from '@/hooks/use-stack';
import { useIsOffline } from '@/store/reach.store';
import { registerDevice } from '../api/notifications.api';
import { checkPushPermission, usePushPermission } from '../push/permission.store';
import { systemNotices } from '../push/system-notices';

// An unraised push is not acknowledged. Its item is in the list either way.
const raise: ServerEvents['push'] = (message, received) =>
  void systemNotices.raise(message).then(
    () => received(true),
    () => undefined,
  );

/** Receives pushes while a home is mounted, and opens the booking of one that is tapped. */
export function usePush(): void {
  const stack = useStack<MemberRoutes>();
  const offline = useIsOffline();
  const isAllowed = usePushPermission((state) => state.permission === 'granted');

  useEffect(() => {
    void checkPushPermission();
    // The user may have changed it in the system's settings.
    const foreground = AppState.addEventListener(
      'change',
      (state) => state === 'active' && void checkPushPermission(),
    );
    return () => {
      foreground.remove();
      // They name this user's bookings, and the next user must not read them.
      systemNotices.dismissAll();
    };
  }, []);

  useEffect(() => {
    if (isAllowed && !offline) registerDevice().catch(() => undefined);
  }, [isAllowed, offline]);

  useEffect(() => {
    if (!isAllowed) return;
    live.on('push', raise);
    return () => void live.off('push', raise);
  }, [isAllowed]);

  useEffect(() => systemNotices.onTap((id) => stack.navigate('BookingDetail', { id })), [stack]);
}

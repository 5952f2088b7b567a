import { useCallback } from 'react';
import type { MemberRoutes } from '@/core/route-types';
import { useStack } from '@/hooks/use-stack';
import { markRead } from '../api/notifications.api';
import { neverRaise } from '../push/raise-once';
import type { Tap } from '../push/system-notices.types';

/** Opens a notification's booking and marks it read, from the list or from the system's tray. */
export function useOpenNotice(): (notice: Tap & { read?: boolean }) => void {
  const stack = useStack<MemberRoutes>();
  return useCallback(
    ({ notificationId, bookingId, read }) => {
      if (!read) {
        markRead(notificationId);
        neverRaise(notificationId);
      }
      stack.navigate('BookingDetail', { id: bookingId });
    },
    [stack],
  );
}

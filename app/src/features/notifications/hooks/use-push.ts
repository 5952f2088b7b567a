import type { ServerEvents } from '@resource-booking/domain/contract/live.contract';
import { useEffect } from 'react';
import { AppState } from 'react-native';
import { live } from '@/core/live-connection';
import { useDeviceRegistration } from '../api/device.api';
import { scheduleBackgroundCheck } from '../push/background-check';
import { checkPushPermission, usePushPermission } from '../push/permission.store';
import { raiseOnce, startRaising } from '../push/raise-once';
import { systemNotices } from '../push/system-notices';
import { useOpenNotice } from './use-open-notice';

// An unraised push is not acknowledged. Its item is in the list either way.
const raise: ServerEvents['push'] = (message, received) =>
  void raiseOnce(message).then(
    () => received(true),
    () => undefined,
  );

/** Receives pushes while a home is mounted, and opens the booking of one that is tapped. */
export function usePush(): void {
  const open = useOpenNotice();
  const isAllowed = usePushPermission((state) => state.permission === 'granted');
  useDeviceRegistration(isAllowed);

  useEffect(() => {
    checkPushPermission();
    // The user may have changed it in the system's settings.
    const foreground = AppState.addEventListener(
      'change',
      (state) => state === 'active' && checkPushPermission(),
    );
    return () => foreground.remove();
  }, []);

  useEffect(() => {
    if (!isAllowed) return;
    startRaising();
    scheduleBackgroundCheck();
    live.on('push', raise);
    return () => void live.off('push', raise);
  }, [isAllowed]);

  useEffect(() => systemNotices.onTap(open), [open]);
}

import { isOffline, useReach } from '@/store/reach.store';

const RETRY_MS = 2000;

export const pause = (milliseconds: number): Promise<void> =>
  new Promise((resolve) => setTimeout(resolve, milliseconds));

export function whenOnline(): Promise<void> {
  return new Promise((resolve) => {
    if (!isOffline(useReach.getState())) return resolve();
    const stop = useReach.subscribe((reach) => {
      if (isOffline(reach)) return;
      stop();
      resolve();
    });
  });
}

/** After a failed call: until the server is back, or for a moment if it never seemed away. */
export const beforeRetry = (): Promise<void> =>
  isOffline(useReach.getState()) ? whenOnline() : pause(RETRY_MS);

import { useFocusEffect } from '@react-navigation/native';
import { useCallback } from 'react';
import { watchSlots } from '@/core/live-connection';

const LINGER_MS = 3000;

let watch: { resourceId: string } | undefined;

/**
 * Keeps one resource's slots live while this screen is in front. A next screen that wants the same ones takes
 * the watch over unbroken, so what was fetched ahead stays current.
 */
export function useLiveSlots(resourceId: string | undefined): void {
  useFocusEffect(
    useCallback(() => {
      if (!resourceId) return;
      if (watch?.resourceId !== resourceId) watchSlots(resourceId);
      const own = (watch = { resourceId });
      return () => {
        setTimeout(() => {
          if (watch !== own) return;
          watch = undefined;
          watchSlots(null);
        }, LINGER_MS);
      };
    }, [resourceId]),
  );
}

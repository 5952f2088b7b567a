import { useFocusEffect } from '@react-navigation/native';
import { useCallback } from 'react';
import { watchSlots } from '@/core/live-connection';

/** Keeps one resource's slots live while this screen is in front. */
export function useLiveSlots(resourceId: string | undefined): void {
  useFocusEffect(
    useCallback(() => {
      watchSlots(resourceId ?? null);
      return () => watchSlots(null);
    }, [resourceId]),
  );
}

import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useEffect } from 'react';
import { useCapabilities, useResources } from '@/features/catalogue/api/catalogue.api';
import { useStanding } from '../api/bookings.api';
import { fetchOfferAhead, fetchSlotsAhead, type Offer } from '../api/slots.api';
import { openingChoice, resourceOptions } from '../lib/offer-options';
import { useLiveSlots } from './use-live-slots';

// Connecting, and the user's own last booking, outdate an early copy. A try does nothing if the copy is current.
const TRIES_AT_MS = [200, 1000, 4000];
const PAUSE_MS = 150;

/** Fetches what Book opens on, so that it opens at once. Later events only mark that copy as outdated. */
export function useBookAhead(): void {
  const resources = useResources().data;
  useCapabilities();
  const standing = useStanding().data;
  const { resourceId, capabilityId } =
    resources && standing ? openingChoice(resourceOptions(resources), {}, standing.lastChoice) : {};
  useLiveSlots(resourceId);
  useFocusEffect(
    useCallback(() => {
      if (!resourceId || !capabilityId) return;
      const tries = TRIES_AT_MS.map((ms) =>
        setTimeout(() => void fetchOfferAhead({ resourceId, capabilityId }), ms),
      );
      return () => tries.forEach(clearTimeout);
    }, [resourceId, capabilityId]),
  );
}

/** Fetches these days' times once the strip has come to rest. */
export function useDaysAhead(offer: Offer | undefined, dates: readonly string[]): void {
  const wanted = dates.join();
  useEffect(() => {
    if (!offer || !wanted) return;
    const timer = setTimeout(
      () => wanted.split(',').forEach((date) => void fetchSlotsAhead(offer, date)),
      PAUSE_MS,
    );
    return () => clearTimeout(timer);
  }, [offer, wanted]);
}

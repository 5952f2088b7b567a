import { useQueries } from '@tanstack/react-query';
import { useEffect } from 'react';
import { dismissResult, useWrites } from '@/store/writes.store';
import { bookingQuery } from '../api/bookings.api';

/** Takes back a "Booked …" that still waits to be dismissed, once that booking is moved or cancelled. */
export function useCurrentResults(): void {
  const results = useWrites((writes) => writes.results);
  const ids = new Set(results.flatMap(({ booking }) => booking?.id ?? []));
  const current = useQueries({ queries: [...ids].map(bookingQuery) });
  useEffect(() => {
    for (const { key, booking } of results)
      if (booking && current.some(({ data }) => data?.id === booking.id && data.version > booking.version))
        dismissResult(key);
  }, [results, current]);
}

import { removalEndpoints as api } from '@resource-booking/domain/contract/removal.contract';
import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import type { Call } from '@/core/http-client';
import { catalogueChanged } from '@/core/query-cache';
import { readResource } from '@/features/catalogue/api/catalogue.api';

/** It follows the bookings topic and is never kept, so a confirmation quotes the current count. */
export const useFutureBookingCount = (id: string): UseQueryResult<number> =>
  useQuery({
    queryKey: ['bookings', 'future-count', id],
    queryFn: async () => (await readResource(id)).futureBookings ?? 0,
    gcTime: 0,
    meta: { transient: true, about: [] },
  });

export const deleteResource = (id: string, call: Call): Promise<void> =>
  call(api.deleteResource, { params: { id } }).finally(catalogueChanged);

export const deleteCapability = (id: string, call: Call): Promise<void> =>
  call(api.deleteCapability, { params: { id } }).finally(catalogueChanged);

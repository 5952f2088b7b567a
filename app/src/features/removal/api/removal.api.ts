import { catalogueEndpoints } from '@resource-booking/domain/catalogue.contract';
import { removalEndpoints as api } from '@resource-booking/domain/removal.contract';
import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { callApi } from '@/core/http-client';
import { catalogueChanged, TRANSIENT } from '@/core/query-cache';
import { forgetAccount } from '@/store/account.store';

/** It follows the bookings topic and is never kept, so a confirmation quotes the current count. */
export const useFutureBookingCount = (id: string): UseQueryResult<number> =>
  useQuery({
    ...TRANSIENT,
    queryKey: ['bookings', 'future-count', id],
    queryFn: async () =>
      (await callApi(catalogueEndpoints.readResource, { params: { id } })).futureBookings ?? 0,
    gcTime: 0,
  });

export const deleteResource = (id: string): Promise<void> =>
  callApi(api.deleteResource, { params: { id } }).finally(catalogueChanged);

export const deleteCapability = (id: string): Promise<void> =>
  callApi(api.deleteCapability, { params: { id } }).finally(catalogueChanged);

export async function deleteAccount(withOrganisation: boolean): Promise<void> {
  await callApi(api.deleteAccount, { query: { deleteOrganisation: withOrganisation ? 'true' : undefined } });
  forgetAccount('left');
}

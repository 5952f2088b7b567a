import {
  catalogueEndpoints as api,
  type Capability,
  type Resource,
} from '@resource-booking/domain/catalogue.contract';
import type { RequestOf } from '@resource-booking/domain/endpoint';
import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { callApi, readAllPages } from '@/core/http-client';
import { catalogueChanged } from '@/core/query-cache';

export const useResources = (): UseQueryResult<Resource[]> =>
  useQuery({
    queryKey: ['catalogue', 'resources'],
    queryFn: () => readAllPages((query) => callApi(api.listResources, { query })),
  });

export const useCapabilities = (): UseQueryResult<Capability[]> =>
  useQuery({
    queryKey: ['catalogue', 'capabilities'],
    queryFn: () => readAllPages((query) => callApi(api.listCapabilities, { query })),
  });

export const saveResource = (id: string | undefined, body: { name: string }): Promise<Resource> =>
  (id ? callApi(api.editResource, { params: { id }, body }) : callApi(api.createResource, { body })).finally(
    catalogueChanged,
  );

export const saveCapability = (
  id: string | undefined,
  body: RequestOf<typeof api.createCapability>['body'],
): Promise<Capability> =>
  (id
    ? callApi(api.editCapability, { params: { id }, body })
    : callApi(api.createCapability, { body })
  ).finally(catalogueChanged);

import {
  catalogueEndpoints as api,
  type Capability,
  type CapabilityInput,
  type Resource,
  type ResourceInput,
} from '@resource-booking/domain/contract/catalogue.contract';
import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { callApi, readAllPages, type Call } from '@/core/http-client';
import { queryCache } from '@/core/query-cache';
import { withInOrder } from '../lib/name-order';
import { following, KEPT_CURRENT, patchByResource, unlessDeleted, type BasedOn } from './catalogue-changes';

const RESOURCES = ['catalogue', 'resources'];

export const readResource = (id: string): Promise<Resource> => callApi(api.readResource, { params: { id } });

export const readCapability = (id: string): Promise<Capability> =>
  callApi(api.readCapability, { params: { id } });

const putInList = (resource: Resource): void =>
  void queryCache.setQueryData<Resource[]>(RESOURCES, (list) => list && withInOrder(list, resource));

async function patchResources(id: string): Promise<void> {
  const resource = await readResource(id).catch(unlessDeleted);
  if (resource) putInList(resource);
  else queryCache.setQueryData<Resource[]>(RESOURCES, (list) => list?.filter((other) => other.id !== id));
}

export const useResources = (): UseQueryResult<Resource[]> =>
  useQuery({
    ...KEPT_CURRENT,
    queryKey: RESOURCES,
    queryFn: () => readAllPages((query) => callApi(api.listResources, { query })),
    meta: { about: ['resource', 'rules'], patch: patchByResource(patchResources) },
  });

export const useCapabilities = (): UseQueryResult<Capability[]> =>
  useQuery({
    ...KEPT_CURRENT,
    queryKey: ['catalogue', 'capabilities'],
    queryFn: () => readAllPages((query) => callApi(api.listCapabilities, { query })),
    meta: { about: ['capability'] },
  });

export async function saveResource(body: ResourceInput, call: Call, basedOn: BasedOn): Promise<Resource> {
  const resource = await following(
    basedOn
      ? call(api.editResource, { params: { id: basedOn.id }, body: { ...body, version: basedOn.version } })
      : call(api.createResource, { headers: {}, body }),
    ({ id }) => ({ topic: 'catalogue', about: 'resource', resourceId: id }),
  );
  // The next screen looks for a new one in the list.
  putInList(resource);
  return resource;
}

export const saveCapability = (body: CapabilityInput, call: Call, basedOn: BasedOn): Promise<Capability> =>
  following(
    basedOn
      ? call(api.editCapability, { params: { id: basedOn.id }, body: { ...body, version: basedOn.version } })
      : call(api.createCapability, { headers: {}, body }),
    () => ({ topic: 'catalogue', about: 'capability' }),
  );

import type { Resource } from '@resource-booking/domain/catalogue.contract';
import type { Page, PageQuery } from '@resource-booking/domain/endpoint';
import type { Member } from '#server/core/caller';
import type { Services } from '#server/core/services';
import { changeCatalogue, requireWithin } from './catalogue.service';
import {
  countResources,
  insertResource,
  selectResource,
  selectResources,
  updateResource,
} from './resources.queries';
import { countFutureUses } from './usage.queries';

export const listResources = (
  { database }: Services,
  { orgId }: Member,
  page: PageQuery,
): Promise<Page<Resource>> => selectResources(database.query, orgId, page);

/** A manager also gets the count that the deletion's confirmation states. */
export async function readResource(
  { database: { query }, now }: Services,
  member: Member,
  id: string,
): Promise<Resource> {
  const resource = await selectResource(query, member.orgId, id);
  if (member.role !== 'manager') return resource;
  return { ...resource, futureBookings: await countFutureUses(query, { kind: 'resource', id }, now()) };
}

export const addResource = (
  services: Services,
  manager: Member,
  { name }: { name: string },
): Promise<Resource> =>
  changeCatalogue(services, manager, async (query) => {
    requireWithin('resourcesPerOrganisation', (await countResources(query, manager.orgId)) + 1);
    return insertResource(query, manager.orgId, name);
  });

export const editResource = (
  services: Services,
  manager: Member,
  id: string,
  { name }: { name?: string },
): Promise<Resource> =>
  changeCatalogue(services, manager, async (query) => {
    const before = await selectResource(query, manager.orgId, id);
    return updateResource(query, id, name ?? before.name);
  });

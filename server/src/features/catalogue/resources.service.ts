import type {
  Resource,
  ResourceEdit,
  ResourceInput,
} from '@resource-booking/domain/contract/catalogue.contract';
import type { Page, PageQuery } from '@resource-booking/domain/contract/endpoint';
import { requireUnchanged } from '@resource-booking/domain/refusal';
import type { Member } from '#server/core/caller';
import type { Services } from '#server/core/services';
import { createOnce, type Created } from '#server/core/write-keys';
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
  fields: ResourceInput,
): Promise<Created<Resource>> =>
  changeCatalogue(services, manager, (query, news) =>
    createOnce(query, manager, {
      asked: fields,
      read: (id) => selectResource(query, manager.orgId, id),
      async create() {
        requireWithin('resourcesPerOrganisation', (await countResources(query, manager.orgId)) + 1);
        const resource = await insertResource(query, manager.orgId, fields.name);
        news.resource(resource.id);
        return resource;
      },
    }),
  );

export const editResource = (
  services: Services,
  manager: Member,
  id: string,
  { name, version }: ResourceEdit,
): Promise<Resource> =>
  changeCatalogue(services, manager, async (query, news) => {
    const before = await selectResource(query, manager.orgId, id);
    requireUnchanged(before, version, 'resource');
    if (name === undefined || name === before.name) return before;
    news.resource(id);
    await news.renamed({ kind: 'resource', id });
    return updateResource(query, id, name);
  });

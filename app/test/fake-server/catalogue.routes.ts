import { randomUUID } from 'node:crypto';
import type { Resource } from '@resource-booking/domain/contract/catalogue.contract';
import { endpoints } from '@resource-booking/domain/contract/endpoints';
import type { Named } from '@resource-booking/domain/contract/schedule.contract';
import { added, byId, wholeList, type Club } from './records';
import { route } from './router';

function describeResource(club: Club, resource: Named): Resource {
  const rules = club.rules.filter(({ resourceId }) => resourceId === resource.id);
  return {
    ...resource,
    version: 1,
    capabilityIds: [...new Set(rules.flatMap((rule) => rule.capabilityIds))],
  };
}

export const catalogueRoutes = [
  route(endpoints.listCapabilities, ({ caller }) => wholeList(caller.club.capabilities)),
  route(endpoints.createCapability, ({ caller, body }) =>
    added(caller.club.capabilities, { startMinute: null, ...body, id: randomUUID(), version: 1 }),
  ),
  route(endpoints.listResources, ({ caller: { club } }) =>
    wholeList(club.resources.map((resource) => describeResource(club, resource))),
  ),
  route(endpoints.readResource, ({ caller: { club }, params }) =>
    describeResource(club, byId(club.resources, params.id, 'resource')),
  ),
  route(endpoints.createResource, ({ caller: { club }, body }) =>
    describeResource(club, added(club.resources, { ...body, id: randomUUID() })),
  ),
];

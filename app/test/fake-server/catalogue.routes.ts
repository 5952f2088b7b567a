import { randomUUID } from 'node:crypto';
import { endpoints } from '@resource-booking/domain/endpoints';
import { added, wholeList } from './records';
import { route } from './router';

export const catalogueRoutes = [
  route(endpoints.listCapabilities, ({ caller }) => wholeList(caller.club.capabilities)),
  route(endpoints.createCapability, ({ caller, body }) =>
    added(caller.club.capabilities, { startMinute: null, ...body, id: randomUUID(), version: 1 }),
  ),
  route(endpoints.listResources, ({ caller: { club } }) =>
    wholeList(
      club.resources.map((resource) => {
        const rules = club.rules.filter(({ resourceId }) => resourceId === resource.id);
        return {
          ...resource,
          version: 1,
          capabilityIds: [...new Set(rules.flatMap((rule) => rule.capabilityIds))],
        };
      }),
    ),
  ),
  route(endpoints.createResource, ({ caller, body }) => ({
    ...added(caller.club.resources, { ...body, id: randomUUID() }),
    version: 1,
    capabilityIds: [],
  })),
];

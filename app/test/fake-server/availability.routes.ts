import { randomUUID } from 'node:crypto';
import { endpoints } from '@resource-booking/domain/contract/endpoints';
import { previewSlots } from '@resource-booking/domain/schedule/rule-preview';
import { added, byId, wholeList } from './records';
import { route } from './router';

export const availabilityRoutes = [
  route(endpoints.listRules, ({ caller, query }) =>
    wholeList(caller.club.rules.filter(({ resourceId }) => resourceId === (query.resource ?? resourceId))),
  ),
  route(endpoints.createRule, ({ caller, body }) =>
    added(caller.club.rules, { ...body, id: randomUUID(), version: 1 }),
  ),
  route(endpoints.previewRule, ({ caller: { club }, body, now }) => {
    const capabilities = body.capabilityIds.map((id) => byId(club.capabilities, id, 'capability'));
    const resources = [byId(club.resources, body.resourceId, 'resource')];
    return { ...previewSlots(body, { ...club, capabilities, resources, closures: [] }, now), next: null };
  }),
];

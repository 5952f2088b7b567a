import { endpoints } from '@resource-booking/domain/contract/endpoints';
import type { Route } from '#server/core/http/router';
import type { Services } from '#server/core/services';
import { allowMember, leave, listMembers, readMember, removeMember } from './members.service';

export function memberRoutes(route: Route, services: Services): void {
  route(endpoints.listMembers, ({ caller, query }) => listMembers(services, caller, query));
  route(endpoints.readMember, ({ caller, params }) => readMember(services, caller, params.id));
  route(endpoints.removeMember, ({ caller, params }) => removeMember(services, caller, params.id));
  route(endpoints.allowMember, ({ caller, params }) => allowMember(services, caller, params.id));
  route(endpoints.leaveOrganisation, ({ caller }) => leave(services, caller));
}

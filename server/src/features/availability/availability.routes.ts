import { endpoints } from '@resource-booking/domain/endpoints';
import type { Route } from '#server/core/http/router';
import type { Services } from '#server/core/services';
import { addRule, editRule, listRules, readRule, removeRule } from './rules.service';

export function availabilityRoutes(route: Route, services: Services): void {
  route(endpoints.listRules, ({ caller, query }) => listRules(services, caller, query));
  route(endpoints.readRule, ({ caller, params }) => readRule(services, caller, params.id));
  route(endpoints.createRule, ({ caller, body }) => addRule(services, caller, body));
  route(endpoints.editRule, ({ caller, params, body }) => editRule(services, caller, params.id, body));
  route(endpoints.deleteRule, ({ caller, params }) => removeRule(services, caller, params.id));
}

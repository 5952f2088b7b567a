import { endpoints } from '@resource-booking/domain/contract/endpoints';
import { answerCreated, type Route } from '#server/core/http/router';
import type { Services } from '#server/core/services';
import { copyRules } from './rule-copy.service';
import { addRule, editRule, listRules, readRule, removeRule } from './rules.service';

export function availabilityRoutes(route: Route, services: Services): void {
  route(endpoints.listRules, ({ caller, query }) => listRules(services, caller, query));
  route(endpoints.readRule, ({ caller, params }) => readRule(services, caller, params.id));
  route(endpoints.createRule, (call) => answerCreated(call, addRule(services, call.caller, call.body)));
  route(endpoints.copyRules, ({ caller, body }) => copyRules(services, caller, body));
  route(endpoints.editRule, ({ caller, params, body }) => editRule(services, caller, params.id, body));
  route(endpoints.deleteRule, ({ caller, params }) => removeRule(services, caller, params.id));
}

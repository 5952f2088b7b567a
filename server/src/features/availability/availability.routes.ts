import { endpoints } from '@resource-booking/domain/endpoints';
import type { Route } from '#server/core/http/router';
import type { Services } from '#server/core/services';
import { changeCatalogue } from '#server/features/catalogue/catalogue.service';
import { deleteRule, insertRule, listRules, readRule, updateRule } from './rules.queries';

export function availabilityRoutes(route: Route, services: Services): void {
  const { database } = services;

  route(endpoints.listRules, ({ caller, query }) => listRules(database.query, caller.orgId, query));
  route(endpoints.readRule, ({ caller, params }) => readRule(database.query, caller.orgId, params.id));
  route(endpoints.createRule, ({ caller, body }) =>
    changeCatalogue(services, caller, (query) => insertRule(query, caller.orgId, body)),
  );
  route(endpoints.editRule, ({ caller, params, body }) =>
    changeCatalogue(services, caller, (query) => updateRule(query, caller.orgId, params.id, body)),
  );
  route(endpoints.deleteRule, ({ caller, params }) =>
    changeCatalogue(services, caller, (query) => deleteRule(query, caller.orgId, params.id)),
  );
}

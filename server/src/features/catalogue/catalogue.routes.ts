import { endpoints } from '@resource-booking/domain/endpoints';
import type { Route } from '#server/core/http/router';
import type { Services } from '#server/core/services';
import { insertCapability, listCapabilities, readCapability, updateCapability } from './capabilities.queries';
import { changeCatalogue } from './catalogue.service';
import {
  insertResource,
  listResources,
  readResource,
  readResourceForManager,
  renameResource,
} from './resources.queries';

export function catalogueRoutes(route: Route, services: Services): void {
  const { database, now } = services;

  route(endpoints.listCapabilities, ({ caller, query }) =>
    listCapabilities(database.query, caller.orgId, query),
  );
  route(endpoints.readCapability, ({ caller, params }) =>
    readCapability(database.query, caller.orgId, params.id),
  );
  route(endpoints.createCapability, ({ caller, body }) =>
    changeCatalogue(services, caller, (query) => insertCapability(query, caller.orgId, body)),
  );
  route(endpoints.editCapability, ({ caller, params, body }) =>
    changeCatalogue(services, caller, (query) => updateCapability(query, caller.orgId, params.id, body)),
  );

  route(endpoints.listResources, ({ caller, query }) => listResources(database.query, caller.orgId, query));
  route(endpoints.readResource, ({ caller, params }) =>
    caller.role === 'manager'
      ? readResourceForManager(database.query, caller.orgId, params.id, now())
      : readResource(database.query, caller.orgId, params.id),
  );
  route(endpoints.createResource, ({ caller, body }) =>
    changeCatalogue(services, caller, (query) => insertResource(query, caller.orgId, body.name)),
  );
  route(endpoints.editResource, ({ caller, params, body }) =>
    changeCatalogue(services, caller, (query) => renameResource(query, caller.orgId, params.id, body.name)),
  );
}

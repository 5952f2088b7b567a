import { endpoints } from '@resource-booking/domain/endpoints';
import type { Route } from '#server/core/http/router';
import type { Services } from '#server/core/services';
import { addCapability, editCapability, listCapabilities, readCapability } from './capabilities.service';
import { addResource, editResource, listResources, readResource } from './resources.service';

export function catalogueRoutes(route: Route, services: Services): void {
  route(endpoints.listCapabilities, ({ caller, query }) => listCapabilities(services, caller, query));
  route(endpoints.readCapability, ({ caller, params }) => readCapability(services, caller, params.id));
  route(endpoints.createCapability, ({ caller, body }) => addCapability(services, caller, body));
  route(endpoints.editCapability, ({ caller, params, body }) =>
    editCapability(services, caller, params.id, body),
  );

  route(endpoints.listResources, ({ caller, query }) => listResources(services, caller, query));
  route(endpoints.readResource, ({ caller, params }) => readResource(services, caller, params.id));
  route(endpoints.createResource, ({ caller, body }) => addResource(services, caller, body));
  route(endpoints.editResource, ({ caller, params, body }) =>
    editResource(services, caller, params.id, body),
  );
}

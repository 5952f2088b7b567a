import { endpoints } from '@resource-booking/domain/contract/endpoints';
import { answerCreated, type Route } from '#server/core/http/router';
import type { Services } from '#server/core/services';
import { addCapability, editCapability, listCapabilities, readCapability } from './capabilities.service';
import { addResource, editResource, listResources, readResource } from './resources.service';

const SAME_FOR_ALL = { sameForAll: (): boolean => true };

export function catalogueRoutes(route: Route, services: Services): void {
  route(
    endpoints.listCapabilities,
    ({ caller, query }) => listCapabilities(services, caller, query),
    SAME_FOR_ALL,
  );
  route(endpoints.readCapability, ({ caller, params }) => readCapability(services, caller, params.id));
  route(endpoints.createCapability, (call) =>
    answerCreated(call, addCapability(services, call.caller, call.body)),
  );
  route(endpoints.editCapability, ({ caller, params, body }) =>
    editCapability(services, caller, params.id, body),
  );

  route(endpoints.listResources, ({ caller, query }) => listResources(services, caller, query), SAME_FOR_ALL);
  route(endpoints.readResource, ({ caller, params }) => readResource(services, caller, params.id), {
    sameForAll: ({ caller }) => caller.role === 'consumer',
  });
  route(endpoints.createResource, (call) =>
    answerCreated(call, addResource(services, call.caller, call.body)),
  );
  route(endpoints.editResource, ({ caller, params, body }) =>
    editResource(services, caller, params.id, body),
  );
}

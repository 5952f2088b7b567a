import { endpoints } from '@resource-booking/domain/contract/endpoints';
import type { Route } from '#server/core/http/router';
import type { Services } from '#server/core/services';
import { removeCapability, removeResource } from './catalogue-removal.service';

export function catalogueRemovalRoutes(route: Route, services: Services): void {
  route(endpoints.deleteCapability, ({ caller, params }) => removeCapability(services, caller, params.id));
  route(endpoints.deleteResource, ({ caller, params }) => removeResource(services, caller, params.id));
}

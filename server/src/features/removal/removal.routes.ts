import { endpoints } from '@resource-booking/domain/contract/endpoints';
import type { Route } from '#server/core/http/router';
import type { Services } from '#server/core/services';
import { removeAccount } from './account-removal.service';
import { catalogueRemovalRoutes } from './catalogue-removal.routes';

export function removalRoutes(route: Route, services: Services): void {
  catalogueRemovalRoutes(route, services);
  route(endpoints.deleteAccount, ({ caller, query }) =>
    removeAccount(services, caller, query.deleteOrganisation === 'true'),
  );
}

import { endpoints } from '@resource-booking/domain/contract/endpoints';
import { checkHealth } from '#server/core/health';
import type { Services } from '#server/core/services';
import { settleWrite } from '#server/core/settling';
import type { Route } from './router';

/** The routes that belong to no feature. */
export function coreRoutes(route: Route, { database }: Services): void {
  route(endpoints.health, () => checkHealth(database));
  route(endpoints.settleWrite, ({ caller, body }) => settleWrite(database, caller, body.key));
}

import { endpoints } from '@resource-booking/domain/endpoints';
import { checkHealth } from '#server/core/health';
import { withLocks } from '#server/core/locks';
import type { Services } from '#server/core/services';
import { settleKey } from '#server/core/write-keys';
import type { Route } from './router';

/** The routes that belong to no feature. */
export function coreRoutes(route: Route, { database }: Services): void {
  route(endpoints.health, () => checkHealth(database));
  // The user's lock waits for the write, if it is still running.
  route(endpoints.settleWrite, ({ caller: { userId, orgId }, body }) =>
    withLocks(database, { userId, orgId }, (query) => settleKey(query, { userId, writeKey: body.key })),
  );
}

import { endpoints } from '@resource-booking/domain/contract/endpoints';
import type { Route } from '#server/core/http/router';
import type { Services } from '#server/core/services';
import { registerDevice } from './devices.service';
import { listNotices, markRead } from './inbox.service';

export function notificationRoutes(route: Route, services: Services): void {
  route(endpoints.listNotifications, ({ caller, query }) => listNotices(services, caller, query));
  route(endpoints.markNotificationsRead, ({ caller, body }) => markRead(services, caller, body.ids));
  route(endpoints.registerDevice, ({ caller, body }) => registerDevice(services, caller, body));
}

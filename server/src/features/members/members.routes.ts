import type { Route } from '#server/core/http/router';
import type { Services } from '#server/core/services';

export function memberRoutes(_route: Route, _services: Services): void {}

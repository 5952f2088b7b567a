import type { Route } from '#server/core/http/router';
import type { Services } from '#server/core/services';

export function closureRoutes(_route: Route, _services: Services): void {}

import { endpoints } from '@resource-booking/domain/endpoints';
import type { Route } from '#server/core/http/router';
import type { Services } from '#server/core/services';
import { readMe } from './accounts.queries';
import { register, rename, signIn, signOut } from './accounts.service';
import { mailLink, resendVerification, resetPassword, verifyEmail } from './mailed-links.service';

export function accountRoutes(route: Route, services: Services): void {
  route(endpoints.register, ({ body, address }) => register(services, body, address()));
  route(endpoints.signIn, ({ body, address }) => signIn(services, body, address()));
  route(endpoints.signOut, ({ caller }) => signOut(services, caller));
  route(endpoints.verifyEmail, ({ body }) => verifyEmail(services, body.token));
  route(endpoints.resendVerification, ({ caller }) => resendVerification(services, caller));
  route(endpoints.forgotPassword, ({ body }) => mailLink(services, 'reset', body.email));
  route(endpoints.resetPassword, ({ body }) => resetPassword(services, body.token, body.password));
  route(endpoints.readMe, ({ caller }) => readMe(services.database.query, caller.userId));
  route(endpoints.editMe, ({ caller, body }) => rename(services, caller, body.displayName));
}

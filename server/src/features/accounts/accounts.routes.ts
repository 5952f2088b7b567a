import { endpoints } from '@resource-booking/domain/contract/endpoints';
import type { Route } from '#server/core/http/router';
import type { Services } from '#server/core/services';
import { register, signIn, signOut } from './accounts.service';
import {
  forgotPassword,
  readLink,
  resendVerification,
  resetPassword,
  verifyEmail,
} from './mailed-links.service';
import { editProfile, readProfile } from './profile.service';

interface Arrival {
  body: { device?: string };
  address: () => string;
}

const originOf = ({ body, address }: Arrival): { address: string; device?: string } => ({
  address: address(),
  device: body.device,
});

export function accountRoutes(route: Route, services: Services): void {
  route(endpoints.register, (call) => register(services, call.body, originOf(call)));
  route(endpoints.signIn, (call) => signIn(services, call.body, originOf(call)));
  route(endpoints.signOut, ({ caller }) => signOut(services, caller));
  route(endpoints.readMailService, async () => ({ sends: services.mailer.sends }));
  route(endpoints.readMailedLink, ({ body }) => readLink(services, body));
  route(endpoints.verifyEmail, ({ body }) => verifyEmail(services, body.token));
  route(endpoints.resendVerification, ({ caller }) => resendVerification(services, caller));
  route(endpoints.forgotPassword, ({ body }) => forgotPassword(services, body));
  route(endpoints.resetPassword, (call) => resetPassword(services, call.body, originOf(call)));
  route(endpoints.readMe, ({ caller }) => readProfile(services, caller));
  route(endpoints.editMe, ({ caller, body }) => editProfile(services, caller, body));
}

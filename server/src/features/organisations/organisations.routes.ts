import { endpoints } from '@resource-booking/domain/contract/endpoints';
import type { Route } from '#server/core/http/router';
import type { Services } from '#server/core/services';
import { answerWaiting, join, listManagers, withdraw } from './joining.service';
import {
  createOrganisation,
  editOrganisation,
  readOrganisation,
  regenerateCode,
  searchPublic,
} from './organisations.service';

export function organisationRoutes(route: Route, services: Services): void {
  route(endpoints.createOrganisation, ({ caller, body }) => createOrganisation(services, caller, body));
  route(endpoints.readOrganisation, ({ caller }) => readOrganisation(services, caller));
  route(endpoints.editOrganisation, ({ caller, body }) => editOrganisation(services, caller, body));
  route(endpoints.regenerateCode, ({ caller }) => regenerateCode(services, caller));
  route(endpoints.listPublicOrganisations, ({ query }) => searchPublic(services, query));
  route(endpoints.joinOrganisation, ({ caller, body, address }) => join(services, caller, body, address()));
  route(endpoints.withdrawJoin, ({ caller }) => withdraw(services, caller));
  route(endpoints.listManagers, ({ caller, query }) => listManagers(services, caller, query));
  route(endpoints.confirmManager, ({ caller, params }) =>
    answerWaiting(services, caller, params.id, 'confirm'),
  );
  route(endpoints.declineManager, ({ caller, params }) =>
    answerWaiting(services, caller, params.id, 'decline'),
  );
}

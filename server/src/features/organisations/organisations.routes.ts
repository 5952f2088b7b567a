import { endpoints } from '@resource-booking/domain/endpoints';
import type { Route } from '#server/core/http/router';
import type { Services } from '#server/core/services';
import { answerWaiting, join, listManagers, withdraw } from './membership.service';
import {
  createOrganisation,
  editOrganisation,
  readOrganisation,
  regenerateCode,
  searchPublic,
} from './organisations.service';

export function organisationRoutes(route: Route, services: Services): void {
  const { database } = services;
  route(endpoints.createOrganisation, ({ caller, body }) => createOrganisation(services, caller, body));
  route(endpoints.readOrganisation, ({ caller }) => readOrganisation(database.query, caller));
  route(endpoints.editOrganisation, ({ caller, body }) => editOrganisation(services, caller, body));
  route(endpoints.regenerateCode, ({ caller }) => regenerateCode(services, caller));
  route(endpoints.listPublicOrganisations, ({ query }) => searchPublic(database.query, query));
  route(endpoints.joinOrganisation, ({ caller, body, address }) => join(services, caller, body, address()));
  route(endpoints.withdrawJoin, ({ caller }) => withdraw(services, caller));
  route(endpoints.listManagers, ({ caller, query }) => listManagers(database.query, caller.orgId, query));
  route(endpoints.confirmManager, ({ caller, params }) =>
    answerWaiting(services, caller, params.id, 'confirm'),
  );
  route(endpoints.declineManager, ({ caller, params }) =>
    answerWaiting(services, caller, params.id, 'decline'),
  );
}

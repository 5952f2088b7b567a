import { randomUUID } from 'node:crypto';
import { endpoints } from '@resource-booking/domain/contract/endpoints';
import { meOf } from './accounts.routes';
import { added, wholeList, type Account, type Club, type Records } from './records';
import { route } from './router';

export const managersOf = ({ accounts }: Records, club: Club): Account[] =>
  accounts.filter((account) => account.club === club && account.role === 'manager');

export const organisationRoutes = [
  route(endpoints.createOrganisation, ({ records, caller, body }) => {
    caller.role = 'manager';
    caller.club = added(records.clubs, {
      ...body,
      id: randomUUID(),
      code: randomUUID().slice(0, 8).toUpperCase(),
      capabilities: [],
      resources: [],
      rules: [],
      bookings: [],
    });
    return caller.club;
  }),
  route(endpoints.readOrganisation, ({ caller: { club, role } }) =>
    role === 'manager' ? club : { ...club, code: undefined },
  ),
  route(endpoints.joinOrganisation, ({ records, caller, body }) => {
    const club = records.clubs.find(({ code }) => code === body.code);
    if (!club || body.role !== 'consumer') throw new Error('The fake only lets a consumer join by code.');
    return meOf(Object.assign(caller, { club, role: body.role }));
  }),
  route(endpoints.listManagers, ({ records, caller }) =>
    wholeList(managersOf(records, caller.club).map((manager) => ({ ...meOf(manager), waiting: false }))),
  ),
];

import { randomUUID } from 'node:crypto';
import { ok, type Api } from './api-client';
import { hour, MONDAY, monday } from './clock';
import { openClub, PASSWORD, signUp } from './club';

export interface Likely {
  caller: Api;
  /** A right value for each field, by its name. */
  values: Record<string, unknown>;
}

/** Gives, each time it is called, a request that this route accepts, making anew whatever the last one used up. */
export async function likelyRequests(
  { api, mailTo }: { api: Api; mailTo: (email: string) => Promise<string[]> },
  { method, path, access }: { method: string; path: string; access: string },
): Promise<() => Promise<Likely>> {
  const club = await openClub(api);
  const { manager, court, match, organisation } = club;
  const consumer = await club.addConsumer();
  let hours = 100;
  const addBooking = async () => ok(club.book(await club.addConsumer(), hour(++hours)));
  const addClosure = () =>
    ok(manager.post('/closures', { resourceIds: null, validFrom: '2027-06-07', reason: 'Shut' }));
  const booking = await ok(club.book(consumer, monday('10:00')));
  const closure = await addClosure();
  const ids: Record<string, string> = {
    bookings: booking.id,
    capabilities: match.id,
    closures: closure.id,
    orgs: consumer.id,
    resources: court.id,
    rules: court.rule.id,
  };
  const usual = {
    ...club.ruleFor(court),
    ...{ id: ids[path.split('/')[1]], resource: court.id, capability: match.id, capabilityId: match.id },
    ...{
      resourceIds: [court.id],
      fromResourceId: court.id,
      toResourceIds: [(await club.addCourt('Court 2')).id],
    },
    ...{
      name: 'Name',
      durationMin: 60,
      timeZone: 'UTC',
      code: organisation.code,
      reason: 'Reason',
      bookings: 'keep',
    },
    ...{
      email: consumer.email,
      password: PASSWORD,
      token: 'token',
      platform: 'ios',
      key: 'key',
      displayName: 'Name',
    },
    ...{
      date: MONDAY,
      validFrom: MONDAY,
      startsAt: monday('12:00'),
      consumer: consumer.id,
      purpose: 'verify',
    },
  };

  const link = async (purpose: string) => {
    const { email } = await signUp(api);
    if (purpose === 'reset') await ok(api.post('/auth/forgot', { email }));
    return { token: new RegExp(`/${purpose}\\?token=([\\w-]+)`).exec((await mailTo(email)).join())![1] };
  };
  const newcomer = async () => ({ caller: await signUp(api) });
  const waiting = async () => ({ id: (await club.addWaitingManager()).id });
  const fresh: Record<string, () => Promise<{ caller?: Api; [field: string]: unknown }>> = {
    'POST /auth/register': async () => ({ email: `${randomUUID()}@example.com` }),
    'POST /auth/link': () => link('verify'),
    'POST /auth/verify': () => link('verify'),
    'POST /auth/reset': () => link('reset'),
    'DELETE /me': newcomer,
    'POST /orgs': newcomer,
    'POST /orgs/join': newcomer,
    'POST /orgs/managers/:id/confirm': waiting,
    'POST /orgs/managers/:id/decline': waiting,
    'DELETE /orgs/members/:id': async () => ({ id: (await club.addConsumer()).id }),
    'POST /orgs/members/:id/allow': async () => {
      const { id } = await club.addConsumer();
      await ok(manager.delete(`/orgs/members/${id}`));
      return { id };
    },
    'DELETE /capabilities/:id': async () => ({ id: (await club.addCapability()).id }),
    'DELETE /resources/:id': async () => ({ id: (await club.addCourt('Spare')).id }),
    'DELETE /rules/:id': async () => ({ id: (await club.addCourt('Spare')).rule.id }),
    'DELETE /closures/:id': async () => ({ id: (await addClosure()).id }),
    'POST /bookings': async () => ({ caller: await club.addConsumer(), startsAt: hour(++hours) }),
    'PATCH /bookings/:id': async () => ({ startsAt: hour(++hours) }),
    'DELETE /bookings/:id': async () => ({ caller: manager, id: (await addBooking()).id }),
  };

  return async () => {
    const { caller, ...values } = (await fresh[`${method} ${path}`]?.()) ?? {};
    return {
      caller: caller ?? { public: api, manager }[access] ?? consumer,
      values: { ...usual, ...values },
    };
  };
}

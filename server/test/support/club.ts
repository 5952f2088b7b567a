import { randomUUID } from 'node:crypto';
import { ok, type Api } from './api-client';

export const PASSWORD = 'correct horse';
export const EVERY_DAY = [1, 2, 3, 4, 5, 6, 7];

export type User = Api & { id: string; email: string; token: string };
export type Club = Awaited<ReturnType<typeof openClub>>;

export async function signUp(api: Api, email = `${randomUUID()}@example.com`): Promise<User> {
  const { token, me } = await ok(api.as().post('/auth/register', { email, password: PASSWORD }));
  return { ...api.as(token), token, id: me.id, email: me.email };
}

export async function signInAgain(user: User): Promise<User> {
  const { token } = await ok(user.as().post('/auth/login', { email: user.email, password: PASSWORD }));
  return { ...user, ...user.as(token), token };
}

/** An organisation with one court, on which a 60-minute match can start at any full hour. */
export async function openClub(api: Api, organisationFields = {}) {
  const manager = await signUp(api);
  const organisation = await ok(
    manager.post('/orgs', { name: 'Court Club', timeZone: 'UTC', isPublic: false, ...organisationFields }),
  );
  const addCapability = (fields = {}) =>
    ok(manager.post('/capabilities', { name: 'Match', durationMin: 60, startMinute: 0, ...fields }));
  const match = await addCapability();
  const ruleFor = (resource: { id: string }, fields = {}) => ({
    resourceId: resource.id,
    capabilityIds: [match.id],
    weekdays: EVERY_DAY,
    dayStart: '00:00',
    dayEnd: '24:00',
    ...fields,
  });
  const addCourt = async (name: string, ruleFields = {}) => {
    const resource = await ok(manager.post('/resources', { name }));
    return { ...resource, rule: await ok(manager.post('/rules', ruleFor(resource, ruleFields))) };
  };
  const court = await addCourt('Court 1');
  const joinAs = async (role: string, email?: string) => {
    const user = await signUp(api, email);
    await ok(user.post('/orgs/join', { code: organisation.code, role }));
    return user;
  };

  return {
    manager,
    organisation,
    court,
    match,
    addCapability,
    addCourt,
    ruleFor,
    addConsumer: (email?: string) => joinAs('consumer', email),
    addWaitingManager: () => joinAs('manager'),
    async addManager() {
      const user = await joinAs('manager');
      await ok(manager.post(`/orgs/managers/${user.id}/confirm`));
      return user;
    },
    book: (consumer: Api, startsAt: string, fields = {}, key?: string) =>
      consumer.post(
        '/bookings',
        { resourceId: court.id, capabilityId: match.id, startsAt, ...fields },
        key ? { 'idempotency-key': key } : {},
      ),
    async freeStarts(user: Api, date: string, query = {}): Promise<string[]> {
      const search = new URLSearchParams({ resource: court.id, capability: match.id, date, ...query });
      return (await ok(user.get(`/slots?${search}`))).items.map((slot: any) => slot.localStart);
    },
  };
}

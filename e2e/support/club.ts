import { randomUUID } from 'node:crypto';
import { apiClient, ok } from '../../server/test/support/api-client';
import { ZONE, type Site } from './site';

export const PASSWORD = 'correct horse';
export const MONDAY = '2027-02-01';

export const onMonday = (time: string) => `${MONDAY}T${time}:00+01:00`;
export const freshEmail = () => `${randomUUID().slice(0, 8)}@example.com`;

export type Person = Awaited<ReturnType<typeof register>>;
export type Club = Awaited<ReturnType<typeof foundClub>>;

export async function register(site: Site, displayName: string) {
  const email = freshEmail();
  const { token } = await ok(apiClient(site.url).post('/auth/register', { email, password: PASSWORD }));
  const api = apiClient(site.url, token);
  await ok(api.patch('/me', { displayName }));
  return { email, api };
}

export async function foundEmptyClub(site: Site, name = 'Court Club') {
  const manager = await register(site, 'Maya');
  const { code } = await ok(manager.api.post('/orgs', { name, timeZone: ZONE }));
  async function join(displayName: string, role = 'consumer') {
    const person = await register(site, displayName);
    await ok(person.api.post('/orgs/join', { code, role }));
    return person;
  }
  return { manager, code: code as string, join };
}

/** Court 1 can be booked for a 60-minute Match, Monday to Friday from 09:00 to 12:00. */
export async function foundClub(site: Site, name?: string) {
  const club = await foundEmptyClub(site, name);
  const { api } = club.manager;
  const addCapability = (name: string, durationMin: number, startMinute: number | null = null) =>
    ok(api.post('/capabilities', { name, durationMin, startMinute }));
  const match = await addCapability('Match', 60, 0);

  async function addResource(name: string, hours = {}) {
    const resource = await ok(api.post('/resources', { name }));
    const usual = {
      capabilityIds: [match.id],
      weekdays: [1, 2, 3, 4, 5],
      dayStart: '09:00',
      dayEnd: '12:00',
    };
    const rule = await ok(api.post('/rules', { resourceId: resource.id, ...usual, ...hours }));
    return { id: resource.id as string, ruleId: rule.id as string };
  }
  const court = await addResource('Court 1');

  const book = (consumer: Person, time: string, more = {}) =>
    ok(
      consumer.api.post('/bookings', {
        resourceId: court.id,
        capabilityId: match.id,
        startsAt: onMonday(time),
        ...more,
      }),
    );
  return { ...club, match, court, addCapability, addResource, book };
}

export const upcoming = async (consumer: Person): Promise<any[]> =>
  (await ok(consumer.api.get('/bookings'))).items;

import { expect, test } from 'vitest';
import { ok, type Answer } from './support/api-client';
import { hour } from './support/clock';
import { openClub, signUp, type Club, type User } from './support/club';
import { countBreaches, NO_BREACHES } from './support/invariants';
import { raceInOrder } from './support/race';
import { testServer } from './support/test-server';

const { api, clock, sql, pool, dump } = await testServer();

type Call = () => Promise<Answer>;

async function race(...calls: Call[]) {
  const outcomes = await raceInOrder(pool, ...calls);
  expect(await countBreaches(sql, clock.now)).toEqual(NO_BREACHES);
  return outcomes;
}

const activeOf = async ({ id }: User) =>
  (await sql(`SELECT FROM bookings WHERE consumer_id = $1 AND status = 'active'`, [id])).length;
const remove =
  (manager: User, { id }: User) =>
  () =>
    manager.delete(`/orgs/members/${id}`);
const leave = (user: User) => () => user.post('/orgs/leave');
const joinCode =
  (user: User, { organisation }: Club) =>
  () =>
    user.post('/orgs/join', { code: organisation.code });

test.each([
  ['leaving', 'their own', '403 no_organisation'],
  ['leaving', "a manager's", '404 not_found'],
  ['removal', 'their own', '403 no_organisation'],
  ['removal', "a manager's", '404 not_found'],
])('%s against %s booking leaves no active one, in either order', async (ending, whose, refusal) => {
  const club = await openClub(api);
  const colleague = await club.addManager();
  for (const endsFirst of [true, false]) {
    const consumer = await club.addConsumer();
    const end = ending === 'leaving' ? leave(consumer) : remove(club.manager, consumer);
    const book = () =>
      club.book(
        whose === 'their own' ? consumer : colleague,
        hour(5),
        whose === 'their own' ? {} : { consumerId: consumer.id },
      );
    expect(await (endsFirst ? race(end, book) : race(book, end))).toBe(
      endsFirst ? `204, ${refusal}` : '201, 204',
    );
    expect(await activeOf(consumer)).toBe(0);
  }
});

test('of two managers who remove each other, the first stays', async () => {
  for (const isReversed of [false, true]) {
    const club = await openClub(api);
    const pair = [await club.addManager(), await club.addManager()];
    const [first, second] = isReversed ? pair.reverse() : pair;
    await ok(club.manager.post('/orgs/leave'));
    expect(await race(remove(first, second), remove(second, first))).toBe('204, 403 no_organisation');
    expect((await ok(first.get('/me'))).role).toBe('manager');
  }
});

test('the last two managers cannot both go, however each tries', async () => {
  const deleteAccount = (user: User) => () => user.delete('/me');
  for (const [firstGoes, secondGoes] of [
    [leave, leave],
    [leave, deleteAccount],
    [deleteAccount, leave],
  ]) {
    const club = await openClub(api);
    expect(await race(firstGoes(club.manager), secondGoes(await club.addManager()))).toBe(
      '204, 422 last_manager',
    );
  }
  const [one, other] = [await openClub(api), await openClub(api)];
  const [removed, staying] = [await one.addManager(), await other.addManager()];
  expect(await race(remove(one.manager, removed), leave(one.manager))).toBe('204, 422 last_manager');
  expect(await race(leave(other.manager), remove(other.manager, staying))).toBe('204, 403 no_organisation');
});

test('the cap holds when a consumer and two managers book the last place, whoever is first', async () => {
  const club = await openClub(api);
  const [consumer, colleague] = [await club.addConsumer(), await club.addManager()];
  const courts = [club.court, await club.addCourt('Court 2'), await club.addCourt('Court 3')];
  for (let held = 0; held < 19; held++) await ok(club.book(consumer, hour(10 + held)));
  const calls = [consumer, club.manager, colleague].map(
    (booker, index) => () =>
      club.book(booker, hour(5), {
        resourceId: courts[index].id,
        consumerId: index ? consumer.id : undefined,
      }),
  );
  for (let first = 0; first < calls.length; first++) {
    expect(await race(...calls.slice(first), ...calls.slice(0, first))).toBe(
      '201, 422 booking_limit, 422 booking_limit',
    );
    const [earliest] = (await ok(consumer.get('/bookings'))).items;
    await ok(consumer.delete(`/bookings/${earliest.id}`));
  }
});

test('two accounts that have swapped organisations are deleted together, with their notes in both', async () => {
  const clubs = [await openClub(api), await openClub(api)];
  const users = [await clubs[0].addConsumer(), await clubs[1].addConsumer()];
  for (const [index, user] of users.entries()) {
    await ok(clubs[index].book(user, hour(5), { note: 'swapped' }));
    await ok(leave(user)());
    await ok(joinCode(user, clubs[1 - index])());
  }
  // With one lock held, both wait. Had each begun with its own organisation, they would now deadlock.
  const rename = () => clubs[0].manager.patch('/orgs', { name: 'Renamed' });
  expect(await race(rename, ...users.toReversed().map((user) => () => user.delete('/me')))).toBe(
    '200, 204, 204',
  );
  expect(await dump()).not.toContain('swapped');
});

test('an account that joins as it is deleted leaves no trace, in either order', async () => {
  const club = await openClub(api);
  const [early, late] = [await signUp(api), await signUp(api)];
  expect(await race(joinCode(early, club), () => early.delete('/me'))).toBe('200, 204');
  expect(await race(() => late.delete('/me'), joinCode(late, club))).toBe('204, 401 signed_out');
  const stored = await dump();
  expect([early.id, late.id].filter((id) => stored.includes(id))).toEqual([]);
});

test('the zone is corrected before the first booking or not at all', async () => {
  for (const isZoneFirst of [true, false]) {
    const club = await openClub(api);
    const consumer = await club.addConsumer();
    const calls = [
      () => club.manager.patch('/orgs', { timeZone: 'Asia/Kolkata' }),
      () => club.book(consumer, hour(5)),
    ];
    expect(await race(...(isZoneFirst ? calls : calls.reverse()))).toBe(
      isZoneFirst ? '200, 422 slot_not_offered' : '201, 422 has_bookings',
    );
  }
});

import { afterAll, beforeAll, expect, test } from 'vitest';
import { ok, outcome, type Answer } from './support/api-client';
import { hour } from './support/clock';
import { openClub, signUp, type Club, type User } from './support/club';
import { countBreaches, NO_BREACHES } from './support/invariants';
import { testServer } from './support/test-server';

const { api, clock, sql } = await testServer();
const ROUNDS = 50;

let club: Club, crowd: User[];
beforeAll(async () => {
  club = await openClub(api);
  crowd = await Promise.all(Array.from({ length: 50 }, () => club.addConsumer()));
});
afterAll(async () => expect(await countBreaches(sql, clock.now)).toEqual(NO_BREACHES));

const outcomes = (answers: Answer[]) => answers.map(outcome).sort();
const count = (answers: Answer[], expected: string) =>
  answers.filter((answer) => outcome(answer) === expected).length;
const cancelWinners = (answers: Answer[]) =>
  Promise.all(
    answers
      .filter(({ status }) => status === 201)
      .map(({ body }) => ok(club.manager.delete(`/bookings/${body.id}`))),
  );

/** Starts the second call a little later in each round, so that both orders and the overlap are met. */
async function race(round: number, first: () => Promise<Answer>, second: () => Promise<Answer>) {
  const after = (ms: number, call: () => Promise<Answer>) =>
    ms > 0 ? new Promise((resolve) => setTimeout(resolve, ms)).then(call) : call();
  const lead = (round % 7) - 3;
  const answers = await Promise.all([after(lead, first), after(-lead, second)]);
  expect(await countBreaches(sql, clock.now)).toEqual(NO_BREACHES);
  return answers.map(outcome).join(', ');
}

test('50 consumers on one slot give exactly one winner, in each of 50 rounds', async () => {
  for (let round = 0; round < ROUNDS; round++) {
    const answers = await Promise.all(crowd.map((user) => club.book(user, hour(round))));
    expect([count(answers, '201'), count(answers, '409 slot_taken')]).toEqual([1, 49]);
    await cancelWinners(answers);
  }
});

test('50 consumers on overlapping slots never overlap, in each of 50 rounds', async () => {
  const long = await club.addCapability({ name: 'Tournament', durationMin: 150 });
  const court = await club.addCourt('Centre court', { capabilityIds: [club.match.id, long.id] });
  for (let round = 0; round < ROUNDS; round++) {
    const answers = await Promise.all(
      crowd.map((user, index) =>
        club.book(user, hour(24 * round + ((index + round) % 5)), {
          resourceId: court.id,
          capabilityId: index % 3 ? long.id : club.match.id,
        }),
      ),
    );
    expect(new Set(outcomes(answers))).toEqual(new Set(['201', '409 slot_taken']));
    expect(await countBreaches(sql, clock.now)).toEqual(NO_BREACHES);
    await cancelWinners(answers);
  }
});

test('two bookings that swap slots both keep their own', async () => {
  const other = await club.addCourt('Court 2');
  const [one, two] = [await club.addConsumer(), await club.addConsumer()];
  const first = await ok(club.book(one, hour(100)));
  const second = await ok(club.book(two, hour(101), { resourceId: other.id }));
  const moveTo =
    (user: User, { id }: any, { startsAt, resource }: any) =>
    () =>
      user.patch(`/bookings/${id}`, { startsAt, resourceId: resource.id });
  for (let round = 0; round < ROUNDS; round++) {
    expect(await race(3, moveTo(one, first, second), moveTo(two, second, first))).toBe(
      '409 slot_taken, 409 slot_taken',
    );
  }
});

test('a move and a cancellation of one booking leave it cancelled', async () => {
  const consumer = await club.addConsumer();
  for (let round = 0; round < ROUNDS; round++) {
    const path = `/bookings/${(await ok(club.book(consumer, hour(200)))).id}`;
    const result = await race(
      round,
      () => consumer.patch(path, { startsAt: hour(201) }),
      () => club.manager.delete(path),
    );
    expect(['200, 200', '422 booking_locked, 200']).toContain(result);
    expect(await ok(consumer.get(path))).toMatchObject({
      status: 'cancelled',
      version: result === '200, 200' ? 3 : 2,
    });
  }
});

test('30 requests at once, on different resources, stop at the cap of 20', async () => {
  const courts = await Promise.all([0, 1, 2, 3, 4, 5].map((index) => club.addCourt(`Side court ${index}`)));
  for (let round = 0; round < 10; round++) {
    const consumer = await club.addConsumer();
    const answers = await Promise.all(
      Array.from({ length: 30 }, (_, index) =>
        club.book(consumer, hour(30 * round + index), { resourceId: courts[index % 6].id }),
      ),
    );
    expect([count(answers, '201'), count(answers, '422 booking_limit')]).toEqual([20, 10]);
  }
});

test('one key sent five times at once books once and notifies once', async () => {
  const consumer = await club.addConsumer();
  for (let round = 0; round < 20; round++) {
    const answers = await Promise.all(
      [1, 2, 3, 4, 5].map(() => club.book(consumer, hour(300 + round), {}, `key ${round}`)),
    );
    expect(outcomes(answers)).toEqual(['200', '200', '200', '200', '201']);
    expect(new Set(answers.map(({ body }) => body.id)).size).toBe(1);
    expect(await sql('SELECT FROM notifications WHERE booking_id = $1', [answers[0].body.id])).toHaveLength(
      1,
    );
  }
});

test("booking against its resource's deletion leaves no active booking", async () => {
  for (let round = 0; round < ROUNDS; round++) {
    const { id } = await club.addCourt('Doomed');
    const result = await race(
      round,
      () => club.book(crowd[0], hour(0), { resourceId: id }),
      () => club.manager.delete(`/resources/${id}`),
    );
    expect(['201, 204', '404 not_found, 204']).toContain(result);
  }
});

test("booking against its capability's deletion lets only one succeed", async () => {
  for (let round = 0; round < ROUNDS; round++) {
    const { id } = await club.addCapability({ name: 'Doomed' });
    await ok(club.manager.post('/rules', club.ruleFor(club.court, { capabilityIds: [id] })));
    const result = await race(
      round,
      () => club.book(crowd[round], hour(400 + round), { capabilityId: id }),
      () => club.manager.delete(`/capabilities/${id}`),
    );
    expect(['201, 422 capability_in_use', '404 not_found, 204']).toContain(result);
  }
});

test("booking against the account's deletion leaves no active booking", async () => {
  for (let round = 0; round < ROUNDS; round++) {
    const consumer = await club.addConsumer();
    const result = await race(
      round,
      () => club.book(consumer, hour(500 + round)),
      () => consumer.delete('/me'),
    );
    expect(['201, 204', '401 signed_out, 204']).toContain(result);
  }
});

test("joining against the organisation's deletion leaves the newcomer outside", async () => {
  const newcomer = await signUp(api);
  for (let round = 0; round < ROUNDS; round++) {
    const { manager, organisation } = await openClub(api);
    const result = await race(
      round,
      () =>
        newcomer.post('/orgs/join', { code: organisation.code, role: round % 2 ? 'manager' : 'consumer' }),
      () => manager.delete('/me?deleteOrganisation=true'),
    );
    expect(['200, 204', '404 unknown_code, 204']).toContain(result);
    expect(await ok(newcomer.get('/me'))).toMatchObject({ role: null, organisation: null, waitingFor: null });
  }
});

test('of two last managers who leave together, one is stopped', async () => {
  const pair = await openClub(api);
  let stays = pair.manager;
  for (let round = 0; round < ROUNDS; round++) {
    const other = await pair.addWaitingManager();
    await ok(stays.post(`/orgs/managers/${other.id}/confirm`));
    const result = await race(
      3,
      () => stays.delete('/me'),
      () => other.delete('/me'),
    );
    expect(['204, 422 last_manager', '422 last_manager, 204']).toContain(result);
    if (result.startsWith('204')) stays = other;
  }
});

test('one account that creates and joins at once ends in one organisation', async () => {
  for (let round = 0; round < 20; round++) {
    const user = await signUp(api);
    const result = await race(
      round,
      () => user.post('/orgs', { name: 'Mine', timeZone: 'UTC' }),
      () => user.post('/orgs/join', { code: club.organisation.code }),
    );
    expect(['201, 422 already_joined', '422 already_joined, 200']).toContain(result);
  }
});

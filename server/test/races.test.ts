import { afterAll, beforeAll, expect, test } from 'vitest';
import { ok, outcome, type Answer, type Api } from './support/api-client';
import { hour } from './support/clock';
import { openClub, signUp, type Club, type User } from './support/club';
import { countBreaches, NO_BREACHES } from './support/invariants';
import { raceInOrder } from './support/race';
import { testServer } from './support/test-server';

const { api, clock, sql, pool, databaseUrl } = await testServer();
// One process stores its bookings a statement after another, so two of them race only from two.
const second = await testServer({}, { databaseUrl });
const elsewhere = ({ token }: User) => second.api.as(token);
const ROUNDS = 8;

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

type Call = () => Promise<Answer>;

/** Races two calls, each made afresh, once with each in the lead. The outcomes are in the order given. */
async function inBothOrders(prepare: () => Promise<[Call, Call]>) {
  const inOrder = await raceInOrder(pool, ...(await prepare()));
  const reversed = await raceInOrder(pool, ...(await prepare()).reverse());
  expect(await countBreaches(sql, clock.now)).toEqual(NO_BREACHES);
  return [inOrder, reversed.split(', ').reverse().join(', ')];
}

let lastHour = 1000;
const freshHour = () => hour(++lastHour);

test('50 consumers on one slot give exactly one winner, round after round', async () => {
  for (let round = 0; round < ROUNDS; round++) {
    const answers = await Promise.all(crowd.map((user) => club.book(user, hour(round))));
    expect([count(answers, '201'), count(answers, '409 slot_taken')]).toEqual([1, 49]);
    await cancelWinners(answers);
  }
});

test('50 consumers on overlapping slots never overlap, round after round', async () => {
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

test('of 40 who ask for any of 8 courts at once, exactly 8 win, each a court of their own', async () => {
  const eight = await openClub(api);
  for (let court = 2; court <= 8; court++) await eight.addCourt(`Court ${court}`);
  const people = await Promise.all(Array.from({ length: 40 }, () => eight.addConsumer()));
  for (const named of [0, 10]) {
    const answers = await Promise.all(
      people.map((user, index) =>
        eight.book(user, hour(named), index % 4 || !named ? { resourceId: 'any' } : {}),
      ),
    );
    expect([count(answers, '201'), count(answers, '409 slot_taken')]).toEqual([8, 32]);
    expect(new Set(answers.flatMap(({ body }) => body.resource?.name ?? [])).size).toBe(8);
  }
});

test('two bookings of one slot: the one that leads wins', async () => {
  const results = await inBothOrders(async () => {
    const startsAt = freshHour();
    return [() => club.book(crowd[0], startsAt), () => club.book(elsewhere(crowd[1]), startsAt)];
  });
  expect(results).toEqual(['201, 409 slot_taken', '409 slot_taken, 201']);
});

test('any against a named court: it takes that court if it leads, and the next if not', async () => {
  const two = await openClub(api);
  await two.addCourt('Court 2');
  const [flexible, fussy] = [await two.addConsumer(), await two.addConsumer()];
  const results = await inBothOrders(async () => {
    const startsAt = freshHour();
    return [() => two.book(flexible, startsAt, { resourceId: 'any' }), () => two.book(fussy, startsAt)];
  });
  expect(results).toEqual(['201, 409 slot_taken', '201, 201']);
  expect((await ok(flexible.get('/bookings'))).items.map(({ resource }: any) => resource.name)).toEqual([
    'Court 1',
    'Court 2',
  ]);
});

test('two bookings that swap slots both keep their own', async () => {
  const other = await club.addCourt('Court 2');
  const [one, two] = [await club.addConsumer(), await club.addConsumer()];
  const first = await ok(club.book(one, hour(300)));
  const second = await ok(club.book(two, hour(301), { resourceId: other.id }));
  const moveTo = (user: User, { id }: any, { startsAt, resource }: any) =>
    user.patch(`/bookings/${id}`, { startsAt, resourceId: resource.id });
  for (let round = 0; round < 20; round++) {
    const answers = await Promise.all([moveTo(one, first, second), moveTo(two, second, first)]);
    expect(outcomes(answers)).toEqual(['409 slot_taken', '409 slot_taken']);
  }
});

test('a move and a cancellation of one booking leave it cancelled', async () => {
  const consumer = await club.addConsumer();
  const results = await inBothOrders(async () => {
    const path = `/bookings/${(await ok(club.book(consumer, freshHour()))).id}`;
    return [() => consumer.patch(path, { startsAt: freshHour() }), () => club.manager.delete(path)];
  });
  expect(results).toEqual(['200, 200', '422 booking_locked, 200']);
  expect((await ok(consumer.get('/bookings?when=past'))).items).toMatchObject([
    { status: 'cancelled', version: 2 },
    { status: 'cancelled', version: 3 },
  ]);
});

test('30 requests at once, on different resources, stop at the cap of 20', async () => {
  const courts = await Promise.all([0, 1, 2, 3, 4, 5].map((index) => club.addCourt(`Side court ${index}`)));
  for (let round = 0; round < 3; round++) {
    const consumer = await club.addConsumer();
    const answers = await Promise.all(
      Array.from({ length: 30 }, (_, index) =>
        club.book(consumer, hour(30 * round + index), { resourceId: courts[index % 6].id }),
      ),
    );
    expect([count(answers, '201'), count(answers, '422 booking_limit')]).toEqual([20, 10]);
  }
});

test('bookings that share a statement cannot both take one slot, one key, or the last place under the cap', async () => {
  const other = { resourceId: (await club.addCourt('Shared court')).id };
  const nearCap = await club.addConsumer();
  for (let held = 0; held < 19; held++) await ok(club.book(nearCap, freshHour(), other));
  const contested = freshHour();
  let gathered: Promise<Answer>[] = [];
  await raceInOrder(
    pool,
    () => club.book(crowd[2], freshHour()),
    async () => {
      gathered = [
        ...[crowd[3], crowd[4]].map((user) => club.book(user, contested, other)),
        ...[1, 2].map(() => club.book(crowd[5], freshHour(), other, 'one key')),
        ...[1, 2].map(() => club.book(nearCap, freshHour(), other)),
      ];
      // By the time that these are answered, the six have gathered behind the statement that is held.
      await club.manager.get('/me');
      return club.manager.get('/me');
    },
  );
  expect(outcomes(await Promise.all(gathered))).toEqual([
    '201',
    '201',
    '201',
    '409 slot_taken',
    '422 booking_limit',
    '422 key_reused',
  ]);
});

test('the last place under the cap goes to the booking that leads, on whichever resource', async () => {
  const other = await club.addCourt('Far court');
  const results = await inBothOrders(async () => {
    const consumer = await club.addConsumer();
    for (let held = 0; held < 19; held++) await ok(club.book(consumer, freshHour()));
    return [
      () => club.book(consumer, freshHour()),
      () => club.book(elsewhere(consumer), freshHour(), { resourceId: other.id }),
    ];
  });
  expect(results).toEqual(['201, 422 booking_limit', '422 booking_limit, 201']);
});

test('one key sent again while the first is running books once and notifies once', async () => {
  const consumer = await club.addConsumer();
  const sendAs = (user: Api) => () => club.book(user, hour(400), {}, 'key');
  const again = sendAs(elsewhere(consumer));
  expect(await raceInOrder(pool, sendAs(consumer), again, again)).toBe('201, 200, 200');
  const { items } = await ok(consumer.get('/bookings'));
  expect(items).toHaveLength(1);
  expect(await sql('SELECT FROM notifications WHERE booking_id = $1', [items[0].id])).toHaveLength(1);
});

test("booking against its resource's deletion leaves no active booking", async () => {
  const results = await inBothOrders(async () => {
    const { id } = await club.addCourt('Doomed');
    return [
      () => club.book(crowd[0], hour(0), { resourceId: id }),
      () => club.manager.delete(`/resources/${id}`),
    ];
  });
  expect(results).toEqual(['201, 204', '404 not_found, 204']);
});

test("booking against its capability's deletion lets only the one that leads succeed", async () => {
  const results = await inBothOrders(async () => {
    const { id } = await club.addCapability({ name: 'Doomed' });
    await ok(club.manager.post('/rules', club.ruleFor(club.court, { capabilityIds: [id] })));
    return [
      () => club.book(crowd[0], freshHour(), { capabilityId: id }),
      () => club.manager.delete(`/capabilities/${id}`),
    ];
  });
  expect(results).toEqual(['201, 422 capability_in_use', '404 not_found, 204']);
});

test('booking against shorter hours is judged by the hours that it finds', async () => {
  const results = await inBothOrders(async () => {
    const { id, rule } = await club.addCourt('Shortened');
    return [
      () => club.book(crowd[0], hour(20), { resourceId: id }),
      () => club.manager.patch(`/rules/${rule.id}`, { dayEnd: '12:00' }),
    ];
  });
  expect(results).toEqual(['201, 200', '422 slot_not_offered, 200']);
});

test("booking against the account's deletion leaves no active booking", async () => {
  const results = await inBothOrders(async () => {
    const consumer = await club.addConsumer();
    return [() => club.book(consumer, freshHour()), () => consumer.delete('/me')];
  });
  expect(results).toEqual(['201, 204', '401 signed_out, 204']);
});

test.each(['manager', 'consumer'])(
  "a %s who joins against the organisation's deletion is left outside",
  async (role) => {
    const newcomer = await signUp(api);
    const results = await inBothOrders(async () => {
      const { manager, organisation } = await openClub(api);
      return [
        () => newcomer.post('/orgs/join', { code: organisation.code, role }),
        () => manager.delete('/me?deleteOrganisation=true'),
      ];
    });
    expect(results).toEqual(['200, 204', '404 unknown_code, 204']);
    expect(await ok(newcomer.get('/me'))).toMatchObject({ role: null, organisation: null, waitingFor: null });
  },
);

test('of two last managers who delete their accounts together, the second is stopped', async () => {
  const results = await inBothOrders(async () => {
    const pair = await openClub(api);
    const other = await pair.addManager();
    return [() => pair.manager.delete('/me'), () => other.delete('/me')];
  });
  expect(results).toEqual(['204, 422 last_manager', '422 last_manager, 204']);
});

test('one account that creates and joins at once ends in one organisation', async () => {
  const results = await inBothOrders(async () => {
    const user = await signUp(api);
    return [
      () => user.post('/orgs', { name: 'Mine', timeZone: 'UTC' }),
      () => user.post('/orgs/join', { code: club.organisation.code }),
    ];
  });
  expect(results).toEqual(['201, 422 already_joined', '422 already_joined, 200']);
});

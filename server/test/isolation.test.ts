import { LIMITS } from '@resource-booking/domain/limits';
import { expect, onTestFinished, test } from 'vitest';
import { readTogether } from '#server/core/lanes';
import { inTurn } from '#server/core/turns';
import { allPages, ok, outcome } from './support/api-client';
import { hour, MONDAY } from './support/clock';
import { openClub, signUp } from './support/club';
import { testServer } from './support/test-server';

const { api, pool, sql, databaseUrl } = await testServer({ LOG_LEVEL: 'silent' });
const limited = await testServer({ RATE_LIMIT: 'on' }, { databaseUrl });

test("while one club is locked its writes are refused in time, and never take another club's connections", async () => {
  const [locked, other] = [await openClub(api), await openClub(api)];
  const members = await Promise.all(Array.from({ length: 12 }, () => locked.addConsumer()));
  const newcomers = await Promise.all(Array.from({ length: 10 }, () => signUp(api)));
  const leavers = await Promise.all(Array.from({ length: 8 }, () => locked.addConsumer()));
  for (const leaver of leavers) await ok(leaver.post('/orgs/leave'));
  const neighbour = await other.addConsumer();
  const holder = await pool.connect();
  onTestFinished(() => holder.release(true));
  await holder.query('SELECT pg_advisory_lock(hashtextextended($1, 0))', [locked.organisation.id]);

  let answered = 0;
  const waiters = [
    ...members.map((user, index) => locked.book(user, hour(index), index % 2 ? { resourceId: 'any' } : {})),
    ...leavers.map((user) => user.delete('/me')),
    ...newcomers.map((user) => user.post('/orgs/join', { code: locked.organisation.code })),
  ].map((call) => call.finally(() => answered++));
  const waiting = () =>
    sql(`SELECT FROM pg_stat_activity WHERE datname = current_database() AND wait_event_type = 'Lock'`);
  await expect.poll(waiting).toHaveLength(3);

  await ok(api.get('/health'));
  await ok(other.book(neighbour, hour(0)));
  expect(await locked.freeStarts(members[0], MONDAY)).toHaveLength(24);
  expect([answered, (await waiting()).length]).toEqual([0, 3]);

  expect(outcome(await Promise.race(waiters))).toBe('503 busy');
  await holder.query('SELECT pg_advisory_unlock_all()');
  const made = (await Promise.all(waiters)).filter(({ status }) => status === 201);
  expect(await allPages(locked.manager, `/bookings?date=${MONDAY}`)).toHaveLength(made.length);
});

test('a consumer who books and cancels without pause is stopped, by a limit that is named', async () => {
  const club = await openClub(api);
  const [restless, calm] = [await club.addConsumer(), await club.addConsumer()].map(({ token }) =>
    limited.api.as(token),
  );
  for (let round = 0; round < LIMITS.bookingChangesPerMinute; round++)
    await ok(restless.delete(`/bookings/${(await ok(club.book(restless, hour(0)))).id}`));
  const refused = await club.book(restless, hour(0));
  expect([outcome(refused), refused.body.message]).toEqual([
    '429 too_many',
    expect.stringContaining('Too many bookings: the limit is 60 in 1 min'),
  ]);
  await ok(restless.get('/bookings'));
  await ok(club.book(calm, hour(0)));
});

test('those who ask together share one read, and never one that began before they asked', async () => {
  const reads: ((value: number) => void)[] = [];
  const ask = () =>
    readTogether('club', 'question', () => new Promise<number>((resolve) => reads.push(resolve)));
  const first = [ask(), ask()];
  await expect.poll(() => reads.length).toBe(1);
  const later = ask();
  await expect.poll(() => reads.length).toBe(2);
  reads.forEach((resolve, index) => resolve(index));
  expect(await Promise.all([...first, later])).toEqual([0, 0, 1]);
});

test("one club's computations give way to another's", async () => {
  const order: string[] = [];
  const work = (club: string) =>
    inTurn(club, () => {
      Atomics.wait(new Int32Array(new SharedArrayBuffer(4)), 0, 0, 5);
      order.push(club);
    });
  await Promise.all(['busy', 'busy', 'busy', 'quiet'].map(work));
  expect(order).toEqual(['busy', 'quiet', 'busy', 'busy']);
});

import { expect, test } from 'vitest';
import { allPages, ok, outcome, type Api } from './support/api-client';
import { hour } from './support/clock';
import { openClub } from './support/club';
import { raceInOrder } from './support/race';
import { testServer } from './support/test-server';

const { api, pool } = await testServer();
const settle = (user: Api, key: string) => user.post('/writes/settle', { key });
const keyed = (key: string) => ({ 'idempotency-key': key });

test('settling finds the booking that a key made, for its user alone', async () => {
  const club = await openClub(api);
  const [one, two] = [await club.addConsumer(), await club.addConsumer()];
  const { id } = await ok(club.book(one, hour(0), {}, 'key'));
  expect(await ok(settle(two, 'key'))).toEqual({ landed: false, id: null });
  expect(await ok(settle(one, 'key'))).toEqual({ landed: true, id });
  expect(outcome(await club.book(one, hour(0), {}, 'key'))).toBe('200');
});

test('a request that was settled as lost can no longer land', async () => {
  const club = await openClub(api);
  const consumer = await club.addConsumer();
  const booking = await ok(club.book(consumer, hour(0)));
  const path = `/bookings/${booking.id}`;
  expect(await ok(settle(consumer, 'late'))).toEqual({ landed: false, id: null });
  for (const late of [
    club.book(consumer, hour(1), {}, 'late'),
    club.book(consumer, hour(1), { resourceId: 'any' }, 'late'),
    consumer.request('PATCH', path, { startsAt: hour(2) }, keyed('late')),
    consumer.request('DELETE', path, undefined, keyed('late')),
  ])
    expect(outcome(await late)).toBe('422 withdrawn');
  expect(await allPages(consumer, '/bookings')).toEqual([booking]);
  expect(await ok(settle(consumer, 'late'))).toEqual({ landed: false, id: null });
});

test('a change counts as landed only if it was made', async () => {
  const club = await openClub(api);
  const consumer = await club.addConsumer();
  const [{ id }] = [await ok(club.book(consumer, hour(0))), await ok(club.book(consumer, hour(1)))];
  const move = (index: number, key: string) =>
    consumer.request('PATCH', `/bookings/${id}`, { startsAt: hour(index) }, keyed(key));
  expect([outcome(await move(1, 'refused')), outcome(await move(2, 'made'))]).toEqual([
    '409 slot_taken',
    '200',
  ]);
  expect([await ok(settle(consumer, 'refused')), await ok(settle(consumer, 'made'))]).toMatchObject([
    { landed: false },
    { landed: true },
  ]);
});

test('settling waits for a request that is still running', async () => {
  const club = await openClub(api);
  const consumer = await club.addConsumer();
  let settled: any;
  const result = await raceInOrder(
    pool,
    () => club.book(consumer, hour(0), {}, 'slow'),
    () => settle(consumer, 'slow').then((answer) => ((settled = answer.body), answer)),
  );
  const [{ id }] = await allPages(consumer, '/bookings');
  expect([result, settled]).toEqual(['201, 200', { landed: true, id }]);
});

test('a write that arrives twice under one key is carried out once', async () => {
  const { manager } = await openClub(api);
  const regenerate = () => manager.post('/orgs/code', undefined, keyed('twice'));
  const { code } = await ok(regenerate());
  expect(outcome(await regenerate())).toBe('422 already_done');
  expect(await ok(manager.get('/orgs'))).toMatchObject({ code });
});

test('withdrawing after being confirmed does not count as done', async () => {
  const manager = await (await openClub(api)).addManager();
  expect(outcome(await manager.request('DELETE', '/orgs/join', undefined, keyed('late')))).toBe(
    '422 already_joined',
  );
  expect(await ok(settle(manager, 'late'))).toMatchObject({ landed: false });
});

import { LIMITS } from '@resource-booking/domain/limits';
import { expect, onTestFinished, test, vi } from 'vitest';
import { Peers } from '#server/core/live/peers';
import { allPages, ok, outcome, type Answer } from './support/api-client';
import { hour, MONDAY, monday } from './support/clock';
import { openClub, signInAgain } from './support/club';
import { databaseProxy } from './support/database-proxy';
import { listen } from './support/live-client';
import { raceInOrder } from './support/race';
import { testServer } from './support/test-server';

const direct = await testServer();
const proxy = await databaseProxy(direct.databaseUrl);
const { api } = await testServer({ LOG_LEVEL: 'silent' }, { databaseUrl: proxy.url });

test('whoever watches any resource hears which one changed, and on which day', async () => {
  const [club, rival] = [await openClub(api), await openClub(api)];
  const second = await club.addCourt('Court 2');
  const [watcher, outsider] = [await listen(await club.addConsumer()), await listen(rival.manager)];
  for (const live of [watcher, outsider]) await live.watch('any');
  await ok(club.book(await club.addConsumer(), monday('10:00'), { resourceId: second.id }));
  await expect
    .poll(() => watcher.stale)
    .toContainEqual({ topic: 'slots', resourceId: second.id, date: MONDAY });
  await outsider.watch(null);
  expect(outsider.topics()).not.toContain('slots');
});

test("an account's live connections are limited, and a closed one makes room", async () => {
  const { manager } = await openClub(api);
  const tries = await Promise.allSettled(
    Array.from({ length: LIMITS.connectionsPerUser + 5 }, () => listen(manager)),
  );
  expect(tries.flatMap((tried) => (tried.status === 'rejected' ? tried.reason.message : []))).toEqual(
    Array(5).fill('An account can have at most 50 live connections. Close one first.'),
  );
  tries.find((tried) => tried.status === 'fulfilled')!.value.socket.close();
  await vi.waitFor(() => listen(manager), { timeout: 10_000 });
});

test.each([
  ['a named resource', undefined, 'INSERT 0 1'],
  ['any resource', 'any', 'COMMIT'],
])(
  'a booking of %s whose commit gets no answer is still confirmed, announced and pushed',
  async (_, any, answer) => {
    const club = await openClub(api);
    const consumer = await club.addConsumer();
    await ok(club.manager.post('/devices', { token: club.manager.id, platform: 'ios' }));
    const live = await listen(club.manager);
    proxy.loseAnswerWith(answer);
    const booked = await club.book(consumer, monday('10:00'), { resourceId: any ?? club.court.id });
    expect([proxy.hasCut(), outcome(booked)]).toEqual([true, '201']);
    await expect.poll(() => live.pushes).toMatchObject([{ bookingId: booked.body.id }]);
    await expect.poll(live.topics).toContain('bookings');
    expect(await allPages(consumer, '/bookings')).toEqual([booked.body]);
  },
);

test('a booking whose answer is lost is never said not to have happened, even if the club is then locked', async () => {
  const club = await openClub(api);
  const consumer = await club.addConsumer();
  proxy.loseAnswerWith('INSERT 0 1');
  const holder = await direct.pool.connect();
  onTestFinished(() => holder.release(true));
  let booked: Promise<Answer>;
  const lock = () => holder.query('SELECT pg_advisory_lock(hashtextextended($1, 0))', [club.organisation.id]);
  await raceInOrder(
    direct.pool,
    () => (booked = club.book(consumer, monday('10:00'))),
    () => lock().then(() => booked),
  );
  expect(outcome(await booked!)).toBe('503 unavailable');
  expect(await allPages(consumer, '/bookings')).toHaveLength(1);
});

test('a sign-out whose commit gets no answer still closes its live connection', async () => {
  const { manager } = await openClub(api);
  const tablet = await signInAgain(manager);
  const live = await listen(tablet);
  proxy.loseAnswerWith('COMMIT');
  expect([outcome(await tablet.post('/auth/logout')), proxy.hasCut()]).toEqual(['204', true]);
  await expect.poll(() => live.socket.connected).toBe(false);
});

test('after a database outage, clients are made to connect again, and hear both servers', async () => {
  const club = await openClub(api);
  const consumer = await club.addConsumer();
  const before = await listen(club.manager);
  proxy.setDown(true);
  await expect.poll(() => before.socket.connected).toBe(false);
  expect(outcome(await club.book(consumer, hour(0)))).toBe('503 unavailable');
  proxy.setDown(false);

  let booked = 0;
  for (const [from, to] of [
    [direct.api, api],
    [api, direct.api],
  ]) {
    // Those who connect before the server's link is back are dropped once more, as the app expects.
    await vi.waitFor(
      async () => {
        const live = await listen(to.as(club.manager.token));
        const { id } = await ok(club.book(from.as(consumer.token), hour(booked++)));
        await ok(from.as(consumer.token).delete(`/bookings/${id}`));
        await expect.poll(live.topics, { timeout: 2000 }).toContain('bookings');
      },
      { timeout: 30_000 },
    );
  }
});

async function peer(databaseUrl: string, name: string, heartbeatMs?: number) {
  const heard: string[] = [];
  const onGap = vi.fn();
  const peers = new Peers(databaseUrl, name, { onMessage: (text) => heard.push(text), onGap }, heartbeatMs);
  await peers.start();
  onTestFinished(() => peers.close());
  return { peers, onGap, heard: () => heard.filter((text) => text.startsWith('test ')) };
}

test('messages of every size reach another process whole and in order', async () => {
  const [one, two] = [await peer(direct.databaseUrl, 'one'), await peer(direct.databaseUrl, 'two')];
  const texts = [100_000, 10, 8000, 7999, 5700, 5701, 11_400, 10, 10].map((bytes) =>
    'test '.padEnd(bytes, 'x'),
  );
  texts.push(`test ${'🎾é'.repeat(5000)}`, 'test last');
  for (const text of texts) one.peers.publish(text);
  await expect.poll(two.heard).toEqual(texts);
  expect(one.heard()).toEqual([]);
});

test('a link that goes silent is noticed and replaced, and what it had to say arrives', async () => {
  const [quiet, other] = [await peer(proxy.url, 'quiet', 500), await peer(direct.databaseUrl, 'other')];
  proxy.silenceListeners();
  await expect.poll(() => quiet.onGap.mock.calls.length).toBeGreaterThanOrEqual(2);
  other.peers.publish('test again');
  await expect.poll(quiet.heard).toEqual(['test again']);

  proxy.silenceListeners();
  quiet.peers.publish('test held up');
  await expect.poll(other.heard).toContain('test held up');
});

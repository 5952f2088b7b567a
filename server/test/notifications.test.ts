import { expect, test, vi } from 'vitest';
import { allPages, ok, outcome } from './support/api-client';
import { hour, monday } from './support/clock';
import { openClub, signInAgain } from './support/club';
import { listen } from './support/live-client';
import { testServer } from './support/test-server';

const { api, sql, databaseUrl } = await testServer();
const send = vi.fn();
const withBrokenPush = await testServer({}, { databaseUrl, push: { register: async () => undefined, send } });

const pushedTo = async (bookingId: string) =>
  (
    await sql('SELECT user_id FROM notifications WHERE booking_id = $1 AND pushed_at IS NOT NULL', [
      bookingId,
    ])
  ).map((row) => row.user_id);

test("a consumer's action notifies every manager; the body names no person and no note", async () => {
  const club = await openClub(api);
  const [second, waiting, consumer] = [
    await club.addManager(),
    await club.addWaitingManager(),
    await club.addConsumer(),
  ];
  const { id } = await ok(club.book(consumer, monday('10:00'), { note: 'Private' }));
  await ok(consumer.patch('/me', { displayName: 'Renamed later' }));
  const notice = {
    id: expect.any(String),
    bookingId: id,
    kind: 'created',
    body: 'Booked: Court 1, Match, Mon 1 Feb 2027 10:00–11:00.',
    read: false,
    createdAt: '2027-01-27T08:30:00.000Z',
    actorName: 'Renamed later',
  };
  await ok(second.delete(`/bookings/${id}`));
  for (const manager of [club.manager, second])
    expect(await allPages(manager, '/notifications')).toEqual([notice]);
  expect(await allPages(waiting, '/notifications')).toEqual([]);
});

test('the list is paged newest first, and counts what is unread', async () => {
  const club = await openClub(api);
  const { manager } = club;
  const consumer = await club.addConsumer();
  const ids = [];
  for (let index = 0; index < 5; index++) ids.unshift((await ok(club.book(consumer, hour(index)))).id);
  const notices = await allPages(manager, '/notifications?limit=2');
  expect(notices.map(({ bookingId }) => bookingId)).toEqual(ids);

  const unread = async () => (await ok(manager.get('/notifications?limit=1'))).unread;
  await ok(manager.post('/notifications/read', { ids: [] }));
  expect(await unread()).toBe(5);
  await ok(manager.post('/notifications/read', { ids: [notices[1].id] }));
  expect(await unread()).toBe(4);
  await ok(manager.post('/notifications/read', {}));
  expect(await unread()).toBe(0);
});

test('a push reaches each registered device once, and only a receipt sets pushed_at', async () => {
  const club = await openClub(api);
  const [tablet, unregistered] = [await signInAgain(club.manager), await signInAgain(club.manager)];
  const silent = await club.addManager();
  const lives = [
    await listen(club.manager),
    await listen(tablet),
    await listen(silent, { confirmsPushes: false }),
  ];
  const bystander = await listen(unregistered);
  for (const user of [club.manager, tablet, silent])
    await ok(user.post('/devices', { token: user.token, platform: 'web' }));

  const { id } = await ok(club.book(await club.addConsumer(), monday('10:00')));
  await expect.poll(() => pushedTo(id)).toEqual([club.manager.id]);
  const push = {
    title: 'New booking',
    body: 'Booked: Court 1, Match, Mon 1 Feb 2027 10:00–11:00.',
    bookingId: id,
  };
  for (const live of lives) await expect.poll(() => live.pushes).toEqual([push]);
  await expect.poll(bystander.topics).toContain('notifications');
  expect(bystander.pushes).toEqual([]);
});

test('a push token belongs to the last user who registered it', async () => {
  const club = await openClub(api);
  const consumer = await club.addConsumer();
  const [managerLive, consumerLive] = [await listen(club.manager), await listen(consumer)];
  for (const user of [club.manager, consumer])
    await ok(user.post('/devices', { token: 'shared phone', platform: 'ios' }));
  const { id } = await ok(club.book(consumer, monday('10:00')));
  await ok(club.manager.delete(`/bookings/${id}`));
  await expect.poll(() => consumerLive.pushes).toMatchObject([{ title: 'Booking cancelled' }]);
  expect(managerLive.pushes).toEqual([]);
});

test('a push is sent after the commit, delays no reply, and its failure leaves the item unpushed', async () => {
  const club = await openClub(withBrokenPush.api);
  await ok(club.manager.post('/devices', { token: 'broken', platform: 'ios' }));
  let fail: (error: Error) => void;
  send.mockReturnValue(new Promise((_, reject) => (fail = reject)));
  const answer = await club.book(await club.addConsumer(), monday('10:00'));
  expect(outcome(answer)).toBe('201');
  expect(send.mock.calls).toEqual([
    [club.manager.id, 'New booking', expect.any(String), answer.body.id, 'broken'],
  ]);
  fail!(new Error('No route to the device'));
  expect(await allPages(club.manager, '/notifications')).toMatchObject([{ read: false }]);
  expect(await pushedTo(answer.body.id)).toEqual([]);
});

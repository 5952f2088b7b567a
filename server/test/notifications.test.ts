import { expect, test, vi } from 'vitest';
import { allPages, ok, outcome } from './support/api-client';
import { hour, monday } from './support/clock';
import { openClub, signInAgain } from './support/club';
import { listen } from './support/live-client';
import { raceInOrder } from './support/race';
import { testServer } from './support/test-server';

const { api, sql, pool, databaseUrl } = await testServer();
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
    body: 'Court 1, Match, Mon 1 Feb 2027 10:00–11:00',
    read: false,
    createdAt: '2027-01-27T08:30:00.000Z',
    actorName: 'Renamed later',
    reason: null,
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
    body: 'Court 1, Match, Mon 1 Feb 2027 10:00–11:00',
    bookingId: id,
    notificationId: expect.any(String),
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

test('a push delays no reply, and its failure leaves the item unpushed', async () => {
  const club = await openClub(withBrokenPush.api);
  await ok(club.manager.post('/devices', { token: 'broken', platform: 'ios' }));
  let fail: (error: Error) => void;
  send.mockReset().mockReturnValue(new Promise((_, reject) => (fail = reject)));
  const answer = await club.book(await club.addConsumer(), monday('10:00'));
  expect(outcome(answer)).toBe('201');
  const [notice] = await allPages(club.manager, '/notifications');
  expect(send.mock.calls).toEqual([
    [club.manager.id, 'New booking', notice.body, answer.body.id, 'broken', notice.id],
  ]);
  fail!(new Error('No route to the device'));
  expect(notice.read).toBe(false);
  expect(await pushedTo(answer.body.id)).toEqual([]);
});

test('no push is sent while its booking, move or cancellation has yet to commit', async () => {
  const club = await openClub(withBrokenPush.api);
  const consumer = await club.addConsumer();
  await ok(club.manager.post('/devices', { token: 'waiting', platform: 'ios' }));
  const { id } = await ok(club.book(consumer, monday('08:00')));
  for (const change of [
    () => club.book(consumer, monday('10:00')),
    () => club.book(consumer, monday('11:00'), { resourceId: 'any' }),
    () => consumer.patch(`/bookings/${id}`, { startsAt: monday('12:00') }),
    () => consumer.delete(`/bookings/${id}`),
  ]) {
    send.mockReset().mockResolvedValue(false);
    let sentBeforeCommit: number | undefined;
    await raceInOrder(pool, change, () =>
      consumer.get('/me').finally(() => (sentBeforeCommit = send.mock.calls.length)),
    );
    expect([sentBeforeCommit, send.mock.calls.length]).toEqual([0, 1]);
  }
});

test("the list gives a manager's reason, which the stored and pushed body leaves out", async () => {
  const club = await openClub(api);
  const consumer = await club.addConsumer();
  const { id } = await ok(club.book(consumer, monday('10:00')));
  await ok(club.manager.request('DELETE', `/bookings/${id}`, { reason: ' Ask Maya ' }));
  expect(await allPages(consumer, '/notifications')).toMatchObject([
    { kind: 'cancelled', reason: 'Ask Maya', body: 'Court 1, Match, Mon 1 Feb 2027 10:00–11:00' },
  ]);
});

test('a long inbox is counted exactly, and marked read without rewriting it', async () => {
  const club = await openClub(api);
  const { manager } = club;
  const consumer = await club.addConsumer();
  const { id } = await ok(club.book(consumer, hour(0)));
  await sql(
    `INSERT INTO notifications (user_id, booking_id, kind, body, read)
     SELECT $1, $2, 'created', 'Earlier', n <= 100 FROM generate_series(1, 1099) n`,
    [manager.id, id],
  );
  const newest = () => ok(manager.get('/notifications?limit=3'));
  expect((await newest()).unread).toBe(1000);
  await expect
    .poll(() => sql('SELECT unread FROM inboxes WHERE user_id = $1', [manager.id]))
    .toEqual([{ unread: 1000 }]);

  await ok(club.book(consumer, hour(1)));
  const [later, counted] = (await newest()).items;
  expect((await newest()).unread).toBe(1001);
  for (let repeat = 0; repeat < 2; repeat++)
    await ok(manager.post('/notifications/read', { ids: [later.id, counted.id] }));
  expect(await newest()).toMatchObject({
    unread: 999,
    items: [{ read: true }, { read: true }, { read: false }],
  });

  const rowVersions = () =>
    sql('SELECT DISTINCT xmin::text FROM notifications WHERE user_id = $1 ORDER BY 1', [manager.id]);
  const before = await rowVersions();
  await ok(manager.post('/notifications/read', {}));
  expect(await rowVersions()).toEqual(before);
  await ok(club.book(consumer, hour(2)));
  await ok(manager.post('/notifications/read', { ids: [(await newest()).items[2].id] }));
  expect(await newest()).toMatchObject({
    unread: 1,
    items: [{ read: false }, { read: true }, { read: true }],
  });
  expect((await allPages(manager, '/notifications?limit=500')).filter(({ read }) => !read)).toHaveLength(1);
});

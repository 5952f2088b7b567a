import { expect, test } from 'vitest';
import { allPages, ok, outcome } from './support/api-client';
import { MONDAY, monday } from './support/clock';
import { openClub, signUp, type User } from './support/club';
import { listen } from './support/live-client';
import { testServer } from './support/test-server';

const { api, clock, sql, dump } = await testServer();

/** A consumer with one booking that has started and one still to come. */
async function midMatch() {
  const club = await openClub(api, { isPublic: true });
  const consumer = await club.addConsumer();
  const started = await ok(club.book(consumer, monday('10:00'), { note: 'my sore knee' }, 'first'));
  const future = await ok(club.book(consumer, monday('14:00')));
  clock.now = Date.parse(monday('10:30'));
  return {
    ...club,
    consumer,
    started,
    future,
    day: () => allPages(club.manager, `/bookings?date=${MONDAY}`),
    rejoin: (user: User, role = 'consumer') =>
      user.post('/orgs/join', { code: club.organisation.code, role }),
  };
}

test('members are listed by name in pages, and found by name or email as people type', async () => {
  const club = await openClub(api);
  const names = ['Łukasz O’Neil', 'john', 'John', 'Søren', '王伟', '王薇', 'Ольга'];
  for (const [index, displayName] of names.entries())
    await ok((await club.addConsumer(`player${index}@example.com`)).patch('/me', { displayName }));
  await ok(club.manager.patch('/me', { displayName: 'Anna' }));
  await Promise.all([club.addWaitingManager(), openClub(api)]);
  const find = async (query: Record<string, string>) =>
    (await allPages(club.manager, `/orgs/members?limit=2&${new URLSearchParams(query)}`)).map(
      ({ displayName }) => displayName,
    );

  expect(await find({})).toEqual(['Anna', 'john', 'John', 'Łukasz O’Neil', 'Søren', 'Ольга', '王伟', '王薇']);
  expect(await find({ role: 'manager' })).toEqual(['Anna']);
  for (const [q, found] of Object.entries({
    " LUKASZ  o'neil": ['Łukasz O’Neil'],
    soren: ['Søren'],
    JOHN: ['john', 'John'],
    'Player2@Example': ['John'],
    王伟: ['王伟'],
    ольга: ['Ольга'],
    '%': [],
    j_hn: [],
    '\\': [],
  }))
    expect(await find({ q }), q).toEqual(found);
});

test('a removed consumer loses the future bookings and the organisation, until allowed again', async () => {
  const { manager, consumer, organisation, started, future, day, rejoin } = await midMatch();
  const path = `/orgs/members/${consumer.id}`;
  const member = { id: consumer.id, email: consumer.email, emailVerified: false, role: 'consumer' };
  expect(await ok(manager.get(path))).toMatchObject({ ...member, status: 'member', futureBookings: 1 });

  await ok(manager.delete(path));
  expect(await day()).toMatchObject([
    started,
    { id: future.id, consumer: started.consumer, status: 'cancelled', cancellation: { by: 'manager' } },
  ]);
  expect(await ok(consumer.get('/me'))).toMatchObject({
    role: null,
    notice: 'A manager removed you from Court Club. Your future booking there was cancelled.',
  });
  expect(await allPages(manager, '/orgs/members')).toMatchObject([{ id: manager.id }]);
  expect(await allPages(manager, '/orgs/members?removed=true')).toMatchObject([
    { ...member, status: 'removed', futureBookings: 0 },
  ]);
  const tries = [
    rejoin(consumer),
    rejoin(consumer, 'manager'),
    consumer.post('/orgs/join', { orgId: organisation.id }),
  ];
  expect((await Promise.all(tries)).map(outcome)).toEqual(Array(3).fill('422 removed'));
  expect(outcome(await manager.delete(path))).toBe('404 not_found');

  await ok(manager.post(`${path}/allow`));
  expect(await allPages(manager, '/orgs/members?removed=true')).toEqual([]);
  expect(await ok(rejoin(consumer))).toMatchObject({ role: 'consumer', notice: null });
  expect(await allPages(consumer, '/bookings')).toEqual([started]);
});

test('a consumer who leaves tells the managers, keeps only a name there, and shows nothing of it elsewhere', async () => {
  const { manager, consumer, started, future } = await midMatch();
  await ok(manager.patch(`/bookings/${future.id}`, { startsAt: monday('15:00') }));
  await ok(consumer.post('/orgs/leave'));
  expect((await allPages(manager, '/notifications'))[0]).toMatchObject({
    kind: 'cancelled',
    bookingId: future.id,
    reason: 'Left the organisation',
  });

  const rival = await openClub(api);
  await ok(consumer.post('/orgs/join', { code: rival.organisation.code }));
  await ok(rival.book(consumer, monday('16:00')));
  await ok(manager.delete(`/bookings/${started.id}`));
  expect(await ok(manager.get(`/orgs/members/${consumer.id}`))).toMatchObject({
    displayName: started.consumer.displayName,
    status: 'left',
    email: null,
    futureBookings: 0,
  });
  expect(await allPages(manager, `/bookings?when=upcoming&consumer=${consumer.id}`)).toEqual([]);
  expect(await allPages(consumer, '/bookings?when=past')).toEqual([]);
  expect(await ok(consumer.get('/notifications'))).toMatchObject({ items: [], unread: 0 });
});

test('a former manager who comes back as a consumer has no inbox, and no key opens an old record', async () => {
  const club = await midMatch();
  const former = await club.addManager();
  const bookForConsumer = () =>
    club.book(former, monday('16:00'), { consumerId: club.consumer.id }, 'for them');
  await ok(bookForConsumer());
  await ok(club.book(club.consumer, monday('17:00')));
  await ok(former.post('/notifications/read', {}));
  await ok(club.book(club.consumer, monday('18:00')));

  await ok(former.post('/orgs/leave'));
  await ok(club.rejoin(former));
  expect(await ok(former.get('/notifications'))).toMatchObject({ items: [], unread: 0 });
  expect(await ok(former.post('/writes/settle', { key: 'for them' }))).toEqual({ landed: true, id: null });
  expect((await bookForConsumer()).status).toBe(404);
  expect(await sql('SELECT FROM inboxes WHERE user_id = $1', [former.id])).toEqual([]);
});

test('a former consumer who comes back as a manager holds no future booking, and can get none', async () => {
  const { manager, consumer, started, book, rejoin, day } = await midMatch();
  await ok(consumer.post('/orgs/leave'));
  await ok(rejoin(consumer, 'manager'));
  await ok(manager.post(`/orgs/managers/${consumer.id}/confirm`));
  expect(await ok(manager.get(`/orgs/members/${consumer.id}`))).toMatchObject({
    role: 'manager',
    futureBookings: 0,
  });
  expect((await book(manager, monday('16:00'), { consumerId: consumer.id })).status).toBe(404);
  expect((await day())[0]).toEqual(started);
});

test('the last manager cannot leave, and nobody removes the creator or themselves', async () => {
  const { manager: creator, addManager, addWaitingManager, rejoin } = await midMatch();
  await addWaitingManager();
  expect(outcome(await creator.post('/orgs/leave'))).toBe('422 last_manager');
  const other = await addManager();
  expect(outcome(await other.delete(`/orgs/members/${creator.id}`))).toBe('422 creator');
  expect(outcome(await other.delete(`/orgs/members/${other.id}`))).toBe('422 own_account');

  await ok(creator.post('/orgs/leave'));
  expect(await allPages(other, `/bookings?when=past&consumer=${creator.id}`)).toEqual([]);
  expect(outcome(await other.post('/orgs/leave'))).toBe('422 last_manager');
  await ok(rejoin(creator));
  expect(outcome(await other.delete(`/orgs/members/${creator.id}`))).toBe('204');
});

test('the live connections of whoever is gone hear of it, and then nothing more of the organisation', async () => {
  const club = await midMatch();
  const [former, booker] = [await club.addManager(), await club.addConsumer()];
  const [staying, ...gone] = await Promise.all(
    [club.manager, club.consumer, former].map((user) => listen(user)),
  );
  for (const live of [staying, ...gone]) await live.watch(club.court.id);
  await ok(former.post('/orgs/leave'));
  await ok(club.manager.delete(`/orgs/members/${club.consumer.id}`));
  await expect.poll(staying.topics).toEqual(expect.arrayContaining(['members', 'slots']));
  for (const live of gone) await expect.poll(live.topics).toContain('me');
  await gone[0].watch(club.court.id);

  for (const live of [staying, ...gone]) live.stale.length = 0;
  await ok(club.book(booker, monday('16:00')));
  await club.addCourt('Court 2');
  await expect.poll(staying.topics).toEqual(expect.arrayContaining(['slots', 'catalogue']));
  // The answer to a watch follows whatever was sent before it.
  for (const live of gone) await live.watch(null);
  expect(gone.map(({ stale }) => stale)).toEqual([[], []]);
});

test('the database refuses a booking for someone who never belonged to its organisation', async () => {
  const [{ started }, rival] = [await midMatch(), await openClub(api)];
  const stranger = await rival.addConsumer();
  await expect(
    sql('UPDATE bookings SET consumer_id = $2 WHERE id = $1', [started.id, stranger.id]),
  ).rejects.toThrow('violates foreign key constraint');
});

test('deleting an account reaches the organisations that it has left', async () => {
  const { manager, consumer, book, day } = await midMatch();
  const phoned = await ok(book(manager, monday('16:00'), { consumerId: consumer.id }, 'phoned in'));
  await ok(manager.request('DELETE', `/bookings/${phoned.id}`, { reason: 'Their mother is ill' }));
  await ok(manager.delete(`/orgs/members/${consumer.id}`));
  await ok(consumer.post('/orgs/join', { code: (await openClub(api)).organisation.code }));

  await ok(consumer.delete('/me'));
  expect(await day()).toMatchObject(Array(3).fill({ consumer: null, note: null }));
  const stored = await dump();
  expect([consumer.id, 'Their mother'].filter((trace) => stored.includes(trace))).toEqual([]);
});

test('deleting an organisation leaves those who had left it where they are now', async () => {
  const { manager, consumer, organisation, started } = await midMatch();
  await ok(consumer.post('/orgs/leave'));
  await ok(consumer.post('/orgs/join', { code: (await openClub(api)).organisation.code }));
  await ok(manager.delete('/me?deleteOrganisation=true'));
  expect(await ok(consumer.get('/me'))).toMatchObject({ role: 'consumer', notice: null });
  const stored = await dump();
  expect([organisation.id, started.id].filter((id) => stored.includes(id))).toEqual([]);
});

test('an organisation has at most 100 managers, and as many who wait', async () => {
  const { manager, organisation, addWaitingManager } = await openClub(api);
  const newcomer = await addWaitingManager();
  await sql(
    `INSERT INTO profiles (email, password_hash, display_name, org_id, role, waiting_org_id)
     SELECT gen_random_uuid() || '@example.com', '', 'Someone', org, role, waiting
       FROM generate_series(1, 99), (VALUES ($1::uuid, 'manager'::member_role, NULL::uuid), (NULL, NULL, $1)) kinds (org, role, waiting)`,
    [organisation.id],
  );
  const late = await signUp(api);
  expect(outcome(await late.post('/orgs/join', { code: organisation.code, role: 'manager' }))).toBe(
    '422 limit_reached',
  );
  expect(outcome(await manager.post(`/orgs/managers/${newcomer.id}/confirm`))).toBe('422 limit_reached');
  expect((await ok(newcomer.get('/me'))).waitingFor).not.toBeNull();
});

import { expect, test } from 'vitest';
import { allPages, ok, outcome } from './support/api-client';
import { MONDAY, monday } from './support/clock';
import { openClub, PASSWORD, signUp } from './support/club';
import { listen } from './support/live-client';
import { testServer } from './support/test-server';

const { api, clock, dump, mailTo } = await testServer({ RATE_LIMIT: 'on' });

/** A consumer with one booking that has started and one still to come. */
async function midMatch(email?: string, note?: string) {
  const club = await openClub(api);
  const consumer = await club.addConsumer(email);
  const started = await ok(club.book(consumer, monday('10:00'), { note }, `first ${note}`));
  const future = await ok(club.book(consumer, monday('14:00'), { note }));
  clock.now = Date.parse(monday('10:30'));
  return {
    ...club,
    consumer,
    started,
    future,
    day: () => allPages(club.manager, `/bookings?date=${MONDAY}`),
  };
}

test('deleting a resource cancels its future bookings, tells their consumers and keeps its history', async () => {
  const { manager, consumer, court, started, future, day } = await midMatch();
  expect((await ok(manager.get(`/resources/${court.id}`))).futureBookings).toBe(1);
  await ok(manager.delete(`/resources/${court.id}`));
  expect(await day()).toEqual([
    started,
    { ...future, cancellation: expect.objectContaining({ by: 'manager' }), status: 'cancelled', version: 2 },
  ]);
  expect(await allPages(consumer, '/notifications')).toMatchObject([
    { kind: 'cancelled', bookingId: future.id },
  ]);
  expect([await allPages(manager, '/resources'), await allPages(manager, '/rules')]).toEqual([[], []]);
});

test('a capability goes only when no future booking uses it, and takes its emptied rules along', async () => {
  const { manager, match, court, started, future, ruleFor, addCapability } = await midMatch();
  const lesson = await addCapability({ name: 'Lesson' });
  const shared = await ok(manager.post('/rules', ruleFor(court, { capabilityIds: [match.id, lesson.id] })));
  expect((await manager.delete(`/capabilities/${match.id}`)).body).toEqual({
    code: 'capability_in_use',
    count: 1,
    message: 'Match cannot be deleted: 1 future booking uses it. Cancel or reschedule that booking first.',
  });
  await ok(manager.delete(`/bookings/${future.id}`));
  await ok(manager.delete(`/capabilities/${match.id}`));
  expect(await allPages(manager, '/rules')).toEqual([{ ...shared, capabilityIds: [lesson.id], version: 2 }]);
  expect(await allPages(manager, '/capabilities')).toEqual([lesson]);
  expect(await ok(manager.get(`/bookings/${started.id}`))).toEqual(started);
});

test('a deleted consumer leaves no email, name, note or id in any table or mail file', async () => {
  const email = 'leaving.member@example.com';
  const { manager, consumer, started, future, day } = await midMatch(email, 'my sore knee');
  await ok(consumer.patch('/me', { displayName: 'Unmistakable Name' }));
  await ok(consumer.post('/devices', { token: 'their-device', platform: 'ios' }));
  await ok(api.post('/auth/forgot', { email }));
  const traces = ['leaving.member', 'Unmistakable', 'sore knee', 'their-device', consumer.id];
  const found = async () => {
    const stored = await dump();
    return traces.filter((trace) => stored.includes(trace));
  };
  expect([await found(), (await mailTo(email)).length]).toEqual([traces, 2]);
  const live = await listen(consumer);

  await ok(consumer.delete('/me'));
  expect([await found(), await mailTo(email)]).toEqual([[], []]);
  await expect.poll(() => live.socket.connected).toBe(false);
  expect(await day()).toMatchObject([
    { id: started.id, status: 'active', consumer: null, note: null },
    { id: future.id, status: 'cancelled', consumer: null, note: null },
  ]);
  expect((await allPages(manager, '/notifications'))[0]).toMatchObject({
    kind: 'cancelled',
    actorName: 'Deleted user',
  });
  expect(outcome(await manager.delete(`/bookings/${started.id}`))).toBe('200');
  expect(outcome(await api.post('/auth/login', { email, password: PASSWORD }))).toBe('401 wrong_credentials');
  expect((await signUp(api, email)).id).not.toBe(consumer.id);
});

test('a manager who is not the last leaves the organisation standing, whatever they confirm', async () => {
  const { manager, consumer, future, addManager } = await midMatch();
  const other = await addManager();
  await ok(manager.delete(`/bookings/${future.id}`));
  await ok(manager.delete('/me?deleteOrganisation=true'));
  expect(await dump()).not.toContain(manager.id);
  expect(await allPages(other, `/bookings?date=${MONDAY}`)).toHaveLength(2);
  expect(await allPages(consumer, '/notifications')).toMatchObject([{ actorName: 'Deleted user' }]);
});

test('the last manager must confirm, and the members return to Role choice with the reason', async () => {
  const { manager, consumer, organisation, court, future, addWaitingManager } = await midMatch();
  const waiting = await addWaitingManager();
  const lives = [await listen(consumer), await listen(waiting)];
  expect(outcome(await manager.delete('/me'))).toBe('422 last_manager');
  await ok(manager.delete('/me?deleteOrganisation=true'));

  const stored = await dump();
  expect([organisation.id, court.id, future.id, manager.id].filter((id) => stored.includes(id))).toEqual([]);
  for (const live of lives) await expect.poll(live.topics).toContain('me');
  for (const user of [consumer, waiting]) {
    const notice = 'Court Club was deleted by its last manager, and its bookings with it.';
    expect(await ok(user.get('/me'))).toMatchObject({ role: null, waitingFor: null, notice });
  }
  expect(outcome(await consumer.post('/orgs/join', { code: (await openClub(api)).organisation.code }))).toBe(
    '200',
  );
});

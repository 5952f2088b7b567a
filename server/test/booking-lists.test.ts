import { expect, test } from 'vitest';
import { allPages, ok, outcome, type Api } from './support/api-client';
import { hour, MONDAY } from './support/clock';
import { openClub } from './support/club';
import { testServer } from './support/test-server';

const { api, clock } = await testServer();

/** The listed bookings, as hours from Monday 00:00. */
const listed = async (user: Api, query: string) =>
  (await allPages(user, `/bookings?${query}&limit=1`)).map(
    ({ startsAt }) => (Date.parse(startsAt) - Date.parse(MONDAY)) / 3_600_000,
  );

test('a manager lists by dates, resource, capability and consumer', async () => {
  const club = await openClub(api);
  const { manager } = club;
  const lesson = await club.addCapability({ name: 'Lesson' });
  const hall = await club.addCourt('Hall', { capabilityIds: [lesson.id] });
  const [ann, ben] = [await club.addConsumer(), await club.addConsumer()];
  for (const at of [1, 25, 49]) await ok(club.book(ann, hour(at)));
  await ok(club.book(ben, hour(26), { resourceId: hall.id, capabilityId: lesson.id }));

  expect(await listed(manager, 'from=2027-02-02&to=2027-02-02')).toEqual([25, 26]);
  expect(await listed(manager, 'from=2027-02-02')).toEqual([25, 26, 49]);
  expect(await listed(manager, `when=upcoming&capability=${lesson.id}`)).toEqual([26]);
  expect(await listed(manager, `from=${MONDAY}&resource=${hall.id}`)).toEqual([26]);
  clock.now = Date.parse(hour(30));
  expect(await listed(manager, `when=past&consumer=${ann.id}`)).toEqual([25, 1]);
  expect(outcome(await manager.get('/bookings?from=2027-02-02&to=2027-02-01'))).toBe('422 invalid');

  const rival = await openClub(api);
  for (const filter of [`consumer=${ann.id}`, `capability=${lesson.id}`, `resource=${hall.id}`])
    expect(outcome(await rival.manager.get(`/bookings?when=upcoming&${filter}`))).toBe('404 not_found');
  expect(outcome(await ben.get(`/bookings?consumer=${ann.id}`))).toBe('404 not_found');
});

test('a cancellation says who and why, and can stay under upcoming until its time is over', async () => {
  const club = await openClub(api);
  const consumer = await club.addConsumer();
  await ok(club.manager.patch('/me', { displayName: 'Maya' }));
  const [byManager, own] = [await ok(club.book(consumer, hour(1))), await ok(club.book(consumer, hour(2)))];
  const cancel = (user: Api, { id }: any, reason: string) =>
    ok(user.request('DELETE', `/bookings/${id}`, { reason }));
  const cancellation = { by: 'manager', name: 'Maya', reason: 'Flooded' };
  expect((await cancel(club.manager, byManager, ' Flooded ')).cancellation).toEqual(cancellation);
  expect((await cancel(club.manager, byManager, 'Another')).cancellation).toEqual(cancellation);
  expect((await cancel(consumer, own, 'Ill')).cancellation).toMatchObject({ by: 'consumer', reason: null });

  expect([await listed(consumer, 'when=upcoming'), await listed(consumer, 'when=past')]).toEqual([
    [],
    [2, 1],
  ]);
  clock.now = Date.parse(hour(2));
  expect([await listed(consumer, 'byTime=true'), await listed(consumer, 'when=past&byTime=true')]).toEqual([
    [2],
    [1],
  ]);
});

test('after a rule edit, the bookings that no rule covers can be listed', async () => {
  const club = await openClub(api);
  const consumer = await club.addConsumer();
  for (const at of [8, 9, 10, 11, 12]) await ok(club.book(consumer, hour(at)));
  const outside = () => listed(club.manager, `outsideHours=true&resource=${club.court.id}`);
  expect(await outside()).toEqual([]);
  await ok(club.manager.patch(`/rules/${club.court.rule.id}`, { dayStart: '08:30', dayEnd: '11:00' }));
  expect(await outside()).toEqual([8, 11, 12]);
  clock.now = Date.parse(hour(11));
  expect(await outside()).toEqual([12]);
});

test('a manager books for a consumer, under their cap, and they own it', async () => {
  const club = await openClub(api);
  const { manager } = club;
  const consumer = await club.addConsumer();
  await ok(consumer.patch('/me', { displayName: 'John' }));
  const forJohn = { consumerId: consumer.id };
  const made = await ok(club.book(manager, hour(0), forJohn, 'key'));
  expect(await allPages(consumer, '/bookings')).toEqual([made]);
  expect(await allPages(consumer, '/notifications')).toMatchObject([{ kind: 'created', bookingId: made.id }]);
  expect(await allPages(manager, '/notifications')).toEqual([]);
  expect(outcome(await club.book(manager, hour(0), forJohn, 'key'))).toBe('200');

  const [other, outsider] = [await club.addConsumer(), await (await openClub(api)).addConsumer()];
  expect(outcome(await club.book(manager, hour(0), { consumerId: other.id }, 'key'))).toBe('422 key_reused');
  expect(outcome(await club.book(manager, hour(1)))).toBe('403 wrong_role');
  for (const [actor, { id }] of [
    [manager, manager],
    [manager, outsider],
    [other, consumer],
  ])
    expect(outcome(await club.book(actor, hour(1), { consumerId: id }))).toBe('404 not_found');

  for (let at = 1; at < 20; at++) await ok(club.book(consumer, hour(at)));
  expect((await club.book(manager, hour(20), forJohn)).body.message).toContain('John already holds 20');
});

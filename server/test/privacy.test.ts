import { expect, test } from 'vitest';
import { ok } from './support/api-client';
import { MONDAY, monday } from './support/clock';
import { openClub, PASSWORD, signUp } from './support/club';
import { listen } from './support/live-client';
import { testServer } from './support/test-server';

const { api } = await testServer();

test('nothing that a consumer receives holds the code or anything of another consumer', async () => {
  const club = await openClub(api, { isPublic: true });
  const { manager, court, match } = club;
  const [other, watcher] = [await club.addConsumer('other.member@example.com'), await signUp(api)];
  const live = await listen(watcher);
  const received: unknown[] = [
    live.everything,
    await watcher.post('/orgs/join', { code: club.organisation.code }),
  ];
  await ok(watcher.post('/devices', { token: 'watcher', platform: 'web' }));
  await live.watch(court.id);

  await ok(other.patch('/me', { displayName: 'Distinctive Name' }));
  const theirs = await ok(club.book(other, monday('10:00'), { note: 'Confidential note' }));
  await ok(other.patch(`/bookings/${theirs.id}`, { startsAt: monday('11:00') }));
  const phoned = await ok(club.book(manager, monday('17:00'), { consumerId: other.id }));
  await ok(manager.request('DELETE', `/bookings/${phoned.id}`, { reason: 'Confidential reason' }));
  const mine = await ok(club.book(watcher, monday('14:00')));
  const { code } = await ok(manager.post('/orgs/code'));
  await ok(manager.patch('/orgs', { name: 'New Name' }));
  await ok(manager.patch(`/bookings/${mine.id}`, { startsAt: monday('15:00') }));

  const query = `capability=${match.id}&date=${MONDAY}&startsAt=${monday('11:00')}`;
  const idFor = (path: string) =>
    ({ resources: court.id, capabilities: match.id, orgs: other.id })[path.split('/')[1]] ?? mine.id;
  for (const [path, { get }] of Object.entries<any>((await ok(api.get('/openapi.json'))).paths)) {
    for (const more of get ? [`resource=${court.id}`, 'resource=any', `consumer=${other.id}`] : [])
      received.push(await watcher.get(`${path.replace('{id}', idFor(path))}?${query}&${more}`));
  }
  received.push(
    await watcher.get('/bookings?when=past'),
    await watcher.get(`/bookings/${theirs.id}`),
    await club.book(watcher, monday('11:00')),
    await watcher.patch(`/bookings/${mine.id}`, { startsAt: monday('11:00') }),
    await club.book(watcher, monday('11:00'), { resourceId: 'any' }),
    await club.book(watcher, monday('18:00'), { consumerId: other.id }),
    await watcher.post('/writes/settle', { key: theirs.id }),
    await watcher.delete(`/orgs/members/${other.id}`),
    await watcher.post('/orgs/join', { code }),
    await api.post('/auth/login', { email: watcher.email, password: PASSWORD }),
  );
  await ok(manager.delete(`/orgs/members/${other.id}`));
  await ok(other.delete('/me'));
  await ok(manager.delete(`/resources/${court.id}`));
  await expect.poll(() => live.pushes).toHaveLength(2);
  await expect.poll(live.topics).toEqual(expect.arrayContaining(['slots', 'bookings', 'catalogue', 'me']));

  const text = JSON.stringify(received);
  const secrets = [
    club.organisation.code,
    code,
    other.id,
    'other.member',
    'Distinctive',
    'Confidential',
    theirs.id,
    phoned.id,
  ];
  expect(secrets.filter((secret) => text.includes(secret))).toEqual([]);
  expect(text).toContain(mine.id);
});

test('a booking is announced to its consumer, the managers and the watchers of its resource, and nobody else', async () => {
  const [club, rival] = [await openClub(api), await openClub(api)];
  const otherCourt = await club.addCourt('Court 2');
  const booker = await club.addConsumer();
  const users = [
    await club.addConsumer(),
    await club.addConsumer(),
    await club.addWaitingManager(),
    rival.manager,
  ];
  const [watching, elsewhere, waiting, outsider, manager, own] = await Promise.all(
    [...users, club.manager, booker].map((user) => listen(user)),
  );
  for (const live of [watching, elsewhere, waiting, outsider]) await live.watch(club.court.id);
  await elsewhere.watch(otherCourt.id);

  const { id } = await ok(club.book(booker, monday('10:00')));
  await expect
    .poll(() => watching.stale)
    .toEqual([{ topic: 'slots', date: '2027-02-01', resourceId: club.court.id }]);
  await expect.poll(manager.topics).toEqual(expect.arrayContaining(['bookings', 'notifications']));
  await expect.poll(own.topics).toEqual(['bookings']);
  // The answer to a watch follows whatever was sent before it.
  await Promise.all([elsewhere.watch(otherCourt.id), waiting.watch(null), outsider.watch(null)]);
  expect([elsewhere.stale, waiting.stale, outsider.stale]).toEqual([[], [], []]);

  await ok(booker.patch(`/bookings/${id}`, { startsAt: monday('10:00'), resourceId: otherCourt.id }));
  await expect.poll(() => [watching.stale.length, elsewhere.stale.length]).toEqual([2, 1]);
});

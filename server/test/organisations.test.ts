import { expect, test } from 'vitest';
import { withFreshCode } from '#server/features/organisations/organisation-code';
import { allPages, ok, outcome } from './support/api-client';
import { openClub, signUp } from './support/club';
import { listen } from './support/live-client';
import { testServer } from './support/test-server';

const { api, sql } = await testServer();

test('creating an organisation gives a code and makes its manager', async () => {
  const user = await signUp(api);
  const organisation = await ok(
    user.post('/orgs', { name: '  Court   Club ', timeZone: 'europe/berlin', isPublic: false }),
  );
  expect(organisation).toMatchObject({
    name: 'Court Club',
    timeZone: 'Europe/Berlin',
    code: expect.stringMatching(/^[A-Z2-9]{8}$/),
  });
  expect(await ok(user.get('/me'))).toMatchObject({ role: 'manager', organisation: { id: organisation.id } });
});

test.each([
  [{ timeZone: 'Asia/Kolkata' }, undefined],
  [{ timeZone: 'Asia/Calcutta' }, undefined],
  [{ name: '🎾'.repeat(60) }, undefined],
  [{ name: "نادي <b>التنس</b> '; --" }, undefined],
  [{ timeZone: 'Mars/Olympus' }, { timeZone: 'Choose a time zone such as Europe/Berlin.' }],
  [{ timeZone: '+01:00' }, { timeZone: 'Choose a time zone such as Europe/Berlin.' }],
  [{ name: '🎾' }, { name: 'The name needs at least 2 characters.' }],
  [{ name: '🎾'.repeat(61) }, { name: 'The name can have at most 60 characters.' }],
  [{ name: '\u200b\u200b ' }, { name: 'Enter a name.' }],
])('%j is kept as it is, or refused with %j', async (typed, fields) => {
  const { body } = await (await signUp(api)).post('/orgs', { name: 'Court Club', timeZone: 'UTC', ...typed });
  expect(body).toMatchObject(fields ? { fields } : typed);
});

test('a code ignores case, spaces, dashes and width', async () => {
  const { code, id } = (await openClub(api)).organisation;
  const fullWidth = code.replace(/./g, (letter: string) =>
    String.fromCharCode(letter.charCodeAt(0) + 0xfee0),
  );
  for (const typed of [code.toLowerCase(), ` ${code.slice(0, 4)} – ${code.slice(4)}\n`, fullWidth]) {
    const me = await ok((await signUp(api)).post('/orgs/join', { code: typed }));
    expect(me).toMatchObject({ role: 'consumer', organisation: { id } });
  }
});

test('a new code ends the old one and keeps the members', async () => {
  const club = await openClub(api);
  const [member, newcomer] = [await club.addConsumer(), await signUp(api)];
  const { code } = await ok(club.manager.post('/orgs/code'));
  const refused = await newcomer.post('/orgs/join', { code: club.organisation.code });
  expect([outcome(refused), refused.body.message]).toEqual([
    '404 unknown_code',
    'No organisation found for this code',
  ]);
  expect(outcome(await newcomer.post('/orgs/join', { code }))).toBe('200');
  expect(await ok(member.get('/orgs'))).toEqual({
    id: club.organisation.id,
    name: 'Court Club',
    timeZone: 'UTC',
    isPublic: false,
  });
});

test('a code that is already in use is drawn again', async () => {
  const [first, second] = [await openClub(api), await openClub(api)];
  const draws = [first.organisation.code, 'FRESH234'];
  const save = (code: string) =>
    sql('UPDATE organisations SET code = $1 WHERE id = $2', [code, second.organisation.id]);
  await withFreshCode(save, () => draws.shift()!);
  expect((await ok(second.manager.get('/orgs'))).code).toBe('FRESH234');
});

test('the public list is searched as people type, and holds only names of public organisations', async () => {
  const club = await openClub(api, { name: 'Café Straße 100%', isPublic: true });
  await openClub(api, { name: 'Open Lab', isPublic: true });
  const user = await signUp(api);
  const search = (q: string) => allPages(user, `/orgs/public?limit=1&q=${encodeURIComponent(q)}`);
  const listed = { id: club.organisation.id, name: 'Café Straße 100%' };
  for (const q of [' CAFE  strasse', 'café', '%']) expect(await search(q)).toEqual([listed]);
  expect(await search('_')).toEqual([]);
  expect((await search('')).map(({ name }) => name)).toEqual([listed.name, 'Open Lab']);

  await ok(club.manager.patch('/orgs', { isPublic: false }));
  expect(await search('cafe')).toEqual([]);
  expect((await user.post('/orgs/join', { orgId: listed.id })).status).toBe(404);
  await ok(club.manager.patch('/orgs', { isPublic: true, name: 'Теннис' }));
  expect(await search('тЕННИС')).toHaveLength(1);
  expect((await user.post('/orgs/join', { orgId: listed.id, role: 'manager' })).status).toBe(422);
  expect((await ok(user.post('/orgs/join', { orgId: listed.id }))).role).toBe('consumer');
});

test("a further manager waits, is confirmed, and then hears the managers' events", async () => {
  const club = await openClub(api);
  const managerLive = await listen(club.manager);
  const newcomer = await club.addWaitingManager();
  const live = await listen(newcomer);
  await expect.poll(managerLive.topics).toContain('organisation');
  expect(await ok(newcomer.get('/me'))).toMatchObject({
    role: null,
    organisation: null,
    waitingFor: { name: 'Court Club' },
  });
  expect(await allPages(club.manager, '/orgs/managers?limit=1')).toEqual(
    expect.arrayContaining([
      expect.objectContaining({ id: club.manager.id, waiting: false }),
      expect.objectContaining({
        id: newcomer.id,
        email: newcomer.email,
        emailVerified: false,
        waiting: true,
      }),
    ]),
  );

  await ok(club.manager.post(`/orgs/managers/${newcomer.id}/confirm`));
  await expect.poll(live.topics).toContain('me');
  expect(await ok(newcomer.get('/me'))).toMatchObject({ role: 'manager', waitingFor: null, notice: null });
  await ok(club.book(await club.addConsumer(), '2027-02-01T10:00:00Z'));
  await expect.poll(live.topics).toContain('bookings');
});

test('a waiting manager can be declined, or withdraw, and choose again', async () => {
  const club = await openClub(api);
  const [declined, withdrawn] = [await club.addWaitingManager(), await club.addWaitingManager()];
  await ok(club.manager.post(`/orgs/managers/${declined.id}/decline`));
  await ok(withdrawn.delete('/orgs/join'));
  expect((await ok(declined.get('/me'))).notice).toBe(
    'Court Club declined your request to join as a manager.',
  );
  for (const user of [declined, withdrawn]) {
    expect((await club.manager.post(`/orgs/managers/${user.id}/confirm`)).status).toBe(404);
    expect(await ok(user.post('/orgs/join', { code: club.organisation.code }))).toMatchObject({
      role: 'consumer',
      notice: null,
    });
  }
});

test('the public list finds letters that have no decomposition, and the punctuation of a phone', async () => {
  const user = await signUp(api);
  for (const [name, q] of [
    ['Łódź Tenis', 'lodz'],
    ['Bjørn’s Æble — Club', "bjorn's aeble - club"],
    ["St John's 5-a-side", 'john’s 5–a'],
    ['Đà Nẵng', 'da nang'],
    ['Işık Spor', 'isik'],
    ['Όμιλος Αθηνών', 'ομιλοσ'],
    ['테니스 클럽', '테니스'],
  ]) {
    await ok((await signUp(api)).post('/orgs', { name, timeZone: 'UTC', isPublic: true }));
    expect(await allPages(user, `/orgs/public?q=${encodeURIComponent(q)}`), q).toMatchObject([{ name }]);
  }
});

test('a manager is told when another public organisation has the same name, and never of a private one', async () => {
  const first = await openClub(api, { name: 'Riverside' });
  const second = await openClub(api, { name: 'RIVERSIDE', isPublic: true });
  expect(second.organisation.hasNamesake).toBe(false);
  expect((await ok(first.manager.patch('/orgs', { isPublic: true }))).hasNamesake).toBe(true);
  expect((await ok(first.manager.patch('/orgs', { name: 'Riverside North' }))).hasNamesake).toBe(false);
});

test('the zone can be corrected until the first booking', async () => {
  const club = await openClub(api);
  const consumer = await club.addConsumer();
  const live = await listen(consumer);
  await club.freeStarts(consumer, '2027-02-02');
  await ok(club.manager.patch('/orgs', { timeZone: 'asia/kolkata' }));
  await expect.poll(live.topics).toEqual(expect.arrayContaining(['me', 'catalogue']));
  expect(outcome(await club.book(consumer, '2027-02-02T10:00:00Z'))).toBe('422 slot_not_offered');
  const booking = await ok(club.book(consumer, '2027-02-02T10:30:00Z'));
  expect(booking.localStart).toBe('16:00');

  await ok(consumer.delete(`/bookings/${booking.id}`));
  expect(outcome(await club.manager.patch('/orgs', { timeZone: 'UTC', name: 'Lost' }))).toBe(
    '422 has_bookings',
  );
  const { timeZone, name } = await ok(club.manager.get('/orgs'));
  expect(name).toBe('Court Club');
  expect(await ok(club.manager.patch('/orgs', { timeZone }))).toMatchObject({ hasBookings: true });
});

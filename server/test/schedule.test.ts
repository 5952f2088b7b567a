import { expect, test } from 'vitest';
import { allPages, ok, outcome, type Api } from './support/api-client';
import { hour, MONDAY, monday } from './support/clock';
import { openClub, type Club } from './support/club';
import { testServer } from './support/test-server';

const { api, clock, databaseUrl } = await testServer();
const second = await testServer({}, { databaseUrl });

const close = (club: Club, fields = {}) =>
  ok(
    club.manager.post('/closures', {
      resourceIds: null,
      validFrom: MONDAY,
      validTo: MONDAY,
      reason: 'League',
      ...fields,
    }),
  );
const day = (club: Club, user: Api, date: string, resource = club.court.id) =>
  ok(user.get(`/slots?resource=${resource}&capability=${club.match.id}&date=${date}`));
const hours = (spans: any[]) => spans.map(({ localStart, localEnd }) => `${localStart}–${localEnd}`);

test('closed, full, over and without hours are told apart, in the day and in the counts', async () => {
  const club = await openClub(api);
  const consumer = await club.addConsumer();
  await ok(
    club.manager.patch(`/rules/${club.court.rule.id}`, {
      weekdays: [1, 3, 4, 5],
      dayStart: '07:00',
      dayEnd: '08:00',
    }),
  );
  await ok(club.book(consumer, '2027-01-28T07:00:00Z'));
  await close(club);
  const expected = ['over', 'full', 'free', 'none', 'none', 'closed'];
  const { items } = await ok(
    consumer.get(`/slots/days?resource=${club.court.id}&capability=${club.match.id}`),
  );
  const week = items.slice(0, 6);
  expect(week.map(({ state }: any) => state)).toEqual(expected);
  expect(
    await Promise.all(week.map(async ({ date }: any) => (await day(club, consumer, date)).state)),
  ).toEqual(expected);
});

test('a closure takes the slots that it touches, leaves the other starts, and gives its reason', async () => {
  const club = await openClub(api);
  const consumer = await club.addConsumer();
  await ok(club.manager.patch(`/rules/${club.court.rule.id}`, { dayStart: '09:00', dayEnd: '14:00' }));
  const other = await club.addCourt('Court 2', { dayStart: '10:00', dayEnd: '12:00' });
  await close(club, { resourceIds: [club.court.id], dayStart: '10:30', dayEnd: '12:00' });

  const named = await day(club, consumer, MONDAY);
  expect(hours(named.items)).toEqual(['09:00–10:00', '12:00–13:00', '13:00–14:00']);
  expect(named.closed).toMatchObject([{ reason: 'League', localStart: '10:30', localEnd: '12:00' }]);
  expect((await club.book(consumer, monday('10:00'))).body).toEqual({
    code: 'slot_not_offered',
    message: 'This time is closed (League). Choose another slot.',
  });
  // Court 2 has those times, so whoever takes any court loses none.
  expect(await day(club, consumer, MONDAY, 'any')).toMatchObject({ items: { length: 5 }, closed: [] });
  expect((await ok(club.book(consumer, monday('10:00'), { resourceId: 'any' }))).resource.id).toBe(other.id);
});

test('a change made through one server holds at once on another that had read the old hours', async () => {
  const club = await openClub(api);
  const consumer = second.api.as((await club.addConsumer()).token);
  const path = `/rules/${club.court.rule.id}`;
  await ok(club.book(consumer, monday('09:00')));
  await ok(club.manager.patch(path, { dayEnd: '12:00' }));
  expect(outcome(await club.book(consumer, monday('15:00')))).toBe('422 slot_not_offered');
  await ok(club.manager.patch(path, { dayEnd: '16:00' }));
  expect(outcome(await club.book(consumer, monday('15:00')))).toBe('201');
  await ok(club.manager.patch(`/resources/${club.court.id}`, { name: 'Centre' }));
  expect((await ok(club.book(consumer, monday('14:00')))).resource.name).toBe('Centre');
  await close(club, { bookings: 'keep' });
  expect(await club.freeStarts(consumer, MONDAY)).toEqual([]);
});

test('slot reads of different organisations that arrive together each get their own answer', async () => {
  const clubs = await Promise.all(
    ['UTC', 'Asia/Tokyo', 'America/Lima'].map((timeZone) => openClub(api, { timeZone })),
  );
  for (const [index, club] of clubs.entries()) await ok(club.book(await club.addConsumer(), hour(6 + index)));
  const taken = async (club: Club, asker = club.manager) => {
    const answer = await asker.get(
      `/slots?resource=${club.court.id}&capability=${club.match.id}&date=${MONDAY}`,
    );
    const starts = answer.body.items?.map(({ localStart }: any) => parseInt(localStart));
    return starts ? [...Array(24).keys()].filter((at) => !starts.includes(at)).join() : outcome(answer);
  };
  const round = () => [...clubs.map((club) => taken(club)), taken(clubs[0], clubs[1].manager)];
  expect(await Promise.all(Array.from({ length: 20 }, round).flat())).toEqual(
    Array(20).fill(['6', '16', '3', '404 not_found']).flat(),
  );
});

test("the manager's day gives each resource's hours, free stretches and closures, by name and in pages", async () => {
  const club = await openClub(api);
  await ok(club.manager.patch(`/rules/${club.court.rule.id}`, { dayStart: '08:00', dayEnd: '12:00' }));
  await ok(club.manager.post('/rules', club.ruleFor(club.court, { dayStart: '12:00', dayEnd: '18:00' })));
  await ok(club.manager.post('/resources', { name: 'Annex' }));
  await ok(club.book(await club.addConsumer(), monday('11:00')));
  await close(club, { resourceIds: [club.court.id], dayStart: '16:00', dayEnd: '20:00' });
  clock.now = Date.parse(monday('08:30'));

  const [annex, court] = await allPages(club.manager, `/schedule?date=${MONDAY}&limit=1`);
  expect(annex).toMatchObject({ resource: { name: 'Annex' }, open: [], free: [], closed: [] });
  expect([court.open, court.free, court.closed].map(hours)).toEqual([
    ['08:00–18:00'],
    ['09:00–11:00', '12:00–16:00'],
    ['16:00–20:00'],
  ]);
});

test('the preview honours closures, and says when they take every slot', async () => {
  const club = await openClub(api);
  const preview = () =>
    ok(
      club.manager.post(
        '/rules/preview',
        club.ruleFor(club.court, { weekdays: [1], dayStart: '09:00', dayEnd: '11:00' }),
      ),
    );
  await close(club, { dayStart: '09:00', dayEnd: '10:00' });
  expect(await preview()).toMatchObject({ items: [{ localStart: '10:00' }], closed: [{ reason: 'League' }] });
  await close(club);
  expect(await preview()).toMatchObject({ items: [], reason: expect.stringContaining('Closures take all') });
});

test('a long preview comes in pages that hold every slot once', async () => {
  const club = await openClub(api);
  const short = () => club.addCapability({ name: 'Short', durationMin: 5, startMinute: null });
  const capabilityIds = [(await short()).id, (await short()).id, (await short()).id];
  const rule = club.ruleFor(club.court, { capabilityIds });
  const pages = [await ok(club.manager.post('/rules/preview', rule))];
  while (pages.at(-1).next)
    pages.push(await ok(club.manager.post(`/rules/preview?cursor=${pages.at(-1).next}`, rule)));
  const slots = pages.flatMap(({ items }) =>
    items.map((slot: any) => `${slot.startsAt} ${slot.capabilityId}`),
  );
  // Of today's 288, the 103 up to 08:30 have passed.
  expect([pages.length, slots.length, new Set(slots).size]).toEqual([
    3,
    3 * (7 * 288 - 103),
    3 * (7 * 288 - 103),
  ]);
});

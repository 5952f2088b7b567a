import { expect, test } from 'vitest';
import { allPages, ok, outcome, type Api } from './support/api-client';
import { MONDAY, monday } from './support/clock';
import { openClub } from './support/club';
import { testServer } from './support/test-server';

const { api } = await testServer();
const ANY = { resourceId: 'any' };

/** Court 2 and Court 10 open at 09:00 and Court 1 at 10:00, all until 12:00. */
async function threeCourts() {
  const club = await openClub(api);
  await ok(club.manager.patch(`/rules/${club.court.rule.id}`, { dayStart: '10:00', dayEnd: '12:00' }));
  const ten = await club.addCourt('Court 10', { dayStart: '09:00', dayEnd: '12:00' });
  const two = await club.addCourt('court 2', { dayStart: '09:00', dayEnd: '12:00' });
  const [ann, ben] = [await club.addConsumer(), await club.addConsumer()];
  const ask = (user: Api, path: string, query = {}) =>
    ok(user.get(`${path}?${new URLSearchParams({ resource: 'any', capability: club.match.id, ...query })}`));
  const counts = async (query = {}) =>
    (await ask(ann, '/slots', { date: MONDAY, ...query })).items.map(
      (slot: any) => `${slot.localStart} ${slot.free}`,
    );
  return { ...club, ten, two, ann, ben, ask, counts };
}

test('a time is free if one resource has it, and the free ones are given in name order', async () => {
  const { book, ann, ben, ask, counts } = await threeCourts();
  expect(await counts()).toEqual(['09:00 2', '10:00 3', '11:00 3']);
  expect((await ok(book(ann, monday('09:00'), ANY))).resource.name).toBe('court 2');
  expect(await counts()).toEqual(['09:00 1', '10:00 3', '11:00 3']);
  expect((await ok(book(ann, monday('09:00'), { resourceId: 'ANY' }))).resource.name).toBe('Court 10');
  expect(await counts()).toEqual(['10:00 3', '11:00 3']);
  expect((await ask(ann, '/slots/days', { from: MONDAY })).items.slice(0, 2)).toMatchObject([
    { free: 2 },
    { free: 3 },
  ]);

  expect((await book(ben, monday('09:00'), ANY)).body).toEqual({
    code: 'slot_taken',
    message: 'This slot was just taken',
  });
  expect((await book(ann, monday('09:00'), ANY)).body).toMatchObject({ code: 'slot_taken', yours: true });
  expect(outcome(await book(ann, monday('08:00'), ANY))).toBe('422 slot_not_offered');
});

test("a day's count holds a time that only the last of like resources has free", async () => {
  const { book, ann, ask, two, ten } = await threeCourts();
  const count = async () => (await ask(ann, '/slots/days', { from: MONDAY })).items[0].free;
  await ok(book(ann, monday('09:00'), { resourceId: two.id }));
  expect(await count()).toBe(3);
  await ok(book(ann, monday('09:00'), { resourceId: ten.id }));
  expect(await count()).toBe(2);
});

test('a repeated key gives the same resource, and Book can open on the last choice', async () => {
  const { book, ann, court, match } = await threeCourts();
  expect(await ok(ann.get('/bookings/standing'))).toEqual({ futureBookings: 0, lastChoice: null });
  const first = await ok(book(ann, monday('11:00'), ANY, 'key'));
  expect(await ok(book(ann, monday('11:00'), ANY, 'key'))).toEqual(first);
  expect(await ok(ann.get('/bookings/standing'))).toEqual({
    futureBookings: 1,
    lastChoice: { resourceId: 'any', capabilityId: match.id },
  });
  await ok(book(ann, monday('10:00')));
  expect((await ok(ann.get('/bookings/standing'))).lastChoice.resourceId).toBe(court.id);
});

test('a move to any resource takes the first free one, and a repeat does nothing', async () => {
  const { book, ann, ben, ten, counts } = await threeCourts();
  const { id } = await ok(book(ann, monday('10:00'), { resourceId: ten.id }));
  await ok(book(ben, monday('11:00')));
  expect(await counts({ moving: id })).toEqual(['09:00 2', '10:00 3', '11:00 2']);
  const move = () => ok(ann.patch(`/bookings/${id}`, { ...ANY, startsAt: monday('11:00'), version: 1 }));
  expect(await move()).toMatchObject({ resource: { name: 'court 2' }, version: 2 });
  expect(await move()).toMatchObject({ resource: { name: 'court 2' }, version: 2 });
});

test('the check names the free resources, or the true reason, and books nothing', async () => {
  const { book, ann, ben, ask, court, manager, match } = await threeCourts();
  const check = (time: string, query = {}) => ask(ann, '/slots/check', { startsAt: monday(time), ...query });
  await ok(book(ben, monday('10:00')));
  expect(await check('10:00')).toMatchObject({
    resources: [{ name: 'court 2' }, { name: 'Court 10' }],
    refusal: null,
  });
  expect(await check('10:00', { resource: court.id })).toMatchObject({
    resources: [],
    refusal: { code: 'slot_taken' },
  });
  expect((await check('09:00', { resource: court.id })).refusal.message).toContain('not offered');
  await ok(manager.patch(`/capabilities/${match.id}`, { durationMin: 120 }));
  expect((await check('09:00', { endsAt: monday('10:00') })).refusal.message).toContain(
    'Match now lasts 120 minutes',
  );
  expect(await allPages(ann, '/bookings')).toEqual([]);
});

test('a booking or move whose end is no longer the one shown is refused', async () => {
  const { book, ann, manager, match } = await threeCourts();
  const { id } = await ok(book(ann, monday('11:00'), { endsAt: monday('12:00') }));
  await ok(manager.patch(`/capabilities/${match.id}`, { durationMin: 120 }));
  const shown = { startsAt: monday('10:00'), endsAt: monday('11:00') };
  expect(outcome(await book(ann, shown.startsAt, shown))).toBe('422 slot_not_offered');
  expect(outcome(await ann.patch(`/bookings/${id}`, shown))).toBe('422 slot_not_offered');
});

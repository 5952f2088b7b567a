import { describe, expect, test, vi } from 'vitest';
import { allPages, ok, outcome } from './support/api-client';
import { MONDAY, monday, START } from './support/clock';
import { openClub, type Club } from './support/club';
import { listen } from './support/live-client';
import { testServer } from './support/test-server';

const { api, clock, dump, sql } = await testServer();

const repair = (club: Club, fields = {}) => ({
  resourceIds: [club.court.id],
  validFrom: MONDAY,
  validTo: MONDAY,
  reason: 'Net repair',
  ...fields,
});
const close = (club: Club, fields = {}, key?: string) =>
  club.manager.post('/closures', repair(club, fields), key ? { 'idempotency-key': key } : {});
const statusOf = async ({ manager }: Club, { id }: { id: string }) =>
  (await ok(manager.get(`/bookings/${id}`))).status;

async function clubWithBookings(...starts: string[]) {
  const club = await openClub(api);
  const alex = await club.addConsumer();
  const bookings = [];
  for (const start of starts) bookings.push(await ok(club.book(alex, start)));
  return { club, alex, bookings };
}

describe('a closure', () => {
  test('takes the slots that it overlaps, tells members why, and gives them back when deleted', async () => {
    const club = await openClub(api);
    const alex = await club.addConsumer();
    const { stale } = await listen(alex);
    const closure = await ok(
      close(club, { validTo: null, weekdays: [1], dayStart: '01:30', dayEnd: '23:00' }),
    );
    expect(await ok(club.manager.get(`/closures/${closure.id}`))).toEqual(closure);

    expect(await club.freeStarts(alex, '2027-02-08')).toEqual(['00:00', '23:00']);
    expect(await club.freeStarts(alex, '2027-02-09')).toHaveLength(24);
    expect((await club.book(alex, monday('10:00'))).body).toMatchObject({
      code: 'slot_not_offered',
      message: expect.stringContaining('Net repair'),
    });
    await vi.waitFor(() => expect(stale).toContainEqual({ topic: 'catalogue', about: 'closures' }));

    expect(outcome(await club.manager.delete(`/closures/${closure.id}`))).toBe('204');
    expect(await club.freeStarts(alex, MONDAY)).toHaveLength(24);
    expect(outcome(await club.manager.delete(`/closures/${closure.id}`))).toBe('404 not_found');
  });

  test('of all resources covers one that is added later', async () => {
    const club = await openClub(api);
    await ok(close(club, { resourceIds: null }));
    const later = await club.addCourt('Court 2');
    expect(await club.freeStarts(club.manager, MONDAY, { resource: later.id })).toEqual([]);
  });

  test('loses a deleted resource, and goes with its last one', async () => {
    const club = await openClub(api);
    const [second, third] = [await club.addCourt('Court 2'), await club.addCourt('Court 3')];
    const { id } = await ok(close(club, { resourceIds: [second.id, third.id] }));
    await ok(club.manager.delete(`/resources/${second.id}`));
    expect((await ok(club.manager.patch(`/closures/${id}`, { reason: 'Paint' }))).resourceIds).toEqual([
      third.id,
    ]);

    await ok(club.manager.delete(`/resources/${third.id}`));
    expect(await allPages(club.manager, '/closures')).toEqual([]);
    expect(outcome(await club.manager.get(`/closures/${id}`))).toBe('404 not_found');
    expect(await club.freeStarts(club.manager, MONDAY)).toHaveLength(24);
  });

  test('is refused, with the field named, when it is incomplete or covers no time', async () => {
    const [club, other] = [await openClub(api), await openClub(api)];
    const { id } = await ok(close(club));
    const before = await dump();
    for (const [field, value] of Object.entries({
      resourceIds: [],
      reason: ' \u200b ',
      validTo: '2027-01-31',
      weekdays: [2],
      dayEnd: '00:00',
    })) {
      const edit = { [field]: value };
      for (const { body } of [await close(club, edit), await club.manager.patch(`/closures/${id}`, edit)])
        expect(Object.keys(body.fields)).toEqual([field]);
    }
    expect(outcome(await close(club, { resourceIds: undefined }))).toBe('422 invalid');
    expect(outcome(await close(club, { resourceIds: [club.court.id, other.court.id] }))).toBe(
      '404 not_found',
    );
    expect(await dump()).toBe(before);
  });

  test('refuses an edit of an outdated version, and changes only the fields that are sent', async () => {
    const club = await openClub(api);
    const closure = await ok(close(club, { dayStart: '10:00', dayEnd: '12:00' }));
    const edit = (fields: object) => club.manager.patch(`/closures/${closure.id}`, { version: 1, ...fields });
    expect(await ok(edit({ validTo: null }))).toEqual({ ...closure, validTo: null, version: 2 });
    expect(outcome(await edit({ reason: 'Late' }))).toBe('422 changed_meanwhile');
  });

  test('is listed by resource and by whether it has ended, which frees its place under the limit', async () => {
    const club = await openClub(api);
    const second = await club.addCourt('Court 2');
    const ended = await ok(close(club, { validFrom: '2027-01-26', validTo: '2027-01-26', reason: 'Ended' }));
    await ok(
      close(club, { validFrom: '2027-01-27', validTo: '2027-01-27', reason: 'Today', resourceIds: null }),
    );
    const { id } = await ok(close(club, { resourceIds: [second.id], reason: 'Second' }));
    const reasons = async (filter: string) =>
      (await allPages(club.manager, `/closures?limit=1&${filter}`)).map(({ reason }) => reason);
    expect(await reasons('')).toEqual(['Ended', 'Today', 'Second']);
    expect(await reasons(`ended=false&resource=${club.court.id}`)).toEqual(['Today']);

    await sql(
      `INSERT INTO closures (org_id, reason, valid_from) SELECT $1, 'Filler', '2028-01-01' FROM generate_series(1, 498)`,
      [club.organisation.id],
    );
    expect((await close(club)).body).toMatchObject({
      code: 'limit_reached',
      message: expect.stringContaining('500'),
    });
    expect(outcome(await club.manager.patch(`/closures/${ended.id}`, { validTo: null }))).toBe(
      '422 limit_reached',
    );
    expect(outcome(await club.manager.patch(`/closures/${id}`, { validTo: null }))).toBe('200');
    clock.now = START + 86_400_000;
    expect(await reasons('ended=true')).toEqual(['Today', 'Ended']);
    expect(outcome(await close(club))).toBe('201');
  });
});

describe('the bookings inside a closure', () => {
  test('need a choice; cancelling takes only future ones that overlap, and tells their members why', async () => {
    const starts = ['09:00', '10:00', '11:00', '12:00', '13:00'].map(monday);
    const { club, alex, bookings } = await clubWithBookings(...starts);
    const second = await club.addCourt('Court 2');
    bookings.push(await ok(club.book(alex, monday('11:00'), { resourceId: second.id })));
    clock.now = Date.parse(monday('10:00'));
    const hours = { dayStart: '10:00', dayEnd: '12:30' };

    const preview = await ok(club.manager.post('/closures/preview', repair(club, hours)));
    expect(preview).toMatchObject({ items: [bookings[2], bookings[3]], count: 2, kept: 0, next: null });
    const before = await dump();
    expect((await close(club, hours)).body).toMatchObject({ code: 'closure_has_bookings', count: 2 });
    expect(await dump()).toBe(before);

    const closure = await ok(close(club, { ...hours, bookings: 'cancel', shown: preview.digest }));
    expect(closure.cancelled).toBe(2);
    await ok(club.manager.delete(`/closures/${closure.id}`));
    expect((await Promise.all(bookings.map((booking) => statusOf(club, booking)))).join(' ')).toBe(
      'active active cancelled cancelled active active',
    );
    expect((await ok(alex.get(`/bookings/${bookings[2].id}`))).cancellation).toMatchObject({
      by: 'manager',
      reason: 'Net repair',
    });
    expect((await allPages(alex, '/notifications')).map(({ kind }) => kind)).toEqual([
      'cancelled',
      'cancelled',
    ]);
  });

  test("are found on the club's wall clock, across a clock change and up to the last bookable day", async () => {
    const club = await openClub(api, { timeZone: 'America/New_York' });
    const alex = await club.addConsumer();
    for (const start of ['03-13T23', '03-14T22', '03-14T23', '04-27T22'])
      await ok(club.book(alex, `2027-${start}:00:00Z`));
    const evenings = repair(club, { validTo: null, dayStart: '18:00', dayEnd: '19:00' });
    const first = await ok(club.manager.post('/closures/preview?limit=2', evenings));
    const second = await ok(club.manager.post(`/closures/preview?limit=2&cursor=${first.next}`, evenings));
    expect(
      [...first.items, ...second.items].map(({ localDate, localStart }) => `${localDate} ${localStart}`),
    ).toEqual(['2027-03-13 18:00', '2027-03-14 18:00', '2027-04-27 18:00']);
  });

  test('are left alone if one arrived after the manager saw the list', async () => {
    const { club, alex, bookings } = await clubWithBookings(monday('10:00'));
    const { digest } = await ok(club.manager.post('/closures/preview', repair(club)));
    await ok(alex.delete(`/bookings/${bookings[0].id}`));
    await ok(club.book(alex, monday('11:00')));

    const before = await dump();
    for (const choice of ['cancel', 'keep']) {
      const { body } = await close(club, { bookings: choice, shown: digest });
      expect(body).toMatchObject({ code: 'closure_has_bookings', count: 1 });
    }
    expect(await dump()).toBe(before);
  });

  test('once kept, need no new choice until an edit covers another, and can still be cancelled', async () => {
    const { club, bookings } = await clubWithBookings(monday('10:00'), monday('15:00'));
    const { id, cancelled } = await ok(close(club, { dayEnd: '12:00', bookings: 'keep' }));
    const edit = (fields: object) => club.manager.patch(`/closures/${id}`, fields);
    expect(cancelled).toBe(0);
    expect(outcome(await edit({ reason: 'Flooded', dayEnd: '14:00' }))).toBe('200');
    expect(await statusOf(club, bookings[0])).toBe('active');

    const preview = await ok(club.manager.post(`/closures/preview?editing=${id}`, repair(club)));
    expect(preview).toMatchObject({ count: 2, kept: 1 });
    expect((await edit({ dayEnd: null })).body).toMatchObject({ code: 'closure_has_bookings', count: 2 });
    expect((await ok(edit({ bookings: 'cancel' }))).cancelled).toBe(1);
    expect([await statusOf(club, bookings[0]), await statusOf(club, bookings[1])]).toEqual([
      'cancelled',
      'active',
    ]);
  });

  test('are cancelled once when the request is repeated, and both replies give the count', async () => {
    const { club, alex } = await clubWithBookings(monday('10:00'));
    const replies = await Promise.all([1, 2].map(() => close(club, { bookings: 'cancel' }, 'one-key')));
    expect(replies.map(outcome).sort()).toEqual(['200', '201']);
    const closures = await allPages(club.manager, '/closures');
    expect(closures).toMatchObject([{ cancelled: 1 }]);
    expect(replies.map(({ body }) => body)).toEqual([closures[0], closures[0]]);
    expect(await allPages(alex, '/notifications')).toHaveLength(1);
  });
});

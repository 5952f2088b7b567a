import { beforeEach, describe, expect, test } from 'vitest';
import { ok, outcome, type Api } from './api-client';
import { hour, MONDAY, monday, START, type Clock } from './clock';
import { openClub, type Club, type User } from './club';

/** How booking behaves through the routes alone. It runs against the real server and against the fake. */
export function bookingContract(api: Api, clock: Clock) {
  let club: Club, one: User, two: User;
  const held = (time = '10:00', fields = {}) => ok(club.book(one, monday(time), fields));
  const noticesOf = async (user: Api) => (await ok(user.get('/notifications'))).items;
  const idsOf = async (user: Api, query: string) =>
    (await ok(user.get(`/bookings?${query}`))).items.map((b: any) => b.id);

  beforeEach(async () => {
    clock.now = START;
    club = await openClub(api);
    [one, two] = await Promise.all([club.addConsumer(), club.addConsumer()]);
  });

  describe('booking', () => {
    test('gives the whole booking and takes the slot from everyone', async () => {
      const answer = await club.book(one, '2027-02-01T11:00:00+01:00', { note: '  Doubles ' });
      expect(answer.status).toBe(201);
      expect(answer.body).toEqual({
        id: expect.any(String),
        cancellation: null,
        startsAt: monday('10:00'),
        endsAt: monday('11:00'),
        localDate: MONDAY,
        localStart: '10:00',
        localEnd: '11:00',
        status: 'active',
        note: 'Doubles',
        version: 1,
        resource: { id: club.court.id, name: 'Court 1' },
        capability: { id: club.match.id, name: 'Match' },
        consumer: { id: one.id, displayName: one.email.split('@')[0] },
      });
      expect(await ok(one.get(`/bookings/${answer.body.id}`))).toEqual(answer.body);
      expect(await club.freeStarts(two, MONDAY)).toHaveLength(23);
      expect(await club.freeStarts(two, MONDAY)).not.toContain('10:00');
    });

    test('answers 409 to an overlap across capabilities, and lets bookings touch', async () => {
      const lesson = await club.addCapability({ name: 'Lesson', durationMin: 30, startMinute: null });
      await ok(club.manager.post('/rules', club.ruleFor(club.court, { capabilityIds: [lesson.id] })));
      await held();
      const taken = await club.book(two, monday('10:30'), { capabilityId: lesson.id });
      expect([taken.status, taken.body]).toEqual([
        409,
        { code: 'slot_taken', message: 'This slot was just taken' },
      ]);
      expect(outcome(await club.book(two, monday('09:30'), { capabilityId: lesson.id }))).toBe('201');
      expect(outcome(await club.book(two, monday('11:00'), { capabilityId: lesson.id }))).toBe('201');
    });

    test("says when the overlap is the caller's own booking", async () => {
      await held();
      expect((await club.book(one, monday('10:00'))).body).toMatchObject({ code: 'slot_taken', yours: true });
    });

    test('keeps resources apart', async () => {
      const other = await club.addCourt('Court 2');
      await held();
      expect(outcome(await club.book(two, monday('10:00'), { resourceId: other.id }))).toBe('201');
    });

    test.each([
      ['off the grid, though it also overlaps', monday('10:30')],
      ['a millisecond off', '2027-02-01T12:00:00.001Z'],
      ['in the past', '2027-01-27T08:00:00Z'],
      ['on the 91st day', '2027-04-28T00:00:00Z'],
    ])('refuses a start %s', async (_, startsAt) => {
      await held();
      expect(outcome(await club.book(two, startsAt))).toBe('422 slot_not_offered');
    });

    test('takes the last hour of the 90th day, which ends at 24:00', async () => {
      expect(await ok(club.book(one, '2027-04-27T23:00:00Z'))).toMatchObject({
        localDate: '2027-04-27',
        localEnd: '24:00',
      });
      expect(await club.freeStarts(one, '2027-04-28')).toEqual([]);
    });

    test('caps a consumer at 20 future bookings, before looking at overlap', async () => {
      const bookings = [];
      for (let index = 0; index < 20; index++) bookings.push(await ok(club.book(one, hour(index))));
      expect(outcome(await club.book(one, hour(3)))).toBe('422 booking_limit');
      expect(outcome(await one.patch(`/bookings/${bookings[5].id}`, { startsAt: hour(30) }))).toBe('200');
      clock.now = Date.parse(hour(0));
      expect(outcome(await club.book(one, hour(31)))).toBe('201');
      await ok(one.delete(`/bookings/${bookings[1].id}`));
      expect(outcome(await club.book(one, hour(32)))).toBe('201');
      expect(outcome(await club.book(one, hour(33)))).toBe('422 booking_limit');
    });

    test('answers a repeated key with the same booking, and notifies once', async () => {
      const first = await club.book(one, monday('10:00'), {}, 'key');
      const again = await club.book(one, '2027-02-01T10:00:00Z', {}, 'key');
      expect([first.status, again.status, again.body]).toEqual([201, 200, first.body]);
      expect(outcome(await club.book(one, monday('11:00'), {}, 'key'))).toBe('422 key_reused');
      expect(await noticesOf(club.manager)).toHaveLength(1);
      expect(outcome(await club.book(two, monday('12:00'), {}, 'key'))).toBe('201');
    });

    test('answers a repeated key with the booking as it is now', async () => {
      const { id } = await ok(club.book(one, monday('10:00'), {}, 'key'));
      await ok(club.manager.patch(`/bookings/${id}`, { startsAt: monday('12:00') }));
      await ok(club.manager.delete(`/bookings/${id}`));
      const again = await ok(club.book(one, monday('10:00'), {}, 'key'));
      expect(again).toMatchObject({ id, localStart: '12:00', status: 'cancelled' });
    });

    test('is for consumers only', async () => {
      expect((await club.book(club.manager, monday('10:00'))).status).toBe(403);
    });
  });

  describe('rescheduling', () => {
    test('changes the same booking, frees the old slot and tells the managers both times', async () => {
      const other = await club.addCourt('Court 2');
      const { id } = await held('10:00', { note: 'Doubles' });
      const moved = await ok(
        one.patch(`/bookings/${id}`, { startsAt: monday('14:00'), resourceId: other.id, version: 1 }),
      );
      expect(moved).toMatchObject({
        id,
        localStart: '14:00',
        version: 2,
        note: 'Doubles',
        resource: { name: 'Court 2' },
      });
      expect(await ok(one.get(`/bookings/${id}`))).toEqual(moved);
      expect(await club.freeStarts(two, MONDAY)).toContain('10:00');
      expect((await noticesOf(club.manager))[0]).toMatchObject({
        kind: 'rescheduled',
        body: 'From Court 1, Match, Mon 1 Feb 2027 10:00–11:00 to Court 2, Match, Mon 1 Feb 2027 14:00–15:00',
      });
      expect(await noticesOf(one)).toEqual([]);
    });

    test('never blocks itself', async () => {
      const long = await club.addCapability({ name: 'Tournament', durationMin: 120 });
      await ok(club.manager.post('/rules', club.ruleFor(club.court, { capabilityIds: [long.id] })));
      const { id } = await held();
      expect(await club.freeStarts(one, MONDAY, { capability: long.id })).not.toContain('09:00');
      expect(await club.freeStarts(one, MONDAY, { capability: long.id, moving: id })).toContain('09:00');
      expect(
        outcome(await one.patch(`/bookings/${id}`, { startsAt: monday('09:00'), capabilityId: long.id })),
      ).toBe('200');
    });

    test('keeps the old slot when the move fails', async () => {
      const booking = await held();
      await ok(club.book(two, monday('11:00')));
      expect(outcome(await one.patch(`/bookings/${booking.id}`, { startsAt: monday('11:00') }))).toBe(
        '409 slot_taken',
      );
      expect(outcome(await one.patch(`/bookings/${booking.id}`, { startsAt: monday('12:15') }))).toBe(
        '422 slot_not_offered',
      );
      expect(await ok(one.get(`/bookings/${booking.id}`))).toEqual(booking);
    });

    test("does nothing when it is already there, and a late retry cannot undo a manager's move", async () => {
      const { id } = await held();
      const retry = () => one.patch(`/bookings/${id}`, { startsAt: monday('11:00'), version: 1 });
      const moved = await ok(retry());
      expect(await ok(retry())).toEqual(moved);
      expect(await noticesOf(club.manager)).toHaveLength(2);
      await ok(club.manager.patch(`/bookings/${id}`, { startsAt: monday('15:00') }));
      expect(outcome(await retry())).toBe('422 booking_changed');
      expect(await noticesOf(one)).toMatchObject([
        {
          kind: 'rescheduled',
          bookingId: id,
          body: 'From Court 1, Match, Mon 1 Feb 2027 11:00–12:00 to Mon 1 Feb 2027 15:00–16:00',
        },
      ]);
    });

    test('is refused to everyone once the booking has started or is cancelled', async () => {
      const [started, cancelled] = [await held(), await held('15:00')];
      await ok(one.delete(`/bookings/${cancelled.id}`));
      clock.now = Date.parse(monday('10:00'));
      for (const user of [one, club.manager]) {
        for (const { id } of [started, cancelled]) {
          expect(outcome(await user.patch(`/bookings/${id}`, { startsAt: monday('15:00') }))).toBe(
            '422 booking_locked',
          );
        }
      }
    });
  });

  describe('cancelling', () => {
    test('frees the slot and tells the other party once', async () => {
      const { id } = await held();
      const cancelled = await ok(club.manager.delete(`/bookings/${id}`));
      expect(cancelled.status).toBe('cancelled');
      expect(await ok(one.delete(`/bookings/${id}`))).toEqual(cancelled);
      expect(await noticesOf(one)).toMatchObject([
        { kind: 'cancelled', read: false, body: 'Court 1, Match, Mon 1 Feb 2027 10:00–11:00' },
      ]);
      expect(await noticesOf(club.manager)).toMatchObject([{ kind: 'created' }]);
      expect(outcome(await club.book(two, monday('10:00')))).toBe('201');
    });

    test('locks for the consumer at the start, but not for a manager', async () => {
      const { id } = await held();
      clock.now = Date.parse(monday('10:00'));
      expect(outcome(await one.delete(`/bookings/${id}`))).toBe('422 booking_locked');
      expect(outcome(await club.manager.delete(`/bookings/${id}`))).toBe('200');
    });

    test("does not find another consumer's booking", async () => {
      expect(outcome(await two.delete(`/bookings/${(await held()).id}`))).toBe('404 not_found');
    });
  });

  describe('lists', () => {
    test('a booking is upcoming until it ends, and a cancelled one is past', async () => {
      const [late, early, dropped] = [await held('14:00'), await held('10:00'), await held('16:00')];
      await ok(club.book(two, monday('12:00')));
      await ok(one.delete(`/bookings/${dropped.id}`));
      clock.now = Date.parse(monday('10:59'));
      expect(await idsOf(one, '')).toEqual([early.id, late.id]);
      clock.now = Date.parse(monday('11:00'));
      expect(await idsOf(one, 'when=upcoming')).toEqual([late.id]);
      expect(await idsOf(one, 'when=past')).toEqual([dropped.id, early.id]);
    });

    test("a manager's day holds cancelled bookings too, and filters by resource", async () => {
      const other = await club.addCourt('Court 2');
      const [first, second] = [await held('00:00'), await held('23:00', { resourceId: other.id })];
      await ok(club.book(two, hour(24)));
      await ok(one.delete(`/bookings/${first.id}`));
      expect(await idsOf(club.manager, `date=${MONDAY}`)).toEqual([first.id, second.id]);
      expect(await idsOf(club.manager, `date=${MONDAY}&resource=${other.id}`)).toEqual([second.id]);
      expect(await idsOf(club.manager, '')).toEqual([]);
    });

    test('the day counts agree with the slots, up to the last bookable date', async () => {
      await held();
      const days = `/slots/days?resource=${club.court.id}&capability=${club.match.id}`;
      const { items, lastDate } = await ok(one.get(days));
      expect([items.length, lastDate]).toEqual([30, '2027-04-27']);
      expect([items[0], items[5]]).toEqual([
        { date: '2027-01-27', free: 15, state: 'free' },
        { date: MONDAY, free: 23, state: 'free' },
      ]);
      const last = (await ok(one.get(`${days}&from=2027-04-27`))).items;
      expect(last.slice(0, 2).map(({ free }: any) => free)).toEqual([24, 0]);
    });
  });
}

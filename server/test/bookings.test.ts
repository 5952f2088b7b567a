import { expect, test } from 'vitest';
import { allPages, ok, outcome } from './support/api-client';
import { bookingContract } from './support/booking-contract';
import { hour, MONDAY, monday } from './support/clock';
import { openClub } from './support/club';
import { testServer } from './support/test-server';

const { api, clock, sql } = await testServer();

bookingContract(api, clock);

test("times and days follow the organisation's clock, not the host's", async () => {
  const club = await openClub(api, { timeZone: 'Pacific/Auckland' });
  const booking = await ok(club.book(await club.addConsumer(), '2027-01-31T11:00:00Z'));
  expect(booking).toMatchObject({ localDate: MONDAY, localStart: '00:00', localEnd: '01:00' });
  expect((await ok(club.manager.get(`/bookings?date=${MONDAY}`))).items).toEqual([booking]);
  expect((await ok(club.manager.get('/bookings?date=2027-01-31'))).items).toEqual([]);
});

test('pages hold every booking once, in order, also when starts are equal', async () => {
  const club = await openClub(api);
  const consumer = await club.addConsumer();
  const courts = [club.court, await club.addCourt('Court 2'), await club.addCourt('Court 3')];
  for (const { id } of courts)
    for (const index of [0, 1, 2]) await ok(club.book(consumer, hour(index), { resourceId: id }));
  const whole = await allPages(consumer, '/bookings');
  expect(whole).toHaveLength(9);
  expect(await allPages(consumer, '/bookings?limit=2')).toEqual(whole);
  expect(await allPages(club.manager, `/bookings?date=${MONDAY}&limit=2`)).toEqual(whole);
  clock.now = Date.parse(hour(9));
  expect(await allPages(consumer, '/bookings?when=past&limit=2')).toEqual(whole.reverse());
});

test('editing a duration or deleting a rule moves no booking', async () => {
  const club = await openClub(api);
  const consumer = await club.addConsumer();
  const booking = await ok(club.book(consumer, monday('10:00')));
  await ok(club.manager.patch(`/capabilities/${club.match.id}`, { durationMin: 90 }));
  await ok(club.manager.delete(`/rules/${club.court.rule.id}`));
  expect(await allPages(consumer, '/bookings')).toEqual([booking]);
  expect(outcome(await club.book(consumer, monday('14:00')))).toBe('422 slot_not_offered');
});

test('a repeated key is answered after its resource was deleted', async () => {
  const club = await openClub(api);
  const consumer = await club.addConsumer();
  const { id } = await ok(club.book(consumer, monday('10:00'), {}, 'key'));
  await ok(club.manager.delete(`/resources/${club.court.id}`));
  expect(await ok(club.book(consumer, monday('10:00'), {}, 'key'))).toMatchObject({
    id,
    status: 'cancelled',
  });
});

test('a booking whose notification cannot be written is not made', async () => {
  const club = await openClub(api);
  const consumer = await club.addConsumer();
  await sql(`ALTER TABLE notifications ADD CONSTRAINT refuse CHECK (user_id <> '${club.manager.id}')`);
  expect(outcome(await club.book(consumer, monday('10:00')))).toBe('500 server_fault');
  expect(await allPages(consumer, '/bookings')).toEqual([]);
});

test('the database refuses an overlap, and a mix of organisations, that bypass the server', async () => {
  const [club, other] = [await openClub(api), await openClub(api)];
  const [consumer, outsider] = [await club.addConsumer(), await other.addConsumer()];
  await ok(club.book(consumer, monday('10:00')));
  const insert = (
    time: string,
    { resource = club.court.id, capability = club.match.id, user = consumer.id } = {},
  ) =>
    sql(
      `INSERT INTO bookings (org_id, resource_id, capability_id, consumer_id, starts_at, ends_at)
       VALUES ($1, $2, $3, $4, $5, $5::timestamptz + interval '1 hour')`,
      [club.organisation.id, resource, capability, user, monday(time)],
    );
  await expect(insert('10:59')).rejects.toMatchObject({ constraint: 'bookings_never_overlap' });
  for (const foreign of [
    { resource: other.court.id },
    { capability: other.match.id },
    { user: outsider.id },
  ]) {
    await expect(insert('11:00', foreign)).rejects.toMatchObject({ code: '23503' });
  }
  await insert('11:00');
});

import { simpleParser } from 'mailparser';
import { expect, test } from 'vitest';
import { ok, outcome } from './support/api-client';
import { MONDAY, monday } from './support/clock';
import { openClub, type Club, type User } from './support/club';
import { testServer } from './support/test-server';

const { api, sql, mailTo } = await testServer();

async function verified(joining: Promise<User>) {
  const user = await joining;
  await sql('UPDATE profiles SET email_verified = true WHERE id = $1', [user.id]);
  return user;
}

/** What the user got after the verification email, once the queue is empty. */
async function newsOf({ email }: User) {
  await expect.poll(() => sql('SELECT FROM mail_queue')).toEqual([]);
  const mails = await Promise.all((await mailTo(email)).map((letter) => simpleParser(letter)));
  return mails.slice(1).map(({ subject, text }) => [subject, ...text!.trim().split('\n\n').slice(0, -2)]);
}

const bookAll = (club: Club, user: User, ...times: string[]) =>
  Promise.all(times.map((time) => ok(club.book(user, monday(time)))));
const at = (hours: string) => `Court 1, Match, Mon 1 Feb 2027 ${hours}`;
const ZONE = 'Times are in UTC time.';

test("a manager's booking, move and cancellation are each mailed once, and a consumer's own are not", async () => {
  const club = await openClub(api, { name: 'Łódź <Tenis>' });
  await verified(Promise.resolve(club.manager));
  const ada = await verified(club.addConsumer());
  const [own] = await bookAll(club, ada, '08:00');
  await ok(ada.delete(`/bookings/${own.id}`));

  const make = () => club.book(club.manager, monday('10:00'), { consumerId: ada.id }, 'one key');
  const { id } = await ok(make());
  expect(outcome(await make())).toBe('200');
  expect(outcome(await club.book(club.manager, monday('10:00'), { consumerId: ada.id }))).toBe(
    '409 slot_taken',
  );
  await ok(club.manager.patch(`/bookings/${id}`, { startsAt: monday('12:00') }));
  for (let time = 0; time < 2; time++)
    await ok(club.manager.request('DELETE', `/bookings/${id}`, { reason: 'Rain' }));

  const told = (deed: string) => [`Łódź <Tenis> ${deed}`, `A manager of Łódź <Tenis> ${deed}.`];
  expect(await newsOf(ada)).toEqual([
    [...told('made a booking for you'), at('10:00–11:00'), ZONE],
    [...told('moved your booking'), `From ${at('10:00–11:00')} to Mon 1 Feb 2027 12:00–13:00`, ZONE],
    [...told('cancelled your booking'), at('12:00–13:00'), 'Reason: Rain', ZONE],
  ]);
  expect(await newsOf(club.manager)).toEqual([]);
});

test('a closure sends one email to each verified consumer who has not turned them off', async () => {
  const club = await openClub(api);
  const [ada, quiet] = [await verified(club.addConsumer()), await verified(club.addConsumer())];
  const unverified = await club.addConsumer();
  expect(await ok(quiet.patch('/me', { actionEmails: false }))).toMatchObject({ actionEmails: false });
  await bookAll(club, ada, '11:00', '09:00');
  await bookAll(club, quiet, '12:00');
  await bookAll(club, unverified, '13:00');
  await ok(
    club.manager.post('/closures', {
      resourceIds: null,
      validFrom: MONDAY,
      reason: 'Flood',
      bookings: 'cancel',
    }),
  );

  expect(await newsOf(ada)).toEqual([
    [
      'Court Club cancelled 2 of your bookings',
      'A manager of Court Club cancelled 2 of your bookings.',
      `${at('09:00–10:00')}\n${at('11:00–12:00')}`,
      'Reason: Flood',
      ZONE,
    ],
  ]);
  expect([await newsOf(quiet), await newsOf(unverified)]).toEqual([[], []]);
});

test("a removal is one email, with or without bookings, and so is the organisation's deletion", async () => {
  const club = await openClub(api);
  const [ada, ben, leaver, last] = await Promise.all([1, 2, 3, 4].map(() => verified(club.addConsumer())));
  await bookAll(club, ada, '09:00');
  await bookAll(club, leaver, '10:00');
  for (const { id } of [ada, ben]) await ok(club.manager.delete(`/orgs/members/${id}`));
  await ok(leaver.post('/orgs/leave'));
  await ok(club.manager.delete('/me?deleteOrganisation=true'));

  const subject = 'You were removed from Court Club';
  expect(await newsOf(ada)).toEqual([
    [subject, 'A manager removed you from Court Club, and cancelled your booking.', at('09:00–10:00'), ZONE],
  ]);
  expect(await newsOf(ben)).toEqual([[subject, 'A manager removed you from Court Club.']]);
  expect(await newsOf(leaver)).toEqual([]);
  expect(await newsOf(last)).toEqual([
    ['Court Club was deleted', expect.stringContaining('bookings of yours')],
  ]);
});

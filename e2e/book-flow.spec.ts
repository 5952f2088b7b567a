import { ok } from '../server/test/support/api-client';
import { MONDAY, upcoming } from './support/club';
import { expect, test } from './support/fixtures';
import { holdNextReply, withoutLiveEvents } from './support/network';
import {
  alert,
  answer,
  bookingCards,
  button,
  day,
  field,
  heading,
  radio,
  slot,
  slots,
  text,
  toast,
} from './support/screen';

const BOOKINGS = /\/bookings$/;

test('three taps book the first free day, and a double tap books once', async ({ open, club }) => {
  const ada = await club.join('Ada');
  const page = await open(ada);
  const posts: string[] = [];
  page.on('request', (request) => request.method() === 'POST' && posts.push(new URL(request.url()).pathname));

  await button(page, 'Book').click();
  await expect(day(page, 'Sat 30 Jan')).toHaveAccessibleName(/nothing free/);
  await slot(page, '10:00').click();
  await button(page, 'Confirm').evaluate((confirm: HTMLElement) => (confirm.click(), confirm.click()));

  await expect(toast(page)).toContainText('Booked Court 1, Mon 1 Feb, 10:00–11:00');
  await expect(bookingCards(page)).toHaveText([/Mon 1 Feb.*10:00–11:00.*Court 1 · Match/]);
  expect(posts).toEqual(['/bookings']);
});

test('an own live event that overtakes the reply is not a conflict', async ({ open, club }) => {
  const page = await open(await club.join('Ada'), '/app/book');
  const reply = await holdNextReply(page, 'POST', BOOKINGS);
  await slot(page, '10:00').click();
  await button(page, 'Confirm').click();

  await expect(slots(page)).toHaveText(['09:00', '11:00']);
  // A further round trip gives a wrong message the time to appear.
  await club.book(await club.join('Ben'), '11:00');
  await expect(slots(page)).toHaveText(['09:00']);
  await expect(page.getByRole('alert')).toHaveCount(0);
  await reply.release();
  await expect(toast(page)).toContainText('Booked Court 1');
});

test('a chosen slot that goes for another reason is not "just taken"', async ({ open, club }) => {
  const ada = await club.join('Ada');
  const page = await open(ada, '/app/book');
  await slot(page, '10:00').click();
  await club.book(ada, '10:00');
  await expect(alert(page, 'You already have a booking at this time')).toBeVisible();

  await slot(page, '11:00').click();
  await ok(club.manager.api.patch(`/rules/${club.court.ruleId}`, { dayEnd: '11:00' }));
  await expect(alert(page, 'This time is not offered')).toBeVisible();
});

test("a fast change of day never shows another day's slots", async ({ open, club }) => {
  await club.book(await club.join('Ben'), '09:00', { startsAt: '2027-02-03T09:00:00+01:00' });
  let tuesday;
  const page = await open(await club.join('Ada'), '/app/book', {
    prepare: async (page) => (tuesday = await holdNextReply(page, 'GET', /\/slots\?.*date=2027-02-16/)),
  });
  await expect(slots(page)).toHaveCount(3);

  await day(page, 'Tue 16 Feb').click();
  await tuesday.answered;
  await expect(slots(page)).toHaveCount(0);
  await day(page, 'Wed 3 Feb').click();
  await expect(slots(page)).toHaveText(['10:00', '11:00']);
  await tuesday.release();
  await expect(slots(page)).toHaveText(['10:00', '11:00']);

  await day(page, 'Sat 6 Feb').click();
  await expect(heading(page, 'No free times this day')).toBeVisible();
});

test('the strip opens on a first free day beyond 30 days, and pages on to day 90', async ({ open, club }) => {
  await ok(club.manager.api.patch(`/rules/${club.court.ruleId}`, { validFrom: '2027-03-10' }));
  const page = await open(await club.join('Ada'), '/app/book');
  await expect(day(page, 'Wed 10 Mar')).toBeChecked();
  await expect(day(page, 'Wed 10 Mar')).toBeInViewport();

  const dates = page.getByRole('radiogroup', { name: 'Date' }).getByRole('radio');
  await button(page, 'Later dates').click();
  await expect(dates).toHaveCount(90);
  await button(page, 'Later dates').click();
  await expect(dates.last()).toHaveAccessibleName(/^Thu 29 Apr/);
  await expect(button(page, 'Later dates')).toBeHidden();
  await expect(text(page, 'Bookings open 90 days ahead')).toBeVisible();
});

test("only a resource's own capabilities are offered, and 288 slots come a part of the day at a time", async ({
  open,
  club,
}) => {
  const scan = await club.addCapability('Scan', 5);
  await club.addResource('Microscope', {
    capabilityIds: [scan.id],
    dayStart: '00:00',
    dayEnd: '24:00',
    validFrom: MONDAY,
  });
  const page = await open(await club.join('Ada'), '/app/book', { timezoneId: 'Asia/Tokyo' });
  await radio(page, 'Microscope').click();

  await expect(text(page, 'Scan · 5 min')).toBeVisible();
  await expect(text(page, 'Match')).toBeHidden();
  await expect(day(page, 'Mon 1 Feb')).toHaveAccessibleName(/288 free/);
  await expect(text(page, 'Times are in Europe/Berlin')).toBeVisible();
  await radio(page, 'Evening').click();
  await expect(slots(page)).toHaveCount(72);
  await slot(page, '23:55').click();
  await button(page, 'Confirm').click();
  await expect(bookingCards(page)).toHaveText([/Mon 1 Feb.*23:55–24:00/]);
});

test('Reschedule shows the held slot, and keeps it until the new one is confirmed', async ({
  open,
  club,
}) => {
  const ada = await club.join('Ada');
  await club.book(ada, '10:00');
  const page = await open(ada);
  await bookingCards(page).click();
  await button(page, 'Reschedule').click();
  await expect(text(page, 'Held now: Court 1, Mon 1 Feb, 10:00–11:00')).toBeVisible();
  await expect(slot(page, '10:00')).toBeDisabled();

  await slot(page, '11:00').click();
  await club.book(await club.join('Ben'), '11:00');
  await expect(alert(page, 'This slot was just taken')).toBeVisible();
  expect(await upcoming(ada)).toMatchObject([{ localStart: '10:00' }]);

  await slot(page, '09:00').click();
  await button(page, 'Confirm').click();
  await expect(toast(page)).toContainText('Moved to Court 1');
  await expect(bookingCards(page)).toHaveText([/09:00–10:00/]);
});

test('a refusal keeps the slot and the note, and the cap is then told before the steps', async ({
  open,
  club,
}) => {
  const ada = await club.join('Ada');
  const hall = await club.addResource('Hall', { dayStart: '00:00', dayEnd: '24:00' });
  const bookHall = (hour: number) =>
    club.book(ada, `${String(hour).padStart(2, '0')}:00`, { resourceId: hall.id });
  for (let hour = 0; hour < 19; hour++) await bookHall(hour);
  const page = await open(ada, '/app/book', { prepare: withoutLiveEvents });
  await radio(page, 'Court 1').click();
  await slot(page, '10:00').click();

  await button(page, 'Note').click();
  await field(page, 'Note (optional)').fill('🎾'.repeat(501));
  await expect(alert(page, 'at most 500 characters')).toBeVisible();
  await field(page, 'Note (optional)').fill('Doubles');
  await bookHall(19);
  await button(page, 'Confirm').click();
  await expect(alert(page, 'You already hold 20 future bookings')).toBeVisible();
  await expect(slot(page, '10:00')).toBeChecked();

  await button(page, 'Back').click();
  await answer(page, 'Keep editing').click();
  await expect(field(page, 'Note (optional)')).toHaveValue('Doubles');
  await button(page, 'Back').click();
  await answer(page, 'Discard').click();
  await expect(bookingCards(page).nth(10)).toBeAttached();
  await expect(button(page, 'Book')).toBeInViewport({ ratio: 1 });
  await button(page, 'Book').click();
  await expect(text(page, '20 future bookings, which is the limit')).toBeInViewport();
});

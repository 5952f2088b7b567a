// Book in a club with many resources, closures and a manager at the desk.
import { ok } from '../server/test/support/api-client';
import { onThursday, THURSDAY, withEightCourts } from './support/eight-courts';
import { foundClub, MONDAY, onMonday, upcoming } from './support/club';
import { expect, test } from './support/fixtures';
import { holdNextReply } from './support/network';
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
import { countTaps } from './support/taps';

test('any of 8 courts on a busy Thursday evening takes 5 taps, and the same again 4', async ({
  open,
  club,
}) => {
  const { courtIds } = await withEightCourts(club);
  const [ada, ben] = [await club.join('Ada'), await club.join('Ben')];
  const take = (court: number, time: string) =>
    club.book(ben, time, { resourceId: courtIds[court - 1], startsAt: onThursday(time) });
  for (const court of [1, 2, 3, 4, 5, 6, 7, 8]) await take(court, '18:00');
  for (const court of [1, 2, 3, 4, 5]) await take(court, '19:00');
  const page = await open(ada);

  let taps = await countTaps(page);
  await button(page, 'Book').click();
  await expect(radio(page, 'Any')).toBeChecked();
  await expect(page.getByRole('radiogroup', { name: 'Capability' }).getByRole('radio')).toHaveText([
    /^Practice/,
    /^Match/,
  ]);
  await radio(page, /^Match/).click();
  await day(page, 'Thu 4 Feb').click();
  await expect(slot(page, '19:00')).toContainText('3 free');
  await expect(slot(page, '18:00')).toBeHidden();
  await take(6, '19:00');
  await expect(slot(page, '19:00')).toContainText('2 free');
  await slot(page, '19:00').click();
  await button(page, 'Confirm').click();
  await expect(toast(page)).toContainText('Booked Court 7, Thu 4 Feb, 19:00–20:00');
  expect(await taps()).toBe(5);
  await expect(bookingCards(page)).toHaveText([/Next booking.*Thu 4 Feb.*19:00–20:00.*Court 7 · Match/]);

  taps = await countTaps(page);
  await button(page, 'Book').click();
  await day(page, 'Thu 11 Feb').click();
  await slot(page, '19:00').click();
  await button(page, 'Confirm').click();
  await expect(toast(page)).toContainText('Booked Court 1, Thu 11 Feb, 19:00–20:00');
  expect(await taps()).toBe(4);

  await test.step('a court can be named before Confirm, and another is offered if it goes', async () => {
    await take(1, '20:00');
    await button(page, 'Book').click();
    await day(page, 'Thu 4 Feb').click();
    await slot(page, '20:00').click();
    await button(page, 'Choose the resource').click();
    const choices = page.getByRole('dialog').getByRole('radio');
    await expect(choices).toHaveCount(8);
    await expect(choices.filter({ hasText: 'Court 1' })).toBeHidden();
    await choices.filter({ hasText: 'Court 5' }).click();
    await expect(text(page, 'Court 5 · Match')).toBeVisible();
    await expect(slot(page, '20:00')).toBeChecked();

    await take(5, '20:00');
    await expect(alert(page, 'This slot was just taken')).toBeVisible();
    const rename = (name: string) => ok(club.manager.api.patch(`/resources/${courtIds[1]}`, { name }));
    await rename('Court 2, the indoor one on the third floor, behind the café');
    await expect(button(page, /^Switch to Court 2, the indoor/)).toBeInViewport({ ratio: 1 });
    await rename('Court 2');
    await button(page, 'Switch to Court 2 at 20:00').click();
    await button(page, 'Confirm').click();
    await expect(toast(page)).toContainText('Booked Court 2, Thu 4 Feb, 20:00–21:00');
  });

  await test.step('Book opens on the court that was named, also on a new start', async () => {
    await page.goto('/app/book');
    await expect(radio(page, 'Court 2')).toBeChecked();
    await expect(radio(page, /^Match/)).toBeChecked();
  });
});

test('any of 20 rooms takes 4 taps, and a long name keeps its number without covering the time', async ({
  open,
  club,
}) => {
  const room = (number: number) =>
    `Meeting room on the third floor of the north wing, facing the garden, number ${number}`;
  await ok(club.manager.api.delete(`/resources/${club.court.id}`));
  const hours = { dayStart: '08:00', dayEnd: '22:00' };
  const rooms = await Promise.all(
    [...Array(20).keys()].map((index) => club.addResource(room(index + 1), hours)),
  );
  const ben = await club.join('Ben');
  for (const { id } of rooms.slice(0, 6))
    await club.book(ben, '10:00', { resourceId: id, startsAt: onThursday('10:00') });
  const page = await open(await club.join('Ada'), '/', { viewport: { width: 375, height: 667 } });

  const taps = await countTaps(page);
  await button(page, 'Book').click();
  await day(page, 'Thu 4 Feb').click();
  await slot(page, '10:00').click();
  await button(page, 'Confirm').click();
  await expect(toast(page)).toContainText(`Booked ${room(7)}, Thu 4 Feb`);
  expect(await taps()).toBe(4);

  await button(page, 'Book').click();
  await button(page, 'Resource: Any').click();
  await field(page, 'Search: Resource').fill('NUMBER 17');
  await radio(page, room(17)).click();
  await day(page, 'Thu 4 Feb').click();
  await slot(page, '13:00').evaluate((time) => time.scrollIntoView({ block: 'end' }));
  await slot(page, '13:00').click();
  await expect(slot(page, '13:00')).toBeInViewport({ ratio: 0.95 });
  const summary = text(page, `${room(17)} · Match`);
  expect(
    await summary.evaluate(
      (line) => line.scrollWidth <= line.clientWidth && line.scrollHeight <= line.clientHeight,
    ),
  ).toBe(true);
});

test('closed, full and over are told apart, and a closure gives its reason', async ({ open, club }) => {
  const close = (validFrom: string, reason: string, hours = {}) =>
    ok(
      club.manager.api.post('/closures', {
        resourceIds: null,
        validFrom,
        validTo: validFrom,
        reason,
        ...hours,
      }),
    );
  const ben = await club.join('Ben');
  for (const time of ['09:00', '10:00', '11:00']) await club.book(ben, time);
  await close('2027-02-02', 'Resurfacing');
  const page = await open(await club.join('Ada'), '/app/book');

  await expect(day(page, 'Wed 3 Feb')).toBeChecked();
  await expect(text(page, 'No times left today')).toBeVisible();
  for (const [date, mark, why] of [
    ['Fri 29 Jan', 'Over', 'Its times have passed'],
    ['Sat 30 Jan', 'Jan', 'Nothing is offered on this day'],
    ['Mon 1 Feb', 'Full', 'It is fully booked'],
    ['Tue 2 Feb', 'Closed', 'Closed all day: Resurfacing'],
  ]) {
    await day(page, date).click();
    await expect(day(page, date)).toContainText(mark);
    await expect(text(page, why)).toBeVisible();
    await expect(heading(page, 'No free times this day')).toBeVisible();
  }

  await day(page, 'Wed 3 Feb').click();
  await slot(page, '11:00').click();
  await close('2027-02-03', 'League', { dayStart: '11:00', dayEnd: '12:00' });
  await expect(alert(page, 'This time is closed (League)')).toBeVisible();
  await expect(text(page, 'Closed 11:00–12:00: League')).toBeVisible();
  await expect(slots(page)).toHaveText(['09:00', '10:00']);

  await test.step('a day that was fetched ahead is not shown once an event has outdated it', async () => {
    await day(page, 'Thu 4 Feb').click();
    await expect(slots(page)).toHaveCount(3);
    await day(page, 'Wed 3 Feb').click();
    const thursday = await holdNextReply(page, 'GET', new RegExp(`/slots\\?.*date=${THURSDAY}`));
    await club.book(ben, '10:00', { startsAt: onThursday('10:00') });
    await expect(day(page, 'Thu 4 Feb')).toHaveAccessibleName(/2 free/);
    await day(page, 'Thu 4 Feb').click();
    await thursday.answered;
    await expect(slots(page)).toHaveCount(0);
    await thursday.release();
    await expect(slots(page)).toHaveText(['09:00', '11:00']);
  });
});

test('a 24-hour day opens on its daytime, and a slot on a clock change is explained', async ({
  open,
  site,
}) => {
  site.setClock(Date.parse('2027-10-30T21:30:00Z'));
  const club = await foundClub(site);
  await ok(
    club.manager.api.patch(`/rules/${club.court.ruleId}`, {
      weekdays: [7],
      dayStart: '00:00',
      dayEnd: '24:00',
    }),
  );
  const page = await open(await club.join('Ada'), '/app/book');
  await expect(slots(page).first()).toHaveText('06:00');

  await button(page, 'Times before 06:00').click();
  await radio(page, '02:00 to 02:00, clocks change').click();
  const explanation = /The clocks go back 1 h during this time. It lasts 1 h./;
  await expect(text(page, explanation)).toBeVisible();
  await button(page, 'Confirm').click();
  await expect(bookingCards(page)).toHaveText([explanation]);
});

test('a manager books for a member, and cancels with a reason that the member sees', async ({
  open,
  club,
  site,
}) => {
  const ada = await club.join('Ada');
  await club.join('Ben');
  const manager = await open(
    club.manager,
    `/app/book?resourceId=${club.court.id}&date=${MONDAY}&start=10:30`,
  );
  await field(manager, 'Search by name or email').fill(' ADA ');
  await expect(button(manager, /Ben/)).toBeHidden();
  await button(manager, /Ada/).click();
  await expect(text(manager, `For Ada · ${ada.email}`)).toBeVisible();
  await expect(slot(manager, '10:00')).toBeChecked();
  await button(manager, 'Confirm').click();
  await expect(toast(manager)).toContainText('Booked Court 1, Mon 1 Feb, 10:00–11:00');
  await expect(heading(manager, 'Bookings')).toBeVisible();

  const [{ id }] = await upcoming(ada);
  await manager.goto(`/app/bookings/${id}`);
  await button(manager, 'Cancel booking').click();
  await field(manager, 'Reason (optional)').fill('The net is torn');
  await answer(manager, 'Close').click();
  await button(manager, 'Cancel booking').click();
  await answer(manager, 'Cancel it').click();
  await button(manager, /^Ada/).click();
  await expect(manager).toHaveURL(/\/manage\/members\/./);

  const page = await open(ada);
  await expect(bookingCards(page)).toHaveText([/Cancelled.*10:00–11:00.*The net is torn/]);
  await bookingCards(page).click();
  await expect(text(page, 'Cancelled by Maya (manager): The net is torn')).toBeVisible();
  await button(page, 'Book again').click();
  await slot(page, '11:00').click();
  await button(page, 'Confirm').click();
  await expect(bookingCards(page)).toHaveText([/Cancelled/, /Next booking.*11:00–12:00/]);

  site.setClock(Date.parse(onMonday('13:00')));
  await page.reload();
  await radio(page, 'Past').click();
  await expect(bookingCards(page)).toHaveText([/Ended/, /Cancelled/]);
  await bookingCards(page).first().click();
  await expect(text(page, 'This booking has ended')).toBeVisible();
  await expect(button(page, 'Book again')).toBeEnabled();
});

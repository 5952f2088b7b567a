import { ok } from '../server/test/support/api-client';
import { MONDAY, upcoming } from './support/club';
import { expect, test } from './support/fixtures';
import {
  alert,
  answer,
  bookingCards,
  button,
  checkbox,
  field,
  heading,
  radio,
  tab,
  text,
  toggle,
} from './support/screen';

test('a form shows errors at the field, keeps what was typed, and takes any digits', async ({
  open,
  club,
}) => {
  const page = await open(club.manager, '/app/manage/capabilities');
  await button(page, 'Add capability').click();
  await field(page, 'Duration in minutes').fill('1,5');
  await field(page, 'Starts at minute (optional)').fill('60');
  await button(page, 'Save').click();
  await expect(page.getByRole('alert')).toHaveText([/Enter a name/, /from 5 to 1440/, /from 0 to 59/]);

  await page.goBack();
  await answer(page, 'Keep editing').click();
  await expect(field(page, 'Duration in minutes')).toHaveValue('1,5');

  await field(page, 'Name').fill(' تدريب ');
  await field(page, 'Duration in minutes').fill('٤٥');
  await field(page, 'Starts at minute (optional)').fill(' ３０ ');
  await button(page, 'Save').click();
  await expect(button(page, /تدريب.*45 min, starts at :30/)).toBeVisible();

  await button(page, /Match/).click();
  await field(page, 'Name').fill('Lost');
  await button(page, 'Back').click();
  await answer(page, 'Discard').click();
  await expect(button(page, /Match/)).toBeVisible();
});

test('the rule editor keeps what a switch hides, names each fault once, and previews only what is so', async ({
  open,
  club,
}) => {
  await ok(
    club.manager.api.post('/closures', {
      resourceIds: null,
      reason: 'League',
      validFrom: MONDAY,
      validTo: MONDAY,
      dayStart: '10:00',
      dayEnd: '11:00',
    }),
  );
  const page = await open(club.manager, `/app/manage/resource/${club.court.id}/availability`);
  await button(page, 'Add rule').click();
  await field(page, 'End').fill('12:00');

  await test.step('the week shows slots and closures, and nothing offline', async () => {
    await expect(radio(page, /, 3 slots$/)).toHaveCount(3);
    await radio(page, 'Mon 1 Feb, 2 slots, League').click();
    await expect(text(page, /^Match: 09:00, 11:00$/)).toBeVisible();
    await expect(text(page, 'Closed 10:00–11:00: League')).toBeVisible();
    await page.context().setOffline(true);
    await field(page, 'End').fill('09:30');
    await expect(text(page, 'The preview returns')).toBeVisible();
    await expect(text(page, /Match: |Last updated/)).toHaveCount(0);
    await page.context().setOffline(false);
    await expect(text(page, 'shorter than the duration')).toBeVisible();
  });

  await test.step('an End of 00:00 points to the switch, which gives the end back', async () => {
    await field(page, 'End').fill('00:00');
    await button(page, 'Save').click();
    await expect(page.getByRole('alert')).toHaveText([
      /choose "Until midnight"/,
      'Not saved. Check the end time.',
    ]);
    await field(page, 'End').fill('12:00');
    await toggle(page, 'Until midnight').click();
    await toggle(page, 'Until midnight').click();
    await expect(field(page, 'End')).toHaveValue('12:00');
    await expect(page.getByRole('alert')).toHaveCount(0);
  });

  await test.step('the type keeps the weekdays and the entered dates', async () => {
    const ticked = page.getByRole('group', { name: 'Weekdays' }).getByRole('checkbox', { checked: true });
    await checkbox(page, 'Tue').press('Space');
    await radio(page, 'One-off').click();
    await expect(ticked).toHaveText(['Mon', 'Wed', 'Thu', 'Fri']);
    await expect(button(page, 'Closures')).toBeVisible();
    await radio(page, 'Recurring').click();
    await expect(button(page, 'Set a last date')).toBeVisible();

    await radio(page, 'One-off').click();
    await field(page, 'Last date').fill('2027-01-31');
    await expect(text(page, 'These dates also hold Sat, Sun')).toBeVisible();
    await radio(page, 'Recurring').click();
    await expect(field(page, 'Last date')).toHaveValue('2027-01-31');
    await radio(page, 'One-off').click();
    await field(page, 'Last date').fill('2027-01-29');
    await field(page, 'First date').fill('2027-01-30');
    await expect(field(page, 'Last date')).toHaveValue('2027-01-30');
    await expect(ticked).toHaveText(['Mon', 'Wed', 'Thu', 'Fri', 'Sat']);
  });

  await field(page, 'Start').fill('22:00');
  await toggle(page, 'Until midnight').click();
  await expect(text(page, 'Match: 22:00, 23:00')).toBeVisible();
  await button(page, 'Save').click();
  await expect(button(page, /22:00–24:00.*One-off.*Sat 30 Jan 2027/)).toBeVisible();
});

test('changes and deletions say which bookings they touch, and lead to them', async ({ open, club }) => {
  const ada = await club.join('Ada');
  await club.book(ada, '09:00');
  await club.book(ada, '10:00');
  await club.addCapability('Lesson', 30);
  const page = await open(club.manager, '/app/manage/capabilities');

  await button(page, /Lesson/).click();
  await button(page, 'Delete capability').click();
  await answer(page, 'Delete').click();
  await button(page, /Match/).click();
  await button(page, 'Delete capability').click();
  await answer(page, 'Delete').click();
  await answer(page, 'Show bookings').click();
  await expect(bookingCards(page)).toHaveCount(2);
  await button(page, 'Back').click();
  await button(page, 'Back').click();

  await tab(page, 'Resources').click();
  await button(page, /Court 1/).click();
  await button(page, /^Availability/).click();
  await button(page, /09:00–12:00/).click();
  await field(page, 'Start').fill('10:00');
  await button(page, 'Save').click();
  await expect(alert(page, '1 future booking lies outside these hours')).toBeVisible();
  await button(page, 'Show bookings').click();
  await expect(bookingCards(page)).toHaveText([/09:00–10:00/]);
  await button(page, 'Back').click();
  await button(page, /10:00–12:00/).click();
  await button(page, 'Delete rule').click();
  await answer(page, 'Delete').click();
  await expect(alert(page, '2 future bookings lie outside these hours')).toBeVisible();

  await button(page, 'Back').click();
  await button(page, 'Delete resource').click();
  await expect(page.getByRole('dialog')).toContainText('cancels 2 future bookings');
  await answer(page, 'Delete').click();
  await expect(heading(page, 'Add your first resource')).toBeVisible();
  expect(await upcoming(ada)).toEqual([]);
});

test('the notifications list pages to its oldest item', async ({ open, club }) => {
  const ada = await club.join('Ada');
  await club.book(ada, '09:00');
  for (let round = 0; round < 30; round++)
    await ok(ada.api.delete(`/bookings/${(await club.book(ada, '11:00')).id}`));
  const page = await open(club.manager, `/app/manage/bookings?date=${MONDAY}`);
  await button(page, 'Notifications, 61 unread').click();

  await button(page, /Booking cancelled/)
    .first()
    .hover();
  await expect(async () => {
    await page.mouse.wheel(0, 3000);
    await expect(button(page, /New booking.*09:00/)).toBeVisible({ timeout: 300 });
  }).toPass({ intervals: [0] });
  await button(page, 'Mark all as read').click();
  await expect(page.getByRole('img', { name: 'Unread' })).toHaveCount(0);
});

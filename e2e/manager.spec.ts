import { ok } from '../server/test/support/api-client';
import { MONDAY, register, upcoming } from './support/club';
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
  slot,
  tab,
  text,
  toast,
  toggle,
} from './support/screen';

test('the day list switches days, filters by resource, and lets a manager reschedule', async ({
  open,
  club,
}) => {
  const hall = await club.addResource('Hall');
  const ada = await club.join('Ada');
  await club.book(ada, '09:00');
  await club.book(ada, '10:00', { resourceId: hall.id });
  const page = await open(club.manager);
  await expect(heading(page, 'No bookings this day')).toBeVisible();

  await field(page, 'Day').fill('2027-01-31');
  await button(page, 'Next day').click();
  await expect(bookingCards(page)).toHaveCount(2);
  await radio(page, 'Hall').click();
  await expect(page).toHaveURL(/resource=/);
  await page.reload();
  await expect(bookingCards(page)).toHaveText([/10:00–11:00.*Hall/]);

  await bookingCards(page).click();
  await button(page, 'Reschedule').click();
  await slot(page, '11:00').click();
  await button(page, 'Confirm').click();
  await expect(heading(page, 'Booking')).toBeVisible();
  await button(page, 'Back').click();
  await expect(bookingCards(page)).toHaveText([/11:00–12:00.*Hall/]);
  expect((await ok(ada.api.get('/notifications'))).items).toMatchObject([{ kind: 'rescheduled' }]);
});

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

test('the rule editor previews a one-off until midnight, and says why a rule gives nothing', async ({
  open,
  club,
}) => {
  const page = await open(club.manager, `/app/manage/resource/${club.court.id}/availability`);
  await button(page, 'Add rule').click();
  await field(page, 'End').fill('09:30');
  await expect(text(page, 'shorter than the duration')).toBeVisible();
  await field(page, 'Start').fill('22:00');
  await button(page, 'Save').click();
  await expect(alert(page, 'The end must be after the start').first()).toBeVisible();

  await toggle(page, 'Until midnight').click();
  await expect(page.getByRole('alert')).toHaveCount(0);
  await radio(page, 'One-off').click();
  await field(page, 'First date').fill('2027-01-30');
  await expect(field(page, 'Last date')).toHaveValue('2027-01-30');
  await expect(text(page, 'Match: 22:00, 23:00')).toHaveCount(1);
  await checkbox(page, 'Sat').press('Space');
  await expect(text(page, 'hold none of the chosen weekdays').first()).toBeVisible();
  await checkbox(page, 'Sat').click();
  await button(page, 'Save').click();

  await button(page, /22:00–24:00.*One-off.*Sat 30 Jan 2027/).click();
  await field(page, 'Start').fill('21:00');
  await button(page, 'Save').click();
  await button(page, /21:00–24:00/).click();
  await button(page, 'Delete rule').click();
  await answer(page, 'Delete').click();
  await expect(bookingCards(page)).toHaveText([/09:00–12:00/]);
});

test('deleting a resource says how many bookings it cancels', async ({ open, club }) => {
  const ada = await club.join('Ada');
  await club.book(ada, '09:00');
  await club.book(ada, '10:00');
  const page = await open(club.manager, '/app/manage/resources');
  await button(page, /Court 1/).click();
  await button(page, 'Delete resource').click();
  await expect(page.getByRole('dialog')).toContainText('cancels 2 future bookings');
  await answer(page, 'Delete').click();

  await expect(heading(page, 'Add your first resource')).toBeVisible();
  expect(await upcoming(ada)).toEqual([]);
});

test('the organisation is renamed for everyone, and its code is copied', async ({ open, club }) => {
  const consumer = await open(await club.join('Ada'));
  const page = await open(club.manager, '/', { permissions: ['clipboard-read', 'clipboard-write'] });
  await tab(page, 'Organisation').click();
  await button(page, 'Edit name').click();
  await field(page, 'Name').fill('Net Club');
  await answer(page, 'Save').click();
  await expect(text(consumer, 'Net Club')).toBeVisible();

  await button(page, 'Copy code').click();
  await expect(toast(page)).toContainText('Code copied');
  expect(await page.evaluate(() => navigator.clipboard.readText())).toBe(club.code);
});

test('the time zone is picked from a searchable list', async ({ open, site }) => {
  const maya = await register(site, 'Maya');
  const page = await open(maya, '/app/join/new');
  await field(page, 'Organisation name').fill('Lab');
  await button(page, /^Time zone/).click();
  await field(page, 'Search: Time zone').fill('são paulo');
  await radio(page, 'America/Sao Paulo').click();
  await button(page, 'Create').click();
  await expect(button(page, 'Continue')).toBeVisible();
  expect((await ok(maya.api.get('/orgs'))).timeZone).toBe('America/Sao_Paulo');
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

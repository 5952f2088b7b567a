// The specification's twelve acceptance checks.
import { ok } from '../server/test/support/api-client';
import { foundClub, foundEmptyClub, freshEmail, MONDAY, onMonday, register, upcoming } from './support/club';
import { expect, test } from './support/fixtures';
import { bookScreenDownloaded, gate, onNextCall, withoutLiveEvents } from './support/network';
import { raisedNotifications, recordNotifications, tapNotification } from './support/notifications';
import {
  alert,
  answer,
  bookingCards,
  button,
  checkbox,
  day,
  enterCredentials,
  expectConsumerHome,
  field,
  heading,
  joinWithCode,
  radio,
  slot,
  slots,
  storedOnDevice,
  tab,
  text,
  toast,
  toggle,
} from './support/screen';

const TAKEN = 'This slot was just taken';

test('1. Create organisation', async ({ open }) => {
  const page = await open(null);
  await button(page, 'Register').click();
  await enterCredentials(page, 'Register', freshEmail());
  await radio(page, 'Manager').click();
  await button(page, 'Create an organisation').click();
  await expect(button(page, 'Time zone: Europe/Berlin')).toBeVisible();
  await field(page, 'Organisation name').fill('Court Club');
  await button(page, 'Create').click();

  await expect(text(page, /^[A-Z2-9]{8}$/)).toBeVisible();
  await expect(button(page, 'Share code')).toBeVisible();
  await button(page, 'Continue').click();

  await expect(heading(page, 'You have no bookings yet')).toBeVisible();
  await tab(page, 'Resources').click();
  await expect(heading(page, 'Add your first resource')).toBeVisible();
  await tab(page, 'Capabilities').click();
  await expect(heading(page, 'Add a capability first')).toBeVisible();
});

test('2. Consumer joins by code', async ({ open, club }) => {
  const page = await open(null, '/app/register');
  await enterCredentials(page, 'Register', freshEmail());
  await field(page, 'Display name (optional)').fill('  Åsa 王 ');
  await joinWithCode(page, club.code.toLowerCase());

  await expectConsumerHome(page);
  await expect(text(page, 'Åsa 王')).toBeVisible();
  await expect(heading(page, 'You have no bookings yet')).toBeVisible();
  await expect(page.locator('body')).not.toContainText(club.code);
});

test('3. Public listing', async ({ open, club, site }) => {
  const manager = await open(club.manager, '/app/manage/organisation');
  const isPublic = async () => (await ok(club.manager.api.get('/orgs'))).isPublic;
  await toggle(manager, 'Public').click();
  await expect.poll(isPublic).toBe(true);

  const page = await open(await register(site, 'Ada'));
  await radio(page, 'Consumer').click();
  await button(page, 'Find a public organisation').click();
  await field(page, 'Search by name').fill('court');
  await expect(button(page, 'Court Club')).toBeVisible();

  await toggle(manager, 'Public').click();
  await expect.poll(isPublic).toBe(false);
  await page.reload();
  await field(page, 'Search by name').fill('court');
  await expect(heading(page, 'No public organisation found')).toBeVisible();
});

test('4. Slot generation', async ({ open, site }) => {
  const club = await foundEmptyClub(site);
  const manager = await open(club.manager, '/app/manage/resources');
  await button(manager, 'Add resource').click();
  await field(manager, 'Name').fill('Court 1');
  await button(manager, 'Save').click();

  await expect(heading(manager, 'Add a capability first')).toBeVisible();
  await button(manager, 'New capability').click();
  await field(manager, 'Name').fill('Match');
  await field(manager, 'Duration in minutes').fill('60');
  await field(manager, 'Starts at minute (optional)').fill('0');
  await button(manager, 'Save').click();

  await button(manager, 'Add rule').click();
  await expect(checkbox(manager, 'Match')).toBeChecked();
  await button(manager, 'Mon–Fri').click();
  await field(manager, 'Start').fill('09:00');
  await field(manager, 'End').fill('12:00');
  await expect(text(manager, /^Match: 09:00, 10:00, 11:00$/)).toBeVisible();
  await expect(radio(manager, /, 3 slots$/)).toHaveCount(4);
  await button(manager, 'Save').click();
  await expect(button(manager, /09:00–12:00.*Mon–Fri.*Match/)).toBeVisible();

  const page = await open(await club.join('Ada'));
  await button(page, 'Book').click();
  await day(page, 'Mon 1 Feb').click();
  await expect(slots(page)).toHaveText(['09:00', '10:00', '11:00']);
});

test('5. Concurrent booking: both confirm, and one gets the 409', async ({ open, club }) => {
  const people = [await club.join('Ada'), await club.join('Ben')];
  const pages = [await open(people[0]!, '/app/book'), await open(people[1]!, '/app/book')];
  const together = gate();
  for (const page of pages) {
    await onNextCall(page, 'POST', /\/bookings$/, (route) => together.opened.then(() => route.continue()));
    await slot(page, '10:00').click();
    await button(page, 'Note').click();
    await field(page, 'Note (optional)').fill('Doubles');
  }
  const replies = pages.map((page) =>
    page.waitForResponse((reply) => reply.request().method() === 'POST' && reply.url().endsWith('/bookings')),
  );
  for (const page of pages) await button(page, 'Confirm').click();
  together.open();

  const statuses = (await Promise.all(replies)).map((reply) => reply.status());
  expect(statuses.toSorted()).toEqual([201, 409]);
  const winner = pages[statuses.indexOf(201)]!;
  const loser = pages[statuses.indexOf(409)]!;

  await expect(toast(winner)).toContainText('Booked Court 1, Mon 1 Feb, 10:00–11:00');
  await expect(alert(loser, TAKEN)).toBeVisible();
  await expect(slots(loser)).toHaveText(['09:00', '11:00']);
  await expect(day(loser, 'Mon 1 Feb')).toBeChecked();
  await expect(field(loser, 'Note (optional)')).toHaveValue('Doubles');
  await button(winner, 'Book').click();
  await expect(slots(winner)).toHaveText(['09:00', '11:00']);
});

test('5. Concurrent booking: the 409 refreshes the slots even without live events', async ({
  open,
  club,
}) => {
  const page = await open(await club.join('Ada'), '/app/book', { prepare: withoutLiveEvents });
  await slot(page, '10:00').click();
  await club.book(await club.join('Ben'), '10:00');
  await button(page, 'Confirm').click();
  await expect(alert(page, TAKEN)).toBeVisible();
  await expect(slots(page)).toHaveText(['09:00', '11:00']);
});

test('5. Concurrent booking: the other is told live, before confirming', async ({ open, club }) => {
  const [ada, ben] = [await club.join('Ada'), await club.join('Ben')];
  const [winner, loser] = [await open(ada, '/app/book'), await open(ben, '/app/book')];
  await slot(winner, '10:00').click();
  await slot(loser, '10:00').click();
  await button(loser, 'Note').click();
  await field(loser, 'Note (optional)').fill('Doubles');
  await button(winner, 'Confirm').click();

  await expect(alert(loser, TAKEN)).toBeVisible();
  await expect(slots(loser)).toHaveText(['09:00', '11:00']);
  await expect(button(loser, 'Confirm')).toBeDisabled();

  await slot(loser, '11:00').click();
  await button(loser, 'Confirm').click();
  await expectConsumerHome(loser);
  expect(await upcoming(ben)).toMatchObject([{ localStart: '11:00', note: 'Doubles' }]);
});

test('6. Manager notified of booking', async ({ open, club }) => {
  const ada = await club.join('Ada');
  let registered!: Promise<unknown>;
  const manager = await open(club.manager, `/app/manage/bookings?date=${MONDAY}`, {
    permissions: ['notifications'],
    prepare: (page) => ((registered = page.waitForResponse(/\/devices$/)), recordNotifications(page)),
  });
  await registered;

  const page = await open(ada, '/app/book');
  await slot(page, '10:00').click();
  await button(page, 'Confirm').click();

  await expect(bookingCards(manager)).toHaveText([/10:00–11:00.*Ada/]);
  await button(manager, 'Notifications, 1 unread').click();
  await expect(button(manager, /New booking.*Ada.*Unread/)).toBeVisible();

  // Pushes arrive in order, so once the second is here a repeat of the first would be too.
  await club.book(ada, '11:00');
  await expect
    .poll(() => raisedNotifications(manager))
    .toEqual([
      { title: 'New booking', body: expect.stringMatching(/Court 1.*10:00/) },
      { title: 'New booking', body: expect.stringMatching(/Court 1.*11:00/) },
    ]);

  await tapNotification(manager);
  await expect(heading(manager, 'Booking')).toBeVisible();
  await expect(text(manager, /^10:00$/)).toBeVisible();
});

test('7. Consumer notified of cancellation', async ({ open, club }) => {
  const ada = await club.join('Ada');
  await club.book(ada, '10:00');
  const page = await open(ada);
  const onlooker = await open(await club.join('Ben'), '/app/book');
  await expect(slots(onlooker)).toHaveText(['09:00', '11:00']);

  const manager = await open(club.manager, `/app/manage/bookings?date=${MONDAY}`);
  await bookingCards(manager).click();
  await button(manager, 'Cancel booking').click();
  await answer(manager, 'Cancel it').click();

  await expect(slots(onlooker)).toHaveText(['09:00', '10:00', '11:00']);
  await button(page, 'Notifications, 1 unread').click();
  await button(page, /Booking cancelled.*Maya.*Unread/).click();
  await expect(text(page, /^Cancelled$/)).toBeVisible();
  await button(page, 'Back').click();
  await expect(button(page, /Booking cancelled/)).not.toHaveAccessibleName(/Unread/);
});

test('8. Past bookings locked', async ({ open, club, site }) => {
  const ada = await club.join('Ada');
  await club.book(ada, '10:00');
  site.setClock(Date.parse(onMonday('13:00')));

  const page = await open(ada);
  await radio(page, 'Past').click();
  await bookingCards(page).click();
  await expect(button(page, 'Cancel booking')).toBeDisabled();
  await expect(button(page, 'Reschedule')).toBeDisabled();
  await expect(text(page, 'only a manager can cancel it')).toBeVisible();
});

test('9. Capability deletion blocked', async ({ open, club }) => {
  await club.book(await club.join('Ada'), '10:00');
  const page = await open(club.manager, '/app/manage/capabilities');
  await button(page, /Match/).click();
  await button(page, 'Delete capability').click();
  await answer(page, 'Delete').click();

  await expect(alert(page, /Match cannot be deleted: 1 future booking/)).toBeVisible();
  expect((await ok(club.manager.api.get('/capabilities'))).items).toHaveLength(1);
});

test('10. Offline behaviour', async ({ open, club }) => {
  const ada = await club.join('Ada');
  await club.book(ada, '10:00');
  const page = await open(ada);
  await expect(bookingCards(page)).toHaveCount(1);
  await expect.poll(() => storedOnDevice(page)).toMatch(/(?=.*capabilityIds)(?=.*durationMin)/);
  await bookScreenDownloaded(page);

  await page.context().setOffline(true);
  await button(page, 'Book').click();
  await expect(alert(page, 'You are offline')).toBeVisible();
  await expect(text(page, 'Match · 1 h')).toBeVisible();
  await expect(button(page, 'Confirm')).toBeDisabled();
  await button(page, 'Back').click();
  await expect(bookingCards(page)).toHaveText([/10:00–11:00/]);
  await expect(text(page, 'Last updated')).toBeVisible();

  await page.context().setOffline(false);
  await button(page, 'Book').click();
  await slot(page, '09:00').click();
  await expect(button(page, 'Confirm')).toBeEnabled();
  await page.context().setOffline(true);
  await expect(button(page, 'Confirm')).toBeDisabled();
});

test('11. Code regeneration', async ({ open, site }) => {
  const club = await foundClub(site);
  const manager = await open(club.manager, '/app/manage/organisation');
  await button(manager, 'Regenerate code').click();
  await answer(manager, 'Regenerate').click();
  await expect(toast(manager)).toContainText('New code ready');
  await expect(text(manager, club.code)).toBeHidden();
  const code = await text(manager, /^[A-Z2-9]{8}$/).innerText();

  const page = await open(await register(site, 'Ada'));
  await joinWithCode(page, club.code);
  await expect(alert(page, /^No organisation found for this code$/)).toBeVisible();
  await joinWithCode(page, ` ${code.slice(0, 4)}-${code.slice(4)} `);
  await expectConsumerHome(page);
});

test('12. Account deletion', async ({ open, club }) => {
  const ada = await club.join('Ada');
  await club.book(ada, '10:00');
  const manager = await open(club.manager, `/app/manage/bookings?date=${MONDAY}`);
  await expect(bookingCards(manager)).toHaveText([/10:00–11:00.*MatchAda$/]);

  const page = await open(ada);
  await button(page, 'Settings').click();
  await button(page, 'Delete account').click();
  await expect(page.getByRole('dialog')).toContainText('Your future bookings are cancelled');
  await answer(page, 'Delete').click();
  await expect(toast(page)).toContainText('Your account was deleted');

  await expect(bookingCards(manager)).toHaveText([/Cancelled.*Deleted user/]);
  await enterCredentials(page, 'Sign in', ada.email);
  await expect(alert(page, /email or password/i)).toBeVisible();
});

import { ok } from '../server/test/support/api-client';
import { register } from './support/club';
import { expect, test } from './support/fixtures';
import { gate, holdNextReply, onNextCall } from './support/network';
import {
  answer,
  bookingCards,
  button,
  enterCredentials,
  expectConsumerHome,
  field,
  heading,
  joinWithCode,
  storedOnDevice,
  tab,
  text,
  toggle,
} from './support/screen';

const WAITING = 'Waiting for a manager of Court Club';

test('a second manager is declined, withdraws, and is confirmed by name', async ({ open, club }) => {
  const noor = await club.join('Noor', 'manager');
  const page = await open(noor);
  await expect(heading(page, WAITING)).toBeVisible();
  await expect(button(page, 'Resend')).toBeVisible();
  const first = await open(club.manager);
  await tab(first, 'Organisation, 1 waiting').click();
  await expect(text(first, noor.email)).toBeVisible();
  await expect(text(first, 'Email not verified')).toBeVisible();
  await button(first, 'Decline Noor').click();
  await answer(first, 'Decline').click();
  await expect(text(page, 'Court Club declined your request')).toBeVisible();

  await joinWithCode(page, club.code, 'Manager');
  await expect(button(first, 'Confirm Noor')).toBeVisible();
  await button(page, 'Withdraw').click();
  await expect(button(first, 'Confirm Noor')).toBeHidden();
  await field(page, 'Organisation code').fill(club.code);
  await button(page, 'Join').click();
  await expect(text(page, 'Choose manager or consumer.')).toBeVisible();

  await joinWithCode(page, club.code, 'Manager');
  await button(first, 'Confirm Noor').click();
  await expect(heading(first, 'Make Noor a manager?')).toBeVisible();
  await answer(first, 'Make manager').click();
  await expect(tab(page, 'Bookings')).toBeVisible();
  await expect(tab(first, 'Organisation')).toBeVisible();
});

test("a link to the other role's screen lands on the user's own home", async ({ open, club }) => {
  const consumer = await open(await club.join('Ada'), '/app/manage/organisation');
  await expectConsumerHome(consumer);
  await expect(consumer).toHaveURL('/app/my-bookings');

  const manager = await open(club.manager, '/app/my-bookings');
  await expect(manager).toHaveURL('/app/manage/bookings');
  await expect(heading(manager, 'Bookings')).toBeVisible();

  const stranger = await open(null, '/app/settings');
  await expect(button(stranger, 'Register')).toBeVisible();
});

test("the browser's Back, Forward and reload work", async ({ open, club }) => {
  const page = await open(await club.join('Ada'));
  await button(page, 'Book').click();
  await expect(page).toHaveURL('/app/book');
  await page.goBack();
  await expectConsumerHome(page);
  await page.goForward();
  await expect(heading(page, 'Book')).toBeVisible();
  await page.reload();
  await expect(heading(page, 'Book')).toBeVisible();
  await page.goBack();
  await expectConsumerHome(page);
});

test('a revoked token returns to Sign in, and an incomplete profile to Role choice', async ({
  open,
  club,
  site,
}) => {
  const ada = await club.join('Ada');
  const page = await open(ada);
  await expectConsumerHome(page);
  await ok(ada.api.post('/auth/logout'));
  await expect(text(page, 'You were signed out')).toBeVisible();

  await enterCredentials(page, 'Sign in', ` ${(await register(site, 'Ben')).email.toUpperCase()} `);
  await expect(heading(page, 'Choose your role.')).toBeVisible();
});

test('nothing of one user remains for the next, not even a reply in flight', async ({ open, club }) => {
  const [ada, ben] = [await club.join('Adalind'), await club.join('Ben')];
  const { id } = await club.book(ada, '10:00', { note: 'Private note' });
  const page = await open(ada);
  await bookingCards(page).click();
  await expect.poll(() => storedOnDevice(page)).toContain('Private note');

  const cancellation = await holdNextReply(page, 'DELETE', /\/bookings\//);
  await button(page, 'Cancel booking').click();
  await answer(page, 'Cancel it').click();
  await cancellation.answered;
  await expect(text(page, /^Cancelled$/)).toBeVisible();
  await button(page, 'Back').click();
  await button(page, 'Settings').click();
  await button(page, 'Sign out').click();
  await answer(page, 'Sign out').click();
  await expect.poll(async () => (await ada.api.get('/me')).status).toBe(401);

  await enterCredentials(page, 'Sign in', ben.email);
  await expect(heading(page, 'You have no bookings yet')).toBeVisible();
  await cancellation.release();
  // Once this later booking is stored, the late reply would have been stored too.
  await club.book(ben, '11:00', { note: 'Second user' });
  await expect.poll(() => storedOnDevice(page)).toContain('Second user');

  const left = (await storedOnDevice(page)) + (await page.content());
  for (const trace of ['Private note', 'Adalind', ada.email, ada.api.token!, id])
    expect(left).not.toContain(trace);
});

test('signing out takes the stored lists off the device at once', async ({ open, club }) => {
  const ada = await club.join('Ada');
  await club.book(ada, '10:00', { note: 'Private note' });
  const page = await open(ada, '/app/settings');
  await expect.poll(() => storedOnDevice(page)).toContain('Private note');
  // Saving is throttled to once a second. After a pause, a wrong save would land at once.
  await page.waitForTimeout(2500);

  await button(page, 'Sign out').click();
  await expect(button(page, 'Sign in')).toBeVisible();
  expect(await storedOnDevice(page)).not.toContain('Private note');
});

test('the last manager confirms twice, and the consumers return to Role choice', async ({ open, club }) => {
  const consumer = await open(await club.join('Ada'), '/app/book');
  const page = await open(club.manager, '/app/settings');
  await button(page, 'Delete account').click();
  await answer(page, 'Delete').click();
  await expect(heading(page, 'Delete Court Club too?')).toBeVisible();
  await expect(answer(page, 'Delete both')).toBeDisabled();
  await toggle(page, 'I understand that all bookings are lost').click();
  const deletion = gate();
  await onNextCall(page, 'DELETE', /\/me/, (route) => deletion.opened.then(() => route.continue()));
  await answer(page, 'Delete both').click();
  await expect(answer(page, 'Keep it')).toBeDisabled();
  deletion.open();

  await expect(button(page, 'Sign in')).toBeVisible();
  await expect(heading(consumer, 'Choose your role.')).toBeVisible();
  await expect(text(consumer, 'Court Club was deleted')).toBeVisible();
});

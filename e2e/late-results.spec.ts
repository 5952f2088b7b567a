import { ok } from '../server/test/support/api-client';
import { foundClub, upcoming } from './support/club';
import { expect, test } from './support/fixtures';
import { dropNextReply, holdNextRequest, onNextCall } from './support/network';
import {
  alert,
  answer,
  bookingCards,
  button,
  expectConsumerHome,
  radio,
  slot,
  storedOnDevice,
  text,
  toggle,
} from './support/screen';

test('a write that ends after its form was left is told, until that is dismissed', async ({ open, club }) => {
  const [ada, ben] = [await club.join('Ada'), await club.join('Ben')];
  const page = await open(ada, '/app/book');
  const booking = await holdNextRequest(page, 'POST', /\/bookings$/);
  await slot(page, '10:00').click();
  await button(page, 'Confirm').click();
  await button(page, 'Back').click();
  await expect(alert(page, 'Booking Mon 1 Feb, 10:00–11:00…')).toBeVisible();
  await club.book(ben, '10:00');
  booking.release();

  const result = alert(page, 'Booking Mon 1 Feb, 10:00–11:00 did not go through. This slot was just taken');
  await expect(result).toBeVisible();
  await radio(page, 'Past').click();
  await page.clock.fastForward(60_000);
  await page.reload();
  await expect(result).toBeVisible();
  await button(page, /^OK/).click();
  await expect(result).toBeHidden();
  expect(await upcoming(ada)).toEqual([]);

  await test.step('a request that the browser sends twice is done, and not refused', async () => {
    await onNextCall(page, 'PATCH', /\/me$/, (route) => route.fetch().then(() => route.continue()));
    await button(page, 'Settings').click();
    await toggle(page, 'Email me about changes').click();
    await expect(text(page, 'Emails turned off')).toBeVisible();
  });

  await test.step('a full disk is named', async () => {
    const json = { code: 'disk_full', message: 'Full' };
    await onNextCall(page, 'PATCH', /\/me$/, (route) => route.fulfill({ status: 503, json }));
    await toggle(page, 'Email me about changes').click();
    await expect(
      alert(page, "Turning emails on did not go through. The server's disk is full"),
    ).toBeVisible();
  });

  await test.step('a slow deletion offers no "Keep it"', async () => {
    const deletion = await holdNextRequest(page, 'DELETE', /\/me/);
    await button(page, 'Delete account').click();
    await answer(page, 'Delete').click();
    await expect(answer(page, 'Keep it')).toBeDisabled();
    await answer(page, 'Close').click();
    await expect(alert(page, 'Deleting your account…')).toBeVisible();
    deletion.release();
    await expect(text(page, 'Your account was deleted')).toBeVisible();
  });
});

test('a result that waits to be dismissed goes once it is no longer so', async ({ open, club }) => {
  const ada = await club.join('Ada');
  const page = await open(ada, '/app/book');
  await dropNextReply(page, 'POST', /\/bookings$/);
  await slot(page, '10:00').click();
  await button(page, 'Confirm').click();
  const booked = button(page, /^OK: Booked Court 1/);
  await expect(booked).toBeVisible();
  await page.reload();
  await club.book(ada, '11:00');
  await expect(bookingCards(page).filter({ hasText: 'Confirmed' })).toHaveCount(2);
  await expect(booked).toBeVisible();
  const [first] = await upcoming(ada);
  await ok(club.manager.api.delete(`/bookings/${first.id}`));
  await expect(booked).toBeHidden();

  await dropNextReply(page, 'PATCH', /\/me$/);
  await button(page, 'Settings').click();
  await toggle(page, 'Email me about changes').click();
  await expect(text(page, 'Emails turned off')).toBeVisible();
  await toggle(page, 'Email me about changes').click();
  await expect(toggle(page, 'Email me about changes')).toBeChecked();
  await expect(text(page, 'Emails turned off')).toBeHidden();
});

test('a device that missed a move to another organisation forgets the first', async ({
  open,
  club,
  site,
}) => {
  const ada = await club.join('Ada');
  await club.book(ada, '10:00', { note: 'Doubles' });
  const page = await open(ada);
  await bookingCards(page).click();
  await expect.poll(() => storedOnDevice(page)).toContain('Doubles');
  await page.context().setOffline(true);
  await expect(alert(page, 'You are offline')).toBeVisible();
  await ok(ada.api.post('/orgs/leave'));
  await ok(ada.api.post('/orgs/join', { code: (await foundClub(site, 'Padel Club')).code }));

  await page.context().setOffline(false);
  await expectConsumerHome(page, 'Padel Club');
  await expect(page.getByText('Doubles')).toHaveCount(0);
  expect(await storedOnDevice(page)).not.toContain('Doubles');

  await test.step('a token that is revoked during a deletion is not taken for the deletion', async () => {
    await onNextCall(page, 'DELETE', /\/me/, (route) =>
      ada.api.post('/auth/logout').then(() => route.abort()),
    );
    await button(page, 'Settings').click();
    await button(page, 'Delete account').click();
    await answer(page, 'Delete').click();
    await expect(alert(page, 'You were signed out before the server confirmed the deletion')).toBeVisible();
    await expect(text(page, 'Your account was deleted')).toBeHidden();
  });
});

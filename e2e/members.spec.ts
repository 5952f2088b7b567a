import { ok } from '../server/test/support/api-client';
import { foundEmptyClub, upcoming } from './support/club';
import { expect, test } from './support/fixtures';
import { holdNextReply } from './support/network';
import {
  alert,
  answer,
  bookingCards,
  button,
  expectConsumerHome,
  field,
  heading,
  joinWithCode,
  radio,
  slot,
  storedOnDevice,
  text,
} from './support/screen';

test('a manager finds a member, books for them, removes them and allows them again', async ({
  open,
  club,
}) => {
  const [john, namesake] = [await club.join('john'), await club.join('john')];
  await club.book(john, '09:00', { note: 'Private note' });
  const member = await open(john);
  await bookingCards(member).click();
  await expect.poll(() => storedOnDevice(member)).toContain('Private note');

  const page = await open(club.manager, '/app/manage/organisation');
  await button(page, 'Members').click();
  await expect(text(page, namesake.email)).toBeVisible();
  await field(page, 'Search members').fill(john.email.toUpperCase());
  await expect(text(page, namesake.email)).toBeHidden();
  await button(page, /^john/).click();
  await expect(text(page, 'Email not verified')).toBeVisible();
  await button(page, 'Book for them').click();
  await slot(page, '10:00').click();
  await button(page, 'Confirm').click();
  await expect(bookingCards(page)).toHaveCount(2);
  await bookingCards(page).first().click();
  await button(page, /john/).click();
  await expect(text(page, john.email)).toBeVisible();

  await button(page, 'Remove').click();
  await expect(text(page, 'This cancels 2 future bookings.')).toBeVisible();
  const slowReply = await holdNextReply(member, 'POST', /\/bookings$/);
  await button(member, 'Back').click();
  await button(member, 'Book').click();
  await slot(member, '11:00').click();
  await button(member, 'Confirm').click();
  await expect(text(page, 'This cancels 3 future bookings.')).toBeVisible();
  await answer(page, 'Remove').click();
  await expect(alert(member, 'A manager removed you from Court Club. Your 3 future bookings')).toBeVisible();
  await slowReply.release();
  await expect(alert(member, '11:00–12:00 went through, but your membership of Court Club')).toBeVisible();
  await button(member, /^OK/).click();
  expect(await storedOnDevice(member)).not.toMatch(/Private note|Court 1/);
  await joinWithCode(member, club.code);
  await expect(alert(member, 'Ask one of its managers to allow you again.')).toBeVisible();

  await page.goto('/app/manage/members');
  await radio(page, 'Removed').click();
  await button(page, 'Allow again: john').click();
  await answer(page, 'Allow').click();
  await expect(heading(page, 'Nobody has been removed')).toBeVisible();
  await button(member, 'Join').click();
  await expectConsumerHome(member);
  expect(await upcoming(john)).toEqual([]);

  await test.step('nothing is offered for a member who has gone meanwhile', async () => {
    await radio(page, 'Current').click();
    await button(page, new RegExp(john.email)).click();
    await button(page, 'Remove').click();
    await expect(answer(page, 'Remove')).toBeEnabled();
    await ok(john.api.post('/orgs/leave'));
    await expect(text(page, 'john is no longer a member')).toBeVisible();
    await expect(answer(page, 'Remove')).toBeDisabled();
    await answer(page, 'Not now').click();

    await button(page, 'Back').click();
    await button(page, new RegExp(namesake.email)).click();
    await button(page, 'Book for them').click();
    await slot(page, '10:00').click();
    await ok(namesake.api.delete('/me'));
    await expect(heading(page, 'No longer a member')).toBeVisible();
  });
});

test('a manager leaves once there is another, joins elsewhere as a consumer, and leaves again', async ({
  open,
  club,
  site,
}) => {
  await club.book(await club.join('Adalind'), '09:00');
  const page = await open(club.manager, '/app/settings');
  await button(page, 'Leave organisation').click();
  await expect(heading(page, 'You are the last manager')).toBeVisible();
  await expect(answer(page, 'Leave')).toBeHidden();

  const noor = await club.join('Noor', 'manager');
  await ok(club.manager.api.post(`/orgs/managers/${(await ok(noor.api.get('/me'))).id}/confirm`));
  await expect.poll(() => storedOnDevice(page)).toContain('Adalind');
  await answer(page, 'Leave').click();
  await expect(alert(page, 'You left Court Club.')).toBeVisible();
  expect(await storedOnDevice(page)).not.toMatch(new RegExp(`Adalind|${club.code}`));

  await joinWithCode(page, (await foundEmptyClub(site, 'Lab')).code);
  await expectConsumerHome(page, 'Lab');
  await button(page, 'Settings').click();
  await button(page, 'Leave organisation').click();
  await answer(page, 'Leave').click();
  await expect(alert(page, 'You left Lab.')).toBeVisible();
});

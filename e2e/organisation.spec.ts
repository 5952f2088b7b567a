import { ok } from '../server/test/support/api-client';
import { foundEmptyClub, freshEmail, register } from './support/club';
import { expect, test } from './support/fixtures';
import { dropNextReply } from './support/network';
import {
  alert,
  answer,
  button,
  enterCredentials,
  expectConsumerHome,
  field,
  heading,
  radio,
  tab,
  text,
  toast,
  toggle,
} from './support/screen';

test('a shared link fills in the code through Register, and a new name reaches everyone', async ({
  open,
  club,
}) => {
  const page = await open(club.manager, '/app/manage/organisation', {
    permissions: ['clipboard-read', 'clipboard-write'],
  });
  const clipboard = () => page.evaluate(() => navigator.clipboard.readText());
  await button(page, 'Copy code').click();
  await expect(toast(page)).toContainText('Code copied');
  expect(await clipboard()).toBe(club.code);
  await button(page, 'Share code').click();
  await expect(toast(page)).toContainText('Invitation copied');
  const link = (await clipboard()).split(' ').at(-1)!;

  const guest = await open(null, link);
  await button(guest, 'Register').click();
  await enterCredentials(guest, 'Register', freshEmail());
  await expect(button(guest, 'Resend')).toBeVisible();
  await guest.reload();
  await expect(field(guest, 'Organisation code')).toHaveValue(club.code);
  await button(guest, 'Join').click();
  await expect(alert(guest, 'Choose manager or consumer.')).toBeVisible();
  await radio(guest, 'Consumer').click();
  await button(guest, 'Join').click();
  await expectConsumerHome(guest);

  await button(page, 'Edit name').click();
  await field(page, 'Name').fill('Net Club');
  await answer(page, 'Save').click();
  await expect(text(guest, 'Net Club')).toBeVisible();

  await guest.goto(link);
  await expect(text(guest, 'You belong to Net Club.')).toBeVisible();
  await button(guest, 'Continue').click();
  await expectConsumerHome(guest, 'Net Club');
});

test('Create goes on without its reply or the profile, warns of a namesake, and the zone is corrected', async ({
  open,
  site,
}) => {
  await ok((await foundEmptyClub(site, 'Twin Lab')).manager.api.patch('/orgs', { isPublic: true }));
  const maya = await register(site, 'Maya');
  const page = await open(maya, '/app/join/new');
  await field(page, 'Organisation name').fill('twin lab');
  await toggle(page, 'Public').click();
  await button(page, /^Time zone/).click();
  await field(page, 'Search: Time zone').fill('são paulo');
  await button(page, /^America\/Sao Paulo/).click();
  await page.route('**/me', (route) =>
    route.fulfill({ status: 500, json: { code: 'server_fault', message: 'Fault' } }),
  );
  await dropNextReply(page, 'POST', /\/orgs$/);
  await button(page, 'Create').click();
  await expect(alert(page, 'Another public organisation has this name')).toBeVisible();
  await button(page, 'Continue').click();

  await tab(page, 'Organisation').click();
  await button(page, /^Time zone.*Sao Paulo/).click();
  await field(page, 'Search: Time zone').fill('Delhi');
  await button(page, /^Asia\/Kolkata/).click();
  await answer(page, 'Change').click();
  await expect(button(page, /^Time zone.*Kolkata/)).toBeVisible();
  expect((await ok(maya.api.get('/me'))).organisation.timeZone).toBe('Asia/Kolkata');
});

test('a consumer joins from the public list, which points to the code where two have one name', async ({
  open,
  site,
}) => {
  for (const name of ['Łódź Tenis', 'Riverside', 'Riverside'])
    await ok((await foundEmptyClub(site, name)).manager.api.patch('/orgs', { isPublic: true }));
  const page = await open(await register(site, 'Ada'), '/app/join/public');
  await field(page, 'Search by name').fill('riverside');
  await expect(button(page, /^Riverside.*ask its manager for the code/)).toHaveCount(2);
  await field(page, 'Search by name').fill('lodz');
  await button(page, 'Łódź Tenis').click();
  await expect(heading(page, 'Join Łódź Tenis?')).toBeVisible();
  await expect(text(page, 'Its managers will see your name and email.')).toBeVisible();
  await answer(page, 'Join').click();
  await expectConsumerHome(page, 'Łódź Tenis');
});

import { apiClient, ok } from '../server/test/support/api-client';
import { freshEmail, PASSWORD, register } from './support/club';
import { expect, test } from './support/fixtures';
import { dropNextReply, onNextCall } from './support/network';
import {
  alert,
  answer,
  button,
  enterCredentials,
  expectConsumerHome,
  field,
  heading,
  text,
  toast,
  toggle,
} from './support/screen';
import type { Site } from './support/site';

async function mailedLink(site: Site, email: string, kind: 'verify' | 'reset', count = 1) {
  await expect.poll(() => site.mailedLinks(email, kind)).toHaveLength(count);
  return site.mailedLinks(email, kind).at(-1)!;
}

test('Register shows its errors at the field, keeps the domain, and ends known when a call is lost', async ({
  open,
  club,
  site,
}) => {
  const page = await open(null, '/app/register');
  await enterCredentials(page, 'Register', 'maya', 'short');
  await expect(page.getByRole('alert')).toHaveText([/Enter an email/, /at least 8 characters/]);
  await enterCredentials(page, 'Register', club.manager.email);
  await expect(field(page, 'Email')).toHaveAttribute('aria-invalid', 'true');

  const email = freshEmail().replace('example.com', 'faß.example');
  await onNextCall(page, 'POST', /auth\/register/, (route) => route.abort());
  await enterCredentials(page, 'Register', email);
  await expect(alert(page, 'Creating your account may have gone through')).toBeVisible();
  await expect(alert(page, 'Creating your account did not go through')).toBeVisible();
  await dropNextReply(page, 'POST', /auth\/register/);
  await button(page, 'Register').click();
  await expect(heading(page, 'Choose your role.')).toBeVisible();

  await expect(text(page, `${email} is not verified yet`)).toBeVisible();
  await mailedLink(site, email, 'verify');
  await button(page, 'Resend').click();
  await expect(toast(page)).toContainText('A new link is on its way');
  await page.goto(await mailedLink(site, email, 'verify', 2));
  await expect(heading(page, 'Your email is verified.')).toBeVisible();
  await button(page, 'Continue').click();
  await expect(heading(page, 'Choose your role.')).toBeVisible();
  await expect(text(page, 'not verified')).toBeHidden();
});

test('elsewhere, a verification link waits for a tap, and a used one is no error', async ({ open, site }) => {
  const ada = await register(site, 'Ada');
  const page = await open(null, await mailedLink(site, ada.email, 'verify'));
  await expect(text(page, `An account was registered for ${ada.email}`)).toBeVisible();
  expect((await ok(ada.api.get('/me'))).emailVerified).toBe(false);

  await dropNextReply(page, 'POST', /auth\/verify/);
  await button(page, 'Verify email').click();
  await expect(heading(page, 'Your email is verified.')).toBeVisible();
  expect((await ok(ada.api.get('/me'))).emailVerified).toBe(true);
  await page.reload();
  await expect(heading(page, 'Your email is verified.')).toBeVisible();
  await expect(page.getByRole('alert')).toHaveCount(0);

  await button(page, 'Sign in').click();
  await expect(field(page, 'Email')).toHaveValue(ada.email);
  await field(page, 'Email').fill(ada.email.toUpperCase());
  await button(page, 'Forgot password?').click();
  await expect(field(page, 'Email')).toHaveValue(ada.email.toUpperCase());
  await dropNextReply(page, 'POST', /auth\/forgot/);
  await button(page, 'Send reset link').click();
  await expect(text(page, `If ${ada.email} has an account, a reset link is on its way`)).toBeVisible();
  await mailedLink(site, ada.email, 'reset');
});

test("a reset link names its address and leads to its sign-in, on someone else's device too", async ({
  open,
  club,
  site,
}) => {
  const ada = await club.join('Ada');
  const page = await open(club.manager, '/app/reset?token=expired');
  await expect(heading(page, 'This link no longer works.')).toBeVisible();
  await field(page, 'Email').fill(ada.email);
  await button(page, 'Send reset link').click();

  await page.goto(await mailedLink(site, ada.email, 'reset'));
  await expect(text(page, `For ${ada.email}`)).toBeVisible();
  await field(page, 'Password').fill('a new password');
  await dropNextReply(page, 'POST', /auth\/reset/);
  await button(page, 'Save password').click();
  await expect(text(page, `${ada.email} was signed out on every device`)).toBeVisible();
  await expect(text(page, `still signed in as ${club.manager.email}`)).toBeVisible();
  await button(page, 'Switch account').click();

  await expect(field(page, 'Email')).toHaveValue(ada.email);
  await enterCredentials(page, 'Sign in', ada.email);
  await expect(alert(page, /email or password/i)).toBeVisible();
  await dropNextReply(page, 'POST', /auth\/login/);
  await enterCredentials(page, 'Sign in', ada.email, 'a new password');
  await expect(alert(page, 'The server cannot be reached')).toBeVisible();
  await button(page, 'Sign in').click();
  await expectConsumerHome(page);

  await ok(apiClient(site.url).post('/auth/forgot', { email: ada.email }));
  await page.goto(await mailedLink(site, ada.email, 'reset', 2));
  await field(page, 'Password').fill(PASSWORD);
  await button(page, 'Save password').click();
  await button(page, 'Sign in').click();
  await expect(field(page, 'Email')).toHaveValue(ada.email);
});

test('an unverified consumer is told once, and Settings keeps the name and the switch, and signs every tab out offline', async ({
  open,
  club,
}) => {
  const ada = await club.join('Ada');
  const me = () => ok(ada.api.get('/me'));
  const page = await open(ada);
  await button(page, 'Not now').click();
  await expect(text(page, 'Verify your address')).toBeVisible();
  await button(page, 'Got it').click();
  await expect(text(page, 'Verify your address')).toBeHidden();
  await expect.poll(me).toMatchObject({ emailHintSeen: true });

  await button(page, 'Settings').click();
  await toggle(page, 'Email me about changes').click();
  await expect(toggle(page, 'Email me about changes')).not.toBeChecked();
  await button(page, /Display name/).click();
  await field(page, 'Name').fill('Ada L.');
  await answer(page, 'Save').click();
  await expect(text(page, 'Ada L.')).toBeVisible();
  expect(await me()).toMatchObject({ displayName: 'Ada L.', actionEmails: false });

  const second = await page.context().newPage();
  await second.goto('/');
  await expectConsumerHome(second);
  await page.context().setOffline(true);
  await button(page, 'Sign out').click();
  await expect(text(page, 'Ada L.')).toBeHidden();
  await page.close();
  await expect(heading(second, 'My bookings')).toBeHidden();
  await second.context().setOffline(false);
  await expect.poll(async () => (await ada.api.get('/me')).status).toBe(401);
});

test('a server without mail says so, and promises no email', async ({ open, club }) => {
  const page = await open(await club.join('Ada'), '/app/settings', {
    prepare: (page) =>
      page.route(/auth\/mail/, async (route) =>
        route.fulfill({ response: await route.fetch(), json: { sends: false } }),
      ),
  });
  await expect(text(page, /not verified yet. This server sends no email. Ask whoever runs it/)).toBeVisible();
  await expect(toggle(page, 'Email me about changes')).toBeHidden();
  await button(page, 'Sign out').click();
  await button(page, 'Forgot password?').click();
  await field(page, 'Email').fill(club.manager.email);
  await button(page, 'Make a reset link').click();
  await expect(text(page, 'the server has made a reset link')).toBeVisible();
  await expect(text(page, 'This server sends no email')).toBeVisible();
});

test('a browser is asked for push permission once, on a tap, and a refusal leaves a hint', async ({
  open,
  club,
}) => {
  // A test cannot press the browser's own prompt, so this answers it.
  const refuse = () => {
    Object.defineProperty(Notification, 'permission', { get: () => sessionStorage.answer ?? 'default' });
    Notification.requestPermission = async () => (sessionStorage.answer = 'denied');
  };
  const page = await open(club.manager, '/', { prepare: (page) => page.addInitScript(refuse) });
  await button(page, 'Turn on notifications').click();
  await expect(button(page, 'Turn on notifications')).toBeHidden();

  await club.book(await club.join('Ada'), '10:00');
  await expect(button(page, 'Notifications, 1 unread')).toBeVisible();
  await button(page, 'Settings').click();
  await expect(text(page, /Push notifications are off.*site settings/)).toBeVisible();
});

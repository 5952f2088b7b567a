import { freshEmail } from './support/club';
import { expect, test } from './support/fixtures';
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
} from './support/screen';

test('Register shows its errors at the field', async ({ open, club }) => {
  const page = await open(null, '/app/register');
  await enterCredentials(page, 'Register', 'maya', 'short');
  await expect(page.getByRole('alert')).toHaveText([/Enter an email/, /at least 8 characters/]);
  await enterCredentials(page, 'Register', club.manager.email);
  await expect(field(page, 'Email')).toHaveAttribute('aria-invalid', 'true');
  await enterCredentials(page, 'Register', freshEmail());
  await expect(heading(page, 'Choose your role.')).toBeVisible();
});

test('an email is verified through a resent link, which works once', async ({ open, club, site }) => {
  const ada = await club.join('Ada');
  await expect.poll(() => site.mailedLinks(ada.email, 'verify')).toHaveLength(1);
  const page = await open(ada, '/app/settings');
  await button(page, 'Resend').click();
  await expect(toast(page)).toContainText('Verification email sent');
  await expect.poll(() => site.mailedLinks(ada.email, 'verify')).toHaveLength(2);
  const link = site.mailedLinks(ada.email, 'verify')[1]!;

  const elsewhere = await open(null, link);
  await expect(heading(elsewhere, 'Your email is verified.')).toBeVisible();
  await expect(text(page, 'not verified')).toBeHidden();

  await page.goto(link);
  await expect(alert(page, /link/)).toBeVisible();
  await button(page, 'Continue').click();
  await expectConsumerHome(page);
});

test('a password is reset through the mailed link, which signs out every device', async ({
  open,
  club,
  site,
}) => {
  const ada = await club.join('Ada');
  const page = await open(null, '/app/sign-in');
  await button(page, 'Forgot password?').click();
  await field(page, 'Email').fill(ada.email);
  await button(page, 'Send reset link').click();
  await expect.poll(() => site.mailedLinks(ada.email, 'reset')).toHaveLength(1);

  const signedIn = await open(ada, site.mailedLinks(ada.email, 'reset')[0]);
  await field(signedIn, 'Password').fill('a new password');
  await button(signedIn, 'Save password').click();
  await button(signedIn, 'Continue').click();

  await enterCredentials(signedIn, 'Sign in', ada.email);
  await expect(alert(signedIn, /email or password/i)).toBeVisible();
  await enterCredentials(signedIn, 'Sign in', ada.email, 'a new password');
  await expectConsumerHome(signedIn);
});

test('the display name is changed in Settings', async ({ open, club }) => {
  const page = await open(await club.join('Ada'), '/app/settings');
  await button(page, /Display name/).click();
  await field(page, 'Name').fill('Ada L.');
  await answer(page, 'Save').click();
  await expect(text(page, 'Ada L.')).toBeVisible();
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

import { cp, mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import type { Page } from '@playwright/test';
import { bundleWeb } from '../scripts/build-web/bundle';
import { namesSpelledIn } from '../scripts/build-web/icons';
import { inProject } from '../scripts/tools';
import { PASSWORD } from '../server/test/support/club';
import { test as base, expect } from './support/fixtures';
import { bookScreenDownloaded } from './support/network';
import { alert, bookingCards, button, field, heading } from './support/screen';

// The server has a copy of the build, which a test can replace.
const test = base.extend({
  webDir: [
    // eslint-disable-next-line no-empty-pattern -- Playwright reads a fixture's needs from this pattern.
    async ({}, use) => {
      const folder = await mkdtemp(join(tmpdir(), 'booking-web-'));
      await cp(inProject('dist', 'web'), folder, { recursive: true });
      await use(folder);
      await rm(folder, { recursive: true, force: true });
    },
    { scope: 'worker' },
  ],
});

test.describe.configure({ mode: 'default' });

const INSTALLED = { serviceWorkers: 'allow' } as const;

const installed = (page: Page) => page.waitForFunction(() => navigator.serviceWorker.controller);
const versionOf = (page: Page) => page.locator('script[defer]').last().getAttribute('src');

const leaveView = (page: Page) =>
  page.evaluate(() => {
    Object.defineProperty(document, 'hidden', { value: true, configurable: true });
    document.dispatchEvent(new Event('visibilitychange'));
  });

const storedPaths = (page: Page) =>
  page.evaluate(async () => {
    const stores = await Promise.all((await caches.keys()).map((name) => caches.open(name)));
    const requests = await Promise.all(stores.map((store) => store.keys()));
    return requests.flat().map(({ url }) => new URL(url).pathname);
  });

test('it can be installed, stores no API reply, and opens offline from cold', async ({ open, club }) => {
  const ada = await club.join('Ada');
  await club.book(ada, '10:00');
  const page = await open(ada, '/', INSTALLED);
  await expect(bookingCards(page)).toHaveCount(1);
  await installed(page);

  const devtools = await page.context().newCDPSession(page);
  const { installabilityErrors } = await devtools.send('Page.getInstallabilityErrors');
  // Every test's window is a private one.
  expect(installabilityErrors.filter(({ errorId }) => errorId !== 'in-incognito')).toEqual([]);

  await page.reload();
  await expect(bookingCards(page)).toHaveCount(1);
  await page.waitForFunction(() => localStorage.lists?.includes('10:00'));
  const stored = await storedPaths(page);
  expect(stored.filter((path) => !path.startsWith('/assets/'))).toEqual(['/']);
  expect(stored.join()).not.toMatch(/manager|search/);
  expect(await page.evaluate(async () => (await fetch('/health')).headers.get('content-type'))).toMatch(
    /json/,
  );

  await devtools.send('Network.clearBrowserCache');
  const context = page.context();
  await context.setOffline(true);
  const cold = await context.newPage();
  await page.close();
  await cold.goto('/app/my-bookings');
  await expect(alert(cold, 'Booking and editing are paused')).toBeVisible();
  await expect(bookingCards(cold)).toHaveCount(1);
  expect(await cold.evaluate(async () => (await document.fonts.load('20px Ionicons')).length)).toBe(1);
  await button(cold, 'Book').click();
  await expect(button(cold, 'Confirm')).toBeDisabled();
});

test('a push is raised through the service worker, and a tap reads its item', async ({ open, club }) => {
  const page = await open(club.manager, '/', {
    ...INSTALLED,
    permissions: ['notifications'],
    // As in Chrome on Android.
    prepare: (page) =>
      page.addInitScript(() => {
        window.Notification = new Proxy(Notification, {
          construct() {
            throw new TypeError('Illegal constructor.');
          },
        });
      }),
  });
  await installed(page);
  const raised = () =>
    page.evaluate(async () =>
      (await (await navigator.serviceWorker.ready).getNotifications()).map(({ title }) => title),
    );
  // Chromium forgets a notification if the list is read while it is being shown.
  const deviceHasRaised = (count: number) =>
    page.waitForFunction(
      (count) => Object.keys(JSON.parse(localStorage.raised).times).length === count,
      count,
    );
  const ada = await club.join('Ada');
  await club.book(ada, '10:00');
  await deviceHasRaised(1);
  await expect.poll(raised).toEqual(['New booking']);

  await page
    .context()
    .serviceWorkers()[0]!
    .evaluate(async () => {
      const worker = self as any;
      const [notification] = await worker.registration.getNotifications();
      worker.dispatchEvent(new worker.NotificationEvent('notificationclick', { notification }));
    });
  await expect(heading(page, 'Booking')).toBeVisible();
  await expect.poll(raised).toEqual([]);
  await expect.poll(async () => (await club.manager.api.get('/notifications')).body.unread).toBe(0);

  await club.book(ada, '11:00');
  await deviceHasRaised(2);
  await expect.poll(raised).toHaveLength(1);
  await button(page, 'Back').click();
  await button(page, 'Settings').click();
  await button(page, 'Sign out').click();
  await expect.poll(raised).toEqual([]);
});

test('an update waits for a draft, and a tab whose code is gone can recover', async ({
  open,
  club,
  site,
  webDir,
}) => {
  const editing = await open(club.manager, '/app/manage/resource', INSTALLED);
  await field(editing, 'Name').fill('Centre Court');
  await installed(editing);
  const first = await versionOf(editing);
  expect((await storedPaths(editing)).join()).toContain('/assets/manager.');
  // This one has no service worker, and will need the manager's screens.
  const old = await open(null, '/app/sign-in');
  await field(old, 'Email').fill(club.manager.email);

  await rm(webDir, { recursive: true });
  await bundleWeb(webDir, { EXPO_PUBLIC_API_URL: site.url });
  await editing.evaluate(() => {
    document.dispatchEvent(new Event('visibilitychange'));
    return new Promise((taken) => navigator.serviceWorker.addEventListener('controllerchange', taken));
  });
  await leaveView(editing);
  await expect(field(editing, 'Name')).toHaveValue('Centre Court');
  // An open screen holds it back with no text typed, and so does typed text on a first screen.
  await field(editing, 'Name').clear();
  await leaveView(editing);
  await button(editing, 'Back').click();
  await button(editing, 'Settings').click();
  await button(editing, 'Sign out').click();
  await field(editing, 'Email').fill('maya@');
  await leaveView(editing);
  await field(editing, 'Email').clear();
  expect(await versionOf(editing)).toBe(first);

  await Promise.all([editing.waitForEvent('load'), leaveView(editing)]);
  await expect(button(editing, 'Sign in')).toBeVisible();
  expect(await versionOf(editing)).not.toBe(first);
  await expect.poll(() => storedPaths(editing)).not.toContain(first);

  await field(old, 'Password').fill(PASSWORD);
  await button(old, 'Sign in').click();
  await expect(old.getByText('The app may have been updated.')).toBeVisible();
  await button(old, 'Retry').click();
  await expect(heading(old, 'Bookings')).toBeVisible();
});

test('without a service worker, as on plain HTTP, an open page still works offline', async ({
  open,
  club,
}) => {
  const ada = await club.join('Åda Łukasiewicz');
  const fonts: string[] = [];
  const page = await open(ada, '/', {
    async prepare(page) {
      page.on('request', (request) => request.resourceType() === 'font' && fonts.push(request.url()));
      await page.route(/notifications\.screen/, (route) => route.abort());
      await page.addInitScript(() => delete (Navigator.prototype as any).serviceWorker);
    },
  });
  await bookScreenDownloaded(page);
  // The four of every screen, and the one slice that holds the Ł of the greeting.
  expect(fonts.map((url) => /\/(\w+)-\w+\.woff2/.exec(url)?.[1]).slice(4)).toEqual([
    'PlusJakartaSans_700Bold',
  ]);

  await page.context().setOffline(true);
  await button(page, 'Notifications').click();
  await expect(heading(page, 'Not saved on this device')).toBeVisible();
  await button(page, 'Back').click();
  await button(page, 'Book').click();
  await expect(button(page, 'Confirm')).toBeDisabled();
});

base('the icon font keeps every name that the source could spell', () => {
  const names = ['add', 'chevron-back', 'chevron-forward', 'cube', 'cube-outline', 'trash'];
  const source = '<Icon name="add" /> [\'cube-outline\'] `chevron-${side}` `${a}-${b}` // trash';
  expect(namesSpelledIn(source, names)).toEqual(['add', 'chevron-back', 'chevron-forward', 'cube-outline']);
});

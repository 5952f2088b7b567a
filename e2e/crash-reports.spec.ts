import { MONDAY, register } from './support/club';
import { test as base, expect } from './support/fixtures';
import { alert, bookingCards, button, field, heading, joinWithCode } from './support/screen';
import { startSentryStandIn, type SentryStandIn } from './support/sentry';

const test = base.extend<object, { sentry: SentryStandIn }>({
  sentry: [
    // eslint-disable-next-line no-empty-pattern -- Playwright reads a fixture's needs from this pattern.
    async ({}, use) => {
      const sentry = await startSentryStandIn();
      await use(sentry);
      await sentry.stop();
    },
    { scope: 'worker' },
  ],
  webDir: [({ sentry }, use) => use(sentry.webDir), { scope: 'worker' }],
});

// One worker, and so one build.
test.describe.configure({ mode: 'default' });

test('crashes and failed calls reach Sentry, with nothing personal in their bytes', async ({
  open,
  club,
  site,
  sentry,
  uncaught,
}) => {
  const ada = await club.join('Adalind Quirke');
  const { id } = await club.book(ada, '10:00', { note: 'Bring the spare racket' });

  const newcomer = await register(site, 'Benedikt');
  const page = await open(newcomer);
  await page.route(/\/orgs\/public\?q=secret/, (route) => route.fulfill({ status: 500 }));
  await joinWithCode(page, 'WRONGC0DE');
  await button(page, 'Find a public organisation').click();
  await field(page, 'Search by name').fill('secretsearch');
  await expect.poll(sentry.received).toContain('POST /orgs/join failed: 404');
  await expect.poll(sentry.received).toContain('GET /orgs/public failed: 500');

  await page.goto('/app/verify?token=mailedtoken');
  await expect.poll(sentry.received).toContain('POST /auth/link failed: 422');
  const quoted = `${newcomer.email} Benedikt ${club.code}`;
  await page.evaluate(
    (text) =>
      queueMicrotask(() => {
        throw new RangeError(text);
      }),
    quoted,
  );
  await expect.poll(sentry.received).toContain('RangeError');
  expect(sentry.received()).toMatch(/"release":"resource-booking@[\d.]+","dist":"web"/);
  expect(uncaught.splice(0)).toMatchObject([{ message: quoted }]);

  const manager = await open(club.manager, `/app/manage/bookings?date=${MONDAY}`);
  await manager.route(`**/bookings/${id}`, async (route) =>
    route.fulfill({ response: await route.fetch(), json: { id, version: 2 } }),
  );
  await bookingCards(manager).click();
  await expect(heading(manager, 'Something went wrong.')).toBeVisible();
  await expect.poll(sentry.received).toContain('TypeError');
  await button(manager, 'Back to the start').click();
  await expect(heading(manager, 'Bookings')).toBeVisible();

  const people = [ada, newcomer, club.manager].flatMap(({ email, api }) => [email, api.token!]);
  const typed = [
    'Adalind',
    'Benedikt',
    'Maya',
    'Court Club',
    'racket',
    'WRONGC0DE',
    'secretsearch',
    'mailedtoken',
  ];
  for (const personal of [...people, ...typed, club.code, id])
    expect(sentry.received()).not.toContain(personal);
});

test('reports are dropped silently while Sentry is unreachable', async ({ open, club, site, sentry }) => {
  const page = await open(await register(site, 'Ada'));
  await page.route(`http://${sentry.host}/**`, (route) => route.abort('connectionrefused'));
  const dropped = page.waitForEvent('requestfailed', (request) => request.url().includes(sentry.host));
  await joinWithCode(page, 'WRONG');
  await dropped;

  await expect(alert(page, 'You are offline')).toBeHidden();
  await joinWithCode(page, club.code);
  await expect(heading(page, 'My bookings')).toBeVisible();
});

import type { Route } from '@playwright/test';
import { millisecondsInMinute } from 'date-fns/constants';
import { ok } from '../server/test/support/api-client';
import { onMonday } from './support/club';
import { expect, test } from './support/fixtures';
import {
  DATABASE_DOWN,
  hurryTimeouts,
  inPlaceOfServer,
  returnToApp,
  withHurriedTimeouts,
} from './support/network';
import { alert, bookingCards, button, storedOnDevice, text } from './support/screen';

const SIGN_IN_PAGE = {
  contentType: 'text/html',
  body: '<html><body>Welcome to the hotel Wi-Fi</body></html>',
};

test('each way of losing the server has its own banner, and keeps the lists', async ({ open, club }) => {
  const ada = await club.join('Ada');
  await club.book(ada, '09:00');
  const page = await open(ada, '/', { prepare: withHurriedTimeouts });
  const banner = alert(page, 'Booking and editing are paused');
  await expect.poll(() => storedOnDevice(page)).toContain('09:00');

  await test.step('a hang, which nothing but time reveals', async () => {
    const hanging: Route[] = [];
    const recover = await inPlaceOfServer(page, (route) => hanging.push(route));
    await page.clock.fastForward(16_000);
    await expect.poll(() => hanging.some((route) => route.request().url().endsWith('/health'))).toBe(true);
    await hurryTimeouts(page);
    await expect(banner).toContainText('The server is not answering');
    await club.book(ada, '10:00');
    await expect(text(page, /^Out of date/)).toBeVisible();
    await recover();
    await expect(bookingCards(page)).toHaveCount(2);
    await expect(banner).toBeHidden();
  });

  await test.step('a server without its database', async () => {
    const recover = await inPlaceOfServer(page, (route) => route.fulfill(DATABASE_DOWN));
    await returnToApp(page);
    await expect(banner).toContainText('The server has a problem with its database');
    await recover();
  });

  await test.step('a Wi-Fi sign-in page, also through a restart', async () => {
    const recover = await inPlaceOfServer(page, (route) => route.fulfill(SIGN_IN_PAGE));
    await expect.poll(() => storedOnDevice(page)).toContain('11:00');
    await page.reload();
    await expect(banner).toContainText('may want you to sign in');
    await expect(bookingCards(page)).toHaveCount(2);
    expect(await storedOnDevice(page)).not.toContain('hotel');
    await recover();
    await expect(banner).toBeHidden();
  });
});

test("a device left by version 1.0.0 stays signed in, and follows the server's clock", async ({
  open,
  club,
  site,
}) => {
  const ada = await club.join('Ada');
  const booking = await club.book(ada, '10:00');
  const me = await ok(ada.api.get('/me'));
  const { cancellation, ...released } = booking;
  const data = { pages: [{ items: [{ ...released, status: 'cancelled' }], next: null }], pageParams: [null] };
  const queryKey = ['bookings', 'list', 'upcoming'];
  const lists = {
    buster: `${me.id} ${me.organisation.id}`,
    timestamp: site.now(),
    clientState: {
      mutations: [],
      queries: [
        {
          queryKey,
          queryHash: JSON.stringify(queryKey),
          state: { data, status: 'success', dataUpdatedAt: site.now() },
        },
      ],
    },
  };
  site.setClock(Date.parse(onMonday('09:52')));
  const page = await open(ada, '/', {
    async prepare(page) {
      await page.clock.setSystemTime(site.now() + 10 * millisecondsInMinute);
      await page.addInitScript((row) => localStorage.setItem('lists', row), JSON.stringify(lists));
    },
  });
  await bookingCards(page).click();
  await expect(button(page, 'Cancel booking')).toBeEnabled();
  await expect(text(page, 'In progress')).toBeHidden();
});

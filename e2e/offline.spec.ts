import type { Route } from '@playwright/test';
import { millisecondsInDay } from 'date-fns/constants';
import { expect, test } from './support/fixtures';
import { returnToApp, withoutLiveEvents } from './support/network';
import { alert, bookingCards, button, heading, storedOnDevice, tab, text, toggle } from './support/screen';

/** The profile call is left hanging: if it failed first, the lists would pause and never fail. */
async function serverAway(route: Route) {
  const request = route.request();
  if (request.resourceType() !== 'xhr') await route.continue();
  else if (!request.url().endsWith('/me')) await route.abort('connectionrefused');
}

test('the cache survives restarts while the server is away, shows its age, and catches up', async ({
  open,
  club,
  site,
}) => {
  const ada = await club.join('Ada');
  await club.book(ada, '10:00', { note: 'Doubles' });
  const page = await open(ada);
  await expect.poll(() => storedOnDevice(page)).toContain('Doubles');

  await page.goto('about:blank');
  await page.route('**', serverAway);
  await page.context().clock.setSystemTime(site.now() + 2.2 * millisecondsInDay);
  await page.goto('/');
  await expect(alert(page, 'The server is not answering')).toBeVisible();
  // The second restart reads what the first stored after its fetches had failed.
  await page.clock.runFor(2000);
  await page.reload();
  await expect(text(page, 'Last updated 2 days ago')).toBeVisible();
  await bookingCards(page).click();
  await expect(text(page, 'Doubles')).toBeVisible();
  await expect(button(page, 'Cancel booking')).toBeDisabled();
  await button(page, 'Back').click();

  await club.book(ada, '11:00');
  await page.unroute('**');
  await expect(alert(page, 'The server is not answering')).toBeHidden();
  await expect(bookingCards(page)).toHaveCount(2);
});

test("a manager's lists stay readable offline, and editing is disabled", async ({ open, club }) => {
  const page = await open(club.manager);
  await expect.poll(() => storedOnDevice(page)).toMatch(/(?=.*capabilityIds)(?=.*isPublic)/);
  await page.context().setOffline(true);

  await tab(page, 'Organisation').click();
  await expect(text(page, club.code)).toBeVisible();
  await expect(toggle(page, 'Public')).toBeDisabled();
  await expect(button(page, 'Regenerate code')).toBeDisabled();
  await tab(page, 'Resources').click();
  await expect(button(page, 'Add resource')).toBeDisabled();
  await button(page, /Court 1/).click();
  await expect(button(page, 'Save')).toBeDisabled();
  await expect(button(page, 'Delete resource')).toBeDisabled();
});

test('a list that fails says so and offers Retry', async ({ open, club }) => {
  const ada = await club.join('Ada');
  await club.book(ada, '10:00');
  const lists = /\/bookings\?/;
  const page = await open(ada, '/', {
    // A live connection would fetch the list again by itself.
    prepare: (page) =>
      Promise.all([withoutLiveEvents(page), page.route(lists, (route) => route.fulfill({ status: 500 }))]),
  });
  await expect(heading(page, 'Could not load')).toBeVisible();

  await page.unroute(lists);
  await button(page, 'Retry').click();
  await expect(bookingCards(page)).toHaveCount(1);

  await page.route(lists, (route) => route.fulfill({ status: 500 }));
  await returnToApp(page);
  await expect(alert(page, 'Could not refresh')).toBeVisible();
  await page.route(lists, () => undefined);
  await button(page, 'Retry').click();
  await expect(button(page, 'Retry')).toHaveAttribute('aria-busy', 'true');
});

// Booking, moving and cancelling on a bad network, with a wrong clock and under a hasty thumb.
import type { Page } from '@playwright/test';
import { ok } from '../server/test/support/api-client';
import { withEightCourts } from './support/eight-courts';
import { onMonday, upcoming } from './support/club';
import { expect, test } from './support/fixtures';
import { dropNextReply, gate, holdNextReply, onNextCall, withoutLiveEvents } from './support/network';
import {
  alert,
  answer,
  bookingCards,
  button,
  expectConsumerHome,
  radio,
  slot,
  slots,
  text,
  toast,
} from './support/screen';

const BOOKINGS = /\/bookings$/;
const ONE_BOOKING = /\/bookings\/[\w-]{36}$/;
const LOST_RACE = 'Booking Mon 1 Feb, 10:00–11:00 did not go through. This slot was just taken';

/** Keeps the page from learning how its writes ended, until the gate opens. */
async function holdSettling(page: Page) {
  const { open, opened } = gate();
  await page.route(/\/writes\/settle$/, (route) => opened.then(() => route.continue()));
  return open;
}

async function confirm(page: Page, time: string) {
  await slot(page, time).click();
  await button(page, 'Confirm').click();
}

async function dismiss(page: Page, result: string) {
  await expect(text(page, result)).toBeVisible();
  await button(page, /^OK: /).click();
}

test('a lost reply is settled before another booking, and told as the booking now is', async ({
  open,
  club,
}) => {
  const ada = await club.join('Ada');
  const page = await open(ada, '/app/book');
  let settle = await holdSettling(page);
  await dropNextReply(page, 'POST', BOOKINGS);
  await confirm(page, '10:00');
  await expect(text(page, 'Booking Mon 1 Feb, 10:00–11:00 may have gone through')).toBeVisible();
  await slot(page, '11:00').click();
  await expect(button(page, 'Confirm')).toBeDisabled();
  await expect(text(page, 'may have gone through')).toBeVisible();

  settle();
  await dismiss(page, 'Booked Court 1, Mon 1 Feb, 10:00–11:00');
  await expectConsumerHome(page);
  const [{ id }, ...others] = await upcoming(ada);
  expect(others).toEqual([]);
  expect((await ok(club.manager.api.get('/notifications'))).items).toHaveLength(1);

  await test.step("a move whose reply is lost does not undo a manager's change", async () => {
    settle = await holdSettling(page);
    await dropNextReply(page, 'PATCH', ONE_BOOKING);
    await bookingCards(page).click();
    await button(page, 'Reschedule').click();
    await confirm(page, '11:00');
    await expect(text(page, 'may have gone through')).toBeVisible();
    await ok(club.manager.api.patch(`/bookings/${id}`, { startsAt: onMonday('09:00') }));
    settle();
    await dismiss(page, 'Moved to Court 1, Mon 1 Feb, 09:00–10:00');
    expect(await upcoming(ada)).toMatchObject([{ localStart: '09:00' }]);
  });

  await test.step('a booking that was cancelled meanwhile is not called booked, even after a restart', async () => {
    await holdSettling(page);
    await dropNextReply(page, 'POST', BOOKINGS);
    await button(page, 'Book').click();
    await confirm(page, '11:00');
    await expect(text(page, 'may have gone through')).toBeVisible();
    await page.goto('about:blank');
    await page.unrouteAll({ behavior: 'ignoreErrors' });
    await ok(club.manager.api.delete(`/bookings/${(await upcoming(ada))[1].id}`));
    await dropNextReply(page, 'GET', ONE_BOOKING);
    await page.goto('/');
    await dismiss(page, '11:00–12:00 was booked, but has since been cancelled');
  });

  await test.step('nor is one whose slow reply comes after its cancellation', async () => {
    const reply = await holdNextReply(page, 'POST', BOOKINGS);
    await button(page, 'Book').click();
    await confirm(page, '11:00');
    await reply.answered;
    await button(page, 'Back').click();
    await ok(club.manager.api.delete(`/bookings/${(await upcoming(ada))[1].id}`));
    await expect(bookingCards(page).filter({ hasText: 'Cancelled' })).toHaveCount(2);
    await reply.release();
    await dismiss(page, '11:00–12:00 was booked, but has since been cancelled');
  });

  await test.step('a race that is lost after Back is told at home', async () => {
    const sent = gate();
    await onNextCall(page, 'POST', BOOKINGS, (route) => sent.opened.then(() => route.continue()));
    await button(page, 'Book').click();
    await confirm(page, '10:00');
    await button(page, 'Back').click();
    await club.book(await club.join('Ben'), '10:00');
    sent.open();
    await expect(text(page, LOST_RACE)).toBeVisible();
  });

  await test.step('a second tab leaves a request in flight alone, and settles it once its sender closes', async () => {
    const [sent, landed] = [gate(), gate()];
    await onNextCall(page, 'POST', BOOKINGS, (route) =>
      sent.opened.then(() => route.fetch()).then(landed.open),
    );
    await button(page, 'Book').click();
    await confirm(page, '11:00');
    const second = await page.context().newPage();
    await second.goto('/');
    await expect(alert(second, 'Booking Mon 1 Feb, 11:00–12:00…')).toBeVisible();
    sent.open();
    await landed.opened;
    await dismiss(second, LOST_RACE);
    await expect(text(page, LOST_RACE)).toBeHidden();
    await page.close();
    await dismiss(second, 'Booked Court 1, Mon 1 Feb, 11:00–12:00');
  });
});

test('without live events, a slot that changed is refused for its true reason', async ({ open, club }) => {
  const ada = await club.join('Ada');
  const page = await open(ada, '/app/book', { prepare: withoutLiveEvents });
  await slot(page, '11:00').click();
  await page.context().setOffline(true);
  await expect(button(page, 'Confirm')).toBeDisabled();
  await ok(club.manager.api.patch(`/rules/${club.court.ruleId}`, { dayEnd: '11:00' }));
  await page.context().setOffline(false);
  await expect(alert(page, 'This time is not offered')).toBeVisible();

  await slot(page, '09:00').click();
  await ok(club.manager.api.patch(`/capabilities/${club.match.id}`, { durationMin: 120 }));
  await button(page, 'Confirm').click();
  await expect(alert(page, 'Match now lasts 120 minutes')).toBeVisible();
  expect(await upcoming(ada)).toEqual([]);
  await confirm(page, '09:00');
  await expect(toast(page)).toContainText('09:00–11:00');

  await test.step('a cancellation whose reply is lost is not shown as Confirmed', async () => {
    const settle = await holdSettling(page);
    await dropNextReply(page, 'DELETE', ONE_BOOKING);
    await bookingCards(page).click();
    await expect(button(page, 'Cancel booking')).toBeEnabled();
    await page.route(/\/bookings[/?]/, (route) =>
      route.request().method() === 'GET' ? route.abort() : route.fallback(),
    );
    await button(page, 'Cancel booking').click();
    await answer(page, 'Cancel it').click();
    await expect(text(page, 'may have gone through')).toBeVisible();
    await expect(answer(page, 'Keep it')).toBeDisabled();
    await answer(page, 'Close').click();
    await expect(text(page, /^May have changed$/)).toBeVisible();
    await expect(text(page, 'Confirmed')).toBeHidden();

    await page.unroute(/\/bookings[/?]/);
    settle();
    await expect(text(page, 'Booking cancelled')).toBeVisible();
    await expect(text(page, 'Cancelled by you')).toBeVisible();
  });
});

test("Reschedule keeps the capability through a glance elsewhere, and goes by the server's clock", async ({
  open,
  club,
  site,
}) => {
  const { practice, courtIds } = await withEightCourts(club);
  const ada = await club.join('Ada');
  const { id } = await club.book(ada, '10:00', { resourceId: courtIds[1], capabilityId: practice.id });
  site.setClock(Date.parse(onMonday('09:52')));
  const page = await open(ada, `/app/bookings/${id}`, {
    prepare: (page) => page.clock.setSystemTime(Date.parse(onMonday('10:02'))),
  });
  await expect(text(page, /^Confirmed$/)).toBeVisible();
  await expect(button(page, 'Cancel booking')).toBeEnabled();

  await button(page, 'Reschedule').click();
  await radio(page, 'Court 1').click();
  await expect(text(page, 'Practice is not offered here')).toBeVisible();
  await expect(radio(page, /^Match/)).not.toBeChecked();
  await radio(page, 'Any').click();
  await expect(radio(page, /^Practice/)).toBeChecked();
  await expect(radio(page, '10:00 to 10:30, held now')).toBeDisabled();

  await ok(club.manager.api.delete(`/bookings/${id}`));
  await expect(text(page, 'This booking is cancelled')).toBeVisible();
  await expect(text(page, 'Held now')).toBeHidden();
});

test('a taken slot leaves its place, and no tap lands on one that has just moved', async ({ open, club }) => {
  const [ada, ben] = [await club.join('Ada'), await club.join('Ben')];
  await ok(club.manager.api.patch(`/rules/${club.court.ruleId}`, { dayStart: '08:00' }));
  const early = await club.book(ben, '08:00');
  const page = await open(ada, '/app/book', { hasTouch: true });
  await expect(slots(page)).toHaveCount(3);
  const place = await slot(page, '11:00').boundingBox();
  await club.book(ben, '09:00');
  await expect(slots(page)).toHaveText(['10:00', '11:00']);
  expect(await slot(page, '11:00').boundingBox()).toEqual(place);

  // What a finger on its way to 11:00 would meet, at the moment that a freed slot pushes it aside.
  const watch = await page.evaluateHandle(
    ({ x, y }) => ({
      met: new Promise((resolve) => {
        const look = () =>
          document.querySelector('[aria-label^="08:00"]') &&
          resolve(!!document.elementFromPoint(x + 9, y + 9).closest('[role=radio]'));
        new MutationObserver(look).observe(document.body, { childList: true, subtree: true });
      }),
    }),
    place,
  );
  await ok(ben.api.delete(`/bookings/${early.id}`));
  expect(await watch.evaluate(({ met }) => met)).toBe(false);

  await slot(page, '11:00').tap();
  await expect(slot(page, '11:00')).toBeChecked();
});

test('a line of choices is first drawn where it stays', async ({ open, club }) => {
  const { practice, courtIds } = await withEightCourts(club);
  const ada = await club.join('Ada');
  const { id } = await club.book(ada, '10:00', { resourceId: courtIds[7], capabilityId: practice.id });
  const page = await open(ada, `/app/bookings/${id}`);
  const watch = await page.evaluateHandle(() => ({
    firstPlace: new Promise((resolve) => {
      const look = () => {
        const chosen = document.querySelector('[aria-label=Resource] [aria-checked=true]');
        if (chosen) resolve(chosen.getBoundingClientRect().x);
      };
      new MutationObserver(look).observe(document.body, { childList: true, subtree: true });
    }),
  }));
  await button(page, 'Reschedule').click();
  await expect(radio(page, 'Court 8')).toBeInViewport({ ratio: 1 });
  const { x } = await radio(page, 'Court 8').boundingBox();
  expect(await watch.evaluate(({ firstPlace }) => firstPlace)).toBeCloseTo(x, -1);
});

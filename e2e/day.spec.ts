import type { Page } from '@playwright/test';
import { ok } from '../server/test/support/api-client';
import { growTo, hourText } from './support/busy-club';
import { MONDAY } from './support/club';
import { expect, test } from './support/fixtures';
import { alert, bookingCards, button, field, heading, radio, slot, text } from './support/screen';

const row = (page: Page, name: string) => page.getByRole('group', { name, exact: true });
const onDay = (page: Page, date: string) => radio(page, new RegExp(`^${date}(,|$)`));

test('among 62 bookings, one screen shows who is on which court at 18:00', async ({ open, club, site }) => {
  const courts = await growTo(club, 8);
  const players = await Promise.all(courts.map((_, at) => club.join(`Player ${at + 1}`)));
  await Promise.all(
    courts.map(async (resourceId, at) => {
      for (let hour = at < 2 ? 14 : 13; hour <= 20; hour++)
        await club.book(players[at]!, hourText(hour), { resourceId });
    }),
  );
  site.setClock(Date.parse(`${MONDAY}T18:10:00+01:00`));
  const page = await open(club.manager);
  await button(page, 'Not now').click();
  await expect(text(page, '62 bookings')).toBeVisible();
  const atSix = button(page, /18:00–19:00/);
  async function expectAllEightInView(shown: (court: number) => RegExp) {
    await expect(atSix).toHaveText(courts.map((_, at) => shown(at + 1)));
    for (const booking of await atSix.all()) await expect(booking).toBeInViewport({ ratio: 1 });
  }

  await test.step('in the list, which keeps its place on Back', async () => {
    await expect(bookingCards(page).first()).toHaveText('Court 313:00–14:00 · MatchPlayer 3');
    await page.mouse.move(200, 600);
    await expect(async () => {
      await page.mouse.wheel(0, 500);
      await heading(page, '18:00').evaluate((title) => title.scrollIntoView(), null, { timeout: 200 });
      await expect(heading(page, '19:00')).toBeInViewport({ timeout: 200 });
    }).toPass({ intervals: [0] });
    const shown = (court: number) => new RegExp(`^Court ${court}.*In progressPlayer ${court}$`);
    await expectAllEightInView(shown);
    await atSix.first().click();
    await button(page, 'Back').click();
    await expectAllEightInView(shown);
  });

  await test.step('in the grid, which opens at now', async () => {
    await radio(page, 'Grid').click();
    await expectAllEightInView((court) => new RegExp(`^Player ${court}$`));
    await expect(page.getByRole('img', { name: /^Now, 18:1\d$/ })).toBeInViewport();
    await expect(button(page, /Free/)).toHaveCount(8);
  });

  await test.step('a free cell books for a member, and the grid shows it', async () => {
    await button(page, 'Court 2, 21:00–22:00, Free. Book for a member').click();
    await button(page, /Player 5/).click();
    await expect(slot(page, '21:00')).toBeChecked();
    await button(page, 'Confirm').click();
    await expect(button(page, 'Court 2, 21:00–22:00, Player 5, Match')).toBeInViewport();
  });

  await test.step('a cell that goes while the member is picked is said not to be free', async () => {
    await button(page, 'Court 3, 21:00–22:00, Free. Book for a member').click();
    await club.book(players[0]!, '21:00', { resourceId: courts[2] });
    await button(page, /Player 6/).click();
    await expect(alert(page, /21:00 is not free|just taken/)).toBeVisible();
    await expect(button(page, 'Confirm')).toBeDisabled();
  });
});

test('the week stays current day by day and reads offline, and the grid takes 80 resources', async ({
  open,
  club,
}) => {
  const courts = await growTo(club, 80);
  const ada = await club.join('Ada');
  const page = await open(club.manager, '/app/manage/bookings?view=grid', {
    viewport: { width: 1280, height: 800 },
  });
  const datesRead: string[] = [];
  page.on('request', (request) => datesRead.push(...new URL(request.url()).searchParams.getAll('date')));
  const fetched = (words: string) =>
    page.waitForResponse(
      async (reply) => /date=2027-02-05/.test(reply.url()) && (await reply.text()).includes(words),
    );

  await test.step('it fills the window, and draws only the rows near it', async () => {
    await expect(row(page, 'Court 1')).toBeVisible();
    expect((await page.getByRole('main').boundingBox())!.width).toBe(1280);
    expect(await page.getByRole('group', { name: /^Court/ }).count()).toBeLessThan(30);
    await page.mouse.move(600, 600);
    await page.mouse.wheel(0, 5000);
    await expect(row(page, 'Court 80')).toBeInViewport();
    await expect(text(page, /^12:00$/)).toBeInViewport();
    await page.mouse.wheel(0, -5000);
  });

  await test.step('a booking fetches only its own day', async () => {
    // The first try may meet the reads that follow connecting.
    let hour = 8;
    await expect(async () => {
      datesRead.length = 0;
      await club.book(ada, hourText(hour++));
      await expect.poll(() => datesRead, { timeout: 2000 }).toEqual([MONDAY, MONDAY]);
    }).toPass();
  });

  await test.step('a day that was never opened is there offline', async () => {
    await Promise.all([
      fetched('Ada'),
      fetched('Repair'),
      club.book(ada, '', { startsAt: '2027-02-05T10:00:00+01:00' }),
      ok(
        club.manager.api.post('/closures', {
          resourceIds: [courts[1]],
          validFrom: '2027-02-05',
          reason: 'Repair',
        }),
      ),
    ]);
    await page.context().setOffline(true);
    await onDay(page, 'Fri 5 Feb').click();
    await expect(button(page, 'Court 1, 10:00–11:00, Ada, Match')).toBeVisible();
    await expect(button(page, 'Court 2, 08:00–22:00, Closed: Repair')).toBeVisible();
    await expect(button(page, /^Court 1, 11:00–12:00, Free/)).toBeDisabled();
    await page.context().setOffline(false);
  });

  await test.step('an empty day says why', async () => {
    await onDay(page, 'Sat 6 Feb').click();
    await expect(heading(page, 'No opening hours this day')).toBeVisible();
    await radio(page, 'List').click();
    await button(page, 'Go to a date').click();
    await field(page, 'Day').fill('2026-11-02');
    await expect(text(page, 'This day is over')).toBeVisible();
    await field(page, 'Day').fill('2027-02-05');
    await button(page, 'Resource: All resources').click();
    await radio(page, 'Court 2').click();
    await expect(heading(page, 'No bookings of Court 2 this day')).toBeVisible();
  });

  await test.step('the day and the filter outlast a reload and a reschedule', async () => {
    await button(page, 'Resource: Court 2').click();
    await radio(page, 'Court 1').click();
    await page.reload();
    await bookingCards(page).click();
    await button(page, 'Reschedule').click();
    await slot(page, '11:00').click();
    await button(page, 'Confirm').click();
    await expect(heading(page, 'Booking')).toBeVisible();
    await button(page, 'Back').click();
    await expect(bookingCards(page)).toHaveText([/^Court 1.*11:00–12:00.*Ada/]);
    await expect(button(page, 'Resource: Court 1')).toBeVisible();
  });

  await test.step('the bookings outside the hours are listed by day, and follow the rules', async () => {
    const openOn = (weekdays: number[]) =>
      ok(club.manager.api.patch(`/rules/${club.court.ruleId}`, { weekdays }));
    await openOn([1]);
    await page.goto(`/app/manage/upcoming?resource=${club.court.id}&outsideHours=true`);
    await expect(heading(page, 'Fri 5 Feb')).toBeVisible();
    await expect(bookingCards(page)).toHaveText([/^Court 1.*11:00–12:00.*Ada/]);
    await openOn([1, 5]);
    await expect(heading(page, 'None outside the hours')).toBeVisible();
  });
});

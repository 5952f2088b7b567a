import type { Locator, Page } from '@playwright/test';
import { allPages, ok } from '../server/test/support/api-client';
import { growTo, hourText } from './support/busy-club';
import { MONDAY, upcoming, type Club } from './support/club';
import { expect, test } from './support/fixtures';
import { dropNextReply } from './support/network';
import { alert, answer, button, checkbox, field, heading, tab, text, toast, toggle } from './support/screen';
import { countTaps } from './support/taps';

const closuresOf = (club: Club) => allPages(club.manager.api, '/closures');
const question = (page: Page) => page.getByRole('dialog');

test('a court is closed for a week and its 45 bookers told, and all 8 for Easter, each within 10 taps', async ({
  open,
  club,
}) => {
  const courts = await growTo(club, 8);
  const bookers = await Promise.all(Array.from({ length: 45 }, (_, at) => club.join(`Member ${at + 1}`)));
  await Promise.all(
    bookers.map((booker, at) => {
      const startsAt = `2027-02-0${(at % 5) + 1}T${hourText(8 + Math.floor(at / 5))}:00+01:00`;
      return club.book(booker, '', { resourceId: courts[2], startsAt });
    }),
  );
  const spared = await club.book(bookers[0]!, '20:00');
  await club.book(bookers[1]!, '', { resourceId: courts[7], startsAt: '2027-03-29T10:00:00+02:00' });
  const page = await open(club.manager);

  const taps = await countTaps(page);

  async function close(choose: Locator, reason: string, first: string, last: string, inside: RegExp) {
    const before = await taps();
    await tab(page, 'Resources').click();
    await button(page, /^Closures/).click();
    await button(page, 'Add closure').click();
    await choose.click();
    await field(page, 'Reason').fill(reason);
    await field(page, 'First date').fill(first);
    await field(page, 'Last date').fill(last);
    await button(page, 'Save').click();
    await expect(question(page)).toContainText(inside);
    await question(page)
      .getByRole('button', { name: /^Cancel \d+ booking/ })
      .click();
    await expect(button(page, new RegExp(`^${reason}`))).toBeVisible();
    expect((await taps()) - before).toBeLessThanOrEqual(10);
  }

  await close(checkbox(page, 'Court 3'), 'Resurfacing', MONDAY, '2027-02-07', /45 bookings fall.*Member 1/);
  await expect(toast(page)).toContainText('Closure saved. 45 bookings cancelled');
  for (const { api } of bookers) {
    const { items } = await ok(api.get('/notifications'));
    expect(items).toMatchObject([{ kind: 'cancelled', reason: 'Resurfacing' }]);
  }
  expect(await upcoming(bookers[0]!)).toEqual([spared]);

  await button(page, 'Back').click();
  await tab(page, 'Bookings').click();
  await close(
    toggle(page, 'All resources'),
    'Easter',
    '2027-03-26',
    '2027-03-29',
    /1 booking falls.*Court 8/,
  );
  expect(await closuresOf(club)).toMatchObject([
    { resourceIds: [courts[2]], validFrom: MONDAY, validTo: '2027-02-07', cancelled: 45 },
    { resourceIds: null, validFrom: '2027-03-26', validTo: '2027-03-29', cancelled: 1 },
  ]);
});

test('a weekly closure asks again about a booking that was not shown, and survives edits by two managers', async ({
  open,
  club,
}) => {
  const [ada, ben] = [await club.join('Ada'), await club.join('Ben')];
  await club.book(ada, '09:00');
  const page = await open(club.manager, `/app/manage/closures?resourceId=${club.court.id}`);
  await button(page, 'New closure').click();
  await button(page, 'Remove the last date').click();
  await toggle(page, 'Only some weekdays').click();
  await checkbox(page, 'Mon').click();
  await toggle(page, 'Only some hours').click();
  await field(page, 'End').fill('11:00');

  await test.step('a switch gives back what it hid, and a missing reason is named', async () => {
    for (const name of ['All resources', 'Only some weekdays', 'Only some hours'])
      for (let times = 0; times < 2; times++) await toggle(page, name).click();
    await button(page, /1 booking falls inside/).click();
    await answer(page, 'Keep them').click();
    await expect(alert(page, 'Enter a reason')).toBeVisible();
    await field(page, 'Reason').fill('League');
  });

  await test.step('a booking that arrives behind the list is not cancelled', async () => {
    await button(page, 'Save').click();
    await expect(question(page)).toContainText('Ada');
    await club.book(ben, '10:00');
    await answer(page, 'Cancel 1 booking').click();
    await expect(question(page)).toContainText(/2 bookings fall inside.*Ben.*nothing was saved/);
    expect(await closuresOf(club)).toEqual([]);
    await answer(page, 'Keep them').click();
    await expect(button(page, /League.*Court 1.*From Fri 29 Jan.*Mon · 09:00–11:00/)).toBeVisible();
    expect([...(await upcoming(ada)), ...(await upcoming(ben))]).toHaveLength(2);
  });

  const [{ id }] = await closuresOf(club);
  await test.step("an edit keeps the other manager's change, and the kept bookings", async () => {
    await button(page, /^League/).click();
    await field(page, 'Reason').fill('Club league');
    await ok(club.manager.api.patch(`/closures/${id}`, { weekdays: [1, 3] }));
    await button(page, 'Save').click();
    await answer(page, 'Keep mine').click();
    await expect(button(page, /Club league.*Mon, Wed/)).toBeVisible();
    expect(await upcoming(ada)).toHaveLength(1);
  });

  await test.step('kept bookings can still be cancelled, and a lost reply ends with the count', async () => {
    await button(page, /^Club league/).click();
    await button(page, /2 bookings fall inside/).click();
    await dropNextReply(page, 'PATCH', /\/closures\//);
    await answer(page, 'Cancel 2 bookings').click();
    await expect(text(page, 'Closure saved. 2 bookings cancelled')).toBeVisible();
    expect(await upcoming(ada)).toEqual([]);
  });

  await button(page, /^Club league/).click();
  await button(page, 'Delete closure').click();
  await answer(page, 'Delete').click();
  await expect(heading(page, 'Nothing is closed')).toBeVisible();
});

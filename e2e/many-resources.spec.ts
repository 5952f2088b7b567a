import { allPages, ok } from '../server/test/support/api-client';
import { MONDAY, type Club } from './support/club';
import { expect, test } from './support/fixtures';
import { alert, button, checkbox, day, field, slots, tab, text, toast } from './support/screen';
import { countTaps } from './support/taps';

const addBare = (club: Club, names: string[]) =>
  Promise.all(names.map((name) => ok(club.manager.api.post('/resources', { name }))));

const numbered = (word: string, first: number, last: number) =>
  Array.from({ length: last - first + 1 }, (_, at) => `${word} ${first + at}`);

test("7 more courts get the first one's hours within 12 taps, picked one by one", async ({ open, club }) => {
  const { api } = club.manager;
  const courts = numbered('Court', 2, 8);
  await addBare(club, [...courts, 'Sauna']);
  await club.addResource('Hall');
  await ok(
    api.post('/rules', {
      resourceId: club.court.id,
      capabilityIds: [club.match.id],
      weekdays: [6, 7],
      dayStart: '10:00',
      dayEnd: '16:00',
    }),
  );
  const page = await open(club.manager);
  const taps = await countTaps(page);

  await tab(page, 'Resources').click();
  await button(page, /^Court 1/).click();
  await button(page, /^Availability/).click();
  await button(page, 'Copy to others').click();
  await expect(checkbox(page, /^Hall.*Gets 1 rule, beside 1 of its own$/)).toBeVisible();
  for (const name of courts) await checkbox(page, new RegExp(`^${name}`)).click();
  await expect(text(page, 'Adds 14 rules to 7 resources.')).toBeVisible();
  await button(page, 'Copy').click();
  await expect(toast(page)).toContainText('Added 14 rules to 7 resources');
  expect(await taps()).toBeLessThanOrEqual(12);
  expect(await allPages(api, '/rules')).toHaveLength(17);

  await button(page, 'Copy to others').click();
  await expect(checkbox(page, /^Court 2.*Has these hours already/)).toBeDisabled();
  await button(page, 'Select all').click();
  await expect(text(page, 'Adds 3 rules to 2 resources.')).toBeVisible();
  await field(page, 'Search resources').fill('hall');
  await button(page, 'Clear all').click();
  await expect(text(page, 'Adds 2 rules to 1 resource.')).toBeVisible();
});

test('80 resources are searched, and show their hours or why they cannot be booked', async ({
  open,
  club,
}) => {
  await addBare(club, numbered('Desk', 1, 76));
  await club.addResource('Łódź Room', { dayEnd: '09:30' });
  await club.addResource('Old Room', { validTo: '2027-01-28' });
  const { id } = await club.addResource('Zen Room');
  const page = await open(club.manager, '/app/manage/resources');
  const search = field(page, 'Search resources');
  await expect(button(page, /^Court 1.*Mon–Fri 09:00–12:00.*Match/)).toBeVisible();

  await search.fill(' room LODZ');
  await expect(button(page, /^Łódź Room.*its hours are too short for a slot/)).toBeVisible();
  await expect(text(page, '1 of 80 resources')).toBeVisible();
  await search.fill('room');
  await expect(button(page, /^Old Room.*its rules have ended/)).toBeVisible();
  await ok(club.manager.api.patch(`/resources/${id}`, { name: 'Blue Room' }));
  // The list reuses its rows, so only their places on screen give the order.
  const topOf = async (name: RegExp) => (await button(page, name).boundingBox())!.y;
  await expect.poll(async () => (await topOf(/^Blue Room/)) < (await topOf(/^Łódź Room/))).toBe(true);
  await search.fill('desk 7');
  await expect(text(page, '8 of 80 resources')).toBeVisible();
  await search.fill('nowhere');
  await expect(text(page, 'No resource matches')).toBeVisible();

  await button(page, 'Add resource').click();
  await field(page, 'Name').fill('desk  7');
  await expect(alert(page, 'Another resource is called “Desk 7” already')).toBeVisible();
});

test('a rename makes a member who is choosing a slot fetch that resource and nothing else', async ({
  open,
  club,
}) => {
  // With one free day, Book has no others to fetch ahead.
  const oneDay = { validFrom: MONDAY, validTo: MONDAY };
  await ok(club.manager.api.patch(`/rules/${club.court.ruleId}`, oneDay));
  const hall = await club.addResource('Hall', oneDay);
  const page = await open(await club.join('Ada'));
  await button(page, 'Book').click();
  await day(page, 'Mon 1 Feb').click();
  await expect(slots(page)).toHaveCount(3);
  const rename = async (name: string) => {
    await ok(club.manager.api.patch(`/resources/${hall.id}`, { name }));
    await expect(text(page, name)).toBeVisible();
  };

  // The first one also waits out the reads of opening the screen.
  await rename('Great Hall');
  const asked: string[] = [];
  page.on(
    'request',
    (request) => request.resourceType() === 'xhr' && asked.push(new URL(request.url()).pathname),
  );
  await rename('Small Hall');
  expect(asked).toEqual([`/resources/${hall.id}`]);
});

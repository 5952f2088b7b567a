import type { Page } from '@playwright/test';
import { allPages, ok } from '../server/test/support/api-client';
import { expect, test } from './support/fixtures';
import { dropNextReply, withoutLiveEvents } from './support/network';
import { alert, answer, button, checkbox, field, heading, tab, text } from './support/screen';

// The API stands in for a second manager.

const question = (page: Page) => page.getByRole('dialog');

test('two managers editing one rule lose no weekday or capability', async ({ open, club }) => {
  const { api } = club.manager;
  const [lesson, drill] = [await club.addCapability('Lesson', 30), await club.addCapability('Drill', 15)];
  const path = `/rules/${club.court.ruleId}`;
  const stored = () => ok(api.get(path));
  await ok(api.patch(path, { weekdays: [2, 4] }));
  const page = await open(club.manager, `/app/manage/resource/${club.court.id}/availability`);
  const ticked = (group: string) =>
    page.getByRole('group', { name: group }).getByRole('checkbox', { checked: true });
  const openRule = () => button(page, /09:00–/).click();
  const saveOver = async (changes: object) => {
    const listed = page.waitForResponse(/\/rules\?resource|\/rules\?.*&resource/);
    await ok(api.patch(path, changes));
    await listed;
    await button(page, 'Save').click();
  };

  await test.step('keeping mine replaces only what I changed', async () => {
    await openRule();
    await checkbox(page, 'Fri').click();
    await saveOver({ weekdays: [1, 2, 4], capabilityIds: [club.match.id, lesson.id] });
    await expect(question(page)).toContainText(
      /Theirs: Lesson, Match.*Theirs: Mon, Tue, Thu.*Yours: Tue, Thu, Fri/,
    );
    await answer(page, 'Keep mine').click();
    await expect(heading(page, 'Availability')).toBeVisible();
    expect(await stored()).toMatchObject({ weekdays: [2, 4, 5], capabilityIds: [club.match.id, lesson.id] });
  });

  await test.step('two edits that are wrong together say so, and can be corrected', async () => {
    await openRule();
    await field(page, 'Start').fill('11:00');
    await saveOver({ dayEnd: '10:00' });
    await answer(page, 'Keep mine').click();
    await expect(alert(page, 'The end must be after the start')).toBeVisible();
    await field(page, 'Start').fill('09:00');
    await checkbox(page, 'Drill').click();
    await checkbox(page, 'Sat').click();
  });

  await test.step('a ticked capability that is deleted does not block Save', async () => {
    await ok(api.delete(`/capabilities/${drill.id}`));
    await expect(ticked('Capabilities')).toHaveText(['Lesson', 'Match']);
    await button(page, 'Save').click();
    await expect(heading(page, 'Availability')).toBeVisible();
    expect(await stored()).toMatchObject({ weekdays: [2, 4, 5, 6], dayEnd: '10:00' });
  });

  await test.step("a deleted resource's screens offer nothing to edit", async () => {
    await openRule();
    await ok(api.delete(`/resources/${club.court.id}`));
    for (const title of ['Edit rule', 'Availability']) {
      await expect(heading(page, title)).toBeVisible();
      await expect(heading(page, 'Not found')).toBeVisible();
      await expect(page.getByRole('button')).toHaveCount(1);
      await button(page, 'Back').click();
    }
  });
});

test('without live events, a later Save overwrites no capability or resource unseen', async ({
  open,
  club,
}) => {
  const { api } = club.manager;
  const page = await open(club.manager, '/app/manage/capabilities', { prepare: withoutLiveEvents });
  await button(page, /^Match/).click();
  await field(page, 'Name').fill('Singles');
  await ok(api.patch(`/capabilities/${club.match.id}`, { durationMin: 90 }));
  await button(page, 'Save').click();
  await expect(question(page)).toContainText('Theirs: 90 minutes');
  await answer(page, 'Keep mine').click();
  await expect(button(page, /Singles.*1 h 30 min/)).toBeVisible();

  await tab(page, 'Resources').click();
  await button(page, /^Court 1/).click();
  await field(page, 'Name').fill('Mine');
  await ok(api.patch(`/resources/${club.court.id}`, { name: 'Theirs' }));
  await button(page, 'Save').click();
  await answer(page, 'Keep theirs').click();
  await expect(field(page, 'Name')).toHaveValue('Theirs');
  await field(page, 'Name').fill('Ours');
  await button(page, 'Save').click();
  await expect(button(page, /^Ours/)).toBeVisible();
});

test('a lost reply creates no second capability, resource or rule', async ({ open, club }) => {
  const page = await open(club.manager, '/app/manage/capabilities');
  const saveUnanswered = async (kind: string, done: string) => {
    await dropNextReply(page, 'POST', new RegExp(`/${kind}$`));
    await button(page, 'Save').click();
    await expect(text(page, done)).toBeVisible();
    await expect(button(page, 'Save')).toHaveCount(0);
    expect(await allPages(club.manager.api, `/${kind}`)).toHaveLength(2);
  };

  await button(page, 'Add capability').click();
  await field(page, 'Name').fill('match ');
  await expect(alert(page, 'Another capability is called “Match” already')).toBeVisible();
  await field(page, 'Name').fill('Lesson');
  await saveUnanswered('capabilities', 'Capability saved');

  await tab(page, 'Resources').click();
  await button(page, 'Add resource').click();
  await field(page, 'Name').fill('Court 2');
  await saveUnanswered('resources', 'Resource saved');

  await button(page, 'Add rule').click();
  await checkbox(page, 'Lesson').click();
  await saveUnanswered('rules', 'Rule saved');
});

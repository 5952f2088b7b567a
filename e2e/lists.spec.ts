import { ok } from '../server/test/support/api-client';
import { expect, test } from './support/fixtures';
import { answer, button, tab, text } from './support/screen';

test('a list keeps its place under another screen, also when it loses a row there', async ({
  open,
  club,
}) => {
  const { api } = club.manager;
  for (let number = 10; number < 70; number++)
    await ok(api.post('/capabilities', { name: `Lesson ${number}`, durationMin: 30 }));
  const page = await open(club.manager, '/', { reducedMotion: 'no-preference' });
  await tab(page, 'Capabilities').click();
  await button(page, /Lesson 10/).hover();
  const row = button(page, /Lesson 68/);
  await expect(async () => {
    await page.mouse.wheel(0, 1000);
    await expect(button(page, /Match/)).toBeInViewport({ ratio: 1, timeout: 200 });
  }).toPass({ intervals: [0] });
  const place = await row.boundingBox();

  await row.click();
  await button(page, 'Back').click();
  await tab(page, 'Resources').click();
  await tab(page, 'Capabilities').click();
  await expect.poll(() => row.boundingBox()).toEqual(place);

  await button(page, /Lesson 69/).click();
  await button(page, 'Delete capability').click();
  await answer(page, 'Delete').click();
  await expect(row).toBeInViewport();
  await expect(text(page, 'Lesson 69')).toBeHidden();
});

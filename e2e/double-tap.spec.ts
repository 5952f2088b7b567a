// The page's clock stands still between the taps, so that they are 200 ms apart on any machine.
import type { Locator, Page } from '@playwright/test';
import { expect, test } from './support/fixtures';
import { ALL_WRITES } from './support/writes/all-writes';
import { sample } from './support/writes/write-kind';

const PHONES = [
  { width: 375, height: 667 },
  { width: 390, height: 844 },
];
const HARMFUL =
  /^(delete|remove|leave|cancel|decline|withdraw|regenerate|confirm|allow|join|book|move|close|make)/;

/** Taps twice on one spot, and gives the name of whatever control the second tap reached. */
async function tapTwice(page: Page, control: Locator, between: () => Promise<unknown>) {
  await page.waitForLoadState('networkidle');
  await control.evaluate((element) => element.scrollIntoView({ block: 'nearest' }));
  await control.tap({ trial: true });
  await page.clock.pauseAt((await page.evaluate(() => Date.now())) + 3000);
  const { x, y, width, height } = (await control.boundingBox())!;
  const tap = () => page.touchscreen.tap(x + width / 2, y + height / 2);
  await tap();
  await between();
  await page.clock.runFor(200);
  const touched = await page.evaluateHandle(() => {
    const names: string[] = [];
    addEventListener(
      'touchstart',
      ({ target }) => {
        const control = (target as Element).closest('button:enabled, input:enabled, a, [tabindex="0"]');
        if (control) names.push(control.ariaLabel ?? control.textContent);
      },
      { once: true, capture: true },
    );
    return names;
  });
  await tap();
  await page.clock.resume();
  return touched.jsonValue();
}

const harmfulWrites = Object.entries(ALL_WRITES).filter(([kind]) => HARMFUL.test(kind));

for (const [turn, [kind, prepare]] of harmfulWrites.entries()) {
  for (const viewport of sample(PHONES, turn)) {
    test(`${kind}, with every tap doubled, at ${viewport.width}x${viewport.height}`, async ({
      open,
      club,
      site,
    }) => {
      const { by, at, fill, opener, sender, stored } = await prepare(club, site);
      const page = await open(by, `/app/${at}`, { viewport, hasTouch: true, isMobile: true });
      await fill?.(page);
      let [sent, answered] = [0, 0];
      page.on('request', (request) => request.headers()['idempotency-key'] && sent++);
      page.on('requestfinished', (request) => request.headers()['idempotency-key'] && answered++);

      if (opener) {
        expect(
          await tapTwice(page, opener(page), () => expect(page.getByRole('dialog')).toBeVisible()),
        ).toEqual([]);
        await expect(sender(page)).toBeEnabled();
        expect(sent).toBe(0);
      }
      expect(await tapTwice(page, sender(page), () => expect.poll(() => answered).toBe(1))).toEqual([]);
      expect(Number(await stored())).toBe(1);
      await expect(page.getByRole('dialog')).toBeHidden();
      expect(sent).toBe(1);
    });
  }
}

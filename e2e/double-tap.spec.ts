// The page's clock stands still between the taps, so that they are 200 ms apart on any machine.
import type { Locator, Page } from '@playwright/test';
import { expect, test } from './support/fixtures';
import { arriveAt, roundsOf, WRITES_BY_SUBJECT } from './support/writes/all-writes';
import type { Write } from './support/writes/write-kind';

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

async function happensOnce(page: Page, { fill, opener, sender, stored }: Write) {
  await fill?.(page);
  let [sent, answered] = [0, 0];
  page.on('request', (request) => request.headers()['idempotency-key'] && sent++);
  page.on('requestfinished', (request) => request.headers()['idempotency-key'] && answered++);

  if (opener) {
    expect(await tapTwice(page, opener(page), () => expect(page.getByRole('dialog')).toBeVisible())).toEqual(
      [],
    );
    await expect(sender(page)).toBeEnabled();
    expect(sent).toBe(0);
  }
  expect(await tapTwice(page, sender(page), () => expect.poll(() => answered).toBe(1))).toEqual([]);
  expect(Number(await stored())).toBe(1);
  await expect(page.getByRole('dialog')).toBeHidden();
  expect(sent).toBe(1);
}

for (const [subject, kinds] of Object.entries(WRITES_BY_SUBJECT)) {
  for (const round of roundsOf(PHONES)) {
    test(`a second tap does no harm to ${subject}, round ${round}`, async ({ open, site }) => {
      const page = await open(null, 'about:blank', { hasTouch: true, isMobile: true });
      const harmful = Object.entries(kinds).filter(([kind]) => HARMFUL.test(kind));
      for (const [turn, [kind, prepare]] of harmful.entries()) {
        const phone = PHONES[(round + turn) % PHONES.length]!;
        await page.setViewportSize(phone);
        await test.step(`${kind}, at ${phone.width}x${phone.height}`, async () =>
          happensOnce(page, await arriveAt(page, site, prepare)));
      }
    });
  }
}

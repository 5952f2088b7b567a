// Every kind of write meets a fault on its way. What the screen finally says must be what is stored.
import type { Page, Route } from '@playwright/test';
import { expect, test } from './support/fixtures';
import { DATABASE_DOWN, hurryTimeouts, returnToApp, withHurriedTimeouts } from './support/network';
import { answer, button, text } from './support/screen';
import { arriveAt, roundsOf, WRITES_BY_SUBJECT } from './support/writes/all-writes';
import type { Write } from './support/writes/write-kind';

/** `send` hands the request to the server. A request that is not sent in time arrives after the app has given up. */
type Fault = (held: { page: Page; route: Route; send: () => Promise<unknown> }) => Promise<unknown>;

async function leave(page: Page) {
  for (const way of [answer(page, 'Close'), button(page, 'Back')])
    if (await way.isVisible()) return way.click();
}

const FAULTS: [string, Fault][] = [
  ['a lost reply', ({ route, send }) => send().then(() => route.abort())],
  ['a lost request', ({ route }) => route.abort()],
  ['a reload after it arrives', ({ page, send }) => send().then(() => page.reload())],
  ['a hang', ({ page }) => hurryTimeouts(page)],
  [
    'leaving, and a lost reply',
    ({ page, route, send }) =>
      leave(page)
        .then(send)
        .then(() => route.abort()),
  ],
  ['a 503', ({ route }) => route.fulfill(DATABASE_DOWN)],
  ['a reload before it arrives', ({ page }) => page.reload()],
];

async function sendAndHold(page: Page, { fill, opener, sender }: Write) {
  await fill?.(page);
  await opener?.(page).click();
  let hold: ((route: Route) => void) | undefined;
  const held = new Promise<Route>((resolve) => (hold = resolve));
  await page.route(/^(?!.*\/assets\/)/, (route) => {
    if (!hold || !route.request().headers()['idempotency-key']) return route.fallback();
    hold(route);
    hold = undefined;
  });
  await sender(page).click();
  return held;
}

async function endsKnown(page: Page, write: Write, [fault, strike]: (typeof FAULTS)[number]) {
  const stored = async () => Number(await write.stored());
  const route = await sendAndHold(page, write);
  const request = route.request();
  let hasArrived = false;
  const send = () => {
    hasArrived = true;
    const { pathname, search } = new URL(request.url());
    const key = { 'idempotency-key': request.headers()['idempotency-key'] };
    return write.by.api.request(
      request.method(),
      pathname + search,
      request.postDataJSON() ?? undefined,
      key,
    );
  };
  await strike({ page, route, send });
  await returnToApp(page);

  const [done, failed] = [text(page, write.done), text(page, 'did not go through')];
  if (hasArrived) {
    await expect(done.first()).toBeVisible();
    await expect(failed).toHaveCount(0);
  } else {
    await expect(failed.first()).toBeVisible();
    expect((await send()).body.code).toBe('withdrawn');
    expect(await stored()).toBe(0);
    await expect(done).toHaveCount(0);
    if (!fault.includes('reload')) await write.sender(page).click();
  }
  await expect(text(page, 'may have gone through')).toHaveCount(0);
  await expect.poll(stored).toBe(fault === 'a reload before it arrives' ? 0 : 1);
}

for (const [subject, kinds] of Object.entries(WRITES_BY_SUBJECT)) {
  for (const round of roundsOf(FAULTS)) {
    test(`every write of ${subject} ends known, round ${round}`, async ({ open, site }) => {
      const page = await open(null, 'about:blank', { prepare: withHurriedTimeouts });
      for (const [turn, [kind, prepare]] of Object.entries(kinds).entries()) {
        const fault = FAULTS[(round + turn) % FAULTS.length]!;
        await test.step(`${kind}, through ${fault[0]}`, async () =>
          endsKnown(page, await arriveAt(page, site, prepare), fault));
      }
    });
  }
}

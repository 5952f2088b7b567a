import { expect, type Page, type Route } from '@playwright/test';

/** Leaves the page without live events, as behind a proxy that blocks WebSockets. */
export const withoutLiveEvents = (page: Page) => page.routeWebSocket(/socket\.io/, () => undefined);

/** Waits for the code of Book, which the app fetches once its first screen is up. */
export const bookScreenDownloaded = (page: Page) =>
  expect
    .poll(() => page.evaluate(() => Object.keys((self as any).appParts).join()))
    .toMatch(/(?=.*\/book\.screen-)(?=.*\/shared-)/);

export function gate() {
  let open!: () => void;
  const opened = new Promise<void>((resolve) => (open = resolve));
  return { open, opened };
}

/** Handles the next matching API call, and lets every other one through. */
export async function onNextCall(page: Page, method: string, url: RegExp, handle: (route: Route) => unknown) {
  let isSpent = false;
  await page.route(url, (route) => {
    const request = route.request();
    if (isSpent || request.method() !== method || request.resourceType() !== 'xhr') return route.fallback();
    isSpent = true;
    return handle(route);
  });
}

/** The server acts on the next matching call, but its reply never arrives. */
export const dropNextReply = (page: Page, method: string, url: RegExp) =>
  onNextCall(page, method, url, async (route) => {
    await route.fetch();
    await route.abort('connectionreset');
  });

/** The server answers the next matching call, and the page gets that reply only on `release`. */
export async function holdNextReply(page: Page, method: string, url: RegExp) {
  const [answered, released, delivered] = [gate(), gate(), gate()];
  await onNextCall(page, method, url, async (route) => {
    const response = await route.fetch();
    answered.open();
    await released.opened;
    await route.fulfill({ response });
    await route
      .request()
      .response()
      .then((reply) => reply?.finished());
    delivered.open();
  });
  return { answered: answered.opened, release: () => (released.open(), delivered.opened) };
}

/** Lets `hurryTimeouts` work. Run it before the app loads. */
export const withHurriedTimeouts = (page: Page) =>
  page.addInitScript(() => {
    const { send } = XMLHttpRequest.prototype;
    const out = new Set<XMLHttpRequest>();
    XMLHttpRequest.prototype.send = function (body) {
      out.add(this);
      this.addEventListener('loadend', () => out.delete(this));
      send.call(this, body);
    };
    addEventListener('hurry', () =>
      out.forEach((request) => request.ontimeout?.(new ProgressEvent('timeout'))),
    );
  });

/** Times out the calls that are under way, since moving the page's clock does not. */
export const hurryTimeouts = (page: Page) => page.evaluate(() => dispatchEvent(new Event('hurry')));

/** Puts `handle` in the server's place for every API call, until the returned function is called. */
export async function inPlaceOfServer(page: Page, handle: (route: Route) => unknown) {
  const handler = (route: Route) =>
    route.request().resourceType() === 'xhr' ? handle(route) : route.fallback();
  await page.route('**', handler);
  return () => page.unroute('**', handler);
}

export const DATABASE_DOWN = {
  status: 503,
  json: { code: 'unavailable', message: 'The server cannot reach its database. Try again in a moment.' },
};

/** As when the user comes back to the app, which makes it ask the server at once. */
export const returnToApp = (page: Page) =>
  page.evaluate(() => document.dispatchEvent(new Event('visibilitychange')));

/** The next matching call reaches the server only on `release`. */
export async function holdNextRequest(page: Page, method: string, url: RegExp) {
  const released = gate();
  await onNextCall(page, method, url, (route) => released.opened.then(() => route.continue()));
  return { release: released.open };
}

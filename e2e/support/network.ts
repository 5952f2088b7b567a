import type { Page, Route } from '@playwright/test';

/** Leaves the page without live events, as behind a proxy that blocks WebSockets. */
export const withoutLiveEvents = (page: Page) => page.routeWebSocket(/socket\.io/, () => undefined);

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

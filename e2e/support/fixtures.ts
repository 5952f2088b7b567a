import {
  test as base,
  expect,
  type BrowserContext,
  type BrowserContextOptions,
  type Page,
} from '@playwright/test';
import { ensureChromium } from '../../scripts/chromium';
import { inProject } from '../../scripts/tools';
import { ok } from '../../server/test/support/api-client';
import { foundClub, type Club, type Person } from './club';
import { START, startSite, ZONE, type Site } from './site';

// Chromium builds its address bar's pop-ups for every window, which costs a third of the run.
// This list replaces Playwright's own, so it repeats the entries that keep the browser off the network.
const UNWANTED_FEATURES = [
  ...['WebUIOmniboxPopup', 'WebUIOmniboxAimPopup', 'SpareRendererForSitePerProcess', 'PaintHolding'],
  ...['AimEnabled', 'MediaRouter', 'NetworkTimeServiceQuerying', 'OptimizationHints', 'PreconnectToSearch'],
  ...['ProactivelySwapBrowsingInstance', 'RenderDocument'],
];
// Without site isolation a page keeps the process of its first, blank document.
const CHROMIUM_ARGS = [
  '--disable-gpu',
  '--disable-site-isolation-trials',
  '--num-raster-threads=1',
  `--disable-features=${UNWANTED_FEATURES.join()}`,
];

interface OpenOptions extends BrowserContextOptions {
  /** Runs before the app loads. */
  prepare?: (page: Page) => Promise<unknown>;
}

/** Opens the app on a device of its own, signed in as this person or as nobody. */
export type Open = (person: Person | null, path?: string, options?: OpenOptions) => Promise<Page>;

export const test = base.extend<
  { open: Open; club: Club; uncaught: Error[] },
  { site: Site; webDir: string }
>({
  launchOptions: [
    async ({ launchOptions }, use) =>
      use({ ...launchOptions, executablePath: await ensureChromium(), args: CHROMIUM_ARGS }),
    { scope: 'worker' },
  ],

  webDir: [process.env.E2E_WEB_DIR ?? inProject('dist', 'web'), { scope: 'worker' }],

  site: [
    async ({ webDir }, use) => {
      const site = await startSite(webDir);
      await use(site);
      await site.stop();
    },
    { scope: 'worker' },
  ],

  /** Starts the clock, and fails the test if a page threw. */
  uncaught: [
    async ({ site }, use) => {
      site.setClock(START);
      const errors: Error[] = [];
      await use(errors);
      expect(errors).toEqual([]);
    },
    { auto: true },
  ],

  club: async ({ site }, use) => use(await foundClub(site)),

  open: async ({ browser, site, uncaught }, use) => {
    const contexts: BrowserContext[] = [];
    await use(async (person, path = '/', { prepare, ...options } = {}) => {
      const state = person && { token: person.api.token, me: await ok(person.api.get('/me')) };
      const context = await browser.newContext({
        baseURL: site.url,
        viewport: { width: 390, height: 844 },
        locale: 'en-GB',
        timezoneId: ZONE,
        serviceWorkers: 'block',
        reducedMotion: 'reduce',
        ...options,
      });
      contexts.push(context);
      await context.clock.setSystemTime(site.now());
      const page = await context.newPage();
      page.on('pageerror', (error) => uncaught.push(error));
      await prepare?.(page);
      // `storageState` would load a page of its own to do this.
      const signIn =
        state &&
        (await page.addInitScript(
          (account) => localStorage.setItem('account', account),
          JSON.stringify({ state, version: 0 }),
        ));
      await page.goto(path);
      await signIn?.dispose();
      return page;
    });
    await Promise.all(contexts.map((context) => context.close()));
  },
});

export { expect };

import { existsSync } from 'node:fs';
import { findOnPath, findOrInstall } from '#server/launcher/system/system-packages';

const MAC_CHROME = '/Applications/Google Chrome.app/Contents/MacOS/Google Chrome';

const findChromium = (): string | undefined =>
  process.env.CHROMIUM_PATH ||
  [...['chromium', 'chromium-browser', 'google-chrome'].map(findOnPath), MAC_CHROME].find(
    (path) => path && existsSync(path),
  );

/** The path of the browser for tests and benchmarks, installed first if there is none. */
export const ensureChromium = (): Promise<string> =>
  findOrInstall('Chromium', findChromium, { apt: 'chromium fonts-liberation', brew: '--cask google-chrome' });

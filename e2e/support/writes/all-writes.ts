import { test, type Page } from '@playwright/test';
import { foundClub } from '../club';
import type { Site } from '../site';
import { ACCOUNT_WRITES } from './account-writes';
import { BOOKING_WRITES } from './booking-writes';
import { CLOSURE_WRITES } from './closure-writes';
import { ORGANISATION_WRITES } from './organisation-writes';
import { SETUP_WRITES } from './setup-writes';
import { read, type Write, type WriteKinds } from './write-kind';

export const WRITES_BY_SUBJECT: Record<string, WriteKinds> = {
  bookings: BOOKING_WRITES,
  'the catalogue and closures': { ...SETUP_WRITES, ...CLOSURE_WRITES },
  'the organisation': ORGANISATION_WRITES,
  accounts: ACCOUNT_WRITES,
};

/** Each round pairs every write with one of `cases`. `SEED` picks the one round, and `EVERY_CASE=1` runs them all. */
export const roundsOf = (cases: readonly unknown[]) =>
  process.env.EVERY_CASE ? [...cases.keys()] : [Number(process.env.SEED ?? 0)];

/** Founds a club for this write and hands the page to its maker, which costs less than a new browser. */
export async function arriveAt(page: Page, site: Site, prepare: WriteKinds[string]): Promise<Write> {
  test.setTimeout(test.info().timeout + 15_000);
  const write = await prepare(await foundClub(site), site);
  const state = { token: write.by.api.token, me: await read(write.by, '/me') };
  await page.unrouteAll({ behavior: 'ignoreErrors' });
  const signIn = await page.addInitScript(
    (account) => {
      localStorage.clear();
      localStorage.setItem('account', account);
    },
    JSON.stringify({ state, version: 0 }),
  );
  await page.goto(`/app/${write.at}`);
  await signIn.dispose();
  return write;
}

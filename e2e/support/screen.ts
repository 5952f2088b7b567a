import { expect, type Page } from '@playwright/test';
import { PASSWORD } from './club';

type Name = string | RegExp;
const byRole = (role: Parameters<Page['getByRole']>[0]) => (page: Page, name: Name) =>
  page.getByRole(role, { name, exact: true });

export const button = byRole('button');
export const heading = byRole('heading');
export const radio = byRole('radio');
export const field = byRole('textbox');
export const toggle = byRole('switch');
export const tab = byRole('tab');
export const checkbox = byRole('checkbox');

/** Screens further down the stack stay in the page, hidden. */
export const text = (page: Page, words: Name) => page.getByText(words).filter({ visible: true });
export const alert = (page: Page, words: Name) => page.getByRole('alert').filter({ hasText: words });
export const toast = (page: Page) => page.getByRole('status');
export const answer = (page: Page, name: string) =>
  page.getByRole('dialog').getByRole('button', { name, exact: true });
export const slots = (page: Page) => radio(page, /^\d\d:\d\d to /);
export const slot = (page: Page, start: string) => radio(page, new RegExp(`^${start} to `));
export const day = (page: Page, date: string) => radio(page, new RegExp(`^${date},`));
export const bookingCards = (page: Page) => button(page, /\d\d:\d\d–\d\d:\d\d/);

export async function enterCredentials(
  page: Page,
  action: 'Register' | 'Sign in',
  email: string,
  password = PASSWORD,
) {
  await field(page, 'Email').fill(email);
  await field(page, 'Password').fill(password);
  await button(page, action).click();
}

export async function joinWithCode(page: Page, code: string, role = 'Consumer') {
  await radio(page, role).click();
  await field(page, 'Organisation code').fill(code);
  await button(page, 'Join').click();
}

export async function expectConsumerHome(page: Page, organisation = 'Court Club') {
  await expect(heading(page, 'My bookings')).toBeVisible();
  await expect(text(page, organisation)).toBeVisible();
}

export const storedOnDevice = (page: Page) => page.evaluate(() => JSON.stringify(localStorage));

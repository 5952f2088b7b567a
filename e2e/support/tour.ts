import { expect, type Page } from '@playwright/test';
import { ok } from '../../server/test/support/api-client';
import { MONDAY, register, type Club } from './club';
import type { Open } from './fixtures';
import { answer, bookingCards, button, field, heading, joinWithCode, radio, slot, tab, text } from './screen';
import type { Site } from './site';

type Tour = (
  given: { open: Open; club: Club; site: Site },
  visit: (page: Page, name: string) => Promise<void>,
) => Promise<void>;

const press = (page: Page, name: string | RegExp) => button(page, name).click();
const shows = (page: Page, title: string | RegExp) => expect(heading(page, title)).toBeVisible();

/** Walks through every screen, and calls `visit` once each is on show. */
export const TOURS: Record<string, Tour> = {
  async 'signed out'({ open, club, site }, visit) {
    const page = await open(null);
    await shows(page, /Your slot/);
    await visit(page, 'Welcome');
    await press(page, 'Register');
    await press(page, 'Register');
    await visit(page, 'Register with errors');
    await press(page, 'I already have an account');
    await visit(page, 'Sign in');
    await press(page, 'Forgot password?');
    await visit(page, 'Forgot password');
    const { email } = club.manager;
    await ok(club.manager.api.post('/auth/forgot', { email }));
    for (const kind of ['reset', 'verify'] as const) {
      await expect.poll(() => site.mailedLinks(email, kind)).toHaveLength(1);
      await page.goto(site.mailedLinks(email, kind)[0]!);
      await expect(text(page, email)).toBeVisible();
      await visit(page, `The ${kind} link`);
    }
  },

  async joining({ open, club, site }, visit) {
    await ok(club.manager.api.patch('/orgs', { isPublic: true }));
    const page = await open(await register(site, 'Ada'));
    await shows(page, 'Choose your role.');
    await visit(page, 'Role choice');
    await radio(page, 'Consumer').click();
    await press(page, 'Find a public organisation');
    await expect(button(page, /Court Club/).first()).toBeVisible();
    await visit(page, 'Public organisations');
    await ok(club.manager.api.patch('/orgs', { isPublic: false }));
    await press(page, 'Back');
    await joinWithCode(page, club.code, 'Manager');
    await shows(page, /Waiting/);
    await visit(page, 'Waiting');
    await press(page, 'Withdraw');
    await page.getByRole('radio', { name: 'Manager' }).click();
    await press(page, 'Create an organisation');
    await visit(page, 'Org create');
    await press(page, /^Time zone/);
    await expect(page.getByRole('dialog')).toBeVisible();
    await visit(page, 'Time zones');
    await answer(page, 'Close').click();
    await field(page, 'Organisation name').fill('Lab');
    await press(page, 'Create');
    await shows(page, /your code/);
    await visit(page, 'New code');
  },

  async consumer({ open, club }, visit) {
    const ada = await club.join('Ada');
    await club.addResource('Court 2');
    await club.book(ada, '09:00', { note: 'Doubles' });
    const { id } = await club.book(ada, '11:00');
    await ok(club.manager.api.request('DELETE', `/bookings/${id}`, { reason: 'The net is torn' }));
    const page = await open(ada);
    await expect(bookingCards(page)).toHaveCount(2);
    await visit(page, 'My bookings');
    await press(page, 'Book');
    await slot(page, '10:00').click();
    await visit(page, 'Book');
    await club.book(await club.join('Ben'), '10:00');
    await expect(text(page, 'just taken')).toBeVisible();
    await visit(page, 'Book after a conflict');
    await radio(page, /^Any/).click();
    await slot(page, '11:00').click();
    await press(page, 'Note');
    await visit(page, 'Book any, with a note');
    await press(page, 'Back');
    await bookingCards(page).last().click();
    await expect(text(page, 'The net is torn')).toBeVisible();
    await visit(page, 'A cancelled booking');
    await press(page, 'Back');
    await bookingCards(page).first().click();
    await visit(page, 'Booking detail');
    await press(page, 'Reschedule');
    await expect(slot(page, '11:00')).toBeVisible();
    await visit(page, 'Reschedule');
    await page.goto('/app/notifications');
    await expect(button(page, /Booking cancelled/)).toBeVisible();
    await visit(page, 'Notifications');
    await press(page, 'Back');
    await press(page, 'Settings');
    await visit(page, 'Settings');
    await press(page, 'Delete account');
    await expect(page.getByRole('dialog')).toBeVisible();
    await visit(page, 'Delete account');
    await answer(page, 'Keep it').click();
    await press(page, 'Back');
    await page.context().setOffline(true);
    await expect(text(page, 'You are offline')).toBeVisible();
    await visit(page, 'Offline');
  },

  async manager({ open, club }, visit) {
    await club.addResource('Court 2');
    await club.book(await club.join('Ada'), '09:00');
    await club.join('Noor', 'manager');
    const page = await open(club.manager, `/app/manage/bookings?date=${MONDAY}`);
    await expect(bookingCards(page)).toHaveCount(1);
    await visit(page, 'Bookings');
    await radio(page, 'Grid').click();
    await expect(button(page, /Ada/)).toBeVisible();
    await visit(page, 'Day grid');
    await tab(page, /Organisation/).click();
    await expect(button(page, 'Confirm Noor')).toBeVisible();
    await visit(page, 'Organisation');
    await press(page, /^Members/);
    await expect(button(page, /Ada/)).toBeVisible();
    await visit(page, 'Members');
    await press(page, /Ada/);
    await expect(bookingCards(page)).toHaveCount(1);
    await visit(page, 'Member');
    await press(page, 'Back');
    await press(page, 'Back');
    await tab(page, 'Capabilities').click();
    await visit(page, 'Capabilities');
    await press(page, /^Match/);
    await visit(page, 'Capability edit');
    await press(page, 'Back');
    await tab(page, 'Resources').click();
    await visit(page, 'Resources');
    await press(page, /^Court 1/);
    await visit(page, 'Resource edit');
    await press(page, /^Availability/);
    await expect(button(page, /09:00–12:00/)).toBeVisible();
    await visit(page, 'Availability');
    await press(page, /^Copy to others/);
    await shows(page, 'Copy availability');
    await visit(page, 'Copy availability');
    await press(page, 'Back');
    await press(page, /09:00–12:00/);
    await expect(text(page, 'Match: 09:00').first()).toBeVisible();
    await visit(page, 'Rule edit');
    await page.goto(`/app/manage/closure?resourceId=${club.court.id}`);
    await field(page, 'Reason').fill('Repair');
    await field(page, 'First date').fill(MONDAY);
    await visit(page, 'Closure edit');
    await press(page, 'Save');
    await expect(answer(page, 'Keep them').or(answer(page, 'Keep it'))).toBeVisible();
    await visit(page, 'Bookings inside a closure');
    await page.getByRole('dialog').getByRole('button', { name: /^Keep/ }).click();
    await page.goto('/app/manage/closures');
    await expect(button(page, /Repair/)).toBeVisible();
    await visit(page, 'Closures');
  },
};

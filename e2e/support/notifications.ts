import type { Page } from '@playwright/test';

/** Records each use of the browser's real Notification, whose own window a test cannot see. */
export const recordNotifications = (page: Page) =>
  page.addInitScript(() => {
    const raised: Notification[] = ((window as any).raised = []);
    window.Notification = new Proxy(Notification, {
      construct: (Real, [title, options]) => raised[raised.push(new Real(title, options)) - 1]!,
    });
  });

export const raisedNotifications = (page: Page) =>
  page.evaluate(() => ((window as any).raised as Notification[]).map(({ title, body }) => ({ title, body })));

export const tapNotification = (page: Page) =>
  page.evaluate(() => (window as any).raised[0].dispatchEvent(new Event('click')));

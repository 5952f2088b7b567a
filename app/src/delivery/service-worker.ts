/// <reference lib="webworker" />
// Keeps the app's own files on the device. It has no route for the API, so no reply enters its cache.
import { WEB_PATHS } from '@resource-booking/domain/web-paths';
import { clientsClaim } from 'workbox-core';
import { createHandlerBoundToURL, precacheAndRoute, type PrecacheEntry } from 'workbox-precaching';
import { NavigationRoute, registerRoute } from 'workbox-routing';

declare const self: ServiceWorkerGlobalScope;
/** The build fills this in. */
declare const APP_FILES: PrecacheEntry[];

// A new version serves the next page load at once. An open page has its code, and picks its own moment.
void self.skipWaiting();
clientsClaim();

// The page names its user's role in this script's address. A consumer never needs the manager's screens.
const isManager = new URLSearchParams(self.location.search).get('role') === 'manager';
precacheAndRoute(APP_FILES.filter(({ url }) => isManager || !url.startsWith('/assets/manager.')));
registerRoute(
  new NavigationRoute(createHandlerBoundToURL('/'), {
    allowlist: [new RegExp(`^${WEB_PATHS.base}($|[/?])`)],
  }),
);

async function showTapped({ data }: Notification): Promise<void> {
  const [open] = await self.clients.matchAll({ type: 'window' });
  const page = open ?? (await self.clients.openWindow(`${WEB_PATHS.base}/bookings/${data.bookingId}`));
  page?.postMessage(data);
  await open?.focus();
}

self.addEventListener('notificationclick', (event) => {
  event.notification.close();
  event.waitUntil(showTapped(event.notification));
});

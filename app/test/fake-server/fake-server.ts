import { endpoints } from '@resource-booking/domain/contract/endpoints';
import { accountRoutes } from './accounts.routes';
import { availabilityRoutes } from './availability.routes';
import { bookingRoutes } from './bookings.routes';
import { catalogueRoutes } from './catalogue.routes';
import { notificationRoutes } from './notifications.routes';
import { organisationRoutes } from './organisations.routes';
import type { Records } from './records';
import { dispatch, route, type FakeReply, type FakeRequest } from './router';
import { slotRoutes } from './slots.routes';

const ROUTES = [
  route(endpoints.health, () => ({ status: 'ok' as const })),
  route(endpoints.settleWrite, ({ caller: { writes }, body: { key } }) => {
    const settled = writes.get(key) ?? { landed: false, id: null };
    writes.set(key, settled);
    return settled;
  }),
  ...accountRoutes,
  ...organisationRoutes,
  ...catalogueRoutes,
  ...availabilityRoutes,
  ...notificationRoutes,
  ...slotRoutes,
  ...bookingRoutes,
];

/** The routes that the tests need, in memory. A call to any other throws. */
export class FakeServer {
  readonly records: Records = { accounts: [], clubs: [], sessions: new Map() };

  constructor(private readonly now: () => number) {}

  answer(request: FakeRequest): FakeReply {
    return dispatch(ROUTES, { records: this.records, now: this.now() }, request);
  }

  readonly fetch: typeof fetch = async (url, init) => {
    const { status, body } = this.answer({
      method: init?.method ?? 'GET',
      url: String(url),
      headers: Object.fromEntries(new Headers(init?.headers)),
      body: init?.body?.toString(),
    });
    return new Response(body, { status });
  };
}

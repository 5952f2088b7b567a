import type { AddressInfo } from 'node:net';
import { millisecondsInHour } from 'date-fns/constants';
import { countedAttempts, uncountedAttempts } from '#server/core/attempts';
import { Background } from '#server/core/background';
import { callerFinder } from '#server/core/caller';
import { openDatabase } from '#server/core/database';
import { removeExpired } from '#server/core/housekeeping';
import { coreRoutes } from '#server/core/http/core-routes';
import { createHttpServer } from '#server/core/http/http-server';
import { guardRoutes } from '#server/core/http/router';
import { serveWebBuild } from '#server/core/http/web-build';
import { Live } from '#server/core/live/live';
import { Mailer } from '#server/core/mail/mailer';
import { migrate } from '#server/core/migrate';
import { LocalPushService, type PushService } from '#server/core/push.service';
import type { Services } from '#server/core/services';
import { reachableUrl, type Settings } from '#server/core/settings';
import { accountRoutes } from '#server/features/accounts/accounts.routes';
import { availabilityRoutes } from '#server/features/availability/availability.routes';
import { bookingRoutes } from '#server/features/bookings/bookings.routes';
import { catalogueRoutes } from '#server/features/catalogue/catalogue.routes';
import { closureRoutes } from '#server/features/closures/closures.routes';
import { memberRoutes } from '#server/features/members/members.routes';
import { notificationRoutes } from '#server/features/notifications/notifications.routes';
import { organisationRoutes } from '#server/features/organisations/organisations.routes';
import { removalRoutes } from '#server/features/removal/removal.routes';
import { scheduleRoutes } from '#server/features/schedule/schedule.routes';

const FEATURES = [
  accountRoutes,
  organisationRoutes,
  catalogueRoutes,
  availabilityRoutes,
  scheduleRoutes,
  notificationRoutes,
  bookingRoutes,
  closureRoutes,
  memberRoutes,
  removalRoutes,
];

export interface ServerOptions {
  databaseUrl: string;
  webDir?: string;
  now?: () => number;
  push?: PushService;
}

export interface RunningServer {
  url: string;
  /** Finishes running requests first. */
  close(): Promise<void>;
}

export async function startServer(settings: Settings, options: ServerOptions): Promise<RunningServer> {
  const { databaseUrl, webDir, now = Date.now } = options;
  await migrate(databaseUrl);

  const app = await createHttpServer(settings, now);
  const database = openDatabase(databaseUrl);
  const findCaller = callerFinder(database.query, now);
  const live = new Live(app.server, database.query, findCaller);
  const background = new Background(app.log);
  let url = '';
  const publicUrl = (): string => settings.publicUrl ?? url;
  const mailer = new Mailer(settings, { query: database.query, log: app.log, now, publicUrl });
  const services: Services = {
    database,
    live,
    background,
    now,
    push: options.push ?? new LocalPushService(live),
    mailer,
    attempts: settings.rateLimit ? countedAttempts(database.query, now) : uncountedAttempts,
  };

  const route = guardRoutes(app, findCaller);
  coreRoutes(route, services);
  app.get('/openapi.json', { config: { access: 'public' } }, async () => app.swagger());
  for (const registerRoutes of FEATURES) registerRoutes(route, services);
  if (webDir) await serveWebBuild(app, webDir);

  const sweep = (): void => background.run('removing expired tokens', removeExpired(services, app.log));
  const sweeper = setInterval(sweep, millisecondsInHour);

  async function close(): Promise<void> {
    clearInterval(sweeper);
    // A connection that falls idle or upgrades while the server drains would hold it open.
    const drainer = setInterval(() => {
      live.dropClients();
      app.server.closeIdleConnections();
    }, 20);
    await app.close();
    clearInterval(drainer);
    await live.close();
    await Promise.all([background.finish(), mailer.stop()]);
    await database.close();
  }

  try {
    await live.link(databaseUrl);
    await app.listen({ host: settings.host, port: settings.port, listenTextResolver: () => 'listening' });
  } catch (error) {
    await close();
    throw error;
  }
  url = reachableUrl(settings.host, (app.server.address() as AddressInfo).port);
  sweep();
  mailer.start();
  return { url, close };
}

import { join } from 'node:path';
import { migrate } from '#server/core/migrate';
import { packageRoot } from '#server/core/package-root';
import { mailFolder, reachableUrl, type Settings } from '#server/core/settings';
import { supportedServerVersion } from '#server/launcher/postgres/database-connection';
import { freePort } from './free-port';
import {
  databaseFolder,
  startConfiguredDatabase,
  prepareDataFolder,
} from '#server/launcher/postgres/configured-database';
import { stopSignal } from '#server/launcher/system/stop-signal';
import { startWorkers } from './worker-pool';

function whereThingsGo(settings: Settings): string[] {
  return [
    `Data: ${settings.databaseUrl ? 'the database at DATABASE_URL' : databaseFolder(settings)}`,
    `Mail: ${settings.smtpUrl ? 'sent through SMTP_URL' : `not sent, but saved in ${mailFolder(settings)}`}`,
  ];
}

/**
 * Runs the database and the workers until the process is told to stop.
 * `prepare` runs once the server answers, and gives more lines for the start-up message.
 */
export async function serve(
  given: Settings,
  prepare?: (settings: Settings) => Promise<string[]>,
): Promise<void> {
  if (!given.smtpUrl) await prepareDataFolder(mailFolder(given));
  console.log(given.databaseUrl ? 'Connecting to the database...' : 'Starting the private database...');
  const database = await startConfiguredDatabase(given);
  try {
    const settings = { ...given, port: await freePort(given) };
    await supportedServerVersion(database.url);
    await migrate(database.url);
    console.log('Starting the server...');
    const stopped = stopSignal();
    const webDir = join(packageRoot, 'dist', 'web');
    const stopWorkers = await startWorkers({ settings, databaseUrl: database.url, webDir });
    try {
      const lines = [...whereThingsGo(settings), ...((await prepare?.(settings)) ?? [])];
      const address = reachableUrl(settings.host, settings.port);
      console.log(['', ...lines, '', `Resource Booking is running at ${address}`].join('\n'));
      await stopped;
    } finally {
      await stopWorkers();
    }
  } finally {
    await database.stop();
  }
}

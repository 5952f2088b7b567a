import { join } from 'node:path';
import { runner } from 'node-pg-migrate';
import { packageRoot } from './package-root';
import { fillSearchNames } from './search-names';

/** Servers that start together wait for each other, so each migration runs once. */
export async function migrate(databaseUrl: string): Promise<void> {
  await runner({
    databaseUrl: { connectionString: databaseUrl, connectionTimeoutMillis: 10_000 },
    dir: join(packageRoot, 'server', 'migrations'),
    migrationsTable: 'migrations',
    direction: 'up',
    singleTransaction: true,
    advisoryLockMode: 'wait',
    log: () => undefined,
  });
  await fillSearchNames(databaseUrl);
}

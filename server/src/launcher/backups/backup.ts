import { spawn } from 'node:child_process';
import { existsSync } from 'node:fs';
import { mkdir, open, rename, rm } from 'node:fs/promises';
import { dirname, join } from 'node:path';
import type { Settings } from '#server/core/settings';
import { succeeded } from '#server/launcher/system/child-exit';
import { clusterVersion } from '#server/launcher/postgres/database-cluster';
import { supportedServerVersion } from '#server/launcher/postgres/database-connection';
import { databaseFolder, startConfiguredDatabase } from '#server/launcher/postgres/configured-database';
import { ensurePostgresProgram } from '#server/launcher/postgres/postgres-programs';
import { joinPrivateDatabase, type PrivateDatabase } from '#server/launcher/postgres/private-database';
import { withProgramEnvironment } from '#server/launcher/postgres/program-environment';

export const datedBackupFile = (settings: Settings): string =>
  join(settings.dataDir, 'backups', `${new Date().toISOString().replaceAll(':', '-')}.dump`);

/** Writes one consistent snapshot. The file has its name only once it is whole and on disk. */
export async function dumpDatabase(url: string, file: string): Promise<void> {
  if (existsSync(file)) throw new Error(`${file} exists already. Choose another name.`);
  const pgDump = await ensurePostgresProgram('pg_dump', await supportedServerVersion(url));
  await mkdir(dirname(file), { recursive: true, mode: 0o700 });
  const draft = `${file}.${process.pid}.partial`;
  const output = await open(draft, 'wx', 0o600);
  try {
    await withProgramEnvironment(url, (env) =>
      succeeded(
        spawn(pgDump, ['--no-password', '--format=custom'], { env, stdio: ['ignore', output.fd, 'inherit'] }),
      ),
    );
    await output.sync();
    await rename(draft, file);
  } finally {
    await output.close();
    await rm(draft, { force: true });
  }
}

async function reachDatabase(settings: Settings): Promise<PrivateDatabase> {
  if (settings.databaseUrl) return startConfiguredDatabase(settings);
  const folder = databaseFolder(settings);
  if (!clusterVersion(folder))
    throw new Error(`There is no database in ${settings.dataDir}. Set DATA_DIR or DATABASE_URL.`);
  return (await joinPrivateDatabase(folder)) ?? startConfiguredDatabase(settings);
}

export async function backUp(settings: Settings, file = datedBackupFile(settings)): Promise<void> {
  const database = await reachDatabase(settings);
  await dumpDatabase(database.url, file).finally(database.stop);
  console.log(`Saved the backup as ${file}`);
}

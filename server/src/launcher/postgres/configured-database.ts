import { access, constants, mkdir } from 'node:fs/promises';
import { join } from 'node:path';
import type { Settings } from '#server/core/settings';
import { clusterVersion } from './database-cluster';
import { ensurePostgresProgram } from './postgres-programs';
import { type PrivateDatabase, startPrivateDatabase } from './private-database';
import { settleSslMode } from './ssl-mode';

export const databaseFolder = (settings: Settings): string => join(settings.dataDir, 'database');

/** Makes a folder of ours within DATA_DIR, closed to other users. DATA_DIR keeps the permissions it has. */
export async function prepareDataFolder(folder: string): Promise<void> {
  try {
    await mkdir(folder, { recursive: true, mode: 0o700 });
    await access(folder, constants.R_OK | constants.W_OK);
  } catch (error) {
    throw new Error(`DATA_DIR must be a folder that this user can write to (${(error as Error).message}).`);
  }
}

/** The database that the settings name: the one at DATABASE_URL, or else the private one, started. */
export async function startConfiguredDatabase(settings: Settings): Promise<PrivateDatabase> {
  if (settings.databaseUrl)
    return { url: await settleSslMode(settings.databaseUrl), stop: () => Promise.resolve() };
  const folder = databaseFolder(settings);
  await prepareDataFolder(folder);
  await ensurePostgresProgram('postgres', clusterVersion(folder));
  return startPrivateDatabase(folder);
}

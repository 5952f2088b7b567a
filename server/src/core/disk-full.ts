import { existsSync, statfsSync } from 'node:fs';
import type { Settings } from './settings';

const DISK_FULL_STATE = '53100';
/** PostgreSQL stops, and does not start again, while it has no room for the next file of its log. */
const LOG_FILE_BYTES = 16 * 1024 * 1024;

/** Whether a full disk is why the database failed. A private one that has stopped cannot say so itself. */
export function isDiskFull({ cause }: Error, { databaseUrl, dataDir }: Settings): boolean {
  if ((cause as NodeJS.ErrnoException | undefined)?.code === DISK_FULL_STATE) return true;
  if (databaseUrl || !existsSync(dataDir)) return false;
  const { bavail, bsize } = statfsSync(dataDir);
  return bavail * bsize < LOG_FILE_BYTES;
}

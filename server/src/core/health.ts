import type { Database } from './database';

// The series outgrows its memory and spills into a small file, so it fails on a full disk and stores nothing.
const DISK_PROBE = `
  SELECT count(*) FROM set_config('work_mem', '64kB', true) AS memory, generate_series(length(memory), 5000)`;

export async function checkHealth(database: Database): Promise<{ status: 'ok' }> {
  await database.query(DISK_PROBE);
  return { status: 'ok' };
}

import type { Database } from './database';

export async function checkHealth(database: Database): Promise<{ status: 'ok' }> {
  await database.query('SELECT');
  return { status: 'ok' };
}

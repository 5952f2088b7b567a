import { execFileSync } from 'node:child_process';
import { mkdtemp, rm } from 'node:fs/promises';
import { withConnection } from '#server/launcher/postgres/database-connection';
import { startPrivateDatabase } from '#server/launcher/postgres/private-database';

/** The same server's address, for another of its databases. */
export const urlOfDatabase = (url: string, name: string) => url.replace(/\/\w+(\?|$)/, `/${name}$1`);

/** Copies a stopped database's folder with its owner, which is much quicker than creating one. */
export const copyDatabaseFolder = (from: string, to: string) => execFileSync('cp', ['-a', `${from}/.`, to]);

/** A throw-away PostgreSQL that never waits for the disk. Tests of crashes start a durable one instead. */
export async function startTestPostgres(template?: string) {
  const folder = await mkdtemp('/tmp/booking-postgres-');
  if (template) copyDatabaseFolder(template, folder);
  const postgres = await startPrivateDatabase(folder);
  await withConnection(postgres.url, async (client) => {
    for (const setting of ['fsync', 'full_page_writes'])
      await client.query(`ALTER SYSTEM SET ${setting} = off`);
    await client.query('SELECT pg_reload_conf()');
  });
  return {
    url: postgres.url,
    async stop() {
      await postgres.stop();
      await rm(folder, { recursive: true, force: true });
    },
  };
}

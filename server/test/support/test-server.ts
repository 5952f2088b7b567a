import { randomUUID } from 'node:crypto';
import { mkdtemp, readdir, readFile, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import pg from 'pg';
import { afterAll, beforeEach, inject } from 'vitest';
import { mailFolder, readSettings } from '#server/core/settings';
import { withConnection } from '#server/launcher/postgres/database-connection';
import { startServer, type ServerOptions } from '#server/server';
import { apiClient } from './api-client';
import { START, type Clock } from './clock';
import { urlOfDatabase } from './postgres';

/** An empty database, or a copy of the `migrated` one. */
export async function createDatabase(template = 'template0') {
  const name = `test_${randomUUID().replaceAll('-', '')}`;
  await withConnection(inject('postgresUrl'), (client) =>
    client.query(`CREATE DATABASE ${name} TEMPLATE ${template}`),
  );
  return urlOfDatabase(inject('postgresUrl'), name);
}

/** The real server on a database of its own, with a clock that stands still until a test moves it. */
export async function testServer(environment = {}, options: Partial<ServerOptions> = {}) {
  const databaseUrl = options.databaseUrl ?? (await createDatabase('migrated'));
  const DATA_DIR = await mkdtemp(join(tmpdir(), 'booking-data-'));
  const settings = readSettings({
    PORT: '0',
    DATA_DIR,
    RATE_LIMIT: 'off',
    LOG_LEVEL: 'error',
    ...environment,
  });
  const clock: Clock = { now: START };
  const server = await startServer(settings, { databaseUrl, now: () => clock.now, ...options });
  const pool = new pg.Pool({ connectionString: databaseUrl, max: 3 });
  // Tests cut connections on purpose. A query on one still fails.
  pool.on('error', () => undefined);
  const sql = async (text: string, values?: unknown[]) => (await pool.query(text, values)).rows;

  beforeEach(() => void (clock.now = START));
  afterAll(async () => {
    await server.close();
    await pool.end();
    await rm(DATA_DIR, { recursive: true, force: true });
  });

  return {
    api: apiClient(server.url),
    clock,
    databaseUrl,
    pool,
    sql,
    /** Every row of every table, as text. */
    async dump() {
      const tables = await sql(`SELECT tablename FROM pg_tables WHERE schemaname = 'public' ORDER BY 1`);
      const rowsOf = tables.map(
        ({ tablename }) => `SELECT '${tablename} ' || t::text AS line FROM ${tablename} t`,
      );
      return (await sql(`${rowsOf.join(' UNION ALL ')} ORDER BY 1`)).map(({ line }) => line).join('\n');
    },
    async mailTo(email: string) {
      const names = await readdir(mailFolder(settings));
      const letters = await Promise.all(
        names.sort().map((name) => readFile(join(mailFolder(settings), name), 'utf8')),
      );
      return letters.filter((letter) => letter.includes(email));
    },
  };
}

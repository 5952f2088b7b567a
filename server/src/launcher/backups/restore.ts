import { spawn, spawnSync } from 'node:child_process';
import { existsSync } from 'node:fs';
import type pg from 'pg';
import type { Settings } from '#server/core/settings';
import { datedBackupFile, dumpDatabase } from './backup';
import { succeeded } from '#server/launcher/system/child-exit';
import { supportedServerVersion, withConnection } from '#server/launcher/postgres/database-connection';
import { startConfiguredDatabase } from '#server/launcher/postgres/configured-database';
import {
  ensurePostgresProgram,
  findPostgresProgram,
  OLDEST_POSTGRES,
} from '#server/launcher/postgres/postgres-programs';
import { withProgramEnvironment } from '#server/launcher/postgres/program-environment';

const MIGRATIONS_TABLE = 'migrations';
// Tells our schema from another program's.
const OWN_TABLE = 'availability_rules';

// A bare ANALYZE warns of each system table that a plain owner may not touch.
const ANALYZE_OWN_TABLES = `
  SELECT format('ANALYZE public.%I', tablename) FROM pg_tables WHERE schemaname = 'public' \\gexec
`;

/** `unused` is our own schema without a row, as a first start leaves it. */
type Contents = 'nothing' | 'unused' | 'data';

async function inspect(client: pg.Client): Promise<Contents> {
  const others = await client.query(
    `SELECT FROM pg_stat_activity
     WHERE datname = current_database() AND usename = current_user
       AND backend_type = 'client backend' AND pid <> pg_backend_pid()`,
  );
  if (others.rowCount) throw new Error('The database is in use. Stop every server on it, then restore.');
  const { rows } = await client.query<{ name: string }>(
    "SELECT quote_ident(tablename) AS name FROM pg_tables WHERE schemaname = 'public'",
  );
  const tables = rows.map(({ name }) => name);
  if (tables.length === 0) return 'nothing';
  if (!tables.includes(OWN_TABLE)) return 'data';
  for (const table of tables.filter((name) => name !== MIGRATIONS_TABLE))
    if ((await client.query(`SELECT FROM public.${table} LIMIT 1`)).rowCount) return 'data';
  return 'unused';
}

/** A newer pg_restore writes commands that an older server refuses, so take the newest that is not newer. */
async function programFor(name: string, serverVersion: number): Promise<string> {
  for (let major = serverVersion; major >= OLDEST_POSTGRES; major--) {
    const path = findPostgresProgram(name, major);
    if (path) return path;
  }
  return ensurePostgresProgram(name, serverVersion);
}

function checkIsBackup(pgRestore: string, file: string): void {
  const { stdout, stderr } = spawnSync(pgRestore, ['--list', file], { encoding: 'utf8' });
  if (!stdout.includes(` TABLE DATA public ${OWN_TABLE} `))
    throw new Error(`${file} is not a backup of Resource Booking that can be read here. ${stderr}`.trim());
}

/**
 * Clears and loads in one transaction, which commits only after the whole file was read.
 * `pg_restore --clean` would leave the tables of migrations that are newer than the backup.
 */
async function load(
  { psql, pgRestore }: { psql: string; pgRestore: string },
  { env, file, clearFirst }: { env: NodeJS.ProcessEnv; file: string; clearFirst: boolean },
): Promise<void> {
  const session = spawn(psql, ['--no-password', '--no-psqlrc', '--quiet', '--set=ON_ERROR_STOP=1'], {
    env,
    stdio: ['pipe', 'ignore', 'inherit'],
  });
  const script = spawn(pgRestore, ['--no-owner', '--no-acl', '--no-comments', '--file=-', file], {
    stdio: ['ignore', 'pipe', 'inherit'],
  });
  // When psql stops at an error, nothing reads the rest.
  session.stdin.on('error', () => script.stdout.destroy());
  session.on('exit', () => script.stdout.destroy());
  session.stdin.write('SET client_min_messages = warning; BEGIN;\n');
  if (clearFirst) session.stdin.write('DROP SCHEMA public CASCADE; CREATE SCHEMA public;\n');
  script.stdout.pipe(session.stdin, { end: false });
  const fed = succeeded(script)
    .then(() => session.stdin.write(`${ANALYZE_OWN_TABLES} COMMIT;\n`))
    .finally(() => session.stdin.end());
  const outcomes = await Promise.allSettled([fed, succeeded(session)]);
  if (outcomes.some(({ status }) => status === 'rejected'))
    throw new Error('The restore failed, and the database is as it was. The reason is above.');
}

export async function restore(settings: Settings, file: string, overwrite: boolean): Promise<void> {
  if (!existsSync(file)) throw new Error(`${file} does not exist.`);
  const { url, stop } = await startConfiguredDatabase(settings);
  try {
    const contents = await withConnection(url, inspect);
    const version = await supportedServerVersion(url);
    const programs = {
      psql: await programFor('psql', version),
      pgRestore: await programFor('pg_restore', version),
    };
    checkIsBackup(programs.pgRestore, file);
    if (contents === 'data') {
      if (!overwrite) throw new Error('The database holds data. To replace it, add --overwrite.');
      const safetyCopy = datedBackupFile(settings);
      await dumpDatabase(url, safetyCopy);
      console.log(`Saved the present data as ${safetyCopy}`);
    }
    await withProgramEnvironment(url, (env) =>
      load(programs, { env, file, clearFirst: contents !== 'nothing' }),
    );
    console.log(`Restored ${file}`);
  } finally {
    await stop();
  }
}

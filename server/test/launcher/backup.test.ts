import { copyFileSync, readdirSync, readFileSync, statSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { expect, inject, test } from 'vitest';
import { withProgramEnvironment } from '#server/launcher/postgres/program-environment';
import { createDatabase } from '../support/test-server';
import { book, createClub } from './support/club';
import {
  dataFolder,
  privateDatabaseUrl,
  RELEASED_BACKUP,
  run,
  runDatabase,
  sql,
  startCommand,
  temporaryFolder,
} from './support/command';

async function everyTable(url: string) {
  const tables = await sql(url, "SELECT tablename FROM pg_tables WHERE schemaname = 'public'");
  const contents: Record<string, unknown[]> = {};
  for (const { tablename } of tables)
    contents[tablename] = await sql(url, `SELECT t::text FROM ${tablename} t ORDER BY 1`);
  return contents;
}

/** A running server with one booking, backed up. */
async function backedUpClub() {
  const DATA_DIR = await dataFolder();
  const server = await startCommand({ DATA_DIR });
  const club = await createClub(server.url, 2);
  const { id } = await book(server.url, club.attempt(0, 0));
  const file = join(temporaryFolder(), 'my backup.dump');
  expect(await run(['backup', file], { DATA_DIR })).toMatchObject({ code: 0 });
  return { DATA_DIR, server, club, id, file };
}

const refused = (words: string) => ({ code: 1, output: expect.stringContaining(words) });

test('a backup of the running server restores into an empty managed database with every table equal', async () => {
  const { DATA_DIR, club, id, file } = await backedUpClub();
  const original = await everyTable(await privateDatabaseUrl(DATA_DIR));
  expect(original.bookings).toHaveLength(1);
  // Tests that run the server in their own process hash more cheaply.
  expect(JSON.stringify(original.profiles)).toContain('$argon2id$v=19$m=19456,t=2,p=1$');
  expect(statSync(file).mode & 0o777).toBe(0o600);
  expect(await run(['backup', file], { DATA_DIR })).toEqual(refused('exists already'));

  // As at a provider, the account owns its database and is no superuser.
  const { url } = await runDatabase(await dataFolder());
  await sql(url, 'CREATE ROLE tenant LOGIN');
  await sql(url, 'CREATE DATABASE managed OWNER tenant');
  const DATABASE_URL = url.replace('booking@', 'tenant@').replace('/postgres?', '/managed?');
  expect(await run(['restore', file], { DATABASE_URL })).toMatchObject({ code: 0 });

  expect(await everyTable(DATABASE_URL)).toEqual(original);
  expect(await run(['restore', file, '--overwrite'], { DATABASE_URL })).toMatchObject({ code: 0 });
  const moved = await startCommand({ DATABASE_URL });
  expect(await book(moved.url, club.attempt(0, 0))).toMatchObject({ status: 200, id });
  expect((await book(moved.url, club.attempt(1, 0))).status).toBe(409);
  expect((await book(moved.url, club.attempt(1, 1))).status).toBe(201);
  expect(await run(['restore', file, '--overwrite'], { DATABASE_URL })).toEqual(refused('in use'));
});

test('restore replaces data only when told to, and saves it first', async () => {
  const { DATA_DIR, server, club, file } = await backedUpClub();
  await book(server.url, club.attempt(0, 1));
  expect(await run(['restore', file, '--overwrite'], { DATA_DIR })).toEqual(refused('Stop it first'));
  await server.stop();
  const bookingsIn = async (dataDir: string) => {
    const { url, stop } = await runDatabase(dataDir);
    return (await sql(url, 'SELECT id FROM bookings').finally(stop)).length;
  };

  expect(await run(['restore', file], { DATA_DIR })).toEqual(refused('add --overwrite'));
  expect(await bookingsIn(DATA_DIR)).toBe(2);

  expect(await run(['restore', file, '--overwrite'], { DATA_DIR })).toMatchObject({ code: 0 });
  expect(await bookingsIn(DATA_DIR)).toBe(1);

  const [safetyCopy] = readdirSync(join(DATA_DIR, 'backups'));
  const fresh = temporaryFolder();
  expect(await run(['restore', join(DATA_DIR, 'backups', safetyCopy!)], { DATA_DIR: fresh })).toMatchObject({
    code: 0,
  });
  expect(await bookingsIn(fresh)).toBe(2);
});

test('a schema without rows counts as empty, and a damaged backup changes nothing', async () => {
  const file = join(temporaryFolder(), 'club.dump');
  copyFileSync(RELEASED_BACKUP, file);
  const DATABASE_URL = await createDatabase('migrated');
  expect(await run(['restore', file], { DATABASE_URL })).toMatchObject({ code: 0 });
  const before = await everyTable(DATABASE_URL);

  writeFileSync(file, readFileSync(file).subarray(0, -100));
  expect(await run(['restore', file, '--overwrite'], { DATABASE_URL })).toEqual(refused('is as it was'));
  writeFileSync(file, 'not a backup');
  expect(await run(['restore', file, '--overwrite'], { DATABASE_URL })).toEqual(refused('is not a backup'));

  expect(await everyTable(DATABASE_URL)).toEqual(before);
});

test('backup of a folder without a database makes none', async () => {
  const DATA_DIR = temporaryFolder();
  expect(await run(['backup'], { DATA_DIR })).toEqual(refused('There is no database'));
  expect(readdirSync(DATA_DIR)).toEqual([]);
});

test.each([
  'postgres://booking:p%40ss@localhost/postgres?',
  'postgres://booking:p@ss@localhost/postgres?',
  'postgres://booking@localhost/postgres?password=p%40ss&',
  'postgres://booking:p%40ss@/postgres?',
])("PostgreSQL's programs get the password of %s through the environment", (start) =>
  withProgramEnvironment(start + inject('postgresUrl').split('?')[1], async (env) =>
    expect(env).toMatchObject({ PGUSER: 'booking', PGPASSWORD: 'p@ss', PGDATABASE: 'postgres' }),
  ),
);

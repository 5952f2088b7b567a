import fs from 'node:fs';
import { syncBuiltinESMExports } from 'node:module';
import { expect, onTestFinished, test, vi } from 'vitest';
import { withConnection } from '#server/launcher/postgres/database-connection';
import { outcome } from './support/api-client';
import { monday } from './support/clock';
import { openClub } from './support/club';
import { databaseProxy } from './support/database-proxy';
import { createDatabase, testServer } from './support/test-server';

// A test cannot fill a disk, so each stands in for one of the ways in which a full disk shows.

const databaseUrl = await createDatabase('migrated');
await withConnection(databaseUrl, (client) =>
  client.query(`ALTER DATABASE ${client.database} SET temp_file_limit = 0`),
);
const proxy = await databaseProxy(databaseUrl);
const { api, sql } = await testServer({ LOG_LEVEL: 'silent' }, { databaseUrl: proxy.url });

test('/health fails when the database answers but cannot write a file', async () => {
  expect(await sql('SELECT 1 AS one')).toEqual([{ one: 1 }]);
  expect((await api.get('/health')).status).toBe(503);
});

test('a write that PostgreSQL refuses for lack of space names the disk, and works once there is room', async () => {
  const club = await openClub(api);
  const consumer = await club.addConsumer();
  await sql(`
    CREATE FUNCTION no_space() RETURNS trigger LANGUAGE plpgsql AS 'BEGIN RAISE disk_full; END';
    CREATE TRIGGER no_space BEFORE INSERT ON bookings EXECUTE FUNCTION no_space()`);
  const book = () => club.book(consumer, monday('10:00'), {}, 'one key');

  expect(await book()).toMatchObject({
    status: 503,
    body: { code: 'disk_full', message: expect.stringMatching(/disk .* is full/) },
  });
  await sql('DROP TRIGGER no_space ON bookings');
  expect(outcome(await book())).toBe('201');
});

test('a private database that has stopped is blamed on the disk only when that is full', async () => {
  proxy.setDown(true);
  onTestFinished(() => proxy.setDown(false));
  expect(outcome(await api.get('/health'))).toBe('503 unavailable');

  const statfs = vi.spyOn(fs, 'statfsSync').mockReturnValue({ bavail: 30, bsize: 4096 } as never);
  syncBuiltinESMExports();
  onTestFinished(() => (statfs.mockRestore(), syncBuiltinESMExports()));
  expect(outcome(await api.get('/health'))).toBe('503 disk_full');
});

import { once } from 'node:events';
import { existsSync, mkdirSync, readdirSync, writeFileSync } from 'node:fs';
import { type AddressInfo, createServer } from 'node:net';
import { join } from 'node:path';
import { expect, onTestFinished, test } from 'vitest';
import { apiClient, ok } from '../support/api-client';
import { createDatabase } from '../support/test-server';
import { run, startCommand, temporaryFolder } from './support/command';

test('--help names every command, and an unknown one is refused', async () => {
  expect(await run(['--help'])).toEqual({
    code: 0,
    output: expect.stringMatching(/--demo.*backup.*restore/s),
  });
  expect(await run(['restore'])).toEqual({ code: 1, output: expect.stringContaining('Usage:') });
});

test('a wrong setting stops the start, and is named', async () => {
  expect(await run([], { PORT: 'eighty' })).toEqual({ code: 1, output: expect.stringMatching(/^PORT must/) });
  const file = join(temporaryFolder(), 'file');
  writeFileSync(file, '');
  expect(await run([], { DATA_DIR: file })).toEqual({
    code: 1,
    output: expect.stringMatching(/^DATA_DIR must/),
  });
});

test('a database out of reach stops the start, without showing its password', async () => {
  const { code, output } = await run([], {
    DATABASE_URL: `postgres://me:hunter2@localhost/db?host=${temporaryFolder()}`,
  });
  expect(code).toBe(1);
  expect(output).toContain('Check DATABASE_URL');
  expect(output).not.toContain('hunter2');
});

test('a busy port stops the start', async () => {
  const other = createServer().listen(0, '127.0.0.1');
  onTestFinished(() => void other.close());
  await once(other, 'listening');
  const { port } = other.address() as AddressInfo;
  expect(await run([], { PORT: `${port}`, DATABASE_URL: await createDatabase() })).toEqual({
    code: 1,
    output: expect.stringContaining(`Port ${port} is in use`),
  });
});

test('data of a PostgreSQL version that is missing is left alone, and the install is tried and named', async () => {
  const [DATA_DIR, PATH] = [temporaryFolder(), temporaryFolder()];
  const cluster = join(DATA_DIR, 'database', 'postgres');
  mkdirSync(cluster, { recursive: true });
  writeFileSync(join(cluster, 'PG_VERSION'), '99\n');
  writeFileSync(join(PATH, 'brew'), '#!/bin/sh\necho "no formula for: $*"; exit 1', { mode: 0o755 });

  const { code, output } = await run([], { DATA_DIR, PATH });

  expect(code).toBe(1);
  expect(output).toContain('no formula for: install postgresql@99');
  expect(output).toContain('Install PostgreSQL 99, then try again:\n  brew install postgresql@99');
  expect(readdirSync(cluster)).toEqual(['PG_VERSION']);
});

test("the demo's sign-ins have bookings, and it leaves the user's own data and mail alone", async () => {
  const DATA_DIR = temporaryFolder();
  const demo = await startCommand(
    {
      DATA_DIR,
      DATABASE_URL: `postgres://localhost/db?host=${DATA_DIR}`,
      SMTP_URL: 'smtp://127.0.0.1:1',
      RATE_LIMIT: 'on',
    },
    ['--demo'],
  );
  const printed = [...demo.output().matchAll(/(\S+@example\.com) +password (\S+)/g)];
  const accounts = await Promise.all(
    printed.map(([, email, password]) => ok(apiClient(demo.url).post('/auth/login', { email, password }))),
  );
  expect(accounts.map(({ me }) => `${me.role} of ${me.organisation?.name}`)).toEqual([
    'manager of Court Club',
    'consumer of Court Club',
    'consumer of Court Club',
  ]);
  for (const { token } of accounts.slice(1))
    expect((await ok(apiClient(demo.url, token).get('/bookings'))).items).toHaveLength(3);
  const mail = /saved in (.+)/.exec(demo.output())![1]!;
  await expect.poll(() => readdirSync(mail)).toHaveLength(26);
  const manager = apiClient(demo.url, accounts[0].token);
  expect((await ok(manager.get('/resources'))).items).toHaveLength(8);
  expect((await ok(manager.get('/closures'))).items).toHaveLength(2);
  expect((await ok(manager.get('/bookings?when=upcoming&limit=500'))).items.length).toBeGreaterThan(250);

  expect((await demo.stop()).code).toBe(0);
  expect(existsSync(mail)).toBe(false);
  expect(readdirSync(DATA_DIR)).toEqual([]);
});

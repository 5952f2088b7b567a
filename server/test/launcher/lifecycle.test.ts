import { spawn } from 'node:child_process';
import { statSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { expect, onTestFinished, test } from 'vitest';
import { withConnection } from '#server/launcher/postgres/database-connection';
import { lockFolder } from '#server/launcher/postgres/folder-lock';
import { book, createClub, healthOf } from './support/club';
import {
  allEnd,
  childrenOf,
  databasePid,
  dataFolder,
  eventually,
  pidFile,
  privateDatabaseUrl,
  run,
  sql,
  startCommand,
  temporaryFolder,
} from './support/command';

test('Ctrl-C stops every process, and the next start finds the data, under a long closed path with spaces', async () => {
  const closed = temporaryFolder();
  const DATA_DIR = join(closed, "my club's data, 2027", 'long '.repeat(30).trim());
  const first = await startCommand({ DATA_DIR, WORKERS: '2' });
  const attempt = (await createClub(first.url)).attempt(0, 0);
  const { id } = await book(first.url, attempt);
  const processes = childrenOf(first.pid);
  expect(processes).toContain(databasePid(DATA_DIR));

  process.kill(-first.pid, 'SIGINT');

  expect((await first.ended).code).toBe(0);
  await allEnd(processes);
  for (const folder of [closed, join(DATA_DIR, 'database'), join(DATA_DIR, 'mail')])
    expect(statSync(folder).mode & 0o777).toBe(0o700);
  expect(await book((await startCommand({ DATA_DIR })).url, attempt)).toMatchObject({ status: 200, id });
});

test('the private database is durable, has no TCP port, and a second copy on it is refused', async () => {
  const DATA_DIR = await dataFolder();
  const first = await startCommand({ DATA_DIR });
  const pid = databasePid(DATA_DIR);

  expect(await run([], { DATA_DIR })).toEqual({
    code: 1,
    output: expect.stringContaining('Another copy of Resource Booking is using'),
  });

  expect(await healthOf(first.url)).toBe(200);
  expect(databasePid(DATA_DIR)).toBe(pid);
  const settings = await sql(await privateDatabaseUrl(DATA_DIR), 'SELECT name, setting FROM pg_settings');
  expect(Object.fromEntries(settings.map(({ name, setting }) => [name, setting]))).toMatchObject({
    listen_addresses: '',
    fsync: 'on',
    synchronous_commit: 'on',
    full_page_writes: 'on',
    server_encoding: 'UTF8',
  });
});

test('of many that reach for one folder together, never two get it', async () => {
  const folder = temporaryFolder();
  const winners = (await Promise.all([1, 2, 3, 4].map(() => lockFolder(folder)))).filter(
    (unlock) => !!unlock,
  );
  await Promise.all(winners.map((unlock) => unlock()));
  expect(winners).toHaveLength(1);
});

test('a start copes with a database left running, and with a pid file that names a stranger', async () => {
  const DATA_DIR = await dataFolder();
  const crashed = await startCommand({ DATA_DIR });
  const orphan = databasePid(DATA_DIR);
  for (const watchdog of childrenOf(crashed.pid, /read _/)) process.kill(watchdog, 'SIGKILL');
  await crashed.stop('SIGKILL');

  const second = await startCommand({ DATA_DIR });
  await allEnd([orphan]);
  expect(await healthOf(second.url)).toBe(200);
  await second.stop();

  // As after a power cut, when the old number has gone to another process of the same user.
  const { uid, gid } = statSync(join(pidFile(DATA_DIR), '..'));
  const stranger = spawn('sleep', ['120'], { uid, gid, cwd: '/' });
  onTestFinished(() => void stranger.kill());
  writeFileSync(pidFile(DATA_DIR), `${stranger.pid}\n`);
  expect(await healthOf((await startCommand({ DATA_DIR })).url)).toBe(200);
  expect(stranger.signalCode).toBeNull();
});

test('dead workers are replaced, on the same port', async () => {
  const server = await startCommand({ DATA_DIR: await dataFolder(), WORKERS: '2' });
  const workers = () => childrenOf(server.pid, /worker\.js/);
  const killed = workers();
  expect(killed).toHaveLength(2);

  for (const pid of killed) process.kill(pid, 'SIGKILL');

  await eventually(() => expect(workers().filter((pid) => !killed.includes(pid))).toHaveLength(2));
  await eventually(async () => expect(await healthOf(server.url)).toBe(200));
});

test('SIGTERM finishes a running booking, and takes no new request', async () => {
  const DATA_DIR = await dataFolder();
  const server = await startCommand({ DATA_DIR });
  const { attempt } = await createClub(server.url);

  await withConnection(await privateDatabaseUrl(DATA_DIR), async (blocker) => {
    // The database stops as soon as the booking is through.
    blocker.on('error', () => undefined);
    await blocker.query('BEGIN; LOCK TABLE bookings');
    const running = book(server.url, attempt(0, 0));
    await eventually(async () =>
      expect((await blocker.query('SELECT FROM pg_locks WHERE NOT granted')).rowCount).toBe(1),
    );

    void server.stop('SIGTERM');
    await eventually(async () => expect(await healthOf(server.url)).toBe(0));
    await blocker.query('COMMIT');

    expect((await running).status).toBe(201);
  });
  expect((await server.ended).code).toBe(0);
});

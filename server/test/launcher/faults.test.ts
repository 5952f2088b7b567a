import { expect, test } from 'vitest';
import { type Attempt, book, createClub, healthOf } from './support/club';
import {
  allEnd,
  childrenOf,
  databasePid,
  dataFolder,
  eventually,
  privateDatabaseUrl,
  runDatabase,
  sql,
  startCommand,
} from './support/command';

const CONSUMERS = 12;
const BOOKINGS_EACH = 15;
const CONFIRMED_BEFORE_FAULT = 50;

type Outcome = { attempt: Attempt; status: number; id?: string };

/** Every consumer books slots of their own, all at once, and `fault` strikes in the middle. */
async function bookThroughFault(url: string, fault: () => void) {
  const club = await createClub(url, CONSUMERS);
  const outcomes: Outcome[] = [];
  let confirmed = 0;
  await Promise.all(
    club.consumers.map(async (_, consumer) => {
      for (let turn = 0; turn < BOOKINGS_EACH; turn++) {
        const attempt = club.attempt(consumer, consumer * BOOKINGS_EACH + turn);
        const reply = await book(url, attempt);
        outcomes.push({ attempt, ...reply });
        if (reply.status === 201 && ++confirmed === CONFIRMED_BEFORE_FAULT) fault();
      }
    }),
  );
  return outcomes;
}

async function expectNothingLostOrDoubled(url: string, dataDir: string, outcomes: Outcome[]) {
  const databaseUrl = await privateDatabaseUrl(dataDir);
  const stored = () =>
    sql(
      databaseUrl,
      `SELECT id, (SELECT count(*)::int FROM notifications WHERE booking_id = bookings.id) AS notifications
         FROM bookings WHERE status = 'active'`,
    );
  const confirmed = outcomes.filter(({ status }) => status === 201);
  expect(await stored()).toEqual(
    expect.arrayContaining(confirmed.map(({ id }) => ({ id, notifications: 1 }))),
  );

  for (const { attempt, status, id } of outcomes) {
    const retry = await book(url, attempt);
    if (status === 201) expect(retry).toMatchObject({ status: 200, id });
    else expect([200, 201]).toContain(retry.status);
  }
  expect((await stored()).map(({ notifications }) => notifications)).toEqual(outcomes.map(() => 1));
}

const statusesOf = (outcomes: Outcome[]) => [...new Set(outcomes.map(({ status }) => status))].sort();

test('SIGKILL of the server in mid-load loses no confirmed booking, and a retry gives the same one', async () => {
  const env = { DATA_DIR: await dataFolder(), WORKERS: '2' };
  const server = await startCommand(env);

  const outcomes = await bookThroughFault(server.url, () => process.kill(-server.pid, 'SIGKILL'));

  expect(statusesOf(outcomes)).toEqual([0, 201]);
  await server.ended;
  await expectNothingLostOrDoubled((await startCommand(env)).url, env.DATA_DIR, outcomes);
});

test('SIGKILL of the database in mid-load loses no confirmed booking, and it is started again', async () => {
  const env = { DATA_DIR: await dataFolder(), WORKERS: '2' };
  const server = await startCommand(env);
  const postmaster = databasePid(env.DATA_DIR);

  const outcomes = await bookThroughFault(server.url, () => {
    // Stopped first, so that it neither reaps nor replaces the others.
    process.kill(postmaster, 'SIGSTOP');
    for (const pid of [...childrenOf(postmaster), postmaster]) process.kill(pid, 'SIGKILL');
  });

  expect(statusesOf(outcomes)).toEqual([201, 503]);
  await eventually(async () => expect(await healthOf(server.url)).toBe(200));
  expect(databasePid(env.DATA_DIR)).not.toBe(postmaster);
  await expectNothingLostOrDoubled(server.url, env.DATA_DIR, outcomes);
  expect(server.output()).not.toContain('A worker stopped');
});

test('SIGKILL of the first process alone ends its workers and its database', async () => {
  const server = await startCommand({ DATA_DIR: await dataFolder(), WORKERS: '2' });
  const processes = childrenOf(server.pid, /worker\.js|postgres/);
  expect(processes).toHaveLength(3);

  await server.stop('SIGKILL');

  await allEnd(processes);
});

test('calls get a 503 while the database is away, and the server recovers by itself', async () => {
  const folder = await dataFolder();
  const database = await runDatabase(folder);
  const server = await startCommand({ DATABASE_URL: database.url });
  const attempt = (await createClub(server.url)).attempt(0, 0);

  await database.stop();
  expect(await healthOf(server.url)).toBe(503);
  expect(await book(server.url, attempt)).toMatchObject({ status: 503, code: 'unavailable' });

  await runDatabase(folder);
  expect((await book(server.url, attempt)).status).toBe(201);
  expect(server.output()).not.toContain('A worker stopped');
});

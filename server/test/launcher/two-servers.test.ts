import { readdirSync } from 'node:fs';
import { join } from 'node:path';
import { expect, test } from 'vitest';
import { packageRoot } from '#server/core/package-root';
import { apiClient, ok } from '../support/api-client';
import { listen } from '../support/live-client';
import { createDatabase } from '../support/test-server';
import { book, createClub } from './support/club';
import { eventually, sql, startCommand } from './support/command';

async function startTwoTogether() {
  const DATABASE_URL = await createDatabase();
  const [a, b] = await Promise.all([startCommand({ DATABASE_URL }), startCommand({ DATABASE_URL })]);
  return { a: a.url, b: b.url, DATABASE_URL };
}

test('two servers started together migrate once, and give each slot one winner', async () => {
  const { a, b, DATABASE_URL } = await startTwoTogether();
  expect(await sql(DATABASE_URL, 'SELECT name FROM migrations')).toHaveLength(
    readdirSync(join(packageRoot, 'server', 'migrations')).length,
  );
  const club = await createClub(a, 8);

  for (let slot = 0; slot < 15; slot++) {
    const replies = await Promise.all(
      club.consumers.map((_, consumer) => book(consumer % 2 ? a : b, club.attempt(consumer, slot))),
    );
    expect(replies.map(({ status }) => status).sort()).toEqual([201, 409, 409, 409, 409, 409, 409, 409]);
  }
  expect(await sql(DATABASE_URL, 'SELECT id FROM bookings')).toHaveLength(15);
});

test('two servers pass live events, pushes and sign-outs to each other', async () => {
  const { a, b, DATABASE_URL } = await startTwoTogether();
  const { manager, consumers, court, attempt } = await createClub(a, 2);
  const watcher = consumers[1]!;
  await ok(manager.post('/devices', { token: 'phone', platform: 'ios' }));
  const managerOnB = await listen(apiClient(b, manager.token));
  const watcherOnB = await listen(apiClient(b, watcher.token));
  await watcherOnB.watch(court.id);

  const { id } = await book(a, attempt(0, 0));

  await eventually(async () => {
    expect(watcherOnB.stale).toContainEqual({
      topic: 'slots',
      resourceId: court.id,
      date: expect.any(String),
    });
    expect(managerOnB.pushes).toMatchObject([{ bookingId: id }]);
    expect(await sql(DATABASE_URL, 'SELECT FROM notifications WHERE pushed_at IS NOT NULL')).toHaveLength(1);
  });

  await ok(watcher.post('/auth/logout'));

  expect((await book(b, attempt(1, 1))).status).toBe(401);
  await eventually(() => expect(watcherOnB.socket.connected).toBe(false));
  expect(managerOnB.socket.connected).toBe(true);
});

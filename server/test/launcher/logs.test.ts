import { expect, test } from 'vitest';
import { apiClient, ok } from '../support/api-client';
import { openClub, PASSWORD } from '../support/club';
import { dataFolder, privateDatabaseUrl, sql, startCommand } from './support/command';

test('the most talkative log names routes and faults, and no person or token', async () => {
  const DATA_DIR = await dataFolder();
  const command = await startCommand({ DATA_DIR, LOG_LEVEL: 'debug' });
  const club = await openClub(apiClient(command.url));
  const consumer = await club.addConsumer('private.person@example.com');
  await ok(consumer.get('/orgs/public?q=private-search'));
  await fetch(`${command.url}/app/reset?token=private-link`);
  await consumer.get('/nowhere?token=private-link');
  // PostgreSQL quotes the whole refused row in its error.
  await sql(
    await privateDatabaseUrl(DATA_DIR),
    `ALTER TABLE profiles ADD CHECK (display_name <> 'private name')`,
  );
  expect((await consumer.patch('/me', { displayName: 'private name' })).status).toBe(500);

  const lines = (await command.stop()).output.split('\n').filter((line) => line.startsWith('{'));
  expect(lines.map((line) => JSON.parse(line))).toEqual(
    expect.arrayContaining([
      expect.objectContaining({ route: '/orgs/public', status: 200 }),
      expect.objectContaining({ route: '/me', msg: 'server_fault' }),
    ]),
  );
  const secrets = [
    'private.person',
    'private-search',
    'private-link',
    'private name',
    PASSWORD,
    consumer.token,
    club.organisation.code,
  ];
  expect(lines.filter((line) => secrets.some((secret) => line.includes(secret)))).toEqual([]);
});

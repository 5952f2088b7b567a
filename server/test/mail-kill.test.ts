import { expect, test } from 'vitest';
import { eventually, sql, startCommand } from './launcher/support/command';
import { apiClient } from './support/api-client';
import { signUp } from './support/club';
import { mailServer, refusal } from './support/mail-server';
import { createDatabase } from './support/test-server';

const smtp = await mailServer();

test('mail that waits or is on its way at a SIGKILL arrives once after the restart', async () => {
  const DATABASE_URL = await createDatabase('migrated');
  const settings = { DATABASE_URL, SMTP_URL: smtp.url };
  const first = await startCommand(settings);
  const waiting = smtp.hangAt('recipient');
  const users = await Promise.all(Array.from({ length: 6 }, () => signUp(apiClient(first.url))));
  await eventually(() => expect(waiting).toHaveLength(4));
  process.kill(-first.pid, 'SIGKILL');
  await first.ended;

  smtp.at.recipient = (to) => ((smtp.at = {}), refusal(451, `4.3.0 Try ${to} later`));
  // The dead process's leases run out.
  await sql(DATABASE_URL, 'UPDATE mail_queue SET due_at = now()');
  const second = await startCommand(settings);
  await eventually(async () => expect(await sql(DATABASE_URL, 'SELECT FROM mail_queue')).toEqual([]));
  expect(smtp.recipients().sort()).toEqual(users.map(({ email }) => email).sort());
  expect(second.output()).toMatch(/"status":451.*4\.3\.0 Try <address> later/);
  expect(second.output()).not.toContain('@example.com');
});

import { join } from 'node:path';
import { expect, test } from 'vitest';
import { withProgramEnvironment } from '#server/launcher/postgres/program-environment';
import { healthOf } from './support/club';
import { RELEASED_BACKUP, run, startCommand, temporaryFolder } from './support/command';
import { startTlsPostgres } from './support/tls-postgres';

const UNCHECKED = 'anyone could pose as the database';

const newFile = () => join(temporaryFolder(), 'club.dump');
const printed = (words: string, code = 0) => ({ code, output: expect.stringContaining(words) });

test('a self-signed certificate serves, backs up and restores, unless the address asks for a check', async () => {
  const { urlWith } = await startTlsPostgres('itself');
  const required = { DATABASE_URL: urlWith('sslmode=require') };
  const file = newFile();

  expect(await run(['restore', RELEASED_BACKUP], required)).toEqual(printed(UNCHECKED));
  const server = await startCommand(required);
  expect([await healthOf(server.url), server.output()]).toEqual([200, expect.stringContaining(UNCHECKED)]);
  await server.stop();

  // The driver ignores what only it or only pg_dump would understand.
  const unverified = { DATABASE_URL: urlWith('sslmode=no-verify&schema=public'), PGSERVICE: 'other' };
  expect(await run(['backup', file], unverified)).toEqual({
    code: 0,
    output: `Saved the backup as ${file}\n`,
  });
  expect(await run(['restore', file, '--overwrite'], unverified)).toEqual(printed('Restored'));

  const verified = { DATABASE_URL: urlWith('sslmode=verify-full') };
  expect(await run(['backup', newFile()], verified)).toEqual(printed('self-signed certificate', 1));
});

test('a certificate that Node trusts is checked by every program, and a plain owner gets no warning', async () => {
  const { urlWith, caFile } = await startTlsPostgres('a CA');
  const trusting = (query: string) => ({ DATABASE_URL: urlWith(query), NODE_EXTRA_CA_CERTS: caFile });
  const quiet = (line: string) => ({ code: 0, output: `${line}\n` });

  expect(await run(['restore', RELEASED_BACKUP], trusting('sslmode=verify-full'))).toEqual(
    quiet(`Restored ${RELEASED_BACKUP}`),
  );
  for (const env of [trusting('sslmode=verify-full'), trusting('sslmode=require')]) {
    const file = newFile();
    expect(await run(['backup', file], env)).toEqual(quiet(`Saved the backup as ${file}`));
  }

  const named = urlWith(`sslmode=verify-full&sslrootcert=${caFile}`);
  await withProgramEnvironment(named, async (env) => expect(env.PGSSLMODE).toBe('verify-full'));
  const otherHost = named.replace('127.0.0.1', 'localhost').replace('verify-full', 'require');
  expect(await run(['backup', newFile()], { DATABASE_URL: otherHost })).toEqual(printed('does not match', 1));
});

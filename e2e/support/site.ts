import { mkdtemp, rm } from 'node:fs/promises';
import type { AddressInfo } from 'node:net';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { simpleParser } from 'mailparser';
import { SMTPServer } from 'smtp-server';
import { readSettings } from '#server/core/settings';
import { startServer } from '#server/server';
import { startTestPostgres } from '../../server/test/support/postgres';

/** Every test starts at this moment, in the server and in the browser: Friday 18:00 in Berlin. */
export const START = Date.parse('2027-01-29T17:00:00Z');
export const ZONE = 'Europe/Berlin';

export type Site = Awaited<ReturnType<typeof startSite>>;

async function startMailbox() {
  const mails: { to: string; text: string }[] = [];
  const smtp = new SMTPServer({
    authOptional: true,
    disabledCommands: ['STARTTLS'],
    disableReverseLookup: true,
    closeTimeout: 100,
    onData(stream, session, done) {
      simpleParser(stream).then(({ text }) => {
        mails.push({ to: session.envelope.rcptTo[0].address, text });
        done();
      }, done);
    },
  });
  await new Promise((listening) => smtp.listen(0, '127.0.0.1', listening));
  const { port } = smtp.server.address() as AddressInfo;
  return { mails, url: `smtp://127.0.0.1:${port}`, stop: () => new Promise((closed) => smtp.close(closed)) };
}

/** The real server with a web build, on a PostgreSQL and an SMTP server of its own. */
export async function startSite(webDir: string) {
  const folder = await mkdtemp(join(tmpdir(), 'booking-e2e-'));
  const database = await startTestPostgres();
  const mailbox = await startMailbox();
  let offset = 0;
  const now = () => Date.now() + offset;
  const settings = readSettings({
    PORT: '0',
    DATA_DIR: folder,
    RATE_LIMIT: 'off',
    LOG_LEVEL: 'silent',
    SMTP_URL: mailbox.url,
  });
  const server = await startServer(settings, { databaseUrl: database.url, webDir, now });

  return {
    url: server.url,
    now,
    setClock: (moment: number) => void (offset = moment - Date.now()),
    /** The links of one kind that were mailed to an address, oldest first. */
    mailedLinks: (to: string, kind: 'verify' | 'reset') =>
      mailbox.mails
        .filter((mail) => mail.to === to)
        .flatMap(({ text }) => text.match(new RegExp(`http\\S+/${kind}\\?token=\\S+`)) ?? []),
    async stop() {
      await server.close();
      await mailbox.stop();
      await database.stop();
      await rm(folder, { recursive: true, force: true });
    },
  };
}

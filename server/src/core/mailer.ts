import { randomUUID } from 'node:crypto';
import { mkdir, readdir, rm, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { createTransport, type SendMailOptions } from 'nodemailer';
import type { Background } from './background';
import { mailFolder, type Settings } from './settings';

export interface Letter {
  userId: string;
  to: string;
  subject: string;
  lines: string[];
}

export interface Mailer {
  /** Never fails, and never waits for a mail server. */
  send(letter: Letter, onFailure: () => Promise<unknown>): Promise<void>;
  /** Removes the user's local mail files. */
  forget(userId: string): Promise<void>;
}

const SMTP_TIMEOUTS = { connectionTimeout: 10_000, greetingTimeout: 10_000, socketTimeout: 20_000 };

// Written as it is: quoted-printable would split the link for someone who reads the file in an editor.
const PLAIN_TEXT = ['Content-Type: text/plain; charset=utf-8', 'Content-Transfer-Encoding: 8bit', ''];

export function createMailer(settings: Settings, background: Background): Mailer {
  const folder = mailFolder(settings);
  const smtp = settings.smtpUrl && createTransport({ url: settings.smtpUrl, ...SMTP_TIMEOUTS });
  const composer = createTransport({ streamTransport: true, newline: 'windows' });
  const ensureFolder = (): Promise<unknown> => mkdir(folder, { recursive: true, mode: 0o700 });

  async function writeToFolder(userId: string, mail: SendMailOptions): Promise<void> {
    const { message } = await composer.sendMail(mail);
    await ensureFolder();
    const name = `${Date.now()}-${userId}-${randomUUID().slice(0, 8)}.eml`;
    await writeFile(join(folder, name), message, { mode: 0o600 });
  }

  return {
    async send({ userId, to, subject, lines }, onFailure) {
      const text = { raw: [...PLAIN_TEXT, ...lines, ''].join('\r\n') };
      const mail = { from: settings.mailFrom, to: { name: '', address: to }, subject, text };
      const sending = smtp ? smtp.sendMail(mail) : writeToFolder(userId, mail);
      background.run('sending mail', sending);
      const settled = sending.then(() => undefined, onFailure);
      background.run('recording unsent mail', settled);
      if (!smtp) await settled;
    },
    async forget(userId) {
      await ensureFolder();
      const theirs = (await readdir(folder)).filter((name) => name.includes(userId));
      await Promise.all(theirs.map((name) => rm(join(folder, name), { force: true })));
    },
  };
}

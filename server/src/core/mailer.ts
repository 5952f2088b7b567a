import { randomUUID } from 'node:crypto';
import { existsSync } from 'node:fs';
import { mkdir, readdir, rm, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { createTransport } from 'nodemailer';
import MimeNode from 'nodemailer/lib/mime-node';
import type { Background } from './background';
import { mailFolder, type Settings } from './settings';

export interface Letter {
  userId: string;
  to: string;
  subject: string;
  text: string;
}

export interface Mailer {
  /** Never fails, and never waits for a mail server. */
  send(letter: Letter, onFailure: () => Promise<unknown>): Promise<void>;
  /** Removes the user's local mail files. */
  forget(userId: string): Promise<void>;
}

const SMTP_TIMEOUTS = { connectionTimeout: 10_000, greetingTimeout: 10_000, socketTimeout: 20_000 };

export function createMailer(settings: Settings, background: Background): Mailer {
  const from = settings.mailFrom;
  const folder = mailFolder(settings);
  const smtp = settings.smtpUrl && createTransport({ url: settings.smtpUrl, ...SMTP_TIMEOUTS });

  async function writeToFolder({ userId, to, subject, text }: Letter): Promise<void> {
    // The text is written as it is: quoted-printable would split the link for someone reading it in an editor.
    const headers = new MimeNode('text/plain; charset=utf-8')
      .setHeader({ from, to, subject, 'content-transfer-encoding': '8bit' })
      .buildHeaders();
    await mkdir(folder, { recursive: true, mode: 0o700 });
    const name = `${Date.now()}-${userId}-${randomUUID().slice(0, 8)}.eml`;
    await writeFile(join(folder, name), `${headers}\r\n\r\n${text}\r\n`, { mode: 0o600 });
  }

  return {
    async send(letter, onFailure) {
      const { to, subject, text } = letter;
      const sending = smtp ? smtp.sendMail({ from, to, subject, text }) : writeToFolder(letter);
      background.run('sending mail', sending);
      const settled = sending.then(() => undefined, onFailure);
      background.run('recording unsent mail', settled);
      if (!smtp) await settled;
    },
    async forget(userId) {
      if (!existsSync(folder)) return;
      const theirs = (await readdir(folder)).filter((name) => name.includes(userId));
      await Promise.all(theirs.map((name) => rm(join(folder, name), { force: true })));
    },
  };
}

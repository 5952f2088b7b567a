import { existsSync } from 'node:fs';
import { mkdir, readdir, rm, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import MimeNode from 'nodemailer/lib/mime-node';
import type { Message, Outlet } from './outlet';

export function folderOutlet(folder: string): Outlet {
  async function send({ id, userId, from, to, subject, text }: Message): Promise<void> {
    // The text is written as it is: quoted-printable would split the link for someone reading it in an editor.
    const headers = new MimeNode('text/plain; charset=utf-8')
      .setHeader({ from, to, subject, 'content-transfer-encoding': '8bit' })
      .buildHeaders();
    await mkdir(folder, { recursive: true, mode: 0o700 });
    const name = `${Date.now()}-${userId}-${id.slice(0, 8)}.eml`;
    await writeFile(join(folder, name), `${headers}\n\n${text}\n`.replace(/\r?\n/g, '\r\n'), { mode: 0o600 });
  }

  return { lines: 1, open: () => ({ send, close: () => undefined }) };
}

export async function removeMailFiles(folder: string, userId: string): Promise<void> {
  if (!existsSync(folder)) return;
  const theirs = (await readdir(folder)).filter((name) => name.includes(userId));
  await Promise.all(theirs.map((name) => rm(join(folder, name), { force: true })));
}

import { randomBytes, randomInt } from 'node:crypto';
import { once } from 'node:events';
import { readdir, rm } from 'node:fs/promises';
import { createServer } from 'node:net';
import { join } from 'node:path';
import { setTimeout as sleep } from 'node:timers/promises';
import { socketAnswers } from './sockets';

const ATTEMPTS = 10;

type Unlock = () => Promise<void>;

async function claim(folder: string): Promise<Unlock | undefined> {
  const own = `lock-${randomBytes(6).toString('hex')}`;
  const server = createServer((socket) => socket.destroy()).listen(join(folder, own));
  await once(server, 'listening');
  const unlock: Unlock = async () => {
    await once(server.close(), 'close');
  };
  const others = (await readdir(folder))
    .filter((name) => name.startsWith('lock-') && name !== own)
    .map((name) => join(folder, name));
  if ((await Promise.all(others.map(socketAnswers))).includes(true)) {
    await unlock();
    return undefined;
  }
  await Promise.all(others.map((path) => rm(path, { force: true })));
  return unlock;
}

/**
 * Takes the folder for this process, or gives undefined when another has it.
 *
 * A claim is a listening socket, so it ends with its process, however that dies. Each contender claims
 * first and looks for rivals second: two can never both win, and when both step back they try again.
 */
export async function lockFolder(folder: string): Promise<Unlock | undefined> {
  for (let attempt = 0; attempt < ATTEMPTS; attempt++) {
    const unlock = await claim(folder);
    if (unlock) return unlock;
    await sleep(randomInt(20, 120));
  }
  return undefined;
}

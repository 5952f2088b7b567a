import { lutimes, mkdtemp, rm, symlink } from 'node:fs/promises';
import { connect } from 'node:net';
import { join } from 'node:path';

const HOUR_MS = 3_600_000;

/** Whether a process is listening on this Unix socket. */
export function socketAnswers(path: string): Promise<boolean> {
  return new Promise((resolve, reject) => {
    const socket = connect(path, () => {
      socket.destroy();
      resolve(true);
    });
    socket.on('error', (error: NodeJS.ErrnoException) => {
      if (['ENOENT', 'ECONNREFUSED', 'ECONNRESET'].includes(error.code ?? '')) resolve(false);
      else reject(error);
    });
  });
}

/**
 * A name for `folder` under which its sockets can be reached. Socket paths end at about 100 bytes and
 * PostgreSQL's clients split them at commas, so a long or unusual path gets a link in /tmp.
 */
export async function socketPathTo(folder: string): Promise<{ path: string; release(): Promise<void> }> {
  if (/^[\w./-]{1,75}$/.test(folder)) return { path: folder, release: () => Promise.resolve() };
  const holder = await mkdtemp('/tmp/resource-booking-');
  const path = join(holder, 'link');
  await symlink(folder, path);
  // Cleaners of /tmp remove what looks unused.
  const keepFresh = setInterval(() => lutimes(path, new Date(), new Date()).catch(console.error), HOUR_MS);
  keepFresh.unref();
  return {
    path,
    release: () => {
      clearInterval(keepFresh);
      return rm(holder, { recursive: true, force: true });
    },
  };
}

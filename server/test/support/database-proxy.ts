import { once } from 'node:events';
import { connect, createServer, type AddressInfo, type Socket } from 'node:net';
import { join } from 'node:path';
import pg from 'pg';
import { afterAll } from 'vitest';

/** Stands between a server and its PostgreSQL, to break the connection in chosen ways. */
export async function databaseProxy(databaseUrl: string) {
  const { host, port, user, database } = new pg.Client(databaseUrl);
  const links = new Set<{ near: Socket; far: Socket; sent: string }>();
  let cutAt: string | undefined;
  let isDown = false;

  const proxy = createServer((near) => {
    if (isDown) return void near.destroy();
    const far = connect(join(host, `.s.PGSQL.${port}`));
    const link = { near, far, sent: '' };
    links.add(link);
    for (const socket of [near, far]) socket.on('error', () => undefined);
    near.on('close', () => (links.delete(link), far.end()));
    far.pipe(near);
    near.on('data', (data) => (link.sent += data.toString('latin1'))).pipe(far);
    // The last answer of a commit: whatever `cutAt` names, then "ready, outside a transaction".
    far.prependListener('data', (data) => {
      if (!cutAt || !data.includes(cutAt) || !data.includes('Z\0\0\0\x05I')) return;
      cutAt = undefined;
      near.destroy();
    });
  });
  await once(proxy.listen(0, '127.0.0.1'), 'listening');
  const cutAll = () => links.forEach(({ near }) => near.destroy());
  afterAll(() => (cutAll(), void proxy.close()));

  return {
    url: `postgres://${user}@127.0.0.1:${(proxy.address() as AddressInfo).port}/${database}`,
    /** PostgreSQL commits the next change whose answer holds this text, and that answer never arrives. */
    loseAnswerWith: (text: string) => void (cutAt = text),
    hasCut: () => cutAt === undefined,
    setDown(down: boolean) {
      isDown = down;
      if (down) cutAll();
    },
    /** Leaves the listening connections open, and lets nothing through them. */
    silenceListeners() {
      for (const { near, far } of [...links].filter(({ sent }) => sent.includes('LISTEN'))) {
        near.unpipe(far);
        far.unpipe(near);
      }
    },
  };
}

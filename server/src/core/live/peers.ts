import { createAdapter } from '@socket.io/postgres-adapter';
import type pg from 'pg';
import { openPool } from '#server/core/pool';
import type { LiveServer } from './live.types';

/** Links this process to the others on the database. Resolves, once it hears them, to a way to unlink. */
export function linkPeers(io: LiveServer, databaseUrl: string): Promise<() => Promise<void>> {
  // One connection listens and one publishes, which keeps this process's messages in order.
  const pool = openPool(databaseUrl, { max: 2 });
  const isListener = (client: pg.PoolClient): boolean => client.listenerCount('notification') > 0;

  return new Promise((resolve) => {
    pool.on('connect', (client) => {
      // The adapter takes a new listener after an outage, but never gives the dead one back.
      client.once('error', () => isListener(client) && !pool.ending && client.release(true));
      client.on('drain', () => {
        if (!isListener(client)) return;
        // Whoever is connected may have missed events: they connect again and fetch afresh.
        for (const socket of io.sockets.sockets.values()) socket.conn.close();
        resolve(() => pool.end());
      });
    });
    io.adapter(createAdapter(pool));
  });
}

import { LIMITS } from '@resource-booking/domain/limits';
import { LIVE_SIGNED_OUT } from '@resource-booking/domain/contract/live.contract';
import { z } from 'zod';
import type { FindCaller } from '#server/core/caller';
import type { LiveServer, LiveSocket } from './live.types';

const tokenField = z.string().catch('');

/** Lets in those who are signed in, up to a number of connections for each account. */
export function admitSockets(io: LiveServer, findCaller: FindCaller): void {
  const openBy = new Map<string, Set<LiveSocket['conn']>>();

  function takePlace(userId: string, connection: LiveSocket['conn']): boolean {
    const open = openBy.get(userId) ?? new Set();
    if (open.has(connection)) return true;
    if (open.size >= LIMITS.connectionsPerUser) return false;
    openBy.set(userId, open.add(connection));
    connection.once('close', () => open.delete(connection) && open.size === 0 && openBy.delete(userId));
    return true;
  }

  io.use((socket, next) => {
    const token = tokenField.parse(socket.handshake.auth.token);
    const refuse = (message: string): void => {
      next(new Error(message));
      setImmediate(() => socket.conn.close());
    };
    findCaller(token).then(
      (caller) => {
        if (socket.conn.readyState !== 'open') return;
        if (!caller) return refuse(LIVE_SIGNED_OUT);
        const { userId } = caller;
        if (!takePlace(userId, socket.conn))
          return refuse(
            `An account can have at most ${LIMITS.connectionsPerUser} live connections. Close one first.`,
          );
        socket.data = {
          token,
          userId,
          orgId: null,
          watching: null,
          seating: Promise.resolve(),
          seatingQueued: false,
        };
        next();
      },
      () => socket.conn.close(),
    );
  });
}

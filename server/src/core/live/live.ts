import { randomUUID } from 'node:crypto';
import type { Server as HttpServer } from 'node:http';
import type { PushMessage, Stale } from '@resource-booking/domain/live.contract';
import { Server } from 'socket.io';
import type { FindCaller } from '#server/core/caller';
import type { Query } from '#server/core/database';
import type { LiveServer, LiveSocket, Relayed } from './live.types';
import { linkPeers } from './peers';
import { seatSockets, type Reseat } from './seating';

/** Events gather this long, so that a burst of bookings costs one NOTIFY and one fetch per client. */
const BATCH_MS = 25;
/** About what fits one NOTIFY. A larger batch would take a detour through a table. */
const BATCH_SIZE = 32;
const RECEIPT_TIMEOUT_MS = 5_000;

/** The live connection of all server processes. Call it only after the commit. */
export class Live {
  private readonly io: LiveServer;
  private readonly reseat: Reseat;
  private readonly awaitedReceipts = new Map<string, (received: boolean) => void>();
  private outbox: Relayed[] = [];
  private flushTimer?: NodeJS.Timeout;
  private delivering = Promise.resolve();
  private unlink?: () => Promise<void>;

  constructor(http: HttpServer, query: Query, findCaller: FindCaller) {
    this.io = new Server(http, { transports: ['websocket'], serveClient: false, maxHttpBufferSize: 10_000 });
    this.reseat = seatSockets(this.io, query, findCaller);
    this.io.on('relay', (batch) => void this.enqueue(batch));
  }

  async link(databaseUrl: string): Promise<void> {
    this.unlink = await linkPeers(this.io, databaseUrl);
  }

  announce(room: string, what: Stale): void {
    this.relay({ kind: 'stale', room, what });
  }

  /** After a change of access: the room's sockets get the rooms they may have now, and then hear `what`. */
  recheck(room: string, ...what: Stale[]): Promise<void> {
    this.outbox.push({ kind: 'recheck', room, what });
    return this.flush();
  }

  /** Resolves to whether a socket in the room, on any process, confirmed it. */
  push(room: string, message: PushMessage): Promise<boolean> {
    return new Promise((resolve) => {
      const id = randomUUID();
      const timeout = setTimeout(() => settle(false), RECEIPT_TIMEOUT_MS);
      const settle = (received: boolean): void => {
        clearTimeout(timeout);
        this.awaitedReceipts.delete(id);
        resolve(received);
      };
      this.awaitedReceipts.set(id, settle);
      this.relay({ kind: 'push', room, id, message });
    });
  }

  /** Lets the HTTP server stop. The apps connect again, to another process or after the restart. */
  dropClients(): void {
    this.io.engine.close();
  }

  async close(): Promise<void> {
    await this.flush();
    for (const settle of this.awaitedReceipts.values()) settle(false);
    await this.io.sockets.adapter.close();
    await this.unlink?.();
  }

  private relay(message: Relayed): void {
    const size = this.outbox.push(message);
    if (size === 1) this.flushTimer = setTimeout(() => void this.flush(), BATCH_MS);
    if (size === BATCH_SIZE) void this.flush();
  }

  private flush(): Promise<void> {
    clearTimeout(this.flushTimer);
    const batch = this.outbox;
    if (batch.length === 0) return this.delivering;
    this.outbox = [];
    this.io.serverSideEmit('relay', batch);
    return this.enqueue(batch);
  }

  // One batch at a time, so that nothing overtakes the recheck that ends a socket's access.
  private enqueue(batch: Relayed[]): Promise<void> {
    return (this.delivering = this.delivering.then(() => this.deliver(batch)));
  }

  private socketsIn(room: string): LiveSocket[] {
    const { adapter, sockets } = this.io.sockets;
    return [...(adapter.rooms.get(room) ?? [])].flatMap((id) => sockets.get(id) ?? []);
  }

  private async deliver(batch: Relayed[]): Promise<void> {
    const news = new Map<LiveSocket, Map<string, Stale>>();
    const tell = (socket: LiveSocket, what: Stale): void =>
      void news.set(socket, (news.get(socket) ?? new Map<string, Stale>()).set(JSON.stringify(what), what));

    for (const message of batch) {
      if (message.kind === 'received') {
        this.awaitedReceipts.get(message.id)?.(true);
        continue;
      }
      const sockets = this.socketsIn(message.room);
      if (message.kind === 'recheck') await Promise.all(sockets.map(this.reseat));
      for (const socket of sockets) {
        if (message.kind === 'push') this.handOver(socket, message.id, message.message);
        else for (const what of [message.what].flat()) tell(socket, what);
      }
    }
    for (const [socket, what] of news) socket.emit('stale', [...what.values()]);
  }

  private handOver(socket: LiveSocket, id: string, message: PushMessage): void {
    socket.timeout(RECEIPT_TIMEOUT_MS).emit('push', message, (timedOut) => {
      if (!timedOut) this.relay({ kind: 'received', id });
    });
  }
}

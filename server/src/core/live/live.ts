import { randomUUID } from 'node:crypto';
import type { Server as HttpServer } from 'node:http';
import type { PushMessage, Stale } from '@resource-booking/domain/contract/live.contract';
import { Server } from 'socket.io';
import type { FindCaller } from '#server/core/caller';
import type { Query } from '#server/core/database';
import { admitSockets } from './admission';
import type { LiveServer, LiveSocket, Relayed } from './live.types';
import { Peers } from './peers';
import { seatSockets, type Reseat } from './seating';

/** An event leaves at once, and those that follow it gather this long, so that a burst costs few NOTIFYs. */
export const BATCH_MS = 25;
const RECEIPT_TIMEOUT_MS = 5_000;

/** The live connection of all server processes. Call it only after the commit. */
export class Live {
  private readonly io: LiveServer;
  private readonly reseat: Reseat;
  /** Also the room of this process's receipts. */
  private readonly name = randomUUID();
  private readonly awaitedReceipts = new Map<number, (received: boolean) => void>();
  private pushCount = 0;
  /** Lines of a room, a tab and JSON: a process parses only those for which it has a socket. */
  private readonly outbox = new Set<string>();
  private flushTimer?: NodeJS.Timeout;
  private flushedAt = -Infinity;
  private delivering = Promise.resolve();
  private peers?: Peers;
  private isClosed = false;

  constructor(http: HttpServer, query: Query, findCaller: FindCaller) {
    this.io = new Server(http, {
      transports: ['websocket'],
      serveClient: false,
      maxHttpBufferSize: 10_000,
      connectTimeout: 15_000,
    });
    admitSockets(this.io, findCaller);
    this.reseat = seatSockets(this.io, query, findCaller);
  }

  link(databaseUrl: string): Promise<void> {
    this.peers = new Peers(databaseUrl, this.name, {
      onMessage: (text) => void this.enqueue(text.split('\n')),
      // Whoever is connected connects again, and fetches afresh.
      onGap: () => this.io.sockets.sockets.forEach((socket) => socket.conn.close()),
    });
    return this.peers.start();
  }

  announce(room: string, what: Stale): void {
    this.relay(room, { kind: 'stale', what: [what] });
  }

  /** After a change of access: the room's sockets get the rooms they may have now, and then hear `what`. */
  recheck(room: string, ...what: Stale[]): Promise<void> {
    this.relay(room, { kind: 'recheck', what });
    return this.flush();
  }

  /** Resolves to whether a socket in the room, on any process, confirmed it. */
  push(room: string, message: PushMessage): Promise<boolean> {
    if (this.isClosed) return Promise.resolve(false);
    return new Promise((resolve) => {
      const id = ++this.pushCount;
      const timeout = setTimeout(() => settle(false), RECEIPT_TIMEOUT_MS);
      const settle = (received: boolean): void => {
        clearTimeout(timeout);
        this.awaitedReceipts.delete(id);
        resolve(received);
      };
      this.awaitedReceipts.set(id, settle);
      this.relay(room, { kind: 'push', from: this.name, id, message });
    });
  }

  /** Lets the HTTP server stop. The apps connect again, to another process or after the restart. */
  dropClients(): void {
    this.io.engine.close();
  }

  async close(): Promise<void> {
    this.isClosed = true;
    await this.flush();
    for (const settle of this.awaitedReceipts.values()) settle(false);
    await this.peers?.close();
  }

  private relay(room: string, message: Relayed): void {
    this.outbox.add(`${room}\t${JSON.stringify(message)}`);
    this.flushTimer ??= setTimeout(
      () => void this.flush(),
      Math.max(0, this.flushedAt + BATCH_MS - performance.now()),
    );
  }

  private flush(): Promise<void> {
    clearTimeout(this.flushTimer);
    this.flushTimer = undefined;
    if (this.outbox.size === 0) return this.delivering;
    const lines = [...this.outbox];
    this.outbox.clear();
    this.flushedAt = performance.now();
    this.peers?.publish(lines.join('\n'));
    return this.enqueue(lines);
  }

  // One batch at a time, so that nothing overtakes the recheck that ends a socket's access.
  private enqueue(lines: string[]): Promise<void> {
    return (this.delivering = this.delivering.then(() => this.deliver(lines)));
  }

  private async deliver(lines: string[]): Promise<void> {
    const { adapter, sockets: connected } = this.io.sockets;
    const news = new Map<LiveSocket, Map<string, Stale>>();

    for (const line of lines) {
      const room = line.slice(0, line.indexOf('\t'));
      const seated = adapter.rooms.get(room);
      if (!seated && room !== this.name) continue;
      const message = JSON.parse(line.slice(room.length)) as Relayed;
      const sockets = [...(seated ?? [])].flatMap((id) => connected.get(id) ?? []);

      if (message.kind === 'received') this.awaitedReceipts.get(message.id)?.(true);
      else if (message.kind === 'push') for (const socket of sockets) this.handOver(socket, message);
      else {
        if (message.kind === 'recheck') await Promise.all(sockets.map(this.reseat));
        for (const what of message.what) {
          const key = JSON.stringify(what);
          for (const socket of sockets)
            news.set(socket, (news.get(socket) ?? new Map<string, Stale>()).set(key, what));
        }
      }
    }
    for (const [socket, what] of news) socket.emit('stale', [...what.values()]);
  }

  private handOver(socket: LiveSocket, { from, id, message }: Extract<Relayed, { kind: 'push' }>): void {
    socket.timeout(RECEIPT_TIMEOUT_MS).emit('push', message, (timedOut) => {
      if (!timedOut) this.relay(from, { kind: 'received', id });
    });
  }
}

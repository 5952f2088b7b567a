// socket.io's PostgreSQL adapter is not used: it reorders large messages, and never notices a silent connection.
import { setTimeout as pause } from 'node:timers/promises';
import type pg from 'pg';
import { openPool } from '#server/core/pool';

/** In base64 and with its heading, this stays under NOTIFY's limit of 8,000 bytes. */
const PART_BYTES = 5_700;
const RELINK_PAUSE_MS = 250;
const HEARTBEAT_MS = 5_000;
const LONGEST_BACKLOG = 10_000;
/** Sent in place of a backlog that grew too long. */
const GAP = 'gap';

interface Listeners {
  onMessage(text: string): void;
  /** Messages may have been missed. */
  onGap(): void;
}

/** Carries text to the other server processes, in order, over one connection that listens and notifies. */
export class Peers {
  private readonly pool: pg.Pool;
  private client?: pg.PoolClient;
  private backlog: string[] = [];
  private sending?: Promise<void>;
  private heartbeat?: NodeJS.Timeout;

  constructor(
    databaseUrl: string,
    /** Tells this process's own messages from the others'. */
    private readonly name: string,
    private readonly listeners: Listeners,
    private readonly heartbeatMs = HEARTBEAT_MS,
  ) {
    this.pool = openPool(databaseUrl, { max: 1, query_timeout: heartbeatMs });
  }

  /** Resolves once this process hears the others. */
  async start(): Promise<void> {
    await this.link();
    this.heartbeat = setInterval(() => this.publish(), this.heartbeatMs);
  }

  /** What cannot be sent now is sent once the link is back. Without text, it only tries the connection. */
  publish(text?: string): void {
    if (text && this.backlog.push(text) > LONGEST_BACKLOG) this.backlog = [GAP];
    this.sending ??= this.sendBacklog().finally(() => {
      this.sending = undefined;
      if (this.backlog.length > 0 && this.client) this.publish();
    });
  }

  async close(): Promise<void> {
    clearInterval(this.heartbeat);
    while (this.sending) await this.sending;
    this.client?.release(true);
    this.client = undefined;
    await this.pool.end();
  }

  private async sendBacklog(): Promise<void> {
    const { client } = this;
    if (!client) return;
    const texts = this.backlog.splice(0);
    // One transaction's notifications arrive together, but equal ones are merged, so each is numbered.
    const parts = texts.flatMap((text, number) => {
      const bytes = Buffer.from(text);
      const count = Math.ceil(bytes.length / PART_BYTES);
      return Array.from({ length: count }, (_, index) => {
        const part = bytes.toString('base64', index * PART_BYTES, (index + 1) * PART_BYTES);
        return `${this.name} ${number} ${count - index - 1} ${part}`;
      });
    });
    try {
      await client.query({
        name: 'publish',
        text: `SELECT pg_notify('live', unnest($1::text[]))`,
        values: [parts],
      });
    } catch {
      this.backlog.unshift(...texts);
      this.lose(client);
    }
  }

  private async link(): Promise<void> {
    const client = await this.pool.connect();
    let parts: Buffer[] = [];
    client.on('notification', ({ payload = '' }) => {
      if (payload.startsWith(this.name)) return;
      const [, , toCome, part = ''] = payload.split(' ');
      parts.push(Buffer.from(part, 'base64'));
      if (toCome !== '0') return;
      const text = Buffer.concat(parts).toString();
      parts = [];
      if (text === GAP) this.listeners.onGap();
      else this.listeners.onMessage(text);
    });
    client.on('error', () => this.lose(client));
    try {
      await client.query('LISTEN live');
      if (this.pool.ending) throw new Error('The server is stopping.');
    } catch (error) {
      client.release(true);
      throw error;
    }
    this.client = client;
  }

  private lose(client: pg.PoolClient): void {
    if (this.client !== client) return;
    this.client = undefined;
    client.release(true);
    this.listeners.onGap();
    void this.relink();
  }

  private async relink(): Promise<void> {
    while (!this.client && !this.pool.ending) await this.link().catch(() => pause(RELINK_PAUSE_MS));
    this.listeners.onGap();
    this.publish();
  }
}

import type { FastifyBaseLogger } from 'fastify';

/** Work that must not delay a reply, and that a clean stop waits for. */
export class Background {
  private readonly running = new Set<Promise<unknown>>();

  constructor(private readonly log: FastifyBaseLogger) {}

  run(name: string, task: Promise<unknown>): void {
    const tracked = task
      .catch((err: unknown) => this.log.warn({ err }, `${name} failed`))
      .finally(() => this.running.delete(tracked));
    this.running.add(tracked);
  }

  async finish(): Promise<void> {
    await Promise.all(this.running);
  }
}

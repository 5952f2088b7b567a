import { setTimeout as pause } from 'node:timers/promises';
import { io } from 'socket.io-client';
import { onTestFinished } from 'vitest';
import { BATCH_MS } from '#server/core/live/live';
import type { Api } from './api-client';

/** A live connection that records what it hears, until the test ends. */
export async function listen({ url, token }: Api, { confirmsPushes = true } = {}) {
  // The events of the test's set-up leave first: their timer, in this same process, is due before this one.
  await pause(BATCH_MS);
  const socket = io(url, { transports: ['websocket'], auth: { token }, forceNew: true, reconnection: false });
  onTestFinished(() => void socket.close());
  const stale: any[] = [];
  const pushes: any[] = [];
  const everything: unknown[] = [];
  socket.onAny((...event) => everything.push(event));
  socket.on('stale', (what) => stale.push(...what));
  socket.on('push', (message, received) => {
    pushes.push(message);
    if (confirmsPushes) received(true);
  });
  await new Promise<void>((resolve, reject) => socket.on('connect', resolve).on('connect_error', reject));
  const watch = (resourceId: unknown) => socket.emitWithAck('watch', resourceId);
  await watch(null);
  return { socket, stale, pushes, everything, watch, topics: () => stale.map(({ topic }) => topic) };
}

import type { ClientEvents, ServerEvents } from '@resource-booking/domain/contract/live.contract';
import { io, type Socket } from 'socket.io-client';
import { useAccount } from '@/store/account.store';
import { followEvent } from './live-events';
import { fetchAgain } from './query-cache';
import { refreshMe } from './refresh-me';
import { SERVER_ADDRESS } from './server-address';

const REJOIN_MS = 5000;

export const live: Socket<ServerEvents, ClientEvents> = io(SERVER_ADDRESS, {
  transports: ['websocket'],
  autoConnect: false,
  auth: (send) => send({ token: useAccount.getState().token }),
});

let watched: string | null = null;

/** Follows the slots of one resource, or of `any`, in place of the last one's. */
export function watchSlots(resourceId: string | null): void {
  watched = resourceId;
  if (!live.connected) return;
  // A booking made before the server began watching has sent no event.
  live.emit('watch', resourceId, () => resourceId && void fetchAgain('slots'));
}

export function connectLive(): void {
  if (useAccount.getState().token && !live.active) live.connect();
}

/** Reading the profile tells a revoked token and an absent server from a passing drop. */
function recover(): void {
  void refreshMe();
  // socket.io retries by itself, except when the server closed or refused the connection.
  setTimeout(connectLive, REJOIN_MS);
}

live.on('stale', (topics) => topics.forEach(followEvent));
live.on('disconnect', recover);
live.on('connect_error', () => live.active || recover());
live.on('connect', () => {
  watchSlots(watched);
  void refreshMe();
  void fetchAgain();
});

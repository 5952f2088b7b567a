import type { ClientEvents, ServerEvents, Stale } from '@resource-booking/domain/live.contract';
import { io, type Socket } from 'socket.io-client';
import { useAccount } from '@/store/account.store';
import { catalogueChanged, fetchAgain } from './query-cache';
import { refreshMe } from './refresh-me';
import { SERVER_ADDRESS } from './server-address';

const REJOIN_MS = 2000;

export const live: Socket<ServerEvents, ClientEvents> = io(SERVER_ADDRESS, {
  transports: ['websocket'],
  autoConnect: false,
  auth: (send) => send({ token: useAccount.getState().token }),
});

let watched: string | null = null;

/** Follows one resource's slots in place of the last one's. */
export function watchSlots(resourceId: string | null): void {
  watched = resourceId;
  if (!live.connected) return;
  // A booking made before the server began watching has sent no event.
  live.emit('watch', resourceId, () => resourceId && void fetchAgain('slots', resourceId));
}

export function connectLive(): void {
  if (useAccount.getState().token && !live.active) live.connect();
}

function refresh(stale: Stale): void {
  if (stale.topic === 'me' || stale.topic === 'organisation') void refreshMe();
  if (stale.topic === 'slots') void fetchAgain('slots', stale.resourceId);
  else if (stale.topic === 'catalogue') catalogueChanged();
  else if (stale.topic !== 'me') void fetchAgain(stale.topic);
}

/** Reading the profile tells a revoked token and an absent server from a passing drop. */
function recover(): void {
  void refreshMe();
  // socket.io retries by itself, except when the server closed or refused the connection.
  setTimeout(connectLive, REJOIN_MS);
}

live.on('stale', (topics) => topics.forEach(refresh));
live.on('disconnect', recover);
live.on('connect_error', () => live.active || recover());
live.on('connect', () => {
  watchSlots(watched);
  void refreshMe();
  void fetchAgain();
});

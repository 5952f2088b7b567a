import type { ClientEvents, PushMessage, ServerEvents, Stale } from '@resource-booking/domain/live.contract';
import type { Server, Socket } from 'socket.io';

/** What one server process tells all of them, itself included. */
export type Relayed =
  | { kind: 'stale'; room: string; what: Stale }
  | { kind: 'push'; room: string; id: string; message: PushMessage }
  | { kind: 'received'; id: string }
  | { kind: 'recheck'; room: string; what: Stale[] };

interface PeerEvents {
  relay: (batch: Relayed[]) => void;
}

interface Seat {
  token: string;
  userId: string;
  watching: string | null;
  /** The latest seating; the next waits for it, so that an older read never wins. */
  seating: Promise<void>;
  seatingQueued: boolean;
}

export type LiveServer = Server<ClientEvents, ServerEvents, PeerEvents, Seat>;
export type LiveSocket = Socket<ClientEvents, ServerEvents, PeerEvents, Seat>;

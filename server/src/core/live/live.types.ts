import type {
  ClientEvents,
  PushMessage,
  ServerEvents,
  Stale,
} from '@resource-booking/domain/contract/live.contract';
import type { DefaultEventsMap, Server, Socket } from 'socket.io';

/** What one server process tells all of them, itself included, about one room. */
export type Relayed =
  | { kind: 'stale' | 'recheck'; what: Stale[] }
  | { kind: 'push'; from: string; id: number; message: PushMessage }
  | { kind: 'received'; id: number };

interface Seat {
  token: string;
  userId: string;
  /** As the latest seating found it. */
  orgId: string | null;
  watching: string | null;
  /** The latest seating; the next waits for it, so that an older read never wins. */
  seating: Promise<void>;
  seatingQueued: boolean;
}

export type LiveServer = Server<ClientEvents, ServerEvents, DefaultEventsMap, Seat>;
export type LiveSocket = Socket<ClientEvents, ServerEvents, DefaultEventsMap, Seat>;

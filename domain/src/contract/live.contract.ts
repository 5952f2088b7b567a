/**
 * Names what to fetch again. It carries no record, so it can tell nobody about another user.
 * A field that is left out stands for all of its kind.
 */
export type Stale =
  | { topic: 'slots'; resourceId: string; date?: string }
  | { topic: 'bookings'; date?: string }
  | { topic: 'catalogue'; about?: 'resource' | 'rules'; resourceId?: string }
  | { topic: 'catalogue'; about: 'capability' | 'closures' }
  | { topic: 'notifications' | 'organisation' | 'members' | 'me' };

export interface PushMessage {
  title: string;
  body: string;
  bookingId: string;
  notificationId: string;
}

export interface ServerEvents {
  stale: (what: Stale[]) => void;
  /** The device calls `received`, which is what sets `pushed_at`. */
  push: (message: PushMessage, received: (ok: true) => void) => void;
}

export interface ClientEvents {
  /** Asks for the `slots` events of one resource, or of `any`, in place of the last; null asks for none. */
  watch: (resourceId: string | null, watching: () => void) => void;
}

/** The handshake is `auth: { token }`. A `connect_error` with this message means the token is not valid. */
export const LIVE_SIGNED_OUT = 'signed_out';

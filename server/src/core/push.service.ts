import type { PushMessage } from '@resource-booking/domain/contract/live.contract';
import type { Live } from './live/live';
import { rooms } from './live/rooms';

export interface PushService {
  register(userId: string, token: string): Promise<void>;
  /** Resolves to whether the device received it. */
  send(
    userId: string,
    title: string,
    body: string,
    bookingId: string,
    token: string,
    notificationId: string,
  ): Promise<boolean>;
}

const RECORD_LENGTH = 200;

/** Needs no vendor: it delivers over the live connection of the device's own session. */
export class LocalPushService implements PushService {
  /** The latest pushes, oldest first. */
  readonly sent: (PushMessage & { userId: string })[] = [];

  constructor(private readonly live: Live) {}

  register(userId: string): Promise<void> {
    return this.live.recheck(rooms.user(userId));
  }

  send(
    userId: string,
    title: string,
    body: string,
    bookingId: string,
    token: string,
    notificationId: string,
  ): Promise<boolean> {
    const message = { title, body, bookingId, notificationId };
    if (this.sent.push({ userId, ...message }) > RECORD_LENGTH) this.sent.shift();
    return this.live.push(rooms.device(userId, token), message);
  }
}

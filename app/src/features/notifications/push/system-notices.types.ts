import type { PushMessage } from '@resource-booking/domain/contract/live.contract';

export type Permission = 'granted' | 'denied' | 'undetermined';

/** What a system notification carries, and gives back when it is tapped. */
export type Tap = Pick<PushMessage, 'bookingId' | 'notificationId'>;

/** The notifications of the phone or the browser. */
export interface SystemNotices {
  /** A browser asks only in answer to a tap. */
  asksOnTap: boolean;
  readPermission: () => Promise<Permission>;
  askPermission: () => Promise<Permission>;
  raise: (message: PushMessage) => Promise<void>;
  /** Returns the way to stop listening. */
  onTap: (open: (tap: Tap) => void) => () => void;
  dismissAll: () => Promise<void>;
}

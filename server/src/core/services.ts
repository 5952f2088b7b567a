import type { Attempts } from './attempts';
import type { Background } from './background';
import type { Database } from './database';
import type { Live } from './live/live';
import type { Mailer } from './mail/mailer';
import type { PushService } from './push.service';

/** What the features are given to work with. */
export interface Services {
  database: Database;
  live: Live;
  push: PushService;
  mailer: Mailer;
  attempts: Attempts;
  background: Background;
  /** Epoch milliseconds. */
  now: () => number;
}

import { Refusal } from '@resource-booking/domain/refusal';
import { millisecondsInMinute } from 'date-fns/constants';
import type { Query } from './database';
import { digestOf } from './tokens';

export interface Allowance {
  /** What is counted, as the refusal names it. */
  what: string;
  max: number;
  minutes: number;
}

export class TooManyAttempts extends Refusal {
  constructor(
    { what, max, minutes }: Allowance,
    readonly retryAfterSeconds: number,
  ) {
    const wait = Math.ceil(retryAfterSeconds / 60);
    super(
      429,
      'too_many',
      `Too many ${what}: the limit is ${max} in ${minutes} min. Try again in ${wait} min.`,
    );
  }
}

type Refund = () => Promise<unknown>;

export interface Attempts {
  /** Counts before the attempt is made, so that a burst cannot outrun the count. Throws past the allowance. */
  spend(allowance: Allowance, ...who: string[]): Promise<Refund>;
}

export const uncountedAttempts: Attempts = { spend: async () => async () => undefined };

/** Counts live in PostgreSQL, so they hold across processes and restarts. */
export const countedAttempts = (query: Query, now: () => number): Attempts => ({
  async spend(allowance, ...who) {
    const key = digestOf(JSON.stringify([allowance.what, ...who]));
    const at = now();
    const [counted] = await query<{ count: number; resetsAt: Date }>(
      `INSERT INTO attempts AS a (key, count, resets_at) VALUES ($1, 1, $3)
       ON CONFLICT (key) DO UPDATE
         SET count = CASE WHEN a.resets_at <= $2 THEN 1 ELSE a.count + 1 END,
             resets_at = CASE WHEN a.resets_at <= $2 THEN $3 ELSE a.resets_at END
       RETURNING count, resets_at AS "resetsAt"`,
      [key, new Date(at), new Date(at + allowance.minutes * millisecondsInMinute)],
    );
    const refund: Refund = () =>
      query('UPDATE attempts SET count = count - 1 WHERE key = $1 AND count > 0', [key]);
    if (counted && counted.count > allowance.max) {
      await refund();
      throw new TooManyAttempts(allowance, Math.ceil((counted.resetsAt.getTime() - at) / 1000));
    }
    return refund;
  },
});

/**
 * Counts a guess that finds nothing against one account at one address, so that a stranger cannot lock the
 * owner out, and against the whole address, with room for a club's shared Wi-Fi.
 */
export async function limitGuesses<Found>(
  attempts: Attempts,
  { what, account, address }: { what: string; account: string; address: string },
  guess: () => Promise<Found | undefined>,
): Promise<Found | undefined> {
  const refundAccount = await attempts.spend({ what, max: 10, minutes: 15 }, address, account);
  const refundAddress = await attempts.spend(
    { what: `${what} from this network`, max: 1000, minutes: 15 },
    address,
  );
  const found = await guess();
  if (found) await Promise.all([refundAccount(), refundAddress()]);
  return found;
}

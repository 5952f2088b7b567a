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

/** An allowance, and whose it is. */
export interface Quota extends Allowance {
  who: string[];
}

export interface Attempts {
  /** Counts one attempt against every quota. If one is used up, it counts against none and throws. */
  spend(...quotas: Quota[]): Promise<void>;
  /** Throws as `spend` would, in turn with it, and counts nothing. */
  check(...quotas: Quota[]): Promise<void>;
}

export const uncountedAttempts: Attempts = { spend: async () => undefined, check: async () => undefined };

/** Counts live in PostgreSQL, so they hold across processes and restarts. */
export function countedAttempts(query: Query, now: () => number): Attempts {
  async function count(quotas: Quota[], cost: number): Promise<void> {
    const at = now();
    const [blocked] = await query<{ place: number; until: Date }>(
      'SELECT place, blocked_until AS until FROM count_attempt($1, $2, $3, $4, $5)',
      [
        quotas.map(({ what, who }) => digestOf(JSON.stringify([what, ...who]))),
        quotas.map(({ max }) => max),
        quotas.map(({ minutes }) => new Date(at + minutes * millisecondsInMinute)),
        new Date(at),
        cost,
      ],
    );
    const quota = blocked && quotas[blocked.place - 1];
    if (quota) throw new TooManyAttempts(quota, Math.ceil((blocked.until.getTime() - at) / 1000));
  }
  return { spend: (...quotas) => count(quotas, 1), check: (...quotas) => count(quotas, 0) };
}

export interface Guesser {
  what: string;
  account: string;
  address: string;
  /** The device or address of this guess, if the account's owner has got in from it before. */
  familiar?: string;
}

/**
 * An origin has few guesses at an account, and a network many, for a club's shared Wi-Fi. An address can be
 * forged, so all unfamiliar origins share a limit too. A familiar one is held only to its own, so that no
 * stranger can lock the owner out.
 */
function quotasOf({ what, account, address, familiar }: Guesser): Quota[] {
  const own = { what, max: 10, minutes: 15, who: [familiar ?? address, account] };
  if (familiar) return [own];
  return [
    own,
    { what: `${what} for this account from new places`, max: 50, minutes: 15, who: [account] },
    { what: `${what} from this network`, max: 1000, minutes: 15, who: [address] },
  ];
}

/**
 * Only a guess that finds nothing is counted. Each outcome is told only if the limits still have room after
 * the guess, so a burst learns no more than as many guesses made one by one.
 */
export async function limitGuesses<Found>(
  attempts: Attempts,
  guesser: Guesser,
  guess: () => Promise<Found | undefined>,
): Promise<Found | undefined> {
  const quotas = quotasOf(guesser);
  await attempts.check(...quotas);
  const found = await guess();
  await (found ? attempts.check(...quotas) : attempts.spend(...quotas));
  return found;
}

import type { Role } from '@resource-booking/domain/contract/accounts.contract';
import type { Access } from '@resource-booking/domain/contract/endpoint';
import { Refusal, signedOut } from '@resource-booking/domain/refusal';
import { millisecondsInDay } from 'date-fns/constants';
import { batched } from './batched';
import type { Query } from './database';
import { digestOf } from './tokens';

export const SESSION_IDLE_MS = 90 * millisecondsInDay;

/** Who is calling, read afresh for every request. */
export interface Caller {
  sessionId: string;
  userId: string;
  role: Role | null;
  orgId: string | null;
  timeZone: string | null;
  displayName: string;
  /** The Idempotency-Key of a write. */
  writeKey?: string;
}

export interface Member extends Caller {
  role: Role;
  orgId: string;
  timeZone: string;
}

export const isMember = (caller: Caller): caller is Member => caller.role !== null;

export type FindCaller = (token: string) => Promise<Caller | undefined>;

export function callerFinder(query: Query, now: () => number): FindCaller {
  const readSession = batched(async (tokens: readonly string[]) => {
    // One row per token, in order. LIMIT keeps the plan an index lookup however small the table was.
    const rows = await query<Caller & { lastUsedAt: number }>(
      `SELECT found.* FROM unnest($1::bytea[]) WITH ORDINALITY AS asked (token_hash, position)
         LEFT JOIN LATERAL (
           SELECT s.id AS "sessionId", p.id AS "userId", p.role, p.org_id AS "orgId", p.display_name AS "displayName",
                  (SELECT time_zone FROM organisations WHERE id = p.org_id) AS "timeZone",
                  date_part('epoch', s.last_used_at) * 1000 AS "lastUsedAt"
             FROM sessions s JOIN profiles p ON p.id = s.user_id
            WHERE s.token_hash = asked.token_hash LIMIT 1
         ) found ON true
        ORDER BY asked.position`,
      [tokens.map(digestOf)],
    );
    return rows.map((row) => (row.sessionId ? row : undefined));
  });

  return async (token) => {
    const caller = await readSession(token);
    if (!caller || now() - caller.lastUsedAt > SESSION_IDLE_MS) return undefined;
    // Use is recorded once a day, so that a read does not cost a write.
    if (now() - caller.lastUsedAt > millisecondsInDay) {
      await query(
        'UPDATE sessions SET last_used_at = $2 WHERE id = (SELECT id FROM sessions WHERE id = $1 FOR NO KEY UPDATE SKIP LOCKED)',
        [caller.sessionId, new Date(now())],
      );
    }
    return caller;
  };
}

export const noOrganisation = (): Refusal =>
  new Refusal(403, 'no_organisation', 'Join or create an organisation first.');

export function requireAccess(caller: Caller | undefined, access: Exclude<Access, 'public'>): void {
  if (!caller) throw signedOut();
  if (access === 'account') return;
  if (!caller.role) throw noOrganisation();
  if (access !== 'member' && access !== caller.role) {
    throw new Refusal(403, 'wrong_role', `Only a ${access} can do this.`);
  }
}

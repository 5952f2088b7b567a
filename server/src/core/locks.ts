import type { Role } from '@resource-booking/domain/accounts.contract';
import { signedOut } from '@resource-booking/domain/refusal';
import { ANY_RESOURCE } from '@resource-booking/domain/schedule.contract';
import { noOrganisation, type Caller, type Member } from './caller';
import type { Database, Query } from './database';
import { inWriteLane } from './lanes';
import { recordKey, requireNotWithdrawn } from './write-keys';

export interface Locks {
  /** Shared to book, move or cancel. Exclusive to change what those depend on: catalogue, rules, members. */
  organisation?: { id: string; mode: 'shared' | 'exclusive' };
  /** In place of `organisation`: each is locked exclusively, in order of id. */
  organisations?: string[];
  userId: string;
  /** The user must still have this role in the locked organisation. */
  asRole?: Role;
  /** The user's own organisation, in whose lane the write waits if it locks none. */
  orgId?: string | null;
  /** Recorded with the write, which is refused if the key was given up. */
  writeKey?: string;
  /** The consumer for whom a manager books. */
  consumerId?: string;
  /** Also locks the resource that this booking holds. */
  bookingId?: string;
  /** `any` locks them all. */
  resourceId?: string;
}

/** The order is in `take_locks`, in the migrations, so that it costs one statement. */
async function takeLocks(query: Query, locks: Locks): Promise<void> {
  const { organisation, userId, asRole, consumerId, bookingId, resourceId } = locks;
  const isAny = resourceId === ANY_RESOURCE;
  const [user] = await query<{ orgId: string | null; role: Role | null }>(
    'SELECT actor_org AS "orgId", actor_role AS role FROM take_locks($1, $2, $3, $4, $5, $6, $7)',
    [
      organisation?.id,
      organisation?.mode === 'exclusive',
      userId,
      consumerId,
      bookingId,
      isAny ? null : resourceId,
      isAny,
    ],
  );
  if (!user) throw signedOut();
  if (asRole && (user.orgId !== organisation?.id || user.role !== asRole)) throw noOrganisation();
}

const lockEach = (query: Query, orgIds: string[]): Promise<unknown> =>
  query('SELECT take_locks(id, true, NULL, NULL, NULL, NULL, false) FROM unnest($1::uuid[]) id', [
    orgIds.toSorted(),
  ]);

/**
 * Runs `work` in a transaction that holds these locks. Its first statements travel with them.
 * If `work` returns, the write counts as landed, so it throws to have done nothing.
 */
export const withLocks = <Result>(
  database: Database,
  locks: Locks,
  work: (query: Query) => Promise<Result>,
): Promise<Result> =>
  inWriteLane(locks.organisation?.id ?? locks.orgId ?? locks.userId, () =>
    database.transaction(async (query) => {
      const locked = Promise.all([
        locks.organisations && lockEach(query, locks.organisations),
        takeLocks(query, locks),
        requireNotWithdrawn(query, locks),
      ]);
      const queryOnceLocked: Query = <Row>(...statement: Parameters<Query>): Promise<Row[]> =>
        Promise.all([locked, query<Row>(...statement)]).then(([, rows]) => rows);
      const [, result] = await Promise.all([locked, work(queryOnceLocked)]);
      await recordKey(query, locks);
      return result;
    }),
  );

/** For a write to the caller's own account. */
export const accountLocks = ({ userId, orgId, writeKey }: Caller): Locks => ({ userId, orgId, writeKey });

export const memberLocks = (member: Member, mode: 'shared' | 'exclusive'): Locks => ({
  ...accountLocks(member),
  organisation: { id: member.orgId, mode },
  asRole: member.role,
});

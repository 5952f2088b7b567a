import type { Role } from '@resource-booking/domain/contract/accounts.contract';
import { alreadyDone, signedOut, withdrawn } from '@resource-booking/domain/refusal';
import { ANY_RESOURCE } from '@resource-booking/domain/contract/schedule.contract';
import { noOrganisation, type Caller, type Member } from './caller';
import type { Database, Query } from './database';
import { inWriteLane } from './lanes';
import { readKey, recordKey } from './write-keys';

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
  /** Recorded with the write, which is refused if the key was given up or has been used. */
  writeKey?: string;
  /** The write is safe to run again, so its key may be repeated. */
  repeatable?: boolean;
  /** The consumer for whom a manager books. */
  consumerId?: string;
  /** Also locks the resource that this booking holds. */
  bookingId?: string;
  /** `any` locks them all. */
  resourceId?: string;
}

interface Actor {
  orgId: string | null;
  role: Role | null;
}

/** The order is in `take_locks`, in the migrations, so that it costs one statement. */
function takeLocks(query: Query, locks: Locks): Promise<Actor[]> {
  const { organisation, userId, consumerId, bookingId, resourceId } = locks;
  const isAny = resourceId === ANY_RESOURCE;
  return query<Actor>(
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
}

const lockEach = (query: Query, orgIds: string[]): Promise<unknown> =>
  query('SELECT take_locks(id, true, NULL, NULL, NULL, NULL, false) FROM unnest($1::uuid[]) id', [
    orgIds.toSorted(),
  ]);

/** Takes the locks, and refuses a write that may not run under them. */
async function enter(query: Query, locks: Locks): Promise<void> {
  const { organisation, organisations, asRole, repeatable } = locks;
  const [, [actor], known] = await Promise.all([
    organisations && lockEach(query, organisations),
    takeLocks(query, locks),
    readKey(query, locks),
  ]);
  if (!actor) throw signedOut();
  if (known && !known.landed) throw withdrawn();
  // A create, which has stored its request, answers a repeat itself.
  if (known && !known.request && !repeatable) throw alreadyDone();
  if (asRole && (actor.orgId !== organisation?.id || actor.role !== asRole)) throw noOrganisation();
}

/** Waits in the lane of each organisation that is locked, in the order of the locks. */
function inLanes<Result>([owner, ...others]: string[], work: () => Promise<Result>): Promise<Result> {
  return owner ? inWriteLane(owner, () => inLanes(others, work)) : work();
}

function lanesFor({ organisation, organisations, orgId, userId }: Locks): string[] {
  return organisations?.length ? organisations.toSorted() : [organisation?.id ?? orgId ?? userId];
}

/**
 * Runs `work` in a transaction that holds these locks. Its first statements travel with them.
 * If `work` returns, the write counts as landed, so it throws to have done nothing.
 */
export const withLocks = <Result>(
  database: Database,
  locks: Locks,
  work: (query: Query) => Promise<Result>,
): Promise<Result> =>
  inLanes(lanesFor(locks), () =>
    database.transaction(async (query) => {
      const entered = enter(query, locks);
      const queryOnceLocked: Query = <Row>(...statement: Parameters<Query>): Promise<Row[]> =>
        Promise.all([entered, query<Row>(...statement)]).then(([, rows]) => rows);
      const [, result] = await Promise.all([entered, work(queryOnceLocked)]);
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

import { signedOut } from '@resource-booking/domain/refusal';
import { noOrganisation } from './caller';
import type { Database, Query } from './database';

export interface Locks {
  /** Shared to book, move or cancel. Exclusive to change what those depend on: catalogue, rules, members. */
  organisation?: { id: string; mode: 'shared' | 'exclusive' };
  userId: string;
  /** The user must still belong to the locked organisation. */
  asMember?: boolean;
  /** Also locks the resource that this booking holds. */
  bookingId?: string;
  resourceId?: string;
}

/** The order is in `take_locks`, in the migrations, so that it costs one statement. */
async function takeLocks(query: Query, locks: Locks): Promise<void> {
  const { organisation, userId, asMember, bookingId, resourceId } = locks;
  const [user] = await query<{ orgId: string | null }>('SELECT take_locks($1, $2, $3, $4, $5) AS "orgId"', [
    organisation?.id,
    organisation?.mode === 'exclusive',
    userId,
    bookingId,
    resourceId,
  ]);
  if (!user) throw signedOut();
  if (asMember && user.orgId !== organisation?.id) throw noOrganisation();
}

/** Runs `work` in a transaction that holds these locks. Its first statements travel with them. */
export const withLocks = <Result>(
  database: Database,
  locks: Locks,
  work: (query: Query) => Promise<Result>,
): Promise<Result> =>
  database.transaction(async (query) => {
    const locked = takeLocks(query, locks);
    const queryOnceLocked: Query = <Row>(...statement: Parameters<Query>): Promise<Row[]> =>
      Promise.all([locked, query<Row>(...statement)]).then(([, rows]) => rows);
    const [, result] = await Promise.all([locked, work(queryOnceLocked)]);
    return result;
  });

export const memberLocks = (
  { userId, orgId }: { userId: string; orgId: string },
  mode: 'shared' | 'exclusive',
): Locks => ({ organisation: { id: orgId, mode }, userId, asMember: true });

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

const ORGANISATION_LOCK = {
  shared: 'SELECT pg_advisory_xact_lock_shared(hashtextextended($1, 0))',
  exclusive: 'SELECT pg_advisory_xact_lock(hashtextextended($1, 0))',
};

/** The one lock order: organisation, acting user, booking, then resources by id. */
async function takeLocks(query: Query, locks: Locks): Promise<void> {
  const { organisation, userId, asMember, bookingId, resourceId } = locks;
  const [, [user]] = await Promise.all([
    organisation && query(ORGANISATION_LOCK[organisation.mode], [organisation.id]),
    query<{ orgId: string | null }>(
      'SELECT org_id AS "orgId" FROM profiles WHERE id = $1 FOR NO KEY UPDATE',
      [userId],
    ),
    bookingId &&
      query('SELECT FROM bookings WHERE id = $1 AND org_id = $2 FOR NO KEY UPDATE', [
        bookingId,
        organisation?.id,
      ]),
    (bookingId ?? resourceId) &&
      query(
        `SELECT FROM resources
          WHERE id IN ($1, (SELECT resource_id FROM bookings WHERE id = $2)) AND org_id = $3
          ORDER BY id FOR NO KEY UPDATE`,
        [resourceId, bookingId, organisation?.id],
      ),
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

import type { Query } from '#server/core/database';

export interface Reader {
  userId: string;
  organisationName: string;
}

const READERS = `SELECT p.id AS "userId", o.name AS "organisationName" FROM organisations o, profiles p
                  WHERE o.id = $1 AND p.org_id = $1 AND p.role = 'consumer' AND p.email_verified AND p.action_emails`;

/** Those of these users who get action mail. Whoever has left gets none. */
export const findReaders = (query: Query, orgId: string, userIds: string[]): Promise<Reader[]> =>
  query<Reader>(`${READERS} AND p.id = ANY($2)`, [orgId, userIds]);

export const findConsumerReaders = (query: Query, orgId: string): Promise<Reader[]> =>
  query<Reader>(READERS, [orgId]);

import { LONG_STATEMENT_MS, type Query } from '#server/core/database';

const idsOf = (rows: { id: string }[]): string[] => rows.map(({ id }) => id);

/** Those that the user belongs to, waits for or has left. */
export const selectKnownOrganisations = (query: Query, userId: string): Promise<string[]> =>
  query<{ id: string }>(
    `SELECT org_id AS id FROM memberships WHERE user_id = $1
     UNION SELECT waiting_org_id FROM profiles WHERE id = $1 AND waiting_org_id IS NOT NULL`,
    [userId],
  ).then(idsOf);

/** The members and those who wait. Users' rows come before their bookings in the lock order. */
export const lockPeopleOf = (query: Query, orgId: string): Promise<string[]> =>
  query<{ id: string }>(
    'SELECT id FROM profiles WHERE org_id = $1 OR waiting_org_id = $1 ORDER BY id FOR NO KEY UPDATE',
    [orgId],
  ).then(idsOf);

export async function deleteOrganisation(query: Query, orgId: string): Promise<void> {
  await query('DELETE FROM bookings WHERE org_id = $1', [orgId], LONG_STATEMENT_MS);
  await query('DELETE FROM organisations WHERE id = $1', [orgId], LONG_STATEMENT_MS);
}

/** The user's bookings stay, in every organisation, with nothing that tells whose they were. */
export async function deleteProfile(query: Query, userId: string): Promise<void> {
  // A manager's key for a booking made on someone's behalf names that consumer.
  await query(
    `UPDATE write_keys SET request = NULL, record_id = NULL
      WHERE user_id IN (SELECT p.id FROM memberships m JOIN profiles p USING (org_id)
                         WHERE m.user_id = $1 AND p.role = 'manager')
        AND record_id IN (SELECT id FROM bookings WHERE consumer_id = $1)`,
    [userId],
    LONG_STATEMENT_MS,
  );
  await query(
    'UPDATE bookings SET consumer_id = NULL, note = NULL, cancel_reason = NULL WHERE consumer_id = $1',
    [userId],
    LONG_STATEMENT_MS,
  );
  await query('DELETE FROM profiles WHERE id = $1', [userId], LONG_STATEMENT_MS);
}

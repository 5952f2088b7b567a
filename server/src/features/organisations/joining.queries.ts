import type { Role } from '@resource-booking/domain/contract/accounts.contract';
import type { Page, PageQuery } from '@resource-booking/domain/contract/endpoint';
import type { Manager } from '@resource-booking/domain/contract/organisations.contract';
import type { Query } from '#server/core/database';
import { readNameCursor, toPage } from '#server/core/paging';

export interface Joinable {
  id: string;
  name: string;
  /** A manager removed this user, and none has allowed them since. */
  isBarred: boolean;
}

export async function findJoinable(
  query: Query,
  userId: string,
  { code, orgId }: { code?: string; orgId?: string },
): Promise<Joinable | undefined> {
  const [joinable] = await query<Joinable>(
    `SELECT id, name, EXISTS (SELECT FROM memberships WHERE user_id = $3 AND org_id = o.id AND removed) AS "isBarred"
       FROM organisations o WHERE code = $1 OR (id = $2 AND is_public)`,
    [code, orgId, userId],
  );
  return joinable;
}

export const enrol = (query: Query, userId: string, orgId: string, role: Role): Promise<unknown> =>
  query('UPDATE profiles SET org_id = $2, role = $3, waiting_org_id = NULL, notice = NULL WHERE id = $1', [
    userId,
    orgId,
    role,
  ]);

export const startWaiting = (query: Query, userId: string, orgId: string): Promise<unknown> =>
  query('UPDATE profiles SET waiting_org_id = $2, notice = NULL WHERE id = $1', [userId, orgId]);

/** Gives whether the user was waiting for this organisation. */
export async function stopWaiting(
  query: Query,
  userId: string,
  orgId: string,
  notice: string | null,
): Promise<boolean> {
  const stopped = await query(
    'UPDATE profiles SET waiting_org_id = NULL, notice = $3 WHERE id = $1 AND waiting_org_id = $2 RETURNING id',
    [userId, orgId, notice],
  );
  return stopped.length > 0;
}

export const countManagers = async (query: Query, orgId: string): Promise<number> =>
  (await query(`SELECT FROM profiles WHERE org_id = $1 AND role = 'manager'`, [orgId])).length;

export const countWaiting = async (query: Query, orgId: string): Promise<number> =>
  (await query('SELECT FROM profiles WHERE waiting_org_id = $1', [orgId])).length;

export async function selectManagers(
  query: Query,
  orgId: string,
  { cursor, limit }: PageQuery,
): Promise<Page<Manager>> {
  const rows = await query<Manager>(
    `SELECT id, display_name AS "displayName", email, email_verified AS "emailVerified", role IS NULL AS waiting
       FROM profiles
      WHERE ((org_id = $1 AND role = 'manager') OR waiting_org_id = $1) AND (display_name, id) > ($2, $3)
      ORDER BY display_name, id LIMIT $4`,
    [orgId, ...readNameCursor(cursor), limit + 1],
  );
  return toPage(rows, limit, ({ displayName, id }) => [displayName, id]);
}

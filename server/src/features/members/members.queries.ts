import type { Page } from '@resource-booking/domain/contract/endpoint';
import type { MemberListQuery, MemberProfile } from '@resource-booking/domain/contract/members.contract';
import { foldForSearch } from '@resource-booking/domain/search-fold';
import type { Query } from '#server/core/database';
import { readNameCursor, toPage } from '#server/core/paging';
import { found } from '#server/core/rows';

/** Describes the users whose ids `chosen` gives, as organisation $1 knows them at time $2. */
const describing = (chosen: string): string =>
  `SELECT described.* FROM (${chosen}) chosen, LATERAL (
     SELECT p.id, display_name AS "displayName", last_role AS role, status,
            CASE WHEN status <> 'left' THEN email END AS email, status <> 'left' AND email_verified AS "emailVerified",
            status = 'member' AND last_role = 'manager'
              AND (SELECT created_by FROM organisations WHERE id = $1) IS NOT DISTINCT FROM p.id AS "isCreator",
            (SELECT count(*)::int FROM bookings b
              WHERE standing.status = 'member' AND consumer_id = p.id AND future_and_active(b, $2)) AS "futureBookings"
       FROM profiles p JOIN memberships m ON m.user_id = p.id AND m.org_id = $1,
            LATERAL (SELECT CASE WHEN p.org_id = $1 THEN 'member' WHEN removed THEN 'removed' ELSE 'left' END AS status) standing
      WHERE p.id = chosen.id LIMIT 1
   ) described ORDER BY "displayName", id`;

const PRESENT = 'profiles WHERE org_id = $1';
const REMOVED = `(SELECT id, display_name, search_name, email, last_role AS role
                    FROM memberships m JOIN profiles ON id = user_id WHERE m.org_id = $1 AND removed) gone WHERE true`;
// Spelled out, so that the managers' own index serves.
const OF_ROLE = { manager: `AND role = 'manager'`, consumer: `AND role = 'consumer'` };
const BY_ID = describing('SELECT $3::uuid AS id');

export async function selectMembers(
  query: Query,
  orgId: string,
  { q, role, removed, cursor, limit }: MemberListQuery,
  now: number,
): Promise<Page<MemberProfile>> {
  // The first page does without the cursor's comparison, which costs more than the search.
  const after = cursor === undefined ? [] : readNameCursor(cursor);
  const rows = await query<MemberProfile>(
    describing(
      `SELECT id FROM ${removed === 'true' ? REMOVED : PRESENT} ${role ? OF_ROLE[role] : ''}
          AND (strpos(search_name, $3) > 0 OR strpos(email, $4) > 0)
          ${after.length > 0 ? 'AND (display_name, id) > ($6, $7)' : ''}
        ORDER BY display_name, id LIMIT $5`,
    ),
    [orgId, new Date(now), foldForSearch(q), q.toLowerCase(), limit + 1, ...after],
  );
  return toPage(rows, limit, ({ displayName, id }) => [displayName, id]);
}

export const selectMember = (query: Query, orgId: string, id: string, now: number): Promise<MemberProfile> =>
  query<MemberProfile>(BY_ID, [orgId, new Date(now), id]).then(found('member'));

/** Gives whether that changed anything. */
export async function setRemoved(
  query: Query,
  orgId: string,
  userId: string,
  removed: boolean,
): Promise<boolean> {
  const changed = await query(
    'UPDATE memberships SET removed = $3 WHERE org_id = $1 AND user_id = $2 AND removed <> $3 RETURNING user_id',
    [orgId, userId, removed],
  );
  return changed.length > 0;
}

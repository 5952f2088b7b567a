import type { Page, PageQuery } from '@resource-booking/domain/endpoint';
import { foldForSearch } from '@resource-booking/domain/search-fold';
import type { Organisation, PublicOrganisation } from '@resource-booking/domain/organisations.contract';
import { noOrganisation, type Caller, type Member } from '#server/core/caller';
import type { Query } from '#server/core/database';
import { rooms } from '#server/core/live/rooms';
import { memberLocks, withLocks } from '#server/core/locks';
import { readNameCursor, toNamePage } from '#server/core/paging';
import type { Services } from '#server/core/services';
import { enrol, requireUnattached } from './membership.service';
import { withFreshCode } from './organisation-code';

const FOR_CONSUMERS = 'id, name, time_zone AS "timeZone", is_public AS "isPublic"';
const COLUMNS = { consumer: FOR_CONSUMERS, manager: `${FOR_CONSUMERS}, code` };

function existing([organisation]: Organisation[]): Organisation {
  if (!organisation) throw noOrganisation();
  return organisation;
}

export const readOrganisation = (query: Query, { orgId, role }: Member): Promise<Organisation> =>
  query<Organisation>(`SELECT ${COLUMNS[role]} FROM organisations WHERE id = $1`, [orgId]).then(existing);

export async function createOrganisation(
  { database, live, now }: Services,
  { userId }: Caller,
  { name, timeZone, isPublic }: Omit<Organisation, 'id'>,
): Promise<Organisation> {
  const organisation = await withFreshCode((code) =>
    withLocks(database, { userId }, async (query) => {
      await requireUnattached(query, userId);
      const created = await query<Organisation>(
        `INSERT INTO organisations (name, search_name, code, is_public, time_zone, created_by, created_at)
         VALUES ($1, $2, $3, $4, $5, $6, $7) RETURNING ${COLUMNS.manager}`,
        [name, foldForSearch(name), code, isPublic, timeZone, userId, new Date(now())],
      ).then(existing);
      await enrol(query, userId, created.id, 'manager');
      return created;
    }),
  );
  await live.recheck(rooms.user(userId), { topic: 'me' });
  return organisation;
}

export async function editOrganisation(
  { database, live }: Services,
  manager: Member,
  { name, isPublic, code }: Partial<Pick<Organisation, 'name' | 'isPublic' | 'code'>>,
): Promise<Organisation> {
  const { orgId } = manager;
  const organisation = await withLocks(database, memberLocks(manager, 'exclusive'), (query) =>
    query<Organisation>(
      `UPDATE organisations
          SET name = coalesce($2, name), search_name = coalesce($3, search_name),
              is_public = coalesce($4, is_public), code = coalesce($5, code)
        WHERE id = $1 RETURNING ${COLUMNS.manager}`,
      [orgId, name, name && foldForSearch(name), isPublic, code],
    ).then(existing),
  );
  live.announce(rooms.managers(orgId), { topic: 'organisation' });
  if (name)
    for (const room of [rooms.members(orgId), rooms.waiting(orgId)]) live.announce(room, { topic: 'me' });
  return organisation;
}

export const regenerateCode = (services: Services, manager: Member): Promise<Organisation> =>
  withFreshCode((code) => editOrganisation(services, manager, { code }));

export async function searchPublic(
  query: Query,
  { q, cursor, limit }: PageQuery & { q: string },
): Promise<Page<PublicOrganisation>> {
  const rows = await query<PublicOrganisation>(
    `SELECT id, name FROM organisations
      WHERE is_public AND strpos(search_name, $1) > 0 AND (name, id) > ($2, $3)
      ORDER BY name, id LIMIT $4`,
    [foldForSearch(q), ...readNameCursor(cursor), limit + 1],
  );
  return toNamePage(rows, limit);
}

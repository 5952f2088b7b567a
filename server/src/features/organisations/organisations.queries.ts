import type { Page, PageQuery } from '@resource-booking/domain/contract/endpoint';
import type {
  Organisation,
  PublicOrganisation,
} from '@resource-booking/domain/contract/organisations.contract';
import { foldForSearch } from '@resource-booking/domain/search-fold';
import { noOrganisation, type Member } from '#server/core/caller';
import type { Query } from '#server/core/database';
import { readNameCursor, toNamePage } from '#server/core/paging';

export type OrganisationDetails = Pick<Organisation, 'name' | 'timeZone' | 'isPublic' | 'code'>;

const FOR_CONSUMERS = 'id, name, time_zone AS "timeZone", is_public AS "isPublic"';
// The first booking is asked for in the index's order, or the plan would search the whole table for any.
const FOR_MANAGERS = `${FOR_CONSUMERS}, code,
  (SELECT starts_at FROM bookings WHERE org_id = o.id ORDER BY starts_at LIMIT 1) IS NOT NULL AS "hasBookings",
  o.is_public AND EXISTS (
    SELECT FROM organisations WHERE is_public AND search_name = o.search_name AND id <> o.id
  ) AS "hasNamesake"`;
const COLUMNS = { consumer: FOR_CONSUMERS, manager: FOR_MANAGERS };

function existing([organisation]: Organisation[]): Organisation {
  if (!organisation) throw noOrganisation();
  return organisation;
}

export const selectOrganisation = (query: Query, { orgId, role }: Member): Promise<Organisation> =>
  query<Organisation>(`SELECT ${COLUMNS[role]} FROM organisations o WHERE id = $1`, [orgId]).then(existing);

export const insertOrganisation = (
  query: Query,
  { name, code, isPublic, timeZone }: OrganisationDetails,
  creatorId: string,
  now: number,
): Promise<Organisation> =>
  query<Organisation>(
    `INSERT INTO organisations AS o (name, search_name, code, is_public, time_zone, created_by, created_at)
     VALUES ($1, $2, $3, $4, $5, $6, $7) RETURNING ${FOR_MANAGERS}`,
    [name, foldForSearch(name), code, isPublic, timeZone, creatorId, new Date(now)],
  ).then(existing);

export const updateOrganisation = (
  query: Query,
  orgId: string,
  { name, isPublic, code, timeZone }: Partial<OrganisationDetails>,
): Promise<Organisation> =>
  query<Organisation>(
    `UPDATE organisations o
        SET name = coalesce($2, name), search_name = coalesce($3, search_name), is_public = coalesce($4, is_public),
            code = coalesce($5, code), time_zone = coalesce($6, time_zone)
      WHERE id = $1 RETURNING ${FOR_MANAGERS}`,
    [orgId, name, name && foldForSearch(name), isPublic, code, timeZone],
  ).then(existing);

export async function selectPublic(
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

import type { Resource } from '@resource-booking/domain/catalogue.contract';
import type { Page, PageQuery } from '@resource-booking/domain/endpoint';
import { LIMITS } from '@resource-booking/domain/limits';
import type { Query } from '#server/core/database';
import { readNameCursor, toNamePage } from '#server/core/paging';
import { found } from '#server/core/rows';
import { requireRoom } from './catalogue.service';

const RESOURCE = `id, name,
  ARRAY(SELECT DISTINCT unnest(capability_ids) FROM availability_rules WHERE resource_id = resources.id ORDER BY 1)
    AS "capabilityIds"`;
const CURRENT = 'org_id = $1 AND NOT archived';

export async function listResources(
  query: Query,
  orgId: string,
  { cursor, limit }: PageQuery,
): Promise<Page<Resource>> {
  const rows = await query<Resource>(
    `SELECT ${RESOURCE} FROM resources WHERE ${CURRENT} AND (name, id) > ($2, $3) ORDER BY name, id LIMIT $4`,
    [orgId, ...readNameCursor(cursor), limit + 1],
  );
  return toNamePage(rows, limit);
}

export const readResource = (query: Query, orgId: string, id: string): Promise<Resource> =>
  query<Resource>(`SELECT ${RESOURCE} FROM resources WHERE ${CURRENT} AND id = $2`, [orgId, id]).then(
    found('resource'),
  );

/** With the count that the deletion's confirmation states. */
export const readResourceForManager = (
  query: Query,
  orgId: string,
  id: string,
  now: number,
): Promise<Resource> =>
  query<Resource>(
    `SELECT ${RESOURCE},
            (SELECT count(*)::int FROM bookings b WHERE resource_id = $2 AND future_and_active(b, $3))
              AS "futureBookings"
       FROM resources WHERE ${CURRENT} AND id = $2`,
    [orgId, id, new Date(now)],
  ).then(found('resource'));

export async function insertResource(query: Query, orgId: string, name: string): Promise<Resource> {
  await query<{ count: number }>(`SELECT count(*)::int FROM resources WHERE ${CURRENT}`, [orgId]).then(
    requireRoom(LIMITS.resourcesPerOrganisation, 'An organisation', 'resources'),
  );
  return query<Resource>(`INSERT INTO resources (org_id, name) VALUES ($1, $2) RETURNING ${RESOURCE}`, [
    orgId,
    name,
  ]).then(found('resource'));
}

export const renameResource = (
  query: Query,
  orgId: string,
  id: string,
  name: string | undefined,
): Promise<Resource> =>
  query<Resource>(
    `UPDATE resources SET name = coalesce($3, name) WHERE ${CURRENT} AND id = $2 RETURNING ${RESOURCE}`,
    [orgId, id, name],
  ).then(found('resource'));

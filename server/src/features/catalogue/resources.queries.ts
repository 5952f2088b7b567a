import type { Resource } from '@resource-booking/domain/contract/catalogue.contract';
import type { Page, PageQuery } from '@resource-booking/domain/contract/endpoint';
import type { Query } from '#server/core/database';
import { readNameCursor, toNamePage } from '#server/core/paging';
import { found } from '#server/core/rows';

const RESOURCE = `id, name, version,
  ARRAY(SELECT DISTINCT unnest(capability_ids) FROM availability_rules WHERE resource_id = resources.id ORDER BY 1)
    AS "capabilityIds"`;
const CURRENT = 'org_id = $1 AND NOT archived';

export async function selectResources(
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

export const selectResource = (query: Query, orgId: string, id: string): Promise<Resource> =>
  query<Resource>(`SELECT ${RESOURCE} FROM resources WHERE ${CURRENT} AND id = $2`, [orgId, id]).then(
    found('resource'),
  );

export const countResources = (query: Query, orgId: string): Promise<number> =>
  query<{ count: number }>(`SELECT count(*)::int FROM resources WHERE ${CURRENT}`, [orgId]).then(
    ([row]) => row?.count ?? 0,
  );

export const insertResource = (query: Query, orgId: string, name: string): Promise<Resource> =>
  query<Resource>(`INSERT INTO resources (org_id, name) VALUES ($1, $2) RETURNING ${RESOURCE}`, [
    orgId,
    name,
  ]).then(found('resource'));

export const updateResource = (query: Query, id: string, name: string): Promise<Resource> =>
  query<Resource>(
    `UPDATE resources SET name = $2, version = version + (name <> $2)::int WHERE id = $1 RETURNING ${RESOURCE}`,
    [id, name],
  ).then(found('resource'));

export const archiveResource = (query: Query, id: string): Promise<unknown> =>
  query('UPDATE resources SET archived = true WHERE id = $1', [id]);

import type { Capability, CapabilityInput } from '@resource-booking/domain/contract/catalogue.contract';
import type { Page, PageQuery } from '@resource-booking/domain/contract/endpoint';
import type { Query } from '#server/core/database';
import { readNameCursor, toNamePage } from '#server/core/paging';
import { found } from '#server/core/rows';

const CAPABILITY = 'id, name, duration_min AS "durationMin", start_minute AS "startMinute", version';
const CURRENT = 'org_id = $1 AND NOT archived';

export async function selectCapabilities(
  query: Query,
  orgId: string,
  { cursor, limit }: PageQuery,
): Promise<Page<Capability>> {
  const rows = await query<Capability>(
    `SELECT ${CAPABILITY} FROM capabilities WHERE ${CURRENT} AND (name, id) > ($2, $3) ORDER BY name, id LIMIT $4`,
    [orgId, ...readNameCursor(cursor), limit + 1],
  );
  return toNamePage(rows, limit);
}

export const selectCapability = (query: Query, orgId: string, id: string): Promise<Capability> =>
  query<Capability>(`SELECT ${CAPABILITY} FROM capabilities WHERE ${CURRENT} AND id = $2`, [orgId, id]).then(
    found('capability'),
  );

export const selectCapabilityIds = (query: Query, orgId: string): Promise<string[]> =>
  query<{ id: string }>(`SELECT id FROM capabilities WHERE ${CURRENT}`, [orgId]).then((rows) =>
    rows.map(({ id }) => id),
  );

export const insertCapability = (query: Query, orgId: string, fields: CapabilityInput): Promise<Capability> =>
  query<Capability>(
    `INSERT INTO capabilities (org_id, name, duration_min, start_minute) VALUES ($1, $2, $3, $4) RETURNING ${CAPABILITY}`,
    [orgId, fields.name, fields.durationMin, fields.startMinute],
  ).then(found('capability'));

export const updateCapability = (query: Query, id: string, fields: CapabilityInput): Promise<Capability> =>
  query<Capability>(
    `UPDATE capabilities SET name = $2, duration_min = $3, start_minute = $4,
            version = version + ((name, duration_min, start_minute) IS DISTINCT FROM ($2, $3, $4))::int
      WHERE id = $1 RETURNING ${CAPABILITY}`,
    [id, fields.name, fields.durationMin, fields.startMinute],
  ).then(found('capability'));

export const archiveCapability = (query: Query, id: string): Promise<unknown> =>
  query('UPDATE capabilities SET archived = true WHERE id = $1', [id]);

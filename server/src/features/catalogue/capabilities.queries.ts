import type { Capability } from '@resource-booking/domain/catalogue.contract';
import type { Page, PageQuery } from '@resource-booking/domain/endpoint';
import { LIMITS } from '@resource-booking/domain/limits';
import { notFound } from '@resource-booking/domain/refusal';
import type { Query } from '#server/core/database';
import { readNameCursor, toNamePage } from '#server/core/paging';
import { found } from '#server/core/rows';
import { requireRoom } from './catalogue.service';

type Changes = Partial<Omit<Capability, 'id'>>;

const CAPABILITY = 'id, name, duration_min AS "durationMin", start_minute AS "startMinute"';
const CURRENT = 'org_id = $1 AND NOT archived';

export async function listCapabilities(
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

export async function readCapabilities(query: Query, orgId: string, ids: string[]): Promise<Capability[]> {
  const rows = await query<Capability>(
    `SELECT ${CAPABILITY} FROM capabilities WHERE ${CURRENT} AND id = ANY($2) ORDER BY name, id`,
    [orgId, ids],
  );
  if (rows.length < ids.length) throw notFound('capability');
  return rows;
}

export const readCapability = (query: Query, orgId: string, id: string): Promise<Capability> =>
  readCapabilities(query, orgId, [id]).then(found('capability'));

export async function insertCapability(query: Query, orgId: string, fields: Changes): Promise<Capability> {
  await query<{ count: number }>(`SELECT count(*)::int FROM capabilities WHERE ${CURRENT}`, [orgId]).then(
    requireRoom(LIMITS.capabilitiesPerOrganisation, 'An organisation', 'capabilities'),
  );
  return query<Capability>(
    `INSERT INTO capabilities (org_id, name, duration_min, start_minute) VALUES ($1, $2, $3, $4) RETURNING ${CAPABILITY}`,
    [orgId, fields.name, fields.durationMin, fields.startMinute],
  ).then(found('capability'));
}

export async function updateCapability(
  query: Query,
  orgId: string,
  id: string,
  changes: Changes,
): Promise<Capability> {
  const changed = { ...(await readCapability(query, orgId, id)), ...changes };
  await query('UPDATE capabilities SET name = $2, duration_min = $3, start_minute = $4 WHERE id = $1', [
    id,
    changed.name,
    changed.durationMin,
    changed.startMinute,
  ]);
  return changed;
}

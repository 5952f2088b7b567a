import type {
  Closure,
  ClosureInput,
  ClosureListQuery,
} from '@resource-booking/domain/contract/closures.contract';
import type { Page } from '@resource-booking/domain/contract/endpoint';
import { dateField, idField } from '@resource-booking/domain/contract/fields';
import { z } from 'zod';
import type { Query } from '#server/core/database';
import { NIL_ID, readCursor, toPage } from '#server/core/paging';
import { found } from '#server/core/rows';
import { RULE_WINDOW } from '#server/features/availability/rules.queries';

// A deleted resource drops out of its closures, and a closure whose resources are all deleted is gone.
const ITS_RESOURCES = 'SELECT id FROM resources WHERE id = ANY(resource_ids) AND NOT archived';
const OF_ORGANISATION = `org_id = $1 AND (resource_ids IS NULL OR EXISTS (${ITS_RESOURCES}))`;
const CLOSURE = `id, reason, version, cancelled, ${RULE_WINDOW},
  CASE WHEN resource_ids IS NOT NULL THEN ARRAY(${ITS_RESOURCES} ORDER BY id) END AS "resourceIds"`;
const WRITTEN =
  '(org_id, resource_ids, reason, valid_from, valid_to, weekdays, day_start, day_end, cancelled)';
const VALUES = '($1, $2, $3, $4, $5, $6, $7, $8, $9)';

type SavedClosure = ClosureInput & Pick<Closure, 'cancelled'>;

const valuesOf = (orgId: string, closure: SavedClosure): unknown[] => [
  orgId,
  closure.resourceIds,
  closure.reason,
  closure.validFrom,
  closure.validTo,
  closure.weekdays,
  closure.dayStart,
  closure.dayEnd,
  closure.cancelled,
];

const closureKey = z.tuple([dateField, idField]);

export async function selectClosures(
  query: Query,
  orgId: string,
  { resource, ended, cursor, limit }: ClosureListQuery,
  today: string,
): Promise<Page<Closure>> {
  const [beyond, order, edge] = ended === 'true' ? ['<', 'DESC', 'infinity'] : ['>', 'ASC', '-infinity'];
  const rows = await query<Closure>(
    `SELECT ${CLOSURE} FROM closures
      WHERE ${OF_ORGANISATION} AND ($2::uuid IS NULL OR coalesce($2 = ANY(resource_ids), true))
        AND ($3::boolean IS NULL OR coalesce(valid_to < $4, false) = $3) AND (valid_from, id) ${beyond} ($5, $6)
      ORDER BY valid_from ${order}, id ${order} LIMIT $7`,
    [orgId, resource, ended, today, ...readCursor(cursor, closureKey, [edge, NIL_ID]), limit + 1],
  );
  return toPage(rows, limit, ({ validFrom, id }) => [validFrom, id]);
}

export const readClosure = (query: Query, orgId: string, id: string): Promise<Closure> =>
  query<Closure>(`SELECT ${CLOSURE} FROM closures WHERE ${OF_ORGANISATION} AND id = $2`, [orgId, id]).then(
    found('closure'),
  );

export async function countNotEnded(query: Query, orgId: string, today: string): Promise<number> {
  const [row] = await query<{ count: number }>(
    `SELECT count(*)::int FROM closures WHERE ${OF_ORGANISATION} AND coalesce(valid_to >= $2, true)`,
    [orgId, today],
  );
  return row?.count ?? 0;
}

export async function hasResources(query: Query, orgId: string, ids: string[]): Promise<boolean> {
  const rows = await query('SELECT FROM resources WHERE id = ANY($2) AND org_id = $1 AND NOT archived', [
    orgId,
    ids,
  ]);
  return rows.length === ids.length;
}

export const insertClosure = (query: Query, orgId: string, closure: SavedClosure): Promise<Closure> =>
  query<Closure>(
    `INSERT INTO closures ${WRITTEN} VALUES ${VALUES} RETURNING ${CLOSURE}`,
    valuesOf(orgId, closure),
  ).then(found('closure'));

export const updateClosure = (
  query: Query,
  orgId: string,
  id: string,
  closure: SavedClosure,
): Promise<Closure> =>
  query<Closure>(
    `UPDATE closures SET ${WRITTEN} = ${VALUES}, version = version + 1
      WHERE org_id = $1 AND id = $10 RETURNING ${CLOSURE}`,
    [...valuesOf(orgId, closure), id],
  ).then(found('closure'));

export const deleteClosure = (query: Query, orgId: string, id: string): Promise<unknown> =>
  query(`DELETE FROM closures WHERE ${OF_ORGANISATION} AND id = $2 RETURNING id`, [orgId, id]).then(
    found('closure'),
  );

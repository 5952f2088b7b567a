import type { Page, PageQuery } from '@resource-booking/domain/contract/endpoint';
import type { PlanRecords } from '@resource-booking/domain/schedule/plan';
import type { Named } from '@resource-booking/domain/contract/schedule.contract';
import type { Query } from '#server/core/database';
import { readNameCursor, toNamePage } from '#server/core/paging';
import { RULE_WINDOW } from '#server/features/availability/rules.queries';

/** Which part of an organisation's plan to read. Null stands for all. */
export interface PlanScope {
  orgId: string;
  resourceIds: string[] | null;
  capabilityIds: string[] | null;
  /** Closures that ended before this date are left out. */
  since: string;
}

export interface StampedRecords extends PlanRecords {
  stamp: string;
}

/** One statement, so that the records are those of the stamp. Gives nothing if the organisation is gone. */
export async function readPlanRecords(query: Query, scope: PlanScope): Promise<StampedRecords | undefined> {
  const { orgId, resourceIds, capabilityIds, since } = scope;
  // Only what is asked for leaves the database: a rule may link 30 capabilities.
  const linked = capabilityIds
    ? 'ARRAY(SELECT id FROM unnest(capability_ids) id WHERE id = ANY($3))'
    : 'capability_ids';
  const [records] = await query<StampedRecords>(
    `WITH chosen AS (
       SELECT id, name FROM resources
        WHERE org_id = $1 AND NOT archived AND ${resourceIds ? 'id = ANY($2)' : '$2::uuid[] IS NULL'}
     )
     SELECT stamp, time_zone AS "timeZone",
            (SELECT coalesce(json_agg(chosen ORDER BY name, id), '[]') FROM chosen) AS resources,
            (SELECT coalesce(json_agg(capability), '[]') FROM (
               SELECT id, name, duration_min AS "durationMin", start_minute AS "startMinute" FROM capabilities
                WHERE org_id = $1 AND NOT archived AND ${capabilityIds ? 'id = ANY($3)' : '$3::uuid[] IS NULL'}
                ORDER BY name, id
             ) capability) AS capabilities,
            (SELECT coalesce(json_agg(rule), '[]') FROM chosen, LATERAL (
               SELECT resource_id AS "resourceId", ${linked} AS "capabilityIds", ${RULE_WINDOW} FROM availability_rules
                WHERE resource_id = chosen.id AND ($3 IS NULL OR capability_ids && $3) ORDER BY position
             ) rule) AS rules,
            (SELECT coalesce(json_agg(closure), '[]') FROM (
               SELECT id, reason, resource_ids AS "resourceIds", ${RULE_WINDOW} FROM closures
                WHERE org_id = $1 AND coalesce(valid_to >= $4, true) AND coalesce(resource_ids && $2, true)
                ORDER BY valid_from, id
             ) closure) AS closures
       FROM organisations WHERE id = $1`,
    [orgId, resourceIds, capabilityIds, since],
  );
  return records;
}

export async function listResourceNames(
  query: Query,
  orgId: string,
  { cursor, limit }: PageQuery,
): Promise<Page<Named>> {
  const rows = await query<Named>(
    `SELECT id, name FROM resources
      WHERE org_id = $1 AND NOT archived AND (name, id) > ($2, $3) ORDER BY name, id LIMIT $4`,
    [orgId, ...readNameCursor(cursor), limit + 1],
  );
  return toNamePage(rows, limit);
}

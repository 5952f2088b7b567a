import type { Rule, RuleInput } from '@resource-booking/domain/contract/availability.contract';
import type { Page, PageQuery } from '@resource-booking/domain/contract/endpoint';
import type { Query } from '#server/core/database';
import { cursorPosition, readCursor, toPage } from '#server/core/paging';
import { found } from '#server/core/rows';

// Dates are read as text: pg would turn them into local midnights, which shifts the day.
export const RULE_WINDOW = `weekdays, left(day_start::text, 5) AS "dayStart", left(day_end::text, 5) AS "dayEnd",
  valid_from::text AS "validFrom", valid_to::text AS "validTo"`;
const RULE = `id, resource_id AS "resourceId", kind, capability_ids AS "capabilityIds", ${RULE_WINDOW}, version`;
const TERMS = 'kind, capability_ids, weekdays, day_start, day_end, valid_from, valid_to';
const GIVEN = '$2::uuid, $3::rule_kind, $4::uuid[], $5::integer[], $6::time, $7::time, $8::date, $9::date';

const valuesOf = (rule: RuleInput): unknown[] => [
  rule.resourceId,
  rule.kind,
  rule.capabilityIds,
  rule.weekdays,
  rule.dayStart,
  rule.dayEnd,
  rule.validFrom,
  rule.validTo,
];

export async function selectRules(
  query: Query,
  orgId: string,
  { resource, cursor, limit }: PageQuery & { resource?: string },
): Promise<Page<Rule>> {
  const rows = await query<Rule & { position: string }>(
    `SELECT ${RULE}, position FROM availability_rules
      WHERE ${resource ? 'resource_id' : 'org_id'} = $1 AND position > $2 ORDER BY position LIMIT $3`,
    [resource ?? orgId, readCursor(cursor, cursorPosition, '0'), limit + 1],
  );
  return toPage(rows, limit, ({ position }) => position);
}

export const selectRule = (query: Query, orgId: string, id: string): Promise<Rule> =>
  query<Rule>(`SELECT ${RULE} FROM availability_rules WHERE org_id = $1 AND id = $2`, [orgId, id]).then(
    found('rule'),
  );

export const selectRulesOf = (query: Query, resourceIds: string[]): Promise<Rule[]> =>
  query<Rule>(`SELECT ${RULE} FROM availability_rules WHERE resource_id = ANY($1) ORDER BY position`, [
    resourceIds,
  ]);

export interface RuleCounts {
  ofOrganisation: number;
  /** A resource that is deleted, or another organisation's, is not there. */
  byResource: Record<string, number>;
}

export const countRules = (query: Query, orgId: string, resourceIds: string[]): Promise<RuleCounts> =>
  query<RuleCounts>(
    `SELECT (SELECT count(*)::int FROM availability_rules WHERE org_id = $1) AS "ofOrganisation",
            coalesce(json_object_agg(id, (SELECT count(*) FROM availability_rules WHERE resource_id = resources.id)), '{}')
              AS "byResource"
       FROM unnest($2::uuid[]) id JOIN resources USING (id) WHERE org_id = $1 AND NOT archived`,
    [orgId, resourceIds],
  ).then(found('resource'));

export const insertRule = (query: Query, orgId: string, rule: RuleInput): Promise<Rule> =>
  query<Rule>(
    `INSERT INTO availability_rules (org_id, resource_id, ${TERMS}) VALUES ($1, ${GIVEN}) RETURNING ${RULE}`,
    [orgId, ...valuesOf(rule)],
  ).then(found('rule'));

/** Gives each resource a copy of the rule beside it, in this order. */
export const insertCopies = (
  query: Query,
  copies: { ruleId: string; resourceId: string }[],
): Promise<unknown> =>
  query(
    `INSERT INTO availability_rules (org_id, resource_id, ${TERMS})
     SELECT org_id, target, ${TERMS} FROM unnest($1::uuid[], $2::uuid[]) WITH ORDINALITY AS copy (id, target, place)
       JOIN availability_rules USING (id) ORDER BY place`,
    [copies.map(({ ruleId }) => ruleId), copies.map(({ resourceId }) => resourceId)],
  );

export const updateRule = (query: Query, id: string, rule: RuleInput): Promise<Rule> =>
  query<Rule>(
    `UPDATE availability_rules SET (resource_id, ${TERMS}) = (${GIVEN}),
            version = version + ((resource_id, ${TERMS}) IS DISTINCT FROM (${GIVEN}))::int
      WHERE id = $1 RETURNING ${RULE}`,
    [id, ...valuesOf(rule)],
  ).then(found('rule'));

export const deleteRule = (query: Query, orgId: string, id: string): Promise<Rule> =>
  query<Rule>(`DELETE FROM availability_rules WHERE org_id = $1 AND id = $2 RETURNING ${RULE}`, [
    orgId,
    id,
  ]).then(found('rule'));

export const deleteRulesOf = (query: Query, resourceId: string): Promise<unknown> =>
  query('DELETE FROM availability_rules WHERE resource_id = $1', [resourceId]);

/** A rule that links nothing else goes. Says whether any rule linked it. */
export async function unlinkCapability(query: Query, orgId: string, capabilityId: string): Promise<boolean> {
  const deleted = await query(
    'DELETE FROM availability_rules WHERE org_id = $1 AND capability_ids = ARRAY[$2::uuid] RETURNING id',
    [orgId, capabilityId],
  );
  const shortened = await query(
    `UPDATE availability_rules SET capability_ids = array_remove(capability_ids, $2), version = version + 1
      WHERE org_id = $1 AND $2 = ANY(capability_ids) RETURNING id`,
    [orgId, capabilityId],
  );
  return deleted.length + shortened.length > 0;
}

import { ruleInputSchema, type Rule, type RuleInput } from '@resource-booking/domain/availability.contract';
import type { Capability } from '@resource-booking/domain/catalogue.contract';
import type { Page, PageQuery } from '@resource-booking/domain/endpoint';
import { LIMITS } from '@resource-booking/domain/limits';
import { invalidInput } from '@resource-booking/domain/refusal';
import type { Query } from '#server/core/database';
import { cursorPosition, readCursor, toPage } from '#server/core/paging';
import { found } from '#server/core/rows';
import { readCapabilities } from '#server/features/catalogue/capabilities.queries';
import { requireRoom } from '#server/features/catalogue/catalogue.service';
import { readResource } from '#server/features/catalogue/resources.queries';

// Dates are read as text: pg would turn them into local midnights, which shifts the day.
export const RULE_WINDOW = `weekdays, left(day_start::text, 5) AS "dayStart", left(day_end::text, 5) AS "dayEnd",
  valid_from::text AS "validFrom", valid_to::text AS "validTo"`;
const RULE = `id, resource_id AS "resourceId", kind, capability_ids AS "capabilityIds", ${RULE_WINDOW}`;
const WRITTEN =
  '(resource_id, kind, capability_ids, weekdays, day_start, day_end, valid_from, valid_to, org_id)';

const valuesOf = (rule: RuleInput, orgId: string): unknown[] => [
  rule.resourceId,
  rule.kind,
  rule.capabilityIds,
  rule.weekdays,
  rule.dayStart,
  rule.dayEnd,
  rule.validFrom,
  rule.validTo,
  orgId,
];

/** The rule's capabilities, once they and its resource are known to be this organisation's. */
export async function readLinked(query: Query, orgId: string, rule: RuleInput): Promise<Capability[]> {
  await readResource(query, orgId, rule.resourceId);
  return readCapabilities(query, orgId, rule.capabilityIds);
}

const requireRoomOn = (query: Query, resourceId: string): Promise<void> =>
  query<{ count: number }>('SELECT count(*)::int FROM availability_rules WHERE resource_id = $1', [
    resourceId,
  ]).then(requireRoom(LIMITS.rulesPerResource, 'A resource', 'rules'));

export async function listRules(
  query: Query,
  orgId: string,
  { resource, cursor, limit }: PageQuery & { resource?: string },
): Promise<Page<Rule>> {
  if (resource) await readResource(query, orgId, resource);
  const rows = await query<Rule & { position: string }>(
    `SELECT ${RULE}, position FROM availability_rules
      WHERE ${resource ? 'resource_id' : 'org_id'} = $1 AND position > $2 ORDER BY position LIMIT $3`,
    [resource ?? orgId, readCursor(cursor, cursorPosition, '0'), limit + 1],
  );
  return toPage(rows, limit, ({ position }) => position);
}

export const readRule = (query: Query, orgId: string, id: string): Promise<Rule> =>
  query<Rule>(`SELECT ${RULE} FROM availability_rules WHERE org_id = $1 AND id = $2`, [orgId, id]).then(
    found('rule'),
  );

export async function insertRule(query: Query, orgId: string, rule: RuleInput): Promise<Rule> {
  await readLinked(query, orgId, rule);
  await requireRoomOn(query, rule.resourceId);
  return query<Rule>(
    `INSERT INTO availability_rules ${WRITTEN} VALUES ($1, $2, $3, $4, $5, $6, $7, $8, $9) RETURNING ${RULE}`,
    valuesOf(rule, orgId),
  ).then(found('rule'));
}

export async function updateRule(
  query: Query,
  orgId: string,
  id: string,
  changes: Partial<RuleInput>,
): Promise<Rule> {
  const before = await readRule(query, orgId, id);
  const { data: rule, error } = ruleInputSchema.safeParse({ ...before, ...changes });
  if (error) throw invalidInput(error.issues);
  await readLinked(query, orgId, rule);
  if (rule.resourceId !== before.resourceId) await requireRoomOn(query, rule.resourceId);
  await query(
    `UPDATE availability_rules SET ${WRITTEN} = ($1, $2, $3, $4, $5, $6, $7, $8, $9) WHERE id = $10`,
    [...valuesOf(rule, orgId), id],
  );
  return { id, ...rule };
}

export async function deleteRule(query: Query, orgId: string, id: string): Promise<void> {
  await query('DELETE FROM availability_rules WHERE org_id = $1 AND id = $2 RETURNING id', [orgId, id]).then(
    found('rule'),
  );
}

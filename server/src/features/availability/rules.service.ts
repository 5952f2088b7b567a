import {
  ruleInputSchema,
  type Rule,
  type RuleEdit,
  type RuleInput,
} from '@resource-booking/domain/contract/availability.contract';
import type { Page, PageQuery } from '@resource-booking/domain/contract/endpoint';
import { invalidInput, notFound, requireUnchanged } from '@resource-booking/domain/refusal';
import { byResource } from '@resource-booking/domain/rule-copy';
import type { Member } from '#server/core/caller';
import type { Query } from '#server/core/database';
import type { Services } from '#server/core/services';
import { createOnce, type Created } from '#server/core/write-keys';
import { selectCapabilityIds } from '#server/features/catalogue/capabilities.queries';
import { changeCatalogue, requireWithin } from '#server/features/catalogue/catalogue.service';
import { selectResource } from '#server/features/catalogue/resources.queries';
import {
  countRules,
  deleteRule,
  insertRule,
  selectRule,
  selectRules,
  selectRulesOf,
  updateRule,
  type RuleCounts,
} from './rules.queries';

export async function listRules(
  { database: { query } }: Services,
  { orgId }: Member,
  asked: PageQuery & { resource?: string },
): Promise<Page<Rule>> {
  if (asked.resource) await selectResource(query, orgId, asked.resource);
  return selectRules(query, orgId, asked);
}

export const readRule = ({ database }: Services, { orgId }: Member, id: string): Promise<Rule> =>
  selectRule(database.query, orgId, id);

/** The rule's resource and capabilities must be this organisation's. */
async function requireLinks(query: Query, orgId: string, rule: RuleInput): Promise<void> {
  await selectResource(query, orgId, rule.resourceId);
  const known = await selectCapabilityIds(query, orgId);
  if (!rule.capabilityIds.every((id) => known.includes(id))) throw notFound('capability');
}

export function requireRoom(counts: RuleCounts, additions: readonly { resourceId: string }[]): void {
  for (const [id, added] of byResource(additions))
    requireWithin('rulesPerResource', (counts.byResource[id] ?? 0) + added.length);
  requireWithin('rulesPerOrganisation', counts.ofOrganisation + additions.length);
}

export const addRule = (services: Services, manager: Member, rule: RuleInput): Promise<Created<Rule>> =>
  changeCatalogue(services, manager, (query, news) =>
    createOnce(query, manager, {
      asked: rule,
      read: (id) => selectRule(query, manager.orgId, id),
      async create() {
        await requireLinks(query, manager.orgId, rule);
        requireRoom(await countRules(query, manager.orgId, [rule.resourceId]), [rule]);
        news.rules(rule.resourceId);
        return insertRule(query, manager.orgId, rule);
      },
    }),
  );

export const editRule = (
  services: Services,
  manager: Member,
  id: string,
  { version, ...changes }: RuleEdit,
): Promise<Rule> =>
  changeCatalogue(services, manager, async (query, news) => {
    const before = await selectRule(query, manager.orgId, id);
    requireUnchanged(before, version, 'rule');
    const { data: rule, error } = ruleInputSchema.safeParse({ ...before, ...changes });
    if (error) throw invalidInput(error.issues);
    await requireLinks(query, manager.orgId, rule);
    if (rule.resourceId !== before.resourceId) {
      requireWithin('rulesPerResource', (await selectRulesOf(query, [rule.resourceId])).length + 1);
      news.rules(before.resourceId);
    }
    news.rules(rule.resourceId);
    return updateRule(query, id, rule);
  });

export const removeRule = (services: Services, manager: Member, id: string): Promise<void> =>
  changeCatalogue(services, manager, async (query, news) => {
    const { resourceId } = await deleteRule(query, manager.orgId, id);
    news.rules(resourceId);
  });

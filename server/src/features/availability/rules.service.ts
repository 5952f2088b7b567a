import { ruleInputSchema, type Rule, type RuleInput } from '@resource-booking/domain/availability.contract';
import type { Page, PageQuery } from '@resource-booking/domain/endpoint';
import { invalidInput, notFound } from '@resource-booking/domain/refusal';
import type { Member } from '#server/core/caller';
import type { Query } from '#server/core/database';
import type { Services } from '#server/core/services';
import { selectCapabilityIds } from '#server/features/catalogue/capabilities.queries';
import { changeCatalogue, requireWithin } from '#server/features/catalogue/catalogue.service';
import { selectResource } from '#server/features/catalogue/resources.queries';
import {
  countRulesByResource,
  deleteRule,
  insertRule,
  selectRule,
  selectRules,
  updateRule,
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

async function requireRoomOn(query: Query, orgId: string, resourceId: string): Promise<void> {
  requireWithin('rulesPerResource', ((await countRulesByResource(query, orgId)).get(resourceId) ?? 0) + 1);
}

export const addRule = (services: Services, manager: Member, rule: RuleInput): Promise<Rule> =>
  changeCatalogue(services, manager, async (query) => {
    await requireLinks(query, manager.orgId, rule);
    await requireRoomOn(query, manager.orgId, rule.resourceId);
    return insertRule(query, manager.orgId, rule);
  });

export const editRule = (
  services: Services,
  manager: Member,
  id: string,
  changes: Partial<RuleInput>,
): Promise<Rule> =>
  changeCatalogue(services, manager, async (query) => {
    const before = await selectRule(query, manager.orgId, id);
    const { data: rule, error } = ruleInputSchema.safeParse({ ...before, ...changes });
    if (error) throw invalidInput(error.issues);
    await requireLinks(query, manager.orgId, rule);
    if (rule.resourceId !== before.resourceId) await requireRoomOn(query, manager.orgId, rule.resourceId);
    return updateRule(query, id, rule);
  });

export const removeRule = (services: Services, manager: Member, id: string): Promise<void> =>
  changeCatalogue(services, manager, async (query) => void (await deleteRule(query, manager.orgId, id)));

import type { CopyInput, CopyResult } from '@resource-booking/domain/contract/availability.contract';
import { notFound } from '@resource-booking/domain/refusal';
import { byResource, lackingOf, rulesToCopy } from '@resource-booking/domain/rule-copy';
import { localDateAt } from '@resource-booking/domain/zoned-day';
import type { Member } from '#server/core/caller';
import type { Services } from '#server/core/services';
import { changeCatalogue } from '#server/features/catalogue/catalogue.service';
import { countRules, insertCopies, selectRulesOf } from './rules.queries';
import { requireRoom } from './rules.service';

export const copyRules = (
  services: Services,
  manager: Member,
  { fromResourceId, toResourceIds }: CopyInput,
): Promise<CopyResult> =>
  changeCatalogue(services, manager, async (query, news) => {
    const named = [fromResourceId, ...toResourceIds];
    const counts = await countRules(query, manager.orgId, named);
    if (!named.every((id) => id in counts.byResource)) throw notFound('resource');

    const held = byResource(await selectRulesOf(query, named));
    const today = localDateAt(manager.timeZone, services.now());
    const lackedBy = lackingOf(rulesToCopy(held.get(fromResourceId) ?? [], today));
    const copies = toResourceIds.flatMap((resourceId) =>
      lackedBy(held.get(resourceId) ?? []).map(({ id }) => ({ ruleId: id, resourceId })),
    );

    const changed = [...byResource(copies).keys()];
    if (changed.length > 0) {
      requireRoom(counts, copies);
      await insertCopies(query, copies);
      news.rules(changed.length === 1 ? changed[0] : undefined);
    }
    return { rulesAdded: copies.length, resourcesChanged: changed.length };
  });

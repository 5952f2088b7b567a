import {
  availabilityEndpoints as api,
  type CopyInput,
  type CopyResult,
  type Rule,
  type RuleInput,
} from '@resource-booking/domain/contract/availability.contract';
import { bookingEndpoints } from '@resource-booking/domain/contract/bookings.contract';
import type { Stale } from '@resource-booking/domain/contract/live.contract';
import { byResource } from '@resource-booking/domain/rule-copy';
import { scheduleEndpoints, type RulePreview } from '@resource-booking/domain/contract/schedule.contract';
import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { callApi, readAllPages, type Call } from '@/core/http-client';
import { CLOCK_REFRESH, queryCache, TRANSIENT } from '@/core/query-cache';
import {
  following,
  KEPT_CURRENT,
  patchByResource,
  unlessDeleted,
  type BasedOn,
} from '@/features/catalogue/api/catalogue-changes';

const ALL_RULES = ['catalogue', 'all-rules'];

const readRules = (resource?: string): Promise<Rule[]> =>
  readAllPages((page) => callApi(api.listRules, { query: { ...page, resource } }));

export const readRule = (id: string): Promise<Rule> => callApi(api.readRule, { params: { id } });

export const useRules = (resourceId: string): UseQueryResult<Rule[]> =>
  useQuery({
    queryKey: ['catalogue', 'rules', resourceId],
    queryFn: () => readRules(resourceId),
    meta: { about: ['rules'], resourceId },
  });

async function patchAllRules(resourceId: string): Promise<void> {
  const fresh = (await readRules(resourceId).catch(unlessDeleted)) ?? [];
  queryCache.setQueryData<Rule[]>(ALL_RULES, (rules) =>
    rules?.filter((rule) => rule.resourceId !== resourceId).concat(fresh),
  );
}

export const useRulesByResource = (): UseQueryResult<Map<string, Rule[]>> =>
  useQuery({
    ...KEPT_CURRENT,
    queryKey: ALL_RULES,
    queryFn: () => readRules(),
    select: byResource<Rule>,
    meta: { about: ['rules'], patch: patchByResource(patchAllRules) },
  });

export const useRulePreview = (body: RuleInput): UseQueryResult<RulePreview> =>
  useQuery({
    ...TRANSIENT,
    ...CLOCK_REFRESH,
    queryKey: ['catalogue', 'preview', body],
    queryFn: () => callApi(scheduleEndpoints.previewRule, { query: {}, body }),
    meta: { transient: true, about: ['capability', 'closures'] },
  });

/** How many future bookings of a resource no rule covers. */
export const useOutsideHoursCount = (resourceId: string): UseQueryResult<number> =>
  useQuery({
    ...TRANSIENT,
    queryKey: ['bookings', 'outside-hours-count', resourceId],
    async queryFn() {
      const filter = { resource: resourceId, outsideHours: 'true' } as const;
      return (
        await readAllPages((page) =>
          callApi(bookingEndpoints.listBookings, { query: { ...page, ...filter } }),
        )
      ).length;
    },
    meta: { transient: true, about: ['rules'], resourceId },
  });

const rulesOf = (resourceId?: string) => (): Stale => ({ topic: 'catalogue', about: 'rules', resourceId });

export const saveRule = (body: RuleInput, call: Call, basedOn: BasedOn): Promise<Rule> =>
  following(
    basedOn
      ? call(api.editRule, { params: { id: basedOn.id }, body: { ...body, version: basedOn.version } })
      : call(api.createRule, { headers: {}, body }),
    rulesOf(body.resourceId),
  );

export const deleteRule = ({ id, resourceId }: Rule, call: Call): Promise<void> =>
  following(call(api.deleteRule, { params: { id } }), rulesOf(resourceId));

export const copyRules = (body: CopyInput, call: Call): Promise<CopyResult> =>
  following(call(api.copyRules, { body }), rulesOf());

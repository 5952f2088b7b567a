import {
  availabilityEndpoints as api,
  type Rule,
  type RuleInput,
} from '@resource-booking/domain/availability.contract';
import { scheduleEndpoints, type RulePreview } from '@resource-booking/domain/schedule.contract';
import { keepPreviousData, useQuery, type UseQueryResult } from '@tanstack/react-query';
import { callApi, readAllPages } from '@/core/http-client';
import { catalogueChanged, TRANSIENT } from '@/core/query-cache';

export const useRules = (resource: string): UseQueryResult<Rule[]> =>
  useQuery({
    queryKey: ['catalogue', 'rules', resource],
    queryFn: () => readAllPages((page) => callApi(api.listRules, { query: { ...page, resource } })),
  });

export const useRulePreview = (body: RuleInput): UseQueryResult<RulePreview> =>
  useQuery({
    ...TRANSIENT,
    queryKey: ['catalogue', 'preview', body],
    queryFn: () => callApi(scheduleEndpoints.previewRule, { query: {}, body }),
    placeholderData: keepPreviousData,
  });

export const saveRule = (id: string | undefined, body: RuleInput): Promise<Rule> =>
  (id ? callApi(api.editRule, { params: { id }, body }) : callApi(api.createRule, { body })).finally(
    catalogueChanged,
  );

export const deleteRule = (id: string): Promise<void> =>
  callApi(api.deleteRule, { params: { id } }).finally(catalogueChanged);

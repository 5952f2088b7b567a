import {
  ruleInputSchema,
  type Rule,
  type RuleInput,
} from '@resource-booking/domain/contract/availability.contract';
import { datesFrom, daysBetween, isoWeekday } from '@resource-booking/domain/calendar';
import type { Capability } from '@resource-booking/domain/contract/catalogue.contract';
import { z } from 'zod';
import { isSingleDay, WORKING_DAYS } from './rule-text';

export type Hours = Pick<RuleInput, 'dayStart' | 'dayEnd'>;

export const MIDNIGHT = '24:00';
export const WORKING_HOURS: Hours = { dayStart: '09:00', dayEnd: '17:00' };
export const ALL_DAY: Hours = { dayStart: '00:00', dayEnd: MIDNIGHT };

export const newDraft = (resourceId: string, capabilities: readonly Capability[]): RuleInput => ({
  ...WORKING_HOURS,
  resourceId,
  kind: 'recurring',
  capabilityIds: capabilities.length === 1 ? capabilities.map(({ id }) => id) : [],
  weekdays: WORKING_DAYS,
  validFrom: null,
  validTo: null,
});

export function draftOf(rule: Rule): RuleInput {
  const { resourceId, kind, capabilityIds, weekdays, dayStart, dayEnd, validFrom, validTo } = rule;
  return { resourceId, kind, capabilityIds, weekdays, dayStart, dayEnd, validFrom, validTo };
}

/** A one-off for a single date holds on that date, whichever weekdays are ticked. */
export const ownWeekday = (draft: RuleInput): number | undefined =>
  draft.kind === 'one_off' && isSingleDay(draft) ? isoWeekday(draft.validFrom) : undefined;

/** The weekdays between a longer one-off's dates that it leaves out. */
export function skippedWeekdays({ kind, weekdays, validFrom, validTo }: RuleInput): number[] {
  if (kind !== 'one_off' || !validFrom || !validTo || validTo <= validFrom) return [];
  const held = datesFrom(validFrom, Math.min(7, daysBetween(validFrom, validTo) + 1)).map(isoWeekday);
  return held.filter((weekday) => !weekdays.includes(weekday)).sort();
}

export const ruleDraftSchema = z
  .custom<RuleInput>()
  .transform((draft): z.input<typeof ruleInputSchema> => {
    const own = ownWeekday(draft);
    return own ? { ...draft, weekdays: [...draft.weekdays, own] } : draft;
  })
  .pipe(ruleInputSchema);

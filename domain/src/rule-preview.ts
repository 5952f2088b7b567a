import type { RuleInput, RulePreview } from './availability.contract';
import { datesFrom, shiftDate, spokenDate } from './calendar';
import type { Capability } from './catalogue.contract';
import { PREVIEW_DAYS } from './limits';
import { freeSlots, freeSpans } from './slots';
import { localDateAt } from './zoned-day';

const PLAIN_MONDAY = '2024-01-01';

function fitsWindow({ dayStart, dayEnd }: RuleInput, capability: Capability): boolean {
  const offer = { ...capability, timeZone: 'UTC', rules: [{ weekdays: [1], dayStart, dayEnd }] };
  return freeSpans(offer, PLAIN_MONDAY, Date.parse(PLAIN_MONDAY) - 1).length > 0;
}

function whyEmpty(rule: RuleInput, capabilities: readonly Capability[], today: string): string {
  if (!capabilities.some((capability) => fitsWindow(rule, capability))) {
    return `${rule.dayStart}–${rule.dayEnd} is shorter than the duration, or leaves no room after the start minute. Make the hours longer.`;
  }
  if (rule.validTo && rule.validTo < today) return `This rule ended on ${spokenDate(rule.validTo)}.`;
  if (rule.validFrom && rule.validFrom > today) {
    return `This rule starts later, on ${spokenDate(rule.validFrom)}, and has no slots in the next ${PREVIEW_DAYS} days.`;
  }
  if (rule.validTo && rule.validTo < shiftDate(today, PREVIEW_DAYS))
    return 'All the times of this rule have passed.';
  return "Today's times have passed, and the rule's next day is a week away.";
}

export function previewSlots(
  rule: RuleInput,
  capabilities: readonly Capability[],
  timeZone: string,
  now: number,
): RulePreview {
  const today = localDateAt(timeZone, now);
  const items = datesFrom(today, PREVIEW_DAYS)
    .flatMap((date) =>
      capabilities.flatMap((capability) =>
        freeSlots({ ...capability, timeZone, rules: [rule] }, date, now).map((slot) => ({
          ...slot,
          capabilityId: capability.id,
        })),
      ),
    )
    .sort((a, b) => Date.parse(a.startsAt) - Date.parse(b.startsAt));
  return items.length > 0
    ? { items, next: null }
    : { items, next: null, reason: whyEmpty(rule, capabilities, today) };
}

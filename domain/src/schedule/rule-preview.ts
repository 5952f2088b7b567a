import { minutesInDay } from 'date-fns/constants';
import type { RuleInput } from '../contract/availability.contract';
import { datesFrom, shiftDate, spokenDate } from '../calendar';
import { closedOn, describeClosed, offersOn } from './day-offer';
import { PREVIEW_DAYS } from '../limits';
import { buildPlan, type PlanRecords } from './plan';
import type { RulePreview } from '../contract/schedule.contract';
import { describeSpan, fitsHours } from './slots';
import { localDateAt, ZonedDay } from '../zoned-day';

/** A week of five-minute slots, so that one capability's preview is always a single page. */
const PAGE_SIZE = (PREVIEW_DAYS * minutesInDay) / 5;

function whyEmpty(rule: RuleInput, { capabilities }: PlanRecords, today: string): string {
  if (!capabilities.some((capability) => fitsHours(rule, capability))) {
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

/**
 * The slots of an unsaved rule that start after `after`. `records` hold its resource and capabilities.
 * A page ends between two starts, and `lastStart` is set if another follows.
 */
export function previewSlots(
  rule: RuleInput,
  records: PlanRecords,
  now: number,
  after = now,
): Omit<RulePreview, 'next'> & { lastStart?: number } {
  const schedule = { ...buildPlan({ ...records, rules: [rule] }), booked: new Map() };
  const today = localDateAt(schedule.timeZone, now);
  const days = datesFrom(today, PREVIEW_DAYS).map((date) => ZonedDay.of(schedule.timeZone, date));
  const closed = days.flatMap((day) =>
    schedule.resources.flatMap((resource) =>
      closedOn(schedule, resource, day).map((span) => describeClosed(day, span)),
    ),
  );

  const items: RulePreview['items'] = [];
  let isClosedOff = false;
  let lastStart = Math.max(now, after);
  for (const day of days) {
    const slots = schedule.capabilities.flatMap((capability) =>
      offersOn(schedule, capability, day, lastStart).flatMap(({ future, open }) => {
        isClosedOff ||= future.length > 0;
        return open.map((span) => ({ span, capabilityId: capability.id }));
      }),
    );
    for (const { span, capabilityId } of slots.sort((a, b) => a.span.start - b.span.start)) {
      if (items.length >= PAGE_SIZE && span.start > lastStart) return { items, closed, lastStart };
      items.push({ ...describeSpan(day, span), capabilityId });
      lastStart = span.start;
    }
  }
  if (items.length > 0) return { items, closed };
  const reason = isClosedOff
    ? `Closures take all of this rule's slots in the next ${PREVIEW_DAYS} days.`
    : whyEmpty(rule, records, today);
  return { items, closed, reason };
}

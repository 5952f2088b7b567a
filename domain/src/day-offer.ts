import type { Capability } from './catalogue.contract';
import { BOOKING_WINDOW_DAYS } from './limits';
import type { PlannedClosure, PlannedResource, Schedule } from './plan';
import type { ClosedTime } from './schedule.contract';
import { coveredSpan, describeSpan, generateSlots, overlaps, type RuleWindow, type Span } from './slots';
import { ZonedDay } from './zoned-day';

export interface ClosedSpan extends Span {
  closure: PlannedClosure;
}

/** One resource's slots of one capability on one day. Each list is what is left of the one before. */
export interface ResourceOffer {
  resource: PlannedResource;
  generated: readonly Span[];
  future: readonly Span[];
  open: readonly Span[];
  free: readonly Span[];
  closed: readonly ClosedSpan[];
}

export const closedSpans = ({ closures }: PlannedResource, day: ZonedDay): ClosedSpan[] =>
  closures.flatMap((closure) => {
    const span = coveredSpan(closure, day);
    return span ? { ...span, closure } : [];
  });

export const describeClosed = (day: ZonedDay, closed: ClosedSpan): ClosedTime => ({
  ...describeSpan(day, closed),
  closureId: closed.closure.id,
  reason: closed.closure.reason,
});

const clearOf = (slots: readonly Span[], taken: readonly Span[]): readonly Span[] =>
  taken.length === 0 ? slots : slots.filter((slot) => !taken.some((span) => overlaps(slot, span)));

/** What each resource that has this capability offers on a day. None does beyond the booking window. */
export function offersOn(
  schedule: Schedule,
  capability: Capability,
  day: ZonedDay,
  now: number,
): ResourceOffer[] {
  if (day.number - ZonedDay.at(schedule.timeZone, now).number > BOOKING_WINDOW_DAYS) return [];
  const wholeDay = { start: day.start, end: day.end };
  const byRules = new Map<readonly RuleWindow[], Pick<ResourceOffer, 'generated' | 'future'>>();
  const offers: ResourceOffer[] = [];

  for (const resource of schedule.resources) {
    const rules = resource.rules.get(capability.id);
    if (!rules) continue;
    let slots = byRules.get(rules);
    if (!slots) {
      const generated = generateSlots(rules, capability, day);
      slots = { generated, future: generated.filter(({ start }) => start > now) };
      byRules.set(rules, slots);
    }
    const { generated, future } = slots;
    const closed = closedSpans(resource, day);
    const open = clearOf(future, closed);
    const booked = schedule.booked.get(resource.id)?.filter((span) => overlaps(span, wholeDay)) ?? [];
    offers.push({ resource, generated, future, open, free: clearOf(open, booked), closed });
  }
  return offers;
}

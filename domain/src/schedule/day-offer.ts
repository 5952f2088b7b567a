import type { Capability } from '../contract/catalogue.contract';
import { BOOKING_WINDOW_DAYS } from '../limits';
import type { Plan, PlannedClosure, PlannedResource, Schedule } from './plan';
import type { ClosedTime } from '../contract/schedule.contract';
import {
  coveredSpan,
  describeSpan,
  generateSlots,
  joinSpans,
  overlaps,
  type RuleWindow,
  type Span,
} from './slots';
import { ZonedDay } from '../zoned-day';

export interface ClosedSpan extends Span {
  closure: PlannedClosure;
}

/** One resource's slots of one capability on one day. Each list is what is left of the one before. */
export interface ResourceOffer {
  resource: PlannedResource;
  generated: readonly Span[];
  future: readonly Span[];
  open: readonly Span[];
  /** Worked out on demand, as counting a day's times seldom needs every resource. */
  free: () => readonly Span[];
}

export const closedSpans = (closures: readonly PlannedClosure[], day: ZonedDay): ClosedSpan[] =>
  closures.flatMap((closure) => {
    const span = coveredSpan(closure, day);
    return span ? { start: span.start, end: span.end, closure } : [];
  });

/** What closes one resource on a day, in order. A closure that lies within another is left out. */
export function closedOn(plan: Plan, resource: PlannedResource, day: ZonedDay): ClosedSpan[] {
  let closedUntil = -Infinity;
  return closedSpans([...plan.closures, ...resource.closures], day)
    .sort((a, b) => a.start - b.start || b.end - a.end)
    .filter(({ end }) => end > closedUntil && (closedUntil = end));
}

export const describeClosed = (day: ZonedDay, closed: ClosedSpan): ClosedTime => ({
  ...describeSpan(day, closed),
  closureId: closed.closure.id,
  reason: closed.closure.reason,
});

/** `slots` are in order, so one pass over both lists does. */
function clearOf(slots: readonly Span[], spans: readonly Span[]): readonly Span[] {
  if (spans.length === 0) return slots;
  const taken = joinSpans(spans);
  let next = 0;
  return slots.filter(({ start, end }) => {
    while ((taken[next]?.end ?? Infinity) <= start) next++;
    return (taken[next]?.start ?? Infinity) >= end;
  });
}

/** What each resource that has this capability offers on a day. None does beyond the booking window. */
export function offersOn(
  schedule: Schedule,
  capability: Capability,
  day: ZonedDay,
  now: number,
): ResourceOffer[] {
  if (day.number - ZonedDay.at(schedule.timeZone, now).number > BOOKING_WINDOW_DAYS) return [];
  const wholeDay = { start: day.start, end: day.end };
  const bookedOn = ({ id }: PlannedResource): Span[] =>
    schedule.booked.get(id)?.filter((span) => overlaps(span, wholeDay)) ?? [];
  const byRules = new Map<readonly RuleWindow[], Pick<ResourceOffer, 'generated' | 'future' | 'open'>>();
  const closedForAll = closedSpans(schedule.closures, day);
  const offers: ResourceOffer[] = [];

  for (const resource of schedule.resources) {
    const rules = resource.rules.get(capability.id);
    if (!rules) continue;
    let slots = byRules.get(rules);
    if (!slots) {
      const generated = generateSlots(rules, capability, day);
      const future = generated.filter(({ start }) => start > now);
      slots = { generated, future, open: clearOf(future, closedForAll) };
      byRules.set(rules, slots);
    }
    const { generated, future } = slots;
    const open =
      resource.closures.length > 0 ? clearOf(slots.open, closedSpans(resource.closures, day)) : slots.open;
    offers.push({ resource, generated, future, open, free: () => clearOf(open, bookedOn(resource)) });
  }
  return offers;
}

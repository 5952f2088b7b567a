import type { Booking } from '../contract/bookings.contract';
import type { Capability } from '../contract/catalogue.contract';
import {
  closedOn,
  closedSpans,
  describeClosed,
  offersOn,
  type ClosedSpan,
  type ResourceOffer,
} from './day-offer';
import type { Plan, PlannedResource, Schedule } from './plan';
import type { DayCount, DaySlots, DayState, ResourceDay } from '../contract/schedule.contract';
import { coveredSpan, describeSpan, joinSpans, overlaps, spanOf, type Span } from './slots';
import { ZonedDay } from '../zoned-day';

/** Each time that some resource has free, with how many have. */
function freeTimes(offers: readonly ResourceOffer[]): Map<number, Span & { free: number }> {
  // Resources with the same hours and nothing in the way share one list.
  const lists = new Map<readonly Span[], number>();
  for (const slots of offers.map(({ free }) => free())) lists.set(slots, (lists.get(slots) ?? 0) + 1);
  const times = new Map<number, Span & { free: number }>();
  for (const [slots, resources] of lists) {
    for (const { start, end } of slots) {
      const time = times.get(start);
      if (time) time.free += resources;
      else times.set(start, { start, end, free: resources });
    }
  }
  return times;
}

/** A time counts once, so a resource is passed over when all its times are free on others. */
function countFreeTimes(offers: readonly ResourceOffer[]): number {
  const starts = new Set<number>();
  const allFree = new Set<readonly Span[]>();
  for (const { open, free } of offers) {
    if (allFree.has(open)) continue;
    for (const { start } of free()) starts.add(start);
    if (open.every(({ start }) => starts.has(start))) allFree.add(open);
  }
  return starts.size;
}

function stateOf(offers: readonly ResourceOffer[], freeCount: number): DayState {
  if (freeCount > 0) return 'free';
  if (offers.some(({ open }) => open.length > 0)) return 'full';
  if (offers.some(({ future }) => future.length > 0)) return 'closed';
  return offers.some(({ generated }) => generated.length > 0) ? 'over' : 'none';
}

/** One closed court among many takes no time off the list, so it is not news. */
function closuresFelt(plan: Plan, offers: readonly ResourceOffer[], day: ZonedDay): ClosedSpan[] {
  const struck = offers.filter(({ future, open }) => open.length < future.length);
  if (struck.length === 0) return [];
  const stillOpen = new Set<number>();
  for (const slots of new Set(offers.map(({ open }) => open)))
    for (const { start } of slots) stillOpen.add(start);
  const lost = joinSpans(
    [...new Set(struck.map(({ future }) => future))].flatMap((slots) =>
      joinSpans(slots.filter(({ start }) => !stillOpen.has(start))),
    ),
  );
  const closures = new Set([...plan.closures, ...struck.flatMap(({ resource }) => resource.closures)]);
  return closedSpans([...closures], day)
    .filter((span) => lost.some((stretch) => overlaps(stretch, span)))
    .sort((a, b) => a.start - b.start);
}

export function listFreeSlots(
  schedule: Schedule,
  { capability, date, counted }: { capability: Capability; date: string; counted: boolean },
  now: number,
): DaySlots {
  const day = ZonedDay.of(schedule.timeZone, date);
  const offers = offersOn(schedule, capability, day, now);
  const times = freeTimes(offers);
  return {
    items: [...times.values()]
      .sort((a, b) => a.start - b.start)
      .map((time) => (counted ? { ...describeSpan(day, time), free: time.free } : describeSpan(day, time))),
    next: null,
    state: stateOf(offers, times.size),
    closed: closuresFelt(schedule, offers, day).map((span) => describeClosed(day, span)),
  };
}

export function countFreeSlots(
  schedule: Schedule,
  capability: Capability,
  date: string,
  now: number,
): DayCount {
  const offers = offersOn(schedule, capability, ZonedDay.of(schedule.timeZone, date), now);
  const free = countFreeTimes(offers);
  return { date, free, state: stateOf(offers, free) };
}

/** The hours that a resource's rules give on a day, to one capability or to any. */
function openHours({ rules }: PlannedResource, day: ZonedDay, capabilityId?: string): Span[] {
  const windows = capabilityId ? (rules.get(capabilityId) ?? []) : new Set([...rules.values()].flat());
  return joinSpans([...windows].flatMap((window) => coveredSpan(window, day) ?? []));
}

/** Whether some rule still covers a booking. It need not start where a slot does. */
export function liesWithinHours({ resources, timeZone }: Plan, booking: Booking): boolean {
  const resource = resources.find(({ id }) => id === booking.resource.id);
  const { start, end } = spanOf(booking);
  const hours = resource ? openHours(resource, ZonedDay.at(timeZone, start), booking.capability.id) : [];
  return hours.some((span) => span.start <= start && end <= span.end);
}

/** One row of the manager's day. */
export function describeResourceDay(
  schedule: Schedule,
  resource: PlannedResource,
  date: string,
  now: number,
): ResourceDay {
  const day = ZonedDay.of(schedule.timeZone, date);
  const alone = { ...schedule, resources: [resource] };
  const free = schedule.capabilities
    .filter(({ id }) => resource.rules.has(id))
    .flatMap((capability) =>
      offersOn(alone, capability, day, now).flatMap((offer) => joinSpans(offer.free())),
    );
  return {
    resource: { id: resource.id, name: resource.name },
    open: openHours(resource, day).map((span) => describeSpan(day, span)),
    free: joinSpans(free).map((span) => describeSpan(day, span)),
    closed: closedOn(schedule, resource, day).map((span) => describeClosed(day, span)),
  };
}

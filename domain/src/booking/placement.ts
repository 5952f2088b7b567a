import type { Booking, SlotCheck } from '../contract/bookings.contract';
import { closedOn, offersOn, type ResourceOffer } from '../schedule/day-offer';
import { BOOKING_WINDOW_DAYS } from '../limits';
import { capabilityIn, type Plan, type Schedule } from '../schedule/plan';
import { Refusal, slotTaken } from '../refusal';
import type { Named, Slot } from '../contract/schedule.contract';
import { describeSpan, lastBookableDate, overlaps, type Span } from '../schedule/slots';
import { ZonedDay } from '../zoned-day';

/** The slot that someone asks for. With `endsAt`, they also say how long they were told it is. */
export interface WantedSlot {
  capabilityId: string;
  startsAt: string;
  endsAt?: string;
}

export type Placement = Slot & Pick<Booking, 'resource' | 'capability'>;

/** A slot that some resources offer, booked or not. */
export interface OfferedSlot extends Omit<Placement, 'resource'> {
  /** In name order. */
  freeOn: Named[];
  /** Nothing but the consumer's own bookings is in the way. */
  yours: boolean;
}

const notOffered = (why: string): Refusal =>
  new Refusal(422, 'slot_not_offered', `${why} Choose another slot.`);

function whyNotOffered(plan: Plan, offers: readonly ResourceOffer[], day: ZonedDay, start: number): string {
  for (const { resource, future } of offers) {
    const slot = future.find((span) => span.start === start);
    const reason = slot && closedOn(plan, resource, day).find((span) => overlaps(span, slot))?.closure.reason;
    if (reason) return `This time is closed (${reason}).`;
  }
  return 'This time is not offered.';
}

/** Refuses a slot that current rules do not produce, or that a closure takes. */
export function requireOffered(schedule: Schedule, wanted: WantedSlot, now: number): OfferedSlot {
  const capability = capabilityIn(schedule, wanted.capabilityId);
  const start = Date.parse(wanted.startsAt);
  const day = ZonedDay.at(schedule.timeZone, start);
  if (start <= now) throw notOffered('This time has passed.');
  if (day.date > lastBookableDate(schedule.timeZone, now))
    throw notOffered(`Bookings open ${BOOKING_WINDOW_DAYS} days ahead.`);

  const isWanted = (span: Span): boolean => span.start === start;
  const offers = offersOn(schedule, capability, day, now);
  const offering = offers.filter(({ open }) => open.some(isWanted));
  const span = offering[0]?.open.find(isWanted);
  if (!span) throw notOffered(whyNotOffered(schedule, offers, day, start));
  if (wanted.endsAt && Date.parse(wanted.endsAt) !== span.end)
    throw notOffered(`${capability.name} now lasts ${capability.durationMin} minutes.`);

  return {
    ...describeSpan(day, span),
    capability: { id: capability.id, name: capability.name },
    freeOn: offering
      .filter(({ free }) => free().some(isWanted))
      .map(({ resource: { id, name } }) => ({ id, name })),
    yours: offering.every(({ resource }) =>
      schedule.booked.get(resource.id)?.every((booked) => booked.yours || !overlaps(booked, span)),
    ),
  };
}

/** Overlap is the last thing checked, so that a 409 means nothing else. */
export function placeOnFirstFree({ freeOn: [resource], yours, ...slot }: OfferedSlot): Placement {
  if (!resource) throw slotTaken(yours);
  return { ...slot, resource };
}

/** What a booking of this slot would meet, apart from the cap. */
export function checkSlot(schedule: Schedule, wanted: WantedSlot, now: number): SlotCheck {
  try {
    const offered = requireOffered(schedule, wanted, now);
    placeOnFirstFree(offered);
    return { resources: offered.freeOn, refusal: null };
  } catch (error) {
    if (error instanceof Refusal) return { resources: [], refusal: error.body };
    throw error;
  }
}

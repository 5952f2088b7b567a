import { millisecondsInMinute, minutesInHour } from 'date-fns/constants';
import type { Rule, Slot } from './availability.contract';
import { isoWeekday, minutesOf, shiftDate, timeOf } from './calendar';
import type { Capability } from './catalogue.contract';
import { BOOKING_WINDOW_DAYS } from './limits';
import { localDateAt, ZonedDay } from './zoned-day';

/** From `start` up to but not including `end`, in epoch milliseconds. */
export interface Span {
  start: number;
  end: number;
}

export type RuleWindow = Pick<Rule, 'weekdays' | 'dayStart' | 'dayEnd'> &
  Partial<Pick<Rule, 'validFrom' | 'validTo'>>;

/** All that decides when one capability can be booked on one resource. */
export interface Offer extends Pick<Capability, 'durationMin' | 'startMinute'> {
  timeZone: string;
  rules: readonly RuleWindow[];
}

export const overlaps = (a: Span, b: Span): boolean => a.start < b.end && b.start < a.end;

export const lastBookableDate = (timeZone: string, now: number): string =>
  shiftDate(localDateAt(timeZone, now), BOOKING_WINDOW_DAYS);

const appliesOn = (rule: RuleWindow, date: string): boolean =>
  rule.weekdays.includes(isoWeekday(date)) &&
  (rule.validFrom ?? date) <= date &&
  date <= (rule.validTo ?? date);

function firstStart(dayStart: number, startMinute: number | null): number {
  if (startMinute === null) return dayStart;
  return dayStart + ((startMinute - (dayStart % minutesInHour) + minutesInHour) % minutesInHour);
}

/** The slot generator: a date's future slots that overlap nothing in `booked`, in order. */
export function freeSpans(offer: Offer, date: string, now: number, booked: readonly Span[] = []): Span[] {
  const day = ZonedDay.of(offer.timeZone, date);
  if (day.number - ZonedDay.at(offer.timeZone, now).number > BOOKING_WINDOW_DAYS) return [];
  const duration = offer.durationMin * millisecondsInMinute;
  const step = offer.startMinute === null ? offer.durationMin : minutesInHour;

  const starts = new Set<number>();
  for (const rule of offer.rules) {
    if (!appliesOn(rule, date)) continue;
    const dayEnd = minutesOf(rule.dayEnd);
    const closes = day.boundaryOf(dayEnd);
    for (
      let minute = firstStart(minutesOf(rule.dayStart), offer.startMinute);
      minute < dayEnd;
      minute += step
    ) {
      const start = day.instantOf(minute);
      if (start !== null && start > now && start + duration <= closes) starts.add(start);
    }
  }

  const wholeDay = { start: day.start, end: day.end };
  const bookedThatDay = booked.filter((span) => overlaps(span, wholeDay));
  return [...starts]
    .sort((a, b) => a - b)
    .map((start) => ({ start, end: start + duration }))
    .filter((slot) => !bookedThatDay.some((span) => overlaps(slot, span)));
}

/** A span both as instants and on the organisation's wall clock. */
export const describeSpan = (day: ZonedDay, { start, end }: Span): Slot => ({
  startsAt: new Date(start).toISOString(),
  endsAt: new Date(end).toISOString(),
  localDate: day.date,
  localStart: timeOf(day.minuteAt(start)),
  localEnd: timeOf(day.minuteAt(end)),
});

export function freeSlots(offer: Offer, date: string, now: number, booked: readonly Span[] = []): Slot[] {
  const day = ZonedDay.of(offer.timeZone, date);
  return freeSpans(offer, date, now, booked).map((span) => describeSpan(day, span));
}

import { millisecondsInMinute, minutesInDay, minutesInHour } from 'date-fns/constants';
import type { Rule } from '../contract/availability.contract';
import { isoInstant, minutesOf, shiftDate, timeOf } from '../calendar';
import type { Capability } from '../contract/catalogue.contract';
import { BOOKING_WINDOW_DAYS } from '../limits';
import type { Slot } from '../contract/schedule.contract';
import { localDateAt, ZonedDay } from '../zoned-day';

/** From `start` up to but not including `end`, in epoch milliseconds. */
export interface Span {
  start: number;
  end: number;
}

export type RuleWindow = Pick<Rule, 'weekdays' | 'dayStart' | 'dayEnd'> &
  Partial<Pick<Rule, 'validFrom' | 'validTo'>>;

/** Days and hours on the wall clock, as a rule or a closure gives them. What is left out does not limit it. */
export type WallWindow = { [Field in keyof RuleWindow]?: RuleWindow[Field] | null };

export type Timing = Pick<Capability, 'durationMin' | 'startMinute'>;

export const overlaps = (a: Span, b: Span): boolean => a.start < b.end && b.start < a.end;

export const spanOf = ({ startsAt, endsAt }: Pick<Slot, 'startsAt' | 'endsAt'>): Span => ({
  start: Date.parse(startsAt),
  end: Date.parse(endsAt),
});

export const lastBookableDate = (timeZone: string, now: number): string =>
  shiftDate(localDateAt(timeZone, now), BOOKING_WINDOW_DAYS);

const appliesOn = ({ weekdays, validFrom, validTo }: WallWindow, { date, weekday }: ZonedDay): boolean =>
  (weekdays?.includes(weekday) ?? true) && (validFrom ?? date) <= date && date <= (validTo ?? date);

/** The part of this day that a rule or a closure covers, if any. */
export function coveredSpan(window: WallWindow, day: ZonedDay): Span | undefined {
  if (!appliesOn(window, day)) return undefined;
  const start = day.boundaryOf(window.dayStart ? minutesOf(window.dayStart) : 0);
  const end = day.boundaryOf(window.dayEnd ? minutesOf(window.dayEnd) : minutesInDay);
  return start < end ? { start, end } : undefined;
}

function firstStart(dayStart: number, startMinute: number | null): number {
  if (startMinute === null) return dayStart;
  return dayStart + ((startMinute - (dayStart % minutesInHour) + minutesInHour) % minutesInHour);
}

/** For each minute at which some rule starts a slot, the latest end of such a rule. Reused, as making one is slow. */
const closesAt = new Uint16Array(minutesInDay);

/** The slot generator: every slot that these rules give on a day, in order, whether or not it can be booked. */
export function generateSlots(rules: readonly RuleWindow[], timing: Timing, day: ZonedDay): Span[] {
  const duration = timing.durationMin * millisecondsInMinute;
  const step = timing.startMinute === null ? timing.durationMin : minutesInHour;

  closesAt.fill(0);
  const starts: number[] = [];
  for (const rule of rules) {
    if (!appliesOn(rule, day)) continue;
    const dayEnd = minutesOf(rule.dayEnd);
    for (
      let minute = firstStart(minutesOf(rule.dayStart), timing.startMinute);
      minute < dayEnd;
      minute += step
    ) {
      const closes = closesAt[minute] ?? 0;
      if (closes === 0) starts.push(minute);
      if (closes < dayEnd) closesAt[minute] = dayEnd;
    }
  }

  const slots: Span[] = [];
  for (const minute of starts.sort((a, b) => a - b)) {
    const start = day.instantOf(minute);
    if (start !== null && start + duration <= day.boundaryOf(closesAt[minute] ?? 0))
      slots.push({ start, end: start + duration });
  }
  return slots;
}

const PLAIN_MONDAY = '2024-01-01';

/** Whether these hours hold one slot of this timing, on a day without a clock change. */
export const fitsHours = ({ dayStart, dayEnd }: Pick<Rule, 'dayStart' | 'dayEnd'>, timing: Timing): boolean =>
  generateSlots([{ weekdays: [1], dayStart, dayEnd }], timing, ZonedDay.of('UTC', PLAIN_MONDAY)).length > 0;

/** Joins spans that overlap or touch. */
export function joinSpans(spans: readonly Span[]): Span[] {
  const joined: Span[] = [];
  for (const { start, end } of [...spans].sort((a, b) => a.start - b.start)) {
    const last = joined.at(-1);
    if (last && start <= last.end) last.end = Math.max(last.end, end);
    else joined.push({ start, end });
  }
  return joined;
}

/** A span both as instants and on the organisation's wall clock. */
export const describeSpan = (day: ZonedDay, { start, end }: Span): Slot => ({
  startsAt: isoInstant(start),
  endsAt: isoInstant(end),
  localDate: day.date,
  localStart: timeOf(day.minuteAt(start)),
  localEnd: timeOf(day.minuteAt(end)),
});

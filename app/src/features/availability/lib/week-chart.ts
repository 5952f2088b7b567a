import { datesFrom, minutesOf } from '@resource-booking/domain/calendar';
import { PREVIEW_DAYS } from '@resource-booking/domain/limits';
import type { ClosedTime, RulePreview, Slot } from '@resource-booking/domain/contract/schedule.contract';
import { joinSpans, overlaps, type Span } from '@resource-booking/domain/schedule/slots';
import { minutesInHour } from 'date-fns/constants';
import type { Hours } from './rule-draft';

// Spans here are in minutes of the day.

const MOST_TICKS = 4;
/** Any more would be thinner than the gaps between them. */
const MOST_BLOCKS = 48;

export interface ChartDay {
  date: string;
  slots: Slot[];
  /** The closures that touch the rule's hours. */
  closed: ClosedTime[];
}

export const minutesSpan = ({ localStart, localEnd }: Pick<Slot, 'localStart' | 'localEnd'>): Span => ({
  start: minutesOf(localStart),
  end: minutesOf(localEnd),
});

const hoursSpan = ({ dayStart, dayEnd }: Hours): Span =>
  minutesSpan({ localStart: dayStart, localEnd: dayEnd });

/** The whole hours around a rule's, and those to label. */
export function axisOf(hours: Hours): Span & { ticks: number[] } {
  const { start, end } = hoursSpan(hours);
  const [first, last] = [Math.floor(start / minutesInHour), Math.ceil(end / minutesInHour)];
  const step = Math.ceil((last - first) / MOST_TICKS);
  const ticks = Array.from(
    { length: Math.ceil((last - first) / step) },
    (_, at) => (first + at * step) * minutesInHour,
  );
  return { start: first * minutesInHour, end: last * minutesInHour, ticks };
}

export const chartDays = ({ items, closed }: RulePreview, hours: Hours, today: string): ChartDay[] =>
  datesFrom(today, PREVIEW_DAYS).map((date) => ({
    date,
    slots: items.filter(({ localDate }) => localDate === date),
    closed: closed.filter((time) => time.localDate === date && overlaps(minutesSpan(time), hoursSpan(hours))),
  }));

/** One block for each slot, or for each run of them when they are many. */
export const blocksOf = (slots: readonly Slot[]): Span[] =>
  slots.length > MOST_BLOCKS ? joinSpans(slots.map(minutesSpan)) : slots.map(minutesSpan);

export const fullestDay = (days: readonly ChartDay[]): ChartDay =>
  days.reduce((fullest, day) => (day.slots.length > fullest.slots.length ? day : fullest));

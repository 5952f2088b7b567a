// The grid is laid out in real time, so a day on which the clocks change has 23 or 25 hours.
import type { Booking } from '@resource-booking/domain/contract/bookings.contract';
import { minutesOf, timeOf } from '@resource-booking/domain/calendar';
import type {
  ClosedTime,
  Named,
  ResourceDay,
  Slot,
} from '@resource-booking/domain/contract/schedule.contract';
import { overlaps, spanOf, type Span } from '@resource-booking/domain/schedule/slots';
import type { ZonedDay } from '@resource-booking/domain/zoned-day';
import { millisecondsInMinute, minutesInHour } from 'date-fns/constants';

const LONGEST_HOUR_MS = 90 * millisecondsInMinute;
const QUARTER_MS = 15 * millisecondsInMinute;

export interface Axis extends Span {
  /** Each hour of the wall clock. */
  hours: (Span & { time: string })[];
  timeAt: (instant: number) => string;
}

export type Cell = Span &
  ({ kind: 'booked'; booking: Booking } | { kind: 'closed'; closed: ClosedTime } | { kind: 'free' });

export interface GridLine extends ResourceDay {
  bookings: Booking[];
}

/** Each resource with its active bookings. A deleted resource keeps a line on the days that it was booked. */
export function gridLines(
  resources: readonly Named[],
  schedule: readonly ResourceDay[],
  bookings: readonly Booking[],
): GridLine[] {
  const days = new Map(schedule.map((day) => [day.resource.id, day]));
  const lines = new Map<string, GridLine>();
  const lineOf = ({ id, name }: Named): GridLine => {
    const { open = [], free = [], closed = [] } = days.get(id) ?? {};
    const line = lines.get(id) ?? { resource: { id, name }, open, free, closed, bookings: [] };
    lines.set(id, line);
    return line;
  };
  resources.forEach(lineOf);
  for (const booking of bookings)
    if (booking.status === 'active') lineOf(booking.resource).bookings.push(booking);
  return [...lines.values()];
}

/** From the first opening or booking to the last. */
type Extent = Span & Pick<Slot, 'localStart'>;

export function extentOf(lines: readonly GridLine[]): Extent | undefined {
  const shown: Slot[] = lines.flatMap(({ open, bookings }) => [...open, ...bookings]);
  if (shown.length === 0) return undefined;
  const { startsAt, localStart } = shown.reduce((a, b) => (b.startsAt < a.startsAt ? b : a));
  const { endsAt } = shown.reduce((a, b) => (b.endsAt > a.endsAt ? b : a));
  return { ...spanOf({ startsAt, endsAt }), localStart };
}

/** The whole hours that hold an extent. */
export function axisOf({ start: opens, end: closes, localStart }: Extent, day: ZonedDay): Axis {
  // Times are counted from one of the server's, because this device's zone data may be older.
  const minuteAt = (instant: number): number =>
    minutesOf(localStart) + day.minuteAt(instant) - day.minuteAt(opens);
  const timeAt = (instant: number): string => timeOf(minuteAt(instant));

  const hours: Axis['hours'] = [];
  const start = opens - (minuteAt(opens) % minutesInHour) * millisecondsInMinute;
  let end = start;
  while (end < closes) {
    const hourStart = end;
    do end += QUARTER_MS;
    while (minuteAt(end) % minutesInHour !== 0 && end - hourStart < LONGEST_HOUR_MS);
    hours.push({ start: hourStart, end, time: timeAt(hourStart) });
  }
  return { start, end, hours, timeAt };
}

const within = (span: Span, bounds: Span): Span[] =>
  overlaps(span, bounds)
    ? [{ start: Math.max(span.start, bounds.start), end: Math.min(span.end, bounds.end) }]
    : [];

const without = (span: Span, taken: readonly Span[]): Span[] =>
  taken.reduce(
    (left, { start, end }) =>
      left.flatMap((part) => [
        ...within(part, { start: -Infinity, end: start }),
        ...within(part, { start: end, end: Infinity }),
      ]),
    [span],
  );

/** A line's cells in order. None overlap: a booking lies over a closure, and both over free time. */
export function cellsOf({ bookings, closed, free }: GridLine, axis: Axis): Cell[] {
  const cells: Cell[] = bookings.map((booking) => ({ ...spanOf(booking), kind: 'booked', booking }));
  const visible = (slot: Slot, bounds: readonly Span[]): Span[] =>
    without(spanOf(slot), cells).flatMap((part) => bounds.flatMap((bound) => within(part, bound)));
  for (const time of closed)
    cells.push(...visible(time, [axis]).map((span): Cell => ({ ...span, kind: 'closed', closed: time })));
  for (const time of free)
    cells.push(...visible(time, axis.hours).map((span): Cell => ({ ...span, kind: 'free' })));
  return cells.sort((a, b) => a.start - b.start);
}

import { formatInTimeZone } from 'date-fns-tz/formatInTimeZone';
import {
  millisecondsInDay,
  millisecondsInHour,
  millisecondsInMinute,
  minutesInDay,
} from 'date-fns/constants';
import { dateAtUtc, isoWeekday, minutesOf } from './calendar';

const CACHED_DAYS = 20_000;

// Only the offset is taken from date-fns-tz: its wall-clock conversions depend on the host's zone.
function offsetAt(zone: string, instant: number): number {
  const offset = formatInTimeZone(instant, zone, 'xxx');
  return (offset.startsWith('-') ? -1 : 1) * minutesOf(offset.slice(1)) * millisecondsInMinute;
}

/** One date on one zone's wall clock. Instants are epoch milliseconds; minutes count from local midnight. */
export class ZonedDay {
  private static readonly cache = new Map<string, ZonedDay>();

  readonly date: string;
  readonly weekday: number;
  private readonly utcMidnight: number;
  private readonly offsetBefore: number;
  private readonly offsetAfter: number;
  private readonly changeAt: number;

  private constructor(
    zone: string,
    /** Days since 1 January 1970. */
    readonly number: number,
  ) {
    this.utcMidnight = number * millisecondsInDay;
    this.date = dateAtUtc(this.utcMidnight);
    this.weekday = isoWeekday(this.date);
    // This span holds the date in every zone, from UTC+14 to UTC-12, and at most one clock change.
    let early = this.utcMidnight - 15 * millisecondsInHour;
    let late = this.utcMidnight + millisecondsInDay + 13 * millisecondsInHour;
    this.offsetBefore = offsetAt(zone, early);
    this.offsetAfter = offsetAt(zone, late);
    while (this.offsetBefore !== this.offsetAfter && late - early > millisecondsInMinute) {
      const middle = early + Math.floor((late - early) / millisecondsInMinute / 2) * millisecondsInMinute;
      if (offsetAt(zone, middle) === this.offsetBefore) early = middle;
      else late = middle;
    }
    this.changeAt = late;
  }

  private static numbered(zone: string, number: number): ZonedDay {
    const key = `${zone} ${number}`;
    let day = this.cache.get(key);
    if (!day) {
      if (this.cache.size >= CACHED_DAYS) this.cache.clear();
      day = new ZonedDay(zone, number);
      this.cache.set(key, day);
    }
    return day;
  }

  static of(zone: string, date: string): ZonedDay {
    return this.numbered(zone, Date.parse(date) / millisecondsInDay);
  }

  /** The local day that holds an instant. */
  static at(zone: string, instant: number): ZonedDay {
    const near = this.numbered(zone, Math.floor(instant / millisecondsInDay));
    const daysOff = Math.floor(near.minuteAt(instant) / minutesInDay);
    return daysOff === 0 ? near : this.numbered(zone, near.number + daysOff);
  }

  /** When the wall clock first shows this minute, or null if the clock skips it. */
  instantOf(minute: number): number | null {
    const wall = this.utcMidnight + minute * millisecondsInMinute;
    if (wall - this.offsetBefore < this.changeAt) return wall - this.offsetBefore;
    return wall - this.offsetAfter >= this.changeAt ? wall - this.offsetAfter : null;
  }

  /** When the wall clock first reaches or passes this minute. */
  boundaryOf(minute: number): number {
    return this.instantOf(minute) ?? this.changeAt;
  }

  minuteAt(instant: number): number {
    const offset = instant < this.changeAt ? this.offsetBefore : this.offsetAfter;
    return Math.floor((instant + offset - this.utcMidnight) / millisecondsInMinute);
  }

  get start(): number {
    return this.boundaryOf(0);
  }

  get end(): number {
    return this.boundaryOf(minutesInDay);
  }
}

export const localDateAt = (zone: string, instant: number): string => ZonedDay.at(zone, instant).date;

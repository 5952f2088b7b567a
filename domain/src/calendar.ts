// Dates are YYYY-MM-DD strings and are counted in UTC, so that the host's time zone plays no part.
import { millisecondsInDay, millisecondsInMinute, minutesInDay, minutesInHour } from 'date-fns/constants';

export const dateAtUtc = (milliseconds: number): string => new Date(milliseconds).toISOString().slice(0, 10);

export const shiftDate = (date: string, days: number): string =>
  dateAtUtc(Date.parse(date) + days * millisecondsInDay);

export const daysBetween = (from: string, to: string): number =>
  (Date.parse(to) - Date.parse(from)) / millisecondsInDay;

export const datesFrom = (first: string, count: number): string[] =>
  Array.from({ length: count }, (_, index) => shiftDate(first, index));

/** Monday is 1 and Sunday is 7. */
export const isoWeekday = (date: string): number => new Date(date).getUTCDay() || 7;

export const minutesOf = (time: string): number =>
  Number(time.slice(0, 2)) * minutesInHour + Number(time.slice(3, 5));

const twoDigits = (value: number): string => String(value).padStart(2, '0');

const times: string[] = [];

/** The end of the day, and anything after it, is 24:00. */
export const timeOf = (minutes: number): string =>
  minutes >= minutesInDay
    ? '24:00'
    : (times[minutes] ??=
        `${twoDigits(Math.floor(minutes / minutesInHour))}:${twoDigits(minutes % minutesInHour)}`);

let lastDay = { number: NaN, date: '' };

/** What toISOString gives, at a tenth of its cost for the whole minutes of one day, which a slot list is full of. */
export function isoInstant(milliseconds: number): string {
  if (milliseconds % millisecondsInMinute !== 0) return new Date(milliseconds).toISOString();
  const number = Math.floor(milliseconds / millisecondsInDay);
  if (number !== lastDay.number) lastDay = { number, date: dateAtUtc(milliseconds) };
  return `${lastDay.date}T${timeOf(milliseconds / millisecondsInMinute - number * minutesInDay)}:00.000Z`;
}

const WEEKDAYS = 'Mon Tue Wed Thu Fri Sat Sun'.split(' ');
const MONTHS = 'Jan Feb Mar Apr May Jun Jul Aug Sep Oct Nov Dec'.split(' ');

/** "Mon 1 Feb 2027" */
export const spokenDate = (date: string): string =>
  `${WEEKDAYS[isoWeekday(date) - 1]} ${Number(date.slice(8))} ${MONTHS[Number(date.slice(5, 7)) - 1]} ${date.slice(0, 4)}`;

import type { Rule } from '@resource-booking/domain/availability.contract';
import { datesFrom, spokenDate } from '@resource-booking/domain/calendar';
import { dateParts } from '@/core/wording';

const A_MONDAY = '2024-01-01';
export const WEEKDAY_NAMES = datesFrom(A_MONDAY, 7).map((date) => dateParts(date).weekday);

export const WORKING_DAYS = [1, 2, 3, 4, 5];
export const EVERY_DAY = [1, 2, 3, 4, 5, 6, 7];
export const WEEKDAY_SETS = [
  { label: 'Mon–Fri', days: WORKING_DAYS },
  { label: 'Weekend', days: [6, 7] },
  { label: 'Every day', days: EVERY_DAY },
];

export const KIND_NAMES: Record<Rule['kind'], string> = { recurring: 'Recurring', one_off: 'One-off' };

export const weekdaysText = (weekdays: readonly number[]): string =>
  WEEKDAY_SETS.find(({ days }) => days.join() === weekdays.join())?.label ??
  weekdays.map((day) => WEEKDAY_NAMES[day - 1]).join(', ');

export function periodText({ validFrom, validTo }: Rule): string | null {
  if (!validFrom) return validTo && `Until ${spokenDate(validTo)}`;
  if (!validTo) return `From ${spokenDate(validFrom)}`;
  return validFrom === validTo ? spokenDate(validFrom) : `${spokenDate(validFrom)} to ${spokenDate(validTo)}`;
}

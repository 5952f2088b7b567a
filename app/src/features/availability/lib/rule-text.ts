import type { Rule, RuleInput } from '@resource-booking/domain/contract/availability.contract';
import { datesFrom, spokenDate } from '@resource-booking/domain/calendar';
import type { Capability } from '@resource-booking/domain/contract/catalogue.contract';
import { dateParts, shortDate } from '@/core/wording';
import { linkedCapabilities, namesText } from '@/features/catalogue/lib/capability-text';

type Period = Pick<Rule, 'validFrom' | 'validTo'>;

const A_MONDAY = '2024-01-01';
export const WEEKDAY_NAMES = datesFrom(A_MONDAY, 7).map((date) => dateParts(date).weekday);

export const WORKING_DAYS = [1, 2, 3, 4, 5];
const EVERY_DAY = [1, 2, 3, 4, 5, 6, 7];
export const WEEKDAY_SETS = [
  { label: 'Mon–Fri', days: WORKING_DAYS },
  { label: 'Weekend', days: [6, 7] },
  { label: 'Every day', days: EVERY_DAY },
];

export const KIND_NAMES: Record<Rule['kind'], string> = { recurring: 'Recurring', one_off: 'One-off' };

export const weekdayNames = (weekdays: readonly number[]): string =>
  weekdays.map((day) => WEEKDAY_NAMES[day - 1]).join(', ');

export const weekdaysText = (weekdays: readonly number[]): string =>
  WEEKDAY_SETS.find(({ days }) => days.join() === weekdays.join())?.label ?? weekdayNames(weekdays);

export const isSingleDay = <Dates extends Period>(period: Dates): period is Dates & { validFrom: string } =>
  period.validFrom !== null && period.validFrom === period.validTo;

export function periodText({ validFrom, validTo }: Period): string | null {
  if (!validFrom) return validTo && `Until ${spokenDate(validTo)}`;
  if (!validTo) return `From ${spokenDate(validFrom)}`;
  return validFrom === validTo ? spokenDate(validFrom) : `${spokenDate(validFrom)} to ${spokenDate(validTo)}`;
}

/** "Mon–Fri 09:00–17:00", with the dates that still limit it. */
export function ruleLine(rule: Rule, today: string): string {
  const hours = `${rule.dayStart}–${rule.dayEnd}`;
  if (isSingleDay(rule)) return `${shortDate(rule.validFrom)} ${hours}`;
  const from = rule.validFrom && rule.validFrom > today && `from ${shortDate(rule.validFrom)}`;
  const until = rule.validTo && `until ${shortDate(rule.validTo)}`;
  return [weekdaysText(rule.weekdays), hours, from, until].filter(Boolean).join(' ');
}

const MOST_LINES = 3;

/** A line for each of a resource's different hours, cut short if they are many. */
export function hoursSummary(rules: readonly Rule[], today: string): string {
  const lines = [...new Set(rules.map((rule) => ruleLine(rule, today)))];
  if (lines.length <= MOST_LINES) return lines.join('\n');
  const shown = lines.slice(0, MOST_LINES - 1);
  return [...shown, `and ${lines.length - shown.length} more`].join('\n');
}

/** Each field of a rule in words, by its label. */
export const describeRule = (
  rule: RuleInput,
  capabilities: readonly Capability[],
): Record<string, string> => ({
  Capabilities: namesText(linkedCapabilities(capabilities, rule.capabilityIds)) || 'None',
  Weekdays: weekdaysText(rule.weekdays) || 'None',
  Hours: `${rule.dayStart}–${rule.dayEnd}`,
  Type: KIND_NAMES[rule.kind],
  Dates: periodText(rule) ?? 'No first or last date',
});

import { z } from 'zod';
import { datesFrom, daysBetween, isoWeekday } from '../calendar';
import { wholeNumberField } from './fields';
import type { WallWindow } from '../schedule/slots';

const NO_WEEKDAY = 'Choose at least one weekday.';

export const weekdaysField = z
  .array(wholeNumberField(1, 7, 'Weekdays run from 1 (Monday) to 7 (Sunday).'), { error: NO_WEEKDAY })
  .overwrite((days) => [...new Set(days)].sort())
  .min(1, NO_WEEKDAY);

/** Refuses the days and hours of a rule or a closure if they cover no time. */
export function checkWindow(
  { weekdays, dayStart, dayEnd, validFrom, validTo }: WallWindow,
  context: z.RefinementCtx,
): void {
  const refuse = (field: string, message: string): void =>
    context.addIssue({ code: 'custom', path: [field], message });

  if (dayEnd === '00:00') refuse('dayEnd', 'To end at midnight, choose "Until midnight" (24:00).');
  else if (dayStart && dayEnd && dayEnd <= dayStart)
    refuse('dayEnd', 'The end must be after the start, on the same day.');
  if (!validFrom || !validTo) return;
  if (validTo < validFrom) return refuse('validTo', 'The last date cannot be before the first.');
  const firstWeek = datesFrom(validFrom, Math.min(7, daysBetween(validFrom, validTo) + 1));
  if (weekdays && !firstWeek.some((date) => weekdays.includes(isoWeekday(date)))) {
    refuse('weekdays', 'These dates hold none of the chosen weekdays.');
  }
}

import type { Closure } from '@resource-booking/domain/contract/closures.contract';
import type { Named } from '@resource-booking/domain/contract/schedule.contract';
import { countOf } from '@/core/wording';
import { weekdaysText } from '@/features/availability/lib/rule-text';
import { namesText } from '@/features/catalogue/lib/capability-text';
import type { ClosureDraft } from './closure-draft';

export function resourcesText(ids: readonly string[] | null, resources: readonly Named[]): string {
  if (!ids) return 'All resources';
  return namesText(resources.filter(({ id }) => ids.includes(id))) || countOf(ids.length, 'resource');
}

/** "Tue · 18:00–22:00", or "All day". */
export function timesText({ weekdays, dayStart, dayEnd }: ClosureDraft): string {
  const hours = dayStart || dayEnd ? `${dayStart ?? '00:00'}–${dayEnd ?? '24:00'}` : 'All day';
  return weekdays ? `${weekdaysText(weekdays)} · ${hours}` : hours;
}

export const savedText = ({ cancelled }: Closure): string =>
  cancelled === 0 ? 'Closure saved' : `Closure saved. ${countOf(cancelled, 'booking')} cancelled`;

export const insideText = (count: number): string =>
  `${count === 0 ? 'No bookings' : countOf(count, 'booking')} ${count === 1 ? 'falls' : 'fall'} inside`;

import type { Capability } from '@resource-booking/domain/contract/catalogue.contract';
import { durationText } from '@/core/wording';

/** "1 h, starts at :15" */
export function timingText({ durationMin, startMinute }: Capability): string {
  const duration = durationText(durationMin);
  if (startMinute === null) return `${duration}, back to back`;
  return `${duration}, starts ${startMinute === 0 ? 'on the hour' : `at :${String(startMinute).padStart(2, '0')}`}`;
}

export const linkedCapabilities = (
  capabilities: readonly Capability[] | undefined,
  ids: readonly string[],
): Capability[] => capabilities?.filter(({ id }) => ids.includes(id)) ?? [];

export const namesText = (items: readonly { name: string }[]): string =>
  items.map(({ name }) => name).join(', ');

import type { Role } from '@resource-booking/domain/contract/accounts.contract';
import type { Slot } from '@resource-booking/domain/contract/schedule.contract';
import { daysBetween, spokenDate } from '@resource-booking/domain/calendar';
import { millisecondsInMinute, minutesInDay, minutesInHour } from 'date-fns/constants';

export const countOf = (count: number, one: string, many = `${one}s`): string =>
  `${count} ${count === 1 ? one : many}`;

/** "1 h 30 min" */
export function durationText(minutes: number): string {
  const hours = Math.floor(minutes / minutesInHour);
  const rest = minutes % minutesInHour;
  return [hours > 0 && `${hours} h`, rest > 0 && `${rest} min`].filter(Boolean).join(' ');
}

export function dateParts(date: string): { weekday: string; day: string; month: string } {
  const [weekday = '', day = '', month = ''] = spokenDate(date).split(' ');
  return { weekday, day, month };
}

/** "Mon 1 Feb" */
export const shortDate = (date: string): string => spokenDate(date).slice(0, -5);

const NEAR_DAYS: Record<number, string> = { [-1]: 'Yesterday', 0: 'Today', 1: 'Tomorrow' };

/** "Tomorrow, Mon 1 Feb", with the year only when it is not this one. */
export function dayText(date: string, today: string): string {
  const near = NEAR_DAYS[daysBetween(today, date)];
  if (near) return `${near}, ${shortDate(date)}`;
  return date.slice(0, 4) === today.slice(0, 4) ? shortDate(date) : spokenDate(date);
}

export const hoursText = ({ localStart, localEnd }: Slot): string => `${localStart}–${localEnd}`;

/** "Mon 1 Feb, 10:00–11:00" */
export const slotText = (slot: Slot): string => `${shortDate(slot.localDate)}, ${hoursText(slot)}`;

export function agoText(then: number, now: number): string {
  const minutes = Math.floor((now - then) / millisecondsInMinute);
  if (minutes < 1) return 'just now';
  if (minutes < minutesInHour) return `${minutes} min ago`;
  if (minutes < minutesInDay) return `${Math.floor(minutes / minutesInHour)} h ago`;
  return `${countOf(Math.floor(minutes / minutesInDay), 'day')} ago`;
}

export const zoneText = (zone: string): string => zone.replace(/_/g, ' ');

export const ROLE_NAMES: Record<Role, string> = { manager: 'Manager', consumer: 'Consumer' };

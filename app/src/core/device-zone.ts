import { BOOKING_WINDOW_DAYS } from '@resource-booking/domain/limits';
import { knownZone } from '@resource-booking/domain/contract/organisations.contract';
import { millisecondsInDay } from 'date-fns/constants';
import { serverNow } from '@/store/clock.store';

export const deviceZone = (): string => new Intl.DateTimeFormat('en').resolvedOptions().timeZone;

const clockIn = (timeZone: string): Intl.DateTimeFormat =>
  new Intl.DateTimeFormat('en', { timeZone, weekday: 'short', hour: 'numeric', minute: 'numeric' });

/**
 * Whether this device shows the zone's time on every day that can be booked. Names would not tell,
 * because one zone can have an old and a new one, and Hermes leaves each as it is.
 */
export function isDeviceZone(zone: string): boolean {
  if (zone === deviceZone()) return true;
  if (!knownZone(zone)) return false;
  const [here, there] = [clockIn(deviceZone()), clockIn(zone)];
  const days = Array.from(
    { length: BOOKING_WINDOW_DAYS + 2 },
    (_, day) => serverNow() + day * millisecondsInDay,
  );
  return days.every((moment) => here.format(moment) === there.format(moment));
}

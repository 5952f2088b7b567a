import type { Role } from '@resource-booking/domain/contract/accounts.contract';
import { DELETED_USER, type Booking } from '@resource-booking/domain/contract/bookings.contract';
import { minutesOf } from '@resource-booking/domain/calendar';
import type { Slot } from '@resource-booking/domain/contract/schedule.contract';
import { millisecondsInMinute } from 'date-fns/constants';
import { durationText, slotText } from '@/core/wording';

export const bookerName = ({ consumer }: Booking): string => consumer?.displayName ?? DELETED_USER;

/** "Court 1, Mon 1 Feb, 10:00–11:00" */
export const placeText = (booking: Booking): string => `${booking.resource.name}, ${slotText(booking)}`;

/** Who cancelled and why. */
export function cancellationText(booking: Booking, reader: Role): string | undefined {
  if (!booking.cancellation) return undefined;
  const { by, name, reason } = booking.cancellation;
  const manager = name ? `${name} (manager)` : 'a manager';
  const consumer = reader === 'consumer' ? 'you' : bookerName(booking);
  return `Cancelled by ${by === 'manager' ? manager : consumer}${reason ? `: ${reason}` : '.'}`;
}

export const minutesIn = ({ startsAt, endsAt }: Slot): number =>
  (Date.parse(endsAt) - Date.parse(startsAt)) / millisecondsInMinute;

/** Explains a slot whose wall-clock times do not add up to its length, such as 02:00–02:00. */
export function clockChangeText(slot: Slot): string | undefined {
  const gained = minutesIn(slot) - (minutesOf(slot.localEnd) - minutesOf(slot.localStart));
  if (gained === 0) return undefined;
  const change = `${gained > 0 ? 'back' : 'forward'} ${durationText(Math.abs(gained))}`;
  return `The clocks go ${change} during this time. It lasts ${durationText(minutesIn(slot))}.`;
}

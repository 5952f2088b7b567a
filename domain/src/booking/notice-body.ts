import type { Booking } from '../contract/bookings.contract';
import { spokenDate } from '../calendar';

const place = ({ resource, capability }: Booking): string => `${resource.name}, ${capability.name}`;
const time = ({ localDate, localStart, localEnd }: Booking): string =>
  `${spokenDate(localDate)} ${localStart}–${localEnd}`;
const placeAndTime = (booking: Booking): string => `${place(booking)}, ${time(booking)}`;

/**
 * Stands under a title that says what happened. It names no person, note or reason: it shows on lock
 * screens, and outlives a deleted account.
 */
export function noticeBody(booking: Booking, before?: Booking): string {
  if (!before) return placeAndTime(booking);
  return `From ${placeAndTime(before)} to ${place(booking) === place(before) ? time(booking) : placeAndTime(booking)}`;
}

import type { Booking } from './bookings.contract';
import { spokenDate } from './calendar';
import type { NoticeKind } from './notifications.contract';

const placeAndTime = ({ resource, capability, localDate, localStart, localEnd }: Booking): string =>
  `${resource.name}, ${capability.name}, ${spokenDate(localDate)} ${localStart}–${localEnd}`;

/** Names no person and no note: it shows on lock screens, and outlives a deleted account. */
export function noticeBody(kind: NoticeKind, booking: Booking, before: Booking = booking): string {
  if (kind === 'rescheduled') return `Moved from ${placeAndTime(before)} to ${placeAndTime(booking)}.`;
  return `${kind === 'created' ? 'Booked' : 'Cancelled'}: ${placeAndTime(booking)}.`;
}

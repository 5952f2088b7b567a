import type { Booking } from './bookings.contract';
import { spokenDate } from './calendar';
import type { NoticeKind } from './notifications.contract';

const place = ({ resource, capability }: Booking): string => `${resource.name}, ${capability.name}`;
const time = ({ localDate, localStart, localEnd }: Booking): string =>
  `${spokenDate(localDate)} ${localStart}–${localEnd}`;
const placeAndTime = (booking: Booking): string => `${place(booking)}, ${time(booking)}`;

/** Names no person and no note: it shows on lock screens, and outlives a deleted account. */
export function noticeBody(kind: NoticeKind, booking: Booking, before: Booking = booking): string {
  if (kind !== 'rescheduled')
    return `${kind === 'created' ? 'Booked' : 'Cancelled'}: ${placeAndTime(booking)}.`;
  const target = place(booking) === place(before) ? time(booking) : placeAndTime(booking);
  return `Moved from ${placeAndTime(before)} to ${target}.`;
}

import type { Role } from './accounts.contract';
import type { Booking } from './bookings.contract';
import { BOOKING_WINDOW_DAYS, LIMITS } from './limits';
import { Refusal } from './refusal';
import { freeSpans, lastBookableDate, type Offer, type Span } from './slots';
import { localDateAt } from './zoned-day';

type Held = Pick<Booking, 'status' | 'startsAt'>;

const hasStarted = (booking: Held, now: number): boolean => Date.parse(booking.startsAt) <= now;

/** Why this booking cannot be moved, or null if it can. */
export function moveBarrier(booking: Held, now: number): string | null {
  if (booking.status === 'cancelled') return 'This booking is cancelled, so it cannot be rescheduled.';
  return hasStarted(booking, now) ? 'This booking has started, so it cannot be rescheduled.' : null;
}

/** Why this role cannot cancel an active booking, or null if it can. */
export function cancelBarrier(booking: Held, role: Role, now: number): string | null {
  return role === 'consumer' && hasStarted(booking, now)
    ? 'This booking has started, so only a manager can cancel it.'
    : null;
}

/** The slot that current rules produce at `start`, booked or not. */
export function requireOfferedSpan(offer: Offer, start: number, now: number): Span {
  const date = localDateAt(offer.timeZone, start);
  const span = freeSpans(offer, date, now).find((slot) => slot.start === start);
  if (span) return span;

  let why = 'This time is not offered.';
  if (start <= now) why = 'This time has passed.';
  else if (date > lastBookableDate(offer.timeZone, now))
    why = `Bookings open ${BOOKING_WINDOW_DAYS} days ahead.`;
  throw new Refusal(422, 'slot_not_offered', `${why} Choose another slot.`);
}

export function requireRoomUnderCap(futureBookings: number): void {
  const cap = LIMITS.futureBookingsPerConsumer;
  if (futureBookings >= cap) {
    throw new Refusal(
      422,
      'booking_limit',
      `You already hold ${cap} future bookings. Cancel one to book another.`,
    );
  }
}

export function requireUnlocked(barrier: string | null): void {
  if (barrier) throw new Refusal(422, 'booking_locked', barrier);
}

export function requireCurrentVersion(booking: Pick<Booking, 'version'>, version: number | undefined): void {
  if (version !== undefined && version !== booking.version) {
    throw new Refusal(
      422,
      'booking_changed',
      'This booking was changed meanwhile. Check its new time, then try again.',
    );
  }
}

/** What an idempotency key stands for: repeating the key with another of these is refused. */
export const requestedSlotKey = (resourceId: string, capabilityId: string, start: number): string =>
  `${resourceId} ${capabilityId} ${start}`;

export function requireSameRequest(first: string, repeat: string): void {
  if (first !== repeat) {
    throw new Refusal(422, 'key_reused', 'This idempotency key was used for another slot. Send a new key.');
  }
}

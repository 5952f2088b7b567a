import type { Role } from '../contract/accounts.contract';
import type { Booking } from '../contract/bookings.contract';

type Held = Pick<Booking, 'status' | 'startsAt' | 'endsAt'>;

function howFarOn({ startsAt, endsAt }: Held, now: number): 'ended' | 'started' | null {
  if (Date.parse(endsAt) <= now) return 'ended';
  return Date.parse(startsAt) <= now ? 'started' : null;
}

/** Why this booking cannot be moved, or null if it can. */
export function moveBarrier(booking: Held, now: number): string | null {
  if (booking.status === 'cancelled') return 'This booking is cancelled, so it cannot be rescheduled.';
  const progress = howFarOn(booking, now);
  return progress && `This booking has ${progress}, so it cannot be rescheduled.`;
}

/** Why this role cannot cancel an active booking, or null if it can. */
export function cancelBarrier(booking: Held, role: Role, now: number): string | null {
  const progress = role === 'consumer' ? howFarOn(booking, now) : null;
  return progress && `This booking has ${progress}, so only a manager can cancel it.`;
}

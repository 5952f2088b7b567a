// Whether to book, move or cancel, and with what result. Whoever stores bookings reads, asks here, then writes.
import type { Role } from '../contract/accounts.contract';
import { cancelBarrier, moveBarrier } from './booking-rules';
import type { Booking } from '../contract/bookings.contract';
import { LIMITS } from '../limits';
import { placeOnFirstFree, requireOffered, type WantedSlot } from './placement';
import type { Schedule } from '../schedule/plan';
import { notFound, Refusal } from '../refusal';
import { ANY_RESOURCE } from '../contract/schedule.contract';

export interface SlotRequest extends WantedSlot {
  /** An id, or `any`. */
  resourceId: string;
}

export interface BookingRequest extends SlotRequest {
  note?: string | null;
  consumerId?: string;
}

export type MoveRequest = Partial<SlotRequest> & { startsAt: string; version?: number };

export interface Actor {
  userId: string;
  role: Role;
}

/** Whose bookings these are: a consumer's own, or those of the consumer whom a manager names. */
export function consumerFor({ userId, role }: Actor, named: string | undefined): string {
  if (role === 'consumer' && named && named !== userId) throw notFound('consumer');
  if (role === 'consumer') return userId;
  if (!named)
    throw new Refusal(403, 'wrong_role', 'Managers hold no bookings. Name the consumer to book for.');
  return named;
}

/** What an idempotency key stands for: repeating the key with another of these is refused. */
export const requestedSlot = (actor: Actor, asked: BookingRequest): string =>
  [asked.resourceId, asked.capabilityId, Date.parse(asked.startsAt)]
    .concat(actor.role === 'manager' ? [asked.consumerId ?? ''] : [])
    .join(' ');

export interface Booker {
  id: string;
  displayName: string;
  futureBookings: number;
}

function overTheCap({ id, displayName }: Booker, actor: Actor): Refusal {
  const who = id === actor.userId ? 'You already hold' : `${displayName} already holds`;
  const message = `${who} ${LIMITS.futureBookingsPerConsumer} future bookings. Cancel one to book another.`;
  return new Refusal(422, 'booking_limit', message);
}

export function decideBooking(
  schedule: Schedule,
  { id, actor, consumer }: { id: string; actor: Actor; consumer: Booker },
  asked: BookingRequest,
  now: number,
): Booking {
  const offered = requireOffered(schedule, asked, now);
  if (consumer.futureBookings >= LIMITS.futureBookingsPerConsumer) throw overTheCap(consumer, actor);
  return {
    ...placeOnFirstFree(offered),
    id,
    status: 'active',
    note: asked.note || null,
    version: 1,
    consumer: { id: consumer.id, displayName: consumer.displayName },
    cancellation: null,
  };
}

function requireUnlocked(barrier: string | null): void {
  if (barrier) throw new Refusal(422, 'booking_locked', barrier);
}

/** The slot to move to, or null if the booking is there already. */
export function moveTarget(booking: Booking, asked: MoveRequest, now: number): SlotRequest | null {
  const { resourceId = booking.resource.id, capabilityId = booking.capability.id, startsAt, endsAt } = asked;
  const isThere =
    [ANY_RESOURCE, booking.resource.id].includes(resourceId) &&
    capabilityId === booking.capability.id &&
    Date.parse(startsAt) === Date.parse(booking.startsAt) &&
    Date.parse(endsAt ?? booking.endsAt) === Date.parse(booking.endsAt);
  if (isThere && booking.status === 'active') return null;

  requireUnlocked(moveBarrier(booking, now));
  if (asked.version !== undefined && asked.version !== booking.version) {
    const message = 'This booking was changed meanwhile. Check its new time, then try again.';
    throw new Refusal(422, 'booking_changed', message);
  }
  return { resourceId, capabilityId, startsAt, endsAt };
}

/** `schedule` leaves the booking itself out, so that it never blocks itself. */
export const decideMove = (
  schedule: Schedule,
  booking: Booking,
  target: SlotRequest,
  now: number,
): Booking => ({
  ...booking,
  ...placeOnFirstFree(requireOffered(schedule, target, now)),
  version: booking.version + 1,
});

/** What a cancellation records, or null if the booking is cancelled already. Only a manager gives a reason. */
export function decideCancel(
  booking: Booking,
  role: Role,
  reason: string | null | undefined,
  now: number,
): { reason: string | null } | null {
  if (booking.status === 'cancelled') return null;
  requireUnlocked(cancelBarrier(booking, role, now));
  return { reason: (role === 'manager' && reason) || null };
}

import type { Slot } from '@resource-booking/domain/schedule.contract';
import type { Booking } from '@resource-booking/domain/bookings.contract';
import { SLOT_TAKEN_MESSAGE, type RefusalBody } from '@resource-booking/domain/refusal';
import { overlaps, type Span } from '@resource-booking/domain/slots';
import { slotText } from '@/core/wording';
import { useAccount } from '@/store/account.store';
import { toast } from '@/store/toast.store';
import { readMyUpcoming, type Claim } from '../api/bookings.api';

const isManager = (): boolean => useAccount.getState().me?.role === 'manager';

const spanOf = (slot: Slot): Span => ({ start: Date.parse(slot.startsAt), end: Date.parse(slot.endsAt) });

const ALREADY_YOURS = 'You already have a booking at this time. It is in My bookings.';
export const NOT_OFFERED = 'This time is no longer offered. Choose another.';
export const MAY_BE_SAVED = 'This may already be saved. Retry is safe, and never books twice.';

export const refusalText = ({ yours, message }: RefusalBody): string =>
  yours && !isManager() ? ALREADY_YOURS : message;

/** Why a slot left the free list. The user's own booking, say from another device, is never "just taken". */
export async function whyGone(resourceId: string, slot: Slot, movingId: string | undefined): Promise<string> {
  if (Date.parse(slot.startsAt) <= Date.now()) return 'This time has passed. Choose another.';
  if (isManager()) return SLOT_TAKEN_MESSAGE;
  const mine = await readMyUpcoming().catch(() => null);
  if (!mine) return 'This slot is no longer free. Choose another.';
  const isOwn = mine.some(
    (own) => own.id !== movingId && own.resource.id === resourceId && overlaps(spanOf(own), spanOf(slot)),
  );
  return isOwn ? ALREADY_YOURS : SLOT_TAKEN_MESSAGE;
}

/** A retry gets the booking as it is now, which someone may have changed since it was made. */
export function announceOutcome(booking: Booking, claim: Claim): void {
  const place = `${booking.resource.name}, ${slotText(booking)}`;
  const isAsClaimed = booking.startsAt === claim.slot.startsAt && booking.resource.id === claim.resourceId;
  if (booking.status === 'cancelled') toast('It was booked, but has since been cancelled.', 'problem');
  else if (!isAsClaimed) toast(`Booked, and since moved to ${place}`, 'problem');
  else toast(`${claim.moving ? 'Moved to' : 'Booked'} ${place}`);
}

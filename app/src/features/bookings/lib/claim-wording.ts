import type { Role } from '@resource-booking/domain/contract/accounts.contract';
import type { Booking } from '@resource-booking/domain/contract/bookings.contract';
import { LIMITS } from '@resource-booking/domain/limits';
import type { RefusalBody } from '@resource-booking/domain/refusal';
import type { Slot } from '@resource-booking/domain/contract/schedule.contract';
import { slotText } from '@/core/wording';
import type { ToastMessage } from '@/store/toast.store';
import type { WriteWording } from '@/store/writes.store';
import { placeText } from './booking-text';

export const NO_LONGER_FREE = 'This slot is no longer free. Choose another.';

export const notFreeText = (time: string): string => `${time} is not free. Choose another time.`;

const ALREADY_HELD: Record<Role, string> = {
  consumer: 'You already have a booking at this time. It is in My bookings.',
  manager: 'This member already has a booking at this time.',
};

/** The consumer's own booking, say from another device, is never "just taken". */
export const refusalText = ({ yours, message }: RefusalBody, role: Role): string =>
  yours ? ALREADY_HELD[role] : message;

export const capText = (role: Role): string =>
  `${role === 'consumer' ? 'You already hold' : 'This member already holds'} ${LIMITS.futureBookingsPerConsumer} future bookings, which is the limit. Cancel one to book another.`;

export function claimWording({ slot, moving }: { slot: Slot; moving?: string }): WriteWording {
  const when = slotText(slot);
  return moving
    ? { doing: `Moving the booking to ${when}`, done: `Moved to ${when}`, id: moving }
    : { doing: `Booking ${when}`, done: `Booked ${when}` };
}

/** A claim is told from the booking as it is now, which someone may have changed before the answer came. */
export function claimMessage(booking: Booking, isMove: boolean): ToastMessage {
  if (booking.status === 'cancelled') {
    const text = `${placeText(booking)} was booked, but has since been cancelled.`;
    return { kind: 'problem', text };
  }
  const held = { id: booking.id, version: booking.version };
  if (!isMove && booking.version > 1)
    return { kind: 'problem', text: `Booked, and since moved to ${placeText(booking)}`, booking: held };
  return { kind: 'done', text: `${isMove ? 'Moved to' : 'Booked'} ${placeText(booking)}`, booking: held };
}

import type { MemberProfile } from '@resource-booking/domain/contract/members.contract';
import { countOf } from '@/core/wording';

const cancellationText = (bookings: number): string =>
  bookings === 0 ? 'They have no future bookings.' : `This cancels ${countOf(bookings, 'future booking')}.`;

export function removalText({ role, email, futureBookings }: MemberProfile): string {
  const barred = `${email ?? 'This person'} loses access at once, and cannot join again until a manager allows it.`;
  return role === 'consumer' ? `${cancellationText(futureBookings)} ${barred}` : barred;
}

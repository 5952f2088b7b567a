import type { Booking } from '@resource-booking/domain/contract/bookings.contract';
import { daysBetween } from '@resource-booking/domain/calendar';
import { BOOKING_WINDOW_DAYS } from '@resource-booking/domain/limits';
import type { Named } from '@resource-booking/domain/contract/schedule.contract';
import type { EmptyStateProps } from '@/components/feedback/empty-state';
import { countOf } from '@/core/wording';

/** "62 bookings, 3 cancelled" */
export function tallyText(bookings: readonly Booking[]): string {
  const cancelled = bookings.filter(({ status }) => status === 'cancelled').length;
  const active = countOf(bookings.length - cancelled, 'booking');
  return cancelled > 0 ? `${active}, ${cancelled} cancelled` : active;
}

export function emptyDay(date: string, today: string, resource: Named | undefined): EmptyStateProps {
  const icon = 'calendar-outline';
  const title = resource ? `No bookings of ${resource.name} this day` : 'No bookings this day';
  if (resource) return { icon, title, hint: 'Choose "All resources" to see the rest of the day.' };
  if (date < today) return { icon, title, hint: 'This day is over, and nothing was booked.' };
  if (daysBetween(today, date) > BOOKING_WINDOW_DAYS)
    return { icon, title, hint: `A day can be booked ${BOOKING_WINDOW_DAYS} days ahead at the earliest.` };
  return { icon, title, hint: 'New ones show here as they are made.' };
}

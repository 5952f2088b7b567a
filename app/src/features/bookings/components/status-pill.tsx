import type { Booking } from '@resource-booking/domain/bookings.contract';
import type { ReactElement } from 'react';
import { Pill } from '@/components/content/pill';

export function StatusPill({ booking, now }: { booking: Booking; now: number }): ReactElement {
  if (booking.status === 'cancelled') return <Pill text="Cancelled" tone="red" />;
  if (Date.parse(booking.endsAt) <= now) return <Pill text="Ended" tone="muted" />;
  if (Date.parse(booking.startsAt) <= now) return <Pill text="In progress" />;
  return <Pill text="Confirmed" tone="green" />;
}

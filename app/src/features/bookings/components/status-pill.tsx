import type { Booking } from '@resource-booking/domain/contract/bookings.contract';
import type { ReactElement } from 'react';
import { Pill } from '@/components/content/pill';
import { useIsInDoubt } from '../api/bookings.api';

export function StatusPill({ booking, now }: { booking: Booking; now: number }): ReactElement {
  const isInDoubt = useIsInDoubt(booking.id);
  if (booking.status === 'cancelled') return <Pill text="Cancelled" tone="red" />;
  if (isInDoubt) return <Pill text="May have changed" tone="amber" />;
  if (Date.parse(booking.endsAt) <= now) return <Pill text="Ended" tone="muted" />;
  if (Date.parse(booking.startsAt) <= now) return <Pill text="In progress" />;
  return <Pill text="Confirmed" tone="green" />;
}

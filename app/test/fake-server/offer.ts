import type { Booking } from '@resource-booking/domain/bookings.contract';
import type { Offer, Span } from '@resource-booking/domain/slots';
import { byId, type Member } from './records';

export interface CurrentOffer extends Offer, Pick<Booking, 'resource' | 'capability'> {
  booked: (Span & { yours: boolean })[];
}

/** A booking that is `moving` never blocks itself. */
export function offerFor(
  { id: userId, club }: Member,
  asked: { resource: string; capability: string; moving?: string },
): CurrentOffer {
  const resource = byId(club.resources, asked.resource, 'resource');
  const capability = byId(club.capabilities, asked.capability, 'capability');
  return {
    resource,
    capability,
    timeZone: club.timeZone,
    durationMin: capability.durationMin,
    startMinute: capability.startMinute,
    rules: club.rules.filter(
      ({ resourceId, capabilityIds }) => resourceId === resource.id && capabilityIds.includes(capability.id),
    ),
    booked: club.bookings
      .filter(
        (held) => held.status === 'active' && held.resource.id === resource.id && held.id !== asked.moving,
      )
      .map(({ startsAt, endsAt, consumer }) => ({
        start: Date.parse(startsAt),
        end: Date.parse(endsAt),
        yours: consumer?.id === userId,
      })),
  };
}

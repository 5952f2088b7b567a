import { buildPlan, type Schedule } from '@resource-booking/domain/schedule/plan';
import { ANY_RESOURCE } from '@resource-booking/domain/contract/schedule.contract';
import { spanOf } from '@resource-booking/domain/schedule/slots';
import { byId, type Member } from './records';

/** A booking that is `moving` never blocks itself. */
export function scheduleFor(
  { id: userId, club }: Member,
  resourceId = ANY_RESOURCE,
  moving?: string,
): Schedule {
  const resources =
    resourceId === ANY_RESOURCE ? club.resources : [byId(club.resources, resourceId, 'resource')];
  const bookedOn = (id: string) =>
    club.bookings
      .filter((held) => held.status === 'active' && held.resource.id === id && held.id !== moving)
      .map((held) => ({ ...spanOf(held), yours: held.consumer?.id === userId }));
  return {
    ...buildPlan({ ...club, resources, closures: [] }),
    booked: new Map(resources.map(({ id }) => [id, bookedOn(id)])),
  };
}

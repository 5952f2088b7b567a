import { Refusal } from '@resource-booking/domain/refusal';
import type { Member } from '#server/core/caller';
import type { Services } from '#server/core/services';
import { deleteRulesOf, unlinkCapability } from '#server/features/availability/rules.queries';
import { announceChanges, cancelBookings } from '#server/features/bookings/booking-changes';
import { archiveCapability, selectCapability } from '#server/features/catalogue/capabilities.queries';
import { changeCatalogue } from '#server/features/catalogue/catalogue.service';
import { archiveResource, selectResource } from '#server/features/catalogue/resources.queries';
import { countFutureUses } from '#server/features/catalogue/usage.queries';

// Both kinds are archived, not deleted, so that past bookings keep their names.

export async function removeResource(services: Services, manager: Member, id: string): Promise<void> {
  const changes = await changeCatalogue(services, manager, async (query, news) => {
    await selectResource(query, manager.orgId, id);
    await archiveResource(query, id);
    await deleteRulesOf(query, id);
    news.resource(id);
    news.rules(id);
    return cancelBookings(query, manager, { futureOfResource: id }, services.now());
  });
  announceChanges(services, manager.orgId, changes);
}

function inUse(name: string, count: number): Refusal {
  const [bookings, them] =
    count === 1
      ? ['1 future booking uses', 'that booking']
      : [`${count} future bookings use`, 'those bookings'];
  return new Refusal(
    422,
    'capability_in_use',
    `${name} cannot be deleted: ${bookings} it. Cancel or reschedule ${them} first.`,
    { count },
  );
}

export const removeCapability = (services: Services, manager: Member, id: string): Promise<void> =>
  changeCatalogue(services, manager, async (query, news) => {
    const { name } = await selectCapability(query, manager.orgId, id);
    const count = await countFutureUses(query, { kind: 'capability', id }, services.now());
    if (count > 0) throw inUse(name, count);
    await archiveCapability(query, id);
    news.capabilities();
    if (await unlinkCapability(query, manager.orgId, id)) news.rules();
  });

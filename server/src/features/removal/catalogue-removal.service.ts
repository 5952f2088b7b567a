import { Refusal } from '@resource-booking/domain/refusal';
import type { Member } from '#server/core/caller';
import type { Services } from '#server/core/services';
import { announceChanges, cancelBookings } from '#server/features/bookings/booking-changes';
import { readCapability } from '#server/features/catalogue/capabilities.queries';
import { changeCatalogue } from '#server/features/catalogue/catalogue.service';
import { readResource } from '#server/features/catalogue/resources.queries';

// Both kinds are archived, not deleted, so that past bookings keep their names.

export async function removeResource(services: Services, manager: Member, id: string): Promise<void> {
  const changes = await changeCatalogue(services, manager, async (query) => {
    await readResource(query, manager.orgId, id);
    await query('UPDATE resources SET archived = true WHERE id = $1', [id]);
    await query('DELETE FROM availability_rules WHERE resource_id = $1', [id]);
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
  );
}

export const removeCapability = (services: Services, manager: Member, id: string): Promise<void> =>
  changeCatalogue(services, manager, async (query) => {
    const { name } = await readCapability(query, manager.orgId, id);
    const [future] = await query<{ count: number }>(
      `SELECT count(*)::int FROM bookings b WHERE capability_id = $1 AND future_and_active(b, $2)`,
      [id, new Date(services.now())],
    );
    if (future?.count) throw inUse(name, future.count);

    await query('UPDATE capabilities SET archived = true WHERE id = $1', [id]);
    await query('DELETE FROM availability_rules WHERE org_id = $1 AND capability_ids = ARRAY[$2::uuid]', [
      manager.orgId,
      id,
    ]);
    await query(
      `UPDATE availability_rules SET capability_ids = array_remove(capability_ids, $2)
        WHERE org_id = $1 AND $2 = ANY(capability_ids)`,
      [manager.orgId, id],
    );
  });

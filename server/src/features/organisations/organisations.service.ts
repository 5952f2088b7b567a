import type { Page, PageQuery } from '@resource-booking/domain/contract/endpoint';
import type {
  Organisation,
  PublicOrganisation,
} from '@resource-booking/domain/contract/organisations.contract';
import { Refusal } from '@resource-booking/domain/refusal';
import type { Caller, Member } from '#server/core/caller';
import { rooms } from '#server/core/live/rooms';
import { accountLocks, memberLocks, withLocks } from '#server/core/locks';
import type { Services } from '#server/core/services';
import { enrol } from './joining.queries';
import { requireUnattached } from './joining.service';
import { withFreshCode } from './organisation-code';
import {
  insertOrganisation,
  selectOrganisation,
  selectPublic,
  updateOrganisation,
  type OrganisationDetails,
} from './organisations.queries';

export const readOrganisation = ({ database }: Services, member: Member): Promise<Organisation> =>
  selectOrganisation(database.query, member);

export async function createOrganisation(
  { database, live, now }: Services,
  caller: Caller,
  details: OrganisationDetails,
): Promise<Organisation> {
  const { userId } = caller;
  const organisation = await withFreshCode((code) =>
    withLocks(database, accountLocks(caller), async (query) => {
      await requireUnattached(query, userId);
      const created = await insertOrganisation(query, { ...details, code }, userId, now());
      await enrol(query, userId, created.id, 'manager');
      return created;
    }),
  );
  await live.recheck(rooms.user(userId), { topic: 'me' });
  return organisation;
}

export async function editOrganisation(
  { database, live }: Services,
  manager: Member,
  changes: Partial<OrganisationDetails>,
): Promise<Organisation> {
  const { orgId } = manager;
  const { name, timeZone } = changes;
  const organisation = await withLocks(database, memberLocks(manager, 'exclusive'), async (query) => {
    const before = await selectOrganisation(query, manager);
    if (timeZone && timeZone !== before.timeZone && before.hasBookings) {
      const message =
        'The time zone cannot be changed after the first booking, as that would shift its time.';
      throw new Refusal(422, 'has_bookings', message);
    }
    return updateOrganisation(query, orgId, changes);
  });
  live.announce(rooms.managers(orgId), { topic: 'organisation' });
  if (name || timeZone)
    for (const room of [rooms.members(orgId), rooms.waiting(orgId)]) live.announce(room, { topic: 'me' });
  if (timeZone) live.announce(rooms.members(orgId), { topic: 'catalogue' });
  return organisation;
}

export const regenerateCode = (services: Services, manager: Member): Promise<Organisation> =>
  withFreshCode((code) => editOrganisation(services, manager, { code }));

export const searchPublic = (
  { database }: Services,
  search: PageQuery & { q: string },
): Promise<Page<PublicOrganisation>> => selectPublic(database.query, search);

import { Refusal } from '@resource-booking/domain/refusal';
import type { Caller } from '#server/core/caller';
import type { Query } from '#server/core/database';
import { rooms } from '#server/core/live/rooms';
import { accountLocks, withLocks } from '#server/core/locks';
import type { Services } from '#server/core/services';
import { readMe } from '#server/features/accounts/accounts.queries';
import { announcePerson } from '#server/features/accounts/profile.events';
import { announceChanges, type BookingChanges } from '#server/features/bookings/booking-changes';
import { detach } from '#server/features/members/departure.queries';
import { endMembership, isLastManager } from '#server/features/members/departure.service';
import { queueDeletionMail } from '#server/features/notifications/action-mail.service';
import {
  deleteOrganisation,
  deleteProfile,
  lockPeopleOf,
  selectKnownOrganisations,
} from './account-removal.queries';

/** The user joined an organisation meanwhile, so it was not among those locked. */
class JoinedMeanwhile extends Error {}

/** What became of the user's organisation. Without `changes`, it was deleted. */
interface Farewell {
  orgId: string;
  changes?: BookingChanges;
}

async function takeLeave(
  query: Query,
  caller: Caller,
  withOrganisation: boolean,
  now: number,
): Promise<Farewell | undefined> {
  const { role, organisation } = await readMe(query, caller.userId);
  if (!role || !organisation) return undefined;
  const { id: orgId, name, timeZone } = organisation;
  const member = { ...caller, role, orgId, timeZone };
  if (!(await isLastManager(query, member)))
    return { orgId, changes: await endMembership(query, member, member, now) };

  if (!withOrganisation) {
    const message = `You are the last manager of ${name}. Deleting your account also deletes the organisation, with its resources and all its bookings.`;
    throw new Refusal(422, 'last_manager', message);
  }
  const notice = `${name} was deleted by its last manager, and its bookings with it.`;
  await queueDeletionMail(query, orgId);
  await detach(query, await lockPeopleOf(query, orgId), notice);
  await deleteOrganisation(query, orgId);
  return { orgId };
}

async function announceRemoval(services: Services, orgIds: string[], farewell?: Farewell): Promise<void> {
  const { live } = services;
  if (farewell?.changes) announceChanges(services, farewell.orgId, farewell.changes);
  else if (farewell) {
    const { orgId } = farewell;
    await Promise.all(
      [rooms.members(orgId), rooms.waiting(orgId)].map((room) => live.recheck(room, { topic: 'me' })),
    );
  }
  // The name is gone from every list that showed it.
  for (const orgId of orgIds) {
    announcePerson(live, orgId);
    live.announce(rooms.managers(orgId), { topic: 'notifications' });
  }
}

export async function removeAccount(
  services: Services,
  caller: Caller,
  withOrganisation: boolean,
): Promise<void> {
  const { database, live, mailer } = services;
  const { userId } = caller;
  const orgIds = await selectKnownOrganisations(database.query, userId);
  const locks = { ...accountLocks(caller), organisations: orgIds };
  let farewell: Farewell | undefined;
  try {
    await withLocks(database, locks, async (query) => {
      const known = await selectKnownOrganisations(query, userId);
      if (known.some((id) => !orgIds.includes(id))) throw new JoinedMeanwhile();
      farewell = await takeLeave(query, caller, withOrganisation, services.now());
      await deleteProfile(query, userId);
    });
  } catch (error) {
    if (error instanceof JoinedMeanwhile) return removeAccount(services, caller, withOrganisation);
    throw error;
  }
  await live.recheck(rooms.user(userId));
  await announceRemoval(services, orgIds, farewell);
  await mailer.forget(userId);
}

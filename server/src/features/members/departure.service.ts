import type { Member } from '#server/core/caller';
import type { Query } from '#server/core/database';
import { rooms } from '#server/core/live/rooms';
import type { Services } from '#server/core/services';
import {
  announceChanges,
  cancelBookings,
  type BookingChanges,
} from '#server/features/bookings/booking-changes';
import { countManagers } from '#server/features/organisations/joining.queries';
import { announceMembership } from '#server/features/organisations/joining.service';
import { selectOrganisation } from '#server/features/organisations/organisations.queries';
import { detach } from './departure.queries';
import { selectMember } from './members.queries';

export const isLastManager = async (query: Query, { role, orgId }: Member): Promise<boolean> =>
  role === 'manager' && (await countManagers(query, orgId)) === 1;

function lossText(bookings: number): string {
  if (bookings === 0) return '';
  return bookings === 1
    ? ' Your future booking there was cancelled.'
    : ` Your ${bookings} future bookings there were cancelled.`;
}

/** Ends the actor's own membership or another's. Call it under the organisation's exclusive lock. */
export async function endMembership(
  query: Query,
  actor: Member,
  userId: string,
  now: number,
): Promise<BookingChanges> {
  const [{ name }, { futureBookings }] = await Promise.all([
    selectOrganisation(query, actor),
    selectMember(query, actor.orgId, userId, now),
  ]);
  const [notice, reason] =
    actor.userId === userId
      ? [`You left ${name}.`, 'Left the organisation']
      : [`A manager removed you from ${name}.`, 'Removed from the organisation'];
  // First, so that the cancellations put nothing into the inbox that has just been emptied.
  await detach(query, [userId], notice + lossText(futureBookings));
  return cancelBookings(query, actor, { futureOfConsumer: userId, reason }, now);
}

/** Call it after the commit. */
export async function announceDeparture(
  services: Services,
  orgId: string,
  userId: string,
  changes: BookingChanges,
): Promise<void> {
  await announceMembership(services, userId, orgId);
  announceChanges(services, orgId, changes);
  services.live.announce(rooms.managers(orgId), { topic: 'bookings' });
}

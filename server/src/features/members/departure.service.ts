import type { Member } from '#server/core/caller';
import type { Query } from '#server/core/database';
import type { Services } from '#server/core/services';
import {
  announceChanges,
  cancelBookings,
  NO_CHANGES,
  type BookingChanges,
} from '#server/features/bookings/booking-changes';
import { countManagers } from '#server/features/organisations/joining.queries';
import { announceMembership } from '#server/features/organisations/joining.service';
import { selectOrganisation } from '#server/features/organisations/organisations.queries';
import { detach } from './departure.queries';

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
  { userId, role }: Pick<Member, 'userId' | 'role'>,
  now: number,
): Promise<BookingChanges> {
  const { name } = await selectOrganisation(query, actor);
  const { notice, ...why } =
    actor.userId === userId
      ? { notice: `You left ${name}.`, reason: 'Left the organisation' }
      : {
          notice: `A manager removed you from ${name}.`,
          reason: 'Removed from the organisation',
          removedId: userId,
        };
  const { touched, notices } =
    role === 'consumer'
      ? await cancelBookings(query, actor, { futureOfConsumer: userId, ...why }, now)
      : NO_CHANGES;
  await detach(query, [userId], notice + lossText(touched.length));
  // Their own notifications went with their inbox, and would open nothing.
  return { touched, notices: notices.filter((written) => written.userId !== userId) };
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
}

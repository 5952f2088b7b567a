import { rooms } from '#server/core/live/rooms';
import type { Services } from '#server/core/services';
import { organisationOf } from './accounts.queries';

/** Tells the user's devices, and the managers who see this name in a list, that the profile changed. */
export async function announceProfile({ database, live }: Services, userId: string): Promise<void> {
  live.announce(rooms.user(userId), { topic: 'me' });
  const orgId = await organisationOf(database.query, userId);
  if (!orgId) return;
  live.announce(rooms.managers(orgId), { topic: 'organisation' });
  live.announce(rooms.managers(orgId), { topic: 'bookings' });
}

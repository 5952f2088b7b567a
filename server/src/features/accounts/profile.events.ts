import type { Caller } from '#server/core/caller';
import { rooms } from '#server/core/live/rooms';
import type { Services } from '#server/core/services';

/** Tells the managers that someone in their lists has come, gone or changed. */
export function announcePerson(live: Services['live'], orgId: string): void {
  for (const topic of ['organisation', 'members', 'bookings'] as const)
    live.announce(rooms.managers(orgId), { topic });
}

/** Tells the user's devices, and the managers who see this person in a list, that the profile changed. */
export function announceProfile(
  { live }: Services,
  { userId, orgId }: Pick<Caller, 'userId' | 'orgId'>,
): void {
  live.announce(rooms.user(userId), { topic: 'me' });
  if (orgId) announcePerson(live, orgId);
}

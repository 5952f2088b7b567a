import { Refusal } from '@resource-booking/domain/refusal';
import type { Member } from '#server/core/caller';
import type { Query } from '#server/core/database';
import { rooms } from '#server/core/live/rooms';
import { memberLocks, withLocks } from '#server/core/locks';
import type { Services } from '#server/core/services';

/** A change to what can be booked: it runs while no booking does, and every member hears of it. */
export async function changeCatalogue<Result>(
  { database, live }: Services,
  manager: Member,
  change: (query: Query) => Promise<Result>,
): Promise<Result> {
  const result = await withLocks(database, memberLocks(manager, 'exclusive'), change);
  live.announce(rooms.members(manager.orgId), { topic: 'catalogue' });
  return result;
}

/** Reads the result of a `count(*)::int`, and refuses if one more would pass the limit. */
export const requireRoom =
  (limit: number, owner: string, things: string) =>
  ([row]: { count: number }[]): void => {
    if (row && row.count >= limit) {
      throw new Refusal(
        422,
        'limit_reached',
        `${owner} can have at most ${limit} ${things}. Delete one first.`,
      );
    }
  };

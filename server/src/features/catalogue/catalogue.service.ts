import { LIMITS } from '@resource-booking/domain/limits';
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

const LIMITED = {
  resourcesPerOrganisation: ['An organisation', 'resources'],
  capabilitiesPerOrganisation: ['An organisation', 'capabilities'],
  rulesPerResource: ['A resource', 'rules'],
} as const;

/** Refuses an addition after which there would be `total`, if that is past the limit. */
export function requireWithin(limit: keyof typeof LIMITED, total: number): void {
  if (total <= LIMITS[limit]) return;
  const [owner, things] = LIMITED[limit];
  throw new Refusal(
    422,
    'limit_reached',
    `${owner} can have at most ${LIMITS[limit]} ${things}. Delete one first.`,
  );
}

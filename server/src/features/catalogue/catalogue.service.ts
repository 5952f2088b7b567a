import { LIMITS } from '@resource-booking/domain/limits';
import type { Stale } from '@resource-booking/domain/live.contract';
import { Refusal } from '@resource-booking/domain/refusal';
import type { Member } from '#server/core/caller';
import type { Query } from '#server/core/database';
import { rooms } from '#server/core/live/rooms';
import { memberLocks, withLocks } from '#server/core/locks';
import type { Services } from '#server/core/services';
import { selectUpcomingHolders, type Used } from './usage.queries';

/** What a change says of itself. It is sent once the change has committed. */
export interface CatalogueNews {
  resource(resourceId: string): void;
  /** Without an id, the rules of several resources. */
  rules(resourceId?: string): void;
  capabilities(): void;
  /** Bookings carry the name, so the managers and those who hold an upcoming one fetch theirs again. */
  renamed(used: Used): Promise<void>;
}

/** A change to what can be booked. It runs while no booking does. */
export async function changeCatalogue<Result>(
  { database, live, now }: Services,
  manager: Member,
  change: (query: Query, news: CatalogueNews) => Promise<Result>,
): Promise<Result> {
  const members = rooms.members(manager.orgId);
  const events: [room: string, what: Stale][] = [];
  const result = await withLocks(database, memberLocks(manager, 'exclusive'), (query) =>
    change(query, {
      resource: (resourceId) => events.push([members, { topic: 'catalogue', about: 'resource', resourceId }]),
      rules: (resourceId) => events.push([members, { topic: 'catalogue', about: 'rules', resourceId }]),
      capabilities: () => events.push([members, { topic: 'catalogue', about: 'capability' }]),
      async renamed(used) {
        const holders = await selectUpcomingHolders(query, used, now());
        for (const room of [rooms.managers(manager.orgId), ...holders.map(rooms.user)])
          events.push([room, { topic: 'bookings' }]);
      },
    }),
  );
  for (const [room, what] of events) live.announce(room, what);
  return result;
}

const LIMITED = {
  resourcesPerOrganisation: ['An organisation', 'resources'],
  capabilitiesPerOrganisation: ['An organisation', 'capabilities'],
  rulesPerOrganisation: ['An organisation', 'rules'],
  closuresPerOrganisation: ['An organisation', 'closures that have not ended'],
  rulesPerResource: ['A resource', 'rules'],
} as const;

/** Refuses an addition after which there would be `total`, if that is past the limit. */
export function requireWithin(limit: keyof typeof LIMITED, total: number): void {
  const excess = total - LIMITS[limit];
  if (excess <= 0) return;
  const [owner, things] = LIMITED[limit];
  const cure = `Delete ${excess === 1 ? 'one' : excess} first.`;
  throw new Refusal(422, 'limit_reached', `${owner} can have at most ${LIMITS[limit]} ${things}. ${cure}`);
}

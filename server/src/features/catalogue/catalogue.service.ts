import { LIMITS } from '@resource-booking/domain/limits';
import type { Stale } from '@resource-booking/domain/contract/live.contract';
import { Refusal } from '@resource-booking/domain/refusal';
import { localDateAt } from '@resource-booking/domain/zoned-day';
import type { Member } from '#server/core/caller';
import type { Query } from '#server/core/database';
import { rooms } from '#server/core/live/rooms';
import { memberLocks, withLocks } from '#server/core/locks';
import type { Services } from '#server/core/services';
import { selectRecentUses, type Used } from './usage.queries';

/** What a change says of itself. It is sent once the change has committed. */
export interface CatalogueNews {
  resource(resourceId: string): void;
  /** Without an id, the rules of several resources. */
  rules(resourceId?: string): void;
  capabilities(): void;
  /** Bookings carry the name, so their holders fetch them again, and the managers the days that have one. */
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
        const { consumerIds, starts } = await selectRecentUses(query, used, now());
        for (const id of consumerIds) events.push([rooms.user(id), { topic: 'bookings' }]);
        for (const date of new Set(starts.map((start) => localDateAt(manager.timeZone, start.getTime()))))
          events.push([rooms.managers(manager.orgId), { topic: 'bookings', date }]);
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

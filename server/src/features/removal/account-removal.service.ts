import { Refusal } from '@resource-booking/domain/refusal';
import { millisecondsInMinute } from 'date-fns/constants';
import type { Caller } from '#server/core/caller';
import type { Query } from '#server/core/database';
import { rooms } from '#server/core/live/rooms';
import { withLocks } from '#server/core/locks';
import type { Services } from '#server/core/services';
import { organisationOf, readMe } from '#server/features/accounts/accounts.queries';
import {
  announceChanges,
  cancelBookings,
  NO_CHANGES,
  type BookingChanges,
} from '#server/features/bookings/booking-changes';

/** Years of history may go in one statement. */
const LONG_STATEMENT_MS = 10 * millisecondsInMinute;

interface Removal {
  changes: BookingChanges;
  organisationRemoved: boolean;
}

/** Members keep their accounts, and find the reason at Role choice. */
async function removeOrganisation(query: Query, { id, name }: { id: string; name: string }): Promise<void> {
  // Users' rows come before their bookings and notifications in the lock order.
  await query('SELECT FROM profiles WHERE org_id = $1 OR waiting_org_id = $1 ORDER BY id FOR UPDATE', [id]);
  await query(
    `UPDATE write_keys SET request = NULL, record_id = NULL WHERE user_id IN (SELECT id FROM profiles WHERE org_id = $1)`,
    [id],
    LONG_STATEMENT_MS,
  );
  await query('DELETE FROM bookings WHERE org_id = $1', [id], LONG_STATEMENT_MS);
  await query(
    `UPDATE profiles SET org_id = NULL, role = NULL, waiting_org_id = NULL, notice = $2
      WHERE org_id = $1 OR waiting_org_id = $1`,
    [id, `${name} was deleted by its last manager, and its bookings with it.`],
    LONG_STATEMENT_MS,
  );
  await query('DELETE FROM organisations WHERE id = $1', [id], LONG_STATEMENT_MS);
}

async function isLastManager(query: Query, userId: string, orgId: string): Promise<boolean> {
  const others = await query(
    `SELECT FROM profiles WHERE org_id = $1 AND role = 'manager' AND id <> $2 LIMIT 1`,
    [orgId, userId],
  );
  return others.length === 0;
}

async function erase(query: Query, caller: Caller, withOrganisation: boolean, now: number): Promise<Removal> {
  const { userId } = caller;
  const { role, organisation } = await readMe(query, userId);
  const removal = { changes: NO_CHANGES, organisationRemoved: false };

  if (organisation && role === 'consumer') {
    const consumer = { ...caller, role, orgId: organisation.id, timeZone: organisation.timeZone };
    removal.changes = await cancelBookings(query, consumer, { futureOfConsumer: userId }, now);
    await query('UPDATE bookings SET note = NULL, cancel_reason = NULL WHERE consumer_id = $1', [userId]);
  } else if (organisation && (await isLastManager(query, userId, organisation.id))) {
    if (!withOrganisation) {
      const message = `You are the last manager of ${organisation.name}. Deleting your account also deletes the organisation, with its resources and all its bookings.`;
      throw new Refusal(422, 'last_manager', message);
    }
    await removeOrganisation(query, organisation);
    removal.organisationRemoved = true;
  }
  await query('DELETE FROM profiles WHERE id = $1', [userId], LONG_STATEMENT_MS);
  return removal;
}

export async function removeAccount(
  services: Services,
  caller: Caller,
  withOrganisation: boolean,
): Promise<void> {
  const { database, live, mailer } = services;
  const { userId } = caller;
  const orgId = await organisationOf(database.query, userId);
  const organisation = orgId ? ({ id: orgId, mode: 'exclusive' } as const) : undefined;
  const removal = await withLocks(database, { organisation, userId }, async (query) =>
    (await organisationOf(query, userId)) === orgId
      ? erase(query, caller, withOrganisation, services.now())
      : null,
  );
  // The user joined or lost an organisation meanwhile, so the wrong one was locked.
  if (!removal) return removeAccount(services, caller, withOrganisation);

  await live.recheck(rooms.user(userId));
  if (orgId && removal.organisationRemoved) {
    await Promise.all(
      [rooms.members(orgId), rooms.waiting(orgId)].map((room) => live.recheck(room, { topic: 'me' })),
    );
  } else if (orgId) {
    announceChanges(services, orgId, removal.changes);
    // The name is gone from every list that showed it.
    for (const topic of ['organisation', 'bookings', 'notifications'] as const)
      live.announce(rooms.managers(orgId), { topic });
  }
  await mailer.forget(userId);
}

import type { Me, Role } from '@resource-booking/domain/accounts.contract';
import type { Page, PageQuery } from '@resource-booking/domain/endpoint';
import type { Manager } from '@resource-booking/domain/organisations.contract';
import { notFound, Refusal } from '@resource-booking/domain/refusal';
import { limitGuesses } from '#server/core/attempts';
import type { Caller, Member } from '#server/core/caller';
import type { Query } from '#server/core/database';
import { rooms } from '#server/core/live/rooms';
import { memberLocks, withLocks } from '#server/core/locks';
import { readNameCursor, toPage } from '#server/core/paging';
import type { Services } from '#server/core/services';
import { readMe } from '#server/features/accounts/accounts.queries';

interface JoinRequest {
  code?: string;
  orgId?: string;
  role: Role;
}

export async function requireUnattached(query: Query, userId: string): Promise<void> {
  const { organisation, waitingFor } = await readMe(query, userId);
  if (organisation) throw new Refusal(422, 'already_joined', `You already belong to ${organisation.name}.`);
  if (waitingFor) {
    throw new Refusal(422, 'already_joined', `You are waiting to join ${waitingFor.name}. Withdraw first.`);
  }
}

export const enrol = (query: Query, userId: string, orgId: string, role: Role): Promise<unknown> =>
  query('UPDATE profiles SET org_id = $2, role = $3, waiting_org_id = NULL, notice = NULL WHERE id = $1', [
    userId,
    orgId,
    role,
  ]);

async function findJoinable(query: Query, { code, orgId }: JoinRequest): Promise<string | undefined> {
  const [found] = await query<{ id: string }>(
    'SELECT id FROM organisations WHERE code = $1 OR (id = $2 AND is_public)',
    [code, orgId],
  );
  return found?.id;
}

function unjoinable({ code }: JoinRequest): Refusal {
  if (code === undefined) return notFound('public organisation');
  const message = 'No organisation found for this code';
  return new Refusal(404, 'unknown_code', message, { fields: { code: message } });
}

async function announceMembership({ live }: Services, userId: string, orgId: string): Promise<void> {
  live.announce(rooms.managers(orgId), { topic: 'organisation' });
  await live.recheck(rooms.user(userId), { topic: 'me' });
}

export async function join(
  services: Services,
  { userId }: Caller,
  request: JoinRequest,
  address: string,
): Promise<Me> {
  const { database, attempts } = services;
  // Checked first too, so that a member cannot use this route to test codes.
  await requireUnattached(database.query, userId);
  const guesser = { what: 'wrong codes', account: userId, address };
  const orgId = await limitGuesses(attempts, guesser, () => findJoinable(database.query, request));
  if (!orgId) throw unjoinable(request);

  const me = await withLocks(
    database,
    { organisation: { id: orgId, mode: 'exclusive' }, userId },
    async (query) => {
      await requireUnattached(query, userId);
      if ((await findJoinable(query, request)) !== orgId) throw unjoinable(request);
      // Every consumer holds the same code, so a manager waits for an existing one to confirm.
      if (request.role === 'consumer') await enrol(query, userId, orgId, 'consumer');
      else
        await query('UPDATE profiles SET waiting_org_id = $2, notice = NULL WHERE id = $1', [userId, orgId]);
      return readMe(query, userId);
    },
  );
  await announceMembership(services, userId, orgId);
  return me;
}

export async function withdraw(services: Services, { userId }: Caller): Promise<void> {
  const [left] = await withLocks(services.database, { userId }, (query) =>
    query<{ orgId: string }>(
      `UPDATE profiles p SET waiting_org_id = NULL FROM profiles was
        WHERE p.id = $1 AND was.id = p.id AND was.waiting_org_id IS NOT NULL
        RETURNING was.waiting_org_id AS "orgId"`,
      [userId],
    ),
  );
  if (left) await announceMembership(services, userId, left.orgId);
}

export async function answerWaiting(
  services: Services,
  manager: Member,
  userId: string,
  answer: 'confirm' | 'decline',
): Promise<void> {
  await withLocks(services.database, memberLocks(manager, 'exclusive'), async (query) => {
    const waiting = await query(
      `UPDATE profiles p SET waiting_org_id = NULL, notice = o.name || ' declined your request to join as a manager.'
         FROM organisations o WHERE p.id = $1 AND p.waiting_org_id = $2 AND o.id = $2 RETURNING p.id`,
      [userId, manager.orgId],
    );
    if (waiting.length === 0) throw notFound('request to join');
    if (answer === 'confirm') await enrol(query, userId, manager.orgId, 'manager');
  });
  await announceMembership(services, userId, manager.orgId);
}

export async function listManagers(
  query: Query,
  orgId: string,
  { cursor, limit }: PageQuery,
): Promise<Page<Manager>> {
  const rows = await query<Manager>(
    `SELECT id, display_name AS "displayName", email, email_verified AS "emailVerified", role IS NULL AS waiting
       FROM profiles
      WHERE ((org_id = $1 AND role = 'manager') OR waiting_org_id = $1) AND (display_name, id) > ($2, $3)
      ORDER BY display_name, id LIMIT $4`,
    [orgId, ...readNameCursor(cursor), limit + 1],
  );
  return toPage(rows, limit, ({ displayName, id }) => [displayName, id]);
}

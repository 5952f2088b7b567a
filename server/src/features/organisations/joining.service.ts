import type { Me, Role } from '@resource-booking/domain/contract/accounts.contract';
import type { Page, PageQuery } from '@resource-booking/domain/contract/endpoint';
import { LIMITS } from '@resource-booking/domain/limits';
import type { Manager } from '@resource-booking/domain/contract/organisations.contract';
import { notFound, Refusal } from '@resource-booking/domain/refusal';
import { limitGuesses } from '#server/core/attempts';
import type { Caller, Member } from '#server/core/caller';
import type { Query } from '#server/core/database';
import { rooms } from '#server/core/live/rooms';
import { accountLocks, memberLocks, withLocks } from '#server/core/locks';
import type { Services } from '#server/core/services';
import { organisationOf, readMe } from '#server/features/accounts/accounts.queries';
import { announcePerson } from '#server/features/accounts/profile.events';
import {
  countManagers,
  countWaiting,
  enrol,
  findJoinable,
  selectManagers,
  startWaiting,
  stopWaiting,
  type Joinable,
} from './joining.queries';
import { selectOrganisation } from './organisations.queries';

const MOST_MANAGERS = LIMITS.managersPerOrganisation;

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

/** Tells the managers, and moves the user's open screens and live connections to where they now belong. */
export async function announceMembership({ live }: Services, userId: string, orgId: string): Promise<void> {
  await live.recheck(rooms.user(userId), { topic: 'me' });
  announcePerson(live, orgId);
}

function unjoinable({ code }: JoinRequest): Refusal {
  if (code === undefined) return notFound('public organisation');
  const message = 'No organisation found for this code';
  return new Refusal(404, 'unknown_code', message, { fields: { code: message } });
}

async function admit(
  query: Query,
  userId: string,
  { id, name, isBarred }: Joinable,
  role: Role,
): Promise<unknown> {
  if (isBarred) {
    throw new Refusal(
      422,
      'removed',
      `You were removed from ${name}. Ask one of its managers to allow you again.`,
    );
  }
  if (role === 'consumer') return enrol(query, userId, id, role);
  if ((await countWaiting(query, id)) >= MOST_MANAGERS) {
    const message = `${MOST_MANAGERS} people are waiting to manage ${name}. Ask one of its managers to answer them first.`;
    throw new Refusal(422, 'limit_reached', message);
  }
  // Every consumer holds the same code, so a manager waits for an existing one to confirm.
  return startWaiting(query, userId, id);
}

export async function join(
  services: Services,
  caller: Caller,
  request: JoinRequest,
  address: string,
): Promise<Me> {
  const { database, attempts } = services;
  const { userId } = caller;
  // Checked first too, so that a member cannot use this route to test codes.
  await requireUnattached(database.query, userId);
  const guesser = { what: 'wrong codes', account: userId, address };
  const guessed = await limitGuesses(attempts, guesser, () => findJoinable(database.query, userId, request));
  if (!guessed) throw unjoinable(request);

  const organisation = { id: guessed.id, mode: 'exclusive' } as const;
  const me = await withLocks(database, { ...accountLocks(caller), organisation }, async (query) => {
    await requireUnattached(query, userId);
    const joinable = await findJoinable(query, userId, request);
    if (joinable?.id !== guessed.id) throw unjoinable(request);
    await admit(query, userId, joinable, request.role);
    return readMe(query, userId);
  });
  await announceMembership(services, userId, guessed.id);
  return me;
}

export async function withdraw(services: Services, caller: Caller): Promise<void> {
  const { userId } = caller;
  const waitedFor = await withLocks(services.database, accountLocks(caller), async (query) => {
    const orgId = await organisationOf(query, userId);
    if (orgId && !(await stopWaiting(query, userId, orgId, null))) await requireUnattached(query, userId);
    return orgId;
  });
  if (waitedFor) await announceMembership(services, userId, waitedFor);
}

export async function answerWaiting(
  services: Services,
  manager: Member,
  userId: string,
  answer: 'confirm' | 'decline',
): Promise<void> {
  const { orgId } = manager;
  await withLocks(services.database, memberLocks(manager, 'exclusive'), async (query) => {
    const { name } = await selectOrganisation(query, manager);
    const declined = `${name} declined your request to join as a manager.`;
    if (!(await stopWaiting(query, userId, orgId, declined))) throw notFound('request to join');
    if (answer === 'decline') return;
    if ((await countManagers(query, orgId)) >= MOST_MANAGERS) {
      const message = `An organisation can have at most ${MOST_MANAGERS} managers. Remove one first.`;
      throw new Refusal(422, 'limit_reached', message);
    }
    await enrol(query, userId, orgId, 'manager');
  });
  await announceMembership(services, userId, orgId);
}

export const listManagers = (
  { database }: Services,
  { orgId }: Member,
  page: PageQuery,
): Promise<Page<Manager>> => selectManagers(database.query, orgId, page);

import type { Page } from '@resource-booking/domain/contract/endpoint';
import type { MemberListQuery, MemberProfile } from '@resource-booking/domain/contract/members.contract';
import { Refusal } from '@resource-booking/domain/refusal';
import type { Member } from '#server/core/caller';
import { rooms } from '#server/core/live/rooms';
import { memberLocks, withLocks } from '#server/core/locks';
import type { Services } from '#server/core/services';
import { announceDeparture, endMembership, isLastManager } from './departure.service';
import { selectMember, selectMembers, setRemoved } from './members.queries';

export const listMembers = (
  { database, now }: Services,
  { orgId }: Member,
  search: MemberListQuery,
): Promise<Page<MemberProfile>> => selectMembers(database.query, orgId, search, now());

export const readMember = (
  { database, now }: Services,
  { orgId }: Member,
  id: string,
): Promise<MemberProfile> => selectMember(database.query, orgId, id, now());

export async function leave(services: Services, member: Member): Promise<void> {
  const { orgId, userId } = member;
  const changes = await withLocks(services.database, memberLocks(member, 'exclusive'), async (query) => {
    if (await isLastManager(query, member)) {
      const message =
        'You are the last manager. Confirm another one first, or delete your account, which deletes the organisation.';
      throw new Refusal(422, 'last_manager', message);
    }
    return endMembership(query, member, member, services.now());
  });
  await announceDeparture(services, orgId, userId, changes);
}

function requireRemovable({ id, displayName, status, isCreator }: MemberProfile, manager: Member): void {
  if (status !== 'member') throw new Refusal(404, 'not_found', `${displayName} is no longer a member.`);
  if (isCreator)
    throw new Refusal(422, 'creator', `${displayName} created the organisation, and cannot be removed.`);
  if (id === manager.userId)
    throw new Refusal(422, 'own_account', 'You cannot remove yourself. Leave the organisation in Settings.');
}

export async function removeMember(services: Services, manager: Member, id: string): Promise<void> {
  const { orgId } = manager;
  const changes = await withLocks(services.database, memberLocks(manager, 'exclusive'), async (query) => {
    const member = await selectMember(query, orgId, id, services.now());
    requireRemovable(member, manager);
    await setRemoved(query, orgId, id, true);
    return endMembership(query, manager, { userId: id, role: member.role }, services.now());
  });
  await announceDeparture(services, orgId, id, changes);
}

export async function allowMember({ database, live }: Services, manager: Member, id: string): Promise<void> {
  const { orgId } = manager;
  await withLocks(database, memberLocks(manager, 'exclusive'), async (query) => {
    if (!(await setRemoved(query, orgId, id, false)))
      throw new Refusal(404, 'not_found', 'This person is not among those who were removed.');
  });
  for (const topic of ['members', 'bookings'] as const) live.announce(rooms.managers(orgId), { topic });
}

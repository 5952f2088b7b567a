import type { Me, ProfileEdit } from '@resource-booking/domain/contract/accounts.contract';
import type { Caller } from '#server/core/caller';
import { accountLocks, withLocks } from '#server/core/locks';
import type { Services } from '#server/core/services';
import { organisationOf, readMe, updateProfile } from './accounts.queries';
import { announceProfile } from './profile.events';

export const readProfile = ({ database }: Services, { userId }: Caller): Promise<Me> =>
  readMe(database.query, userId);

export async function editProfile(services: Services, caller: Caller, edit: ProfileEdit): Promise<Me> {
  const { userId } = caller;
  const [, me, orgId] = await withLocks(services.database, accountLocks(caller), (query) =>
    Promise.all([updateProfile(query, userId, edit), readMe(query, userId), organisationOf(query, userId)]),
  );
  // Managers see the name, and none of the settings.
  announceProfile(services, { userId, orgId: edit.displayName ? orgId : null });
  return me;
}

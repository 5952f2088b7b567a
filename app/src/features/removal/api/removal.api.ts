import { removalEndpoints as api } from '@resource-booking/domain/contract/removal.contract';
import type { Call } from '@/core/http-client';
import { forgetAccount } from '@/store/account.store';

export async function deleteAccount(withOrganisation: boolean, call: Call): Promise<void> {
  await call(api.deleteAccount, { query: { deleteOrganisation: withOrganisation ? 'true' : undefined } });
  forgetAccount('left');
}

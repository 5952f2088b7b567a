import {
  accountEndpoints as api,
  type ProfileEdit,
} from '@resource-booking/domain/contract/accounts.contract';
import { useQuery } from '@tanstack/react-query';
import { callApi, type Call } from '@/core/http-client';
import { sendWhenOnline } from '@/core/outbox';
import { patchMe, refreshMe } from '@/core/refresh-me';
import { forgetAccount } from '@/store/account.store';

/** The device forgets the user at once, and the server is told as soon as it answers. */
export function signOut(): void {
  void sendWhenOnline(api.signOut, {});
  forgetAccount('left');
}

export const resendVerification = (call: Call): Promise<void> =>
  call(api.resendVerification, {}).then(refreshMe);

export async function editMe(body: ProfileEdit, call: Call): Promise<void> {
  await call(api.editMe, { body });
  patchMe(body);
}

export const renameMe = (displayName: string, call: Call = callApi): Promise<void> =>
  editMe({ displayName }, call);

export function markEmailHintSeen(): void {
  const body = { emailHintSeen: true };
  patchMe(body);
  void sendWhenOnline(api.editMe, { body }).then(refreshMe);
}

/** Whether this server sends email. Undefined until it has said. */
export const useSendsMail = (): boolean | undefined =>
  useQuery({ queryKey: ['mail'], queryFn: () => callApi(api.readMailService, {}) }).data?.sends;

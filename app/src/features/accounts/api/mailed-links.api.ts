import {
  accountEndpoints as api,
  type MailedLink,
} from '@resource-booking/domain/contract/accounts.contract';
import { keepPreviousData, useQuery, type UseQueryResult } from '@tanstack/react-query';
import { refusalOf } from '@/core/call-failure';
import { callApi } from '@/core/http-client';
import { TRANSIENT } from '@/core/query-cache';
import { refreshMe } from '@/core/refresh-me';
import { deviceSecret } from './device-secret';

interface Link {
  purpose: 'verify' | 'reset';
  token: string;
}

const isDead = (error: unknown): boolean => ['bad_token', 'invalid'].includes(refusalOf(error)?.code ?? '');

/** Null for a link that has expired, or was cut short. */
const readLink = (body: Link): Promise<MailedLink | null> =>
  callApi(api.readMailedLink, { body }).catch((error: unknown) =>
    isDead(error) ? null : Promise.reject(error),
  );

export const useMailedLink = (link: Link): UseQueryResult<MailedLink | null> =>
  useQuery({
    queryKey: ['link', link],
    queryFn: () => readLink(link),
    // A reset may sign this device out, which empties the cache under the page.
    placeholderData: keepPreviousData,
    ...TRANSIENT,
  });

/** For a request that is repeated: a link that is refused because it has done its job is no failure. */
export const unlessDone =
  (link: Link) =>
  async (error: unknown): Promise<void> => {
    if (!isDead(error) || !(await readLink(link))?.done) throw error;
    await refreshMe();
  };

export const verifyEmail = (token: string): Promise<void> =>
  callApi(api.verifyEmail, { body: { token } }).then(refreshMe, unlessDone({ purpose: 'verify', token }));

export const askForReset = (body: { email: string; key: string }): Promise<void> =>
  callApi(api.forgotPassword, { body });

/** Reading the profile afterwards signs this device out, if the password was its user's. */
export async function resetPassword(token: string, password: string): Promise<void> {
  await callApi(api.resetPassword, { body: { token, password, device: await deviceSecret() } });
  await refreshMe();
}

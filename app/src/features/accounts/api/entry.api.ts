import { accountEndpoints as api } from '@resource-booking/domain/contract/accounts.contract';
import { CallFailure, refusalOf } from '@/core/call-failure';
import { callApi } from '@/core/http-client';
import { failedText } from '@/core/writes';
import { enterAccount, useAccount } from '@/store/account.store';
import { deviceSecret } from './device-secret';

export interface Credentials {
  email: string;
  password: string;
}

/** Role choice opens once it is done, which needs no word. */
export const REGISTERING = { doing: 'Creating your account', done: '' };

export async function registerAccount(credentials: Credentials): Promise<void> {
  enterAccount(await callApi(api.register, { body: { ...credentials, device: await deviceSecret() } }));
}

export async function signIn(credentials: Credentials): Promise<void> {
  const signedIn = await callApi(api.signIn, { body: { ...credentials, device: await deviceSecret() } });
  // Settling a registration may end after someone else has signed in.
  if (!useAccount.getState().token) enterAccount(signedIn);
}

/** A registration whose reply was lost went through if its password signs in. */
export const settleRegistration = (credentials: Credentials): Promise<void> =>
  signIn(credentials).catch((error: unknown) => {
    if (refusalOf(error)?.code !== 'wrong_credentials') throw error;
    throw new CallFailure({ code: 'lost', message: failedText(REGISTERING, 'Try again.') });
  });

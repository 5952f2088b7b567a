import { accountEndpoints as api } from '@resource-booking/domain/accounts.contract';
import { callApi } from '@/core/http-client';
import { refreshMe } from '@/core/refresh-me';
import { enterAccount, forgetAccount } from '@/store/account.store';

export interface Credentials {
  email: string;
  password: string;
}

export const registerAccount = (body: Credentials): Promise<void> =>
  callApi(api.register, { body }).then(enterAccount);

export const signIn = (body: Credentials): Promise<void> => callApi(api.signIn, { body }).then(enterAccount);

/** The device forgets the user at once, whether or not the server can be told. */
export function signOut(): void {
  callApi(api.signOut, {}).catch(() => undefined);
  forgetAccount('left');
}

export const verifyEmail = (token: string): Promise<void> =>
  callApi(api.verifyEmail, { body: { token } }).then(refreshMe);

export const resendVerification = (): Promise<void> => callApi(api.resendVerification, {});

export const askForReset = (body: { email: string }): Promise<void> => callApi(api.forgotPassword, { body });

/** Reading the profile afterwards signs this device out, if the password was its user's. */
export const resetPassword = (body: { token: string; password: string }): Promise<void> =>
  callApi(api.resetPassword, { body }).then(refreshMe);

export const renameMe = (displayName: string): Promise<void> =>
  callApi(api.editMe, { body: { displayName } }).then(refreshMe);

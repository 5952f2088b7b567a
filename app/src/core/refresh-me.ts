import { accountEndpoints, type Me } from '@resource-booking/domain/contract/accounts.contract';
import { replaceEqualDeep } from '@tanstack/react-query';
import { useAccount } from '@/store/account.store';
import { callApi } from './http-client';

let lastAsked = 0;
let lastApplied = 0;

/** Reads the profile again. A failure needs no handling here: the client signs out or goes offline. */
export async function refreshMe(): Promise<void> {
  if (!useAccount.getState().token) return;
  const turn = ++lastAsked;
  const me = await callApi(accountEndpoints.readMe, {}).catch(() => null);
  // An overtaken reply would put the user back where they just were.
  if (!me || turn < lastApplied) return;
  lastApplied = turn;
  useAccount.setState((account) => ({ me: replaceEqualDeep(account.me, me) }));
}

/** Takes what a write's reply says of the profile. A read that was sent before it no longer counts. */
export function patchMe(changes: Partial<Me>): void {
  lastApplied = ++lastAsked;
  useAccount.setState(({ me }) => ({ me: me && { ...me, ...changes } }));
}

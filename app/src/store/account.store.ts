import type { Me, Role, SignedIn } from '@resource-booking/domain/contract/accounts.contract';
import { create } from 'zustand';
import { persist } from 'zustand/middleware';
import { keptAs } from './kept';

/** Whether the user signed out, or the server stopped accepting their token. */
type Departure = 'left' | 'expired';

export interface AccountState {
  token: string | null;
  me: Me | null;
  departure: Departure | null;
  /** Keeps a new manager on Org create until they have seen the code. */
  isFounding: boolean;
}

export const useAccount = create<AccountState>()(
  persist((): AccountState => ({ token: null, me: null, departure: null, isFounding: false }), {
    ...keptAs<AccountState>('account'),
    partialize: ({ token, me }) => ({ token, me }),
  }),
);

export function enterAccount({ token, me }: SignedIn): void {
  useAccount.setState({ token, me, departure: null });
}

export function forgetAccount(departure: Departure): void {
  useAccount.setState({ token: null, me: null, departure, isFounding: false });
}

export type Stage = 'Guest' | 'Joining' | 'Manager' | 'Consumer';

export function stageOf({ me, isFounding }: AccountState): Stage {
  if (!me) return 'Guest';
  if (!me.role || isFounding) return 'Joining';
  return me.role === 'manager' ? 'Manager' : 'Consumer';
}

/** Changes when the open screens belong to another user, or to an organisation that this one is no longer in. */
export const screensKeyOf = (account: AccountState): string =>
  [account.me?.id, stageOf(account) !== 'Joining' && account.me?.organisation?.id].join();

/** For screens that are mounted only while someone is signed in. */
export function useMe(): Me {
  const me = useAccount((state) => state.me);
  if (!me) throw new Error('This screen needs a signed-in user.');
  return me;
}

/** For screens that are mounted only for a member of an organisation. */
export function useMembership(): { role: Role; organisation: NonNullable<Me['organisation']> } {
  const { role, organisation } = useMe();
  if (!role || !organisation) throw new Error('This screen needs a member of an organisation.');
  return { role, organisation };
}

import type { ReactElement } from 'react';
import { Txt } from '@/components/base/txt';
import { Button } from '@/components/controls/button';
import { useAccount } from '@/store/account.store';
import { signOut } from '../api/accounts.api';
import { useLeaveLink } from '../hooks/use-leave-link';
import { SignOutGuard } from './sign-out-guard';

/** Leads to the account of this address. If someone else is signed in here, it says so first. */
export function LinkExit({ email }: { email: string }): ReactElement {
  const me = useAccount((state) => state.me);
  const leave = useLeaveLink(email);
  if (!me || me.email === email) return <Button label={me ? 'Continue' : 'Sign in'} onPress={leave} />;
  const changeAccount = (): void => {
    signOut();
    leave();
  };
  return (
    <>
      <Txt colour="soft">This device is still signed in as {me.email}.</Txt>
      <SignOutGuard onSignOut={changeAccount}>
        {(onPress) => <Button label="Switch account" onPress={onPress} />}
      </SignOutGuard>
      <Button look="quiet" label="Stay signed in" onPress={leave} />
    </>
  );
}

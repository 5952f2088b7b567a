import type { ReactElement } from 'react';
import { Button } from '@/components/controls/button';
import { Callout } from '@/components/feedback/callout';
import { EntryPage } from '@/components/pages/entry-page';
import { Column } from '@/components/base/layout';
import type { GuestRoutes } from '@/core/route-types';
import { useStack } from '@/hooks/use-stack';
import { useAccount } from '@/store/account.store';
import { CredentialsForm } from '../components/credentials-form';

export function SignInScreen(): ReactElement {
  const stack = useStack<GuestRoutes>();
  const wasSignedOut = useAccount((state) => state.departure === 'expired');
  return (
    <EntryPage eyebrow="Sign in" headline={'Good to\nsee you again.'} onBack={() => stack.popTo('Welcome')}>
      {wasSignedOut && <Callout tone="amber" text="You were signed out. Sign in to continue." />}
      <CredentialsForm isNew={false} />
      <Column>
        <Button look="link" label="Forgot password?" onPress={() => stack.navigate('ForgotPassword')} />
        <Button look="link" label="Create an account" onPress={() => stack.replace('Register')} />
      </Column>
    </EntryPage>
  );
}

import type { ReactElement } from 'react';
import { Button } from '@/components/controls/button';
import { EntryPage } from '@/components/pages/entry-page';
import type { GuestRoutes } from '@/core/route-types';
import { useStack } from '@/hooks/use-stack';
import { CredentialsForm } from '../components/credentials-form';

export function RegisterScreen(): ReactElement {
  const stack = useStack<GuestRoutes>();
  return (
    <EntryPage eyebrow="Register" headline={'Create\nyour account.'} onBack={() => stack.popTo('Welcome')}>
      <CredentialsForm isNew />
      <Button look="link" label="I already have an account" onPress={() => stack.replace('SignIn')} />
    </EntryPage>
  );
}

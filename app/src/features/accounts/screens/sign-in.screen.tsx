import type { NativeStackScreenProps } from '@react-navigation/native-stack';
import { accountEndpoints } from '@resource-booking/domain/contract/accounts.contract';
import type { ReactElement } from 'react';
import { Column } from '@/components/base/layout';
import { Button } from '@/components/controls/button';
import { Callout } from '@/components/feedback/callout';
import { EntryPage } from '@/components/pages/entry-page';
import type { GuestRoutes } from '@/core/route-types';
import { useSubmitForm } from '@/hooks/use-submit-form';
import { useAccount } from '@/store/account.store';
import { signIn } from '../api/entry.api';
import { CredentialsForm } from '../components/credentials-form';

const schema = accountEndpoints.signIn.body.omit({ device: true });

export function SignInScreen({
  navigation,
  route,
}: NativeStackScreenProps<GuestRoutes, 'SignIn'>): ReactElement {
  const wasSignedOut = useAccount((state) => state.departure === 'expired');
  const form = useSubmitForm({
    name: 'sign in',
    schema,
    values: { email: route.params?.email ?? '', password: '' },
    wording: null,
    send: signIn,
  });
  return (
    <EntryPage eyebrow="Sign in" headline={'Enter your\ndetails.'} onBack={() => navigation.popTo('Welcome')}>
      {wasSignedOut && <Callout tone="amber" text="You were signed out. Sign in to continue." />}
      <CredentialsForm isNew={false} form={form} />
      <Column>
        <Button
          look="link"
          label="Forgot password?"
          onPress={() => navigation.navigate('ForgotPassword', { email: form.draft.email || undefined })}
        />
        <Button look="link" label="Create an account" onPress={() => navigation.replace('Register')} />
      </Column>
    </EntryPage>
  );
}

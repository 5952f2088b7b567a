import { accountEndpoints } from '@resource-booking/domain/contract/accounts.contract';
import type { ReactElement } from 'react';
import { Button } from '@/components/controls/button';
import { EntryPage } from '@/components/pages/entry-page';
import type { GuestRoutes } from '@/core/route-types';
import { useStack } from '@/hooks/use-stack';
import { useSubmitForm } from '@/hooks/use-submit-form';
import { registerAccount, REGISTERING, settleRegistration } from '../api/entry.api';
import { CredentialsForm } from '../components/credentials-form';
import { useSettling } from '../hooks/use-settling';

const schema = accountEndpoints.register.body.omit({ device: true });

export function RegisterScreen(): ReactElement {
  const stack = useStack<GuestRoutes>();
  const { doubt, send } = useSettling(REGISTERING);
  const form = useSubmitForm({
    name: 'register',
    schema,
    values: { email: '', password: '' },
    wording: null,
    send: (input) =>
      send(
        () => registerAccount(input),
        () => settleRegistration(input),
      ),
    refusalFields: { email_taken: 'email' },
  });
  return (
    <EntryPage eyebrow="Register" headline={'Create\nyour account.'} onBack={() => stack.popTo('Welcome')}>
      <CredentialsForm isNew form={{ ...form, doubt }} />
      <Button
        look="link"
        label="I already have an account"
        onPress={() => stack.replace('SignIn', { email: form.draft.email || undefined })}
      />
    </EntryPage>
  );
}

import { accountEndpoints } from '@resource-booking/domain/accounts.contract';
import type { ReactElement } from 'react';
import { FieldPanel } from '@/components/content/card';
import { SubmitBlock } from '@/components/forms/editor';
import { useWriteForm } from '@/hooks/use-write-form';
import { registerAccount, signIn } from '../api/accounts.api';
import { EmailField, PasswordField } from './credential-fields';

export function CredentialsForm({ isNew }: { isNew: boolean }): ReactElement {
  const form = useWriteForm({
    schema: (isNew ? accountEndpoints.register : accountEndpoints.signIn).body,
    values: { email: '', password: '' },
    send: isNew ? registerAccount : signIn,
    refusalFields: { email_taken: 'email' },
  });
  return (
    <FieldPanel>
      <EmailField
        control={form.control}
        name="email"
        returnKeyType="next"
        submitBehavior="submit"
        onSubmitEditing={() => form.setFocus('password')}
      />
      <PasswordField control={form.control} name="password" isNew={isNew} onSubmitEditing={form.submit} />
      <SubmitBlock form={form} label={isNew ? 'Register' : 'Sign in'} />
    </FieldPanel>
  );
}

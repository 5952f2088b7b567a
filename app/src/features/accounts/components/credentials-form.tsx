import type { ReactElement } from 'react';
import { FieldPanel } from '@/components/content/card';
import { SubmitBlock } from '@/components/forms/editor';
import type { SubmitForm } from '@/hooks/use-submit-form';
import type { Credentials } from '../api/entry.api';
import { EmailField, PasswordField } from './credential-fields';

interface CredentialsFormProps {
  form: SubmitForm<Credentials, Credentials>;
  isNew: boolean;
}

export function CredentialsForm({ form, isNew }: CredentialsFormProps): ReactElement {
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

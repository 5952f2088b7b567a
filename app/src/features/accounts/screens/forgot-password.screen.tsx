import { accountEndpoints } from '@resource-booking/domain/accounts.contract';
import type { ReactElement } from 'react';
import { Callout } from '@/components/feedback/callout';
import { FieldPanel } from '@/components/content/card';
import { SubmitBlock } from '@/components/forms/editor';
import { EntryPage } from '@/components/pages/entry-page';
import type { GuestRoutes } from '@/core/route-types';
import { useStack } from '@/hooks/use-stack';
import { useWriteForm } from '@/hooks/use-write-form';
import { toast } from '@/store/toast.store';
import { askForReset } from '../api/accounts.api';
import { EmailField } from '../components/credential-fields';

export function ForgotPasswordScreen(): ReactElement {
  const stack = useStack<GuestRoutes>();
  const form = useWriteForm({
    schema: accountEndpoints.forgotPassword.body,
    values: { email: '' },
    send: askForReset,
    onSaved: () => toast('Check your email'),
  });
  return (
    <EntryPage
      eyebrow="Forgot password"
      headline={'Get a link\nby email.'}
      onBack={() => stack.popTo('SignIn')}
    >
      <FieldPanel>
        <EmailField control={form.control} name="email" returnKeyType="send" onSubmitEditing={form.submit} />
        {form.isSaved && (
          <Callout tone="green" text="If this address has an account, a reset link is on its way." />
        )}
        <SubmitBlock form={form} label="Send reset link" />
      </FieldPanel>
    </EntryPage>
  );
}

import type { NativeStackScreenProps } from '@react-navigation/native-stack';
import { accountEndpoints } from '@resource-booking/domain/accounts.contract';
import type { ReactElement } from 'react';
import { Button } from '@/components/controls/button';
import { Callout } from '@/components/feedback/callout';
import { FieldPanel } from '@/components/content/card';
import { SubmitBlock } from '@/components/forms/editor';
import { EntryPage } from '@/components/pages/entry-page';
import type { RootRoutes } from '@/core/route-types';
import { useWriteForm } from '@/hooks/use-write-form';
import { resetPassword } from '../api/accounts.api';
import { PasswordField } from '../components/credential-fields';
import { useLeaveLink } from '../hooks/use-leave-link';

export function NewPasswordScreen({
  route,
}: NativeStackScreenProps<RootRoutes, 'ResetPassword'>): ReactElement {
  const leave = useLeaveLink();
  const form = useWriteForm({
    schema: accountEndpoints.resetPassword.body.pick({ password: true }),
    values: { password: '' },
    send: ({ password }) => resetPassword({ password, token: route.params?.token ?? '' }),
  });

  if (form.isSaved) {
    return (
      <EntryPage eyebrow="Reset password" headline={'Password\nchanged.'}>
        <Callout tone="green" text="Every device has been signed out. Sign in with your new password." />
        <Button label="Continue" onPress={leave} />
      </EntryPage>
    );
  }
  return (
    <EntryPage eyebrow="Reset password" headline={'Choose a\nnew password.'} onBack={leave}>
      <FieldPanel>
        <PasswordField isNew control={form.control} name="password" onSubmitEditing={form.submit} />
        <SubmitBlock form={form} label="Save password" />
      </FieldPanel>
    </EntryPage>
  );
}

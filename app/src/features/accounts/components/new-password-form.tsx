import { accountEndpoints } from '@resource-booking/domain/contract/accounts.contract';
import type { ReactElement } from 'react';
import { FieldPanel } from '@/components/content/card';
import { SubmitBlock } from '@/components/forms/editor';
import { useSubmitForm } from '@/hooks/use-submit-form';
import { resetPassword, unlessDone } from '../api/mailed-links.api';
import { useSettling } from '../hooks/use-settling';
import { PasswordField } from './credential-fields';

const schema = accountEndpoints.resetPassword.body.pick({ password: true });

interface NewPasswordFormProps {
  token: string;
  onSaved: () => void;
  /** The link may have died since the page opened. */
  onRefused: () => void;
}

export function NewPasswordForm({ token, onSaved, onRefused }: NewPasswordFormProps): ReactElement {
  const { doubt, send } = useSettling({ doing: 'Saving the password', done: 'Password changed' });
  const form = useSubmitForm({
    name: 'password',
    schema,
    values: { password: '' },
    wording: null,
    send({ password }) {
      const save = (): Promise<void> => resetPassword(token, password);
      // Not `onDone`: the page may have learnt first that the link is used, and dropped this form.
      return send(save, () => save().catch(unlessDone({ purpose: 'reset', token }))).then(onSaved);
    },
    onRefused,
  });
  return (
    <FieldPanel>
      <PasswordField isNew control={form.control} name="password" onSubmitEditing={form.submit} />
      <SubmitBlock form={{ ...form, doubt }} label="Save password" />
    </FieldPanel>
  );
}

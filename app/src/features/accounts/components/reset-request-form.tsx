import { accountEndpoints } from '@resource-booking/domain/contract/accounts.contract';
import { useState, type ReactElement } from 'react';
import { FieldPanel } from '@/components/content/card';
import { Callout } from '@/components/feedback/callout';
import { SubmitBlock } from '@/components/forms/editor';
import { randomId } from '@/core/random-id';
import { useSubmitForm } from '@/hooks/use-submit-form';
import { useSendsMail } from '../api/accounts.api';
import { askForReset } from '../api/mailed-links.api';
import { useSettling } from '../hooks/use-settling';
import { ASK_THE_OPERATOR, NO_MAIL, resetRequestedText } from '../lib/mail-wording';
import { EmailField } from './credential-fields';

const schema = accountEndpoints.forgotPassword.body.pick({ email: true });

export function ResetRequestForm({ email = '' }: { email?: string }): ReactElement {
  const sendsMail = useSendsMail();
  const [requestedFor, setRequestedFor] = useState('');
  const { doubt, send } = useSettling({ doing: 'Asking for a reset link', done: 'Reset link requested' });
  const form = useSubmitForm({
    name: 'reset link',
    schema,
    values: { email },
    wording: null,
    send(input) {
      const key = randomId();
      return send(() => askForReset({ ...input, key }));
    },
    onDone: (_, input) => setRequestedFor(input.email),
  });
  return (
    <FieldPanel>
      <EmailField control={form.control} name="email" returnKeyType="send" onSubmitEditing={form.submit} />
      {form.isDone && <Callout tone="green" text={resetRequestedText(requestedFor, sendsMail)} />}
      {sendsMail === false && <Callout tone="amber" text={`${NO_MAIL} ${ASK_THE_OPERATOR}`} />}
      <SubmitBlock
        form={{ ...form, doubt }}
        label={sendsMail === false ? 'Make a reset link' : 'Send reset link'}
      />
    </FieldPanel>
  );
}

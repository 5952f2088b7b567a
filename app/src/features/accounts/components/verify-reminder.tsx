import type { ReactElement, ReactNode } from 'react';
import { Button } from '@/components/controls/button';
import { Callout } from '@/components/feedback/callout';
import { WriteStatus } from '@/components/feedback/write-status';
import { useMe } from '@/store/account.store';
import { useSendsMail } from '../api/accounts.api';
import { useResend } from '../hooks/use-resend';
import { reminderText } from '../lib/mail-wording';

export function ResendCallout({ text, children }: { text: string; children?: ReactNode }): ReactElement {
  const resend = useResend();
  const label = useSendsMail() === false ? 'New link' : 'Resend';
  return (
    <>
      <Callout tone="accent" text={text}>
        {children}
        <Button writes look="link" label={label} busy={resend.isBusy} onPress={() => resend.run()} />
      </Callout>
      <WriteStatus write={resend} />
    </>
  );
}

/** Names the address, so that a typo in it shows, unless given another `subject`. Draws nothing once it is verified. */
export function VerifyReminder({ subject }: { subject?: string }): ReactElement | null {
  const { email, emailVerified } = useMe();
  const sendsMail = useSendsMail();
  return emailVerified ? null : <ResendCallout text={reminderText(subject ?? email, sendsMail)} />;
}

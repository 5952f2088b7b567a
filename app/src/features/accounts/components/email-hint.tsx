import { useState, type ReactElement } from 'react';
import { Button } from '@/components/controls/button';
import { useMe } from '@/store/account.store';
import { markEmailHintSeen, useSendsMail } from '../api/accounts.api';
import { ResendCallout } from './verify-reminder';

function Hint(): ReactElement | null {
  const sendsMail = useSendsMail();
  const [isDismissed, setDismissed] = useState(false);
  if (!sendsMail || isDismissed) return null;
  const dismiss = (): void => {
    setDismissed(true);
    void markEmailHintSeen();
  };
  return (
    <ResendCallout text="Until you verify your email, you get none when a manager moves or cancels a booking.">
      <Button look="link" label="Got it" onPress={dismiss} />
    </ResendCallout>
  );
}

/** Tells an unverified consumer, once, what they would miss. */
export function EmailHint(): ReactElement | null {
  const { emailVerified, emailHintSeen } = useMe();
  return emailVerified || emailHintSeen ? null : <Hint />;
}

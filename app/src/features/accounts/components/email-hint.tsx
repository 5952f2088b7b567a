import type { ReactElement } from 'react';
import { Button } from '@/components/controls/button';
import { useMe } from '@/store/account.store';
import { markEmailHintSeen, useSendsMail } from '../api/accounts.api';
import { ResendCallout } from './verify-reminder';

function Hint(): ReactElement | null {
  if (!useSendsMail()) return null;
  return (
    <ResendCallout text="Verify your address to get an email when a manager moves or cancels your booking.">
      <Button look="link" label="Got it" onPress={markEmailHintSeen} />
    </ResendCallout>
  );
}

/** Tells an unverified consumer, once, what they would miss. */
export function EmailHint(): ReactElement | null {
  const { emailVerified, emailHintSeen } = useMe();
  return emailVerified || emailHintSeen ? null : <Hint />;
}

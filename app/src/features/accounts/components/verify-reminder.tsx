import type { ReactElement } from 'react';
import { Button } from '@/components/controls/button';
import { Callout } from '@/components/feedback/callout';
import { useWrite } from '@/hooks/use-write';
import { toast } from '@/store/toast.store';
import { resendVerification } from '../api/accounts.api';

export function VerifyReminder(): ReactElement {
  const resend = useWrite(resendVerification, {
    onSuccess: () => toast('Verification email sent'),
    onError: (error) => toast(error.message, 'problem'),
  });
  return (
    <Callout tone="amber" text="Your email is not verified yet. Open the link that we sent you.">
      <Button writes look="link" label="Resend" busy={resend.isPending} onPress={resend.run} />
    </Callout>
  );
}

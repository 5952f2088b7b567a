import { useWriter, type Writer } from '@/hooks/use-writer';
import { resendVerification, useSendsMail } from '../api/accounts.api';

export function useResend(): Writer<void> {
  const done = useSendsMail() ? 'A new link is on its way' : 'The server has made a new link';
  return useWriter({
    name: 'verification email',
    send: (_, call) => resendVerification(call),
    wording: { doing: 'Asking for a new link', done },
  });
}

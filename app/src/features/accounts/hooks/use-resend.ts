import { useWriter, type Writer } from '@/hooks/use-writer';
import { useAccount } from '@/store/account.store';
import { resendVerification, useSendsMail } from '../api/accounts.api';

export function useResend(): Writer<void> {
  const done = useSendsMail() ? 'A new link is on its way' : 'The server has made a new link';
  return useWriter({
    name: 'verification email',
    send: (_, call) => resendVerification(call),
    wording: { doing: 'Asking for a new link', done },
    // The server sends nothing to an address that was verified meanwhile.
    doneText: () => (useAccount.getState().me?.emailVerified ? 'Your email is verified already' : done),
  });
}

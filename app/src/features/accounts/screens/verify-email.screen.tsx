import type { NativeStackScreenProps } from '@react-navigation/native-stack';
import type { MailedLink } from '@resource-booking/domain/contract/accounts.contract';
import { useEffect, type ReactElement } from 'react';
import useLatestCallback from 'use-latest-callback';
import { Txt } from '@/components/base/txt';
import { Button } from '@/components/controls/button';
import { Callout } from '@/components/feedback/callout';
import { NotLoaded } from '@/components/feedback/loaded';
import { WriteStatus } from '@/components/feedback/write-status';
import { EntryPage } from '@/components/pages/entry-page';
import type { RootRoutes } from '@/core/route-types';
import { useWriter } from '@/hooks/use-writer';
import { useAccount } from '@/store/account.store';
import { useMailedLink, verifyEmail } from '../api/mailed-links.api';
import { LinkExit } from '../components/link-exit';
import { VerifyReminder } from '../components/verify-reminder';
import { useLeaveLink } from '../hooks/use-leave-link';
import { useSettling } from '../hooks/use-settling';

const eyebrow = 'Verify email';

function DeadLink(): ReactElement {
  const me = useAccount((state) => state.me);
  const leave = useLeaveLink();
  return (
    <EntryPage eyebrow={eyebrow} headline={'This link no\nlonger works.'}>
      <Txt colour="soft">
        It has expired or is incomplete. A link works for two days.
        {!me && ' If your email is not verified yet, sign in to ask for a new one.'}
      </Txt>
      {me && <VerifyReminder />}
      {me?.emailVerified && <Callout tone="green" text={`${me.email} is verified already.`} />}
      <Button label={me ? 'Continue' : 'Sign in'} onPress={leave} />
    </EntryPage>
  );
}

/** A mail scanner opens links too, so only the account's own device verifies without a tap. */
function Verification({ token, link }: { token: string; link: MailedLink }): ReactElement {
  const { email, done } = link;
  const isOwnDevice = useAccount((state) => state.me?.email === email);
  const leave = useLeaveLink();
  const { doubt, send } = useSettling({ doing: 'Verifying the email', done: `${email} is verified` });
  const write = useWriter({ name: 'verify', wording: null, send: () => send(() => verifyEmail(token)) });
  const verify = useLatestCallback(() => write.run());
  useEffect(() => {
    if (isOwnDevice && !done) verify();
  }, [isOwnDevice, done, verify]);

  if (done || write.isDone) {
    return (
      <EntryPage eyebrow={eyebrow} headline={'Your email\nis verified.'}>
        <Callout tone="green" text={`${email} is verified. There is nothing more to do.`} />
        <LinkExit email={email} />
      </EntryPage>
    );
  }
  return (
    <EntryPage eyebrow={eyebrow} headline={'Did you\nregister?'} onBack={leave}>
      <Txt colour="soft">
        An account was registered for {email}. Verify it only if that was you. Otherwise, close this page.
      </Txt>
      <WriteStatus write={{ ...write, doubt }} />
      <Button writes label="Verify email" busy={write.isBusy} onPress={verify} />
    </EntryPage>
  );
}

export function VerifyEmailScreen({
  route,
}: NativeStackScreenProps<RootRoutes, 'VerifyEmail'>): ReactElement {
  const token = route.params?.token ?? '';
  const query = useMailedLink({ purpose: 'verify', token });
  const leave = useLeaveLink();
  if (query.data) return <Verification token={token} link={query.data} />;
  if (query.data === null) return <DeadLink />;
  return (
    <EntryPage eyebrow={eyebrow} headline={'Checking\nyour link.'} onBack={leave}>
      <NotLoaded query={query} />
    </EntryPage>
  );
}

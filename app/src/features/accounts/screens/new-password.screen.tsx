import type { NativeStackScreenProps } from '@react-navigation/native-stack';
import { useState, type ReactElement } from 'react';
import { Txt } from '@/components/base/txt';
import { Callout } from '@/components/feedback/callout';
import { NotLoaded } from '@/components/feedback/loaded';
import { EntryPage } from '@/components/pages/entry-page';
import type { RootRoutes } from '@/core/route-types';
import { useMailedLink } from '../api/mailed-links.api';
import { LinkExit } from '../components/link-exit';
import { NewPasswordForm } from '../components/new-password-form';
import { ResetRequestForm } from '../components/reset-request-form';
import { useLeaveLink } from '../hooks/use-leave-link';

const eyebrow = 'Reset password';

export function NewPasswordScreen({
  route,
}: NativeStackScreenProps<RootRoutes, 'ResetPassword'>): ReactElement {
  const token = route.params?.token ?? '';
  const query = useMailedLink({ purpose: 'reset', token });
  const link = query.data;
  const leave = useLeaveLink(link?.email);
  const [changedFor, setChangedFor] = useState<string>();

  if (changedFor) {
    return (
      <EntryPage eyebrow={eyebrow} headline={'Password\nchanged.'}>
        <Callout
          tone="green"
          text={`${changedFor} was signed out on every device. Use the new password from now on.`}
        />
        <LinkExit email={changedFor} />
      </EntryPage>
    );
  }
  if (link === undefined) {
    return (
      <EntryPage eyebrow={eyebrow} headline={'Checking\nyour link.'} onBack={leave}>
        <NotLoaded query={query} />
      </EntryPage>
    );
  }
  if (!link || link.done) {
    const cause = link
      ? `The password of ${link.email} has been changed since it was sent.`
      : 'It has expired or is incomplete. A link works once, for an hour.';
    return (
      <EntryPage eyebrow={eyebrow} headline={'This link no\nlonger works.'} onBack={leave}>
        <Txt colour="soft">{cause} You can ask for a new link.</Txt>
        <ResetRequestForm email={link?.email} />
      </EntryPage>
    );
  }
  return (
    <EntryPage eyebrow={eyebrow} headline={'Choose a\nnew password.'} onBack={leave}>
      <Txt colour="soft">For {link.email}</Txt>
      <NewPasswordForm
        token={token}
        onSaved={() => setChangedFor(link.email)}
        onRefused={() => void query.refetch()}
      />
    </EntryPage>
  );
}

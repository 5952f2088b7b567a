import type { ReactElement, ReactNode } from 'react';
import { Callout } from '@/components/feedback/callout';
import { EntryPage } from '@/components/pages/entry-page';
import { RowGroup, TileRow } from '@/components/content/row-group';
import { useMe } from '@/store/account.store';
import { SignOutRow } from '@/features/accounts/components/sign-out-row';
import { VerifyReminder } from '@/features/accounts/components/verify-reminder';
import { JoinForm } from '../components/join-form';
import { WaitingPanel } from '../components/waiting-panel';
import { useInvitation } from '../store/invitation.store';

export function RoleChoiceScreen({ deleteAccount }: { deleteAccount: ReactNode }): ReactElement {
  const { email, notice, waitingFor } = useMe();
  const invitedCode = useInvitation().code;
  return (
    <EntryPage eyebrow="One more step" headline={waitingFor ? 'Nearly there.' : 'Choose your role.'}>
      <Callout tone="amber" text={notice} />
      {waitingFor ? (
        <WaitingPanel organisationName={waitingFor.name} />
      ) : (
        <JoinForm key={invitedCode} invitedCode={invitedCode} />
      )}
      <VerifyReminder />
      <RowGroup>
        <TileRow icon="mail-outline" title="Signed in as" detail={email} />
        <SignOutRow />
        {deleteAccount}
      </RowGroup>
    </EntryPage>
  );
}

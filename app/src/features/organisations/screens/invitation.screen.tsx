import type { NativeStackScreenProps } from '@react-navigation/native-stack';
import { codeField } from '@resource-booking/domain/contract/organisations.contract';
import { useEffect, type ReactElement } from 'react';
import { Column } from '@/components/base/layout';
import { Txt } from '@/components/base/txt';
import { RowGroup, TileRow } from '@/components/content/row-group';
import { Button } from '@/components/controls/button';
import { EntryPage } from '@/components/pages/entry-page';
import type { GuestRoutes, RootRoutes } from '@/core/route-types';
import { stageOf, useAccount } from '@/store/account.store';
import { useInvitation } from '../store/invitation.store';

/** Where a shared link leads. It keeps the code for Role choice, and joins nothing by itself. */
export function InvitationScreen({
  route,
  navigation,
}: NativeStackScreenProps<RootRoutes, 'Invitation'>): ReactElement | null {
  const stage = useAccount(stageOf);
  const ownName = useAccount(({ me }) => me?.organisation?.name);
  const code = codeField.safeParse(route.params?.code).data;
  const goesOn = stage === 'Joining' || !code;

  useEffect(() => {
    if (code && !ownName) useInvitation.setState({ code });
    if (goesOn) navigation.reset({ routes: [{ name: stage }] });
  }, [code, ownName, goesOn, navigation, stage]);
  if (goesOn) return null;

  if (ownName) {
    return (
      <EntryPage eyebrow="Invitation" headline={'You are\nalready a member.'}>
        <Txt colour="soft">
          You belong to {ownName}. If this invitation is for another organisation, leave yours in Settings
          first, and then open the link again.
        </Txt>
        <Button label="Continue" onPress={() => navigation.reset({ routes: [{ name: stage }] })} />
      </EntryPage>
    );
  }

  const openAsGuest = (name: keyof GuestRoutes): void =>
    navigation.reset({ routes: [{ name: 'Guest', state: { routes: [{ name: 'Welcome' }, { name }] } }] });
  return (
    <EntryPage eyebrow="Invitation" headline={'You are\ninvited.'}>
      <Txt colour="soft">Register or sign in, and this code is filled in for you.</Txt>
      <RowGroup>
        <TileRow icon="key-outline" title={code} detail="Organisation code" />
      </RowGroup>
      <Column fill />
      <Column gap="m">
        <Button label="Register" onPress={() => openAsGuest('Register')} />
        <Button label="Sign in" look="quiet" onPress={() => openAsGuest('SignIn')} />
      </Column>
    </EntryPage>
  );
}

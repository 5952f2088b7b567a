import { displayNameField } from '@resource-booking/domain/contract/accounts.contract';
import { useState, type ReactElement, type ReactNode } from 'react';
import { Card } from '@/components/content/card';
import { Avatar } from '@/components/content/avatar';
import { Column, Row } from '@/components/base/layout';
import { ScrollBody, Section, SubPage } from '@/components/pages/page';
import { NameSheet } from '@/components/sheets/name-sheet';
import { RowGroup, TileRow } from '@/components/content/row-group';
import { Txt } from '@/components/base/txt';
import { ROLE_NAMES, zoneText } from '@/core/wording';
import { useMe, useMembership } from '@/store/account.store';
import { renameMe } from '../api/accounts.api';
import { ActionEmailsSwitch } from '../components/action-emails-switch';
import { SignOutRow } from '../components/sign-out-row';
import { VerifyReminder } from '../components/verify-reminder';

interface SettingsProps {
  pushHint: ReactNode;
  leave?: ReactNode;
  deleteAccount: ReactNode;
}

export function SettingsScreen({ pushHint, leave, deleteAccount }: SettingsProps): ReactElement {
  const me = useMe();
  const { role, organisation } = useMembership();
  const [isRenaming, setRenaming] = useState(false);
  return (
    <SubPage title="Settings">
      <ScrollBody>
        <Card>
          <Row gap="l">
            <Avatar name={me.displayName} size={56} />
            <Column fill>
              <Txt as="cardTitle">{me.displayName}</Txt>
              <Txt colour="soft">{me.email}</Txt>
            </Column>
          </Row>
        </Card>
        <VerifyReminder subject="Your email" />
        {pushHint}
        {role === 'consumer' && <ActionEmailsSwitch />}
        <Section title="Organisation">
          <RowGroup>
            <TileRow
              icon="business-outline"
              title={organisation.name}
              detail={`${ROLE_NAMES[role]} · ${zoneText(organisation.timeZone)}`}
            />
          </RowGroup>
        </Section>
        <Section title="Account">
          <RowGroup>
            <TileRow
              writes
              icon="create-outline"
              title="Display name"
              detail="What managers see"
              onPress={() => setRenaming(true)}
            />
            <SignOutRow />
            {leave}
            {deleteAccount}
          </RowGroup>
        </Section>
      </ScrollBody>
      {isRenaming && (
        <NameSheet
          title="Display name"
          name={me.displayName}
          rule={displayNameField}
          send={renameMe}
          onClose={() => setRenaming(false)}
        />
      )}
    </SubPage>
  );
}

import { accountEndpoints } from '@resource-booking/domain/accounts.contract';
import { useState, type ReactElement, type ReactNode } from 'react';
import { Card } from '@/components/content/card';
import { IconTile } from '@/components/base/icon';
import { Column, Row } from '@/components/base/layout';
import { ScrollBody, Section, SubPage } from '@/components/pages/page';
import { RenameSheet } from '@/components/sheets/rename-sheet';
import { RowGroup, TileRow } from '@/components/content/row-group';
import { Txt } from '@/components/base/txt';
import { ROLE_NAMES, zoneText } from '@/core/wording';
import { useMe, useMembership } from '@/store/account.store';
import { renameMe } from '../api/accounts.api';
import { SignOutRow } from '../components/sign-out-row';
import { VerifyReminder } from '../components/verify-reminder';

interface SettingsProps {
  pushHint: ReactNode;
  deleteAccount: ReactNode;
}

export function SettingsScreen({ pushHint, deleteAccount }: SettingsProps): ReactElement {
  const me = useMe();
  const { role, organisation } = useMembership();
  const [isRenaming, setRenaming] = useState(false);
  return (
    <SubPage title="Settings">
      <ScrollBody>
        <Card>
          <Row gap="l">
            <IconTile round name="person-outline" size={56} />
            <Column fill>
              <Txt as="cardTitle">{me.displayName}</Txt>
              <Txt colour="soft">{me.email}</Txt>
            </Column>
          </Row>
        </Card>
        {!me.emailVerified && <VerifyReminder />}
        {pushHint}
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
            {deleteAccount}
          </RowGroup>
        </Section>
      </ScrollBody>
      {isRenaming && (
        <RenameSheet
          title="Display name"
          name={me.displayName}
          rule={accountEndpoints.editMe.body.shape.displayName}
          send={renameMe}
          onClose={() => setRenaming(false)}
        />
      )}
    </SubPage>
  );
}

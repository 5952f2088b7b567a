import type { Manager } from '@resource-booking/domain/contract/organisations.contract';
import type { ReactElement } from 'react';
import { RowGroup, TileRow } from '@/components/content/row-group';
import { Loaded } from '@/components/feedback/loaded';
import { ScrollBody, Section, TabTitle } from '@/components/pages/page';
import type { ManagerRoutes } from '@/core/route-types';
import { useStack } from '@/hooks/use-stack';
import { useMe } from '@/store/account.store';
import { useManagers, useOrganisation } from '../api/organisations.api';
import { Newcomers } from '../components/newcomers';
import { OrganisationDetails } from '../components/organisation-details';

function ManagerRow({ manager: { id, displayName, email } }: { manager: Manager }): ReactElement {
  const stack = useStack<ManagerRoutes>();
  const isMe = useMe().id === id;
  return (
    <TileRow
      icon="person-outline"
      title={isMe ? `${displayName} (you)` : displayName}
      detail={email}
      onPress={() => stack.navigate('Member', { id })}
    />
  );
}

export function OrganisationScreen(): ReactElement {
  const organisation = useOrganisation();
  const managers = useManagers();
  return (
    <ScrollBody>
      <TabTitle title="Organisation" />
      <Newcomers newcomers={managers.data?.filter((manager) => manager.waiting) ?? []} />
      <Loaded query={organisation}>{(own) => <OrganisationDetails organisation={own} />}</Loaded>
      <Section title="Managers">
        <Loaded query={managers}>
          {(all) => (
            <RowGroup>
              {all.map((manager) => !manager.waiting && <ManagerRow key={manager.id} manager={manager} />)}
            </RowGroup>
          )}
        </Loaded>
      </Section>
    </ScrollBody>
  );
}

import { organisationEndpoints, type Organisation } from '@resource-booking/domain/organisations.contract';
import { useState, type ReactElement } from 'react';
import { Loaded } from '@/components/feedback/loaded';
import { ScrollBody, Section, TabTitle } from '@/components/pages/page';
import { RenameSheet } from '@/components/sheets/rename-sheet';
import { RowGroup, TileRow } from '@/components/content/row-group';
import { WriteSheet } from '@/components/sheets/write-sheet';
import { zoneText } from '@/core/wording';
import { useWrite } from '@/hooks/use-write';
import { useIsOffline } from '@/store/reach.store';
import { toast } from '@/store/toast.store';
import { editOrganisation, regenerateCode, useManagers, useOrganisation } from '../api/organisations.api';
import { CodeCard } from '../components/code-card';
import { ManagerRow, NewcomerRow } from '../components/manager-row';
import { PublicSwitch } from '../components/public-switch';

function Details({ organisation }: { organisation: Organisation }): ReactElement {
  const offline = useIsOffline();
  const [sheet, setSheet] = useState<'rename' | 'regenerate' | null>(null);
  const close = (): void => setSheet(null);
  const publish = useWrite((isPublic: boolean) => editOrganisation({ isPublic }), {
    onError: (error) => toast(error.message, 'problem'),
  });
  return (
    <>
      <CodeCard organisation={organisation} />
      <RowGroup>
        <TileRow writes icon="create-outline" title="Edit name" onPress={() => setSheet('rename')} />
        <TileRow
          writes
          icon="refresh-outline"
          tone="amber"
          title="Regenerate code"
          onPress={() => setSheet('regenerate')}
        />
        <TileRow
          icon="globe-outline"
          tone="muted"
          title="Time zone"
          detail={zoneText(organisation.timeZone)}
        />
        <PublicSwitch
          value={publish.isPending ? publish.variables : organisation.isPublic}
          onChange={publish.run}
          disabled={offline}
        />
      </RowGroup>
      {sheet === 'rename' && (
        <RenameSheet
          title="Organisation name"
          name={organisation.name}
          rule={organisationEndpoints.createOrganisation.body.shape.name}
          send={(name) => editOrganisation({ name })}
          onClose={close}
        />
      )}
      {sheet === 'regenerate' && (
        <WriteSheet
          title="Regenerate the code?"
          text="The old code stops working at once. Everyone who has joined stays."
          no="Keep it"
          yes="Regenerate"
          look="strong"
          send={() => regenerateCode().then(() => toast('New code ready'))}
          onClose={close}
        />
      )}
    </>
  );
}

export function OrganisationScreen(): ReactElement {
  const organisation = useOrganisation();
  const managers = useManagers();
  const newcomers = managers.data?.filter((manager) => manager.waiting) ?? [];
  return (
    <ScrollBody>
      <TabTitle title="Organisation" />
      {newcomers.length > 0 && (
        <Section title="Waiting to be a manager">
          <RowGroup>
            {newcomers.map((newcomer) => (
              <NewcomerRow key={newcomer.id} newcomer={newcomer} />
            ))}
          </RowGroup>
        </Section>
      )}
      <Loaded query={organisation}>{(own) => <Details organisation={own} />}</Loaded>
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

import {
  organisationEndpoints,
  type Organisation,
} from '@resource-booking/domain/contract/organisations.contract';
import { useState, type ReactElement } from 'react';
import { Column } from '@/components/base/layout';
import { RowGroup, TileRow } from '@/components/content/row-group';
import { WriteStatus } from '@/components/feedback/write-status';
import { ConfirmSheet } from '@/components/sheets/confirm-sheet';
import { NameSheet } from '@/components/sheets/name-sheet';
import type { ManagerRoutes } from '@/core/route-types';
import { useStack } from '@/hooks/use-stack';
import { useWriter } from '@/hooks/use-writer';
import { useIsOffline } from '@/store/reach.store';
import { editOrganisation, regenerateCode } from '../api/organisations.api';
import { CodeCard } from './code-card';
import { PublicSwitch } from './public-switch';
import { ZoneRow } from './zone-row';

function Publicity({ isPublic }: { isPublic: boolean }): ReactElement {
  const offline = useIsOffline();
  const publish = useWriter({
    name: 'publicity',
    send: (wanted: boolean, call) => editOrganisation({ isPublic: wanted }, call),
    wording(wanted) {
      const state = wanted ? 'public' : 'private';
      return { doing: `Making the organisation ${state}`, done: `The organisation is ${state}` };
    },
  });
  return (
    <Column gap="s">
      <PublicSwitch
        value={isPublic}
        onChange={(wanted) => publish.run(wanted)}
        disabled={offline || publish.isBusy}
      />
      <WriteStatus write={publish} />
    </Column>
  );
}

export function OrganisationDetails({ organisation }: { organisation: Organisation }): ReactElement {
  const stack = useStack<ManagerRoutes>();
  const [sheet, setSheet] = useState<'rename' | 'regenerate' | null>(null);
  const close = (): void => setSheet(null);
  return (
    <>
      <CodeCard organisation={organisation} />
      <RowGroup>
        <TileRow icon="people-outline" title="Members" onPress={() => stack.navigate('Members')} />
        <TileRow writes icon="create-outline" title="Edit name" onPress={() => setSheet('rename')} />
        <TileRow
          writes
          icon="refresh-outline"
          tone="amber"
          title="Regenerate code"
          onPress={() => setSheet('regenerate')}
        />
        <ZoneRow organisation={organisation} />
        <Publicity isPublic={organisation.isPublic} />
      </RowGroup>
      {sheet === 'rename' && (
        <NameSheet
          title="Organisation name"
          name={organisation.name}
          rule={organisationEndpoints.createOrganisation.body.shape.name}
          send={(name, call) => editOrganisation({ name }, call)}
          onClose={close}
        />
      )}
      {sheet === 'regenerate' && (
        <ConfirmSheet
          title="Regenerate the code?"
          text="The old code and its invitation links stop working at once. Everyone who has joined stays."
          no="Keep it"
          yes="Regenerate"
          look="strong"
          write={{
            name: 'code',
            wording: { doing: 'Regenerating the code', done: 'New code ready' },
            send: regenerateCode,
          }}
          onClose={close}
        />
      )}
    </>
  );
}

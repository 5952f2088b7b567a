import type { PublicOrganisation } from '@resource-booking/domain/contract/organisations.contract';
import { useState, type ReactElement } from 'react';
import { Txt } from '@/components/base/txt';
import { LinkCard } from '@/components/content/card';
import { CardList } from '@/components/content/card-list';
import { Callout } from '@/components/feedback/callout';
import { SearchBox } from '@/components/forms/text-box';
import { SubPage } from '@/components/pages/page';
import { ConfirmSheet } from '@/components/sheets/confirm-sheet';
import { useSettled } from '@/hooks/use-settled';
import { joinOrganisation, usePublicOrganisations } from '../api/organisations.api';
import { JOINING, MANAGERS_SEE, NAMESAKE_ADVICE } from '../lib/joining-text';

export function PublicOrganisationsScreen(): ReactElement {
  const [search, setSearch] = useState('');
  const [chosen, setChosen] = useState<PublicOrganisation | null>(null);
  const organisations = usePublicOrganisations(useSettled(search.trim()));
  const hasNamesake = ({ id, name }: PublicOrganisation): boolean =>
    !!organisations.data?.some((other) => other.id !== id && other.name.toUpperCase() === name.toUpperCase());
  return (
    <SubPage title="Public organisations">
      <CardList
        query={organisations}
        header={<SearchBox label="Search by name" value={search} onChangeText={setSearch} />}
        card={(organisation) => (
          <LinkCard icon="business-outline" title={organisation.name} onPress={() => setChosen(organisation)}>
            {hasNamesake(organisation) && (
              <Txt as="small" colour="amber">
                {NAMESAKE_ADVICE}
              </Txt>
            )}
          </LinkCard>
        )}
        empty={{
          icon: 'search-outline',
          title: 'No public organisation found',
          hint: 'A private one is not listed. Ask its manager for the code.',
        }}
      />
      {chosen && (
        <ConfirmSheet
          title={`Join ${chosen.name}?`}
          text={`You join as a consumer, and can leave at any time. ${MANAGERS_SEE}`}
          no="Not now"
          yes="Join"
          look="strong"
          write={{
            name: 'joining',
            wording: JOINING,
            doneText: () => null,
            send: (call) => joinOrganisation({ orgId: chosen.id }, call),
          }}
          onClose={() => setChosen(null)}
        >
          <Callout tone="amber" text={hasNamesake(chosen) ? NAMESAKE_ADVICE : undefined} />
        </ConfirmSheet>
      )}
    </SubPage>
  );
}

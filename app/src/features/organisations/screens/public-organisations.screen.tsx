import type { PublicOrganisation } from '@resource-booking/domain/organisations.contract';
import { useState, type ReactElement } from 'react';
import { LinkCard } from '@/components/content/card';
import { CardList } from '@/components/content/card-list';
import { SubPage } from '@/components/pages/page';
import { SearchBox } from '@/components/forms/text-field';
import { WriteSheet } from '@/components/sheets/write-sheet';
import { useSettled } from '@/hooks/use-settled';
import { joinOrganisation, usePublicOrganisations } from '../api/organisations.api';

export function PublicOrganisationsScreen(): ReactElement {
  const [search, setSearch] = useState('');
  const [chosen, setChosen] = useState<PublicOrganisation | null>(null);
  const organisations = usePublicOrganisations(useSettled(search.trim()));
  return (
    <SubPage title="Public organisations">
      <CardList
        query={organisations}
        header={<SearchBox label="Search by name" value={search} onChangeText={setSearch} />}
        card={(organisation) => (
          <LinkCard
            icon="business-outline"
            title={organisation.name}
            onPress={() => setChosen(organisation)}
          />
        )}
        empty={{
          icon: 'search-outline',
          title: 'No public organisation found',
          hint: 'A private one is not listed. Ask its manager for the code.',
        }}
      />
      {chosen && (
        <WriteSheet
          title={`Join ${chosen.name}?`}
          text="You join as a consumer. An account belongs to one organisation, and cannot move to another."
          no="Not now"
          yes="Join"
          look="strong"
          send={() => joinOrganisation({ orgId: chosen.id })}
          onClose={() => setChosen(null)}
        />
      )}
    </SubPage>
  );
}

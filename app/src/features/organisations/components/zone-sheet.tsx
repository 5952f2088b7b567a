import { useState, type ReactElement } from 'react';
import { Txt } from '@/components/base/txt';
import { LinkCard } from '@/components/content/card';
import { CardList } from '@/components/content/card-list';
import { SearchBox } from '@/components/forms/text-box';
import { Sheet } from '@/components/sheets/sheet';
import { deviceZone } from '@/core/device-zone';
import { zoneText } from '@/core/wording';
import { lazyValue } from '@/delivery/lazy';

const zoneSearch = lazyValue(() => import('../lib/zone-search'));

interface ZoneSheetProps {
  onChoose: (zone: string) => void;
  onClose: () => void;
}

export function ZoneSheet({ onChoose, onClose }: ZoneSheetProps): ReactElement {
  const [search, setSearch] = useState('');
  const zones = zoneSearch.use();
  return (
    <Sheet tall title="Time zone" onClose={onClose}>
      <CardList
        query={{ ...zones, data: zones.data?.searchZones(search, deviceZone()) }}
        header={
          <SearchBox
            label="Search: Time zone"
            placeholder="City or country"
            value={search}
            onChangeText={setSearch}
          />
        }
        card={({ id, places }) => (
          <LinkCard icon="globe-outline" title={zoneText(id)} onPress={() => onChoose(id)}>
            <Txt as="small" colour="muted">
              {places}
            </Txt>
          </LinkCard>
        )}
        empty={{
          icon: 'search-outline',
          title: 'No time zone found',
          hint: 'Try your country, or a large city near you.',
        }}
      />
    </Sheet>
  );
}

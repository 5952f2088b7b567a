import { useState, type ReactElement } from 'react';
import { Icon } from '@/components/base/icon';
import { Column, Row } from '@/components/base/layout';
import { Txt } from '@/components/base/txt';
import { Avatar } from '@/components/content/avatar';
import { Card } from '@/components/content/card';
import { CardList } from '@/components/content/card-list';
import { SearchBox } from '@/components/forms/text-box';
import { useMemberSearch } from '@/features/organisations/api/member-search.api';
import { useSettled } from '@/hooks/use-settled';

/** Asks a manager whom the booking is for. */
export function MemberStep({ onChoose }: { onChoose: (consumerId: string) => void }): ReactElement {
  const [search, setSearch] = useState('');
  const q = useSettled(search.trim());
  return (
    <CardList
      query={useMemberSearch({ q, role: 'consumer' })}
      header={<SearchBox label="Search by name or email" value={search} onChangeText={setSearch} />}
      card={({ id, displayName, email }) => (
        <Card onPress={() => onChoose(id)}>
          <Row gap="m">
            <Avatar name={displayName} />
            <Column fill>
              <Txt as="cardTitle">{displayName}</Txt>
              <Txt as="small" colour="muted">
                {email}
              </Txt>
            </Column>
            <Icon name="chevron-forward" colour="muted" size={18} />
          </Row>
        </Card>
      )}
      empty={
        q
          ? { icon: 'search-outline', title: 'No consumer found', hint: 'Try fewer letters.' }
          : {
              icon: 'people-outline',
              title: 'No consumers yet',
              hint: 'Hand out your code, so that they can join.',
            }
      }
    />
  );
}

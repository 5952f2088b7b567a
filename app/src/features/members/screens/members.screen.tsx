import type { MemberProfile } from '@resource-booking/domain/contract/members.contract';
import { useState, type ReactElement } from 'react';
import { CardList } from '@/components/content/card-list';
import { EitherOr } from '@/components/controls/chip';
import type { EmptyStateProps } from '@/components/feedback/empty-state';
import { SearchBox } from '@/components/forms/text-box';
import { SubPage } from '@/components/pages/page';
import { useMemberSearch } from '@/features/organisations/api/member-search.api';
import { useSettled } from '@/hooks/use-settled';
import { MemberCard } from '../components/member-cards';
import { AllowSheet } from '../components/member-sheets';

const LISTS = [
  { value: 'current', label: 'Current' },
  { value: 'removed', label: 'Removed' },
] as const;

const NOBODY_FOUND: EmptyStateProps = {
  icon: 'search-outline',
  title: 'Nobody found',
  hint: 'Try a part of the name or of the email.',
};
const NOBODY_REMOVED: EmptyStateProps = {
  icon: 'people-outline',
  title: 'Nobody has been removed',
  hint: 'Whoever you remove is listed here, and cannot join until you allow it.',
};

export function MembersScreen(): ReactElement {
  const [search, setSearch] = useState('');
  const [list, setList] = useState<'current' | 'removed'>('current');
  const [allowing, setAllowing] = useState<MemberProfile | null>(null);
  const q = useSettled(search.trim());
  const members = useMemberSearch({ q, removed: list === 'removed' ? 'true' : undefined });
  return (
    <SubPage title="Members">
      <CardList
        query={members}
        header={
          <>
            <SearchBox
              label="Search members"
              placeholder="Name or email"
              value={search}
              onChangeText={setSearch}
            />
            <EitherOr label="Which members" choices={LISTS} value={list} onChange={setList} />
          </>
        }
        card={(member) => <MemberCard member={member} onAllow={() => setAllowing(member)} />}
        empty={q ? NOBODY_FOUND : NOBODY_REMOVED}
      />
      {allowing && <AllowSheet member={allowing} onClose={() => setAllowing(null)} />}
    </SubPage>
  );
}

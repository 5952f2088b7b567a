import type { NativeStackScreenProps } from '@react-navigation/native-stack';
import type { Closure } from '@resource-booking/domain/contract/closures.contract';
import { useState, type ReactElement } from 'react';
import { CardList } from '@/components/content/card-list';
import { RoundButton } from '@/components/controls/button';
import { EitherOr } from '@/components/controls/chip';
import type { EmptyStateProps } from '@/components/feedback/empty-state';
import { SubPage } from '@/components/pages/page';
import type { ManagerRoutes } from '@/core/route-types';
import { useResources } from '@/features/catalogue/api/catalogue.api';
import { useClosures, useEndedClosures } from '../api/closures.api';
import { ClosureCard } from '../components/closure-card';

const LISTS = [
  { value: 'current', label: 'Current' },
  { value: 'ended', label: 'Ended' },
] as const;

const NONE_ENDED: EmptyStateProps = {
  icon: 'lock-closed-outline',
  title: 'None has ended',
  hint: 'A closure moves here after its last date.',
};

export function ClosuresScreen({
  route,
  navigation,
}: NativeStackScreenProps<ManagerRoutes, 'Closures'>): ReactElement {
  const resourceId = route.params?.resourceId;
  const [shown, setShown] = useState<'current' | 'ended'>('current');
  const resources = useResources().data ?? [];
  const current = useClosures();
  const ended = useEndedClosures(resourceId);
  const applies = ({ resourceIds }: Closure): boolean =>
    !resourceId || (resourceIds?.includes(resourceId) ?? true);

  const add = (): void => {
    setShown('current');
    navigation.navigate('ClosureEdit', { resourceId });
  };
  const noneCurrent: EmptyStateProps = {
    icon: 'lock-closed-outline',
    title: 'Nothing is closed',
    hint: 'Close for a holiday, a repair or a weekly event. Members read your reason in place of the times.',
    action: { label: 'New closure', writes: true, onPress: add },
  };

  return (
    <SubPage
      title="Closures"
      subtitle={resources.find(({ id }) => id === resourceId)?.name}
      action={<RoundButton writes look="strong" icon="add" label="Add closure" onPress={add} />}
    >
      <CardList
        query={shown === 'ended' ? ended : { ...current, data: current.data?.filter(applies) }}
        header={<EitherOr label="Closures" choices={LISTS} value={shown} onChange={setShown} />}
        card={(closure) => <ClosureCard closure={closure} resources={resources} />}
        empty={shown === 'ended' ? NONE_ENDED : noneCurrent}
      />
    </SubPage>
  );
}

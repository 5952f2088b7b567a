import type { ReactElement } from 'react';
import { RoundButton } from '@/components/controls/button';
import { LinkCard } from '@/components/content/card';
import { CardList } from '@/components/content/card-list';
import { TabTitle } from '@/components/pages/page';
import { Txt } from '@/components/base/txt';
import type { ManagerRoutes } from '@/core/route-types';
import { countOf } from '@/core/wording';
import { useStack } from '@/hooks/use-stack';
import { useCapabilities, useResources } from '../api/catalogue.api';
import { linkedCapabilities, namesText } from '../lib/capability-text';

export function ResourcesScreen(): ReactElement {
  const stack = useStack<ManagerRoutes>();
  const resources = useResources();
  const capabilities = useCapabilities().data;
  const add = { label: 'Add resource', writes: true, onPress: () => stack.navigate('ResourceEdit') };
  return (
    <CardList
      query={resources}
      header={
        <TabTitle
          title="Resources"
          subtitle={resources.data && countOf(resources.data.length, 'resource')}
          action={<RoundButton {...add} icon="add" look="strong" />}
        />
      }
      card={({ id, name, capabilityIds }) => (
        <LinkCard icon="cube-outline" title={name} onPress={() => stack.navigate('ResourceEdit', { id })}>
          <Txt as="small" colour={capabilityIds.length > 0 ? 'muted' : 'amber'} numberOfLines={2}>
            {capabilityIds.length > 0
              ? namesText(linkedCapabilities(capabilities, capabilityIds))
              : 'Not bookable yet: add its availability'}
          </Txt>
        </LinkCard>
      )}
      empty={{
        icon: 'cube-outline',
        title: 'Add your first resource',
        hint: 'A resource is what people book: a court, an instrument or a room.',
        action: { ...add, label: 'New resource' },
      }}
    />
  );
}

import type { ReactElement } from 'react';
import { Column, Row } from '@/components/base/layout';
import { CardList } from '@/components/content/card-list';
import { Button, RoundButton } from '@/components/controls/button';
import { Staleness } from '@/components/feedback/loaded';
import { SearchBox } from '@/components/forms/text-box';
import { TabTitle } from '@/components/pages/page';
import type { ManagerRoutes } from '@/core/route-types';
import { countOf } from '@/core/wording';
import { useCapabilities, useResources } from '@/features/catalogue/api/catalogue.api';
import { useNameSearch } from '@/features/catalogue/hooks/use-name-search';
import { useToday } from '@/hooks/use-now';
import { useStack } from '@/hooks/use-stack';
import { useIsOffline } from '@/store/reach.store';
import { useRulesByResource } from '../api/rules.api';
import { ResourceCard } from '../components/resource-card';

export function ResourcesScreen(): ReactElement {
  const stack = useStack<ManagerRoutes>();
  const today = useToday();
  const isOffline = useIsOffline();
  const resources = useResources();
  const rules = useRulesByResource();
  const capabilities = useCapabilities().data;
  const { box, isSearching, matches } = useNameSearch(resources.data);
  const total = resources.data?.length ?? 0;
  const add = { label: 'Add resource', writes: true, onPress: () => stack.navigate('ResourceEdit') };
  return (
    <CardList
      query={{
        ...resources,
        data: resources.data && matches,
        refetch: () => Promise.all([resources.refetch(), rules.refetch()]),
      }}
      header={
        <>
          <TabTitle
            title="Resources"
            subtitle={
              resources.data && `${isSearching ? `${matches.length} of ` : ''}${countOf(total, 'resource')}`
            }
            action={<RoundButton {...add} icon="add" look="strong" />}
          />
          {total > 0 && (
            <Row>
              <Column fill>
                <SearchBox label="Search resources" {...box} />
              </Column>
              <Button
                look="quiet"
                icon="ban-outline"
                label="Closures"
                onPress={() => stack.navigate('Closures')}
              />
            </Row>
          )}
          {!isOffline && !resources.error && <Staleness query={rules} />}
        </>
      }
      card={(resource) => (
        <ResourceCard
          resource={resource}
          rules={rules.data && (rules.data.get(resource.id) ?? [])}
          capabilities={capabilities}
          today={today}
          onPress={() => stack.navigate('ResourceEdit', { id: resource.id })}
        />
      )}
      empty={
        total > 0
          ? { icon: 'search-outline', title: 'No resource matches', hint: 'Try fewer letters.' }
          : {
              icon: 'cube-outline',
              title: 'Add your first resource',
              hint: 'A resource is what people book: a court, an instrument or a room.',
              action: { ...add, label: 'New resource' },
            }
      }
    />
  );
}

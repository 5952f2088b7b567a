import type { NativeStackScreenProps } from '@react-navigation/native-stack';
import type { ReactElement } from 'react';
import { NotLoaded, Staleness } from '@/components/feedback/loaded';
import type { ManagerRoutes } from '@/core/route-types';
import { useResources } from '@/features/catalogue/api/catalogue.api';
import { ResourcePage } from '@/features/catalogue/components/resource-page';
import { useRulesByResource } from '../api/rules.api';
import { CopyForm } from '../components/copy-form';

export function CopyHoursScreen({ route }: NativeStackScreenProps<ManagerRoutes, 'CopyHours'>): ReactElement {
  const { resourceId } = route.params;
  const resources = useResources().data;
  const rules = useRulesByResource();
  return (
    <ResourcePage resourceId={resourceId} title="Copy availability">
      {resources && rules.data ? (
        <CopyForm
          fromResourceId={resourceId}
          resources={resources}
          rules={rules.data}
          staleness={<Staleness query={rules} />}
        />
      ) : (
        <NotLoaded query={rules} />
      )}
    </ResourcePage>
  );
}

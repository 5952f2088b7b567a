import type { NativeStackScreenProps } from '@react-navigation/native-stack';
import type { ReactElement } from 'react';
import { EmptyState } from '@/components/feedback/empty-state';
import { Edited, NotLoaded } from '@/components/feedback/loaded';
import type { ManagerRoutes } from '@/core/route-types';
import { useCapabilities } from '@/features/catalogue/api/catalogue.api';
import { ResourcePage } from '@/features/catalogue/components/resource-page';
import { useCapabilityPrompt } from '@/features/catalogue/hooks/use-capability-prompt';
import { useRules } from '../api/rules.api';
import { RuleForm } from '../components/rule-form';

export function RuleEditScreen({ route }: NativeStackScreenProps<ManagerRoutes, 'RuleEdit'>): ReactElement {
  const { resourceId, id } = route.params;
  const rules = useRules(resourceId);
  const capabilities = useCapabilities();
  const { prompt } = useCapabilityPrompt();
  return (
    <ResourcePage resourceId={resourceId} title={id ? 'Edit rule' : 'New rule'}>
      <Edited list={rules} id={id}>
        {(saved) => {
          if (!capabilities.data) return <NotLoaded query={capabilities} />;
          if (capabilities.data.length === 0) return <EmptyState {...prompt} />;
          return <RuleForm resourceId={resourceId} saved={saved} capabilities={capabilities.data} />;
        }}
      </Edited>
    </ResourcePage>
  );
}

import type { NativeStackScreenProps } from '@react-navigation/native-stack';
import type { ReactElement } from 'react';
import { RoundButton } from '@/components/controls/button';
import { CardList } from '@/components/content/card-list';
import { itemOf } from '@/components/feedback/loaded';
import { SubPage } from '@/components/pages/page';
import { ZoneNote } from '@/components/content/zone-note';
import type { ManagerRoutes } from '@/core/route-types';
import { useCapabilities, useResources } from '@/features/catalogue/api/catalogue.api';
import { linkedCapabilities, namesText } from '@/features/catalogue/lib/capability-text';
import { useCapabilityPrompt } from '@/features/catalogue/hooks/use-capability-prompt';
import { useRules } from '../api/rules.api';
import { RuleCard } from '../components/rule-card';

export function AvailabilityScreen({
  route,
  navigation,
}: NativeStackScreenProps<ManagerRoutes, 'Availability'>): ReactElement {
  const { resourceId } = route.params;
  const resource = itemOf(useResources(), resourceId);
  const rules = useRules(resourceId);
  const capabilities = useCapabilities().data;
  const { prompt } = useCapabilityPrompt();
  const lacksCapability = capabilities?.length === 0;
  const add = { writes: true, onPress: () => navigation.navigate('RuleEdit', { resourceId }) };
  return (
    <SubPage
      title="Availability"
      subtitle={resource.data?.name}
      action={!lacksCapability && <RoundButton {...add} label="Add rule" icon="add" look="strong" />}
    >
      <CardList
        query={rules}
        header={<ZoneNote />}
        card={(rule) => (
          <RuleCard
            rule={rule}
            capabilityNames={namesText(linkedCapabilities(capabilities, rule.capabilityIds))}
            onPress={() => navigation.navigate('RuleEdit', { resourceId, id: rule.id })}
          />
        )}
        empty={
          lacksCapability
            ? prompt
            : {
                icon: 'time-outline',
                title: 'Not bookable yet',
                hint: 'Add a rule to say on which days and hours it can be booked.',
                action: { ...add, label: 'New rule' },
              }
        }
      />
    </SubPage>
  );
}

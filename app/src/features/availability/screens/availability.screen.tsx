import type { NativeStackScreenProps } from '@react-navigation/native-stack';
import { hasEnded } from '@resource-booking/domain/rule-copy';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Row } from '@/components/base/layout';
import { CardList } from '@/components/content/card-list';
import { ZoneNote } from '@/components/content/zone-note';
import { Button, RoundButton } from '@/components/controls/button';
import type { ManagerRoutes } from '@/core/route-types';
import { useCapabilities, useResources } from '@/features/catalogue/api/catalogue.api';
import { ResourcePage } from '@/features/catalogue/components/resource-page';
import { useCapabilityPrompt } from '@/features/catalogue/hooks/use-capability-prompt';
import { useToday } from '@/hooks/use-now';
import { useRules } from '../api/rules.api';
import { OutsideHoursNote } from '../components/outside-hours-note';
import { RuleCard } from '../components/rule-card';

const styles = StyleSheet.create({ link: { flexGrow: 1 } });

export function AvailabilityScreen({
  route,
  navigation,
}: NativeStackScreenProps<ManagerRoutes, 'Availability'>): ReactElement {
  const { resourceId } = route.params;
  const today = useToday();
  const rules = useRules(resourceId);
  const capabilities = useCapabilities().data;
  const hasOthers = useResources().data?.some(({ id }) => id !== resourceId);
  const { prompt } = useCapabilityPrompt();
  const lacksCapability = capabilities?.length === 0;
  const add = { writes: true, onPress: () => navigation.navigate('RuleEdit', { resourceId }) };
  const link = { compact: true, look: 'quiet', style: styles.link } as const;
  return (
    <ResourcePage
      resourceId={resourceId}
      title="Availability"
      action={!lacksCapability && <RoundButton {...add} label="Add rule" icon="add" look="strong" />}
    >
      <CardList
        query={rules}
        header={
          <>
            <Row wrap>
              <Button
                {...link}
                icon="ban-outline"
                label="Closures"
                onPress={() => navigation.navigate('Closures', { resourceId })}
              />
              {hasOthers && (
                <Button
                  {...link}
                  writes
                  icon="copy-outline"
                  label="Copy to others"
                  disabled={!rules.data?.some((rule) => !hasEnded(rule, today))}
                  onPress={() => navigation.navigate('CopyHours', { resourceId })}
                />
              )}
            </Row>
            <OutsideHoursNote resourceId={resourceId} />
            <ZoneNote />
          </>
        }
        card={(rule) => (
          <RuleCard
            rule={rule}
            capabilities={capabilities}
            today={today}
            onPress={() => navigation.navigate('RuleEdit', { resourceId, id: rule.id })}
          />
        )}
        empty={
          lacksCapability
            ? prompt
            : {
                icon: 'time-outline',
                title: 'Not bookable yet',
                hint: `Add a rule to say on which days and hours it can be booked${hasOthers ? ", or copy another resource's from its Availability" : ''}.`,
                action: { ...add, label: 'New rule' },
              }
        }
      />
    </ResourcePage>
  );
}

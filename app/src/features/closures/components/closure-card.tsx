import type { Closure } from '@resource-booking/domain/contract/closures.contract';
import type { Named } from '@resource-booking/domain/contract/schedule.contract';
import type { ReactElement } from 'react';
import { LinkCard } from '@/components/content/card';
import { FactLine } from '@/components/content/fact-line';
import type { ManagerRoutes } from '@/core/route-types';
import { periodText } from '@/features/availability/lib/rule-text';
import { useStack } from '@/hooks/use-stack';
import { resourcesText, timesText } from '../lib/closure-text';

interface ClosureCardProps {
  closure: Closure;
  resources: readonly Named[];
}

export function ClosureCard({ closure, resources }: ClosureCardProps): ReactElement {
  const stack = useStack<ManagerRoutes>();
  return (
    <LinkCard
      icon="lock-closed-outline"
      title={closure.reason}
      onPress={() => stack.navigate('ClosureEdit', { id: closure.id })}
    >
      <FactLine icon="cube-outline" text={resourcesText(closure.resourceIds, resources)} lines={2} />
      <FactLine icon="calendar-outline" text={periodText(closure) ?? ''} />
      <FactLine icon="time-outline" text={timesText(closure)} />
    </LinkCard>
  );
}

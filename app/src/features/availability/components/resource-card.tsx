import type { Rule } from '@resource-booking/domain/contract/availability.contract';
import type { Capability, Resource } from '@resource-booking/domain/contract/catalogue.contract';
import { hasEnded } from '@resource-booking/domain/rule-copy';
import type { ReactElement } from 'react';
import { Txt } from '@/components/base/txt';
import { LinkCard } from '@/components/content/card';
import { linkedCapabilities, namesText } from '@/features/catalogue/lib/capability-text';
import { unbookableText } from '../lib/rule-faults';
import { hoursSummary } from '../lib/rule-text';

interface ResourceCardProps {
  resource: Resource;
  /** Missing until they have loaded. */
  rules: readonly Rule[] | undefined;
  capabilities: readonly Capability[] | undefined;
  today: string;
  onPress: () => void;
}

export function ResourceCard({
  resource,
  rules,
  capabilities,
  today,
  onPress,
}: ResourceCardProps): ReactElement {
  const current = rules?.filter((rule) => !hasEnded(rule, today));
  const warning = rules && unbookableText(rules, capabilities, today);
  const offeredIds = current?.flatMap((rule) => rule.capabilityIds) ?? resource.capabilityIds;
  return (
    <LinkCard icon="cube-outline" title={resource.name} onPress={onPress}>
      {current && current.length > 0 && (
        <Txt as="small" colour="soft">
          {hoursSummary(current, today)}
        </Txt>
      )}
      <Txt as="small" colour={warning ? 'amber' : 'muted'} numberOfLines={2}>
        {warning ?? namesText(linkedCapabilities(capabilities, offeredIds))}
      </Txt>
    </LinkCard>
  );
}

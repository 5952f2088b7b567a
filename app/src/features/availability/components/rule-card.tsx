import type { Rule } from '@resource-booking/domain/contract/availability.contract';
import type { Capability } from '@resource-booking/domain/contract/catalogue.contract';
import { hasEnded } from '@resource-booking/domain/rule-copy';
import type { ReactElement } from 'react';
import { Card } from '@/components/content/card';
import { FactLine } from '@/components/content/fact-line';
import { Column, Row } from '@/components/base/layout';
import { Pill } from '@/components/content/pill';
import { Txt } from '@/components/base/txt';
import { linkedCapabilities, namesText } from '@/features/catalogue/lib/capability-text';
import { misfitText } from '../lib/rule-faults';
import { isSingleDay, KIND_NAMES, periodText, weekdaysText } from '../lib/rule-text';

interface RuleCardProps {
  rule: Rule;
  capabilities: readonly Capability[] | undefined;
  today: string;
  onPress: () => void;
}

export function RuleCard({ rule, capabilities, today, onPress }: RuleCardProps): ReactElement {
  const period = periodText(rule);
  const isOver = hasEnded(rule, today);
  const warning = !isOver && misfitText(rule, capabilities);
  return (
    <Card onPress={onPress}>
      <Column gap="xs">
        <Row>
          <Column fill>
            <Txt as="time">
              {rule.dayStart}–{rule.dayEnd}
            </Txt>
          </Column>
          {isOver && <Pill text="Ended" tone="muted" />}
          <Pill text={KIND_NAMES[rule.kind]} tone={rule.kind === 'one_off' ? 'amber' : 'accent'} />
        </Row>
        {!isSingleDay(rule) && <FactLine icon="repeat-outline" text={weekdaysText(rule.weekdays)} />}
        {period && <FactLine icon="calendar-outline" text={period} />}
        <FactLine
          icon="timer-outline"
          text={namesText(linkedCapabilities(capabilities, rule.capabilityIds))}
          lines={2}
        />
        {warning && (
          <Txt as="small" colour="amber">
            {warning}
          </Txt>
        )}
      </Column>
    </Card>
  );
}

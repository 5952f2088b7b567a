import type { Rule } from '@resource-booking/domain/availability.contract';
import type { ReactElement } from 'react';
import { Card } from '@/components/content/card';
import { FactLine } from '@/components/content/fact-line';
import { Column, Row } from '@/components/base/layout';
import { Pill } from '@/components/content/pill';
import { Txt } from '@/components/base/txt';
import { KIND_NAMES, periodText, weekdaysText } from '../lib/rule-text';

interface RuleCardProps {
  rule: Rule;
  capabilityNames: string;
  onPress: () => void;
}

export function RuleCard({ rule, capabilityNames, onPress }: RuleCardProps): ReactElement {
  const period = periodText(rule);
  const isSingleDay = rule.validFrom !== null && rule.validFrom === rule.validTo;
  return (
    <Card onPress={onPress}>
      <Column gap="xs">
        <Row>
          <Column fill>
            <Txt as="time">
              {rule.dayStart}–{rule.dayEnd}
            </Txt>
          </Column>
          <Pill text={KIND_NAMES[rule.kind]} tone={rule.kind === 'one_off' ? 'amber' : 'accent'} />
        </Row>
        {!isSingleDay && <FactLine icon="repeat-outline" text={weekdaysText(rule.weekdays)} />}
        {period && <FactLine icon="calendar-outline" text={period} />}
        <FactLine icon="timer-outline" text={capabilityNames} lines={2} />
      </Column>
    </Card>
  );
}

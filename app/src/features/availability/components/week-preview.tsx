import { ruleInputSchema, type RuleInput } from '@resource-booking/domain/availability.contract';
import { type RulePreview } from '@resource-booking/domain/schedule.contract';
import type { Capability } from '@resource-booking/domain/catalogue.contract';
import type { ReactElement } from 'react';
import { Callout } from '@/components/feedback/callout';
import { Column } from '@/components/base/layout';
import { Loaded } from '@/components/feedback/loaded';
import { RowGroup } from '@/components/content/row-group';
import { Txt } from '@/components/base/txt';
import { countOf, shortDate } from '@/core/wording';
import { useRulePreview } from '../api/rules.api';

const MOST_TIMES = 24;

interface PreviewProps {
  rule: RuleInput;
  capabilities: readonly Capability[];
}

function startsText(slots: RulePreview['items']): string {
  const starts = slots.map((slot) => slot.localStart);
  if (starts.length <= MOST_TIMES) return starts.join(', ');
  return `${starts.slice(0, 4).join(', ')} … ${starts.at(-1)} (${countOf(starts.length, 'slot')})`;
}

function PreviewDays({ rule, capabilities }: PreviewProps): ReactElement {
  return (
    <Loaded query={useRulePreview(rule)}>
      {({ items, reason }) =>
        items.length === 0 ? (
          <Callout tone="amber" text={reason} />
        ) : (
          <RowGroup>
            {[...new Set(items.map((slot) => slot.localDate))].map((date) => (
              <Column key={date} gap="xxs">
                <Txt as="strong">{shortDate(date)}</Txt>
                {capabilities.map(({ id, name }) => {
                  const slots = items.filter((slot) => slot.localDate === date && slot.capabilityId === id);
                  return (
                    slots.length > 0 && (
                      <Txt key={id} as="small" colour="soft">
                        {name}: {startsText(slots)}
                      </Txt>
                    )
                  );
                })}
              </Column>
            ))}
          </RowGroup>
        )
      }
    </Loaded>
  );
}

/** The slots that the unsaved rule gives in the next week, or why it gives none. */
export function WeekPreview({ rule, capabilities }: PreviewProps): ReactElement {
  const { data, error } = ruleInputSchema.safeParse(rule);
  if (error) return <Callout tone="amber" text={`No preview yet. ${error.issues[0]?.message}`} />;
  return <PreviewDays rule={data} capabilities={capabilities} />;
}

import type { RuleInput } from '@resource-booking/domain/contract/availability.contract';
import type { Capability } from '@resource-booking/domain/contract/catalogue.contract';
import { useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Column } from '@/components/base/layout';
import { Txt } from '@/components/base/txt';
import { Card } from '@/components/content/card';
import { Callout } from '@/components/feedback/callout';
import { Loaded } from '@/components/feedback/loaded';
import { ChoicePicker } from '@/components/forms/choice-picker';
import { SPACE } from '@/constants/theme';
import { countOf, hoursText, shortDate } from '@/core/wording';
import { linkedCapabilities } from '@/features/catalogue/lib/capability-text';
import { useToday } from '@/hooks/use-now';
import { useIsOffline } from '@/store/reach.store';
import { useRulePreview } from '../api/rules.api';
import { ruleDraftSchema } from '../lib/rule-draft';
import { chartDays, fullestDay, type ChartDay } from '../lib/week-chart';
import { WeekChart } from './week-chart';

// It keeps the week's height while the next one loads, so that the form does not jump.
const styles = StyleSheet.create({ card: { gap: SPACE.m, minHeight: 416, justifyContent: 'center' } });

function DayTimes({ day: { date, slots, closed }, name }: { day: ChartDay; name: string }): ReactElement {
  return (
    <Column gap="xxs">
      <Txt as="strong">
        {shortDate(date)} · {slots.length > 0 ? countOf(slots.length, 'slot') : 'no slots'}
      </Txt>
      {slots.length > 0 && (
        <Txt as="small" colour="soft">
          {name}: {slots.map(({ localStart }) => localStart).join(', ')}
        </Txt>
      )}
      {closed.map((time) => (
        <Txt key={time.closureId} as="small" colour="amber">
          Closed {hoursText(time)}: {time.reason}
        </Txt>
      ))}
    </Column>
  );
}

function Week({ rule, capability }: { rule: RuleInput; capability: Capability }): ReactElement {
  const today = useToday();
  const [date, setDate] = useState<string>();
  // One capability's week is always a single page.
  const preview = useRulePreview({ ...rule, capabilityIds: [capability.id] });
  return (
    <Card style={styles.card}>
      <Loaded query={preview}>
        {(week) => {
          const days = chartDays(week, rule, today);
          const day = days.find((other) => other.date === date) ?? fullestDay(days);
          return (
            <>
              <Callout tone="amber" text={week.reason} />
              <WeekChart hours={rule} days={days} chosenDate={day.date} onChoose={setDate} />
              <DayTimes day={day} name={capability.name} />
            </>
          );
        }}
      </Loaded>
    </Card>
  );
}

interface WeekPreviewProps {
  draft: RuleInput;
  capabilities: readonly Capability[];
}

/** The slots that the unsaved rule gives in the next week, or why it gives none. */
export function WeekPreview({ draft, capabilities }: WeekPreviewProps): ReactElement {
  const isOffline = useIsOffline();
  const [chosenId, setChosenId] = useState<string>();
  const linked = linkedCapabilities(capabilities, draft.capabilityIds);
  const capability = linked.find(({ id }) => id === chosenId) ?? linked[0];
  const rule = ruleDraftSchema.safeParse(draft).data;

  if (isOffline) return <Callout tone="accent" text="The preview returns when the server can be reached." />;
  if (!capability) return <Callout tone="accent" text="Choose a capability to see its slots." />;
  if (!rule) return <Callout tone="accent" text="Correct the field marked above to see the slots." />;
  return (
    <>
      {linked.length > 1 && (
        <ChoicePicker
          label="Capability to preview"
          choices={linked.map(({ id, name }) => ({ value: id, label: name }))}
          value={capability.id}
          onChange={setChosenId}
        />
      )}
      <Week rule={rule} capability={capability} />
    </>
  );
}

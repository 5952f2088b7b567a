import {
  MOST_COPY_TARGETS,
  type CopyInput,
  type Rule,
} from '@resource-booking/domain/contract/availability.contract';
import type { Resource } from '@resource-booking/domain/contract/catalogue.contract';
import { lackingOf, rulesToCopy } from '@resource-booking/domain/rule-copy';
import { useMemo, useState, type ReactElement } from 'react';
import { Column } from '@/components/base/layout';
import { Txt } from '@/components/base/txt';
import { RowGroup } from '@/components/content/row-group';
import { Button } from '@/components/controls/button';
import { EmptyState } from '@/components/feedback/empty-state';
import { WriteStatus } from '@/components/feedback/write-status';
import { Dock, Section } from '@/components/pages/page';
import { useCapabilities } from '@/features/catalogue/api/catalogue.api';
import { ResourceChecklist } from '@/features/catalogue/components/resource-checklist';
import { linkedCapabilities, namesText } from '@/features/catalogue/lib/capability-text';
import { useToday } from '@/hooks/use-now';
import { useLeave } from '@/hooks/use-stack';
import { useWriter } from '@/hooks/use-writer';
import { copyRules } from '../api/rules.api';
import { additionText, copiedText, targetText } from '../lib/copy-text';
import { ruleLine } from '../lib/rule-text';

interface CopyFormProps {
  fromResourceId: string;
  resources: readonly Resource[];
  rules: ReadonlyMap<string, Rule[]>;
  staleness: ReactElement;
}

export function CopyForm({ fromResourceId, resources, rules, staleness }: CopyFormProps): ReactElement {
  const today = useToday();
  const capabilities = useCapabilities().data;
  const [ticked, setTicked] = useState<readonly string[]>([]);
  const write = useWriter({
    name: 'copy',
    wording: { doing: 'Copying the availability', done: 'Availability copied' },
    send: (input: CopyInput, call) => copyRules(input, call),
    doneText: copiedText,
    onDone: useLeave(),
  });

  const copied = useMemo(
    () => rulesToCopy(rules.get(fromResourceId) ?? [], today),
    [rules, fromResourceId, today],
  );
  const targets = useMemo(() => {
    const lackedBy = lackingOf(copied);
    return resources
      .filter(({ id }) => id !== fromResourceId)
      .map(({ id, name }) => {
        const held = rules.get(id) ?? [];
        const adds = lackedBy(held).length;
        return { id, name, adds, disabled: adds === 0, detail: targetText(adds, held.length) };
      });
  }, [copied, resources, rules, fromResourceId]);

  // One that was deleted or given these rules meanwhile drops out.
  const tickedIds = new Set(ticked);
  const chosen = targets.filter(({ id, disabled }) => tickedIds.has(id) && !disabled);
  const toResourceIds = chosen.map(({ id }) => id);
  const rulesAdded = chosen.reduce((sum, { adds }) => sum + adds, 0);

  if (copied.length === 0)
    return (
      <EmptyState
        icon="time-outline"
        title="Nothing to copy"
        hint="This resource has no current rule. Add one first."
      />
    );
  return (
    <>
      <Column fill>
        <ResourceChecklist
          resources={targets}
          value={toResourceIds}
          onChange={setTicked}
          header={
            <Section title="What is copied">
              {staleness}
              <RowGroup>
                {copied.map((rule) => (
                  <Column key={rule.id}>
                    <Txt as="strong">{ruleLine(rule, today)}</Txt>
                    <Txt as="small" colour="muted">
                      {namesText(linkedCapabilities(capabilities, rule.capabilityIds))}
                    </Txt>
                  </Column>
                ))}
              </RowGroup>
            </Section>
          }
        />
      </Column>
      <Dock>
        <WriteStatus write={write} />
        <Txt colour="soft" aria-live="polite">
          {additionText({ rulesAdded, resourcesChanged: chosen.length })}
        </Txt>
        <Button
          writes
          label="Copy"
          busy={write.isBusy}
          disabled={chosen.length === 0 || chosen.length > MOST_COPY_TARGETS}
          onPress={() => write.run({ fromResourceId, toResourceIds })}
        />
      </Dock>
    </>
  );
}

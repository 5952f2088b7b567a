import { ruleInputSchema, type Rule, type RuleInput } from '@resource-booking/domain/availability.contract';
import type { Capability } from '@resource-booking/domain/catalogue.contract';
import type { ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import { FieldPanel } from '@/components/content/card';
import { Chip } from '@/components/controls/chip';
import { DeleteRow } from '@/components/content/delete-row';
import { EditorBody } from '@/components/forms/editor';
import { LabelledField } from '@/components/forms/field';
import { Row } from '@/components/base/layout';
import { Section } from '@/components/pages/page';
import { RowGroup } from '@/components/content/row-group';
import { WriteSheet } from '@/components/sheets/write-sheet';
import { ZoneNote } from '@/components/content/zone-note';
import { useFinish } from '@/hooks/use-stack';
import { useWriteForm } from '@/hooks/use-write-form';
import { linkedCapabilities } from '@/features/catalogue/lib/capability-text';
import { deleteRule, saveRule } from '../api/rules.api';
import { toggled, WORKING_HOURS, type RulePartProps } from '../lib/rule-draft';
import { RuleHours } from './rule-hours';
import { RulePeriod } from './rule-period';
import { WORKING_DAYS } from '../lib/rule-text';
import { RuleWeekdays } from './rule-weekdays';
import { WeekPreview } from './week-preview';

interface RuleFormProps {
  resourceId: string;
  saved: Rule | undefined;
  capabilities: readonly Capability[];
}

function DeleteRuleRow({ id }: { id: string }): ReactElement {
  const finish = useFinish('Rule deleted');
  return (
    <RowGroup>
      <DeleteRow
        title="Delete rule"
        sheet={(close) => (
          <WriteSheet
            title="Delete this rule?"
            text="Its times can no longer be booked. Existing bookings stay."
            no="Keep it"
            yes="Delete"
            send={() => deleteRule(id).then(finish)}
            onClose={close}
          />
        )}
      />
    </RowGroup>
  );
}

export function RuleForm({ resourceId, saved, capabilities }: RuleFormProps): ReactElement {
  const values: RuleInput = saved ?? {
    ...WORKING_HOURS,
    resourceId,
    kind: 'recurring',
    capabilityIds: capabilities.length === 1 ? capabilities.map(({ id }) => id) : [],
    weekdays: WORKING_DAYS,
    validFrom: null,
    validTo: null,
  };
  const form = useWriteForm({
    schema: ruleInputSchema,
    values,
    send: (body) => saveRule(saved?.id, body),
    onSaved: useFinish('Rule saved'),
  });
  const rule = { ...values, ...useWatch({ control: form.control }) };
  const { errors, isSubmitted } = form.formState;
  const change = (changes: Partial<RuleInput>): void => {
    form.setValues(changes, { shouldDirty: true });
    // One field's error is often cured at another.
    if (isSubmitted) void form.trigger();
  };
  // Another manager may have deleted one meanwhile, and it would have no chip to untick.
  const linkedIds = linkedCapabilities(capabilities, rule.capabilityIds).map(({ id }) => id);
  const part: RulePartProps = { rule, errors, change };
  // The field at fault may have scrolled out of view.
  const problem = form.problem ?? Object.values(errors)[0]?.message;

  return (
    <EditorBody form={{ ...form, problem }}>
      <FieldPanel>
        <LabelledField label="Capabilities" error={errors.capabilityIds?.message}>
          <Row wrap role="group" aria-label="Capabilities">
            {capabilities.map(({ id, name }) => (
              <Chip
                key={id}
                role="checkbox"
                label={name}
                checked={rule.capabilityIds.includes(id)}
                onPress={() => change({ capabilityIds: toggled(linkedIds, id) })}
              />
            ))}
          </Row>
        </LabelledField>
        <RuleWeekdays {...part} />
        <RuleHours {...part} />
        <ZoneNote />
      </FieldPanel>
      <Section title="Dates">
        <FieldPanel>
          <RulePeriod {...part} />
        </FieldPanel>
      </Section>
      <Section title="Preview: the next 7 days">
        <WeekPreview rule={rule} capabilities={capabilities} />
      </Section>
      {saved && <DeleteRuleRow id={saved.id} />}
    </EditorBody>
  );
}

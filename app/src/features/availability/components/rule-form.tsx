import type { ReactElement } from 'react';
import { Row } from '@/components/base/layout';
import { FieldPanel } from '@/components/content/card';
import { DeleteRow } from '@/components/content/delete-row';
import { RowGroup } from '@/components/content/row-group';
import { ZoneNote } from '@/components/content/zone-note';
import { Button } from '@/components/controls/button';
import { Chip } from '@/components/controls/chip';
import { Callout } from '@/components/feedback/callout';
import { EditorBody } from '@/components/forms/editor';
import { LabelledField } from '@/components/forms/field';
import { Section } from '@/components/pages/page';
import { ConfirmSheet } from '@/components/sheets/confirm-sheet';
import type { ManagerRoutes } from '@/core/route-types';
import { toggled } from '@/features/catalogue/lib/toggled';
import { useStack } from '@/hooks/use-stack';
import { deleteRule } from '../api/rules.api';
import { useRuleForm, type RuleSubject } from '../hooks/use-rule-form';
import { ALL_DAY, ownWeekday, skippedWeekdays, WORKING_HOURS } from '../lib/rule-draft';
import { weekdayNames } from '../lib/rule-text';
import { HoursField } from './hours-field';
import { RulePeriod } from './rule-period';
import { WeekPreview } from './week-preview';
import { WeekdaysField } from './weekdays-field';

export function RuleForm(subject: RuleSubject): ReactElement {
  const { resourceId, saved, capabilities } = subject;
  const stack = useStack<ManagerRoutes>();
  // That screen says how many bookings now lie outside the hours.
  const showAvailability = (): void => {
    if (stack.isFocused()) stack.popTo('Availability', { resourceId });
  };
  const form = useRuleForm(subject, showAvailability);
  const { draft, change } = form;
  const { errors, isSubmitted } = form.formState;
  const skipped = skippedWeekdays(draft);

  return (
    <EditorBody form={form}>
      <FieldPanel>
        <LabelledField label="Capabilities" error={isSubmitted ? errors.capabilityIds?.message : undefined}>
          <Row wrap role="group" aria-label="Capabilities">
            {capabilities.map(({ id, name }) => (
              <Chip
                key={id}
                role="checkbox"
                label={name}
                checked={draft.capabilityIds.includes(id)}
                onPress={() => change({ capabilityIds: toggled(draft.capabilityIds, id) })}
              />
            ))}
          </Row>
        </LabelledField>
        <WeekdaysField
          value={draft.weekdays}
          fixed={ownWeekday(draft)}
          error={errors.weekdays?.message}
          onChange={(weekdays) => change({ weekdays })}
        />
        <HoursField value={draft} errors={errors} onChange={change} />
        <Row wrap>
          <Chip role="button" label="Working hours" onPress={() => change(WORKING_HOURS)} />
          <Chip role="button" label="All day" onPress={() => change(ALL_DAY)} />
        </Row>
        <ZoneNote />
      </FieldPanel>
      <Section title="Dates">
        <FieldPanel>
          <RulePeriod value={draft} errors={errors} onChange={change} />
          {skipped.length > 0 && (
            <Callout
              tone="accent"
              text={`These dates also hold ${weekdayNames(skipped)}, which the weekdays above leave out.`}
            >
              <Button
                look="link"
                label="Include"
                onPress={() => change({ weekdays: [...draft.weekdays, ...skipped].sort() })}
              />
            </Callout>
          )}
          {draft.kind === 'one_off' && (
            <Callout
              tone="accent"
              text="A one-off only adds time. To take time away, for a holiday or a repair, add a closure."
            >
              <Button
                look="link"
                label="Closures"
                onPress={() => stack.navigate('Closures', { resourceId })}
              />
            </Callout>
          )}
        </FieldPanel>
      </Section>
      <Section title="Preview: the next 7 days">
        <WeekPreview draft={draft} capabilities={capabilities} />
      </Section>
      {saved && (
        <RowGroup>
          <DeleteRow
            title="Delete rule"
            sheet={(close) => (
              <ConfirmSheet
                title="Delete this rule?"
                text="Its times can no longer be booked. Existing bookings stay."
                no="Keep it"
                yes="Delete"
                write={{
                  name: 'rule',
                  wording: { doing: 'Deleting the rule', done: 'Rule deleted' },
                  send: (call) => deleteRule(saved, call),
                  onDone: showAvailability,
                }}
                onClose={close}
              />
            )}
          />
        </RowGroup>
      )}
    </EditorBody>
  );
}

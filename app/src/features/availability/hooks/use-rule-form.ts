import type { Rule, RuleInput } from '@resource-booking/domain/contract/availability.contract';
import type { Capability } from '@resource-booking/domain/contract/catalogue.contract';
import { useEditForm, type EditForm } from '@/hooks/use-edit-form';
import { readRule, saveRule } from '../api/rules.api';
import { draftOf, newDraft, ruleDraftSchema } from '../lib/rule-draft';
import { describeRule } from '../lib/rule-text';

export interface RuleSubject {
  resourceId: string;
  saved: Rule | undefined;
  capabilities: readonly Capability[];
}

interface RuleFormState extends EditForm<RuleInput, RuleInput> {
  change: (changes: Partial<RuleInput>) => void;
}

const FIELD_NAMES: Record<string, string> = {
  capabilityIds: 'the capabilities',
  weekdays: 'the weekdays',
  dayStart: 'the start time',
  dayEnd: 'the end time',
  validFrom: 'the first date',
  validTo: 'the last date',
};

export function useRuleForm(
  { resourceId, saved, capabilities }: RuleSubject,
  onDone: () => void,
): RuleFormState {
  // A capability that was deleted meanwhile has no chip to untick. One that the stored rule links may only be newer than the list.
  const exists = (id: string): boolean =>
    form.base.capabilityIds.includes(id) || capabilities.some((capability) => capability.id === id);

  const form: EditForm<RuleInput, RuleInput> = useEditForm({
    name: 'rule',
    schema: ruleDraftSchema,
    wording: { doing: 'Saving the rule', done: 'Rule saved' },
    saved,
    valuesOf: (rule) => (rule ? draftOf(rule) : newDraft(resourceId, capabilities)),
    send: (rule, call, basedOn) =>
      saveRule({ ...rule, capabilityIds: rule.capabilityIds.filter(exists) }, call, basedOn),
    read: readRule,
    describe: (rule) => describeRule(rule, capabilities),
    onDone,
  });

  // The field at fault may have scrolled out of view.
  const { errors, isSubmitted } = form.formState;
  const [wrong] = isSubmitted ? Object.keys(errors) : [];
  return {
    ...form,
    problem: form.problem ?? (wrong && `Not saved. Check ${FIELD_NAMES[wrong]}.`),
    change(changes) {
      form.setValues(changes, { shouldDirty: true });
      // One field's error is often cured at another.
      void form.trigger();
    },
  };
}

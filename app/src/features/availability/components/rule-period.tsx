import type { RuleInput } from '@resource-booking/domain/availability.contract';
import type { ReactElement } from 'react';
import { Button, RoundButton } from '@/components/controls/button';
import { EitherOr } from '@/components/controls/chip';
import { LabelledField } from '@/components/forms/field';
import { Column, Row } from '@/components/base/layout';
import { MomentPicker } from '@/components/forms/moment-picker';
import { useToday } from '@/hooks/use-now';
import type { RulePartProps } from '../lib/rule-draft';
import { EVERY_DAY, KIND_NAMES } from '../lib/rule-text';

const KINDS = (['recurring', 'one_off'] as const).map((value) => ({ value, label: KIND_NAMES[value] }));

interface BoundProps {
  label: string;
  value: string | null;
  /** Where the picker starts. */
  suggested: string;
  isOptional: boolean;
  error: string | undefined;
  onChange: (date: string | null) => void;
}

function Bound({ label, value, suggested, isOptional, error, onChange }: BoundProps): ReactElement {
  const name = label.toLowerCase();
  if (!value)
    return (
      <Button
        compact
        look="quiet"
        icon="calendar-outline"
        label={`Set a ${name}`}
        onPress={() => onChange(suggested)}
      />
    );
  return (
    <LabelledField label={label} error={error}>
      <Row>
        <Column fill>
          <MomentPicker label={label} mode="date" value={value} onChange={onChange} />
        </Column>
        {isOptional && (
          <RoundButton icon="close" label={`Remove the ${name}`} onPress={() => onChange(null)} />
        )}
      </Row>
    </LabelledField>
  );
}

/** Recurring or one-off, and the dates between which the rule holds. */
export function RulePeriod({ rule, errors, change }: RulePartProps): ReactElement {
  const today = useToday();
  const isOptional = rule.kind === 'recurring';

  const changeKind = (kind: RuleInput['kind']): void => {
    if (kind === rule.kind) return;
    const day = rule.validFrom ?? today;
    if (kind === 'one_off')
      change({ kind, validFrom: day, validTo: rule.validTo ?? day, weekdays: EVERY_DAY });
    else change({ kind, validFrom: null, validTo: null });
  };
  // A single day stays a single day when it is moved.
  const changeFirst = (validFrom: string | null): void =>
    change(
      !isOptional && rule.validTo === rule.validFrom ? { validFrom, validTo: validFrom } : { validFrom },
    );

  return (
    <Column gap="m">
      <EitherOr label="Type" choices={KINDS} value={rule.kind} onChange={changeKind} />
      <Bound
        label="First date"
        value={rule.validFrom}
        suggested={today}
        isOptional={isOptional}
        error={errors.validFrom?.message}
        onChange={changeFirst}
      />
      <Bound
        label="Last date"
        value={rule.validTo}
        suggested={rule.validFrom ?? today}
        isOptional={isOptional}
        error={errors.validTo?.message}
        onChange={(validTo) => change({ validTo })}
      />
    </Column>
  );
}

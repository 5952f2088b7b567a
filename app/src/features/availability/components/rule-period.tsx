import type { RuleInput } from '@resource-booking/domain/contract/availability.contract';
import { useState, type ReactElement } from 'react';
import type { FieldErrors } from 'react-hook-form';
import { Column } from '@/components/base/layout';
import { EitherOr } from '@/components/controls/chip';
import { useToday } from '@/hooks/use-now';
import { isSingleDay, KIND_NAMES } from '../lib/rule-text';
import { DateField } from './date-field';

type Dates = Pick<RuleInput, 'validFrom' | 'validTo'>;

interface RulePeriodProps {
  value: Dates & Pick<RuleInput, 'kind'>;
  onChange: (changes: Partial<RuleInput>) => void;
  errors: FieldErrors<Dates>;
}

const KINDS = (['recurring', 'one_off'] as const).map((value) => ({ value, label: KIND_NAMES[value] }));

/** Recurring or one-off, and the dates between which the rule holds. */
export function RulePeriod({ value, onChange, errors }: RulePeriodProps): ReactElement {
  const { kind, validFrom, validTo } = value;
  const today = useToday();
  const isOptional = kind === 'recurring';
  // A one-off needs both dates. Those filled in for it go again with it, unless the user has changed them.
  const [filling, setFilling] = useState<{ before: Dates; after: Dates }>();

  const changeKind = (next: RuleInput['kind']): void => {
    if (next === kind) return;
    if (next === 'recurring') {
      const isUntouched = filling?.after.validFrom === validFrom && filling.after.validTo === validTo;
      return onChange({ kind: next, ...(isUntouched && filling.before) });
    }
    const first = validFrom ?? (validTo && validTo < today ? validTo : today);
    const after = { validFrom: first, validTo: validTo ?? first };
    setFilling({ before: { validFrom, validTo }, after });
    onChange({ kind: next, ...after });
  };
  // A single day stays a single day when it is moved.
  const changeFirst = (date: string | null): void =>
    onChange(!isOptional && isSingleDay(value) ? { validFrom: date, validTo: date } : { validFrom: date });

  return (
    <Column gap="m">
      <EitherOr label="Type" choices={KINDS} value={kind} onChange={changeKind} />
      <DateField
        label="First date"
        value={validFrom}
        suggested={today}
        isOptional={isOptional}
        error={errors.validFrom?.message}
        onChange={changeFirst}
      />
      <DateField
        label="Last date"
        value={validTo}
        suggested={validFrom ?? today}
        isOptional={isOptional}
        error={errors.validTo?.message}
        onChange={(date) => onChange({ validTo: date })}
      />
    </Column>
  );
}

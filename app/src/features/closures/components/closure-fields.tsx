import type { Named } from '@resource-booking/domain/contract/schedule.contract';
import { useState, type ReactElement } from 'react';
import type { FieldErrors } from 'react-hook-form';
import { Column } from '@/components/base/layout';
import { ZoneNote } from '@/components/content/zone-note';
import { SwitchRow } from '@/components/controls/switch-row';
import { Callout } from '@/components/feedback/callout';
import { DateField } from '@/features/availability/components/date-field';
import { HoursField } from '@/features/availability/components/hours-field';
import { WeekdaysField } from '@/features/availability/components/weekdays-field';
import { MIDNIGHT, WORKING_HOURS } from '@/features/availability/lib/rule-draft';
import { ResourcesField } from '@/features/catalogue/components/resources-field';
import { useToday } from '@/hooks/use-now';
import type { ClosureDraft } from '../lib/closure-draft';

interface PartProps {
  draft: ClosureDraft;
  errors: FieldErrors<ClosureDraft>;
  change: (changes: Partial<ClosureDraft>) => void;
}

/** The last value that was not null, so that a switch can give back what it hid. */
function useLastSet<Value>(value: Value | null, first: Value): Value {
  const [last, setLast] = useState(value ?? first);
  if (value !== null && JSON.stringify(value) !== JSON.stringify(last)) setLast(value);
  return last;
}

export function ClosureResources(props: PartProps & { resources: readonly Named[] }): ReactElement {
  const { draft, errors, change, resources } = props;
  const chosen = useLastSet(draft.resourceIds, []);
  return (
    <Column gap="m">
      <SwitchRow
        label="All resources"
        hint="Also those that you add later."
        value={!draft.resourceIds}
        onChange={(isAll) => change({ resourceIds: isAll ? null : chosen })}
      />
      {draft.resourceIds && (
        <ResourcesField
          label="Resources"
          resources={resources}
          value={draft.resourceIds}
          error={errors.resourceIds?.message}
          onChange={(resourceIds) => change({ resourceIds })}
        />
      )}
    </Column>
  );
}

export function ClosureDates({ draft: { validFrom, validTo }, errors, change }: PartProps): ReactElement {
  const today = useToday();
  // A single day stays a single day when it is moved.
  const changeFirst = (first: string): void =>
    change(validTo === validFrom ? { validFrom: first, validTo: first } : { validFrom: first });
  return (
    <>
      <DateField
        label="First date"
        value={validFrom}
        suggested={today}
        error={errors.validFrom?.message}
        onChange={(date) => date && changeFirst(date)}
      />
      <DateField
        isOptional
        label="Last date"
        hint="Remove it to close until further notice."
        value={validTo}
        suggested={validFrom}
        error={errors.validTo?.message}
        onChange={(date) => change({ validTo: date })}
      />
      {validTo && validFrom <= validTo && validTo < today && (
        <Callout tone="amber" text="These dates are over, so nothing is closed any more." />
      )}
    </>
  );
}

export function ClosureTimes({ draft, errors, change }: PartProps): ReactElement {
  const { dayStart, dayEnd } = draft;
  const hours = dayStart || dayEnd ? { dayStart: dayStart ?? '00:00', dayEnd: dayEnd ?? MIDNIGHT } : null;
  const lastHours = useLastSet(hours, WORKING_HOURS);
  const lastWeekdays = useLastSet(draft.weekdays, []);
  return (
    <>
      <SwitchRow
        label="Only some weekdays"
        value={!!draft.weekdays}
        onChange={(isOn) => change({ weekdays: isOn ? lastWeekdays : null })}
      />
      {draft.weekdays && (
        <WeekdaysField
          value={draft.weekdays}
          error={errors.weekdays?.message}
          onChange={(weekdays) => change({ weekdays })}
        />
      )}
      <SwitchRow
        label="Only some hours"
        value={!!hours}
        onChange={(isOn) => change(isOn ? lastHours : { dayStart: null, dayEnd: null })}
      />
      {hours && <HoursField value={hours} errors={errors} onChange={change} />}
      {hours && <ZoneNote />}
    </>
  );
}

import type { ReactElement } from 'react';
import { Column, Row } from '@/components/base/layout';
import { Button, RoundButton } from '@/components/controls/button';
import { LabelledField, type FieldProps } from '@/components/forms/field';
import { MomentPicker } from '@/components/forms/moment-picker';

interface DateFieldProps extends FieldProps {
  value: string | null;
  /** Where the picker starts while there is no date. */
  suggested: string;
  /** It can be removed again. */
  isOptional?: boolean;
  onChange: (date: string | null) => void;
}

/** A date, or a button that sets one. */
export function DateField({
  value,
  suggested,
  isOptional,
  onChange,
  ...field
}: DateFieldProps): ReactElement {
  const name = field.label.toLowerCase();
  if (!value && !field.error)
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
    <LabelledField {...field}>
      {value ? (
        <Row>
          <Column fill>
            <MomentPicker label={field.label} mode="date" value={value} onChange={onChange} />
          </Column>
          {isOptional && (
            <RoundButton icon="close" label={`Remove the ${name}`} onPress={() => onChange(null)} />
          )}
        </Row>
      ) : (
        <DateField label={field.label} value={null} suggested={suggested} onChange={onChange} />
      )}
    </LabelledField>
  );
}

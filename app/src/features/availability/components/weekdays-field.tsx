import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Row } from '@/components/base/layout';
import { Button } from '@/components/controls/button';
import { Chip } from '@/components/controls/chip';
import { LabelledField, type FieldProps } from '@/components/forms/field';
import { toggled } from '@/features/catalogue/lib/toggled';
import { WEEKDAY_NAMES, WEEKDAY_SETS } from '../lib/rule-text';

interface WeekdaysFieldProps extends Omit<FieldProps, 'label'> {
  value: readonly number[];
  onChange: (weekdays: number[]) => void;
  /** A weekday that counts as chosen whatever `value` holds. */
  fixed?: number;
}

const styles = StyleSheet.create({ day: { minWidth: 56, paddingHorizontal: 0 } });

export function WeekdaysField({ value, onChange, fixed, ...field }: WeekdaysFieldProps): ReactElement {
  return (
    <LabelledField label="Weekdays" {...field}>
      <Row wrap gap="xs" role="group" aria-label="Weekdays">
        {WEEKDAY_NAMES.map((name, index) => (
          <Chip
            key={name}
            role="checkbox"
            label={name}
            checked={index + 1 === fixed || value.includes(index + 1)}
            disabled={index + 1 === fixed}
            style={styles.day}
            onPress={() => onChange(toggled(value, index + 1))}
          />
        ))}
      </Row>
      <Row wrap gap="xxs">
        {WEEKDAY_SETS.map(({ label, days }) => (
          <Button key={label} look="link" label={label} onPress={() => onChange(days)} />
        ))}
      </Row>
    </LabelledField>
  );
}

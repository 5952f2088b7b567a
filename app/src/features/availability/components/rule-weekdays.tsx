import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Button } from '@/components/controls/button';
import { Chip } from '@/components/controls/chip';
import { LabelledField } from '@/components/forms/field';
import { Row } from '@/components/base/layout';
import { toggled, type RulePartProps } from '../lib/rule-draft';
import { WEEKDAY_NAMES, WEEKDAY_SETS } from '../lib/rule-text';

const styles = StyleSheet.create({ day: { minWidth: 56, paddingHorizontal: 0 } });

export function RuleWeekdays({ rule, errors, change }: RulePartProps): ReactElement {
  return (
    <LabelledField label="Weekdays" error={errors.weekdays?.message}>
      <Row wrap gap="xs" role="group" aria-label="Weekdays">
        {WEEKDAY_NAMES.map((name, index) => (
          <Chip
            key={name}
            role="checkbox"
            label={name}
            checked={rule.weekdays.includes(index + 1)}
            style={styles.day}
            onPress={() => change({ weekdays: toggled(rule.weekdays, index + 1) })}
          />
        ))}
      </Row>
      <Row wrap gap="xxs">
        {WEEKDAY_SETS.map(({ label, days }) => (
          <Button key={label} look="link" label={label} onPress={() => change({ weekdays: days })} />
        ))}
      </Row>
    </LabelledField>
  );
}

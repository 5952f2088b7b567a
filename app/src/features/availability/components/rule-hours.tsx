import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Chip } from '@/components/controls/chip';
import { LabelledField } from '@/components/forms/field';
import { Column, Row } from '@/components/base/layout';
import { MomentPicker } from '@/components/forms/moment-picker';
import { SwitchRow } from '@/components/controls/switch-row';
import { MIDNIGHT, WORKING_HOURS, type RulePartProps } from '../lib/rule-draft';

const LAST_HOUR = '23:00';

// Any narrower and a 12-hour time is cut off, so the pair stacks.
const styles = StyleSheet.create({ half: { minWidth: 136 } });

export function RuleHours({ rule, errors, change }: RulePartProps): ReactElement {
  const untilMidnight = rule.dayEnd === MIDNIGHT;
  return (
    <Column gap="s">
      <Row top wrap>
        <Column fill style={styles.half}>
          <LabelledField label="Start" error={errors.dayStart?.message}>
            <MomentPicker
              label="Start"
              mode="time"
              value={rule.dayStart}
              onChange={(dayStart) => change({ dayStart })}
            />
          </LabelledField>
        </Column>
        <Column fill style={styles.half}>
          <LabelledField label="End" error={errors.dayEnd?.message}>
            <MomentPicker
              label="End"
              mode="time"
              value={untilMidnight ? '00:00' : rule.dayEnd}
              text={rule.dayEnd}
              disabled={untilMidnight}
              onChange={(dayEnd) => change({ dayEnd })}
            />
          </LabelledField>
        </Column>
      </Row>
      <SwitchRow
        label="Until midnight"
        value={untilMidnight}
        onChange={(on) => change({ dayEnd: on ? MIDNIGHT : LAST_HOUR })}
      />
      <Row wrap>
        <Chip role="button" label="Working hours" onPress={() => change(WORKING_HOURS)} />
        <Chip role="button" label="All day" onPress={() => change({ dayStart: '00:00', dayEnd: MIDNIGHT })} />
      </Row>
    </Column>
  );
}

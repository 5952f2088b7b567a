import { useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Column, Row } from '@/components/base/layout';
import { SwitchRow } from '@/components/controls/switch-row';
import { LabelledField } from '@/components/forms/field';
import { MomentPicker } from '@/components/forms/moment-picker';
import { MIDNIGHT, type Hours } from '../lib/rule-draft';

interface HoursFieldProps {
  value: Hours;
  onChange: (changes: Partial<Hours>) => void;
  errors?: { [Field in keyof Hours]?: { message?: string } };
}

const LAST_HOUR = '23:00';

// Any narrower and a 12-hour time is cut off, so the pair stacks.
const styles = StyleSheet.create({ half: { minWidth: 136 } });

export function HoursField({ value: { dayStart, dayEnd }, onChange, errors }: HoursFieldProps): ReactElement {
  const untilMidnight = dayEnd === MIDNIGHT;
  // What switching "Until midnight" off goes back to.
  const [pickedEnd, setPickedEnd] = useState(LAST_HOUR);
  if (!untilMidnight && dayEnd !== pickedEnd) setPickedEnd(dayEnd);
  return (
    <Column gap="s">
      <Row top wrap>
        <Column fill style={styles.half}>
          <LabelledField label="Start" error={errors?.dayStart?.message}>
            <MomentPicker
              label="Start"
              mode="time"
              value={dayStart}
              onChange={(time) => onChange({ dayStart: time })}
            />
          </LabelledField>
        </Column>
        <Column fill style={styles.half}>
          <LabelledField label="End" error={errors?.dayEnd?.message}>
            <MomentPicker
              label="End"
              mode="time"
              value={untilMidnight ? '00:00' : dayEnd}
              text={dayEnd}
              disabled={untilMidnight}
              onChange={(time) => onChange({ dayEnd: time })}
            />
          </LabelledField>
        </Column>
      </Row>
      <SwitchRow
        label="Until midnight"
        value={untilMidnight}
        onChange={(on) => onChange({ dayEnd: on ? MIDNIGHT : pickedEnd })}
      />
    </Column>
  );
}

import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { ChoicePicker, type ChoicePickerProps } from '@/components/forms/choice-picker';
import { Column, Row } from '@/components/base/layout';
import { StepLabel } from '@/components/content/step-label';
import { Txt } from '@/components/base/txt';

const TITLES = ['Resource', 'Capability', 'Date', 'Time'] as const;

interface StepProps {
  index: 0 | 1 | 2 | 3;
  /** How many steps are done. Those after the next one show only their title. */
  reached: number;
}

const styles = StyleSheet.create({ only: { flex: 1, textAlign: 'right' } });

function Title({ index, reached }: StepProps): ReactElement {
  const pending = index === reached ? 'current' : 'later';
  return <StepLabel number={index + 1} title={TITLES[index]} state={index < reached ? 'done' : pending} />;
}

export function Step({ children, ...step }: StepProps & { children: ReactNode }): ReactElement {
  return (
    <Column gap="s">
      <Title {...step} />
      {step.index <= step.reached && children}
    </Column>
  );
}

/** A step with a single choice takes one line, which leaves a small phone room for the slots. */
export function ChoiceStep({
  index,
  reached,
  ...picker
}: StepProps & Omit<ChoicePickerProps, 'label'>): ReactElement {
  if (picker.choices.length === 1) {
    return (
      <Row gap="l">
        <Title index={index} reached={reached} />
        <Txt as="strong" colour="soft" style={styles.only}>
          {picker.choices[0]?.label}
        </Txt>
      </Row>
    );
  }
  return (
    <Step index={index} reached={reached}>
      <ChoicePicker label={TITLES[index]} {...picker} />
    </Step>
  );
}

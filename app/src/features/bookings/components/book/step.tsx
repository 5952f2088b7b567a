import { useState, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Column, Row } from '@/components/base/layout';
import { SpringIn } from '@/components/base/spring-in';
import { Txt } from '@/components/base/txt';
import { StepLabel } from '@/components/content/step-label';
import { ChoicePicker, type ChoicePickerProps } from '@/components/forms/choice-picker';
import { SPACE } from '@/constants/theme';

const TITLES = ['Resource', 'Capability', 'Date', 'Time'] as const;

/** Longer labels would be cut short on a line that scrolls. */
const SHORT_LABEL = 20;

export interface StepProps {
  index: 0 | 1 | 2 | 3;
  /** How many steps are done. Those after the next one show only their title. */
  reached: number;
}

const styles = StyleSheet.create({ aside: { flex: 1, textAlign: 'right' }, content: { gap: SPACE.s } });

function Title({ index, reached, children }: StepProps & { children: ReactNode }): ReactElement {
  const pending = index === reached ? 'current' : 'later';
  return (
    <Row gap="l">
      <StepLabel number={index + 1} title={TITLES[index]} state={index < reached ? 'done' : pending} />
      {children}
    </Row>
  );
}

export function Step({
  aside,
  children,
  ...step
}: StepProps & { aside?: string; children: ReactNode }): ReactElement {
  const isOpen = step.index <= step.reached;
  // A step springs in when the user reaches it, and not when the screen opens on it.
  const [opensLater] = useState(!isOpen);
  const Content = opensLater ? SpringIn : View;
  return (
    <Column gap="s">
      <Title {...step}>
        {isOpen && aside && (
          <Txt as="small" colour="amber" style={styles.aside}>
            {aside}
          </Txt>
        )}
      </Title>
      {isOpen && <Content style={styles.content}>{children}</Content>}
    </Column>
  );
}

/** A step with a single choice takes one line, which leaves a small phone room for the slots. */
export function ChoiceStep({
  index,
  reached,
  aside,
  ...picker
}: StepProps & Omit<ChoicePickerProps, 'label'> & { aside?: string }): ReactElement {
  const [only] = picker.choices.length === 1 ? picker.choices : [];
  if (only && only.value === picker.value) {
    return (
      <Title index={index} reached={reached}>
        <Txt as="strong" colour="soft" style={styles.aside}>
          {only.label}
        </Txt>
      </Title>
    );
  }
  const oneLine = picker.choices.every(({ label }) => label.length <= SHORT_LABEL);
  return (
    <Step index={index} reached={reached} aside={aside}>
      <ChoicePicker label={TITLES[index]} oneLine={oneLine} {...picker} />
    </Step>
  );
}

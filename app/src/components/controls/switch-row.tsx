import type { ReactElement } from 'react';
import { StyleSheet, Switch } from 'react-native';
import { usePalette } from '@/hooks/use-palette';
import { Row } from '@/components/base/layout';
import { Tap } from '@/components/base/tap';
import { Txt } from '@/components/base/txt';

export interface SwitchRowProps {
  label: string;
  hint?: string;
  value: boolean;
  onChange: (value: boolean) => void;
  disabled?: boolean;
}

const styles = StyleSheet.create({ words: { flex: 1, justifyContent: 'center' }, toggle: { height: 28 } });

export function SwitchRow({ label, hint, value, onChange, disabled }: SwitchRowProps): ReactElement {
  const palette = usePalette();
  return (
    <Row gap="m">
      {/* The words widen the switch's target. Assistive tools get the switch itself. */}
      <Tap
        role={undefined}
        accessible={false}
        tabIndex={-1}
        disabled={disabled}
        onPress={() => onChange(!value)}
        style={styles.words}
      >
        <Txt as="strong">{label}</Txt>
        {hint && (
          <Txt as="small" colour="muted">
            {hint}
          </Txt>
        )}
      </Tap>
      <Switch
        accessibilityLabel={label}
        value={value}
        onValueChange={onChange}
        disabled={disabled}
        trackColor={{ false: palette.muted, true: palette.accent }}
        thumbColor={palette.knob}
        style={styles.toggle}
        // Only the web reads this one.
        {...{ activeThumbColor: palette.knob }}
      />
    </Row>
  );
}

import type { ReactElement } from 'react';
import { ROUND, SPACE, tintOf } from '@/constants/theme';
import { paletteStyles } from '@/hooks/use-palette';
import { Row } from '@/components/base/layout';
import { Tap, type TapProps } from '@/components/base/tap';
import { Txt } from '@/components/base/txt';

export interface Choice<Value extends string = string> {
  value: Value;
  label: string;
}

interface ChipProps extends Pick<TapProps, 'ref' | 'onPress' | 'disabled' | 'style'> {
  label: string;
  role?: 'radio' | 'checkbox' | 'button';
  checked?: boolean;
  /** Cuts a long label short, for a row that scrolls. */
  oneLine?: boolean;
}

const useStyles = paletteStyles((palette) => ({
  chip: {
    maxWidth: '100%',
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: SPACE.l,
    paddingVertical: SPACE.xs,
    borderRadius: ROUND.panel,
    borderWidth: 1,
    borderColor: palette.lineStrong,
    backgroundColor: palette.card,
  },
  checked: { borderColor: palette.accent, backgroundColor: tintOf(palette, 'accent') },
  short: { maxWidth: 220 },
  equal: { flex: 1, alignSelf: 'stretch', paddingHorizontal: SPACE.s, borderRadius: ROUND.field },
}));

export function Chip({ label, role = 'radio', checked, oneLine, style, ...rest }: ChipProps): ReactElement {
  const styles = useStyles();
  return (
    <Tap
      role={role}
      aria-checked={checked}
      style={[styles.chip, checked && styles.checked, oneLine && styles.short, style]}
      {...rest}
    >
      <Txt as="strong" colour={checked ? 'accent' : 'soft'} numberOfLines={oneLine ? 1 : undefined}>
        {label}
      </Txt>
    </Tap>
  );
}

interface EitherOrProps<Value extends string> {
  label: string;
  choices: readonly Choice<Value>[];
  value: Value;
  onChange: (value: Value) => void;
}

/** A two-way choice as equal buttons. */
export function EitherOr<Value extends string>({
  label,
  choices,
  value,
  onChange,
}: EitherOrProps<Value>): ReactElement {
  const styles = useStyles();
  return (
    <Row role="radiogroup" aria-label={label}>
      {choices.map((choice) => (
        <Chip
          key={choice.value}
          label={choice.label}
          checked={choice.value === value}
          onPress={() => onChange(choice.value)}
          style={styles.equal}
        />
      ))}
    </Row>
  );
}

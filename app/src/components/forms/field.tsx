import type { ReactElement, ReactNode } from 'react';
import { ROUND, SIZE, SPACE } from '@/constants/theme';
import { useAnnouncement } from '@/hooks/use-announcement';
import { paletteStyles } from '@/hooks/use-palette';
import { Icon, type IconName } from '@/components/base/icon';
import { Column } from '@/components/base/layout';
import { Tap } from '@/components/base/tap';
import { Txt } from '@/components/base/txt';

export const useFieldStyles = paletteStyles((palette) => ({
  box: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.s,
    minHeight: SIZE.field,
    paddingHorizontal: SPACE.m,
    borderRadius: ROUND.field,
    borderWidth: 1,
    borderColor: palette.lineStrong,
    backgroundColor: palette.card,
  },
  focused: { borderColor: palette.accent, boxShadow: `0 0 0 1px ${palette.accent}` },
  wrong: { borderColor: palette.red },
  focusedWrong: { boxShadow: `0 0 0 1px ${palette.red}` },
  value: { flex: 1, paddingVertical: SPACE.s },
}));

export interface FieldProps {
  label: string;
  hint?: string;
  error?: string;
}

/** A label above a control, and its hint or error below. */
export function LabelledField({
  label,
  hint,
  error,
  children,
}: FieldProps & { children: ReactNode }): ReactElement {
  useAnnouncement(error);
  return (
    <Column gap="xs">
      <Txt as="label" colour="soft">
        {label}
      </Txt>
      {children}
      {error && (
        <Txt as="small" colour="red" role="alert">
          {error}
        </Txt>
      )}
      {hint && !error && (
        <Txt as="small" colour="muted">
          {hint}
        </Txt>
      )}
    </Column>
  );
}

interface OpenerProps {
  label: string;
  text: string;
  icon: IconName;
  onPress: () => void;
  disabled?: boolean;
}

/** Looks like a field, shows a value, and opens its picker. */
export function PickerOpener({ label, text, icon, onPress, disabled }: OpenerProps): ReactElement {
  const styles = useFieldStyles();
  return (
    <Tap aria-label={`${label}: ${text}`} onPress={onPress} disabled={disabled} style={styles.box}>
      <Txt style={styles.value}>{text}</Txt>
      <Icon name={icon} colour="muted" size={18} />
    </Tap>
  );
}

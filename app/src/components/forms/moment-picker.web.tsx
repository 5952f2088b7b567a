import { useState, type ReactElement } from 'react';
import { ROUND, SIZE, SPACE, TYPE } from '@/constants/theme';
import { usePalette } from '@/hooks/use-palette';
import type { MomentPickerProps } from './moment-picker.types';

/** The browser's own date or time input. */
export function MomentPicker({ label, mode, value, onChange, disabled }: MomentPickerProps): ReactElement {
  const palette = usePalette();
  // The input passes through empty and year-0002 values while it is typed into. Those stay here.
  const [unfinished, setUnfinished] = useState<string | null>(null);
  return (
    <input
      type={mode}
      aria-label={label}
      value={unfinished ?? value}
      disabled={disabled}
      {...(mode === 'date' && { min: '1970-01-01', max: '2999-12-31' })}
      onChange={({ target }) => {
        const isWhole = target.value !== '' && target.validity.valid;
        setUnfinished(isWhole ? null : target.value);
        if (isWhole) onChange(target.value);
      }}
      onBlur={() => setUnfinished(null)}
      style={{
        ...TYPE.input,
        boxSizing: 'border-box',
        width: '100%',
        height: SIZE.field,
        padding: `0 ${SPACE.m}px`,
        border: `1px solid ${palette.lineStrong}`,
        borderRadius: ROUND.field,
        background: palette.card,
        color: palette.ink,
        outlineColor: palette.accent,
        opacity: disabled ? 0.45 : 1,
      }}
    />
  );
}

import type { ReactElement } from 'react';
import { StyleSheet, Text, type TextProps } from 'react-native';
import { TYPE, type Colour } from '@/constants/theme';
import { usePalette } from '@/hooks/use-palette';

interface TxtProps extends TextProps {
  as?: keyof typeof TYPE;
  colour?: Colour;
  /** Makes it a heading of this level. */
  level?: 1 | 2 | 3;
  centred?: boolean;
}

const faces = StyleSheet.create(TYPE);
const styles = StyleSheet.create({
  base: { flexShrink: 1, minWidth: 0, maxWidth: '100%' },
  centred: { textAlign: 'center' },
});

export function Txt({ as = 'body', colour = 'ink', level, centred, style, ...rest }: TxtProps): ReactElement {
  const palette = usePalette();
  return (
    <Text
      role={level && 'heading'}
      aria-level={level}
      // Headings start large, so they need less of the system's text scaling than the rest.
      maxFontSizeMultiplier={TYPE[as].fontSize > 20 ? 1.3 : 2}
      style={[styles.base, faces[as], centred && styles.centred, { color: palette[colour] }, style]}
      {...rest}
    />
  );
}

import type { ReactElement } from 'react';
import { View } from 'react-native';
import { ROUND, SPACE, tintOf, type Tone } from '@/constants/theme';
import { paletteStyles, usePalette } from '@/hooks/use-palette';
import { Txt } from '@/components/base/txt';

const useStyles = paletteStyles((palette) => ({
  pill: { paddingHorizontal: SPACE.s, paddingVertical: SPACE.xxs, borderRadius: ROUND.full },
  count: {
    position: 'absolute',
    top: -4,
    left: '100%',
    paddingVertical: 2,
    borderRadius: ROUND.full,
    backgroundColor: palette.red,
    pointerEvents: 'none',
  },
}));

export function Pill({ text, tone = 'accent' }: { text: string; tone?: Tone }): ReactElement {
  return (
    <View style={[useStyles().pill, { backgroundColor: tintOf(usePalette(), tone) }]}>
      <Txt as="tag" colour={tone}>
        {text}
      </Txt>
    </View>
  );
}

/** A count on the corner of a control. The control's own label speaks it. */
export function CornerCount({ count }: { count: number }): ReactElement | null {
  const styles = useStyles();
  if (count === 0) return null;
  const text = count > 99 ? '99+' : String(count);
  const width = 12 + 8 * text.length;
  return (
    <View aria-hidden style={[styles.count, { width, marginLeft: -width / 2 - SPACE.s }]}>
      <Txt as="tag" colour="onAccent" centred allowFontScaling={false}>
        {text}
      </Txt>
    </View>
  );
}

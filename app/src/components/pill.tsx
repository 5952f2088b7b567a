import type { ReactElement } from 'react';
import { View } from 'react-native';
import { ROUND, SPACE, tintOf, type Tone } from '../constants/theme';
import { paletteStyles, usePalette } from '../hooks/use-palette';
import { Txt } from './txt';

const useStyles = paletteStyles((palette) => ({
  pill: { paddingHorizontal: SPACE.s, paddingVertical: SPACE.xxs, borderRadius: ROUND.full },
  count: {
    position: 'absolute',
    top: -4,
    right: -4,
    minWidth: 20,
    paddingHorizontal: SPACE.xxs,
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
  return (
    <View aria-hidden style={styles.count}>
      <Txt as="tag" colour="onAccent" centred allowFontScaling={false}>
        {count > 99 ? '99+' : count}
      </Txt>
    </View>
  );
}

import { memo, type ReactElement } from 'react';
import { View } from 'react-native';
import { Tap } from '@/components/base/tap';
import { Txt } from '@/components/base/txt';
import { ROUND, SPACE } from '@/constants/theme';
import { paletteStyles } from '@/hooks/use-palette';

interface SlotCellProps {
  localStart: string;
  /** Without an end, the slot has gone and only its place is left. */
  localEnd: string | undefined;
  caption: string | undefined;
  width: '25%' | '50%';
  isChosen: boolean;
  isHeld: boolean;
  onChoose: (localStart: string) => void;
}

const useStyles = paletteStyles((palette) => ({
  place: { padding: SPACE.xxs },
  slot: {
    flexGrow: 1,
    minHeight: 48,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: ROUND.field,
    borderWidth: 1,
    borderColor: palette.lineStrong,
    backgroundColor: palette.card,
  },
  chosen: { borderColor: palette.accent, backgroundColor: palette.accent },
  held: { opacity: 1, borderStyle: 'dashed', borderColor: palette.muted, backgroundColor: palette.well },
  gone: { borderStyle: 'dashed', backgroundColor: 'transparent' },
}));

// Memoised on what it shows, and not on the date, so that another day redraws only the cells that differ.
export const SlotCell = memo(function SlotCell(props: SlotCellProps): ReactElement {
  const { localStart, localEnd, caption, width, isChosen, isHeld, onChoose } = props;
  const styles = useStyles();
  return (
    <View style={[styles.place, { width }]}>
      {localEnd ? (
        <Tap
          role="radio"
          aria-checked={isChosen}
          aria-label={`${localStart} to ${localEnd}${caption ? `, ${caption.toLowerCase()}` : ''}`}
          disabled={isHeld}
          style={[styles.slot, isChosen && styles.chosen, isHeld && styles.held]}
          onPress={() => onChoose(localStart)}
        >
          <Txt as="time" colour={isChosen ? 'onAccent' : 'ink'}>
            {localStart}
          </Txt>
          {caption && (
            <Txt as="tag" colour={isChosen ? 'onAccent' : 'muted'} centred>
              {caption}
            </Txt>
          )}
        </Tap>
      ) : (
        <View style={[styles.slot, styles.gone]} />
      )}
    </View>
  );
});

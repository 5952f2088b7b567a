import type { Slot } from '@resource-booking/domain/schedule.contract';
import { memo, useState, type ReactElement } from 'react';
import { useWindowDimensions, View } from 'react-native';
import useLatestCallback from 'use-latest-callback';
import { ChoicePicker } from '@/components/forms/choice-picker';
import { Column } from '@/components/base/layout';
import { Tap } from '@/components/base/tap';
import { Txt } from '@/components/base/txt';
import { ROUND, SPACE } from '@/constants/theme';
import { paletteStyles } from '@/hooks/use-palette';
import { byHour, byPartOfDay } from '../lib/slot-groups';

/** A day with more slots than this is shown a part at a time, hour by hour. */
const MOST_AT_ONCE = 60;

interface SlotGridProps {
  slots: readonly Slot[];
  chosen: Slot | undefined;
  /** The slot that the booking being moved holds now. */
  held: Slot | undefined;
  onChoose: (slot: Slot) => void;
}

const useStyles = paletteStyles((palette) => ({
  grid: { flexDirection: 'row', flexWrap: 'wrap', margin: -SPACE.xxs },
  place: { padding: SPACE.xxs },
  slot: {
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
}));

interface SlotCellProps extends Slot {
  width: '25%' | '50%';
  isChosen: boolean;
  isHeld: boolean;
  onChoose: (slot: Slot) => void;
}

// Memoised on the slot's fields, so that a tap or a live change redraws only the cells that it touches.
const SlotCell = memo(function SlotCell({
  width,
  isChosen,
  isHeld,
  onChoose,
  ...slot
}: SlotCellProps): ReactElement {
  const styles = useStyles();
  return (
    <View style={[styles.place, { width }]}>
      <Tap
        role="radio"
        aria-checked={isChosen}
        aria-label={`${slot.localStart} to ${slot.localEnd}${isHeld ? ', held now' : ''}`}
        disabled={isHeld}
        style={[styles.slot, isChosen && styles.chosen, isHeld && styles.held]}
        onPress={() => onChoose(slot)}
      >
        <Txt as="time" colour={isChosen ? 'onAccent' : 'ink'}>
          {slot.localStart}
        </Txt>
        {isHeld && (
          <Txt as="tag" colour="muted">
            Held
          </Txt>
        )}
      </Tap>
    </View>
  );
});

export function SlotGrid({ slots, chosen, held, onChoose }: SlotGridProps): ReactElement {
  const styles = useStyles();
  const width = useWindowDimensions().fontScale > 1.3 ? '50%' : '25%';
  const choose = useLatestCallback(onChoose);
  const parts = byPartOfDay(slots);
  // Decided once, so that the page is not laid out anew when a slot goes.
  const [isDense] = useState(slots.length > MOST_AT_ONCE);
  const [partTitle, setPartTitle] = useState(held ? byPartOfDay([held])[0]?.title : 'Morning');
  const part = parts.find(({ title }) => title === partTitle) ?? parts[0];

  return (
    <Column gap="m">
      {isDense && (
        <ChoicePicker
          oneLine
          label="Part of the day"
          choices={parts.map(({ title }) => ({ value: title, label: title }))}
          value={part?.title}
          onChange={setPartTitle}
        />
      )}
      {(isDense ? byHour(part?.slots ?? []) : parts).map((group) => (
        <Column key={group.title} gap="s">
          <Txt as="label" colour="muted">
            {group.title}
          </Txt>
          <View role="radiogroup" aria-label={group.title} style={styles.grid}>
            {group.slots.map((slot) => (
              <SlotCell
                key={slot.startsAt}
                {...slot}
                width={width}
                isChosen={slot.startsAt === chosen?.startsAt}
                isHeld={slot.startsAt === held?.startsAt}
                onChoose={choose}
              />
            ))}
          </View>
        </Column>
      ))}
    </Column>
  );
}

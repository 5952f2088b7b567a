import type { DayCount } from '@resource-booking/domain/schedule.contract';
import { memo, useRef, useState, type ReactElement } from 'react';
import { ScrollView, type LayoutChangeEvent } from 'react-native';
import useLatestCallback from 'use-latest-callback';
import { Button } from '@/components/controls/button';
import { Row } from '@/components/base/layout';
import { Tap } from '@/components/base/tap';
import { Txt } from '@/components/base/txt';
import { ROUND, SPACE } from '@/constants/theme';
import { dateParts, shortDate } from '@/core/wording';
import { paletteStyles } from '@/hooks/use-palette';

const CELL_WIDTH = 56;

interface DateStripProps {
  days: readonly DayCount[];
  value: string;
  onChange: (date: string) => void;
  /** Adds the next 30 days, while there are more. */
  more: { load: () => void; isLoading: boolean } | undefined;
}

const useStyles = paletteStyles((palette) => ({
  strip: { marginHorizontal: -SPACE.l, flexGrow: 0 },
  content: { alignItems: 'center', gap: SPACE.s, paddingHorizontal: SPACE.l, paddingBottom: SPACE.xxs },
  cell: {
    minWidth: CELL_WIDTH,
    alignItems: 'center',
    padding: SPACE.s,
    borderRadius: ROUND.card,
    borderWidth: 1,
    borderColor: palette.lineStrong,
    backgroundColor: palette.card,
  },
  full: { borderColor: 'transparent', backgroundColor: 'transparent' },
  struck: { textDecorationLine: 'line-through' },
  chosen: { borderColor: palette.accent, backgroundColor: palette.accent },
}));

interface DayCellProps extends DayCount {
  isChosen: boolean;
  onChoose: (date: string) => void;
  onLayout: ((event: LayoutChangeEvent) => void) | undefined;
}

// Memoised, so that a tap redraws two cells and not the whole strip.
const DayCell = memo(function DayCell({
  date,
  free,
  isChosen,
  onChoose,
  onLayout,
}: DayCellProps): ReactElement {
  const styles = useStyles();
  const { weekday, day, month } = dateParts(date);
  const ink = free > 0 ? 'ink' : 'muted';
  return (
    <Tap
      role="radio"
      aria-checked={isChosen}
      aria-label={`${shortDate(date)}, ${free > 0 ? free : 'nothing'} free`}
      style={[styles.cell, free === 0 && styles.full, isChosen && styles.chosen]}
      onPress={() => onChoose(date)}
      onLayout={onLayout}
    >
      <Txt as="tag" colour={isChosen ? 'onAccent' : 'muted'}>
        {weekday}
      </Txt>
      <Txt as="section" colour={isChosen ? 'onAccent' : ink} style={free === 0 && styles.struck}>
        {day}
      </Txt>
      <Txt as="small" colour={isChosen ? 'onAccent' : 'muted'}>
        {month}
      </Txt>
    </Tap>
  );
});

export function DateStrip({ days, value, onChange, more }: DateStripProps): ReactElement {
  const styles = useStyles();
  const strip = useRef<ScrollView>(null);
  // It scrolls to the day it opens on, and never again: a strip that moves under a thumb is mis-tapped.
  const [opening] = useState(value);
  const reveal = useLatestCallback(({ nativeEvent }: LayoutChangeEvent) =>
    strip.current?.scrollTo({ x: Math.max(0, nativeEvent.layout.x - 2 * CELL_WIDTH), animated: false }),
  );
  const choose = useLatestCallback(onChange);

  return (
    <ScrollView
      ref={strip}
      horizontal
      keyboardShouldPersistTaps="handled"
      style={styles.strip}
      contentContainerStyle={styles.content}
    >
      <Row role="radiogroup" aria-label="Date">
        {days.map((day) => (
          <DayCell
            key={day.date}
            {...day}
            isChosen={day.date === value}
            onChoose={choose}
            onLayout={day.date === opening ? reveal : undefined}
          />
        ))}
      </Row>
      {more && <Button look="link" label="Later dates" busy={more.isLoading} onPress={more.load} />}
    </ScrollView>
  );
}

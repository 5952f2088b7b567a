import type { DayCount } from '@resource-booking/domain/bookings.contract';
import { useRef, useState, type ReactElement } from 'react';
import { ScrollView } from 'react-native';
import { Button } from '../../../components/button';
import { Row } from '../../../components/layout';
import { Tap } from '../../../components/tap';
import { Txt } from '../../../components/txt';
import { ROUND, SPACE } from '../../../constants/theme';
import { dateParts, shortDate } from '../../../core/wording';
import { paletteStyles } from '../../../hooks/use-palette';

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

export function DateStrip({ days, value, onChange, more }: DateStripProps): ReactElement {
  const styles = useStyles();
  const strip = useRef<ScrollView>(null);
  // It scrolls to the day it opens on, and never again: a strip that moves under a thumb is mis-tapped.
  const [opening] = useState(value);

  return (
    <ScrollView
      ref={strip}
      horizontal
      keyboardShouldPersistTaps="handled"
      style={styles.strip}
      contentContainerStyle={styles.content}
    >
      <Row role="radiogroup" aria-label="Date">
        {days.map(({ date, free }) => {
          const { weekday, day, month } = dateParts(date);
          const isChosen = date === value;
          const ink = free > 0 ? 'ink' : 'muted';
          return (
            <Tap
              key={date}
              role="radio"
              aria-checked={isChosen}
              aria-label={`${shortDate(date)}, ${free > 0 ? free : 'nothing'} free`}
              style={[styles.cell, free === 0 && styles.full, isChosen && styles.chosen]}
              onPress={() => onChange(date)}
              onLayout={
                date === opening
                  ? ({ nativeEvent }) =>
                      strip.current?.scrollTo({
                        x: Math.max(0, nativeEvent.layout.x - 2 * (CELL_WIDTH + SPACE.s)),
                        animated: false,
                      })
                  : undefined
              }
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
        })}
      </Row>
      {more && <Button look="link" label="Later dates" busy={more.isLoading} onPress={more.load} />}
    </ScrollView>
  );
}

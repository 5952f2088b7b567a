import type { DayState } from '@resource-booking/domain/contract/schedule.contract';
import {
  memo,
  useDeferredValue,
  useLayoutEffect,
  useRef,
  useState,
  type ReactElement,
  type ReactNode,
} from 'react';
import { ScrollView, useWindowDimensions, View } from 'react-native';
import useLatestCallback from 'use-latest-callback';
import { Tap } from '@/components/base/tap';
import { Txt } from '@/components/base/txt';
import { ROUND, SPACE } from '@/constants/theme';
import { dateParts, shortDate } from '@/core/wording';
import { paletteStyles } from '@/hooks/use-palette';

const CELL_WIDTH = 56;
const CELLS_BEFORE_CHOSEN = 2;
const CELLS_IN_VIEW = 7;

/** A day that says nothing of its free times is drawn as an ordinary one. */
export interface StripDay {
  date: string;
  free?: number;
  state?: DayState;
}

interface DateStripProps {
  /** In order, without gaps. */
  days: readonly StripDay[];
  today: string;
  value: string;
  onChange: (date: string) => void;
  /** Gives the index of the first day in view, as the strip scrolls. */
  onScroll?: (index: number) => void;
  /** Follows the last day. */
  end?: ReactNode;
}

const WHY_NONE: Partial<Record<DayState, string>> = { full: 'Full', closed: 'Closed', over: 'Over' };

const useStyles = paletteStyles((palette) => ({
  strip: { marginHorizontal: -SPACE.l, flexGrow: 0, flexShrink: 0 },
  content: { alignItems: 'center', paddingHorizontal: SPACE.l, paddingBottom: SPACE.xxs },
  days: { flexDirection: 'row' },
  cell: {
    alignItems: 'center',
    marginRight: SPACE.s,
    paddingVertical: SPACE.xs,
    borderRadius: ROUND.card,
    borderWidth: 1,
    borderColor: palette.lineStrong,
    backgroundColor: palette.card,
  },
  empty: { borderColor: 'transparent', backgroundColor: 'transparent' },
  struck: { textDecorationLine: 'line-through' },
  chosen: { borderColor: palette.accent, backgroundColor: palette.accent },
}));

interface DayCellProps extends StripDay {
  width: number;
  isToday: boolean;
  isChosen: boolean;
  onChoose: (date: string) => void;
}

// Memoised, so that a tap redraws two cells and not the whole strip.
const DayCell = memo(function DayCell(props: DayCellProps): ReactElement {
  const { date, free, state, width, isToday, isChosen, onChoose } = props;
  const styles = useStyles();
  const { weekday, day, month } = dateParts(date);
  const isEmpty = free === 0;
  const why = state && WHY_NONE[state];
  const offer = free === undefined ? undefined : `${free || 'nothing'} free`;
  const quiet = isChosen ? 'onAccent' : 'muted';
  return (
    <Tap
      role="radio"
      aria-checked={isChosen}
      aria-label={[shortDate(date), isToday && 'today', offer, why?.toLowerCase()].filter(Boolean).join(', ')}
      style={[styles.cell, { width }, isEmpty && styles.empty, isChosen && styles.chosen]}
      onPress={() => onChoose(date)}
    >
      <Txt as="tag" colour={isToday && !isChosen ? 'accent' : quiet}>
        {isToday ? 'Today' : weekday}
      </Txt>
      <Txt as="section" colour={isChosen || isEmpty ? quiet : 'ink'} style={isEmpty && styles.struck}>
        {day}
      </Txt>
      <Txt as="small" colour={quiet}>
        {why ?? month}
      </Txt>
    </Tap>
  );
});

export function DateStrip({ days, today, value, onChange, onScroll, end }: DateStripProps): ReactElement {
  const styles = useStyles();
  const width = CELL_WIDTH * Math.min(Math.max(useWindowDimensions().fontScale, 1), 2);
  const pitch = width + SPACE.s;
  const firstInView = Math.max(0, days.findIndex(({ date }) => date === value) - CELLS_BEFORE_CHOSEN);
  const [openingOffset] = useState({ x: firstInView * pitch, y: 0 });

  // It follows a day that was set elsewhere, but not a tap: a strip that moves under a thumb is mis-tapped.
  const strip = useRef<ScrollView>(null);
  const tapped = useRef(firstInView === 0 ? value : undefined);
  useLayoutEffect(() => {
    if (tapped.current === value) return;
    tapped.current = undefined;
    strip.current?.scrollTo({ x: firstInView * pitch, animated: false });
  }, [value, firstInView, pitch]);
  const choose = useLatestCallback((date: string) => {
    tapped.current = date;
    onChange(date);
  });

  // The days in view are drawn first, and the others once the screen is up.
  const isWhole = useDeferredValue(true, false);
  const from = isWhole ? 0 : firstInView;
  const drawn = isWhole ? days : days.slice(from, from + CELLS_IN_VIEW);

  return (
    <ScrollView
      ref={strip}
      horizontal
      contentOffset={openingOffset}
      scrollEventThrottle={100}
      onScroll={({ nativeEvent }) => onScroll?.(Math.max(0, Math.floor(nativeEvent.contentOffset.x / pitch)))}
      keyboardShouldPersistTaps="handled"
      style={styles.strip}
      contentContainerStyle={styles.content}
    >
      <View
        role="radiogroup"
        aria-label="Date"
        style={[styles.days, { width: days.length * pitch, paddingLeft: from * pitch }]}
      >
        {drawn.map((day) => (
          <DayCell
            key={day.date}
            {...day}
            width={width}
            isToday={day.date === today}
            isChosen={day.date === value}
            onChoose={choose}
          />
        ))}
      </View>
      {end}
    </ScrollView>
  );
}

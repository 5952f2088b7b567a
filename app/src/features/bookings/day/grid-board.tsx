import { minutesOf } from '@resource-booking/domain/calendar';
import { useLayoutEffect, useMemo, useRef, useState, type ReactElement, type ReactNode } from 'react';
import { Animated, Platform, ScrollView, useWindowDimensions, View } from 'react-native';
import useLatestCallback from 'use-latest-callback';
import { Txt } from '@/components/base/txt';
import { SPACE } from '@/constants/theme';
import { useNow } from '@/hooks/use-now';
import { paletteStyles } from '@/hooks/use-palette';
import { GridAxis } from './grid-axis';
import type { Axis, GridLine } from './grid-layout';
import { GridRow } from './grid-row';
import { useGridScale } from './grid-scale';

/** Rows are drawn and dropped this many at a time. */
const BATCH = 4;
/** Rows that are drawn above the window: a margin, and those that the header's height pushes down into it. */
const ROWS_ABOVE = 16;
const MORNING = minutesOf('08:00');
const NO_AXIS = { start: 0, end: 1 };

const useStyles = paletteStyles((palette) => ({
  board: { flexDirection: 'row', marginBottom: SPACE.l },
  name: {
    position: 'absolute',
    left: 0,
    right: 0,
    justifyContent: 'center',
    paddingLeft: SPACE.l,
    paddingRight: SPACE.xxs,
    borderBottomWidth: 1,
    borderColor: palette.line,
  },
  names: { borderRightWidth: 1, borderColor: palette.lineStrong },
  rows: { backgroundColor: palette.well },
  now: {
    position: 'absolute',
    top: 0,
    bottom: 0,
    width: 2,
    backgroundColor: palette.red,
    pointerEvents: 'none',
  },
}));

interface GridBoardProps {
  header: ReactNode;
  date: string;
  lines: readonly GridLine[];
  /** Without one, `standIn` shows in place of the rows. */
  axis: Axis | undefined;
  standIn: ReactNode;
}

/** Today opens on the present hour, and another day on its morning. */
function openingHour({ hours }: Axis, now: number): Axis['hours'][number] | undefined {
  const present = hours.find(({ start, end }) => start <= now && now < end);
  return present ?? hours.find(({ time }) => minutesOf(time) >= MORNING) ?? hours[0];
}

/** Scrolls both ways under fixed names and hours, and draws only the rows near the window. */
export function GridBoard({ header, date, lines, axis, standIn }: GridBoardProps): ReactElement {
  const styles = useStyles();
  const now = useNow();
  const scale = useGridScale(axis ?? NO_AXIS);
  const { rowHeight } = scale;

  const [rowsPassed, setRowsPassed] = useState(0);
  const rowsInWindow = Math.ceil(useWindowDimensions().height / rowHeight);
  const first = Math.max(0, rowsPassed - ROWS_ABOVE);
  const drawn = lines.slice(first, rowsPassed + rowsInWindow + BATCH);

  const sideways = useRef<ScrollView>(null);
  const offset = useRef(0);
  const [scrolled] = useState(() => new Animated.Value(0));
  const followSideways = useMemo(
    () =>
      Animated.event([{ nativeEvent: { contentOffset: { x: scrolled } } }], {
        useNativeDriver: Platform.OS !== 'web',
      }),
    [scrolled],
  );
  useLayoutEffect(() => {
    const listener = scrolled.addListener(({ value }) => (offset.current = value));
    return () => scrolled.removeListener(listener);
  }, [scrolled]);
  const turn = (direction: number): void => {
    const hour = axis?.hours[0] ? scale.place(axis.hours[0]).width : 0;
    const step = Math.max(1, Math.floor(scale.viewWidth / hour)) * hour;
    sideways.current?.scrollTo({ x: offset.current + direction * step });
  };

  // Days with the same hours keep the place, so that one evening can be compared with the next.
  const hoursShown = axis && `${axis.timeAt(axis.start)} ${axis.hours.length}`;
  const showOpeningHour = useLatestCallback(() => {
    const hour = axis && openingHour(axis, now);
    const x = hour ? Math.min(scale.place(hour).left, scale.fullWidth - scale.viewWidth) : 0;
    sideways.current?.scrollTo({ x, animated: false });
    scrolled.setValue(x);
  });
  useLayoutEffect(showOpeningHour, [hoursShown, showOpeningHour]);

  return (
    <ScrollView
      stickyHeaderIndices={axis && [1]}
      keyboardShouldPersistTaps="handled"
      scrollEventThrottle={16}
      onScroll={({ nativeEvent }) =>
        setRowsPassed(Math.floor(nativeEvent.contentOffset.y / rowHeight / BATCH) * BATCH)
      }
    >
      <View>{header}</View>
      {axis ? <GridAxis axis={axis} scale={scale} scrolled={scrolled} onTurn={turn} /> : standIn}
      {axis && (
        <View style={[styles.board, { height: lines.length * rowHeight }]}>
          <View aria-hidden style={[styles.names, { width: scale.nameWidth }]}>
            {drawn.map(({ resource }, at) => (
              <View
                key={resource.id}
                style={[styles.name, { top: (first + at) * rowHeight, height: rowHeight }]}
              >
                <Txt as="tag" numberOfLines={2}>
                  {resource.name}
                </Txt>
              </View>
            ))}
          </View>
          <Animated.ScrollView ref={sideways} horizontal scrollEventThrottle={1} onScroll={followSideways}>
            <View style={[styles.rows, { width: scale.fullWidth }]}>
              {drawn.map((line, at) => (
                <GridRow
                  key={line.resource.id}
                  {...{ line, date, axis, scale }}
                  index={first + at}
                  passed={Math.min(Math.max(axis.start - 1, now - (now % 60_000)), axis.end)}
                />
              ))}
              {axis.start <= now && now < axis.end && (
                <View
                  role="img"
                  aria-label={`Now, ${axis.timeAt(now)}`}
                  style={[styles.now, { left: scale.place({ start: now, end: now }).left - 1 }]}
                />
              )}
            </View>
          </Animated.ScrollView>
        </View>
      )}
    </ScrollView>
  );
}

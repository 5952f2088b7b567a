import { millisecondsInMinute } from 'date-fns/constants';
import { useState, type ReactElement, type ReactNode } from 'react';
import { Animated, ScrollView, useWindowDimensions, View } from 'react-native';
import { SPACE } from '@/constants/theme';
import { useNow } from '@/hooks/use-now';
import { paletteStyles } from '@/hooks/use-palette';
import { GridAxis } from './grid-axis';
import type { Axis, GridLine } from './grid-layout';
import { GridName } from './grid-name';
import { GridRow } from './grid-row';
import { useGridScale } from './grid-scale';
import { useSideways } from './use-sideways';

/** Rows that are drawn before the scrolled distance: those that the header pushes into view, and a margin. */
const ROWS_ABOVE = 14;
const NO_AXIS = { start: 0, end: 1 };

const useStyles = paletteStyles((palette) => ({
  board: { flexDirection: 'row', marginBottom: SPACE.l },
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

/** Scrolls both ways under fixed names and hours, and draws only the rows near the window. */
export function GridBoard({ header, date, lines, axis, standIn }: GridBoardProps): ReactElement {
  const styles = useStyles();
  const now = useNow();
  const scale = useGridScale(axis ?? NO_AXIS);
  const { rowHeight } = scale;

  const [rowsPassed, setRowsPassed] = useState(0);
  const rowsInWindow = Math.ceil(useWindowDimensions().height / rowHeight);
  const first = Math.max(0, rowsPassed - ROWS_ABOVE);
  const drawn = lines.slice(first, rowsPassed + rowsInWindow);

  const { scroller, scrolled, turn } = useSideways(axis, scale);
  const minute = now - (now % millisecondsInMinute);

  return (
    <ScrollView
      stickyHeaderIndices={axis && [1]}
      keyboardShouldPersistTaps="handled"
      scrollEventThrottle={16}
      onScroll={({ nativeEvent }) => setRowsPassed(Math.floor(nativeEvent.contentOffset.y / rowHeight))}
    >
      <View>{header}</View>
      {axis ? <GridAxis axis={axis} scale={scale} scrolled={scrolled} onTurn={turn} /> : standIn}
      {axis && (
        <View style={[styles.board, { height: lines.length * rowHeight }]}>
          <View aria-hidden style={[styles.names, { width: scale.nameWidth }]}>
            {drawn.map(({ resource }, at) => (
              <GridName key={resource.id} name={resource.name} index={first + at} scale={scale} />
            ))}
          </View>
          <Animated.ScrollView horizontal scrollEventThrottle={1} {...scroller}>
            <View style={[styles.rows, { width: scale.fullWidth }]}>
              {drawn.map((line, at) => (
                <GridRow
                  key={line.resource.id}
                  {...{ line, date, axis, scale }}
                  index={first + at}
                  passed={minute < axis.start ? 0 : Math.min(minute, axis.end)}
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

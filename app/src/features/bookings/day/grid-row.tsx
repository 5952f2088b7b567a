import { spanOf } from '@resource-booking/domain/schedule/slots';
import { memo, useMemo, type ReactElement } from 'react';
import { View } from 'react-native';
import { Tap } from '@/components/base/tap';
import { Txt } from '@/components/base/txt';
import { SPACE, tintOf } from '@/constants/theme';
import type { ManagerRoutes } from '@/core/route-types';
import { hoursText } from '@/core/wording';
import { paletteStyles } from '@/hooks/use-palette';
import { useStack } from '@/hooks/use-stack';
import { useIsOffline } from '@/store/reach.store';
import { bookerName } from '../lib/booking-text';
import { cellsOf, type Axis, type Cell, type GridLine } from './grid-layout';
import type { GridScale } from './grid-scale';

/** A long cell repeats its words, so that they are in view wherever the grid is scrolled to. */
const WORDS_EVERY = 200;
const NARROW_CELL = 72;

const useStyles = paletteStyles((palette) => ({
  row: { position: 'absolute', left: 0, right: 0, borderBottomWidth: 1, borderColor: palette.line },
  open: { position: 'absolute', top: 0, bottom: 0, backgroundColor: palette.card },
  cell: { position: 'absolute', top: 0, bottom: 0, minWidth: 0, padding: 2 },
  // Offline, a free cell cannot be tapped but must still be read.
  legible: { opacity: 1 },
  face: { flex: 1, flexDirection: 'row', alignItems: 'center', overflow: 'hidden', borderRadius: SPACE.s },
  words: { flex: 1, paddingHorizontal: SPACE.xs },
  booked: { backgroundColor: palette.accent },
  closed: { borderWidth: 1, borderColor: palette.amber, backgroundColor: tintOf(palette, 'amber') },
  free: { borderWidth: 1, borderColor: palette.line },
}));

const INK = { booked: 'onAccent', closed: 'amber', free: 'muted' } as const;

interface GridRowProps {
  line: GridLine;
  index: number;
  date: string;
  axis: Axis;
  scale: GridScale;
  /** Free time up to this instant has passed. */
  passed: number;
}

/** One resource's day. Every cell names its resource and time, so it reads alone in a screen reader. */
export const GridRow = memo(function GridRow(props: GridRowProps): ReactElement {
  const { line, index, date, axis, scale, passed } = props;
  const styles = useStyles();
  const stack = useStack<ManagerRoutes>();
  const isOffline = useIsOffline();
  const cells = useMemo(() => cellsOf(line, axis), [line, axis]);

  function describe(cell: Cell): { words: string; spoken: string; open: () => void } {
    const start = axis.timeAt(cell.start);
    const hours = `${start}–${axis.timeAt(cell.end)}`;
    if (cell.kind === 'free') {
      const open = (): void => stack.navigate('Book', { resourceId: line.resource.id, date, start });
      return { words: 'Free', spoken: `${hours}, Free. Book for a member`, open };
    }
    if (cell.kind === 'closed') {
      const words = `Closed: ${cell.closed.reason}`;
      const open = (): void => stack.navigate('ClosureEdit', { id: cell.closed.closureId });
      return { words, spoken: `${hours}, ${words}`, open };
    }
    const { booking } = cell;
    return {
      words: bookerName(booking),
      spoken: `${hoursText(booking)}, ${bookerName(booking)}, ${booking.capability.name}`,
      open: () => stack.navigate('BookingDetail', { id: booking.id }),
    };
  }

  function draw(cell: Cell): ReactElement | false {
    if (cell.kind === 'free' && cell.start <= passed) return false;
    const { words, spoken, open } = describe(cell);
    const place = scale.place(cell);
    return (
      <Tap
        key={cell.start - axis.start}
        aria-label={`${line.resource.name}, ${spoken}`}
        disabled={cell.kind === 'free' && isOffline}
        style={[styles.cell, place, isOffline && cell.kind === 'free' && styles.legible]}
        onPress={open}
      >
        <View aria-hidden style={[styles.face, styles[cell.kind]]}>
          {Array.from({ length: Math.max(1, Math.floor(place.width / WORDS_EVERY)) }, (_, at) => (
            <Txt
              key={at}
              as="tag"
              colour={INK[cell.kind]}
              numberOfLines={place.width < NARROW_CELL ? 1 : 2}
              style={styles.words}
            >
              {words}
            </Txt>
          ))}
        </View>
      </Tap>
    );
  }

  return (
    <View
      role="group"
      aria-label={line.resource.name}
      style={[styles.row, { top: index * scale.rowHeight, height: scale.rowHeight }]}
    >
      {line.open.map((hours) => (
        <View key={hours.startsAt} style={[styles.open, scale.place(spanOf(hours))]} />
      ))}
      {cells.map(draw)}
    </View>
  );
});

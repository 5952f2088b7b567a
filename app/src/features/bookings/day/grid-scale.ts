import type { Span } from '@resource-booking/domain/schedule/slots';
import { millisecondsInHour, millisecondsInMinute } from 'date-fns/constants';
import { useMemo } from 'react';
import { useWindowDimensions } from 'react-native';
import { SIZE, SPACE } from '@/constants/theme';
import { useCapabilities } from '@/features/catalogue/api/catalogue.api';

const ROW_HEIGHT = 48;
const LETTER_WIDTH = 7;
const NAME_WIDTHS = { narrow: 2 * SIZE.target, wide: 136 };
/** A target's width is given to the shortest capability, within these minutes. */
const MINUTES_PER_TARGET = { least: 15, most: 30 };
/** How far that may be squeezed to show a whole day at once. */
const TIGHTEST = 0.7;

export interface GridScale {
  rowHeight: number;
  nameWidth: number;
  /** How many letters of a name fit on a line. */
  nameLetters: number;
  hourWidth: number;
  /** The part of the time axis that is in view, and all of it. */
  viewWidth: number;
  fullWidth: number;
  place: (span: Span) => { left: number; width: number };
}

/** The day fills the window if it fits, and scrolls sideways if not. Bookings play no part, so none shifts it. */
export function useGridScale({ start, end }: Span): GridScale {
  const { width, fontScale } = useWindowDimensions();
  const durations = useCapabilities().data?.map(({ durationMin }) => durationMin) ?? [];
  const minutes = Math.max(MINUTES_PER_TARGET.least, Math.min(MINUTES_PER_TARGET.most, ...durations));
  return useMemo(() => {
    const textScale = Math.min(Math.max(fontScale, 1), 2);
    const nameWidth = width > SIZE.column ? NAME_WIDTHS.wide : NAME_WIDTHS.narrow;
    const viewWidth = width - nameWidth;
    const roomy = (SIZE.target * textScale) / (minutes * millisecondsInMinute);
    const fitted = viewWidth / (end - start);
    const perMs = fitted >= roomy * TIGHTEST ? fitted : roomy;
    return {
      rowHeight: ROW_HEIGHT * textScale,
      nameWidth,
      nameLetters: Math.floor((nameWidth - SPACE.l) / (LETTER_WIDTH * textScale)),
      hourWidth: perMs * millisecondsInHour,
      viewWidth,
      fullWidth: Math.round((end - start) * perMs),
      place: (span) => ({ left: (span.start - start) * perMs, width: (span.end - span.start) * perMs }),
    };
  }, [start, end, width, fontScale, minutes]);
}

import { timeOf } from '@resource-booking/domain/calendar';
import type { Span } from '@resource-booking/domain/schedule/slots';
import type { ReactElement } from 'react';
import { View, type ViewStyle } from 'react-native';
import { Column, Row } from '@/components/base/layout';
import { Tap } from '@/components/base/tap';
import { Txt } from '@/components/base/txt';
import { ROUND, SPACE, tintOf } from '@/constants/theme';
import { countOf, dateParts, shortDate } from '@/core/wording';
import { paletteStyles } from '@/hooks/use-palette';
import type { Hours } from '../lib/rule-draft';
import { axisOf, blocksOf, minutesSpan, type ChartDay } from '../lib/week-chart';

interface WeekChartProps {
  hours: Hours;
  days: readonly ChartDay[];
  chosenDate: string;
  onChoose: (date: string) => void;
}

const DAY_WIDTH = 52;
const COUNT_WIDTH = 28;
const LARGEST_TEXT = 1.2;

const useStyles = paletteStyles((palette) => ({
  axis: { height: 20, marginLeft: DAY_WIDTH + SPACE.s, marginRight: COUNT_WIDTH + SPACE.s },
  row: {
    justifyContent: 'center',
    marginHorizontal: -SPACE.s,
    paddingHorizontal: SPACE.s,
    borderRadius: ROUND.field,
  },
  chosen: { backgroundColor: tintOf(palette, 'accent') },
  day: { width: DAY_WIDTH },
  count: { width: COUNT_WIDTH, textAlign: 'right' },
  track: { flex: 1, height: 24, overflow: 'hidden', borderRadius: SPACE.xxs, backgroundColor: palette.well },
  placed: { position: 'absolute', top: 0, bottom: 0 },
  slot: {
    borderRadius: SPACE.xxs,
    borderWidth: 1,
    borderColor: palette.well,
    backgroundColor: palette.accent,
  },
  closed: {
    justifyContent: 'center',
    paddingHorizontal: SPACE.xxs,
    borderRadius: SPACE.xxs,
    borderWidth: 1,
    borderStyle: 'dashed',
    borderColor: palette.amber,
    backgroundColor: tintOf(palette, 'amber'),
  },
}));

/** A row for each day, with its slots and closures along the hours. */
export function WeekChart({ hours, days, chosenDate, onChoose }: WeekChartProps): ReactElement {
  const styles = useStyles();
  const axis = axisOf(hours);
  const share = (minutes: number): `${number}%` =>
    `${(100 * Math.max(0, minutes)) / (axis.end - axis.start)}%`;
  const across = ({ start, end }: Span): ViewStyle => ({
    left: share(start - axis.start),
    right: share(axis.end - end),
  });
  return (
    <Column>
      <View aria-hidden style={styles.axis}>
        {axis.ticks.map((tick) => (
          <Txt
            key={tick}
            as="tag"
            colour="muted"
            allowFontScaling={false}
            style={[styles.placed, { left: share(tick - axis.start) }]}
          >
            {timeOf(tick)}
          </Txt>
        ))}
      </View>
      <Column role="radiogroup" aria-label="Day to list">
        {days.map(({ date, slots, closed }) => (
          <Tap
            key={date}
            role="radio"
            aria-checked={date === chosenDate}
            aria-label={[
              shortDate(date),
              countOf(slots.length, 'slot'),
              ...closed.map(({ reason }) => reason),
            ].join(', ')}
            style={[styles.row, date === chosenDate && styles.chosen]}
            onPress={() => onChoose(date)}
          >
            <Row>
              <Txt
                as="tag"
                colour={slots.length > 0 ? 'ink' : 'muted'}
                maxFontSizeMultiplier={LARGEST_TEXT}
                style={styles.day}
              >
                {dateParts(date).weekday} {dateParts(date).day}
              </Txt>
              <View style={styles.track}>
                {blocksOf(slots).map((block) => (
                  <View key={block.start} style={[styles.placed, styles.slot, across(block)]} />
                ))}
                {closed.map((time) => (
                  <View
                    key={time.closureId}
                    style={[styles.placed, styles.closed, across(minutesSpan(time))]}
                  >
                    <Txt as="tag" colour="amber" numberOfLines={1} maxFontSizeMultiplier={LARGEST_TEXT}>
                      {time.reason}
                    </Txt>
                  </View>
                ))}
              </View>
              <Txt as="tag" colour="muted" maxFontSizeMultiplier={LARGEST_TEXT} style={styles.count}>
                {slots.length || '–'}
              </Txt>
            </Row>
          </Tap>
        ))}
      </Column>
    </Column>
  );
}

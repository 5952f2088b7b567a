import { BOOKING_WINDOW_DAYS } from '@resource-booking/domain/limits';
import { useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Txt } from '@/components/base/txt';
import { Button } from '@/components/controls/button';
import type { BookFlow } from '../../hooks/use-book-flow';
import type { DayChoice } from '../../hooks/use-day-choice';
import { useDaysAhead } from '../../hooks/use-fetch-ahead';
import { WHY_NOT_TODAY } from '../../lib/day-text';
import { DateStrip } from '../date-strip';
import { Step, type StepProps } from './step';

const MOST_IN_VIEW = 9;

const styles = StyleSheet.create({ end: { maxWidth: 120 } });

function StripEnd({ counts }: Pick<DayChoice, 'counts'>): ReactElement | null {
  if (counts.hasNextPage) {
    const load = (): void => void counts.fetchNextPage();
    return <Button look="link" label="Later dates" busy={counts.isFetchingNextPage} onPress={load} />;
  }
  if (!counts.data) return null;
  return (
    <Txt as="small" colour="muted" style={styles.end}>
      Bookings open {BOOKING_WINDOW_DAYS} days ahead
    </Txt>
  );
}

export function DateStep({ flow, ...step }: StepProps & { flow: BookFlow }): ReactElement {
  const { today, offer, day, slots } = flow;
  const [firstInView, setFirstInView] = useState(0);
  // The days that can be tapped next are fetched ahead, once the chosen one's times are in.
  const inView = day.days.slice(firstInView, firstInView + MOST_IN_VIEW);
  useDaysAhead(
    slots.data ? offer : undefined,
    inView.filter(({ date, free }) => free && date !== day.date).map(({ date }) => date),
  );
  const state = day.days.find(({ date }) => date === today)?.state;
  return (
    <Step {...step} aside={state && state !== 'free' ? WHY_NOT_TODAY[state] : undefined}>
      <DateStrip
        days={day.days}
        today={today}
        value={day.date ?? ''}
        onChange={day.choose}
        onScroll={setFirstInView}
        end={<StripEnd counts={day.counts} />}
      />
    </Step>
  );
}

import { ZonedDay } from '@resource-booking/domain/zoned-day';
import { useMemo, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Column } from '@/components/base/layout';
import { EmptyState, type EmptyStateProps } from '@/components/feedback/empty-state';
import { NotLoaded, Staleness } from '@/components/feedback/loaded';
import { SPACE } from '@/constants/theme';
import { useZone } from '@/hooks/use-now';
import { useScheduleOf } from './day.api';
import type { DayViewProps } from './day.types';
import { GridBoard } from './grid-board';
import { axisOf, gridLines } from './grid-layout';

const styles = StyleSheet.create({ header: { paddingHorizontal: SPACE.l, paddingTop: SPACE.xxs } });

/** Resources by time. It shows only when both of its reads are there, or booked time would look free. */
export function DayGrid({ date, resource, bookings, header, firstStep }: DayViewProps): ReactElement {
  const zone = useZone();
  const schedule = useScheduleOf(date);
  const lines = useMemo(() => {
    const chosen = schedule.data?.filter((day) => !resource || day.resource.id === resource.id);
    return chosen && bookings.data && gridLines(chosen, bookings.data);
  }, [schedule.data, bookings.data, resource]);
  const axis = useMemo(
    () => (lines ? axisOf(lines, ZonedDay.of(zone, date)) : undefined),
    [lines, zone, date],
  );

  const older = schedule.dataUpdatedAt < bookings.dataUpdatedAt ? schedule : bookings;
  const weakest = [bookings, schedule].find(({ error }) => error) ?? older;
  const noHours: EmptyStateProps = {
    icon: 'time-outline',
    title: 'No opening hours this day',
    hint: `No rule opens ${resource?.name ?? 'a resource'} this day. Hours are set under Resources.`,
  };

  return (
    <GridBoard
      header={
        <Column gap="m" style={styles.header}>
          {header}
          {lines && <Staleness query={weakest} />}
        </Column>
      }
      date={date}
      lines={lines ?? []}
      axis={axis}
      standIn={
        lines ? (
          <EmptyState {...(firstStep ?? noHours)} />
        ) : (
          <NotLoaded query={bookings.data ? schedule : bookings} />
        )
      }
    />
  );
}
